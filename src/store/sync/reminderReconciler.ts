import {
  getReminderId,
  planNotifications,
  STILL_WORKING_NOTIFICATION_ID,
} from '../../domain/schedule/reminders';
import type { Instant } from '../../domain/time/instant';
import type { NotificationService } from '../../services/notificationService';
import type { AppState } from '../appState';
import { selectRunningShift, selectScheduledShifts } from '../selectors/shiftSelectors';
import { logFailure } from './logFailure';

/** Returns the function that makes the system's pending triggers match the stored shifts. */
export function createReminderReconciler(notifications: NotificationService) {
  /** What this process last scheduled under each id, to skip triggers that are up to date. */
  const scheduledJsonById = new Map<string, string>();

  return async function reconcileReminders(state: AppState, now: Instant): Promise<void> {
    const runningShift = selectRunningShift(state);
    const plan = planNotifications(selectScheduledShifts(state), runningShift, now, state);
    const pendingIds = await notifications.getScheduledIds();

    const obsoleteIds = new Set([
      ...pendingIds.filter(id => !plan.some(notification => notification.id === id)),
      // These may have fired already; cancelling also removes them from the screen.
      runningShift ? getReminderId(runningShift) : STILL_WORKING_NOTIFICATION_ID,
    ]);
    for (const id of obsoleteIds) {
      scheduledJsonById.delete(id);
      await notifications.cancel(id);
    }

    // iOS rejects a trigger without permission. Granting it leads to another reconciliation.
    if (state.notificationStatus.permission !== 'granted') {
      return;
    }
    for (const notification of plan) {
      const json = JSON.stringify([notification, state.notificationStatus.allowsExactAlarms]);
      const { id } = notification;
      if (!pendingIds.includes(id) || scheduledJsonById.get(id) !== json) {
        await notifications
          .schedule(notification)
          .then(() => scheduledJsonById.set(id, json), logFailure(`schedule ${id}`));
      }
    }
  };
}
