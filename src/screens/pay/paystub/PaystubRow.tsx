import type { Control } from 'react-hook-form';
import { NumberRow } from '../../../components/FormRows';
import { formatMoney } from '../../../domain/money/moneyText';
import type { PaystubComparison } from '../../../domain/tax/paystub';
import type { Paystub, PaystubLine } from '../../../domain/tax/paystubLines';
import { Span } from '../../../ui';
import type { PaystubFormInput } from './paystubForm';

const LINE_TITLES: Record<PaystubLine, string> = {
  gross: 'Gross pay',
  federal: 'Federal tax',
  state: 'State tax',
  socialSecurity: 'Social Security',
  medicare: 'Medicare',
  net: 'Net pay',
};

interface PaystubRowProps {
  control: Control<PaystubFormInput, unknown, Paystub>;
  line: PaystubLine;
  comparison: PaystubComparison;
}

/** One line: the estimate and the difference on the left, the paystub's amount on the right. */
export function PaystubRow({ control, line, comparison }: PaystubRowProps) {
  const differenceCents = comparison.differences[line];
  return (
    <NumberRow
      control={control}
      name={line}
      unit="money"
      title={LINE_TITLES[line]}
      placeholder="Add"
      hint={
        <>
          {line === 'gross' ? 'Tracked' : 'Estimate'} {formatMoney(comparison.estimated[line])}
          {differenceCents !== null && <Difference cents={differenceCents} />}
        </>
      }
    />
  );
}

function Difference({ cents }: { cents: number }) {
  const differenceText = `Paystub is ${formatMoney(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'}`;
  return (
    <Span weight="bold" color={cents === 0 ? 'primary' : 'overtimeText'}>
      {`\n${cents === 0 ? 'Matches' : differenceText}`}
    </Span>
  );
}
