import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import type { Result } from '../../domain/result';
import { isDiscardable } from '../../domain/shifts/lifecycle';
import { useActions } from '../../hooks/useActions';
import { useReportError } from '../../hooks/useReportError';
import { useScreenState } from '../../hooks/useScreenState';
import { selectShiftById } from '../../store/selectors/shiftSelectors';
import { Button, ButtonRow, Sheet } from '../../ui';
import { NoteSheet } from './NoteSheet';
import { ShiftSummary } from './ShiftSummary';

/** Open while `shiftId` names a completed shift. */
export function SummarySheet({
  shiftId,
  onClose,
}: {
  shiftId: string | null;
  onClose: () => void;
}) {
  const state = useScreenState();
  const navigation = useNavigation();
  const { reopenShift, discardShift } = useActions();
  const reportError = useReportError();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const storedShift = shiftId === null ? undefined : selectShiftById(state, shiftId);
  const shift = storedShift?.state === 'completed' ? storedShift : undefined;

  function closeOnSuccess(result: Result<unknown>) {
    reportError(result);
    if (result.ok) {
      onClose();
    }
  }

  function openShiftEdit(editedShiftId: string) {
    onClose();
    navigation.navigate('ShiftEdit', { shiftId: editedShiftId });
  }

  return (
    <>
      <Sheet isOpen={shift !== undefined} onClose={onClose} title="Shift complete" isTitleHidden>
        {shift && (
          <>
            <ShiftSummary shift={shift} state={state} />
            <ButtonRow>
              <Button
                variant="tinted"
                icon={StickyNote}
                label={shift.note ? 'Edit note' : 'Add note'}
                onPress={() => setIsEditingNote(true)}
              />
              <Button
                variant="tinted"
                icon={Pencil}
                label="Edit"
                onPress={() => openShiftEdit(shift.id)}
              />
            </ButtonRow>
            <Button label="Done" onPress={onClose} />
            <ButtonRow>
              <Button
                variant="text"
                label="Still working"
                onPress={async () => closeOnSuccess(await reopenShift(shift.id))}
              />
              {isDiscardable(shift) && (
                <Button
                  variant="dangerText"
                  label="Discard"
                  onPress={async () => closeOnSuccess(await discardShift(shift.id))}
                />
              )}
            </ButtonRow>
          </>
        )}
      </Sheet>
      <NoteSheet
        shift={isEditingNote ? shift : undefined}
        onClose={() => setIsEditingNote(false)}
      />
    </>
  );
}
