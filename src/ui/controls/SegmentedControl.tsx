import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme/theme';
import { motion, radii, sizes, spacing } from '../theme/tokens';

interface SegmentedControlProps<Value> {
  /** The name of the group, read by screen readers. */
  label: string;
  options: ReadonlyArray<{ value: Value; label: string }>;
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of dividing the parent's width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              !isCompact && styles.equalWidth,
              pressed && styles.pressed,
            ]}
          >
            <SelectionHighlight isVisible={isSelected} />
            <Text
              weight="bold"
              align="center"
              color={isSelected ? 'onSelection' : 'mutedText'}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function SelectionHighlight({ isVisible }: { isVisible: boolean }) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: motion.shortDurationMs }),
  }));
  return <Animated.View style={[styles.highlight, fadeStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.selectionTrack,
  },
  segment: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  equalWidth: { flex: 1, paddingHorizontal: spacing.xs },
  pressed: { opacity: motion.pressedOpacity },
  highlight: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.small,
    backgroundColor: colors.selection,
  },
  label: { fontSize: 14 },
}));
