import type { TaxSettings } from '../entities/taxSettings';
import { BASIS_POINT_SCALE, scaleCents, type Cents } from '../money/cents';
import { sumBy } from '../sumBy';
import { SECONDS_PER_HOUR } from '../time/instant';
import { estimateWithholding, sumDeductions, type Estimate, type TaxContext } from './withholding';

export const PAYSTUB_LINES = [
  'gross',
  'federal',
  'state',
  'socialSecurity',
  'medicare',
  'net',
] as const;

export type PaystubLine = (typeof PAYSTUB_LINES)[number];

/** What the user typed. A blank line is null. */
export type Paystub = Record<PaystubLine, Cents | null>;

/** A setting that explains a difference between the paystub and the estimate. */
export interface SettingSuggestion {
  reason:
    | 'socialSecurityOff'
    | 'socialSecurityOn'
    | 'coRoundWhole'
    | 'otherStatePercent'
    | 'coFamli'
    | 'afterTax';
  changes: Partial<TaxSettings>;
}

export type Adjustments = Partial<Pick<TaxSettings, 'extraFederalPerCheck' | 'extraStatePerCheck'>>;

export interface PaystubComparison {
  /** The estimate for the paystub's gross, with the current adjustments. */
  estimated: Record<PaystubLine, Cents>;
  /** Paystub minus estimate; for `gross`, paystub minus tracked gross. Null for a blank line. */
  differences: Record<PaystubLine, Cents | null>;
  /** Only the adjustments that differ from the stored ones, so applying them leaves this empty. */
  adjustments: Adjustments;
  suggestions: SettingSuggestion[];
}

const TAX_LINES = ['federal', 'state', 'socialSecurity', 'medicare'] as const;

/** Payroll systems round year-to-date amounts, which moves a line by a cent or two. */
const ROUNDING_TOLERANCE_CENTS = 2;

function toPaystubLines({ grossCents, netCents, deductions }: Estimate) {
  return {
    gross: grossCents,
    federal: deductions.federal + deductions.federalAdjustment,
    state: deductions.colorado + deductions.otherState + deductions.stateAdjustment,
    socialSecurity: deductions.socialSecurity,
    medicare: deductions.medicare,
    net: netCents,
  };
}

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
  const { coloradoOn, coRoundWhole, otherStatePercent } = context.taxSettings;
  if (state === null || state === toPaystubLines(estimate).state) {
    return null;
  }
  if (coloradoOn && !coRoundWhole) {
    const changes = { coRoundWhole: true, extraStatePerCheck: 0 };
    const roundedState = toPaystubLines(estimateWith(changes, estimate.grossCents, context)).state;
    return roundedState === state ? { reason: 'coRoundWhole', changes } : null;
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

/** Each adjustment is the paystub's tax minus the unadjusted estimate. */
function findAdjustments({ federal, state }: Paystub, estimate: Estimate): Adjustments {
  const { deductions } = estimate;
  const estimated = toPaystubLines(estimate);
  const adjustments: Adjustments = {};
  if (federal !== null && federal !== estimated.federal) {
    adjustments.extraFederalPerCheck = federal - deductions.federal;
  }
  if (state !== null && state !== estimated.state) {
    adjustments.extraStatePerCheck = state - deductions.colorado - deductions.otherState;
  }
  return adjustments;
}

/** Compares a paystub with the estimate for the same gross, or for the tracked gross if blank. */
export function comparePaystub(
  paystub: Paystub,
  trackedGrossCents: Cents,
  context: TaxContext,
): PaystubComparison {
  const estimate = estimateWithholding(paystub.gross ?? trackedGrossCents, context);
  const estimated = { ...toPaystubLines(estimate), gross: trackedGrossCents };
  const getDifference = (line: PaystubLine) =>
    paystub[line] === null ? null : paystub[line] - estimated[line];
  const differences = {
    gross: getDifference('gross'),
    federal: getDifference('federal'),
    state: getDifference('state'),
    socialSecurity: getDifference('socialSecurity'),
    medicare: getDifference('medicare'),
    net: getDifference('net'),
  };
  // No adjustment takes effect on a paycheck without gross, so nothing could match it.
  if (estimate.grossCents === 0) {
    return { estimated, differences, adjustments: {}, suggestions: [] };
  }

  const suggestions = [suggestSocialSecurity, suggestStateSetting, suggestForRemainder]
    .map(suggest => suggest(paystub, estimate, context))
    .filter(suggestion => suggestion !== null);
  const isStateExplained = suggestions.some(({ reason }) => reason === 'coRoundWhole');
  const adjustments = findAdjustments(
    isStateExplained ? { ...paystub, state: null } : paystub,
    estimate,
  );
  return { estimated, differences, adjustments, suggestions };
}

/** The time at `rateCents` that an underpayment of `shortfallCents` amounts to. */
export function getShortfallSeconds(shortfallCents: Cents, rateCents: Cents): number {
  return scaleCents(shortfallCents, SECONDS_PER_HOUR, rateCents);
}
