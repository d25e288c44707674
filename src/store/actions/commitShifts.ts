import { shiftSchema, type Shift } from '../../domain/entities/shift';
import { fail, succeed, type Result } from '../../domain/result';
import { getChangedMonths, type ShiftUpdate } from '../../domain/shifts/shiftsByMonth';
import { findShiftError } from '../../domain/shifts/validateShift';
import type { ActionContext } from '../actionContext';
import type { AppState } from '../appState';
import { requireReadable } from '../persistence';

/** The state, for an action that decides by the stored shifts and so cannot run without them. */
export function getStateWithShifts(context: ActionContext): AppState {
  const state = context.getState();
  requireReadable(state, ['shiftsByMonth']);
  return state;
}

/** Sets `updatedAt`, and throws for a shift that the next launch would reject as corrupt. */
export function prepareShift(context: ActionContext, shift: Shift): Shift {
  return shiftSchema.parse({ ...shift, updatedAt: context.now });
}

export function commitShiftUpdate(context: ActionContext, update: ShiftUpdate): Promise<void> {
  return context.commit({
    shiftsByMonth: getChangedMonths(context.getState().shiftsByMonth, update),
  });
}

/** Stores `shift`, replacing `previousShift`, without checking its times. */
export async function commitShift(
  context: ActionContext,
  shift: Shift,
  previousShift?: Shift,
): Promise<Result<Shift>> {
  const preparedShift = prepareShift(context, shift);
  await commitShiftUpdate(context, {
    removed: previousShift ? [previousShift] : [],
    added: [preparedShift],
  });
  return succeed(preparedShift);
}

export async function validateAndCommitShift(
  context: ActionContext,
  shift: Shift,
  previousShift?: Shift,
): Promise<Result<Shift>> {
  const error = findShiftError(shift, context.getState().shiftsByMonth, context.now);
  return error ? fail(error) : commitShift(context, shift, previousShift);
}
