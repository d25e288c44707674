import type { Shift } from '../../../domain/entities/shift';
import type { Result } from '../../../domain/result';
import { getReminderLeadMinutes, type ShiftChanges } from '../../../domain/shifts/shiftChanges';
import { useActions } from '../../../hooks/useActions';
import { useDialog } from '../../../ui';

/** `end` finishes the running shift with corrected times. */
export type EditMode = 'create' | 'update' | 'end';

/** Returns a function that saves `changes` to `shift`. It resolves with null if the user cancels. */
export function useSaveShift(shift: Shift, mode: EditMode) {
  const { createShift, updateShift } = useActions();
  const showDialog = useDialog();

  function writeChanges(changes: ShiftChanges, allowsFutureEnd = false): Promise<Result<Shift>> {
    const start = changes.start ?? shift.start;
    const end = changes.end ?? shift.end ?? start;
    switch (mode) {
      case 'update':
        return updateShift(shift.id, changes, { allowsFutureEnd });
      case 'end':
        return updateShift(shift.id, { ...changes, state: 'completed', end }, { allowsFutureEnd });
      case 'create': {
        const state = (changes.state ?? shift.state) === 'scheduled' ? 'scheduled' : 'completed';
        const reminderLeadMinutes = getReminderLeadMinutes(shift);
        return createShift(
          { reminderLeadMinutes, ...changes, state, start, end },
          { allowsFutureEnd },
        );
      }
    }
  }

  return async (changes: ShiftChanges): Promise<Result<Shift> | null> => {
    const result = await writeChanges(changes);
    if (result.ok || result.error.code !== 'endsInFuture') {
      return result;
    }
    const state = await showDialog<'completed' | 'scheduled'>({
      title: 'This shift hasn’t ended yet',
      message: 'A worked shift counts toward your pay right away. A scheduled one waits for you.',
      actions: [
        { label: 'Save as worked', value: 'completed' },
        ...(mode === 'end' ? [] : [{ label: 'Schedule instead', value: 'scheduled' as const }]),
      ],
    });
    return state && writeChanges({ ...changes, state }, true);
  };
}
