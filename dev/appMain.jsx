import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createAsyncStorageRepository } from '../src/storage/asyncStorageRepository';
import { createEmptyAppData } from '../src/domain/entities/appData';
import { getLocalDate } from '../src/domain/time/zonedTime';
import { createAppStore } from '../src/store/appStore';
import { startApp } from '../src/store/startApp';
import { fonts } from '../src/ui';
import { createFakeHapticsService } from '../test/fakes/createFakeHapticsService';
import { createFakeSplashService } from '../test/fakes/createFakeSplashService';
import { createFakeSystemBridge } from '../test/fakes/createFakeSystemBridge';
import './app.css';
import { installBrowserWorkarounds } from './browserWorkarounds';
import { createDemoData } from './demoData';
import { createFakeClockService } from './fakes/createFakeClockService';
import { createFakeDateTimePicker } from './fakes/createFakeDateTimePicker';
import { createFakeFileService } from './fakes/createFakeFileService';
import { createFakeNotificationService } from './fakes/createFakeNotificationService';
import { createFakeStorage } from './fakes/createFakeStorage';
import { readSettings, writeSettings } from './previewSettings';

const storage = createAsyncStorage('paydial');
const clock = createFakeClockService();
const services = {
  clock,
  notifications: createFakeNotificationService({
    clock,
    onStatusChange: () => store.actions.refreshDeviceState(),
  }),
  files: createFakeFileService(),
  systemBridge: createFakeSystemBridge(),
  haptics: createFakeHapticsService(),
  splash: createFakeSplashService(),
  dateTimePicker: createFakeDateTimePicker(),
};
const repository = createAsyncStorageRepository(createFakeStorage(storage));
const store = createAppStore({ repository, services });

/** Replaces the stored data with a partial `AppData`. The app reads it on the next load. */
async function replaceData(data) {
  const today = getLocalDate(clock.getNow(), clock.getTimeZone());
  const completeData = { ...createEmptyAppData(today), ...data };
  await createAsyncStorageRepository(storage).replaceAll(completeData, {});
}

/** What the control panel and Playwright can do, as `window.preview`. */
const controls = {
  replaceData,
  replaceWithDemoData: monthCount =>
    replaceData(createDemoData({ monthCount, now: clock.getNow(), timeZone: clock.getTimeZone() })),
  clearStorage: () => storage.clear(),
  async updateSettings(changes) {
    writeSettings(changes);
    await store.actions.refreshDeviceState();
  },
  sendCommand: services.systemBridge.sendCommand,
  getSnapshot: services.systemBridge.getSnapshot,
  pressStartShift: services.notifications.pressStartShift,
  isReady: () => !services.splash.isVisible(),
};

async function launchApp() {
  const { fontScale, initialData, initialStorageEntries } = readSettings();
  installBrowserWorkarounds({ fontScale });
  if (initialData) {
    await replaceData(initialData);
  }
  if (initialStorageEntries) {
    await storage.setMany(initialStorageEntries);
  }
  writeSettings({ initialData: null, initialStorageEntries: null });
  await Promise.all(Object.values(fonts).map(font => document.fonts.load(`1em "${font}"`)));

  window.preview = controls;
  startApp(store, services);
  createRoot(document.getElementById('root')).render(<App store={store} services={services} />);
}

launchApp();
