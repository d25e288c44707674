import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Resolves with the JSON of the oldest queued command, as soon as there is one. The command stays
   * queued until `completeCommand`, so it is delivered again after a crash.
   */
  waitForCommand(): Promise<string>;
  /** Removes the command from the queue and passes `replyText` to its sender, if still waiting. */
  completeCommand(commandId: string, replyText: string): Promise<void>;
  /** Stores the snapshot, then updates the widgets and the Live Activity or ongoing notification. */
  publishSnapshot(snapshotJson: string): Promise<void>;
  /** Deletes the snapshot and every queued command, and ends the Live Activity or notification. */
  clearSharedData(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSystemBridge');
