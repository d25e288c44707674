import { z } from 'zod';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './instant';

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;

export const timeOfDaySchema = z.iso.time({ precision: -1 });

export function toSecondOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * SECONDS_PER_HOUR + Number(time.slice(3)) * SECONDS_PER_MINUTE;
}

/** Wraps around midnight, and drops the seconds. */
export function toTimeOfDay(secondOfDay: number): TimeOfDay {
  return new Date(secondOfDay * 1000).toISOString().slice(11, 16);
}
