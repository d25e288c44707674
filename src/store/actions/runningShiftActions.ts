import { nanoid } from 'nanoid/non-secure';
import { buildShift, type Shift } from '../../domain/entities/shift';
import { fail, succeed, type Result } from '../../domain/result';
import { beginBreak, finishBreak } from '../../domain/shifts/breaks';
import {
  completeShift,
  findClockProblem,
  findShiftToTakeOver,
  isDiscardable,
  resumeShift,
  returnToSchedule,
  takeOverShift,
} from '../../domain/shifts/lifecycle';
import type { Instant } from '../../domain/time/instant';
import type { ActionContext } from '../actionContext';
import { requireReadable } from '../persistence';
import {
  selectRunningShift,
  selectScheduledShifts,
  selectShiftById,
} from '../selectors/shiftSelectors';
import {
  commitShift,
  commitShiftUpdate,
  getStateWithShifts,
  validateAndCommitShift,
} from './commitShifts';

interface StartOptions {
  /** The time of a queued request; now by default. */
  at?: Instant;
  /** The scheduled shift to start, however far away it is. */
  shiftId?: string;
}

interface EndOptions {
  /** The time of a queued request; now by default. */
  at?: Instant;
  expectedShiftId?: string;
}

export async function startShift(
  context: ActionContext,
  { at = context.now, shiftId }: StartOptions = {},
): Promise<Result<Shift>> {
  const state = getStateWithShifts(context);
  requireReadable(state, ['payRates']);
  if (selectRunningShift(state)) {
    return fail('alreadyRunning');
  }
  if (state.payRates.length === 0) {
    return fail('noPayRate');
  }

  const scheduledShifts = selectScheduledShifts(state);
  const scheduledShift = shiftId
    ? scheduledShifts.find(({ id }) => id === shiftId)
    : findShiftToTakeOver(scheduledShifts, at);
  if (shiftId && !scheduledShift) {
    return fail('shiftChanged');
  }
  const { timeZone } = state;
  const shift = scheduledShift
    ? takeOverShift(scheduledShift, at, timeZone)
    : buildShift({ id: nanoid(), state: 'running', start: at, end: null, timeZone, updatedAt: at });
  return validateAndCommitShift(context, shift, scheduledShift);
}

export async function endShift(
  context: ActionContext,
  { at = context.now, expectedShiftId }: EndOptions = {},
): Promise<Result<Shift>> {
  const runningShift = selectRunningShift(getStateWithShifts(context));
  if (!runningShift) {
    return fail('notRunning');
  }
  if (expectedShiftId && expectedShiftId !== runningShift.id) {
    return fail('shiftChanged');
  }
  if (findClockProblem(runningShift, at)) {
    return fail('needsFinishTime');
  }
  const end = Math.max(at, runningShift.start + 1);
  return validateAndCommitShift(context, completeShift(runningShift, end), runningShift);
}

/** "Still working": undoes an End. */
export async function reopenShift(context: ActionContext, shiftId: string): Promise<Result<Shift>> {
  const state = getStateWithShifts(context);
  const shift = selectShiftById(state, shiftId);
  if (shift?.state !== 'completed') {
    return fail('shiftChanged');
  }
  if (selectRunningShift(state)) {
    return fail('alreadyRunning');
  }
  return validateAndCommitShift(context, resumeShift(shift), shift);
}

/** "Discard": undoes a Start that was ended within a minute. */
export async function discardShift(context: ActionContext, shiftId: string): Promise<Result> {
  const shift = selectShiftById(getStateWithShifts(context), shiftId);
  if (!shift || !isDiscardable(shift)) {
    return fail('shiftChanged');
  }
  const scheduledShift = returnToSchedule(shift);
  await (scheduledShift
    ? commitShift(context, scheduledShift, shift)
    : commitShiftUpdate(context, { removed: [shift] }));
  return succeed(null);
}

async function changeRunningShift(
  context: ActionContext,
  change: (shift: Shift, now: Instant) => Shift,
): Promise<Result<Shift>> {
  const runningShift = selectRunningShift(getStateWithShifts(context));
  return runningShift
    ? commitShift(context, change(runningShift, context.now), runningShift)
    : fail('notRunning');
}

export function startBreak(context: ActionContext): Promise<Result<Shift>> {
  return changeRunningShift(context, beginBreak);
}

export function endBreak(context: ActionContext): Promise<Result<Shift>> {
  return changeRunningShift(context, finishBreak);
}
