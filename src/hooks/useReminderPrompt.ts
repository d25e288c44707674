import { selectShouldOfferNotifications } from '../store/selectors/notificationSelectors';
import { useDialog } from '../ui';
import { useAppDependencies } from './appContext';

/** Returns a function that asks for the notification permission, with the reason, the first time. */
export function useReminderPrompt(): () => Promise<void> {
  const { store } = useAppDependencies();
  const showDialog = useDialog();

  return async () => {
    if (!selectShouldOfferNotifications(store.getState())) {
      return;
    }
    const isAccepted = await showDialog({
      title: 'Get shift reminders?',
      message:
        'Paydial needs your permission to remind you before a shift, and to check in if you forget to end one.',
      actions: [{ label: 'Turn on reminders', value: true }],
      cancelLabel: 'Not now',
    });
    await (isAccepted
      ? store.actions.requestNotificationPermission()
      : store.actions.postponeNotifications());
  };
}
