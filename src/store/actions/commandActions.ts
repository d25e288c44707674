import { MAX_COMMAND_AGE_SECONDS, type Command } from '../../domain/entities/command';
import type { DeviceState } from '../../domain/entities/deviceState';
import type { Shift } from '../../domain/entities/shift';
import { calculateDraftPay } from '../../domain/pay/draftPay';
import { fail, succeed, type Result } from '../../domain/result';
import {
  buildEarningsReply,
  buildEndedReply,
  buildStartedReply,
  REPLAYED_COMMAND_REPLY,
  STALE_COMMAND_REPLY,
} from '../../domain/system/voiceReplies';
import type { Instant } from '../../domain/time/instant';
import type { ActionContext } from '../actionContext';
import { toFailure } from '../actionRunner';
import type { AppState } from '../appState';
import { requireAllReadable } from '../persistence';
import { selectCurrentPaycheck, selectPaycheck } from '../selectors/paycheckSelectors';
import { selectPeriodOfShift } from '../selectors/periodSelectors';
import { selectRunningShift } from '../selectors/shiftSelectors';
import { endShift, startShift } from './runningShiftActions';
import { updateDeviceState } from './settingsActions';

/** A context whose write also stores `changes`, so that the two succeed or fail together. */
function withDeviceState(context: ActionContext, changes: Partial<DeviceState>): ActionContext {
  const deviceState = { ...context.getState().deviceState, ...changes };
  return { ...context, commit: data => context.commit({ ...data, deviceState }) };
}

function applyShiftCommand(context: ActionContext, command: Command): Promise<Result<Shift>> {
  const { requestedAt: at, expectedShiftId } = command;
  return command.type === 'startShift'
    ? startShift(context, { at })
    : endShift(context, { at, expectedShiftId });
}

function needsConfirmation(state: AppState, command: Command, now: Instant): boolean {
  // An End that follows an unconfirmed Start waits with it; answering "no shift" would lose it.
  const followsStaleStart =
    command.type === 'endShift' &&
    selectRunningShift(state) === undefined &&
    state.deviceState.staleCommands.some(({ type }) => type === 'startShift');
  return followsStaleStart || now - command.requestedAt > MAX_COMMAND_AGE_SECONDS;
}

function buildSuccessReply(state: AppState, shift: Shift, now: Instant): string {
  if (shift.state === 'running') {
    return buildStartedReply(shift, state);
  }
  const paycheck = selectPaycheck(state, selectPeriodOfShift(state, shift), now);
  const shiftPay = calculateDraftPay(shift, state, now);
  return buildEndedReply(shiftPay, paycheck, state.taxSettings.displayMode);
}

/** Applies a voice, shortcut or widget command, and resolves with its reply. */
export async function handleCommand(
  context: ActionContext,
  command: Command,
): Promise<Result<string>> {
  const { now } = context;
  const state = context.getState();
  const { deviceState } = state;
  requireAllReadable(state);
  const hasUsedShortcut = deviceState.hasUsedShortcut || command.source === 'shortcut';

  if (command.type === 'getEarnings') {
    if (hasUsedShortcut !== deviceState.hasUsedShortcut) {
      // The answer is given even if this flag cannot be stored.
      await updateDeviceState(context, { hasUsedShortcut }).catch(toFailure);
    }
    const paycheck = selectCurrentPaycheck(state, now);
    return succeed(buildEarningsReply(paycheck, state.taxSettings.displayMode, now));
  }
  if (command.commandId === deviceState.lastAppliedCommandId) {
    return succeed(REPLAYED_COMMAND_REPLY);
  }

  const deviceStateChanges = { hasUsedShortcut, lastAppliedCommandId: command.commandId };
  if (needsConfirmation(state, command, now)) {
    const expectedShiftId = command.expectedShiftId ?? selectRunningShift(state)?.id;
    const staleCommands = [...deviceState.staleCommands, { ...command, expectedShiftId }];
    await updateDeviceState(context, { ...deviceStateChanges, staleCommands });
    return succeed(STALE_COMMAND_REPLY);
  }
  const result = await applyShiftCommand(withDeviceState(context, deviceStateChanges), command);
  return result.ok ? succeed(buildSuccessReply(context.getState(), result.value, now)) : result;
}

/**
 * Applies or drops a command that the app asked about. It leaves the list even if validation rejects
 * it. Resolves with the started or ended shift, or with null when it was declined.
 */
export async function resolveStaleCommand(
  context: ActionContext,
  commandId: string,
  isConfirmed: boolean,
): Promise<Result<Shift | null>> {
  const { staleCommands } = context.getState().deviceState;
  const command = staleCommands.find(stale => stale.commandId === commandId);
  if (!command) {
    return fail('shiftChanged');
  }
  const removal = { staleCommands: staleCommands.filter(stale => stale !== command) };
  if (!isConfirmed) {
    return updateDeviceState(context, removal);
  }
  const result = await applyShiftCommand(withDeviceState(context, removal), command);
  if (!result.ok) {
    await updateDeviceState(context, removal);
  }
  return result;
}
