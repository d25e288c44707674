import BellOff from 'lucide-react-native/icons/bell-off';
import { useActions } from '../hooks/useActions';
import { useAppState } from '../hooks/useAppState';
import { useServices } from '../hooks/useServices';
import { selectNotificationPermission } from '../store/selectors/notificationSelectors';
import { Banner } from '../ui';

/** Renders nothing once notifications are allowed. */
export function RemindersOffBanner() {
  const permission = useAppState(selectNotificationPermission);
  const { requestNotificationPermission } = useActions();
  const { notifications } = useServices();
  if (permission === 'granted') {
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
