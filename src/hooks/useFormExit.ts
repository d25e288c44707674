import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { Result } from '../domain/result';
import { useConfirmDiscard } from './useConfirmations';
import { useReportError } from './useReportError';

/**
 * Asks before the screen is left with unsaved changes. Returns a function that takes the result of
 * saving or deleting: on success it leaves without asking, and otherwise it shows the error.
 */
export function useFormExit(hasUnsavedChanges: boolean): (result: Result<unknown>) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const reportError = useReportError();
  const isFinished = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return result => {
    reportError(result);
    if (result.ok && !isFinished.current) {
      isFinished.current = true;
      navigation.goBack();
    }
  };
}
