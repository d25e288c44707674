import { createEmptyAppData, type AppData, type EntityName } from '../domain/entities/appData';
import type { TimeDisplay } from '../domain/time/timeText';
import { getLocalDate, resolveTimeZone } from '../domain/time/zonedTime';
import type { ClockService } from '../services/clockService';
import type { NotificationStatus } from '../services/notificationService';

/** What went wrong while loading, until the user has been told. */
export interface StorageNotice {
  corruptEntities: EntityName[];
  unreadableEntities: EntityName[];
}

export interface AppState extends AppData, TimeDisplay {
  status: 'loading' | 'ready' | 'newerVersion';
  /** Shown as empty and never written, until a retried read succeeds. */
  unreadableEntities: EntityName[];
  /** False while `payRules` is the unsaved default, whose anchor depends on today's date. */
  arePayRulesStored: boolean;
  storageNotice: StorageNotice | null;
  /** As the system reports it. Screens use `selectNotificationPermission`. */
  notificationStatus: NotificationStatus;
  /** A scheduled shift that a notification could not start; the app takes the request from here. */
  requestedStartShiftId: string | null;
}

export function readTimeDisplay(clock: ClockService): TimeDisplay {
  return {
    timeZone: resolveTimeZone(clock.getTimeZone()),
    uses24HourClock: clock.uses24HourClock(),
  };
}

/** The part of the state that a fresh install and "Erase all data" have in common. */
export function createEmptyState(clock: ClockService) {
  return {
    ...createEmptyAppData(getLocalDate(clock.getNow(), readTimeDisplay(clock).timeZone)),
    unreadableEntities: [],
    arePayRulesStored: false,
    storageNotice: null,
    requestedStartShiftId: null,
  } satisfies Partial<AppState>;
}

export function createInitialState(clock: ClockService): AppState {
  return {
    ...createEmptyState(clock),
    ...readTimeDisplay(clock),
    status: 'loading',
    notificationStatus: { permission: 'undetermined', allowsExactAlarms: true },
  };
}
