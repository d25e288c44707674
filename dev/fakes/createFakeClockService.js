import { readSettings } from '../previewSettings';

/** The browser's time and zone, with the hour format from the preview's settings. */
export function createFakeClockService() {
  return {
    getNow: () => Math.floor(Date.now() / 1000),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () => readSettings().uses24HourClock,
  };
}
