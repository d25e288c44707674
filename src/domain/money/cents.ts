/** An integer number of US cents. */
export type Cents = number;

export const CENTS_PER_DOLLAR = 100;

/** The number of basis points in 100%. */
export const BASIS_POINT_SCALE = 10_000;

/** Exact division of non-negative integers; binary floating point misrounds half cents. */
export function divideRoundingHalfUp(numerator: bigint, denominator: bigint): number {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** `cents x numerator / denominator`, rounded half-up once. All three are non-negative integers. */
export function scaleCents(cents: Cents, numerator: number, denominator: number): Cents {
  return divideRoundingHalfUp(BigInt(cents) * BigInt(numerator), BigInt(denominator));
}
