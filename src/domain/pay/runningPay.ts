import { getEffectiveEnd, type Shift } from '../entities/shift';
import type { Cents } from '../money/cents';
import type { Instant } from '../time/instant';
import { getZone } from '../time/zonedTime';
import { findClockSpan } from './clockSpan';
import { OvertimeCounter } from './overtimeCounter';
import { isDateInPeriod, type PayPeriod } from './payPeriod';
import { sumPayTotals } from './payTotals';
import { calculateShiftPays, type PeriodPay } from './periodPay';
import { getHourlyRate, toSegmentType, type SegmentType } from './segments';
import { calculateShiftPay, type PaySettings, type ShiftPay } from './shiftPay';

/** What stays the same from one tick of the running shift to the next. */
export interface RunningContext {
  shift: Shift;
  period: PayPeriod;
  /** The overtime count at the running shift's start. */
  counter: OvertimeCounter;
  earlierShiftPays: ShiftPay[];
  /** Completed shifts that start after the running one, whose overtime therefore depends on it. */
  laterShifts: Shift[];
}

export interface RunningPay extends ShiftPay {
  /** The type and gross hourly rate of the next paid second. */
  currentType: SegmentType;
  currentHourlyRateCents: Cents;
}

/** `completedShifts` must cover the overtime context of `period`, in which `shift` started. */
export function createRunningContext(
  shift: Shift,
  period: PayPeriod,
  completedShifts: readonly Shift[],
  settings: PaySettings,
): RunningContext {
  const counter = new OvertimeCounter(settings.payRules);
  const earlierShifts = completedShifts.filter(({ start }) => start <= shift.start);
  return {
    shift,
    period,
    counter,
    earlierShiftPays: calculateShiftPays(earlierShifts, shift.start, settings, counter),
    laterShifts: completedShifts.filter(({ start }) => start > shift.start),
  };
}

/** The pay of the running shift and of its whole period at `now`. */
export function calculateRunningPay(
  context: RunningContext,
  now: Instant,
  settings: PaySettings,
): { runningPay: RunningPay; periodPay: PeriodPay } {
  const { shift, period } = context;
  const { payRules } = settings;
  const counter = context.counter.clone();
  const end = getEffectiveEnd(shift, now);
  const shiftPay = calculateShiftPay(shift, end, settings, counter);

  const nextSecond = findClockSpan({ start: end, end: end + 1 }, getZone(shift.timeZone), payRules);
  const currentType = toSegmentType(
    counter.getSecondsUntilOvertime(shiftPay.date, nextSecond.workweekIndex) === 0,
    nextSecond.isInNightWindow,
  );
  const currentHourlyRateCents = getHourlyRate(currentType, shiftPay.rateCents, payRules);

  const shiftPays = [
    ...context.earlierShiftPays,
    shiftPay,
    ...calculateShiftPays(context.laterShifts, now, settings, counter),
  ].filter(({ date }) => isDateInPeriod(date, period));

  return {
    runningPay: { ...shiftPay, currentType, currentHourlyRateCents },
    periodPay: { shiftPays, totals: sumPayTotals(shiftPays) },
  };
}
