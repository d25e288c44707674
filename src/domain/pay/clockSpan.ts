import type { MomentZone } from 'moment-timezone';
import type { PayRules } from '../entities/payRules';
import { DAYS_PER_WEEK } from '../time/calendarDate';
import { SECONDS_PER_DAY, type Instant, type Interval } from '../time/instant';
import { toSecondOfDay } from '../time/timeOfDay';
import { getSecondOfDay, toWallClockSeconds } from '../time/zonedTime';

/** 1970-01-01, day 0 of the wall clock, was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Time during which the workweek and the night window do not change. */
export interface ClockSpan {
  end: Instant;
  workweekIndex: number;
  isInNightWindow: boolean;
}

function locateInNightWindow(secondOfDay: number, { nightStart, nightEnd }: PayRules) {
  if (nightStart === null || nightEnd === null) {
    return { isInNightWindow: false, nextBoundary: SECONDS_PER_DAY };
  }
  const windowStart = toSecondOfDay(nightStart);
  const windowEnd = toSecondOfDay(nightEnd);
  const isInNightWindow =
    windowStart < windowEnd
      ? secondOfDay >= windowStart && secondOfDay < windowEnd
      : secondOfDay >= windowStart || secondOfDay < windowEnd;
  const boundary = isInNightWindow ? windowEnd : windowStart;
  return { isInNightWindow, nextBoundary: boundary > secondOfDay ? boundary : SECONDS_PER_DAY };
}

/**
 * The span from `interval.start` to the first of: `interval.end`, local midnight, an edge of the
 * night window, a DST transition.
 */
export function findClockSpan(interval: Interval, zone: MomentZone, payRules: PayRules): ClockSpan {
  const { start } = interval;
  const wallClockSeconds = toWallClockSeconds(start, zone);
  const secondOfDay = getSecondOfDay(wallClockSeconds);
  const { isInNightWindow, nextBoundary } = locateInNightWindow(secondOfDay, payRules);

  let end = Math.min(interval.end, start + nextBoundary - secondOfDay);
  if (toWallClockSeconds(end, zone) - wallClockSeconds !== end - start) {
    end = Math.min(...zone.untils.filter(until => until > start * 1000)) / 1000;
  }

  const dayIndex = Math.floor(wallClockSeconds / SECONDS_PER_DAY);
  const workweekIndex = Math.floor(
    (dayIndex + EPOCH_WEEKDAY - payRules.workweekStartDay) / DAYS_PER_WEEK,
  );
  return { end, workweekIndex, isInNightWindow };
}
