import { OptionRow } from '../../../components/OptionRow';
import { FILING_STATUS_LABELS, toOptions } from '../../../components/settingLabels';
import { amountOrZeroField } from '../../../domain/input/fieldSchemas';
import { ListCard, SectionHeader, SwitchRow } from '../../../ui';
import { SettingNumberRow } from '../fields/SettingNumberRow';
import { useTaxSettings } from './useTaxSettings';

const FILING_STATUS_OPTIONS = toOptions(FILING_STATUS_LABELS).map(option =>
  option.value === 'single' ? { ...option, hint: 'Also for married filing separately' } : option,
);

export function FilingSection() {
  const { bindField, bindChoice } = useTaxSettings();
  return (
    <>
      <SectionHeader title="Filing" />
      <ListCard>
        <OptionRow
          title="Filing status"
          hint="W-4 step 1(c)"
          options={FILING_STATUS_OPTIONS}
          {...bindChoice('filingStatus')}
        />
        <SwitchRow
          title="Two jobs, or spouse works"
          hint="On if you checked the box in W-4 step 2(c)"
          {...bindChoice('step2Checked')}
        />
        <SettingNumberRow
          title="Dependents amount"
          hint="The yearly total in W-4 step 3"
          unit="money"
          schema={amountOrZeroField}
          {...bindField('dependentsAmount')}
        />
        <SettingNumberRow
          title="Other income"
          hint="Yearly income not from jobs, W-4 step 4(a)"
          unit="money"
          schema={amountOrZeroField}
          {...bindField('otherIncome')}
        />
        <SettingNumberRow
          title="Deductions"
          hint="Yearly, beyond the standard deduction, W-4 step 4(b)"
          unit="money"
          schema={amountOrZeroField}
          {...bindField('extraDeductions')}
        />
      </ListCard>
    </>
  );
}
