import type { PreTaxDeduction } from '../entities/preTaxDeduction';
import type { TaxSettings } from '../entities/taxSettings';
import { scaleCents, type Cents } from '../money/cents';
import { SECONDS_PER_HOUR } from '../time/instant';
import { toPaystubLines, type Paystub, type PaystubLine } from './paystubLines';
import { explainDifferences, type SettingSuggestion } from './paystubSuggestions';
import { estimateWithholding, type Estimate, type TaxContext } from './withholding';

export type Adjustments = Partial<Pick<TaxSettings, 'extraFederalPerCheck' | 'extraStatePerCheck'>>;

export interface PaystubComparison {
  /** The estimate for the paystub's gross, with the current adjustments. */
  estimated: Record<PaystubLine, Cents>;
  /** Paystub minus estimate; for `gross`, paystub minus tracked gross. Null for a blank line. */
  differences: Record<PaystubLine, Cents | null>;
  /** Only the adjustments that differ from the stored ones, so applying them leaves this empty. */
  adjustments: Adjustments;
  suggestions: SettingSuggestion[];
  /** A pre-tax deduction whose "Reduces FICA" switch explains the FICA differences. */
  misflaggedDeduction?: PreTaxDeduction;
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

  const { suggestions, misflaggedDeduction } = explainDifferences(paystub, estimate, context);
  const isStateExplained = suggestions.some(({ changes }) => changes.coloradoOn);
  const adjustments = findAdjustments(
    isStateExplained ? { ...paystub, state: null } : paystub,
    estimate,
  );
  return { estimated, differences, adjustments, suggestions, misflaggedDeduction };
}

/** The time at `rateCents` that an underpayment of `shortfallCents` amounts to. */
export function getShortfallSeconds(shortfallCents: Cents, rateCents: Cents): number {
  return scaleCents(shortfallCents, SECONDS_PER_HOUR, rateCents);
}
