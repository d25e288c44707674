import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Diff from 'lucide-react-native/icons/diff';
import type { TaxSettings } from '../../../domain/entities/taxSettings';
import type { Cents } from '../../../domain/money/cents';
import { formatMoney, formatSignedMoney } from '../../../domain/money/moneyText';
import {
  getShortfallSeconds,
  type Adjustments,
  type PaystubComparison,
} from '../../../domain/tax/paystub';
import type { SettingSuggestion } from '../../../domain/tax/paystubSuggestions';
import { formatSpokenDuration } from '../../../domain/time/durationText';
import { Banner } from '../../../ui';

/** Employers round clock times, so a smaller shortfall is no sign of underpayment. */
const MIN_SHORTFALL_SECONDS = 180;

function describeSuggestion({ reason, changes }: SettingSuggestion) {
  switch (reason) {
    case 'socialSecurityOff':
      return { message: 'Your paystub has no Social Security withheld.', label: 'Turn it off' };
    case 'socialSecurityOn':
      return { message: 'Your paystub withholds Social Security.', label: 'Turn it on' };
    case 'coloradoOn':
      return { message: 'Your state tax is what Colorado withholds.', label: 'Use Colorado' };
    case 'coRoundWhole':
      return { message: 'Your employer rounds Colorado tax to whole dollars.', label: 'Round it' };
    case 'otherStatePercent':
      return {
        message: `Your state tax is ${changes.otherStatePercent}% of your taxable pay. A percentage follows your hours better than a fixed amount.`,
        label: `Use ${changes.otherStatePercent}%`,
      };
    case 'coFamli':
      return {
        message: 'The rest of the difference is the size of Colorado paid leave (FAMLI).',
        label: 'Add FAMLI',
      };
    case 'afterTax':
      return {
        message: `${formatMoney(changes.afterTaxPerCheck ?? 0)} comes off beyond these taxes, such as union dues or a Roth plan.`,
        label: 'Deduct it',
      };
  }
}

function describeAdjustments({ extraFederalPerCheck, extraStatePerCheck }: Adjustments): string {
  return [
    extraFederalPerCheck !== undefined && `${formatSignedMoney(extraFederalPerCheck)} federal`,
    extraStatePerCheck !== undefined && `${formatSignedMoney(extraStatePerCheck)} state`,
  ]
    .filter(Boolean)
    .join(' and ');
}

interface PaystubFindingsProps {
  comparison: PaystubComparison;
  rateCents: Cents | undefined;
  onApply: (changes: Partial<TaxSettings>) => void;
}

export function PaystubFindings({ comparison, rateCents, onApply }: PaystubFindingsProps) {
  const { gross: grossDifference, ...taxDifferences } = comparison.differences;
  const navigation = useNavigation();
  const { misflaggedDeduction } = comparison;
  const shortfallCents = Math.max(0, -(grossDifference ?? 0));
  const shortfallSeconds = rateCents ? getShortfallSeconds(shortfallCents, rateCents) : 0;
  const enteredDifferences = Object.values(taxDifferences).filter(cents => cents !== null);
  const isMatch = enteredDifferences.length > 0 && enteredDifferences.every(cents => cents === 0);
  const adjustmentsText = describeAdjustments(comparison.adjustments);

  return (
    <>
      {shortfallSeconds >= MIN_SHORTFALL_SECONDS && (
        <Banner
          tone="warning"
          title="You may have been underpaid."
          message={`The paystub’s gross is ${formatMoney(shortfallCents)} below what you tracked, about ${formatSpokenDuration(shortfallSeconds)} of pay. Check your shifts, then ask your employer.`}
        />
      )}
      {misflaggedDeduction && (
        <Banner
          message={`On your paystub, ${misflaggedDeduction.name} ${misflaggedDeduction.reducesFica ? 'doesn’t reduce' : 'reduces'} Social Security and Medicare. Change its “Reduces FICA” switch.`}
          action={{
            label: 'Edit it',
            onPress: () =>
              navigation.navigate('DeductionEdit', { deductionId: misflaggedDeduction.id }),
          }}
        />
      )}
      {comparison.suggestions.map(suggestion => {
        const { message, label } = describeSuggestion(suggestion);
        return (
          <Banner
            key={suggestion.reason}
            message={message}
            action={{ label, onPress: () => onApply(suggestion.changes) }}
          />
        );
      })}
      {adjustmentsText !== '' && (
        <Banner icon={Diff} message={`Applying sets ${adjustmentsText} on each paycheck.`} />
      )}
      {isMatch && <Banner icon={CircleCheck} message="The estimate matches your paystub." />}
    </>
  );
}
