import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, motion } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

/** A pressable that dims and, unless Reduce Motion is on, shrinks while it is pressed. */
export function Touchable({
  style,
  disabled,
  pressedScale = motion.pressedScale,
  ...props
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const minScale = useReducedMotion() ? 1 : pressedScale;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, motion.pressedOpacity], 'clamp'),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, minScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
