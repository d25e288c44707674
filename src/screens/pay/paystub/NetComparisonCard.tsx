import { StyleSheet, View } from 'react-native';
import type { Cents } from '../../../domain/money/cents';
import { formatMoney } from '../../../domain/money/moneyText';
import { Divider, HeroCard, spacing, StatisticRow, Text } from '../../../ui';

interface NetComparisonCardProps {
  estimatedCents: Cents;
  paystubCents: Cents | null;
}

export function NetComparisonCard({ estimatedCents, paystubCents }: NetComparisonCardProps) {
  return (
    <HeroCard>
      <View style={styles.figures}>
        <Text variant="label">Net pay</Text>
        <StatisticRow
          statistics={[
            { value: formatMoney(estimatedCents), label: 'Paydial’s estimate' },
            {
              value: paystubCents === null ? '–' : formatMoney(paystubCents),
              label: 'Your paystub',
            },
          ]}
        />
      </View>
      <Divider />
      <Text variant="hint">
        Copy the amounts for one paycheck, not year-to-date. Leave blank any line you don’t have.
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.xs },
});
