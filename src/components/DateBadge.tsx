import { View } from 'react-native';
import { toMoment, type CalendarDate } from '../domain/time/calendarDate';
import { createThemedStyles, radii, sizes, spacing, Text } from '../ui';

const MAX_FONT_SCALE = 1.3;

/** The weekday above the day of the month. Its row states the date for screen readers. */
export function DateBadge({ date }: { date: CalendarDate }) {
  const styles = useStyles();
  const day = toMoment(date);
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.weekday}>
        {day.format('ddd')}
      </Text>
      <Text variant="header" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {day.date()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.mutedSurface,
  },
  weekday: { fontSize: 11, lineHeight: 14, letterSpacing: 0.3 },
}));
