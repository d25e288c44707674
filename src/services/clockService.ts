import type { Instant } from '../domain/time/instant';

export interface ClockService {
  getNow(): Instant;
  /** The device's current IANA zone. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}
