import { succeed } from '../../domain/result';
import type { NotificationService } from '../../services/notificationService';
import type { StateAccess } from '../actionContext';
import type { RunAction } from '../actionRunner';
import { logFailure } from '../sync/logFailure';
import { startShift } from './runningShiftActions';
import { storeDefaultPayRules, updateDeviceState } from './settingsActions';

/** Actions that follow the device and its notifications rather than a form. */
export function createDeviceActions(
  runAction: RunAction,
  { setState }: StateAccess,
  notifications: NotificationService,
) {
  /** Setting the state also republishes the snapshot and reconciles the reminders. */
  async function refreshNotificationStatus(): Promise<void> {
    await notifications
      .getStatus()
      .then(notificationStatus => setState({ notificationStatus }), logFailure('getStatus'));
  }

  return {
    /** Loads the stored data and the notification status. */
    async initialize(): Promise<void> {
      await Promise.all([runAction(storeDefaultPayRules), refreshNotificationStatus()]);
    },

    /** For each return to the foreground: the zone, unreadable data and the permission. */
    async refreshDeviceState(): Promise<void> {
      // The action runner rereads the zone and unreadable data, even for an empty action.
      await runAction(async () => succeed(null));
      await refreshNotificationStatus();
    },

    async requestNotificationPermission(): Promise<void> {
      await notifications.requestPermission().catch(logFailure('requestPermission'));
      await refreshNotificationStatus();
      await runAction(context =>
        updateDeviceState(context, { hasRequestedNotificationPermission: true }),
      );
    },

    postponeNotifications: () =>
      runAction(context => updateDeviceState(context, { hasPostponedNotifications: true })),

    /** A reminder's "Start shift". On failure the app repeats the request and shows the outcome. */
    async startShiftFromNotification(shiftId: string): Promise<void> {
      const result = await runAction(context => startShift(context, { shiftId }));
      if (!result.ok) {
        setState({ requestedStartShiftId: shiftId });
      }
    },

    clearRequestedStart: () => setState({ requestedStartShiftId: null }),

    /** Call once the user has seen the notice; until then, every launch repeats it. */
    clearStorageNotice: () =>
      runAction(async ({ repository }) => {
        setState({ storageNotice: null });
        await repository.acknowledgeCorruption().catch(logFailure('acknowledgeCorruption'));
        return succeed(null);
      }),
  };
}
