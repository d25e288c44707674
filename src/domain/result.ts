import type { Shift } from './entities/shift';

export type PlainErrorCode =
  | 'noPayRate'
  | 'alreadyRunning'
  | 'notRunning'
  | 'needsFinishTime'
  | 'endNotAfterStart'
  | 'shiftTooLong'
  | 'breakTooLong'
  | 'startsInFuture'
  | 'endsInFuture'
  | 'shiftChanged'
  | 'duplicateRateDate'
  | 'onlyPayRate'
  | 'invalidInput'
  | 'newerVersion'
  | 'readFailed'
  | 'writeFailed'
  | 'shareFailed'
  | 'fileUnreadable'
  | 'backupTooLarge'
  | 'backupForeign'
  | 'backupTruncated'
  | 'backupNewerVersion';

export type AppError =
  | { code: PlainErrorCode }
  | { code: 'overlap'; conflictingShift: Shift }
  | { code: 'backupInvalid'; detail: string };

export type Failure = { ok: false; error: AppError };
export type Result<Value = null> = { ok: true; value: Value } | Failure;

export function succeed<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function fail(error: AppError | PlainErrorCode): Failure {
  return { ok: false, error: typeof error === 'string' ? { code: error } : error };
}
