import { MAX_SHIFT_SECONDS } from '../entities/limits';
import { getEffectiveEnd, type Shift } from '../entities/shift';
import { floorToMinute, SECONDS_PER_MINUTE, type Instant, type Interval } from '../time/instant';
import { listShiftsStartingIn, type ShiftsByMonth } from './shiftsByMonth';

/** The shift in whole minutes, as displayed. A running shift occupies at least its first minute. */
function getDisplayedInterval(shift: Shift, now: Instant): Interval {
  const start = floorToMinute(shift.start);
  const end = floorToMinute(getEffectiveEnd(shift, now));
  return { start, end: shift.end === null ? Math.max(end, start + SECONDS_PER_MINUTE) : end };
}

export function doShiftsOverlap(first: Shift, second: Shift, now: Instant): boolean {
  const firstInterval = getDisplayedInterval(first, now);
  const secondInterval = getDisplayedInterval(second, now);
  return firstInterval.start < secondInterval.end && secondInterval.start < firstInterval.end;
}

/** The other shifts, in any state, that overlap `shift`. */
export function listOverlappingShifts(
  shift: Shift,
  shiftsByMonth: ShiftsByMonth,
  now: Instant,
): Shift[] {
  const { start, end } = getDisplayedInterval(shift, now);
  return listShiftsStartingIn(shiftsByMonth, { start: start - MAX_SHIFT_SECONDS, end }).filter(
    other => other.id !== shift.id && doShiftsOverlap(shift, other, now),
  );
}
