import type { Cents } from '../../../domain/money/cents';
import {
  formatMoney,
  formatSignedMoney,
  formatWholeDollars,
} from '../../../domain/money/moneyText';
import { formatBasisPoints } from '../../../domain/numberText';
import type { Estimate, TaxContext } from '../../../domain/tax/withholding';
import type { ColorName } from '../../../ui';

export interface BreakdownLine {
  title: string;
  /** What the amount was computed from. */
  basis: string;
  /** What comes off the gross; negative for an adjustment that adds to the net. */
  cents: Cents;
  color: ColorName;
}

function describeFederalBasis({ bases }: Estimate, { taxSettings }: TaxContext): string {
  const { dependentsAmount, step2Checked } = taxSettings;
  return [
    `On ${formatWholeDollars(bases.federalAnnualTaxableCents)} taxable a year`,
    step2Checked && 'at W-4 step 2 rates',
    dependentsAmount > 0 && `less ${formatWholeDollars(dependentsAmount)} for dependents`,
  ]
    .filter(Boolean)
    .join(', ');
}

function describeCappedBasis(basisPoints: number, { bases }: Estimate): string {
  const basis = `${formatBasisPoints(basisPoints)} of ${formatMoney(bases.cappedFicaWagesCents)}`;
  return bases.cappedFicaWagesCents < bases.ficaWagesCents
    ? `${basis}; you reached the yearly limit`
    : basis;
}

function describeAdjustments({ deductions }: Estimate): string {
  const { federalAdjustment, stateAdjustment } = deductions;
  const parts = [
    federalAdjustment !== 0 && `Federal tax ${formatSignedMoney(federalAdjustment)}`,
    stateAdjustment !== 0 && `State tax ${formatSignedMoney(stateAdjustment)}`,
  ];
  return parts.filter(Boolean).join(' · ') || 'None';
}

function listStateLines(estimate: Estimate, { taxSettings, taxTable }: TaxContext) {
  const { deductions, bases } = estimate;
  const { coloradoOn, coRoundWhole, otherStatePercent, coFamliOn } = taxSettings;
  const lines: BreakdownLine[] = [];
  if (coloradoOn) {
    const basis = `On ${formatWholeDollars(bases.coloradoAnnualTaxableCents)} taxable a year`;
    lines.push({
      title: 'Colorado',
      basis: coRoundWhole ? `${basis}, rounded to the dollar` : basis,
      cents: deductions.colorado,
      color: 'chartBlue',
    });
  }
  if (otherStatePercent > 0) {
    lines.push({
      title: 'Other state tax',
      basis: `${otherStatePercent}% of ${formatMoney(bases.taxableWagesCents)}`,
      cents: deductions.otherState,
      color: 'chartBlue',
    });
  }
  if (coFamliOn) {
    lines.push({
      title: 'Colorado paid leave (FAMLI)',
      basis: describeCappedBasis(taxTable.coFamliRate, estimate),
      cents: deductions.coFamli,
      color: 'chartBlue',
    });
  }
  return lines;
}

/** Every deduction of `estimate`, in paystub order. The lines sum to gross minus net. */
export function listBreakdownLines(estimate: Estimate, context: TaxContext): BreakdownLine[] {
  const { deductions, bases } = estimate;
  const { taxSettings, taxTable, preTaxDeductions } = context;
  const afterTaxLine: BreakdownLine = {
    title: 'After-tax deductions',
    basis: 'The same on every paycheck',
    cents: deductions.afterTax,
    color: 'chartGray',
  };
  return [
    {
      title: 'Federal',
      basis: describeFederalBasis(estimate, context),
      cents: deductions.federal,
      color: 'night',
    },
    {
      title: 'Social Security',
      basis: taxSettings.socialSecurityOn
        ? describeCappedBasis(taxTable.ssRate, estimate)
        : 'Turned off',
      cents: deductions.socialSecurity,
      color: 'overtime',
    },
    {
      title: 'Medicare',
      basis: `${formatBasisPoints(taxTable.medicareRate)} of ${formatMoney(bases.ficaWagesCents)}`,
      cents: deductions.medicare,
      color: 'chartPink',
    },
    ...listStateLines(estimate, context),
    {
      title: 'Pre-tax deductions',
      basis: preTaxDeductions.map(({ name }) => name).join(', ') || 'None',
      cents: deductions.preTax,
      color: 'chartGray',
    },
    ...(taxSettings.afterTaxPerCheck > 0 ? [afterTaxLine] : []),
    {
      title: 'Adjustments',
      basis: describeAdjustments(estimate),
      cents: deductions.federalAdjustment + deductions.stateAdjustment,
      color: 'chartGray',
    },
  ];
}
