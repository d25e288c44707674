import { useEffect, useEffectEvent, useRef } from 'react';
import type { Command } from '../../domain/entities/command';
import { formatRelativeDateOfInstant, formatTime } from '../../domain/time/timeText';
import { useAppDependencies } from '../../hooks/appContext';
import { useActions } from '../../hooks/useActions';
import { useAppState } from '../../hooks/useAppState';
import { useReportError } from '../../hooks/useReportError';
import { useStartScheduledShift } from '../../hooks/useStartScheduledShift';
import { showToast, useDialog } from '../../ui';
import { describeStorageNotice } from './storageNoticeText';

function useStorageNoticeToast() {
  const storageNotice = useAppState(state => state.storageNotice);
  const { clearStorageNotice } = useActions();
  useEffect(() => {
    if (storageNotice) {
      showToast({ message: describeStorageNotice(storageNotice), isError: true });
      clearStorageNotice();
    }
  }, [storageNotice, clearStorageNotice]);
}

function useRequestedStart() {
  const shiftId = useAppState(state => state.requestedStartShiftId);
  const { clearRequestedStart } = useActions();
  const startScheduledShift = useEffectEvent(useStartScheduledShift());
  useEffect(() => {
    if (shiftId !== null) {
      clearRequestedStart();
      startScheduledShift(shiftId);
    }
  }, [shiftId, clearRequestedStart]);
}

function useStaleCommandDialog() {
  const { store, services } = useAppDependencies();
  const staleCommand = useAppState(state => state.deviceState.staleCommands[0]);
  const showDialog = useDialog();
  const reportError = useReportError();
  const askedCommandId = useRef<string>(null);

  const askAboutCommand = useEffectEvent(async ({ commandId, type, requestedAt }: Command) => {
    const state = store.getState();
    const verb = type === 'startShift' ? 'Start' : 'End';
    const dateText = formatRelativeDateOfInstant(
      requestedAt,
      services.clock.getNow(),
      state.timeZone,
    );
    const isConfirmed = await showDialog({
      title: `${verb} your shift at ${formatTime(requestedAt, state)}?`,
      message: `You asked for this ${dateText}, but Paydial couldn’t do it right away.`,
      actions: [
        { label: `${verb} it`, value: true },
        { label: 'No, ignore it', value: false },
      ],
      cancelLabel: null,
    });
    // A dialog closed without an answer keeps the command for the next launch.
    if (isConfirmed !== null) {
      reportError(await store.actions.resolveStaleCommand(commandId, isConfirmed));
    }
  });

  useEffect(() => {
    if (staleCommand && staleCommand.commandId !== askedCommandId.current) {
      askedCommandId.current = staleCommand.commandId;
      askAboutCommand(staleCommand);
    }
  }, [staleCommand]);
}

/** Tells or asks the user about what happened while no screen could: at load, or with the app closed. */
export function AppPrompts() {
  useStorageNoticeToast();
  useRequestedStart();
  useStaleCommandDialog();
  return null;
}
