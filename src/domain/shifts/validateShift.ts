import type { AppData } from '../entities/appData';
import { MAX_SHIFT_SECONDS } from '../entities/limits';
import { hasPassed, isEarningShift, type Shift } from '../entities/shift';
import type { AppError } from '../result';
import { SECONDS_PER_MINUTE, type Instant } from '../time/instant';
import { listOverlappingShifts } from './overlap';
import type { ShiftsByMonth } from './shiftsByMonth';

/** The error in the shift's own start, end and break, if any. */
export function findLengthError({ start, end, breakMinutes, breaks }: Shift): AppError | null {
  if (end === null) {
    return null;
  }
  if (end <= start) {
    return { code: 'endNotAfterStart' };
  }
  if (end - start > MAX_SHIFT_SECONDS) {
    return { code: 'shiftTooLong' };
  }
  // Recorded breaks lie within the shift, although their rounded total may exceed it.
  if (breaks.length === 0 && breakMinutes * SECONDS_PER_MINUTE > end - start) {
    return { code: 'breakTooLong' };
  }
  return null;
}

/** The reason why `shift` cannot be stored beside `shiftsByMonth`, if any. */
export function findShiftError(
  shift: Shift,
  shiftsByMonth: ShiftsByMonth,
  now: Instant,
): AppError | null {
  const lengthError = findLengthError(shift);
  if (lengthError || !isEarningShift(shift)) {
    return lengthError;
  }
  const conflictingShift = listOverlappingShifts(shift, shiftsByMonth, now).find(isEarningShift);
  return conflictingShift ? { code: 'overlap', conflictingShift } : null;
}

function hasChanged(shift: Shift, previousShift: Shift | undefined, ...names: (keyof Shift)[]) {
  return names.some(name => shift[name] !== previousShift?.[name]);
}

/** The reason why an edit of `previousShift`, or a new shift, cannot be saved, if any. */
export function findEditError(
  shift: Shift,
  previousShift: Shift | undefined,
  data: Pick<AppData, 'shiftsByMonth' | 'payRates'>,
  now: Instant,
): AppError | null {
  // A note or a rate can be edited even while the times have a problem.
  if (!hasChanged(shift, previousShift, 'state', 'start', 'end', 'breakMinutes')) {
    return null;
  }
  const wasEarning = previousShift !== undefined && isEarningShift(previousShift);
  if (isEarningShift(shift) && !wasEarning && data.payRates.length === 0) {
    return { code: 'noPayRate' };
  }
  if (shift.state === 'running' && shift.start > now) {
    return { code: 'startsInFuture' };
  }
  if (shift.state === 'running' && now - shift.start > MAX_SHIFT_SECONDS) {
    return { code: 'shiftTooLong' };
  }
  return findShiftError(shift, data.shiftsByMonth, now);
}

/** Whether the edit makes a completed shift end in the future, which the user must confirm. */
export function hasNewFutureEnd(shift: Shift, previousShift: Shift | undefined, now: Instant) {
  return (
    shift.state === 'completed' &&
    !hasPassed(shift, now) &&
    hasChanged(shift, previousShift, 'state', 'end')
  );
}
