import type { AppData } from '../domain/entities/appData';
import type { Instant } from '../domain/time/instant';
import type { Services } from '../services/services';
import type { Repository } from '../storage/repository';
import type { AppState } from './appState';

export interface StoreDependencies {
  repository: Repository;
  services: Pick<Services, 'clock' | 'notifications' | 'files' | 'systemBridge'>;
}

export interface StateAccess {
  getState(): AppState;
  setState(changes: Partial<AppState>): void;
}

/** What an action works with. No other action runs until it has finished. */
export interface ActionContext extends StoreDependencies, StateAccess {
  /** The time of the request. */
  now: Instant;
  /** Writes `changes`, then updates the state. Throws `StorageError` if nothing was written. */
  commit(changes: Partial<AppData>): Promise<void>;
}
