import { z } from 'zod';
import { weekdaySchema } from '../time/calendarDate';
import { timeOfDaySchema } from '../time/timeOfDay';
import { idSchema, minutesSchema, nameSchema } from './limits';

export const templateSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    weekdays: z.array(weekdaySchema).min(1),
    startTime: timeOfDaySchema,
    durationMinutes: minutesSchema.min(1),
    breakMinutes: minutesSchema,
    reminderLeadMinutes: minutesSchema.nullable(),
    active: z.boolean(),
  })
  .refine(
    template => template.breakMinutes <= template.durationMinutes,
    'breakMinutes must not exceed durationMinutes',
  );

export type Template = z.infer<typeof templateSchema>;
