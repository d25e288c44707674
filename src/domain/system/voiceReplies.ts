import type { Command } from '../entities/command';
import type { Shift } from '../entities/shift';
import type { DisplayMode } from '../entities/taxSettings';
import { formatMoney } from '../money/moneyText';
import { prorateNet, type Paycheck } from '../pay/paycheck';
import type { ShiftPay } from '../pay/shiftPay';
import type { AppError } from '../result';
import { findActiveBreak } from '../shifts/breaks';
import { findClockProblem } from '../shifts/lifecycle';
import { formatSpokenDuration } from '../time/durationText';
import type { Instant } from '../time/instant';
import { formatTime, type TimeDisplay } from '../time/timeText';

export const UNKNOWN_COMMAND_REPLY = 'Paydial can’t do that. Try updating the app.';
export const REPLAYED_COMMAND_REPLY = 'Paydial already handled that request.';
export const STALE_COMMAND_REPLY = 'Open Paydial to confirm your earlier request.';

const CLOCK_PROBLEM_REPLIES = {
  pastLimit:
    'Your shift has been running for more than 24 hours. Open Paydial to say when you finished.',
  beforeStart:
    'Your phone’s clock is earlier than the start of your shift. Open Paydial to say when you finished.',
};

function describeAmount(grossCents: number, paycheck: Paycheck, displayMode: DisplayMode): string {
  return displayMode === 'gross'
    ? `You’ve earned ${formatMoney(grossCents)}`
    : `Your take-home estimate is ${formatMoney(prorateNet(grossCents, paycheck.estimate))}`;
}

export function buildStartedReply(shift: Shift, display: TimeDisplay): string {
  return `Shift started at ${formatTime(shift.start, display)}.`;
}

export function buildEndedReply(
  shiftPay: ShiftPay,
  paycheck: Paycheck,
  displayMode: DisplayMode,
): string {
  const { paidSeconds, grossCents, timeline } = shiftPay;
  const breakText = timeline.some(({ type }) => type === 'break') ? ', not counting breaks' : '';
  const amountText = describeAmount(grossCents, paycheck, displayMode);
  return `Shift ended. You worked ${formatSpokenDuration(paidSeconds)}${breakText}. ${amountText}.`;
}

export function buildEarningsReply(
  paycheck: Paycheck,
  displayMode: DisplayMode,
  now: Instant,
): string {
  const { runningPay, totals, earnedNetCents } = paycheck;
  if (runningPay === null) {
    return `${describeAmount(totals.grossCents, paycheck, displayMode)} so far this pay period.`;
  }
  const shiftText = describeAmount(runningPay.grossCents, paycheck, displayMode);
  const periodText = formatMoney(displayMode === 'gross' ? totals.grossCents : earnedNetCents);
  const clockProblem = findClockProblem(runningPay.shift, now);
  return [
    findActiveBreak(runningPay.shift) && 'You’re on a break.',
    `${shiftText} this shift, and ${periodText} this pay period.`,
    clockProblem && CLOCK_PROBLEM_REPLIES[clockProblem],
  ]
    .filter(Boolean)
    .join(' ');
}

export function buildErrorReply(
  error: AppError,
  command: Command,
  runningShift: Shift | undefined,
): string {
  switch (error.code) {
    case 'alreadyRunning':
      return runningShift && findActiveBreak(runningShift)
        ? 'A shift is already running, and you’re on a break. Open Paydial to end the break.'
        : 'A shift is already running';
    case 'noPayRate':
      return 'Open Paydial and set your pay rate first.';
    case 'notRunning':
      return 'No shift is running.';
    case 'shiftChanged':
      return 'That shift has already ended. Open Paydial to see your current shift.';
    case 'needsFinishTime':
      return CLOCK_PROBLEM_REPLIES[
        (runningShift && findClockProblem(runningShift, command.requestedAt)) ?? 'pastLimit'
      ];
    case 'overlap':
      return command.type === 'startShift'
        ? 'You already logged a shift for this time. Open Paydial to check it.'
        : 'This shift overlaps another one, so it’s still running. Open Paydial to fix the times.';
    case 'newerVersion':
      return 'Update Paydial to keep using your saved shifts.';
    case 'readFailed':
      return 'Paydial couldn’t read your saved data. Open the app and try again.';
    default:
      return 'Paydial couldn’t save that, so nothing changed. Open the app and try again.';
  }
}
