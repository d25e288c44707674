import { Platform } from 'react-native';

/** These must match `shortcuts.xml` on Android, and `PaydialShortcuts.swift` on iOS. */
export const VOICE_PHRASES =
  Platform.OS === 'android'
    ? {
        start: 'Hey Google, open start shift in Paydial',
        end: 'Hey Google, open end shift in Paydial',
        earnings: 'Hey Google, open my earnings in Paydial',
      }
    : {
        start: 'Start shift in Paydial',
        end: 'End shift in Paydial',
        earnings: 'How much have I earned in Paydial',
      };
