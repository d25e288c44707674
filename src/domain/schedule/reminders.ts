import { LONG_SHIFT_SECONDS } from '../entities/limits';
import type { Shift } from '../entities/shift';
import type { Instant } from '../time/instant';
import {
  formatRelativeDateOfInstant,
  formatTime,
  formatTimeRange,
  type TimeDisplay,
} from '../time/timeText';

export interface ScheduledNotification {
  id: string;
  triggerAt: Instant;
  title: string;
  body: string;
  /** The scheduled shift that the notification's "Start shift" action starts. */
  startShiftId: string | null;
}

/** Android allows 50 pending triggers, and iOS 64. */
const MAX_REMINDER_COUNT = 40;

export const STILL_WORKING_NOTIFICATION_ID = 'still-working';

export function getReminderId(shift: Shift): string {
  return `reminder-${shift.id}`;
}

function buildReminder(
  shift: Shift,
  triggerAt: Instant,
  display: TimeDisplay,
): ScheduledNotification {
  const dateText = formatRelativeDateOfInstant(shift.start, triggerAt, display.timeZone);
  return {
    id: getReminderId(shift),
    triggerAt,
    title: `Your shift starts ${dateText} at ${formatTime(shift.start, display)}`,
    body: formatTimeRange({ start: shift.start, end: shift.end ?? shift.start }, display),
    startShiftId: shift.id,
  };
}

function buildStillWorkingNotice(runningShift: Shift): ScheduledNotification {
  return {
    id: STILL_WORKING_NOTIFICATION_ID,
    triggerAt: runningShift.start + LONG_SHIFT_SECONDS,
    title: 'Still working?',
    body: 'Your shift has been running for 16 hours. Open Paydial to end it or fix its times.',
    startShiftId: null,
  };
}

/** The notifications that should be pending at `now`: the nearest reminders and the 16 h notice. */
export function planNotifications(
  scheduledShifts: readonly Shift[],
  runningShift: Shift | undefined,
  now: Instant,
  display: TimeDisplay,
): ScheduledNotification[] {
  const reminders = scheduledShifts
    .flatMap(shift =>
      shift.reminderAt !== null && shift.reminderAt > now
        ? [{ shift, triggerAt: shift.reminderAt }]
        : [],
    )
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ shift, triggerAt }) => buildReminder(shift, triggerAt, display));
  const notice = runningShift && buildStillWorkingNotice(runningShift);
  return notice && notice.triggerAt > now ? [...reminders, notice] : reminders;
}
