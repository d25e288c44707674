import { z } from 'zod';
import { instantSchema, SECONDS_PER_MINUTE } from '../time/instant';
import { idSchema } from './limits';

/** A Start or End older than this is applied only after the user confirms it in the app. */
export const MAX_COMMAND_AGE_SECONDS = 5 * SECONDS_PER_MINUTE;

/** A request from the voice assistant, a launcher shortcut, a widget or the Live Activity. */
export const commandSchema = z.object({
  commandId: idSchema,
  type: z.enum(['startShift', 'endShift', 'getEarnings']),
  requestedAt: instantSchema,
  source: z.enum(['shortcut', 'widget']),
  /** The shift that the sender displayed. An End never ends a different one. */
  expectedShiftId: idSchema.optional(),
});

export type Command = z.infer<typeof commandSchema>;
