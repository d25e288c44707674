import { readSettings, writeSettings } from '../previewSettings';

/** Keeps its state in the preview's settings. Opening a system settings page grants the permission. */
export function createFakeNotificationService({ clock, onStatusChange }) {
  let startShiftHandler;

  function getScheduled() {
    const now = clock.getNow();
    return readSettings().scheduledNotifications.filter(({ triggerAt }) => triggerAt > now);
  }

  function getScheduledExcept(notificationId) {
    return getScheduled().filter(({ id }) => id !== notificationId);
  }

  async function changeStatus(changes) {
    writeSettings(changes);
    onStatusChange();
  }

  return {
    async getStatus() {
      const { notificationPermission, allowsExactAlarms } = readSettings();
      return { permission: notificationPermission, allowsExactAlarms };
    },
    async requestPermission() {
      const { notificationPermission, notificationPromptAnswer } = readSettings();
      if (notificationPermission === 'undetermined') {
        writeSettings({ notificationPermission: notificationPromptAnswer });
      }
    },
    openNotificationSettings: () => changeStatus({ notificationPermission: 'granted' }),
    openAlarmSettings: () => changeStatus({ allowsExactAlarms: true }),
    getScheduledIds: async () => getScheduled().map(({ id }) => id),
    schedule: async notification =>
      writeSettings({
        scheduledNotifications: [...getScheduledExcept(notification.id), notification],
      }),
    cancel: async id => writeSettings({ scheduledNotifications: getScheduledExcept(id) }),
    cancelAll: async () => writeSettings({ scheduledNotifications: [] }),
    onStartShiftPress(handler) {
      startShiftHandler = handler;
    },

    getScheduled,
    pressStartShift: shiftId => startShiftHandler(shiftId),
  };
}
