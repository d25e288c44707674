import type { AppData } from '../entities/appData';
import {
  getEffectiveEnd,
  getShiftDate,
  hasPassed,
  isEarningShift,
  type Shift,
} from '../entities/shift';
import { listShiftsStartingIn } from '../shifts/shiftsByMonth';
import type { Instant } from '../time/instant';
import { OvertimeCounter } from './overtimeCounter';
import { calculateShiftPays, getOvertimeContext } from './periodPay';
import { calculateShiftPay, type ShiftPay } from './shiftPay';

/**
 * The pay of a shift that is being edited or is only scheduled, after the stored shifts before it.
 * A scheduled shift also expects the earlier scheduled ones to be worked. `draft` must have no
 * length error.
 */
export function calculateDraftPay(
  draft: Shift,
  data: Pick<AppData, 'payRules' | 'payRates' | 'shiftsByMonth'>,
  now: Instant,
): ShiftPay {
  const date = getShiftDate(draft);
  const { start } = getOvertimeContext(data.payRules, { startDate: date, endDate: date });
  const isExpected = (shift: Shift) =>
    draft.state === 'scheduled' && shift.state === 'scheduled' && !hasPassed(shift, now);
  const earlierShifts = listShiftsStartingIn(data.shiftsByMonth, {
    start,
    end: draft.start,
  }).filter(shift => shift.id !== draft.id && (isEarningShift(shift) || isExpected(shift)));

  const counter = new OvertimeCounter(data.payRules);
  calculateShiftPays(earlierShifts, now, data, counter);
  return calculateShiftPay(draft, getEffectiveEnd(draft, now), data, counter);
}
