import { payRateSchema, sortPayRates, type PayRate } from '../../domain/entities/payRate';
import { fail, succeed, type Result } from '../../domain/result';
import type { ActionContext } from '../actionContext';
import { requireReadable } from '../persistence';
import { selectCanDeletePayRate } from '../selectors/shiftSelectors';
import { getStateWithShifts } from './commitShifts';
import { assignId, removeRecord, upsertRecord, type Draft } from './records';

/** Adds or edits the rates of `drafts` in one write, and resolves with them. */
export async function savePayRates(
  context: ActionContext,
  drafts: Draft<Omit<PayRate, 'createdAt'>>[],
): Promise<Result<PayRate[]>> {
  const storedRates = context.getState().payRates;
  const savedRates = drafts.map(draft => {
    const createdAt = storedRates.find(({ id }) => id === draft.id)?.createdAt ?? context.now;
    return payRateSchema.parse({ ...assignId(draft), createdAt });
  });
  const payRates = savedRates.reduce(upsertRecord, storedRates);
  if (new Set(payRates.map(payRate => payRate.effectiveFrom)).size < payRates.length) {
    return fail('duplicateRateDate');
  }
  await context.commit({ payRates: sortPayRates(payRates) });
  return succeed(savedRates);
}

export async function deletePayRate(context: ActionContext, payRateId: string): Promise<Result> {
  const state = getStateWithShifts(context);
  requireReadable(state, ['payRates']);
  if (!selectCanDeletePayRate(state)) {
    return fail('onlyPayRate');
  }
  await context.commit({ payRates: removeRecord(state.payRates, payRateId) });
  return succeed(null);
}
