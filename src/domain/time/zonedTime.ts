import moment from 'moment-timezone';
import { toCalendarDate, type CalendarDate } from './calendarDate';
import { SECONDS_PER_DAY, SECONDS_PER_MINUTE, type Instant } from './instant';
import { toSecondOfDay, toTimeOfDay, type TimeOfDay } from './timeOfDay';

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** A device can report a zone that the bundled data lacks; a zone with its offsets replaces it. */
export function resolveTimeZone(deviceTimeZone: string): string {
  return isKnownTimeZone(deviceTimeZone) ? deviceTimeZone : moment.tz.guess(true);
}

export function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new Error(`Unknown timeZone "${timeZone}"`);
  }
  return zone;
}

/** The wall-clock reading at `instant`, as seconds since 1970-01-01 00:00 on that same clock. */
export function toWallClockSeconds(instant: Instant, zone: moment.MomentZone): number {
  return instant - Math.round(zone.utcOffset(instant * 1000) * SECONDS_PER_MINUTE);
}

export function getSecondOfDay(wallClockSeconds: number): number {
  return wallClockSeconds - Math.floor(wallClockSeconds / SECONDS_PER_DAY) * SECONDS_PER_DAY;
}

export function getLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return toCalendarDate(new Date(toWallClockSeconds(instant, getZone(timeZone)) * 1000));
}

export function getLocalSecondOfDay(instant: Instant, timeZone: string): number {
  return getSecondOfDay(toWallClockSeconds(instant, getZone(timeZone)));
}

export function getLocalTime(instant: Instant, timeZone: string): TimeOfDay {
  return toTimeOfDay(getLocalSecondOfDay(instant, timeZone));
}

/** A time that DST repeats gives its first occurrence; a time that DST skips moves forward. */
export function toInstant(date: CalendarDate, time: TimeOfDay, timeZone: string): Instant {
  const wallClockSeconds = Date.parse(date) / 1000 + toSecondOfDay(time);
  const offsetMinutes = getZone(timeZone).parse(wallClockSeconds * 1000);
  return wallClockSeconds + Math.round(offsetMinutes * SECONDS_PER_MINUTE);
}

export function getStartOfDay(date: CalendarDate, timeZone: string): Instant {
  return toInstant(date, '00:00', timeZone);
}
