import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from '../time/calendarDate';
import { instantSchema } from '../time/instant';
import { idSchema, rateSchema } from './limits';

export const payRateSchema = z.object({
  id: idSchema,
  hourlyRate: rateSchema,
  effectiveFrom: calendarDateSchema,
  createdAt: instantSchema,
});

export type PayRate = z.infer<typeof payRateSchema>;

/** Oldest first, which is the order that `findPayRate` requires. */
export function sortPayRates(payRates: readonly PayRate[]): PayRate[] {
  return [...payRates].sort((first, second) =>
    first.effectiveFrom < second.effectiveFrom ? -1 : 1,
  );
}

/** The rate in effect on `date`; the earliest rate when `date` is before every rate. */
export function findPayRate(
  sortedPayRates: readonly PayRate[],
  date: CalendarDate,
): PayRate | undefined {
  return sortedPayRates.findLast(payRate => payRate.effectiveFrom <= date) ?? sortedPayRates[0];
}
