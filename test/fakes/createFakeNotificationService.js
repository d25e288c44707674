/** `promptAnswer` is the permission that results from the system's prompt. */
export function createFakeNotificationService({
  permission = 'granted',
  promptAnswer = 'granted',
  allowsExactAlarms = true,
} = {}) {
  const status = { permission, allowsExactAlarms };
  const scheduledById = new Map();
  const openedSettings = [];
  let startShiftHandler;

  return {
    getStatus: async () => ({ ...status }),
    async requestPermission() {
      if (status.permission === 'undetermined') {
        status.permission = promptAnswer;
      }
    },
    async openNotificationSettings() {
      openedSettings.push('notifications');
    },
    async openAlarmSettings() {
      openedSettings.push('alarms');
    },
    getScheduledIds: async () => [...scheduledById.keys()],
    async schedule(notification) {
      scheduledById.set(notification.id, notification);
    },
    async cancel(notificationId) {
      scheduledById.delete(notificationId);
    },
    cancelAll: async () => scheduledById.clear(),
    onStartShiftPress(handler) {
      startShiftHandler = handler;
    },

    setStatus: changes => Object.assign(status, changes),
    getScheduled: () => [...scheduledById.values()],
    getOpenedSettings: () => openedSettings,
    pressStartShift: shiftId => startShiftHandler(shiftId),
  };
}
