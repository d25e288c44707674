import type { DeviceState } from '../../domain/entities/deviceState';
import { payRulesSchema, type PayRules } from '../../domain/entities/payRules';
import { preferencesSchema, type Preferences } from '../../domain/entities/preferences';
import { preTaxDeductionSchema, type PreTaxDeduction } from '../../domain/entities/preTaxDeduction';
import { taxSettingsSchema, type TaxSettings } from '../../domain/entities/taxSettings';
import { succeed, type Result } from '../../domain/result';
import type { ActionContext } from '../actionContext';
import { assignId, removeRecord, upsertRecord, type Draft } from './records';

export async function updatePayRules(
  context: ActionContext,
  changes: Partial<PayRules>,
): Promise<Result> {
  const payRules = payRulesSchema.parse({ ...context.getState().payRules, ...changes });
  await context.commit({ payRules });
  return succeed(null);
}

/** Fixes the default anchor at the week of first use. */
export async function storeDefaultPayRules(context: ActionContext): Promise<Result> {
  return context.getState().arePayRulesStored ? succeed(null) : updatePayRules(context, {});
}

export async function updateTaxSettings(
  context: ActionContext,
  changes: Partial<TaxSettings>,
): Promise<Result> {
  const taxSettings = taxSettingsSchema.parse({ ...context.getState().taxSettings, ...changes });
  await context.commit({ taxSettings });
  return succeed(null);
}

export async function updatePreferences(
  context: ActionContext,
  changes: Partial<Preferences>,
): Promise<Result> {
  const preferences = preferencesSchema.parse({ ...context.getState().preferences, ...changes });
  await context.commit({ preferences });
  return succeed(null);
}

export async function updateDeviceState(
  context: ActionContext,
  changes: Partial<DeviceState>,
): Promise<Result> {
  await context.commit({ deviceState: { ...context.getState().deviceState, ...changes } });
  return succeed(null);
}

export async function savePreTaxDeduction(
  context: ActionContext,
  draft: Draft<PreTaxDeduction>,
): Promise<Result<PreTaxDeduction>> {
  const deduction = preTaxDeductionSchema.parse(assignId(draft));
  const preTaxDeductions = upsertRecord(context.getState().preTaxDeductions, deduction);
  await context.commit({ preTaxDeductions });
  return succeed(deduction);
}

export async function deletePreTaxDeduction(
  context: ActionContext,
  deductionId: string,
): Promise<Result> {
  const preTaxDeductions = removeRecord(context.getState().preTaxDeductions, deductionId);
  await context.commit({ preTaxDeductions });
  return succeed(null);
}
