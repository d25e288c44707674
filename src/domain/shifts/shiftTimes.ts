import type { Shift } from '../entities/shift';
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

export function withLocalDate(instant: Instant, date: CalendarDate, timeZone: string): Instant {
  if (getLocalDate(instant, timeZone) === date) {
    return instant;
  }
  const seconds = instant - floorToMinute(instant);
  return toInstant(date, getLocalTime(instant, timeZone), timeZone) + seconds;
}

export function withLocalTime(instant: Instant, time: TimeOfDay, timeZone: string): Instant {
  return getLocalTime(instant, timeZone) === time
    ? instant
    : toInstant(getLocalDate(instant, timeZone), time, timeZone);
}

function deriveEnd(times: ShiftTimes, timeZone: string): ShiftTimes {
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
  const endDate = addDays(getLocalDate(times.end, timeZone), dayCount);
  return {
    ...times,
    start: withLocalDate(times.start, date, timeZone),
    end: withLocalDate(times.end, endDate, timeZone),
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

/**
 * Prefills a new shift with the times of `lastShift` (or 9 to 5): their next occurrence for a
 * scheduled shift, and their latest finished occurrence for a completed one.
 */
export function suggestShiftTimes(
  state: 'scheduled' | 'completed',
  lastShift: Shift | undefined,
  now: Instant,
  timeZone: string,
): ShiftTimes {
  const startTime = lastShift ? getLocalTime(lastShift.start, timeZone) : '09:00';
  const endTime = lastShift?.end ? getLocalTime(lastShift.end, timeZone) : '17:00';
  const getTimesOn = (date: CalendarDate): ShiftTimes => {
    const start = toInstant(date, startTime, timeZone);
    // A last shift of under a minute has equal times, which would mean 24 h.
    const end =
      endTime === startTime ? start + 8 * SECONDS_PER_HOUR : toInstant(date, endTime, timeZone);
    return deriveEnd({ start, end, isEndDatePicked: false }, timeZone);
  };
  const isSuitable = ({ start, end }: Interval) =>
    state === 'scheduled' ? start > now : end <= now;

  let date = getLocalDate(now, timeZone);
  while (!isSuitable(getTimesOn(date))) {
    date = addDays(date, state === 'scheduled' ? 1 : -1);
  }
  return getTimesOn(date);
}
