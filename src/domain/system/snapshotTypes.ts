import type { DisplayMode } from '../entities/taxSettings';
import type { SegmentType } from '../pay/segments';
import type { Instant } from '../time/instant';

/** Native code shows "Open app to set up" for any other version. */
export const SNAPSHOT_VERSION = 1;

/** The running shift's figures at one instant. Native code shows the last step not after now. */
export interface SnapshotStep {
  at: Instant;
  grossCents: number;
  netCents: number;
  periodGrossCents: number;
  periodNetCents: number;
  /** The gross hourly rate at `at`, overtime and night differential included. */
  hourlyRateCents: number;
  segmentType: SegmentType;
}

export interface SnapshotShift {
  id: string;
  start: Instant;
  plannedEnd: Instant | null;
  /** The end of the progress bar, which begins at `start`. */
  progressEnd: Instant;
  /** Earnings stop here, and only the app can end the shift afterwards. */
  earningsEnd: Instant;
  /** The start of the break in progress. Not null exactly when `state` is `onBreak`. */
  breakStart: Instant | null;
  /** Never empty: one step at `generatedAt`, then every 5 minutes until `earningsEnd`. */
  steps: SnapshotStep[];
}

/** What widgets, the Live Activity and the ongoing notification render. */
export interface Snapshot {
  version: typeof SNAPSHOT_VERSION;
  generatedAt: Instant;
  state: 'needsRate' | 'idle' | 'running' | 'onBreak';
  displayMode: DisplayMode;
  /** The base hourly rate; null when `state` is `needsRate`. */
  hourlyRateCents: number | null;
  /** While no shift runs, the totals are out of date from `end` on. */
  period: { label: string; end: Instant; grossCents: number; netCents: number };
  /** Soonest first. Native code shows the first one whose `end` is after now. */
  nextShifts: { start: Instant; end: Instant }[];
  /** Not null exactly when `state` is `running` or `onBreak`. */
  shift: SnapshotShift | null;
}
