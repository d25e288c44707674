import { payRateSchema, sortPayRates, type PayRate } from '../../domain/entities/payRate';
import { fail, succeed, type Result } from '../../domain/result';
import type { ActionContext } from '../actionContext';
import { requireReadable } from '../persistence';
import { selectCanDeletePayRate } from '../selectors/shiftSelectors';
import { getStateWithShifts } from './commitShifts';
import { assignId, removeRecord, upsertRecord, type Draft } from './records';

export async function savePayRate(
  context: ActionContext,
  draft: Draft<Omit<PayRate, 'createdAt'>>,
): Promise<Result<PayRate>> {
  const { payRates } = context.getState();
  const createdAt = payRates.find(({ id }) => id === draft.id)?.createdAt ?? context.now;
  const payRate = payRateSchema.parse({ ...assignId(draft), createdAt });
  const isDateUsed = payRates.some(
    other => other.id !== payRate.id && other.effectiveFrom === payRate.effectiveFrom,
  );
  if (isDateUsed) {
    return fail('duplicateRateDate');
  }
  await context.commit({ payRates: sortPayRates(upsertRecord(payRates, payRate)) });
  return succeed(payRate);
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
