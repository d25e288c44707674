import type { TimeOfDay } from '../domain/time/timeOfDay';
import { formatTimeOfDay } from '../domain/time/timeText';
import { useAppState } from '../hooks/useAppState';
import { useServices } from '../hooks/useServices';
import { ValuePill } from '../ui';

interface TimeFieldProps {
  /** The field's name for screen readers, and the picker's title. */
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  isInvalid?: boolean;
}

export function TimeField({ label, value, onChange, ...props }: TimeFieldProps) {
  const { dateTimePicker } = useServices();
  const uses24HourClock = useAppState(state => state.uses24HourClock);

  async function pickTime() {
    const time = await dateTimePicker.pickValue({
      mode: 'time',
      title: label,
      value,
      uses24HourClock,
    });
    if (time !== null && time !== value) {
      onChange(time);
    }
  }

  const text = formatTimeOfDay(value, uses24HourClock);
  return <ValuePill label={label} value={text} onPress={pickTime} {...props} />;
}
