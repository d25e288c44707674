import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { DeleteButton } from '../../../components/DeleteButton';
import { NoteArea } from '../../../components/FormRows';
import { RemindersOffBanner } from '../../../components/RemindersOffBanner';
import { hasPassed, isEarningShift, type Shift } from '../../../domain/entities/shift';
import { applyShiftChanges, type ShiftChanges } from '../../../domain/shifts/shiftChanges';
import { findEditError } from '../../../domain/shifts/validateShift';
import { useActions } from '../../../hooks/useActions';
import { useConfirmDelete } from '../../../hooks/useConfirmations';
import { useFormExit } from '../../../hooks/useFormExit';
import { useNow } from '../../../hooks/useNow';
import { useReminderPrompt } from '../../../hooks/useReminderPrompt';
import { useScreenState } from '../../../hooks/useScreenState';
import { Button, ButtonRow, DetailScreen } from '../../../ui';
import { DraftNotices } from './DraftNotices';
import { GrossPayCard } from './GrossPayCard';
import { ScheduleActions } from './ScheduleActions';
import { ShiftFieldsCard } from './ShiftFieldsCard';
import { getShiftChanges, parseLeniently, shiftFormSchema, toFormInput } from './shiftForm';
import { useSaveShift, type EditMode } from './useSaveShift';

const resolver = zodResolver(shiftFormSchema);

function getTitle(shift: Shift, mode: EditMode): string {
  if (mode === 'create') {
    return shift.state === 'scheduled' ? 'Schedule shift' : 'Log past shift';
  }
  return mode === 'end' ? 'End shift' : 'Edit shift';
}

/** `shift` holds the form's initial values: the stored shift, or the suggestion for a new one. */
export function ShiftEditor({ shift, mode }: { shift: Shift; mode: EditMode }) {
  const state = useScreenState();
  const now = useNow();
  const actions = useActions();
  const confirmDelete = useConfirmDelete();
  const promptForReminders = useReminderPrompt();
  const saveShift = useSaveShift(shift, mode);
  const form = useForm({ resolver, mode: 'onChange', defaultValues: toFormInput(shift) });
  const { control, formState } = form;

  const values = parseLeniently(useWatch({ control }), shift);
  const changes = getShiftChanges(values, shift);
  const hasChanges = Object.keys(changes).length > 0 || Object.keys(formState.errors).length > 0;
  const finishEditing = useFormExit(hasChanges);

  const draft = applyShiftChanges(shift, changes);
  const error = findEditError(draft, mode === 'update' ? shift : undefined, state, now);
  const isPassedSchedule = draft.state === 'scheduled' && hasPassed(draft, now);
  const isUneditedSchedule =
    mode === 'update' && !hasChanges && !isEarningShift(shift) && !isPassedSchedule;

  function createSubmitHandler(extraChanges: ShiftChanges) {
    return form.handleSubmit(async submitted => {
      const result = await saveShift({ ...getShiftChanges(submitted, shift), ...extraChanges });
      if (result) {
        finishEditing(result);
      }
      if (result?.ok && result.value.state === 'scheduled' && result.value.reminderAt !== null) {
        promptForReminders();
      }
    });
  }

  async function deleteShift() {
    if (await confirmDelete('shift', 'It will no longer count toward your hours or pay.')) {
      finishEditing(await actions.deleteShift(shift.id));
    }
  }

  const saveButtons = (
    <ButtonRow>
      <Button
        label="Save"
        variant={isPassedSchedule ? 'tinted' : 'primary'}
        disabled={formState.isSubmitting}
        onPress={createSubmitHandler({})}
      />
      {isPassedSchedule && (
        <Button
          label="Save as worked"
          disabled={formState.isSubmitting}
          onPress={createSubmitHandler({ state: 'completed' })}
        />
      )}
    </ButtonRow>
  );

  return (
    <DetailScreen
      title={getTitle(shift, mode)}
      headerTrailing={mode !== 'create' && <DeleteButton noun="shift" onPress={deleteShift} />}
      footer={
        isUneditedSchedule ? (
          <ScheduleActions shift={shift} onFinish={finishEditing} />
        ) : (
          saveButtons
        )
      }
    >
      {shift.state === 'scheduled' && values.reminderLeadMinutes !== null && <RemindersOffBanner />}
      <ShiftFieldsCard
        control={control}
        shift={shift}
        draft={draft}
        state={state}
        now={now}
        error={error}
      />
      <DraftNotices draft={draft} state={state} now={now} />
      <NoteArea control={control} name="note" />
      <GrossPayCard draft={draft} state={state} />
    </DetailScreen>
  );
}
