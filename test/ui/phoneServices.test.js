import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { phoneNotificationService } from '../../src/services/phone/phoneNotificationService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'reminder-shift-1',
  triggerAt: 1_900_000_000,
  title: 'Your shift starts today at 6:00 PM',
  body: '6:00 PM – 11:00 PM',
  startShiftId: 'shift-1',
};
const NOTICE = { ...REMINDER, id: 'still-working', startShiftId: null };

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

/** Schedules `scheduledNotification` and returns the arguments that notifee received. */
async function scheduleNotification(scheduledNotification) {
  await phoneNotificationService.schedule(scheduledNotification);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSettings();
});

describe('getStatus', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', Platform.OS === 'android' ? 'undetermined' : 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps the authorization status %s to %s', async (statusName, expected) => {
    mockSettings({ authorizationStatus: AuthorizationStatus[statusName] });

    expect((await phoneNotificationService.getStatus()).permission).toBe(expected);
  });

  test('reports denied when the reminder channel is blocked', async () => {
    const { notification } = await scheduleNotification(REMINDER);
    notifee.isChannelBlocked.mockImplementationOnce(
      async channelId => channelId === notification.android.channelId,
    );

    expect((await phoneNotificationService.getStatus()).permission).toBe('denied');
  });

  test.each([
    ['ENABLED', true],
    ['NOT_SUPPORTED', true],
    ['DISABLED', false],
  ])('maps the alarm setting %s to allowsExactAlarms %s', async (settingName, expected) => {
    mockSettings({ alarm: AndroidNotificationSetting[settingName] });

    expect((await phoneNotificationService.getStatus()).allowsExactAlarms).toBe(expected);
  });
});

describe('schedule', () => {
  test('converts triggerAt to milliseconds', async () => {
    const { trigger } = await scheduleNotification(REMINDER);

    expect(trigger.timestamp).toBe(1_900_000_000_000);
  });

  test.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 'ENABLED'],
    ['SET_AND_ALLOW_WHILE_IDLE', 'DISABLED'],
  ])('uses %s when the alarm setting is %s', async (alarmTypeName, settingName) => {
    mockSettings({ alarm: AndroidNotificationSetting[settingName] });

    const { trigger } = await scheduleNotification(REMINDER);

    expect(trigger.alarmManager).toEqual({ type: AlarmType[alarmTypeName] });
  });

  test('creates the Android channel that the notification names', async () => {
    const { notification } = await scheduleNotification(REMINDER);

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId }),
    );
  });

  test('gives a reminder an Android action that opens the app', async () => {
    const { notification } = await scheduleNotification(REMINDER);

    expect(notification.android.actions).toEqual([
      { title: 'Start shift', pressAction: { id: 'startShift', launchActivity: 'default' } },
    ]);
  });

  test('gives a reminder an iOS category whose action opens the app', async () => {
    const { notification } = await scheduleNotification(REMINDER);

    expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: notification.ios.categoryId,
        actions: [{ id: 'startShift', title: 'Start shift', foreground: true }],
      },
    ]);
  });

  test('adds no action when startShiftId is null', async () => {
    const { notification } = await scheduleNotification(NOTICE);

    expect(notification.android.actions).toEqual([]);
    expect(notification.ios).not.toHaveProperty('categoryId');
  });
});

describe('onStartShiftPress', () => {
  async function createPressEvent(scheduledNotification, actionId = 'startShift') {
    const { notification } = await scheduleNotification(scheduledNotification);
    return {
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: { id: actionId } },
    };
  }

  /** Registers a handler as a launch does, and waits until `initialNotification` is handled. */
  async function registerHandler(initialNotification = null) {
    const handler = jest.fn().mockResolvedValue();
    notifee.getInitialNotification.mockResolvedValueOnce(initialNotification);
    phoneNotificationService.onStartShiftPress(handler);
    await new Promise(resolve => setImmediate(resolve));
    return {
      handler,
      emitForegroundEvent: notifee.onForegroundEvent.mock.lastCall[0],
      emitBackgroundEvent: notifee.onBackgroundEvent.mock.lastCall[0],
    };
  }

  test('passes the shift id of a foreground press to the handler', async () => {
    const { handler, emitForegroundEvent } = await registerHandler();

    await emitForegroundEvent(await createPressEvent(REMINDER));

    expect(handler.mock.calls).toEqual([['shift-1']]);
  });

  test('passes the shift id of a background press to the handler', async () => {
    const { handler, emitBackgroundEvent } = await registerHandler();

    await emitBackgroundEvent(await createPressEvent(REMINDER));

    expect(handler.mock.calls).toEqual([['shift-1']]);
  });

  test('passes the shift id of the press that launched the app to the handler', async () => {
    const { detail } = await createPressEvent(REMINDER);

    const { handler } = await registerHandler(detail);

    expect(handler.mock.calls).toEqual([['shift-1']]);
  });

  test('handles a press once when it is both the initial notification and an event', async () => {
    const event = await createPressEvent(REMINDER);
    const { handler, emitBackgroundEvent } = await registerHandler(event.detail);

    await emitBackgroundEvent(event);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('handles a press on a rescheduled reminder of the same shift', async () => {
    const { handler, emitForegroundEvent } = await registerHandler();
    const rescheduledReminder = { ...REMINDER, triggerAt: REMINDER.triggerAt + 3600 };

    await emitForegroundEvent(await createPressEvent(REMINDER));
    await emitForegroundEvent(await createPressEvent(rescheduledReminder));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('removes the pressed notification', async () => {
    const { emitForegroundEvent } = await registerHandler();

    await emitForegroundEvent(await createPressEvent(REMINDER));

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('reminder-shift-1');
  });

  test('ignores a launch by a press on the notification body', async () => {
    const { detail } = await createPressEvent(REMINDER, 'default');

    const { handler } = await registerHandler(detail);

    expect(handler).not.toHaveBeenCalled();
  });

  test('ignores a press on a notification that has no shift id', async () => {
    const { handler, emitForegroundEvent } = await registerHandler();

    await emitForegroundEvent(await createPressEvent(NOTICE));

    expect(handler).not.toHaveBeenCalled();
  });

  test('ignores an event that is not an action press', async () => {
    const { handler, emitBackgroundEvent } = await registerHandler();
    const { detail } = await createPressEvent(REMINDER);

    await emitBackgroundEvent({ type: EventType.DELIVERED, detail });

    expect(handler).not.toHaveBeenCalled();
  });

  test('logs a handler failure instead of rejecting the background task', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const error = new Error('Handler failed');
    const { handler, emitBackgroundEvent } = await registerHandler();
    handler.mockRejectedValue(error);

    await emitBackgroundEvent(await createPressEvent(REMINDER));

    expect(warn).toHaveBeenCalledWith(expect.any(String), error);
    warn.mockRestore();
  });
});

test('openNotificationSettings uses notifee on Android and Linking on iOS', async () => {
  await phoneNotificationService.openNotificationSettings();

  const callCounts = {
    notifee: notifee.openNotificationSettings.mock.calls.length,
    linking: Linking.openSettings.mock.calls.length,
  };
  expect(callCounts).toEqual(
    Platform.select({ android: { notifee: 1, linking: 0 }, ios: { notifee: 0, linking: 1 } }),
  );
});
