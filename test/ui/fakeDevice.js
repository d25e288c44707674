import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

/** Replaces `emitter.addEventListener`, and returns a function that lists an event's listeners. */
function captureListeners(emitter) {
  const subscriptions = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((eventName, listener) => {
    const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  });
  return name =>
    [...subscriptions].filter(({ eventName }) => eventName === name).map(entry => entry.listener);
}

/** Lets a test raise the events that the operating system raises. */
export function installFakeDevice() {
  const getAppStateListeners = captureListeners(AppState);
  const getBackListeners = captureListeners(BackHandler);
  AppState.currentState = 'active';

  return {
    /** `appState` is 'active', 'inactive' or 'background'. */
    async setAppState(appState) {
      AppState.currentState = appState;
      await act(async () => getAppStateListeners('change').forEach(listener => listener(appState)));
    },
    /** Presses Android's back button. */
    async pressBack() {
      const listeners = getBackListeners('hardwareBackPress').reverse();
      await act(async () => listeners.some(listener => listener()));
    },
  };
}
