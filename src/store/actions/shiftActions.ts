import { nanoid } from 'nanoid/non-secure';
import { MAX_SHIFT_SECONDS } from '../../domain/entities/limits';
import { buildShift, isEarningShift, type Shift } from '../../domain/entities/shift';
import { fail, succeed, type AppError, type Result } from '../../domain/result';
import {
  applyShiftChanges,
  canApplyChanges,
  type ShiftChanges,
} from '../../domain/shifts/shiftChanges';
import { findShiftError } from '../../domain/shifts/validateShift';
import type { Interval } from '../../domain/time/instant';
import type { ActionContext } from '../actionContext';
import { selectRunningShift, selectShiftById } from '../selectors/shiftSelectors';
import {
  commitShift,
  commitShiftUpdate,
  getStateWithShifts,
  validateAndCommitShift,
} from './commitShifts';

export type NewShiftFields = ShiftChanges & Interval & { state: 'scheduled' | 'completed' };

interface SaveOptions {
  /** "Save as worked": accepts a completed shift that ends in the future. */
  allowsFutureEnd?: boolean;
}

function needsPayRate(context: ActionContext, shift: Shift, previousShift?: Shift): boolean {
  const beginsEarning = isEarningShift(shift) && !(previousShift && isEarningShift(previousShift));
  return beginsEarning && context.getState().payRates.length === 0;
}

function findEditError(
  context: ActionContext,
  shift: Shift,
  previousShift: Shift | undefined,
  { allowsFutureEnd }: SaveOptions,
): AppError | null {
  const { now } = context;
  const hasChanged = (name: keyof Shift) => shift[name] !== previousShift?.[name];
  if (!(['state', 'start', 'end', 'breakMinutes'] as const).some(hasChanged)) {
    return null;
  }
  if (needsPayRate(context, shift, previousShift)) {
    return { code: 'noPayRate' };
  }
  if (shift.state === 'running' && shift.start > now) {
    return { code: 'startsInFuture' };
  }
  if (shift.state === 'running' && now - shift.start > MAX_SHIFT_SECONDS) {
    return { code: 'shiftTooLong' };
  }
  const error = findShiftError(shift, context.getState().shiftsByMonth, now);
  const hasNewFutureEnd =
    shift.state === 'completed' &&
    (shift.end ?? now) > now &&
    (hasChanged('end') || hasChanged('state'));
  return error ?? (hasNewFutureEnd && !allowsFutureEnd ? { code: 'endsInFuture' } : null);
}

export async function createShift(
  context: ActionContext,
  fields: NewShiftFields,
  options: SaveOptions = {},
): Promise<Result<Shift>> {
  const { timeZone } = getStateWithShifts(context);
  const { state, start, end } = fields;
  const shift = applyShiftChanges(
    buildShift({ id: nanoid(), state, start, end, timeZone, updatedAt: context.now }),
    fields,
  );
  const error = findEditError(context, shift, undefined, options);
  return error ? fail(error) : commitShift(context, shift);
}

/**
 * Edits a shift in any state. A change of `state` marks it worked, skipped or scheduled; for the
 * running shift, `{state: 'completed', end}` answers "When did you finish?".
 */
export async function updateShift(
  context: ActionContext,
  shiftId: string,
  changes: ShiftChanges,
  options: SaveOptions = {},
): Promise<Result<Shift>> {
  const previousShift = selectShiftById(getStateWithShifts(context), shiftId);
  if (!previousShift || !canApplyChanges(previousShift, changes)) {
    return fail('shiftChanged');
  }
  const shift = applyShiftChanges(previousShift, changes);
  const error = findEditError(context, shift, previousShift, options);
  return error ? fail(error) : commitShift(context, shift, previousShift);
}

/** Resolves with the deleted shift, which `restoreShift` takes to undo the deletion. */
export async function deleteShift(context: ActionContext, shiftId: string): Promise<Result<Shift>> {
  const shift = selectShiftById(getStateWithShifts(context), shiftId);
  if (!shift) {
    return fail('shiftChanged');
  }
  await commitShiftUpdate(context, { removed: [shift] });
  return succeed(shift);
}

export async function restoreShift(context: ActionContext, shift: Shift): Promise<Result<Shift>> {
  const state = getStateWithShifts(context);
  if (selectShiftById(state, shift.id)) {
    return fail('shiftChanged');
  }
  if (shift.state === 'running' && selectRunningShift(state)) {
    return fail('alreadyRunning');
  }
  return needsPayRate(context, shift) ? fail('noPayRate') : validateAndCommitShift(context, shift);
}
