import { buildSnapshot } from '../../domain/system/snapshot';
import type { Instant } from '../../domain/time/instant';
import type { StoreDependencies } from '../actionContext';
import type { AppState } from '../appState';
import { selectCurrentPeriod, selectPaycheckContext } from '../selectors/paycheckSelectors';
import { selectScheduledShifts } from '../selectors/shiftSelectors';
import { createTaskQueue } from '../taskQueue';
import { logFailure } from './logFailure';
import { createReminderReconciler } from './reminderReconciler';

export interface Synchronizer {
  /** Brings the snapshot and the reminders up to date, without making the caller wait. */
  requestSynchronization(): void;
  /** Resolves once every requested synchronization has finished or failed. */
  waitForSynchronization(): Promise<void>;
}

export function createSynchronizer(
  getState: () => AppState,
  { clock, notifications, systemBridge }: StoreDependencies['services'],
): Synchronizer {
  /** Each target has its own queue, so that one that hangs does not hold up the other. */
  function createTarget(name: string, update: (state: AppState, now: Instant) => Promise<void>) {
    const enqueueTask = createTaskQueue();
    let isUpdateQueued = false;

    async function runUpdate(): Promise<void> {
      isUpdateQueued = false;
      const state = getState();
      // Incomplete data would replace a correct snapshot and cancel valid reminders.
      if (state.status === 'ready' && state.unreadableEntities.length === 0) {
        await update(state, clock.getNow());
      }
    }

    return {
      requestUpdate(): void {
        if (!isUpdateQueued) {
          isUpdateQueued = true;
          enqueueTask(runUpdate).catch(logFailure(name));
        }
      },
      waitForUpdates: () => enqueueTask(async () => undefined),
    };
  }

  function publishSnapshot(state: AppState, now: Instant): Promise<void> {
    const context = selectPaycheckContext(state, selectCurrentPeriod(state, now));
    const snapshot = buildSnapshot(context, selectScheduledShifts(state), now);
    return systemBridge.publishSnapshot(JSON.stringify(snapshot));
  }

  const targets = [
    createTarget('publishSnapshot', publishSnapshot),
    createTarget('reconcileReminders', createReminderReconciler(notifications)),
  ];

  return {
    requestSynchronization: () => targets.forEach(target => target.requestUpdate()),
    async waitForSynchronization() {
      await Promise.all(targets.map(target => target.waitForUpdates()));
    },
  };
}
