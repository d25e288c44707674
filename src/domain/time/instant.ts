import { z } from 'zod';

/** Whole seconds since the Unix epoch, in UTC. */
export type Instant = number;

/** Half-open: `start` is included and `end` is not. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86400;

// The bounds keep every instant within the four-digit years that dates and storage keys assume.
const MIN_INSTANT = Date.UTC(1900, 0, 1) / 1000;
const MAX_INSTANT = Date.UTC(2200, 0, 1) / 1000;

export const instantSchema = z.int().min(MIN_INSTANT).max(MAX_INSTANT);

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
}

export function compareByStart(first: { start: Instant }, second: { start: Instant }): number {
  return first.start - second.start;
}
