import { LONG_SHIFT_SECONDS } from '../entities/limits';
import { addDays, countDaysBetween, type CalendarDate } from '../time/calendarDate';
import { floorToMinute, SECONDS_PER_HOUR, type Instant, type Interval } from '../time/instant';
import type { TimeOfDay } from '../time/timeOfDay';
import { getLocalDate, getLocalSecondOfDay, getLocalTime, toInstant } from '../time/zonedTime';

/**
 * The start and end in a form. They are instants, so a value that the user leaves alone keeps its
 * seconds and its DST occurrence.
 */
export interface ShiftTimes extends Interval {
  /** Until the user picks an end date, it is derived from the start. */
  isEndDatePicked: boolean;
}

function withLocalDate(instant: Instant, date: CalendarDate, timeZone: string): Instant {
  if (getLocalDate(instant, timeZone) === date) {
    return instant;
  }
  const seconds = instant - floorToMinute(instant);
  return toInstant(date, getLocalTime(instant, timeZone), timeZone) + seconds;
}

/** The same wall-clock time, `dayCount` days later. */
export function addLocalDays(instant: Instant, dayCount: number, timeZone: string): Instant {
  return withLocalDate(instant, addDays(getLocalDate(instant, timeZone), dayCount), timeZone);
}

function withLocalTime(instant: Instant, time: TimeOfDay, timeZone: string): Instant {
  return getLocalTime(instant, timeZone) === time
    ? instant
    : toInstant(getLocalDate(instant, timeZone), time, timeZone);
}

export function deriveEnd(times: ShiftTimes, timeZone: string): ShiftTimes {
  if (times.isEndDatePicked) {
    return times;
  }
  const { start } = times;
  const startDate = getLocalDate(start, timeZone);
  const isSameDay = getLocalSecondOfDay(times.end, timeZone) > getLocalSecondOfDay(start, timeZone);
  const end = withLocalDate(times.end, isSameDay ? startDate : addDays(startDate, 1), timeZone);
  // A later time on the same date precedes the start only within the hour that DST repeats.
  return { ...times, end: isSameDay && end <= start ? end + SECONDS_PER_HOUR : end };
}

export function changeStartDate(
  times: ShiftTimes,
  date: CalendarDate,
  timeZone: string,
): ShiftTimes {
  const dayCount = countDaysBetween(getLocalDate(times.start, timeZone), date);
  return {
    ...times,
    start: withLocalDate(times.start, date, timeZone),
    end: addLocalDays(times.end, dayCount, timeZone),
  };
}

export function changeStartTime(times: ShiftTimes, time: TimeOfDay, timeZone: string): ShiftTimes {
  return deriveEnd({ ...times, start: withLocalTime(times.start, time, timeZone) }, timeZone);
}

export function changeEndDate(times: ShiftTimes, date: CalendarDate, timeZone: string): ShiftTimes {
  return { ...times, end: withLocalDate(times.end, date, timeZone), isEndDatePicked: true };
}

export function changeEndTime(times: ShiftTimes, time: TimeOfDay, timeZone: string): ShiftTimes {
  return deriveEnd({ ...times, end: withLocalTime(times.end, time, timeZone) }, timeZone);
}

/** A time still ahead today means last night, unless that makes the running shift implausibly long. */
export function changeRunningStartTime(
  times: ShiftTimes,
  time: TimeOfDay,
  timeZone: string,
  now: Instant,
): ShiftTimes {
  const start = withLocalTime(times.start, time, timeZone);
  const previousDayStart = addLocalDays(start, -1, timeZone);
  const isLastNight = start > now && now - previousDayStart < LONG_SHIFT_SECONDS;
  return { ...times, start: isLastNight ? previousDayStart : start };
}
