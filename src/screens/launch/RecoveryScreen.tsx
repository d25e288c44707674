import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { FallbackProps } from 'react-error-boundary';
import { MessageScreen } from '../../ui';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <MessageScreen
      icon={LifeBuoy}
      title="Something went wrong"
      message="Your saved shifts are safe, and a running shift keeps counting."
      action={{ label: 'Try again', icon: RotateCw, onPress: () => resetErrorBoundary() }}
    />
  );
}
