import Moon from 'lucide-react-native/icons/moon';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PayRules } from '../../../domain/entities/payRules';
import { amountOrZeroField, percentOrZeroField } from '../../../domain/input/fieldSchemas';
import { ListCard, SectionHeader, SegmentedControl, spacing, SwitchRow } from '../../../ui';
import { SettingNumberRow } from '../fields/SettingNumberRow';
import { NightTimeRow } from './NightTimeRow';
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

export function NightSection({ payRules, onSave }: PayRulesSectionProps) {
  const { nightStart, nightEnd, nightMode } = payRules;
  const isOn = nightStart !== null && nightEnd !== null;
  // What a switch replaced, so that switching back restores it.
  const previous = useRef({ window: DEFAULT_WINDOW, values: { flat: 0, percent: 0 } });

  function toggleNightPay() {
    if (isOn) {
      previous.current.window = { nightStart, nightEnd };
    }
    onSave(isOn ? NO_WINDOW : previous.current.window);
  }

  function changeMode(newMode: PayRules['nightMode']) {
    // The value changes its unit with the mode: $2.00 must not become 200%.
    previous.current.values[nightMode] = payRules.nightValue;
    onSave({ nightMode: newMode, nightValue: previous.current.values[newMode] });
  }

  return (
    <>
      <SectionHeader title="Night differential" />
      <ListCard>
        <SwitchRow
          icon={Moon}
          title="Night pay"
          hint="Extra pay for hours worked at night"
          value={isOn}
          onChange={toggleNightPay}
        />
        {isOn && [
          <NightTimeRow
            key="start"
            title="Night starts"
            otherTime={nightEnd}
            value={nightStart}
            onSave={time => onSave({ nightStart: time })}
          />,
          <NightTimeRow
            key="end"
            title="Night ends"
            otherTime={nightStart}
            value={nightEnd}
            onSave={time => onSave({ nightEnd: time })}
          />,
          <View key="mode" style={styles.mode}>
            <SegmentedControl
              label="Night pay is"
              options={MODE_OPTIONS}
              value={nightMode}
              onChange={changeMode}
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
