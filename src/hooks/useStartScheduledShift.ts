import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../ui';
import { useActions } from './useActions';
import { useReportError } from './useReportError';
import { useServices } from './useServices';

/** Returns a function that starts a scheduled shift from outside the Now tab, then shows that tab. */
export function useStartScheduledShift(): (shiftId: string) => Promise<void> {
  const actions = useActions();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const reportError = useReportError();

  return async shiftId => {
    let result = await actions.startShift({ shiftId });
    if (!result.ok && result.error.code === 'alreadyRunning') {
      const shouldEnd = await showDialog({
        title: 'End current shift?',
        message: 'Only one shift can run at a time. The current one is saved as ending now.',
        actions: [{ label: 'End it and start this one', value: true }],
      });
      if (!shouldEnd) {
        return;
      }
      const endResult = await actions.endShift();
      result = endResult.ok ? await actions.startShift({ shiftId }) : endResult;
    }
    reportError(result);
    if (result.ok) {
      haptics.trigger('impact');
    }
    navigation.navigate('Tabs', { screen: 'Now' }, { pop: true });
  };
}
