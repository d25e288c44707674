import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createAppStore } from '../../src/store/appStore';
import { startApp } from '../../src/store/startApp';
import { DENVER, parseLocalTime } from '../builders';
import { createFakeClockService } from '../fakes/createFakeClockService';
import { createFakeDateTimePicker } from '../fakes/createFakeDateTimePicker';
import { createFakeFileService } from '../fakes/createFakeFileService';
import { createFakeHapticsService } from '../fakes/createFakeHapticsService';
import { createFakeNotificationService } from '../fakes/createFakeNotificationService';
import { createFakeRepository } from '../fakes/createFakeRepository';
import { createFakeSplashService } from '../fakes/createFakeSplashService';
import { createFakeSystemBridge } from '../fakes/createFakeSystemBridge';
import { installFakeDevice } from './fakeDevice';

/** Runs pending promises and the timers that are due within `durationMs`. */
export function runTimers(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses an element and waits for the work that the press starts. The clock does not move. */
export async function pressElement(element) {
  fireEvent.press(element);
  await runTimers();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByTestId(`tab-${name}`));
}

/** Replaces the text of the input named `label`. */
export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runTimers();
}

/** Moves the clock forward by `seconds`, running timers during the last second only. */
export async function advanceTime(seconds) {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  await runTimers(1000);
}

/**
 * Launches the real app with fakes, on Jest's fake timers. `data` is a partial `AppData` (none is a
 * fresh install), `now` is a local time or an instant, and `notifications` configures that fake.
 */
export async function renderApp({
  data,
  repository = createFakeRepository(data),
  now = '2027-01-14 09:00',
  timeZone = DENVER,
  uses24HourClock = false,
  notifications,
} = {}) {
  jest.useFakeTimers({
    now: 1000 * (typeof now === 'string' ? parseLocalTime(now, timeZone) : now),
  });
  const device = installFakeDevice();
  const services = {
    clock: createFakeClockService({ timeZone, uses24HourClock }),
    notifications: createFakeNotificationService(notifications),
    files: createFakeFileService(),
    systemBridge: createFakeSystemBridge(),
    haptics: createFakeHapticsService(),
    splash: createFakeSplashService(),
    dateTimePicker: createFakeDateTimePicker(),
  };
  let store;

  async function launchApp() {
    store = createAppStore({ repository, services });
    render(<App store={store} services={services} />);
    await act(() => startApp(store, services));
    await runTimers();
  }

  await launchApp();
  return {
    ...device,
    repository,
    services,
    getStore: () => store,
    /** Sets the DateField or TimeField named `label` to 'YYYY-MM-DD' or 'HH:mm'; null cancels. */
    async pickValue(label, value) {
      await pressButton(new RegExp(`^${label}, `));
      services.dateTimePicker.resolveRequest(value);
      await runTimers();
    },
    /** Sends a voice or widget command, and resolves with its reply. */
    sendCommand: async command => await act(() => services.systemBridge.sendCommand(command)),
    /** Force-quits the app, then launches it on the same repository `afterSeconds` later. */
    async relaunch({ afterSeconds = 0 } = {}) {
      screen.unmount();
      services.systemBridge.disconnect();
      jest.setSystemTime(Date.now() + afterSeconds * 1000);
      await launchApp();
    },
  };
}
