import { formatMoney } from '../../../domain/money/moneyText';
import { formatCount } from '../../../domain/numberText';
import { sumPayTotals } from '../../../domain/pay/payTotals';
import { calculateShiftPays } from '../../../domain/pay/periodPay';
import { listOccurrences } from '../../../domain/schedule/templateShifts';
import { formatDuration } from '../../../domain/time/durationText';
import { useNow } from '../../../hooks/useNow';
import type { AppState } from '../../../store/appState';
import { Card, StatisticRow } from '../../../ui';
import type { TemplateFormOutput } from './templateForm';

const PREVIEW_ID = 'preview';

/** What four weeks of the template amount to, on their own. */
export function TemplatePreview({
  values,
  state,
}: {
  values: TemplateFormOutput;
  state: AppState;
}) {
  const now = useNow();
  const shifts = listOccurrences(
    { ...values, id: PREVIEW_ID },
    { now, timeZone: state.timeZone, createId: () => PREVIEW_ID },
  );
  const { paidSeconds, grossCents } = sumPayTotals(calculateShiftPays(shifts, now, state));
  return (
    <Card>
      <StatisticRow
        statistics={[
          { value: formatCount(shifts.length, 'shift'), label: 'Next 4 weeks' },
          { value: formatDuration(paidSeconds), label: 'Paid time' },
          ...(state.payRates.length > 0
            ? [{ value: formatMoney(grossCents), label: 'Gross' }]
            : []),
        ]}
      />
    </Card>
  );
}
