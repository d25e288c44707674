import { useEffect, useEffectEvent } from 'react';
import { timeField } from '../../../domain/input/timeField';
import type { Result } from '../../../domain/result';
import type { TimeOfDay } from '../../../domain/time/timeOfDay';
import { formatTimeOfDay } from '../../../domain/time/timeText';
import { useAppState } from '../../../hooks/useAppState';
import { PillInput, Row, SegmentedControl } from '../../../ui';
import { useSettingField } from '../fields/useSettingField';

const DIGIT = /\d/;

const MERIDIEM_OPTIONS = [
  { value: 'AM', label: 'AM' },
  { value: 'PM', label: 'PM' },
];

/** Puts the colon before the last two digits, so "630" reads 6:30 and "1030" reads 10:30. */
function getTimeMask(text = ''): (RegExp | string)[] {
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount === 3 ? [DIGIT, ':', DIGIT, DIGIT] : [DIGIT, DIGIT, ':', DIGIT, DIGIT];
}

interface NightTimeRowProps {
  title: string;
  /** The window's other edge, which this time must differ from. */
  otherTime: TimeOfDay;
  value: TimeOfDay;
  onSave: (time: TimeOfDay) => Promise<Result>;
}

/** A masked HH:mm input, with AM and PM on a 12-hour device. */
export function NightTimeRow({ title, otherTime, ...options }: NightTimeRowProps) {
  const uses24HourClock = useAppState(state => state.uses24HourClock);
  const { inputProps, error } = useSettingField({
    ...options,
    schema: timeField.refine(
      time => time !== otherTime,
      'Night must start and end at different times.',
    ),
    formatValue: time => formatTimeOfDay(time, uses24HourClock),
  });
  const [digits = '', meridiem] = inputProps.value.split(' ');

  // A time that was refused for equaling the other one becomes valid when that one changes.
  const retryRefusedText = useEffectEvent(() => error && inputProps.onChangeText(inputProps.value));
  useEffect(() => {
    retryRefusedText();
  }, [otherTime]);

  return (
    <Row
      title={title}
      error={error}
      trailing={
        <>
          <PillInput
            {...inputProps}
            label={title}
            inputMode="numeric"
            mask={getTimeMask}
            value={digits}
            onChangeText={text => inputProps.onChangeText(meridiem ? `${text} ${meridiem}` : text)}
          />
          {meridiem && (
            <SegmentedControl
              isCompact
              label={`${title}, AM or PM`}
              options={MERIDIEM_OPTIONS}
              value={meridiem}
              onChange={newMeridiem => inputProps.onChangeText(`${digits} ${newMeridiem}`)}
            />
          )}
        </>
      }
    />
  );
}
