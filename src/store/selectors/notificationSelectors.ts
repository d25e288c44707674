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

/** The app offers notifications unasked only until the user has given any answer. */
export function selectShouldOfferNotifications(state: AppState): boolean {
  return (
    selectNotificationPermission(state) === 'undetermined' &&
    !state.deviceState.hasPostponedNotifications
  );
}
