import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface ErrorTextProps {
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A field's validation error. It is announced when it appears; no message renders nothing. */
export function ErrorText({ message, style }: ErrorTextProps) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View style={[styles.container, style]}>
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text variant="hint" weight="semiBold" color="danger" role="alert" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
