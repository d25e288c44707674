import { useRef } from 'react';
import type { Shift } from '../../domain/entities/shift';
import { useActions } from '../../hooks/useActions';
import { useReportError } from '../../hooks/useReportError';
import { LONG_VISIBILITY_MS, showToast } from '../../ui';

/**
 * Returns a function that deletes a shift and offers Undo. A shift deleted while the toast is
 * visible joins it, so one Undo restores them all.
 */
export function useDeleteWithUndo(): (shiftId: string) => Promise<void> {
  const { deleteShift, restoreShift } = useActions();
  const reportError = useReportError();
  const undoable = useRef({ shifts: [] as Shift[], expiresAtMs: 0 });

  async function restoreShifts(shifts: Shift[]) {
    undoable.current.expiresAtMs = 0;
    (await Promise.all(shifts.map(shift => restoreShift(shift)))).forEach(reportError);
  }

  return async shiftId => {
    const result = await deleteShift(shiftId);
    reportError(result);
    if (result.ok) {
      const earlierShifts =
        Date.now() < undoable.current.expiresAtMs ? undoable.current.shifts : [];
      const shifts = [...earlierShifts, result.value];
      undoable.current = { shifts, expiresAtMs: Date.now() + LONG_VISIBILITY_MS };
      showToast({
        message: shifts.length === 1 ? 'Shift deleted' : `${shifts.length} shifts deleted`,
        action: { label: 'Undo', onPress: () => restoreShifts(shifts) },
      });
    }
  };
}
