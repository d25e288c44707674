import { MAX_SHIFT_SECONDS } from '../entities/limits';
import { findPayRate } from '../entities/payRate';
import type { Shift } from '../entities/shift';
import { calculatePaycheck, type PaycheckContext } from '../pay/paycheck';
import { findActiveBreak } from '../shifts/breaks';
import { getDialSpanSeconds } from '../shifts/lifecycle';
import { SECONDS_PER_MINUTE, type Instant } from '../time/instant';
import { formatDateRange } from '../time/timeText';
import { getLocalDate } from '../time/zonedTime';
import {
  SNAPSHOT_VERSION,
  type Snapshot,
  type SnapshotShift,
  type SnapshotStep,
} from './snapshotTypes';

const STEP_SECONDS = 5 * SECONDS_PER_MINUTE;
const MAX_NEXT_SHIFT_COUNT = 10;

/** `now`, each following 5-minute mark of the clock, and `earningsEnd`. */
function listStepInstants(shift: Shift, now: Instant, earningsEnd: Instant): Instant[] {
  const instants = [now];
  // Marks before the start are left out, because the clock may have been set back by years.
  const firstMark = (Math.floor(Math.max(now, shift.start) / STEP_SECONDS) + 1) * STEP_SECONDS;
  for (let mark = firstMark; mark < earningsEnd; mark += STEP_SECONDS) {
    instants.push(mark);
  }
  return now < earningsEnd ? [...instants, earningsEnd] : instants;
}

function buildStep(context: PaycheckContext, at: Instant): SnapshotStep {
  const { runningPay, totals, earnedNetCents } = calculatePaycheck(context, at);
  if (runningPay === null) {
    throw new Error('buildStep requires a context with a running shift');
  }
  return {
    at,
    grossCents: runningPay.grossCents,
    netCents: runningPay.netCents,
    periodGrossCents: totals.grossCents,
    periodNetCents: earnedNetCents,
    hourlyRateCents: runningPay.currentHourlyRateCents,
    segmentType: runningPay.currentType,
  };
}

function buildSnapshotShift(shift: Shift, context: PaycheckContext, now: Instant): SnapshotShift {
  const earningsEnd = shift.start + MAX_SHIFT_SECONDS;
  return {
    id: shift.id,
    start: shift.start,
    plannedEnd: shift.plannedEnd,
    progressEnd: shift.start + getDialSpanSeconds(shift, now),
    earningsEnd,
    breakStart: findActiveBreak(shift)?.start ?? null,
    steps: listStepInstants(shift, now, earningsEnd).map(at => buildStep(context, at)),
  };
}

function getSnapshotState(runningShift: Shift | undefined, hasPayRate: boolean): Snapshot['state'] {
  if (runningShift) {
    return findActiveBreak(runningShift) ? 'onBreak' : 'running';
  }
  return hasPayRate ? 'idle' : 'needsRate';
}

/** `context` is that of the current period, and `scheduledShifts` are oldest first. */
export function buildSnapshot(
  context: PaycheckContext,
  scheduledShifts: readonly Shift[],
  now: Instant,
): Snapshot {
  const { runningPay, totals, earnedNetCents } = calculatePaycheck(context, now);
  const today = getLocalDate(now, context.timeZone);
  const payRate = findPayRate(context.paySettings.payRates, today);
  return {
    version: SNAPSHOT_VERSION,
    generatedAt: now,
    state: getSnapshotState(runningPay?.shift, payRate !== undefined),
    displayMode: context.taxContext.taxSettings.displayMode,
    hourlyRateCents: runningPay?.rateCents ?? payRate?.hourlyRate ?? null,
    period: {
      label: formatDateRange(context.period, today),
      end: context.periodEnd,
      grossCents: totals.grossCents,
      netCents: earnedNetCents,
    },
    nextShifts: scheduledShifts
      .flatMap(({ start, end }) => (end !== null && end > now ? [{ start, end }] : []))
      .slice(0, MAX_NEXT_SHIFT_COUNT),
    shift: runningPay && buildSnapshotShift(runningPay.shift, context, now),
  };
}
