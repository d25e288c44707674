const SETTINGS_KEY = 'paydial.preview';

const DEFAULT_SETTINGS = {
  /** 'undetermined', 'granted' or 'denied'. */
  notificationPermission: 'undetermined',
  /** The permission that results from the system's prompt. */
  notificationPromptAnswer: 'granted',
  allowsExactAlarms: true,
  uses24HourClock: false,
  /** `fontScale` and `isReadFailing` take effect on the next load. */
  fontScale: 1,
  isReadFailing: false,
  isWriteFailing: false,
  /** A partial `AppData` that replaces the stored data on the next load. */
  initialData: null,
  /** Raw storage entries that are written on the next load, after `initialData`. */
  initialStorageEntries: null,
  scheduledNotifications: [],
};

export function readSettings() {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(SETTINGS_KEY)) };
}

export function writeSettings(changes) {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...readSettings(), ...changes }));
}
