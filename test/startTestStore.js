import { createAppStore } from '../src/store/appStore';
import { startApp } from '../src/store/startApp';
import { buildAppData, parseLocalTime } from './builders';
import { createFakeClockService } from './fakes/createFakeClockService';
import { createFakeFileService } from './fakes/createFakeFileService';
import { createFakeNotificationService } from './fakes/createFakeNotificationService';
import { createFakeRepository } from './fakes/createFakeRepository';
import { createFakeSystemBridge } from './fakes/createFakeSystemBridge';

/** The repository and services of one phone. They outlive the app's process. */
export function createTestDevice({
  now = '2027-01-14 09:00',
  data,
  repository,
  notifications,
} = {}) {
  const clock = createFakeClockService({ now: parseLocalTime(now) });
  return {
    repository: repository ?? createFakeRepository(buildAppData(data)),
    clock,
    notifications: createFakeNotificationService(notifications),
    files: createFakeFileService(),
    systemBridge: createFakeSystemBridge({ getNow: clock.getNow }),
  };
}

/** Starts the real store on `device`, with no component. Call it again for a relaunch. */
export async function launchStore({ repository, clock, notifications, files, systemBridge }) {
  const services = { clock, notifications, files, systemBridge };
  const store = createAppStore({ repository, services });
  await startApp(store, services);
  await store.waitForSynchronization();
  return { repository, ...services, ...store };
}

/** `options.data` is passed to `buildAppData`, and `options.now` is a local time in Denver. */
export function startTestStore(options) {
  return launchStore(createTestDevice(options));
}
