import type { Shift } from './entities/shift';
import type { AppError, PlainErrorCode } from './result';
import {
  formatDateOfInstant,
  formatTime,
  formatTimeRange,
  type TimeDisplay,
} from './time/timeText';

export const ERROR_TEXTS: Record<PlainErrorCode, string> = {
  noPayRate: 'Set your pay rate first.',
  alreadyRunning: 'A shift is already running.',
  notRunning: 'No shift is running.',
  needsFinishTime: 'Paydial needs to know when you finished this shift.',
  endNotAfterStart: 'The end must be after the start.',
  shiftTooLong: 'A shift can last 24 hours at most.',
  breakTooLong: 'The break can’t be longer than the shift.',
  startsInFuture: 'A running shift can’t start in the future.',
  endsInFuture: 'That time is still in the future.',
  shiftChanged: 'This shift was changed or deleted in the meantime.',
  duplicateRateDate:
    'Another rate already starts on this date. Edit that one, or pick another day.',
  onlyPayRate: 'Your shifts need a pay rate. Add another one before deleting this one.',
  invalidInput: 'Paydial can’t save that value. Check the dates and amounts.',
  newerVersion: 'Your data is from a newer version of Paydial. Update the app to keep using it.',
  readFailed: 'Paydial can’t read your saved data right now, so nothing was changed. Try again.',
  writeFailed: 'Couldn’t save, so nothing was changed. Check your phone’s storage and try again.',
  shareFailed: 'Couldn’t share the file. Check your phone’s storage and try again.',
  fileUnreadable: 'Couldn’t open that file. Save it to this phone and try again.',
  backupTooLarge: 'That file is larger than 50 MB, so it isn’t a Paydial backup.',
  backupForeign: 'That file isn’t a Paydial backup.',
  backupTruncated: 'That backup is cut off or damaged. Try another copy of the file.',
  backupNewerVersion: 'That backup is from a newer version of Paydial. Update the app first.',
};

/** "your shift on Thu, Jan 14, 9:00 AM – 5:00 PM" */
export function describeShift({ start, end }: Shift, display: TimeDisplay): string {
  const dateText = formatDateOfInstant(start, display);
  return end === null
    ? `your running shift, started ${dateText} at ${formatTime(start, display)}`
    : `your shift on ${dateText}, ${formatTimeRange({ start, end }, display)}`;
}

/** The message that the user sees for `error`. */
export function describeError(error: AppError, display: TimeDisplay): string {
  switch (error.code) {
    case 'overlap':
      return `This overlaps ${describeShift(error.conflictingShift, display)}.`;
    case 'backupInvalid':
      return `That backup is damaged (${error.detail}). Try another copy of the file.`;
    default:
      return ERROR_TEXTS[error.code];
  }
}
