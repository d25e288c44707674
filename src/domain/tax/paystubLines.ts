import type { Cents } from '../money/cents';
import type { Estimate } from './withholding';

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

export function toPaystubLines({ grossCents, netCents, deductions }: Estimate) {
  return {
    gross: grossCents,
    federal: deductions.federal + deductions.federalAdjustment,
    state: deductions.colorado + deductions.otherState + deductions.stateAdjustment,
    socialSecurity: deductions.socialSecurity,
    medicare: deductions.medicare,
    net: netCents,
  };
}
