import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { getTimeZone, uses24HourClock } from 'react-native-localize';
import NativeSystemBridge from '../../specs/NativeSystemBridge';
import type { Services } from '../services';
import { createPhoneDateTimePicker } from './phoneDateTimePicker';
import { phoneFileService } from './phoneFileService';
import { phoneNotificationService } from './phoneNotificationService';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createPhoneServices(): Services {
  return {
    clock: { getNow: () => Math.floor(Date.now() / 1000), getTimeZone, uses24HourClock },
    notifications: phoneNotificationService,
    files: phoneFileService,
    systemBridge: NativeSystemBridge,
    haptics: { trigger: feedback => HapticFeedback.trigger(HAPTIC_TYPES[feedback]) },
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    dateTimePicker: createPhoneDateTimePicker(),
  };
}
