import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { MessageScreen } from '../../ui';

export function NewerVersionScreen() {
  return (
    <MessageScreen
      icon={CircleArrowUp}
      title="Update Paydial to continue"
      message="Your shifts were saved by a newer version of Paydial. They are safe on this phone. Install the latest version from your app store to open them."
    />
  );
}
