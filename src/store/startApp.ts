import type { StoreDependencies } from './actionContext';
import type { AppStore } from './appStore';
import { runCommandLoop } from './commandLoop';
import { logFailure } from './sync/logFailure';

/** Loads the data and begins to take commands. Entry points call it once, with or without a view. */
export async function startApp(
  store: AppStore,
  services: StoreDependencies['services'],
): Promise<void> {
  services.notifications.onStartShiftPress(store.actions.startShiftFromNotification);
  await store.actions.initialize();
  runCommandLoop(store, services.systemBridge).catch(logFailure('runCommandLoop'));
}
