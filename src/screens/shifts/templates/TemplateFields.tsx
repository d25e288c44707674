import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import { useController, type Control } from 'react-hook-form';
import { NameRow, NumberRow, useTextField } from '../../../components/FormRows';
import { NumberInput } from '../../../components/NumberInput';
import { ReminderRow } from '../../../components/ReminderRow';
import { TimeField } from '../../../components/TimeField';
import { useAppState } from '../../../hooks/useAppState';
import { ErrorText, ListCard, Row, SectionHeader, SwitchRow } from '../../../ui';
import type { TemplateFormInput, TemplateFormOutput } from './templateForm';
import { formatEndTime } from './templateText';
import { WeekdayPicker } from './WeekdayPicker';

interface TemplateFieldsProps {
  control: Control<TemplateFormInput, unknown, TemplateFormOutput>;
  /** The parsed values, while they are valid. */
  preview: TemplateFormOutput | undefined;
  canPause: boolean;
}

export function TemplateFields({ control, preview, canPause }: TemplateFieldsProps) {
  const uses24HourClock = useAppState(state => state.uses24HourClock);
  const weekdays = useController({ control, name: 'weekdays' });
  const startTime = useController({ control, name: 'startTime' }).field;
  const reminder = useController({ control, name: 'reminderLeadMinutes' }).field;
  const active = useController({ control, name: 'active' }).field;
  const hours = useTextField({ control, name: 'hours', dependentNames: ['breakMinutes'] });
  const minutes = useTextField({
    control,
    name: 'minutes',
    dependentNames: ['hours', 'breakMinutes'],
  });
  const lengthError = hours.error ?? minutes.error;
  const isLengthInvalid = lengthError !== undefined;

  return (
    <>
      <ListCard>
        <NameRow control={control} name="name" placeholder="Like “Opening”" />
      </ListCard>
      <SectionHeader title="Repeats on" />
      <WeekdayPicker value={weekdays.field.value} onChange={weekdays.field.onChange} />
      <ErrorText message={weekdays.fieldState.error?.message} />
      <ListCard>
        <Row
          icon={Clock}
          title="Starts"
          trailing={
            <TimeField label="Start time" value={startTime.value} onChange={startTime.onChange} />
          }
        />
        <Row
          icon={Hourglass}
          title="Length"
          hint={preview && `Ends ${formatEndTime(preview, uses24HourClock)}`}
          error={lengthError}
          trailing={
            <>
              <NumberInput
                label="Length in hours"
                unit="hours"
                isInvalid={isLengthInvalid}
                {...hours.inputProps}
              />
              <NumberInput
                label="Length in minutes"
                unit="minutes"
                isInvalid={isLengthInvalid}
                {...minutes.inputProps}
              />
            </>
          }
        />
        <NumberRow
          control={control}
          name="breakMinutes"
          unit="minutes"
          icon={Coffee}
          title="Unpaid break"
        />
        <ReminderRow
          icon={Bell}
          title="Reminder"
          value={reminder.value}
          onChange={reminder.onChange}
        />
        {canPause && (
          <SwitchRow
            icon={Pause}
            title="Paused"
            hint="A paused template adds no shifts"
            value={!active.value}
            onChange={isPaused => active.onChange(!isPaused)}
          />
        )}
      </ListCard>
    </>
  );
}
