import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../components/DateField';
import { OptionRow } from '../../../components/OptionRow';
import { FREQUENCY_LABELS, toOptions } from '../../../components/settingLabels';
import { MAX_PAYDAY_OFFSET_DAYS } from '../../../domain/entities/limits';
import type { PayRules } from '../../../domain/entities/payRules';
import { allowBlank, createIntegerField } from '../../../domain/input/fieldSchemas';
import { findPayPeriod, getNextPeriod, getPayday } from '../../../domain/pay/payPeriod';
import { formatDate, formatDateRange } from '../../../domain/time/timeText';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useAppState } from '../../../hooks/useAppState';
import { useNow } from '../../../hooks/useNow';
import { HeroCard, ListCard, Row, SectionHeader, spacing, Text } from '../../../ui';
import { SettingNumberRow } from '../fields/SettingNumberRow';
import type { PayRulesSectionProps } from './sectionProps';

const FREQUENCY_OPTIONS = toOptions(FREQUENCY_LABELS);

const paydayField = allowBlank(createIntegerField(0, MAX_PAYDAY_OFFSET_DAYS), null);

export function ScheduleSection({ payRules, onSave }: PayRulesSectionProps) {
  const isSemimonthly = payRules.frequency === 'semimonthly';
  return (
    <>
      <PeriodPreview payRules={payRules} />
      <SectionHeader title="Pay schedule" />
      <ListCard>
        <OptionRow
          title="I’m paid"
          hint={isSemimonthly && 'The 1st to 15th, and the 16th on'}
          options={FREQUENCY_OPTIONS}
          value={payRules.frequency}
          onChange={frequency => onSave({ frequency })}
        />
        {!isSemimonthly && (
          <Row
            title="Period starts"
            hint="The first day of any pay period, from a paystub"
            trailing={
              <DateField
                label="Period starts"
                showsYear
                value={payRules.anchorDate}
                onChange={anchorDate => onSave({ anchorDate })}
              />
            }
          />
        )}
        <SettingNumberRow
          title="Payday"
          hint="Days after the period’s last day"
          unit="days"
          placeholder="Optional"
          schema={paydayField}
          value={payRules.paydayOffsetDays}
          onSave={paydayOffsetDays => onSave({ paydayOffsetDays })}
        />
      </ListCard>
    </>
  );
}

function PeriodPreview({ payRules }: { payRules: PayRules }) {
  const today = getLocalDate(
    useNow(),
    useAppState(state => state.timeZone),
  );
  const currentPeriod = findPayPeriod(payRules, today);
  const nextPeriod = getNextPeriod(payRules, currentPeriod);
  const periods = [currentPeriod, nextPeriod, getNextPeriod(payRules, nextPeriod)];
  return (
    <HeroCard style={styles.preview}>
      <Text variant="label">Your next three pay periods</Text>
      {periods.map((period, index) => {
        const payday = getPayday(payRules, period);
        return (
          <View key={period.startDate} style={styles.period}>
            <Text variant="header">{formatDateRange(period, today)}</Text>
            <Text variant="hint">
              {payday ? `Paid ${formatDate(payday)}` : index === 0 && 'Current period'}
            </Text>
          </View>
        );
      })}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
