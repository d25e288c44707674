import BellOff from 'lucide-react-native/icons/bell-off';
import { useActions } from '../hooks/useActions';
import { useAppState } from '../hooks/useAppState';
import { useServices } from '../hooks/useServices';
import {
  selectNotificationPermission,
  selectShouldOfferNotifications,
} from '../store/selectors/notificationSelectors';
import { Banner } from '../ui';

/** Renders nothing before the user has been asked, and once notifications are allowed. */
export function RemindersOffBanner() {
  const permission = useAppState(selectNotificationPermission);
  const willOfferNotifications = useAppState(selectShouldOfferNotifications);
  const { requestNotificationPermission } = useActions();
  const { notifications } = useServices();
  if (permission === 'granted' || willOfferNotifications) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Reminders are off."
      message="Your shifts are still saved."
      action={
        permission === 'denied'
          ? { label: 'Settings', onPress: () => notifications.openNotificationSettings() }
          : { label: 'Turn on', onPress: () => requestNotificationPermission() }
      }
    />
  );
}
