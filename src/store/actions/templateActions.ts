import { nanoid } from 'nanoid/non-secure';
import type { Shift } from '../../domain/entities/shift';
import { templateSchema, type Template } from '../../domain/entities/template';
import { fail, succeed, type Result } from '../../domain/result';
import { planGeneration, rescheduleShifts } from '../../domain/schedule/templateShifts';
import {
  getChangedMonths,
  listAllShifts,
  type ShiftUpdate,
} from '../../domain/shifts/shiftsByMonth';
import type { ActionContext } from '../actionContext';
import { selectUpcomingTemplateShifts } from '../selectors/shiftSelectors';
import { commitShiftUpdate, getStateWithShifts, prepareShift } from './commitShifts';
import { assignId, removeRecord, upsertRecord, type Draft } from './records';

/** What happens to a template's upcoming shifts. Past shifts never change. */
export type UpcomingShiftPolicy = 'keep' | 'update' | 'remove';

export interface GenerationCounts {
  addedCount: number;
  existingCount: number;
}

function planTemplateGeneration(context: ActionContext, template: Template) {
  const { shiftsByMonth, timeZone } = getStateWithShifts(context);
  // A generated shift may have been moved to any date, so the whole history is searched.
  const templateShifts = listAllShifts(shiftsByMonth).filter(
    ({ templateId }) => templateId === template.id,
  );
  return planGeneration(template, templateShifts, { now: context.now, timeZone, createId: nanoid });
}

/** The upcoming shifts at the new times, plus the shifts of any weekday that was added. */
function listUpdatedShifts(
  context: ActionContext,
  template: Template,
  upcomingShifts: readonly Shift[],
): Shift[] {
  const previousTemplate = context.getState().templates.find(({ id }) => id === template.id);
  const weekdays = template.weekdays.filter(day => !previousTemplate?.weekdays.includes(day));
  return [
    ...rescheduleShifts(upcomingShifts, template, context.now),
    ...planTemplateGeneration(context, { ...template, weekdays }).newShifts,
  ].map(shift => prepareShift(context, shift));
}

function commitTemplates(context: ActionContext, templates: Template[], update: ShiftUpdate) {
  const shiftsByMonth = getChangedMonths(getStateWithShifts(context).shiftsByMonth, update);
  return context.commit({ templates, shiftsByMonth });
}

export async function saveTemplate(
  context: ActionContext,
  draft: Draft<Template>,
  policy: UpcomingShiftPolicy = 'keep',
): Promise<Result<Template>> {
  const state = context.getState();
  const template = templateSchema.parse(assignId(draft));
  const upcomingShifts = selectUpcomingTemplateShifts(state, template.id, context.now);
  await commitTemplates(context, upsertRecord(state.templates, template), {
    removed: policy === 'keep' ? [] : upcomingShifts,
    added: policy === 'update' ? listUpdatedShifts(context, template, upcomingShifts) : [],
  });
  return succeed(template);
}

export async function deleteTemplate(
  context: ActionContext,
  templateId: string,
  policy: Exclude<UpcomingShiftPolicy, 'update'>,
): Promise<Result> {
  const state = context.getState();
  await commitTemplates(context, removeRecord(state.templates, templateId), {
    removed: policy === 'keep' ? [] : selectUpcomingTemplateShifts(state, templateId, context.now),
  });
  return succeed(null);
}

export async function generateShifts(
  context: ActionContext,
  templateId: string,
): Promise<Result<GenerationCounts>> {
  const template = context.getState().templates.find(({ id }) => id === templateId);
  if (!template) {
    return fail('invalidInput');
  }
  const { newShifts, existingCount } = planTemplateGeneration(context, template);
  await commitShiftUpdate(context, { added: newShifts });
  return succeed({ addedCount: newShifts.length, existingCount });
}
