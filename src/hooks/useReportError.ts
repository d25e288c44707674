import { useCallback } from 'react';
import { describeError } from '../domain/errorText';
import type { Result } from '../domain/result';
import { showToast } from '../ui';
import { useAppDependencies } from './appContext';

/** Returns a function that shows a failed result's message as a toast, and ignores a success. */
export function useReportError(): (result: Result<unknown>) => void {
  const { store, services } = useAppDependencies();
  return useCallback(
    result => {
      if (!result.ok) {
        services.haptics.trigger('error');
        showToast({ message: describeError(result.error, store.getState()), isError: true });
      }
    },
    [store, services],
  );
}
