import { z } from 'zod';
import { fail, type Failure, type Result } from '../domain/result';
import type { ActionContext, StateAccess, StoreDependencies } from './actionContext';
import { readTimeDisplay } from './appState';
import { commitChanges, loadMissingEntities, StorageError } from './persistence';
import { createTaskQueue } from './taskQueue';

export type RunAction = <Value>(
  action: (context: ActionContext) => Promise<Result<Value>>,
) => Promise<Result<Value>>;

/** Converts the errors that an action may throw on purpose; any other is a defect and propagates. */
export function toFailure(error: unknown): Failure {
  if (error instanceof StorageError) {
    return fail(error.code);
  }
  if (error instanceof z.ZodError) {
    return fail('invalidInput');
  }
  throw error;
}

/** Runs actions one at a time, each with the device's current zone and all readable data. */
export function createActionRunner(
  dependencies: StoreDependencies,
  stateAccess: StateAccess,
): RunAction {
  const { repository, services } = dependencies;
  const { getState, setState } = stateAccess;
  const enqueueTask = createTaskQueue();

  function refreshTimeDisplay(): void {
    const display = readTimeDisplay(services.clock);
    const { timeZone, uses24HourClock } = getState();
    if (display.timeZone !== timeZone || display.uses24HourClock !== uses24HourClock) {
      setState(display);
    }
  }

  return action => {
    const context: ActionContext = {
      ...dependencies,
      getState,
      setState,
      now: services.clock.getNow(),
      commit: changes => commitChanges(changes, repository, stateAccess),
    };
    return enqueueTask(async () => {
      refreshTimeDisplay();
      await loadMissingEntities(repository, stateAccess);
      return getState().status === 'newerVersion'
        ? fail('newerVersion')
        : action(context).catch(toFailure);
    });
  };
}
