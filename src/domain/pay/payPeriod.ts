import type { PayFrequency, PayRules } from '../entities/payRules';
import {
  addDays,
  countDaysBetween,
  getYear,
  toCalendarDate,
  toMoment,
  type CalendarDate,
} from '../time/calendarDate';

/** Both dates are included. */
export interface PayPeriod {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export type PaySchedule = Pick<PayRules, 'frequency' | 'anchorDate'>;

export const PERIODS_PER_YEAR: Record<PayFrequency, number> = {
  weekly: 52,
  biweekly: 26,
  semimonthly: 24,
  monthly: 12,
};

function findFixedLengthPeriod(
  date: CalendarDate,
  anchorDate: CalendarDate,
  dayCount: number,
): PayPeriod {
  const periodIndex = Math.floor(countDaysBetween(anchorDate, date) / dayCount);
  const startDate = addDays(anchorDate, periodIndex * dayCount);
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

function findSemimonthlyPeriod(date: CalendarDate): PayPeriod {
  const day = toMoment(date);
  const getDateInMonth = (dayOfMonth: number) => toCalendarDate(day.clone().date(dayOfMonth));
  return day.date() <= 15
    ? { startDate: getDateInMonth(1), endDate: getDateInMonth(15) }
    : { startDate: getDateInMonth(16), endDate: getDateInMonth(day.daysInMonth()) };
}

function findMonthlyPeriod(date: CalendarDate, anchorDate: CalendarDate): PayPeriod {
  // Adding months to the anchor itself clamps its day per month: Jan 31, Feb 28, Mar 31.
  const getStartDate = (index: number) => toCalendarDate(toMoment(anchorDate).add(index, 'months'));
  const monthCount = toMoment(date)
    .startOf('month')
    .diff(toMoment(anchorDate).startOf('month'), 'months');
  const periodIndex = getStartDate(monthCount) <= date ? monthCount : monthCount - 1;
  return {
    startDate: getStartDate(periodIndex),
    endDate: addDays(getStartDate(periodIndex + 1), -1),
  };
}

/** The pay period that contains `date`. */
export function findPayPeriod(schedule: PaySchedule, date: CalendarDate): PayPeriod {
  switch (schedule.frequency) {
    case 'weekly':
      return findFixedLengthPeriod(date, schedule.anchorDate, 7);
    case 'biweekly':
      return findFixedLengthPeriod(date, schedule.anchorDate, 14);
    case 'semimonthly':
      return findSemimonthlyPeriod(date);
    case 'monthly':
      return findMonthlyPeriod(date, schedule.anchorDate);
  }
}

export function getNextPeriod(schedule: PaySchedule, period: PayPeriod): PayPeriod {
  return findPayPeriod(schedule, addDays(period.endDate, 1));
}

export function isDateInPeriod(date: CalendarDate, period: PayPeriod): boolean {
  return date >= period.startDate && date <= period.endDate;
}

export function countPeriodDays(period: PayPeriod): number {
  return countDaysBetween(period.startDate, period.endDate) + 1;
}

export function getPayday(
  { paydayOffsetDays }: Pick<PayRules, 'paydayOffsetDays'>,
  period: PayPeriod,
): CalendarDate | null {
  return paydayOffsetDays === null ? null : addDays(period.endDate, paydayOffsetDays);
}

/** The year of the payday, or of the period's last day when no payday is set. */
export function getTaxYear(payRules: PayRules, period: PayPeriod): number {
  return getYear(getPayday(payRules, period) ?? period.endDate);
}
