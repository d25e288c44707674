import type { Cents } from '../money/cents';

export interface PayTotals {
  grossCents: Cents;
  /** The part of `grossCents` that was earned during overtime. */
  overtimeCents: Cents;
  paidSeconds: number;
  overtimeSeconds: number;
  nightSeconds: number;
}

export function sumPayTotals(parts: readonly PayTotals[]): PayTotals {
  const totals = {
    grossCents: 0,
    overtimeCents: 0,
    paidSeconds: 0,
    overtimeSeconds: 0,
    nightSeconds: 0,
  };
  for (const part of parts) {
    totals.grossCents += part.grossCents;
    totals.overtimeCents += part.overtimeCents;
    totals.paidSeconds += part.paidSeconds;
    totals.overtimeSeconds += part.overtimeSeconds;
    totals.nightSeconds += part.nightSeconds;
  }
  return totals;
}

/** `totals + (after - before)`: the totals once a part of them has changed. */
export function addPayDifference(
  totals: PayTotals,
  after: PayTotals,
  before: PayTotals,
): PayTotals {
  const getUpdated = (name: keyof PayTotals) => totals[name] + after[name] - before[name];
  return {
    grossCents: getUpdated('grossCents'),
    overtimeCents: getUpdated('overtimeCents'),
    paidSeconds: getUpdated('paidSeconds'),
    overtimeSeconds: getUpdated('overtimeSeconds'),
    nightSeconds: getUpdated('nightSeconds'),
  };
}
