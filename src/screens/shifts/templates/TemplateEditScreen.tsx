import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DeleteButton } from '../../../components/DeleteButton';
import { RemindersOffBanner } from '../../../components/RemindersOffBanner';
import { useActions } from '../../../hooks/useActions';
import { useFormExit } from '../../../hooks/useFormExit';
import { useScreenState } from '../../../hooks/useScreenState';
import type { RootScreenProps } from '../../../navigation/routes';
import { Button, ButtonRow, DetailScreen } from '../../../ui';
import { TemplateFields } from './TemplateFields';
import { createDefaultTemplate, templateFormSchema, toFormInput } from './templateForm';
import { TemplatePreview } from './TemplatePreview';
import { useGenerateShifts } from './useGenerateShifts';
import { useUpcomingShiftPolicy } from './useUpcomingShiftPolicy';

const resolver = zodResolver(templateFormSchema);

export function TemplateEditScreen({ route }: RootScreenProps<'TemplateEdit'>) {
  const state = useScreenState();
  const actions = useActions();
  const generateShifts = useGenerateShifts();
  const { askPolicyForSave, askPolicyForDelete } = useUpcomingShiftPolicy();
  const [template] = useState(state.templates.find(({ id }) => id === route.params?.templateId));
  const { control, handleSubmit, formState } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: toFormInput(
      template ?? createDefaultTemplate(state.preferences.defaultReminderLeadMinutes),
    ),
  });
  const finishEditing = useFormExit(formState.isDirty);
  const input = useWatch({ control });
  // The preview does not depend on the name, which may still be blank.
  const { data: previewValues } = templateFormSchema.safeParse({ ...input, name: 'Preview' });

  function createSubmitHandler({ shouldGenerate }: { shouldGenerate: boolean }) {
    return handleSubmit(async values => {
      const policy = template ? await askPolicyForSave(template, values) : 'keep';
      if (policy === null) {
        return;
      }
      const result = await actions.saveTemplate({ ...values, id: template?.id }, policy);
      finishEditing(result);
      if (result.ok && shouldGenerate) {
        generateShifts(result.value);
      }
    });
  }

  async function deleteTemplate(templateId: string) {
    const policy = await askPolicyForDelete(templateId);
    if (policy !== null) {
      finishEditing(await actions.deleteTemplate(templateId, policy));
    }
  }

  return (
    <DetailScreen
      title={template ? 'Edit template' : 'New template'}
      headerTrailing={
        template && <DeleteButton noun="template" onPress={() => deleteTemplate(template.id)} />
      }
      footer={
        <ButtonRow>
          <Button
            label="Save"
            variant={input.active ? 'tinted' : 'primary'}
            disabled={formState.isSubmitting}
            onPress={createSubmitHandler({ shouldGenerate: false })}
          />
          {input.active && (
            <Button
              label="Generate"
              disabled={formState.isSubmitting}
              onPress={createSubmitHandler({ shouldGenerate: true })}
            />
          )}
        </ButtonRow>
      }
    >
      {input.reminderLeadMinutes !== null && <RemindersOffBanner />}
      <TemplateFields control={control} preview={previewValues} canPause={template !== undefined} />
      {previewValues && <TemplatePreview values={previewValues} state={state} />}
    </DetailScreen>
  );
}
