import { View } from 'react-native';
import { listWeekdays } from '../../../domain/time/calendarDate';
import { formatWeekday } from '../../../domain/time/timeText';
import { useAppState } from '../../../hooks/useAppState';
import { createThemedStyles, radii, sizes, spacing, Text, Touchable } from '../../../ui';

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const weekStartDay = useAppState(state => state.payRules.workweekStartDay);

  function toggleWeekday(weekday: number) {
    onChange(
      value.includes(weekday)
        ? value.filter(other => other !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <View style={styles.row}>
      {listWeekdays(weekStartDay).map(weekday => {
        const isChecked = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            aria-checked={isChecked}
            pressedScale={0.9}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.circle, isChecked && styles.checked]}>
              <Text
                weight="bold"
                color={isChecked ? 'onPrimary' : 'mutedText'}
                maxFontSizeMultiplier={1.4}
              >
                {formatWeekday(weekday).charAt(0)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The row extends into the screen margins, so that seven targets fit a 320-point screen.
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.xs },
  target: { flex: 1, minWidth: sizes.touchTarget, padding: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
