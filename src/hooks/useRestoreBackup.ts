import { getShiftDate } from '../domain/entities/shift';
import { formatCount } from '../domain/numberText';
import { describeError } from '../domain/errorText';
import { listAllShifts } from '../domain/shifts/shiftsByMonth';
import { formatDateWithYear } from '../domain/time/timeText';
import { getLocalDate } from '../domain/time/zonedTime';
import type { Backup } from '../domain/transfer/backup';
import { selectHasReminders } from '../store/selectors/shiftSelectors';
import { showToast, useDialog } from '../ui';
import { useAppDependencies } from './appContext';
import { useReminderPrompt } from './useReminderPrompt';
import { useReportError } from './useReportError';

function describeBackup({ createdAt, data }: Backup, timeZone: string): string {
  const shifts = listAllShifts(data.shiftsByMonth);
  const [firstShift, lastShift] = [shifts.at(0), shifts.at(-1)];
  const rangeText =
    firstShift && lastShift
      ? ` from ${formatDateWithYear(getShiftDate(firstShift))} to ${formatDateWithYear(getShiftDate(lastShift))}`
      : '';
  return (
    `Made on ${formatDateWithYear(getLocalDate(createdAt, timeZone))}. It holds ` +
    `${formatCount(shifts.length, 'shift')}${rangeText}, ` +
    `${formatCount(data.payRates.length, 'pay rate')} and your settings.`
  );
}

/** Returns a function that picks a backup, shows what it holds, and restores it once confirmed. */
export function useRestoreBackup(): () => Promise<void> {
  const { store } = useAppDependencies();
  const showDialog = useDialog();
  const reportError = useReportError();
  const promptForReminders = useReminderPrompt();

  return async () => {
    const picked = await store.actions.pickBackup();
    const state = store.getState();
    if (!picked.ok) {
      await showDialog({
        title: 'Nothing was restored',
        message: describeError(picked.error, state),
        actions: [],
        cancelLabel: 'OK',
      });
      return;
    }
    if (picked.value === null) {
      return;
    }

    const isConfirmed = await showDialog({
      title: 'Restore this backup?',
      message: `${describeBackup(picked.value, state.timeZone)}\n\nIt replaces everything now in Paydial.`,
      actions: [{ label: 'Replace my data', value: true, variant: 'danger' }],
    });
    if (!isConfirmed) {
      return;
    }
    const result = await store.actions.restoreBackup(picked.value);
    reportError(result);
    if (result.ok) {
      showToast({ message: 'Backup restored' });
      if (selectHasReminders(store.getState())) {
        await promptForReminders();
      }
    }
  };
}
