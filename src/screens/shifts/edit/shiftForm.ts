import { z } from 'zod';
import type { Shift } from '../../../domain/entities/shift';
import {
  allowBlank,
  breakMinutesField,
  noteField,
  rateField,
} from '../../../domain/input/fieldSchemas';
import { formatPlainMoney } from '../../../domain/money/moneyText';
import { getReminderLeadMinutes, type ShiftChanges } from '../../../domain/shifts/shiftChanges';

export const shiftFormSchema = z.object({
  times: z.object({ start: z.number(), end: z.number(), isEndDatePicked: z.boolean() }),
  breakMinutes: breakMinutesField,
  rateOverrideCents: allowBlank(rateField, null),
  note: noteField,
  reminderLeadMinutes: z.number().nullable(),
});

export type ShiftFormInput = z.input<typeof shiftFormSchema>;
export type ShiftFormOutput = z.output<typeof shiftFormSchema>;

export function toFormInput(shift: Shift): ShiftFormInput {
  return {
    times: { start: shift.start, end: shift.end ?? shift.start, isEndDatePicked: false },
    breakMinutes: String(shift.breakMinutes),
    rateOverrideCents:
      shift.rateOverrideCents === null ? '' : formatPlainMoney(shift.rateOverrideCents),
    note: shift.note,
    reminderLeadMinutes: getReminderLeadMinutes(shift),
  };
}

/** The form's values, in which a field with invalid text has its value in `shift`. */
export function parseLeniently(input: unknown, shift: Shift): ShiftFormOutput {
  const { breakMinutes, rateOverrideCents, note } = shiftFormSchema.shape;
  return shiftFormSchema
    .extend({
      breakMinutes: breakMinutes.catch(shift.breakMinutes),
      rateOverrideCents: rateOverrideCents.catch(shift.rateOverrideCents),
      note: note.catch(shift.note),
    })
    .parse(input);
}

/** Only the fields that differ from `shift`, so that the others keep their stored values. */
export function getShiftChanges(values: ShiftFormOutput, shift: Shift): ShiftChanges {
  const { times, breakMinutes, rateOverrideCents, note, reminderLeadMinutes } = values;
  return {
    ...(times.start !== shift.start && { start: times.start }),
    ...(shift.end !== null && times.end !== shift.end && { end: times.end }),
    ...(breakMinutes !== shift.breakMinutes && { breakMinutes }),
    ...(rateOverrideCents !== shift.rateOverrideCents && { rateOverrideCents }),
    ...(note !== shift.note && { note }),
    ...(reminderLeadMinutes !== getReminderLeadMinutes(shift) && { reminderLeadMinutes }),
  };
}
