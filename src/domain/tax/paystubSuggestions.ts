import type { PreTaxDeduction } from '../entities/preTaxDeduction';
import type { TaxSettings } from '../entities/taxSettings';
import { BASIS_POINT_SCALE, scaleCents, type Cents } from '../money/cents';
import { sumBy } from '../sumBy';
import { toPaystubLines, type Paystub } from './paystubLines';
import { estimateWithholding, sumDeductions, type Estimate, type TaxContext } from './withholding';

/** A setting that explains a difference between the paystub and the estimate. */
export interface SettingSuggestion {
  reason:
    | 'socialSecurityOff'
    | 'socialSecurityOn'
    | 'coloradoOn'
    | 'coRoundWhole'
    | 'otherStatePercent'
    | 'coFamli'
    | 'afterTax';
  changes: Partial<TaxSettings>;
}

const TAX_LINES = ['federal', 'state', 'socialSecurity', 'medicare'] as const;

/** Payroll systems round year-to-date amounts, which moves a line by a cent or two. */
const ROUNDING_TOLERANCE_CENTS = 2;

function estimateWith(changes: Partial<TaxSettings>, grossCents: Cents, context: TaxContext) {
  const taxSettings = { ...context.taxSettings, ...changes };
  return estimateWithholding(grossCents, { ...context, taxSettings });
}

function suggestSocialSecurity(
  { socialSecurity }: Paystub,
  estimate: Estimate,
  { taxSettings }: TaxContext,
): SettingSuggestion | null {
  if (socialSecurity === 0 && estimate.deductions.socialSecurity > 0) {
    return { reason: 'socialSecurityOff', changes: { socialSecurityOn: false } };
  }
  if (socialSecurity !== null && socialSecurity > 0 && !taxSettings.socialSecurityOn) {
    return { reason: 'socialSecurityOn', changes: { socialSecurityOn: true } };
  }
  return null;
}

function suggestStateSetting(
  { state }: Paystub,
  estimate: Estimate,
  context: TaxContext,
): SettingSuggestion | null {
  const { coloradoOn, otherStatePercent } = context.taxSettings;
  if (state === null || state === toPaystubLines(estimate).state) {
    return null;
  }
  const coloradoChanges = [false, true]
    .map(coRoundWhole => ({
      coloradoOn: true,
      coRoundWhole,
      otherStatePercent: 0,
      extraStatePerCheck: 0,
    }))
    .find(
      changes =>
        toPaystubLines(estimateWith(changes, estimate.grossCents, context)).state === state,
    );
  if (coloradoChanges && state > 0 && !coloradoOn) {
    return { reason: 'coloradoOn', changes: coloradoChanges };
  }
  if (coloradoChanges?.coRoundWhole && !context.taxSettings.coRoundWhole) {
    return { reason: 'coRoundWhole', changes: coloradoChanges };
  }
  const { taxableWagesCents } = estimate.bases;
  if (!coloradoOn && otherStatePercent === 0 && state > 0 && state < taxableWagesCents) {
    const percent = scaleCents(state, BASIS_POINT_SCALE, taxableWagesCents) / 100;
    const changes = { otherStatePercent: percent, extraStatePerCheck: 0 };
    return { reason: 'otherStatePercent', changes };
  }
  return null;
}

/** Explains the part of the net difference that the paystub's tax lines do not account for. */
function suggestForRemainder(
  paystub: Paystub,
  estimate: Estimate,
  context: TaxContext,
): SettingSuggestion | null {
  if (paystub.net === null) {
    return null;
  }
  const estimated = toPaystubLines(estimate);
  const taxDifferenceCents = sumBy(
    TAX_LINES,
    line => (paystub[line] ?? estimated[line]) - estimated[line],
  );
  const remainderCents =
    estimate.grossCents - sumDeductions(estimate.deductions) - taxDifferenceCents - paystub.net;
  if (Math.abs(remainderCents) <= ROUNDING_TOLERANCE_CENTS) {
    return null;
  }

  const { coFamliOn, afterTaxPerCheck } = context.taxSettings;
  const { coFamli } = estimateWith({ coFamliOn: true }, estimate.grossCents, context).deductions;
  if (!coFamliOn && Math.abs(remainderCents - coFamli) <= ROUNDING_TOLERANCE_CENTS) {
    return { reason: 'coFamli', changes: { coFamliOn: true } };
  }
  // With the federal line blank, the remainder is as likely to be tax as a deduction.
  const afterTaxCents = afterTaxPerCheck + remainderCents;
  return paystub.federal !== null && afterTaxCents >= 0
    ? { reason: 'afterTax', changes: { afterTaxPerCheck: afterTaxCents } }
    : null;
}

/** The deduction whose "Reduces FICA" switch, if flipped, gives the paystub's Medicare. */
function findMisflaggedDeduction(
  { medicare }: Paystub,
  estimate: Estimate,
  context: TaxContext,
): PreTaxDeduction | undefined {
  const matchesMedicare = ({ deductions }: Estimate) =>
    medicare === null || Math.abs(deductions.medicare - medicare) <= ROUNDING_TOLERANCE_CENTS;
  if (matchesMedicare(estimate)) {
    return undefined;
  }
  return context.preTaxDeductions.find(candidate => {
    const preTaxDeductions = context.preTaxDeductions.map(deduction =>
      deduction === candidate ? { ...deduction, reducesFica: !deduction.reducesFica } : deduction,
    );
    return matchesMedicare(
      estimateWithholding(estimate.grossCents, { ...context, preTaxDeductions }),
    );
  });
}

/** What, other than an adjustment, explains the differences between `paystub` and `estimate`. */
export function explainDifferences(
  paystub: Paystub,
  estimate: Estimate,
  context: TaxContext,
): { suggestions: SettingSuggestion[]; misflaggedDeduction?: PreTaxDeduction } {
  const misflaggedDeduction = findMisflaggedDeduction(paystub, estimate, context);
  const suggestions = [
    suggestSocialSecurity(paystub, estimate, context),
    suggestStateSetting(paystub, estimate, context),
    // FAMLI depends on FICA wages, so the remainder is unreliable until those are correct.
    misflaggedDeduction ? null : suggestForRemainder(paystub, estimate, context),
  ].filter(suggestion => suggestion !== null);
  return { suggestions, misflaggedDeduction };
}
