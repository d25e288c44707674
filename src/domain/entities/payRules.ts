import { z } from 'zod';
import {
  calendarDateSchema,
  getWeekStart,
  weekdaySchema,
  type CalendarDate,
} from '../time/calendarDate';
import { timeOfDaySchema } from '../time/timeOfDay';
import {
  MAX_AMOUNT_CENTS,
  MAX_DAILY_HOURS,
  MAX_MULTIPLIER,
  MAX_PAYDAY_OFFSET_DAYS,
  MAX_PERCENT,
  MAX_WEEKLY_HOURS,
  MIN_MULTIPLIER,
} from './limits';

const MONDAY = 1;

export const payRulesSchema = z
  .object({
    frequency: z.enum(['weekly', 'biweekly', 'semimonthly', 'monthly']),
    /** The first day of any pay period. */
    anchorDate: calendarDateSchema,
    /** Days from a period's last day to its payday. */
    paydayOffsetDays: z.int().min(0).max(MAX_PAYDAY_OFFSET_DAYS).nullable(),
    workweekStartDay: weekdaySchema,
    otDailyHours: z.number().positive().max(MAX_DAILY_HOURS).nullable(),
    otWeeklyHours: z.number().positive().max(MAX_WEEKLY_HOURS),
    otMultiplier: z.number().min(MIN_MULTIPLIER).max(MAX_MULTIPLIER),
    nightStart: timeOfDaySchema.nullable(),
    nightEnd: timeOfDaySchema.nullable(),
    nightMode: z.enum(['flat', 'percent']),
    /** Cents per hour when `nightMode` is `flat`, and a percentage (7.5) otherwise. */
    nightValue: z.number().min(0).max(MAX_AMOUNT_CENTS),
  })
  .refine(
    ({ nightStart, nightEnd }) =>
      nightStart === null || nightEnd === null ? nightStart === nightEnd : nightStart !== nightEnd,
    'nightStart and nightEnd must both be null, or be two different times',
  )
  .refine(
    ({ nightMode, nightValue }) => nightMode === 'flat' || nightValue <= MAX_PERCENT,
    `a percent nightValue must not exceed ${MAX_PERCENT}`,
  );

export type PayRules = z.infer<typeof payRulesSchema>;
export type PayFrequency = PayRules['frequency'];

export function createDefaultPayRules(today: CalendarDate): PayRules {
  return {
    frequency: 'biweekly',
    anchorDate: getWeekStart(today, MONDAY),
    paydayOffsetDays: null,
    workweekStartDay: MONDAY,
    otDailyHours: null,
    otWeeklyHours: 40,
    otMultiplier: 1.5,
    nightStart: null,
    nightEnd: null,
    nightMode: 'flat',
    nightValue: 0,
  };
}
