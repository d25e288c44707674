import type { PayRules } from '../entities/payRules';
import { BASIS_POINT_SCALE, divideRoundingHalfUp, type Cents } from '../money/cents';
import { SECONDS_PER_HOUR } from '../time/instant';

const SEGMENT_TYPES = ['base', 'night', 'overtime', 'nightOvertime'] as const;

export type SegmentType = (typeof SEGMENT_TYPES)[number];

export const SEGMENT_LABELS: Record<SegmentType, string> = {
  base: 'Base',
  night: 'Night',
  overtime: 'Overtime',
  nightOvertime: 'Night overtime',
};

/** All of a shift's paid time of one type. */
export interface Segment {
  type: SegmentType;
  seconds: number;
  /** Rounded for display; `amountCents` comes from the exact rate. */
  hourlyRateCents: Cents;
  amountCents: Cents;
}

const RATE_SCALE = BigInt(BASIS_POINT_SCALE);
const AMOUNT_SCALE = BigInt(BASIS_POINT_SCALE * SECONDS_PER_HOUR);

export function isOvertime(type: SegmentType): boolean {
  return type === 'overtime' || type === 'nightOvertime';
}

function isNight(type: SegmentType): boolean {
  return type === 'night' || type === 'nightOvertime';
}

export function toSegmentType(isOvertimePay: boolean, isNightPay: boolean): SegmentType {
  if (isOvertimePay) {
    return isNightPay ? 'nightOvertime' : 'overtime';
  }
  return isNightPay ? 'night' : 'base';
}

/** The exact hourly rate, in ten-thousandths of a cent. The differential is never multiplied. */
function getScaledRate(type: SegmentType, rateCents: Cents, payRules: PayRules): bigint {
  const multiplier = isOvertime(type) ? payRules.otMultiplier : 1;
  const differential =
    payRules.nightMode === 'flat'
      ? Math.round(payRules.nightValue * BASIS_POINT_SCALE)
      : rateCents * Math.round(payRules.nightValue * 100);
  return BigInt(
    rateCents * Math.round(multiplier * BASIS_POINT_SCALE) + (isNight(type) ? differential : 0),
  );
}

export function getHourlyRate(type: SegmentType, rateCents: Cents, payRules: PayRules): Cents {
  return divideRoundingHalfUp(getScaledRate(type, rateCents, payRules), RATE_SCALE);
}

/**
 * Prices the types that have any time. Each amount is the step in the rounded running total, so the
 * amounts sum to the exact total rounded once.
 */
export function priceSegments(
  secondsByType: Record<SegmentType, number>,
  rateCents: Cents,
  payRules: PayRules,
): Segment[] {
  const segments: Segment[] = [];
  let scaledTotal = 0n;
  let totalCents = 0;
  for (const type of SEGMENT_TYPES) {
    const seconds = secondsByType[type];
    if (seconds > 0) {
      const scaledRate = getScaledRate(type, rateCents, payRules);
      scaledTotal += scaledRate * BigInt(seconds);
      const amountCents = divideRoundingHalfUp(scaledTotal, AMOUNT_SCALE) - totalCents;
      totalCents += amountCents;
      const hourlyRateCents = divideRoundingHalfUp(scaledRate, RATE_SCALE);
      segments.push({ type, seconds, hourlyRateCents, amountCents });
    }
  }
  return segments;
}
