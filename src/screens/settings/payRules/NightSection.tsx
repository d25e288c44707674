import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { amountOrZeroField, percentOrZeroField } from '../../../domain/input/fieldSchemas';
import { timeField } from '../../../domain/input/timeField';
import type { TimeOfDay } from '../../../domain/time/timeOfDay';
import { ListCard, SectionHeader, SegmentedControl, spacing, SwitchRow } from '../../../ui';
import { SettingNumberRow } from '../fields/SettingNumberRow';
import { SettingTimeRow } from '../fields/SettingTimeRow';
import type { PayRulesSectionProps } from './sectionProps';

const DEFAULT_WINDOW = { nightStart: '22:00', nightEnd: '06:00' };
const NO_WINDOW = { nightStart: null, nightEnd: null };

const MODE_OPTIONS = [
  { value: 'flat', label: 'Flat amount' },
  { value: 'percent', label: 'Percentage' },
] as const;

const VALUE_ROWS = {
  flat: {
    title: 'Extra per hour',
    hint: 'Added to your rate, in overtime too',
    unit: 'money',
    schema: amountOrZeroField,
  },
  percent: {
    title: 'Extra percent',
    hint: 'Of your base rate, in overtime too',
    unit: 'percent',
    schema: percentOrZeroField,
  },
} as const;

function createWindowField(otherTime: TimeOfDay) {
  return timeField.refine(
    time => time !== otherTime,
    'Night must start and end at different times.',
  );
}

export function NightSection({ payRules, onSave }: PayRulesSectionProps) {
  const { nightStart, nightEnd, nightMode } = payRules;
  const isOn = nightStart !== null && nightEnd !== null;
  return (
    <>
      <SectionHeader title="Night differential" />
      <ListCard>
        <SwitchRow
          icon={Moon}
          title="Night pay"
          hint="Extra pay for hours worked at night"
          value={isOn}
          onChange={shouldBeOn => onSave(shouldBeOn ? DEFAULT_WINDOW : NO_WINDOW)}
        />
        {isOn && [
          <SettingTimeRow
            key="start"
            title="Night starts"
            schema={createWindowField(nightEnd)}
            value={nightStart}
            onSave={time => onSave({ nightStart: time })}
          />,
          <SettingTimeRow
            key="end"
            title="Night ends"
            schema={createWindowField(nightStart)}
            value={nightEnd}
            onSave={time => onSave({ nightEnd: time })}
          />,
          <View key="mode" style={styles.mode}>
            <SegmentedControl
              label="Night pay is"
              options={MODE_OPTIONS}
              value={nightMode}
              // The value changes its unit with the mode: $2.00 must not become 200%.
              onChange={mode => onSave({ nightMode: mode, nightValue: 0 })}
            />
          </View>,
          <SettingNumberRow
            key={nightMode}
            {...VALUE_ROWS[nightMode]}
            value={payRules.nightValue}
            onSave={nightValue => onSave({ nightValue })}
          />,
        ]}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  mode: { paddingVertical: spacing.md },
});
