import { StyleSheet, View } from 'react-native';
import { SegmentRow, TimelineBar } from '../../../components/segmentViews';
import type { Shift } from '../../../domain/entities/shift';
import { formatMoney } from '../../../domain/money/moneyText';
import { calculateDraftPay } from '../../../domain/pay/draftPay';
import { findLengthError } from '../../../domain/shifts/validateShift';
import { formatDuration } from '../../../domain/time/durationText';
import { useNow } from '../../../hooks/useNow';
import type { AppState } from '../../../store/appState';
import { ListCard, Row, SectionHeader, spacing, Text } from '../../../ui';

/** The draft's gross by segment. Renders nothing while the draft has no valid length or no rate. */
export function GrossPayCard({ draft, state }: { draft: Shift; state: AppState }) {
  const now = useNow(draft.end === null ? 'second' : 'minute');
  const pay = findLengthError(draft) ? null : calculateDraftPay(draft, state, now);
  if (pay === null || pay.rateCents === 0 || draft.state === 'skipped') {
    return null;
  }
  return (
    <>
      <SectionHeader title={draft.state === 'scheduled' ? 'Expected gross pay' : 'Gross pay'} />
      <ListCard>
        <View style={styles.bar}>
          <TimelineBar timeline={pay.timeline} />
        </View>
        {pay.segments.map(segment => (
          <SegmentRow key={segment.type} segment={segment} />
        ))}
        <Row
          title={`Total for ${formatDuration(pay.paidSeconds)}`}
          trailing={
            <Text variant="statistic" tabular testID="shift-total">
              {formatMoney(pay.grossCents)}
            </Text>
          }
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.lg },
});
