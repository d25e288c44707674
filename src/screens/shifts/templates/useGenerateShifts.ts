import type { Template } from '../../../domain/entities/template';
import { useActions } from '../../../hooks/useActions';
import { useReminderPrompt } from '../../../hooks/useReminderPrompt';
import { useReportError } from '../../../hooks/useReportError';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../ui';
import { describeGeneration } from './templateText';

/** Returns a function that generates a template's shifts and says how many it added. */
export function useGenerateShifts(): (template: Template) => Promise<void> {
  const { generateShifts } = useActions();
  const { haptics } = useServices();
  const reportError = useReportError();
  const promptForReminders = useReminderPrompt();

  return async template => {
    const result = await generateShifts(template.id);
    reportError(result);
    if (result.ok) {
      haptics.trigger('success');
      showToast({ message: describeGeneration(result.value) });
      if (template.reminderLeadMinutes !== null) {
        await promptForReminders();
      }
    }
  };
}
