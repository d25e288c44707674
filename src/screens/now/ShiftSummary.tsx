import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { SegmentRow, TimelineBar } from '../../components/segmentViews';
import { getEffectiveEnd, type Shift } from '../../domain/entities/shift';
import { formatMoney, splitMoney } from '../../domain/money/moneyText';
import { calculateDraftPay } from '../../domain/pay/draftPay';
import { prorateNet } from '../../domain/pay/paycheck';
import { formatDuration } from '../../domain/time/durationText';
import { formatTime } from '../../domain/time/timeText';
import { useServices } from '../../hooks/useServices';
import type { AppState } from '../../store/appState';
import { selectIsTakeHome, selectPaycheck } from '../../store/selectors/paycheckSelectors';
import { selectPeriodOfShift } from '../../store/selectors/periodSelectors';
import { Amount, IconBadge, ListCard, Row, spacing, Text } from '../../ui';

const MAX_TIME_FONT_SCALE = 1.3;

export function ShiftSummary({ shift, state }: { shift: Shift; state: AppState }) {
  const now = useServices().clock.getNow();
  const pay = calculateDraftPay(shift, state, now);
  const { estimate } = selectPaycheck(state, selectPeriodOfShift(state, shift), now);
  const netCents = prorateNet(pay.grossCents, estimate);
  const isTakeHome = selectIsTakeHome(state);
  const breakText = shift.breakMinutes > 0 ? ` · ${shift.breakMinutes} min break` : '';

  return (
    <>
      <View style={styles.heading}>
        <IconBadge icon={Check} shape="circle" size={52} />
        <Text variant="header" role="heading" align="center" style={styles.title}>
          Shift complete
        </Text>
        <Amount {...splitMoney(isTakeHome ? netCents : pay.grossCents)} testID="summary-amount" />
        <Text color="mutedText" align="center">
          {isTakeHome
            ? `Take-home estimate of ${formatMoney(pay.grossCents)} gross`
            : `${formatMoney(netCents)} take-home estimate`}
        </Text>
      </View>
      <View style={styles.timeline}>
        <TimelineBar timeline={pay.timeline} />
        <View style={styles.times}>
          <Text variant="hint" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
            {formatTime(shift.start, state)}
          </Text>
          <Text
            variant="hint"
            maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
            align="center"
            style={styles.duration}
          >
            {formatDuration(pay.paidSeconds)} paid{breakText}
          </Text>
          <Text variant="hint" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
            {formatTime(getEffectiveEnd(shift, now), state)}
          </Text>
        </View>
      </View>
      {(pay.segments.length > 0 || shift.note !== '') && (
        <ListCard>
          {pay.segments.map(segment => (
            <SegmentRow key={segment.type} segment={segment} />
          ))}
          {shift.note !== '' && <Row title="Note" hint={shift.note} hintLineCount={3} />}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  title: { marginTop: spacing.sm },
  timeline: { gap: spacing.inline },
  times: { flexDirection: 'row', gap: spacing.sm },
  duration: { flex: 1 },
});
