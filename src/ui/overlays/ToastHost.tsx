import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { createThemedStyles } from '../theme/theme';
import { motion, radii, shadows, sizes, spacing } from '../theme/tokens';
import { hideToast, TOAST_TYPE, useToastInset, type ToastOptions } from './toast';

const TOAST_CONFIG: ToastConfig = {
  // The library keeps the last toast mounted, and renders its default type before the first one.
  success: () => null,
  [TOAST_TYPE]: ({ props, isVisible }) => (isVisible ? <ToastView {...props} /> : null),
};

export function ToastHost() {
  const inset = useToastInset();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const duration = useReducedMotion() ? 0 : motion.shortDurationMs;
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host, { bottom: inset + keyboardHeight }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={spacing.sm}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}

function ToastView({ message, isError, action }: ToastOptions) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      {isError && <Icon icon={CircleAlert} color="dangerOnInverse" />}
      <Text color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text weight="bold" color="primaryOnInverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 18,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
