import type { ClockService } from './clockService';
import type { DateTimePickerService } from './dateTimePickerService';
import type { FileService } from './fileService';
import type { HapticsService } from './hapticsService';
import type { NotificationService } from './notificationService';
import type { SplashService } from './splashService';
import type { SystemBridge } from './systemBridge';

export interface Services {
  clock: ClockService;
  notifications: NotificationService;
  files: FileService;
  systemBridge: SystemBridge;
  haptics: HapticsService;
  splash: SplashService;
  dateTimePicker: DateTimePickerService;
}
