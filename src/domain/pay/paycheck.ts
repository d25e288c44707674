import { findPayRate } from '../entities/payRate';
import { scaleCents, type Cents } from '../money/cents';
import { estimateWithholding, type Estimate, type TaxContext } from '../tax/withholding';
import type { CalendarDate } from '../time/calendarDate';
import type { Instant } from '../time/instant';
import { getLocalDate } from '../time/zonedTime';
import type { PayPeriod } from './payPeriod';
import type { PeriodPay } from './periodPay';
import { projectRemainingWork } from './projection';
import { calculateRunningPay, type RunningContext, type RunningPay } from './runningPay';
import type { PaySettings } from './shiftPay';

/** Every input of a period's paycheck except the current time. */
export interface PaycheckContext {
  period: PayPeriod;
  periodDayCount: number;
  /** Midnight after the period's last day, in `timeZone`. */
  periodEnd: Instant;
  payday: CalendarDate | null;
  timeZone: string;
  paySettings: PaySettings;
  taxContext: TaxContext;
  completedPay: PeriodPay;
  /** Not null when the running shift started in this period. */
  runningContext: RunningContext | null;
}

export interface Paycheck extends PeriodPay {
  period: PayPeriod;
  payday: CalendarDate | null;
  isOpen: boolean;
  /** The paid time still expected; 0 once the period is closed. */
  expectedSeconds: number;
  /** Of the projected gross while the period is open, and of the actual gross afterwards. */
  estimate: Estimate;
  /** The take-home estimate of `totals.grossCents`. */
  earnedNetCents: Cents;
  runningPay: (RunningPay & { netCents: Cents }) | null;
}

/** The take-home of part of a paycheck, which spreads per-paycheck deductions over the period. */
export function prorateNet(partialGrossCents: Cents, { grossCents, netCents }: Estimate): Cents {
  return grossCents === 0 ? 0 : scaleCents(partialGrossCents, netCents, grossCents);
}

function projectPeriod(
  context: PaycheckContext,
  now: Instant,
  paidSeconds: number,
  secondsUntilPeriodEnd: number,
) {
  const today = getLocalDate(now, context.timeZone);
  return projectRemainingWork({
    projectedWeeklyHours: context.taxContext.taxSettings.projectedWeeklyHours,
    periodDayCount: context.periodDayCount,
    paidSeconds,
    secondsUntilPeriodEnd,
    rateCents: findPayRate(context.paySettings.payRates, today)?.hourlyRate ?? 0,
  });
}

export function calculatePaycheck(context: PaycheckContext, now: Instant): Paycheck {
  const { runningContext, periodEnd } = context;
  const running = runningContext && calculateRunningPay(runningContext, now, context.paySettings);
  const { shiftPays, totals } = running?.periodPay ?? context.completedPay;
  const remainingWork = projectPeriod(context, now, totals.paidSeconds, periodEnd - now);
  const estimate = estimateWithholding(totals.grossCents + remainingWork.cents, context.taxContext);

  return {
    period: context.period,
    payday: context.payday,
    isOpen: now < periodEnd || running !== null,
    shiftPays,
    totals,
    expectedSeconds: remainingWork.seconds,
    estimate,
    earnedNetCents: prorateNet(totals.grossCents, estimate),
    runningPay: running && {
      ...running.runningPay,
      netCents: prorateNet(running.runningPay.grossCents, estimate),
    },
  };
}

/** The estimate for a whole period of the projected weekly hours at the current rate. */
export function estimateExamplePaycheck(context: PaycheckContext, now: Instant): Estimate {
  return estimateWithholding(projectPeriod(context, now, 0, Infinity).cents, context.taxContext);
}
