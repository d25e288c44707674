/** Behaves as the native modules do: a command stays queued until it is completed. */
export function createFakeSystemBridge({ getNow = () => Math.floor(Date.now() / 1000) } = {}) {
  let queue = [];
  let deliverCommand = null;
  let snapshotJson = null;
  let publishCount = 0;

  function deliverOldestCommand() {
    if (deliverCommand && queue.length > 0) {
      deliverCommand(JSON.stringify(queue[0].command));
      deliverCommand = null;
    }
  }

  return {
    waitForCommand: () =>
      new Promise(resolve => {
        deliverCommand = resolve;
        deliverOldestCommand();
      }),
    async completeCommand(commandId, replyText) {
      const entry = queue.find(({ command }) => command.commandId === commandId);
      queue = queue.filter(other => other !== entry);
      entry?.resolveReply(replyText);
    },
    async publishSnapshot(json) {
      snapshotJson = json;
      publishCount += 1;
    },
    async clearSharedData() {
      snapshotJson = null;
      queue = [];
    },

    /** Queues a command, and resolves with its reply. */
    sendCommand: fields =>
      new Promise(resolveReply => {
        const commandId = `command-${Math.random().toString(36).slice(2)}`;
        const command = { commandId, requestedAt: getNow(), source: 'shortcut', ...fields };
        queue.push({ command, resolveReply });
        deliverOldestCommand();
      }),
    /** Detaches the waiting JavaScript, as the end of the app's process does. */
    disconnect() {
      deliverCommand = null;
    },
    getSnapshot: () => JSON.parse(snapshotJson),
    getPublishCount: () => publishCount,
  };
}
