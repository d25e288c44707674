import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';
import { motion } from '../theme/tokens';

/** A style that fades in on mount, and out when `isVisible` becomes false. */
export function useFadeStyle(isVisible: boolean) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: motion.shortDurationMs }));
  }, [isVisible, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

export function Backdrop({ isVisible, onPress }: { isVisible: boolean; onPress: () => void }) {
  const { colors } = useTheme();
  const fadeStyle = useFadeStyle(isVisible);
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
