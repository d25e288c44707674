import { z } from 'zod';
import { minutesSchema } from './limits';

export const preferencesSchema = z.object({
  defaultReminderLeadMinutes: minutesSchema.nullable(),
  /** True once the user has confirmed the pay schedule or dismissed the prompt to check it. */
  isPayScheduleConfirmed: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  defaultReminderLeadMinutes: 60,
  isPayScheduleConfirmed: false,
};
