import { FlashList } from '@shopify/flash-list';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { StyleSheet, View } from 'react-native';
import { DisplayModeSwitch } from '../../../components/DisplayModeSwitch';
import { formatMoney } from '../../../domain/money/moneyText';
import { formatCount } from '../../../domain/numberText';
import { formatDuration } from '../../../domain/time/durationText';
import { formatDateRange } from '../../../domain/time/timeText';
import { useNow } from '../../../hooks/useNow';
import { useScreenState } from '../../../hooks/useScreenState';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  selectIsTakeHome,
  selectPaycheck,
  selectPreviousPeriods,
  selectToday,
} from '../../../store/selectors/paycheckSelectors';
import { CardSlice, DetailScreen, EmptyState, Row, spacing, useBottomMargin } from '../../../ui';

export function PeriodsScreen({ navigation }: RootScreenProps<'Periods'>) {
  const state = useScreenState();
  const now = useNow();
  const paddingBottom = useBottomMargin() + spacing.md;
  const periods = selectPreviousPeriods(state, now);
  const isTakeHome = selectIsTakeHome(state);

  return (
    <DetailScreen
      title="Previous periods"
      isScrollable={false}
      pinnedContent={<DisplayModeSwitch />}
    >
      <FlashList
        data={periods}
        keyExtractor={period => period.startDate}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        renderItem={({ item: period, index }) => {
          const { shiftPays, totals, estimate } = selectPaycheck(state, period, now);
          const workText = `${formatCount(shiftPays.length, 'shift')} · ${formatDuration(totals.paidSeconds)}`;
          return (
            <CardSlice isFirst={index === 0} isLast={index === periods.length - 1}>
              <View style={styles.row}>
                <Row
                  title={formatDateRange(period, selectToday(state, now))}
                  hint={isTakeHome ? `${workText} · Net estimate` : workText}
                  value={formatMoney(isTakeHome ? estimate.netCents : estimate.grossCents)}
                  onPress={() => navigation.navigate('PeriodDetails', { date: period.startDate })}
                />
              </View>
            </CardSlice>
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon={ChartColumn}
            title="No previous periods yet"
            message="Each pay period you work appears here once it ends."
          />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
