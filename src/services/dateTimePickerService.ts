import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { TimeOfDay } from '../domain/time/timeOfDay';

export type PickerRequest =
  | { mode: 'date'; title: string; value: CalendarDate }
  | { mode: 'time'; title: string; value: TimeOfDay; uses24HourClock: boolean };

/** Works in wall-clock values, so no time zone is involved. */
export interface DateTimePickerService {
  /** Resolves with a value in the format of `request.value`, or null when the user cancels. */
  pickValue(request: PickerRequest): Promise<string | null>;
  /** Draws a picker that is not a system dialog. The app renders it once, at its root. */
  Host?: ComponentType;
}
