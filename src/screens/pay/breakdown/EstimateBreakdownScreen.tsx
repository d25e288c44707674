import Landmark from 'lucide-react-native/icons/landmark';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { StyleSheet, View } from 'react-native';
import { MatchPaystubButton } from '../../../components/MatchPaystubButton';
import { formatMoney, formatSignedMoney, splitMoney } from '../../../domain/money/moneyText';
import type { Paycheck } from '../../../domain/pay/paycheck';
import { sumDeductions } from '../../../domain/tax/withholding';
import { formatDuration } from '../../../domain/time/durationText';
import { formatDateRange } from '../../../domain/time/timeText';
import { usePaycheck } from '../../../hooks/usePaycheck';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectPaycheckContext } from '../../../store/selectors/paycheckSelectors';
import {
  Amount,
  Banner,
  DetailScreen,
  Dot,
  IconButton,
  ListCard,
  Row,
  SegmentedBar,
  spacing,
  Text,
} from '../../../ui';
import { listBreakdownLines } from './breakdownLines';

function describeHours({ isOpen, totals, expectedSeconds }: Paycheck): string {
  const workedText = `${formatDuration(totals.paidSeconds)} worked`;
  return isOpen ? `${workedText} + ${formatDuration(expectedSeconds)} expected` : workedText;
}

export function EstimateBreakdownScreen({
  route,
  navigation,
}: RootScreenProps<'EstimateBreakdown'>) {
  const { state, today, paycheck } = usePaycheck(route.params.date);
  const { period, isOpen, estimate } = paycheck;
  const { taxContext } = selectPaycheckContext(state, period);
  const lines = listBreakdownLines(estimate, taxContext);
  const { coloradoOn, otherStatePercent, extraStatePerCheck } = state.taxSettings;
  const hasStateTax = coloradoOn || otherStatePercent > 0 || extraStatePerCheck > 0;
  const isFloored = sumDeductions(estimate.deductions) > estimate.grossCents;
  const openSettings = () => navigation.navigate('TakeHomeEstimate');

  return (
    <DetailScreen
      title="Estimate Breakdown"
      headerTrailing={<IconButton icon={Settings2} label="Tax settings" onPress={openSettings} />}
    >
      <View style={styles.heading}>
        <Text variant="label" align="center">
          Take-home estimate · {formatDateRange(period, today)}
        </Text>
        <Amount {...splitMoney(estimate.netCents)} testID="breakdown-net" />
        {isOpen && (
          <Text color="mutedText" align="center" tabular>
            {formatMoney(paycheck.earnedNetCents)} of it earned so far
          </Text>
        )}
      </View>
      <SegmentedBar
        segments={[
          { value: estimate.netCents, color: 'base' },
          ...lines.map(({ cents, color }) => ({ value: cents, color })),
        ]}
      />
      <ListCard>
        <Row
          title={isOpen ? 'Projected gross' : 'Gross'}
          hint={describeHours(paycheck)}
          value={formatMoney(estimate.grossCents)}
        />
        {lines.map(({ title, basis, cents, color }) => (
          <Row
            key={title}
            accessible
            role="group"
            aria-label={`${title}, ${formatSignedMoney(-cents)}, ${basis}`}
            leading={<Dot color={color} />}
            title={title}
            hint={basis}
            trailing={<Text tabular>{formatSignedMoney(-cents)}</Text>}
          />
        ))}
        <Row
          leading={<Dot color="base" />}
          title="Take-home estimate"
          hint={isFloored && 'Deductions exceed this paycheck'}
          value={formatMoney(estimate.netCents)}
        />
      </ListCard>
      {!hasStateTax && (
        <Banner
          icon={Landmark}
          message="State tax is not included."
          action={{ label: 'Add it', onPress: openSettings }}
        />
      )}
      <MatchPaystubButton date={isOpen ? undefined : period.startDate} />
      <Text variant="hint" align="center">
        Estimate from {taxContext.taxTable.year} tax tables
      </Text>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingBottom: spacing.xs },
});
