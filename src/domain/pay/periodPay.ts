import type { PayRules } from '../entities/payRules';
import { getEffectiveEnd, type Shift } from '../entities/shift';
import { addDays, getWeekStart, type CalendarDate } from '../time/calendarDate';
import { compareByStart, SECONDS_PER_DAY, type Instant, type Interval } from '../time/instant';
import { OvertimeCounter } from './overtimeCounter';
import { isDateInPeriod, type PayPeriod } from './payPeriod';
import { sumPayTotals, type PayTotals } from './payTotals';
import { calculateShiftPay, type PaySettings, type ShiftPay } from './shiftPay';

export interface PeriodPay {
  /** Oldest first. */
  shiftPays: ShiftPay[];
  totals: PayTotals;
}

export interface WorkweekPay extends PayPeriod, PeriodPay {}

/**
 * The start instants of every shift that can affect pay within `dates`: from the first workweek's
 * start, plus a day for a shift that runs into that week, plus a day on each side for any zone.
 */
export function getOvertimeContext(payRules: PayRules, dates: PayPeriod): Interval {
  const weekStart = getWeekStart(dates.startDate, payRules.workweekStartDay);
  return {
    start: Date.parse(weekStart) / 1000 - 2 * SECONDS_PER_DAY,
    end: Date.parse(dates.endDate) / 1000 + 2 * SECONDS_PER_DAY,
  };
}

/** Calculates `shifts` chronologically. `now` is used only as the end of a running shift. */
export function calculateShiftPays(
  shifts: readonly Shift[],
  now: Instant,
  settings: PaySettings,
  counter = new OvertimeCounter(settings.payRules),
): ShiftPay[] {
  return [...shifts]
    .sort(compareByStart)
    .map(shift => calculateShiftPay(shift, getEffectiveEnd(shift, now), settings, counter));
}

/** The pay of the period's completed shifts. `shifts` must cover the period's overtime context. */
export function calculatePeriodPay(
  shifts: readonly Shift[],
  period: PayPeriod,
  settings: PaySettings,
): PeriodPay {
  const { start, end } = getOvertimeContext(settings.payRules, period);
  const completedShifts = shifts.filter(
    shift => shift.state === 'completed' && shift.start >= start && shift.start < end,
  );
  const shiftPays = calculateShiftPays(completedShifts, end, settings).filter(({ date }) =>
    isDateInPeriod(date, period),
  );
  return { shiftPays, totals: sumPayTotals(shiftPays) };
}

/** The period's workweeks that have a shift, cut to the period. A shift counts where it started. */
export function groupByWorkweek(
  shiftPays: readonly ShiftPay[],
  period: PayPeriod,
  { workweekStartDay }: PayRules,
): WorkweekPay[] {
  const getWeekStartOf = (date: CalendarDate) => getWeekStart(date, workweekStartDay);
  const weekStarts = new Set(shiftPays.map(({ date }) => getWeekStartOf(date)));
  return [...weekStarts].map(weekStart => {
    const weekEnd = addDays(weekStart, 6);
    const weekShiftPays = shiftPays.filter(({ date }) => getWeekStartOf(date) === weekStart);
    return {
      startDate: weekStart < period.startDate ? period.startDate : weekStart,
      endDate: weekEnd > period.endDate ? period.endDate : weekEnd,
      shiftPays: weekShiftPays,
      totals: sumPayTotals(weekShiftPays),
    };
  });
}
