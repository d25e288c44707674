import { z } from 'zod';
import { MAX_DAILY_HOURS, MAX_SHIFT_MINUTES } from '../../../domain/entities/limits';
import type { Template } from '../../../domain/entities/template';
import { ERROR_TEXTS } from '../../../domain/errorText';
import {
  allowBlank,
  breakMinutesField,
  createDecimalField,
  createIntegerField,
  nameField,
} from '../../../domain/input/fieldSchemas';

const MINUTES_PER_HOUR = 60;

function getDurationMinutes({ hours, minutes }: { hours: number; minutes: number }): number {
  return Math.round(hours * MINUTES_PER_HOUR) + minutes;
}

export const templateFormSchema = z
  .object({
    name: nameField,
    weekdays: z.array(z.number()).min(1, 'Pick at least one day.'),
    startTime: z.string(),
    hours: allowBlank(createDecimalField(0, MAX_DAILY_HOURS), 0),
    minutes: allowBlank(createIntegerField(0, MAX_SHIFT_MINUTES), 0),
    breakMinutes: breakMinutesField,
    reminderLeadMinutes: z.number().nullable(),
    active: z.boolean(),
  })
  .refine(length => getDurationMinutes(length) > 0, {
    path: ['hours'],
    message: 'Enter how long the shift is.',
  })
  .refine(length => getDurationMinutes(length) <= MAX_SHIFT_MINUTES, {
    path: ['hours'],
    message: ERROR_TEXTS.shiftTooLong,
  })
  .refine(values => values.breakMinutes <= getDurationMinutes(values), {
    path: ['breakMinutes'],
    message: ERROR_TEXTS.breakTooLong,
  })
  .transform(({ hours, minutes, ...fields }) => ({
    ...fields,
    durationMinutes: getDurationMinutes({ hours, minutes }),
  }));

export type TemplateFormInput = z.input<typeof templateFormSchema>;
export type TemplateFormOutput = z.output<typeof templateFormSchema>;

export function createDefaultTemplate(reminderLeadMinutes: number | null): Omit<Template, 'id'> {
  return {
    name: '',
    weekdays: [],
    startTime: '09:00',
    durationMinutes: 8 * MINUTES_PER_HOUR,
    breakMinutes: 0,
    reminderLeadMinutes,
    active: true,
  };
}

export function toFormInput(template: Omit<Template, 'id'>): TemplateFormInput {
  const { name, weekdays, startTime, durationMinutes, reminderLeadMinutes, active } = template;
  return {
    name,
    weekdays,
    startTime,
    hours: String(Math.floor(durationMinutes / MINUTES_PER_HOUR)),
    minutes: String(durationMinutes % MINUTES_PER_HOUR),
    breakMinutes: String(template.breakMinutes),
    reminderLeadMinutes,
    active,
  };
}

/** Whether shifts generated from `template` differ from those that `values` would generate. */
export function hasScheduleChanged(template: Template, values: TemplateFormOutput): boolean {
  const names = [
    'weekdays',
    'startTime',
    'durationMinutes',
    'breakMinutes',
    'reminderLeadMinutes',
  ] as const;
  return names.some(name => String(template[name]) !== String(values[name]));
}
