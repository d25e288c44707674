import { z } from 'zod';
import { instantSchema } from '../time/instant';
import { commandSchema } from './command';
import { idSchema } from './limits';

/** Stored facts about this installation. A backup does not carry them to another phone. */
export const deviceStateSchema = z.object({
  hasRequestedNotificationPermission: z.boolean(),
  /** True once the user has answered the app's own notification prompt with "Not now". */
  hasPostponedNotifications: z.boolean(),
  hasUsedShortcut: z.boolean(),
  lastBackupAt: instantSchema.nullable(),
  lastAppliedCommandId: idSchema.nullable(),
  /** Commands that arrived too late to apply without asking, oldest first. */
  staleCommands: z.array(commandSchema),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  hasRequestedNotificationPermission: false,
  hasPostponedNotifications: false,
  hasUsedShortcut: false,
  lastBackupAt: null,
  lastAppliedCommandId: null,
  staleCommands: [],
};
