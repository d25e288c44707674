import { useActions } from '../../../hooks/useActions';
import { useReportError } from '../../../hooks/useReportError';
import { showToast, useDialog } from '../../../ui';

/** Returns a function that shares a backup, and resolves with whether the backup was saved. */
export function useShareBackup(): () => Promise<boolean> {
  const { shareBackup, recordBackup } = useActions();
  const showDialog = useDialog();
  const reportError = useReportError();

  async function askWhetherSaved(): Promise<boolean> {
    const isSaved = await showDialog({
      title: 'Did you save the backup?',
      message: 'Your phone doesn’t always tell Paydial whether a file arrived.',
      actions: [{ label: 'Yes, it’s saved', value: true }],
      cancelLabel: 'No',
    });
    if (isSaved) {
      reportError(await recordBackup());
    }
    return isSaved ?? false;
  }

  return async () => {
    const result = await shareBackup();
    reportError(result);
    const outcome = result.ok ? result.value : 'cancelled';
    if (outcome === 'shared') {
      showToast({ message: 'Backup shared' });
    }
    return outcome === 'unconfirmed' ? askWhetherSaved() : outcome === 'shared';
  };
}
