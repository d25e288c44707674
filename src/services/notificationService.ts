import type { ScheduledNotification } from '../domain/schedule/reminders';

/** Android cannot tell a denial from "never asked", and reports both as `undetermined`. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationStatus {
  permission: NotificationPermission;
  /** False on Android without the exact-alarm permission: reminders may then arrive late. */
  allowsExactAlarms: boolean;
}

export interface NotificationService {
  getStatus(): Promise<NotificationStatus>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
  /** The ids of the triggers that have not fired yet. */
  getScheduledIds(): Promise<string[]>;
  /** Creates a trigger, or replaces the one with the same id. `triggerAt` must be in the future. */
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Removes the trigger, and the notification if it is displayed. */
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Registers the handler of a reminder's "Start shift" action. Call once, at launch. */
  onStartShiftPress(handler: (shiftId: string) => Promise<void>): void;
}
