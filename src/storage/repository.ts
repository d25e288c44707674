import type { AppData, EntityName, RecoveredValues } from '../domain/entities/appData';

export interface LoadedData {
  status: 'loaded';
  /** An entity that was never stored, or that could not be read, is absent. */
  data: Partial<AppData>;
  /** Entities with invalid content. Their valid records loaded, and a recovery key has the rest. */
  corruptEntities: EntityName[];
  /** Entities whose read failed. Writing one of these would overwrite data that was never seen. */
  unreadableEntities: EntityName[];
}

export type LoadResult = LoadedData | { status: 'newerVersion' };

/** The app's durable store. A write that rejects has changed nothing. */
export interface Repository {
  /** Never rejects: the result reports each failure. */
  load(): Promise<LoadResult>;
  /** Replaces the given entities atomically. In `shiftsByMonth`, only the given months change. */
  save(changes: Partial<AppData>): Promise<void>;
  /** Replaces every entity atomically, and adds `recoveredValues` to those already kept. */
  replaceAll(data: AppData, recoveredValues: RecoveredValues): Promise<void>;
  readRecoveredValues(): Promise<RecoveredValues>;
  /** Stops `load` from listing the `corruptEntities` found so far. */
  acknowledgeCorruption(): Promise<void>;
  eraseAll(): Promise<void>;
}
