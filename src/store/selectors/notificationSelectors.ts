import type { NotificationPermission } from '../../services/notificationService';
import type { AppState } from '../appState';

/** Android reports "never asked" as denied, so a denial counts only after the app has asked. */
export function selectNotificationPermission(state: AppState): NotificationPermission {
  const { permission } = state.notificationStatus;
  if (permission === 'granted') {
    return 'granted';
  }
  return state.deviceState.hasRequestedNotificationPermission ? 'denied' : 'undetermined';
}
