import { nanoid } from 'nanoid/non-secure';
import { buildShift, isEarningShift, type Shift } from '../../domain/entities/shift';
import { fail, succeed, type Result } from '../../domain/result';
import {
  applyShiftChanges,
  canApplyChanges,
  type ShiftChanges,
} from '../../domain/shifts/shiftChanges';
import { findEditError, hasNewFutureEnd } from '../../domain/shifts/validateShift';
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

async function saveShift(
  context: ActionContext,
  shift: Shift,
  previousShift: Shift | undefined,
  { allowsFutureEnd }: SaveOptions,
): Promise<Result<Shift>> {
  const error = findEditError(shift, previousShift, context.getState(), context.now);
  if (error) {
    return fail(error);
  }
  return !allowsFutureEnd && hasNewFutureEnd(shift, previousShift, context.now)
    ? fail('endsInFuture')
    : commitShift(context, shift, previousShift);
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
  return saveShift(context, shift, undefined, options);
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
  return saveShift(context, applyShiftChanges(previousShift, changes), previousShift, options);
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
  if (isEarningShift(shift) && state.payRates.length === 0) {
    return fail('noPayRate');
  }
  return validateAndCommitShift(context, shift);
}
