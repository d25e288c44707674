import type { Spec } from '../specs/NativeSystemBridge';

/** The native command queue and the snapshot that widgets read. */
export type SystemBridge = Pick<
  Spec,
  'waitForCommand' | 'completeCommand' | 'publishSnapshot' | 'clearSharedData'
>;
