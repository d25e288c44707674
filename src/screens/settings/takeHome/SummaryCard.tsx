import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FILING_STATUS_LABELS, FREQUENCY_LABELS } from '../../../components/settingLabels';
import { formatMoney } from '../../../domain/money/moneyText';
import { estimateExamplePaycheck } from '../../../domain/pay/paycheck';
import { sumPreTaxDeductions } from '../../../domain/tax/withholding';
import { usePaycheck } from '../../../hooks/usePaycheck';
import type { AppState } from '../../../store/appState';
import { selectPaycheckContext } from '../../../store/selectors/paycheckSelectors';
import { Chip, HeroCard, spacing, Text } from '../../../ui';
import { listPayrollRuleLabels } from '../settingsHints';

/** With less window height per unit of text size, the chips take one line that scrolls. */
const MIN_HEIGHT_FOR_WRAPPED_CHIPS = 660;
const MAX_FONT_SCALE = 1.3;

function listChipLabels({ taxSettings, payRules, preTaxDeductions }: AppState): string[] {
  const { filingStatus, afterTaxPerCheck } = taxSettings;
  return [
    FILING_STATUS_LABELS[filingStatus],
    FREQUENCY_LABELS[payRules.frequency],
    ...listPayrollRuleLabels(taxSettings),
    `${formatMoney(sumPreTaxDeductions(preTaxDeductions))} pre-tax`,
    ...(afterTaxPerCheck > 0 ? [`${formatMoney(afterTaxPerCheck)} after-tax`] : []),
  ];
}

/** The current configuration and its paycheck. It is pinned, so it stays small. */
export function SummaryCard() {
  const { state, now, paycheck } = usePaycheck();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isCompact = isKeyboardVisible || height / fontScale < MIN_HEIGHT_FOR_WRAPPED_CHIPS;

  const isExample = paycheck.totals.grossCents === 0;
  const { grossCents, netCents } = isExample
    ? estimateExamplePaycheck(selectPaycheckContext(state, paycheck.period), now)
    : paycheck.estimate;
  const chips = listChipLabels(state).map(label => (
    <Chip key={label} label={label} maxFontSizeMultiplier={MAX_FONT_SCALE} />
  ));

  return (
    <HeroCard style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.labels}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {isExample ? 'Example estimate' : 'Paycheck estimate'}
          </Text>
          <Text variant="caption" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {state.payRates.length > 0
              ? `From ${formatMoney(grossCents)} gross`
              : 'Set a pay rate to see it'}
          </Text>
        </View>
        <Text variant="figure" tabular maxFontSizeMultiplier={1} testID="summary-net">
          {formatMoney(netCents)}
        </Text>
      </View>
      {isCompact ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chipLine}
        >
          {chips}
        </ScrollView>
      ) : (
        <View style={styles.chips}>{chips}</View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.inline },
  chipLine: { gap: spacing.inline },
});
