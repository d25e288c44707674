import { commandSchema } from '../domain/entities/command';
import { fail } from '../domain/result';
import { buildErrorReply, UNKNOWN_COMMAND_REPLY } from '../domain/system/voiceReplies';
import type { SystemBridge } from '../services/systemBridge';
import type { AppStore } from './appStore';
import { selectRunningShift } from './selectors/shiftSelectors';
import { logFailure } from './sync/logFailure';

const envelopeSchema = commandSchema.pick({ commandId: true });

async function getReply(store: AppStore, message: unknown): Promise<string> {
  const { data: command } = commandSchema.safeParse(message);
  if (!command) {
    return UNKNOWN_COMMAND_REPLY;
  }
  // A command that throws is answered too; left in the queue, it would block every later one.
  const result = await store.actions.handleCommand(command).catch(error => {
    logFailure('handleCommand')(error);
    return fail('writeFailed');
  });
  return result.ok
    ? result.value
    : buildErrorReply(result.error, command, selectRunningShift(store.getState()));
}

/** Answers native commands in order, for the life of the process. It uses no timer or component. */
export async function runCommandLoop(store: AppStore, systemBridge: SystemBridge): Promise<never> {
  for (;;) {
    const message: unknown = JSON.parse(await systemBridge.waitForCommand());
    const reply = await getReply(store, message);
    // The system may suspend the process right after the reply.
    await store.waitForSynchronization();
    await systemBridge
      .completeCommand(envelopeSchema.parse(message).commandId, reply)
      .catch(logFailure('completeCommand'));
  }
}
