import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../domain/numberText';
import { listAllShifts } from '../../../domain/shifts/shiftsByMonth';
import { useAppDependencies } from '../../../hooks/appContext';
import { useReportError } from '../../../hooks/useReportError';
import { showToast, useDialog } from '../../../ui';
import { useShareBackup } from './useShareBackup';

/** Returns a function that says what will go, offers a backup, and erases once confirmed. */
export function useEraseAllData(): () => Promise<void> {
  const { store } = useAppDependencies();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const reportError = useReportError();
  const shareBackup = useShareBackup();

  async function confirmErase(canOfferBackup: boolean): Promise<boolean> {
    const shiftCount = listAllShifts(store.getState().shiftsByMonth).length;
    const choice = await showDialog<'backUp' | 'erase'>({
      title: 'Erase all data?',
      message: `This removes ${formatCount(shiftCount, 'shift')}, your pay rates, templates and settings, your reminders, what widgets show, and Paydial’s copies of your exports. It can’t be undone.`,
      actions: [
        ...(canOfferBackup ? [{ label: 'Back up first', value: 'backUp' as const }] : []),
        { label: 'Erase everything', value: 'erase', variant: 'danger' },
      ],
    });
    return choice === 'backUp' ? confirmErase(!(await shareBackup())) : choice === 'erase';
  }

  return async () => {
    if (!(await confirmErase(true))) {
      return;
    }
    const result = await store.actions.eraseAllData();
    reportError(result);
    if (result.ok) {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
      showToast({ message: 'All data erased' });
    }
  };
}
