import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { ScheduledNotification } from '../../domain/schedule/reminders';
import type {
  NotificationPermission,
  NotificationService,
  NotificationStatus,
} from '../notificationService';

const CHANNEL = { id: 'reminders', name: 'Shift reminders', importance: AndroidImportance.HIGH };
const START_SHIFT_ACTION = { id: 'startShift', title: 'Start shift' };
const START_SHIFT_CATEGORY = {
  id: 'upcomingShift',
  actions: [{ ...START_SHIFT_ACTION, foreground: true }],
};
const ANDROID_START_SHIFT_ACTION = {
  title: START_SHIFT_ACTION.title,
  pressAction: { id: START_SHIFT_ACTION.id, launchActivity: 'default' },
};

function toPermission(status: AuthorizationStatus): NotificationPermission {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (status === AuthorizationStatus.DENIED) {
    // Android also reports DENIED before the first request.
    return Platform.OS === 'android' ? 'undetermined' : 'denied';
  }
  return 'granted';
}

async function getStatus(): Promise<NotificationStatus> {
  const settings = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL.id);
  return {
    permission: isChannelBlocked ? 'denied' : toPermission(settings.authorizationStatus),
    allowsExactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function schedule({ id, triggerAt, title, body, startShiftId }: ScheduledNotification) {
  // Both calls are idempotent, and each does nothing on the other platform.
  await notifee.createChannel({ ...CHANNEL, sound: 'default' });
  await notifee.setNotificationCategories([START_SHIFT_CATEGORY]);

  const { allowsExactAlarms } = await getStatus();
  const canStartShift = startShiftId !== null;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: canStartShift ? { startShiftId, triggerAt: String(triggerAt) } : {},
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        actions: canStartShift ? [ANDROID_START_SHIFT_ACTION] : [],
      },
      ios: { sound: 'default', ...(canStartShift && { categoryId: START_SHIFT_CATEGORY.id }) },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt * 1000,
      alarmManager: {
        // Without the permission, Android silently skips an exact alarm.
        type: allowsExactAlarms
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

function onStartShiftPress(handler: (shiftId: string) => Promise<void>) {
  // A press that launches the app can arrive both as an event and as the initial notification.
  const handledPresses = new Set<string>();

  async function handlePress({ notification, pressAction }: EventDetail) {
    const { startShiftId, triggerAt } = notification?.data ?? {};
    if (pressAction?.id !== START_SHIFT_ACTION.id || typeof startShiftId !== 'string') {
      return;
    }
    const pressKey = `${startShiftId}@${triggerAt}`;
    if (handledPresses.has(pressKey)) {
      return;
    }
    handledPresses.add(pressKey);
    await handler(startShiftId);
    if (notification?.id) {
      await notifee.cancelDisplayedNotification(notification.id);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.ACTION_PRESS) {
      await handlePress(detail);
    }
  }

  function logError(error: unknown) {
    console.warn('Failed to handle a notification action.', error);
  }

  notifee.onBackgroundEvent(event => handleEvent(event).catch(logError));
  notifee.onForegroundEvent(event => handleEvent(event).catch(logError));
  notifee
    .getInitialNotification()
    .then(initial => handlePress(initial ?? {}))
    .catch(logError);
}

export const phoneNotificationService: NotificationService = {
  getStatus,
  schedule,
  onStartShiftPress,
  async requestPermission() {
    await notifee.requestPermission();
  },
  // notifee opens the settings on Android only.
  openNotificationSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: notificationId => notifee.cancelNotification(notificationId),
  cancelAll: () => notifee.cancelAllNotifications(),
};
