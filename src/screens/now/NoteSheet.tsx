import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { NoteArea } from '../../components/FormRows';
import type { Shift } from '../../domain/entities/shift';
import { noteField } from '../../domain/input/fieldSchemas';
import { useActions } from '../../hooks/useActions';
import { useConfirmDiscard } from '../../hooks/useConfirmations';
import { useReportError } from '../../hooks/useReportError';
import { Button, Sheet } from '../../ui';

const resolver = zodResolver(z.object({ note: noteField }));

/** Open while `shift` is given. */
export function NoteSheet({ shift, onClose }: { shift?: Shift; onClose: () => void }) {
  const { updateShift } = useActions();
  const confirmDiscard = useConfirmDiscard();
  const reportError = useReportError();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver,
    mode: 'onChange',
    values: { note: shift?.note ?? '' },
  });
  const { isDirty } = formState;

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      reset();
      onClose();
    }
  }

  async function saveNote(shiftId: string, note: string) {
    const result = await updateShift(shiftId, { note });
    reportError(result);
    if (result.ok) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen={shift !== undefined}
      onClose={requestClose}
      title="Shift note"
      canSwipeToClose={!isDirty}
    >
      <NoteArea control={control} name="note" autoFocus />
      {shift && (
        <Button label="Save note" onPress={handleSubmit(({ note }) => saveNote(shift.id, note))} />
      )}
    </Sheet>
  );
}
