import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

export interface BarSegment {
  value: number;
  color: ColorName;
}

/** A bar divided in proportion to `segments`. It is decorative: state the figures in text too. */
export function SegmentedBar({ segments }: { segments: BarSegment[] }) {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const total = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
  return (
    <View aria-hidden style={[styles.bar, total === 0 && { backgroundColor: colors.track }]}>
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flexGrow: (100 * value) / total, backgroundColor: colors[color] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: spacing.xxs,
    height: 10,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  segment: { flexBasis: 3 },
});
