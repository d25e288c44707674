import { useNavigation } from '@react-navigation/native';
import type { Shift } from '../domain/entities/shift';
import { isEndOverdue } from '../domain/shifts/lifecycle';
import { formatSpokenDuration } from '../domain/time/durationText';
import { selectRunningShift } from '../store/selectors/shiftSelectors';
import { useDialog } from '../ui';
import { useAppDependencies } from './appContext';
import { useReportError } from './useReportError';

/** Returns a function that starts a scheduled shift from outside the Now tab, then shows that tab. */
export function useStartScheduledShift(): (shiftId: string) => Promise<void> {
  const { store, services } = useAppDependencies();
  const { actions } = store;
  const navigation = useNavigation();
  const showDialog = useDialog();
  const reportError = useReportError();
  const showNowTab = () => navigation.navigate('Tabs', { screen: 'Now' }, { pop: true });

  function askToEnd(runningShift: Shift) {
    const now = services.clock.getNow();
    const lengthText = formatSpokenDuration(Math.max(0, now - runningShift.start));
    const fixAction = { label: 'I finished it earlier', value: 'fix' as const };
    return showDialog<'end' | 'fix'>({
      title: 'End current shift?',
      message: `Only one shift can run at a time. The current one has run for ${lengthText}.`,
      actions: [
        ...(isEndOverdue(runningShift, now) ? [fixAction] : []),
        { label: 'End it and start this one', value: 'end' },
      ],
    });
  }

  /** Resolves with whether `runningShift` has ended. The Now tab asks for an earlier finish time. */
  async function endRunningShift(runningShift: Shift): Promise<boolean> {
    const choice = await askToEnd(runningShift);
    if (choice === 'fix') {
      showNowTab();
    }
    if (choice !== 'end') {
      return false;
    }
    const result = await actions.endShift({ expectedShiftId: runningShift.id });
    reportError(result);
    showNowTab();
    return result.ok;
  }

  return async shiftId => {
    const runningShift = selectRunningShift(store.getState());
    const isBlocked = runningShift !== undefined && runningShift.id !== shiftId;
    if (isBlocked && !(await endRunningShift(runningShift))) {
      return;
    }
    const result = await actions.startShift({ shiftId });
    reportError(result);
    if (result.ok) {
      services.haptics.trigger('impact');
    }
    showNowTab();
  };
}
