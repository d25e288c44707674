import type { AppData, EntityName } from '../domain/entities/appData';
import type { Repository } from '../storage/repository';
import type { StateAccess } from './actionContext';
import type { AppState } from './appState';

export class StorageError extends Error {
  constructor(
    readonly code: 'readFailed' | 'writeFailed',
    cause?: unknown,
  ) {
    super(`Storage operation failed with code ${code}`, { cause });
  }
}

export function rethrowAs(code: StorageError['code']): (cause: unknown) => never {
  return cause => {
    throw new StorageError(code, cause);
  };
}

/** Stops an action whose result would be wrong without the stored value of `entityNames`. */
export function requireReadable(state: AppState, entityNames: readonly string[]): void {
  if (state.unreadableEntities.some(name => entityNames.includes(name))) {
    throw new StorageError('readFailed');
  }
}

export function requireAllReadable(state: AppState): void {
  if (state.unreadableEntities.length > 0) {
    throw new StorageError('readFailed');
  }
}

/** Loads every entity at launch and, on later calls, only those that are still unreadable. */
export async function loadMissingEntities(
  repository: Repository,
  { getState, setState }: StateAccess,
): Promise<void> {
  const state = getState();
  const isFirstLoad = state.status === 'loading';
  if (!isFirstLoad && state.unreadableEntities.length === 0) {
    return;
  }
  const result = await repository.load();
  if (result.status === 'newerVersion') {
    setState({ status: 'newerVersion' });
    return;
  }

  const isMissing = (name: string) =>
    isFirstLoad || state.unreadableEntities.includes(name as EntityName);
  const data = Object.fromEntries(Object.entries(result.data).filter(([name]) => isMissing(name)));
  const unreadableEntities = result.unreadableEntities.filter(isMissing);
  const notice = {
    corruptEntities: result.corruptEntities.filter(isMissing),
    unreadableEntities: isFirstLoad ? unreadableEntities : [],
  };
  const hasNotice = notice.corruptEntities.length + notice.unreadableEntities.length > 0;
  setState({
    ...data,
    status: 'ready',
    unreadableEntities,
    arePayRulesStored: state.arePayRulesStored || 'payRules' in data,
    ...(hasNotice && { storageNotice: notice }),
  });
}

export async function commitChanges(
  changes: Partial<AppData>,
  repository: Repository,
  { getState, setState }: StateAccess,
): Promise<void> {
  const state = getState();
  requireReadable(state, Object.keys(changes));

  // The default pay rules go into the first write, so that their anchor never drifts.
  const includesDefaults =
    !state.arePayRulesStored && !state.unreadableEntities.includes('payRules');
  await repository
    .save(includesDefaults ? { payRules: state.payRules, ...changes } : changes)
    .catch(rethrowAs('writeFailed'));

  setState({
    ...changes,
    ...(changes.shiftsByMonth && {
      shiftsByMonth: { ...state.shiftsByMonth, ...changes.shiftsByMonth },
    }),
    arePayRulesStored: state.arePayRulesStored || includesDefaults,
  });
}
