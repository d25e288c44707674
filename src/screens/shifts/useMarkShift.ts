import type { Result } from '../../domain/result';
import { useActions } from '../../hooks/useActions';
import { useReportError } from '../../hooks/useReportError';
import { showToast } from '../../ui';

const CONFIRMATIONS = { completed: 'Shift saved as worked', skipped: 'Shift skipped' };

/** Returns a function that marks a scheduled shift as worked or skipped, and offers Undo. */
export function useMarkShift() {
  const { updateShift } = useActions();
  const reportError = useReportError();

  return async (shiftId: string, state: keyof typeof CONFIRMATIONS): Promise<Result<unknown>> => {
    const result = await updateShift(shiftId, { state });
    reportError(result);
    if (result.ok) {
      showToast({
        message: CONFIRMATIONS[state],
        action: {
          label: 'Undo',
          onPress: async () => reportError(await updateShift(shiftId, { state: 'scheduled' })),
        },
      });
    }
    return result;
  };
}
