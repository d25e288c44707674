import moment from 'moment';
import { z } from 'zod';

/** `YYYY-MM-DD`, without a zone. String order is chronological order. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

export const calendarDateSchema = z.iso.date();

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

/** Midnight UTC of `date`. `Date.parse` is far faster than moment's own string parser. */
export function toMoment(date: CalendarDate): moment.Moment {
  return moment.utc(Date.parse(date));
}

export function toCalendarDate(utcDate: moment.Moment | Date): CalendarDate {
  return utcDate.toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(toMoment(date).add(dayCount, 'days'));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toMoment(to).diff(toMoment(from), 'days');
}

export function getWeekday(date: CalendarDate): number {
  return toMoment(date).day();
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** The latest date, up to and including `date`, whose weekday is `weekStartDay`. */
export function getWeekStart(date: CalendarDate, weekStartDay: number): CalendarDate {
  const daysIntoWeek = (getWeekday(date) - weekStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -daysIntoWeek);
}

/** The seven weekdays, beginning with `weekStartDay`. */
export function listWeekdays(weekStartDay: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (weekStartDay + index) % DAYS_PER_WEEK,
  );
}
