import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../domain/entities/shift';
import { formatMoney } from '../../domain/money/moneyText';
import { formatRelativeDate, formatTime } from '../../domain/time/timeText';
import { getLocalDate } from '../../domain/time/zonedTime';
import { usePaycheck } from '../../hooks/usePaycheck';
import { Icon, sizes, spacing, Text, Touchable } from '../../ui';

/** The line under the dial: the start, which opens Shift Edit, and the gross or the planned end. */
export function RunningTimes({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const { state, today, paycheck, isTakeHome } = usePaycheck();
  const startDate = getLocalDate(shift.start, state.timeZone);
  const dateText = startDate === today ? '' : `${formatRelativeDate(startDate, today)}, `;
  const startText = `Started ${dateText}${formatTime(shift.start, state)}`;

  const grossText = paycheck.runningPay && `${formatMoney(paycheck.runningPay.grossCents)} gross`;
  const planText =
    shift.plannedEnd === null ? null : `Planned end ${formatTime(shift.plannedEnd, state)}`;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${startText}. Edit shift`}
        onPress={() => navigation.navigate('ShiftEdit', { shiftId: shift.id })}
        style={styles.start}
      >
        <Text variant="hint" style={styles.startText}>
          {startText}
        </Text>
        <Icon icon={Pencil} color="mutedText" size={13} />
      </Touchable>
      <Text variant="hint" tabular>
        {isTakeHome ? grossText : planText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  start: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  startText: { flexShrink: 1 },
});
