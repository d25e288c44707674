import moment from 'moment';
import { countDaysBetween, getYear, toMoment, type CalendarDate } from './calendarDate';
import type { Instant, Interval } from './instant';
import type { TimeOfDay } from './timeOfDay';
import { getLocalDate, getLocalTime } from './zonedTime';

/** The device's settings for showing times. */
export interface TimeDisplay {
  timeZone: string;
  uses24HourClock: boolean;
}

/** "Thu, Jan 14" */
export function formatDate(date: CalendarDate): string {
  return toMoment(date).format('ddd, MMM D');
}

/** "Jan 14" */
export function formatMonthAndDay(date: CalendarDate): string {
  return toMoment(date).format('MMM D');
}

/** "Jan 14, 2027" */
export function formatDateWithYear(date: CalendarDate): string {
  return toMoment(date).format('MMM D, YYYY');
}

/** "today", "tomorrow", "yesterday" or "Thu, Jan 14" */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return formatDate(date);
  }
}

/** "Jan 4 – 17" or "Dec 21 – Jan 3", with the year when the range ends in another year than today. */
export function formatDateRange(
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
  today: CalendarDate,
): string {
  const end = toMoment(endDate);
  const endText = end.format(end.isSame(toMoment(startDate), 'month') ? 'D' : 'MMM D');
  const yearText = getYear(endDate) === getYear(today) ? '' : `, ${getYear(endDate)}`;
  return `${formatMonthAndDay(startDate)} – ${endText}${yearText}`;
}

/** "6:00 PM" or "18:00" */
export function formatTimeOfDay(time: TimeOfDay, uses24HourClock: boolean): string {
  if (uses24HourClock) {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(instant: Instant, display: TimeDisplay): string {
  return formatTimeOfDay(getLocalTime(instant, display.timeZone), display.uses24HourClock);
}

/** "6:00 PM – 2:30 AM" */
export function formatTimeRange({ start, end }: Interval, display: TimeDisplay): string {
  return `${formatTime(start, display)} – ${formatTime(end, display)}`;
}

export function formatDateOfInstant(instant: Instant, display: TimeDisplay): string {
  return formatDate(getLocalDate(instant, display.timeZone));
}

/** "Monday" for 1, or "Mon" in the short form. */
export function formatWeekday(weekday: number, form: 'long' | 'short' = 'long'): string {
  return form === 'long' ? moment.weekdays(weekday) : moment.weekdaysShort(weekday);
}

/** The date of `instant` as seen at `now`: "today", "tomorrow", "yesterday" or "Thu, Jan 14". */
export function formatRelativeDateOfInstant(
  instant: Instant,
  now: Instant,
  timeZone: string,
): string {
  return formatRelativeDate(getLocalDate(instant, timeZone), getLocalDate(now, timeZone));
}
