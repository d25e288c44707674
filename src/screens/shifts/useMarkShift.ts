import { useRef } from 'react';
import type { Result } from '../../domain/result';
import { useActions } from '../../hooks/useActions';
import { useReportError } from '../../hooks/useReportError';
import { DOUBLE_TAP_MS, showToast } from '../../ui';

const CONFIRMATIONS = { completed: 'Shift saved as worked', skipped: 'Shift skipped' };

/** Returns a function that marks a scheduled shift as worked or skipped, and offers Undo. */
export function useMarkShift() {
  const { updateShift } = useActions();
  const reportError = useReportError();
  const lastMarkedAtMs = useRef(0);

  return async (
    shiftId: string,
    state: keyof typeof CONFIRMATIONS,
  ): Promise<Result<unknown> | null> => {
    // The next row moves to the same position, so a double tap would mark that shift too.
    if (Math.abs(Date.now() - lastMarkedAtMs.current) < DOUBLE_TAP_MS) {
      return null;
    }
    lastMarkedAtMs.current = Date.now();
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
