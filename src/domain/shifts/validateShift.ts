import { MAX_SHIFT_SECONDS } from '../entities/limits';
import { isEarningShift, type Shift } from '../entities/shift';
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
