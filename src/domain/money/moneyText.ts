import { groupThousands } from '../numberText';
import { CENTS_PER_DOLLAR, type Cents } from './cents';

/** 128050 gives "$1,280" and ".50". */
export function splitMoney(cents: Cents): { whole: string; fraction: string } {
  const absoluteCents = Math.abs(cents);
  const dollars = Math.floor(absoluteCents / CENTS_PER_DOLLAR);
  return {
    whole: `${cents < 0 ? '−' : ''}$${groupThousands(dollars)}`,
    fraction: `.${String(absoluteCents % CENTS_PER_DOLLAR).padStart(2, '0')}`,
  };
}

/** "$1,280.50" or "−$14.62" */
export function formatMoney(cents: Cents): string {
  const { whole, fraction } = splitMoney(cents);
  return whole + fraction;
}

/** "+$14.62", "−$14.62" or "$0.00" */
export function formatSignedMoney(cents: Cents): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

/** "$25,000", rounded to the nearest dollar. */
export function formatWholeDollars(cents: Cents): string {
  return splitMoney(Math.round(cents / CENTS_PER_DOLLAR) * CENTS_PER_DOLLAR).whole;
}

/** "1280.50", for input fields and CSV cells. */
export function formatPlainMoney(cents: Cents): string {
  return (cents / CENTS_PER_DOLLAR).toFixed(2);
}

/** At most six characters, for a chart: "$1,600", "$12k" or "$3M". */
export function formatCompactDollars(cents: Cents): string {
  const dollars = Math.round(cents / CENTS_PER_DOLLAR);
  if (dollars < 10_000) {
    return formatWholeDollars(cents);
  }
  return dollars < 999_500 ? `$${Math.round(dollars / 1000)}k` : `$${Math.round(dollars / 1e6)}M`;
}
