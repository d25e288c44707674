import {
  allowBlank,
  amountField,
  amountOrZeroField,
  percentOrZeroField,
} from '../../../domain/input/fieldSchemas';
import { formatMoney } from '../../../domain/money/moneyText';
import { formatBasisPoints } from '../../../domain/numberText';
import { useNow } from '../../../hooks/useNow';
import { useScreenState } from '../../../hooks/useScreenState';
import {
  selectCurrentPeriod,
  selectPaycheckContext,
} from '../../../store/selectors/paycheckSelectors';
import { Banner, ListCard, SectionHeader, SwitchRow } from '../../../ui';
import { SettingNumberRow } from '../fields/SettingNumberRow';
import { useTaxSettings } from './useTaxSettings';

const allowanceField = allowBlank(amountField, null);

export function PayrollSection() {
  const state = useScreenState();
  const { taxTable } = selectPaycheckContext(
    state,
    selectCurrentPeriod(state, useNow()),
  ).taxContext;
  const { taxSettings, bindField, bindChoice } = useTaxSettings();
  const { coloradoOn, filingStatus } = taxSettings;

  return (
    <>
      <SectionHeader title="Payroll Rules" />
      <ListCard>
        <SwitchRow
          title="Social Security"
          hint="Turn off if your paystub has none, as in some public and student jobs"
          {...bindChoice('socialSecurityOn')}
        />
        <SwitchRow
          title="Colorado"
          hint="Withhold Colorado income tax"
          {...bindChoice('coloradoOn')}
        />
        {coloradoOn && (
          <SettingNumberRow
            title="DR 0004 allowance"
            hint="The yearly amount on form DR 0004, line 2. Leave blank if you didn’t file one."
            unit="money"
            placeholder={formatMoney(taxTable.coDefaultAllowance[filingStatus])}
            schema={allowanceField}
            {...bindField('coDr0004Allowance')}
          />
        )}
        {coloradoOn && (
          <SwitchRow
            title="Round to whole dollars"
            hint="On if your paystub’s Colorado tax never has cents"
            {...bindChoice('coRoundWhole')}
          />
        )}
        <SwitchRow
          title="Colorado paid leave"
          hint={`FAMLI on your paystub, ${formatBasisPoints(taxTable.coFamliRate)} of wages`}
          {...bindChoice('coFamliOn')}
        />
        <SettingNumberRow
          title="Another state’s tax"
          hint="A percentage of your pay after pre-tax deductions"
          unit="percent"
          schema={percentOrZeroField}
          {...bindField('otherStatePercent')}
        />
        <SettingNumberRow
          title="After-tax deductions"
          hint="Per paycheck, such as union dues or a Roth plan"
          unit="money"
          schema={amountOrZeroField}
          {...bindField('afterTaxPerCheck')}
        />
      </ListCard>
      {coloradoOn && taxSettings.otherStatePercent > 0 && (
        <Banner
          tone="warning"
          title="Two states’ taxes are on."
          message="Most paychecks have only one."
        />
      )}
    </>
  );
}
