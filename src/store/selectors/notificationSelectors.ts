import type { NotificationPermission } from '../../services/notificationService';
import type { AppState } from '../appState';

/** A permission that is still undetermined after the app has asked was denied, on Android. */
export function selectNotificationPermission(state: AppState): NotificationPermission {
  const { permission } = state.notificationStatus;
  return permission === 'undetermined' && state.deviceState.hasRequestedNotificationPermission
    ? 'denied'
    : permission;
}

/** The app offers notifications unasked only until the user has given any answer. */
export function selectShouldOfferNotifications(state: AppState): boolean {
  return (
    selectNotificationPermission(state) === 'undetermined' &&
    !state.deviceState.hasPostponedNotifications
  );
}
