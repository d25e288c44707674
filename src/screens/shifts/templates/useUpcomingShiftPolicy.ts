import type { Template } from '../../../domain/entities/template';
import { formatCount } from '../../../domain/numberText';
import { useAppDependencies } from '../../../hooks/appContext';
import { useConfirmDelete } from '../../../hooks/useConfirmations';
import type { UpcomingShiftPolicy } from '../../../store/actions/templateActions';
import { selectUpcomingTemplateShifts } from '../../../store/selectors/shiftSelectors';
import { useDialog } from '../../../ui';
import { hasScheduleChanged, type TemplateFormOutput } from './templateForm';

const PAST_SHIFTS_NOTE = 'Past shifts stay as they are.';

/** Asks what should happen to a template's upcoming shifts. Null means that the user cancelled. */
export function useUpcomingShiftPolicy() {
  const { store, services } = useAppDependencies();
  const showDialog = useDialog();
  const confirmDelete = useConfirmDelete();

  const countUpcomingShifts = (templateId: string) =>
    selectUpcomingTemplateShifts(store.getState(), templateId, services.clock.getNow()).length;

  async function askPolicyForSave(
    template: Template,
    values: TemplateFormOutput,
  ): Promise<UpcomingShiftPolicy | null> {
    const upcomingCount = countUpcomingShifts(template.id);
    const isPausing = template.active && !values.active;
    if (upcomingCount === 0 || !(isPausing || hasScheduleChanged(template, values))) {
      return 'keep';
    }
    return showDialog<UpcomingShiftPolicy>({
      title: `What about its ${formatCount(upcomingCount, 'upcoming shift')}?`,
      message: PAST_SHIFTS_NOTE,
      actions: [
        ...(isPausing ? [] : [{ label: 'Update them', value: 'update' as const }]),
        { label: 'Keep them as they are', value: 'keep' },
        { label: 'Remove them', value: 'remove', variant: 'danger' },
      ],
    });
  }

  async function askPolicyForDelete(templateId: string): Promise<'keep' | 'remove' | null> {
    const upcomingCount = countUpcomingShifts(templateId);
    if (upcomingCount === 0) {
      return (await confirmDelete('template', PAST_SHIFTS_NOTE)) ? 'keep' : null;
    }
    return showDialog<'keep' | 'remove'>({
      title: 'Delete this template?',
      message: `It has ${formatCount(upcomingCount, 'upcoming shift')}. ${PAST_SHIFTS_NOTE}`,
      actions: [
        { label: 'Delete and remove them', value: 'remove', variant: 'danger' },
        { label: 'Delete and keep them', value: 'keep', variant: 'danger' },
      ],
    });
  }

  return { askPolicyForSave, askPolicyForDelete };
}
