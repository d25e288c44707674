import { useController, type Control } from 'react-hook-form';
import { NumberRow } from '../../../components/FormRows';
import { InstantFields } from '../../../components/InstantFields';
import { ReminderRow } from '../../../components/ReminderRow';
import { findPayRate } from '../../../domain/entities/payRate';
import type { Shift } from '../../../domain/entities/shift';
import { describeError } from '../../../domain/errorText';
import { formatMoney } from '../../../domain/money/moneyText';
import { formatCount } from '../../../domain/numberText';
import type { AppError } from '../../../domain/result';
import {
  changeEndDate,
  changeEndTime,
  changeRunningStartTime,
  changeStartDate,
  changeStartTime,
} from '../../../domain/shifts/shiftTimes';
import type { Instant } from '../../../domain/time/instant';
import { getLocalDate } from '../../../domain/time/zonedTime';
import type { AppState } from '../../../store/appState';
import { Chip, ListCard, Row } from '../../../ui';
import type { ShiftFormInput, ShiftFormOutput } from './shiftForm';

interface ShiftFieldsCardProps {
  control: Control<ShiftFormInput, unknown, ShiftFormOutput>;
  shift: Shift;
  /** `shift` with the current values. */
  draft: Shift;
  state: AppState;
  now: Instant;
  /** The error that saving the current values would give. */
  error: AppError | null;
}

function describeRecordedBreaks(shift: Shift, draft: Shift): string | undefined {
  if (shift.breaks.length === 0) {
    return undefined;
  }
  return draft.breakMinutes === shift.breakMinutes
    ? `${formatCount(shift.breaks.length, 'timed break')}. A new number replaces the timing.`
    : `Now ${draft.breakMinutes} min, instead of the ${shift.breakMinutes} you timed`;
}

export function ShiftFieldsCard({
  control,
  shift,
  draft,
  state,
  now,
  error,
}: ShiftFieldsCardProps) {
  const { timeZone } = state;
  const { value: times, onChange: setTimes } = useController({ control, name: 'times' }).field;
  const reminder = useController({ control, name: 'reminderLeadMinutes' }).field;
  const isRunning = shift.end === null;
  const usualRate = findPayRate(state.payRates, getLocalDate(times.start, shift.timeZone));

  // A missing pay rate has its own notice, with a way to set one.
  const message = error && error.code !== 'noPayRate' ? describeError(error, state) : undefined;
  const breakError = error?.code === 'breakTooLong' ? message : undefined;
  const timeError = breakError ? undefined : message;

  return (
    <ListCard>
      <Row
        title="Start"
        error={isRunning ? timeError : undefined}
        trailing={
          <InstantFields
            label="Start"
            value={times.start}
            isInvalid={isRunning && timeError !== undefined}
            onDateChange={date => setTimes(changeStartDate(times, date, timeZone))}
            onTimeChange={time =>
              setTimes(
                isRunning
                  ? changeRunningStartTime(times, time, timeZone, now)
                  : changeStartTime(times, time, timeZone),
              )
            }
          />
        }
      />
      {isRunning ? (
        <Row title="End" trailing={<Chip label="Still running" tone="primary" hasDot />} />
      ) : (
        <Row
          title="End"
          error={timeError}
          trailing={
            <InstantFields
              label="End"
              value={times.end}
              isInvalid={timeError !== undefined}
              onDateChange={date => setTimes(changeEndDate(times, date, timeZone))}
              onTimeChange={time => setTimes(changeEndTime(times, time, timeZone))}
            />
          }
        />
      )}
      {!isRunning && (
        <NumberRow
          control={control}
          name="breakMinutes"
          unit="minutes"
          title="Unpaid break"
          hint={describeRecordedBreaks(shift, draft)}
          error={breakError}
        />
      )}
      <NumberRow
        control={control}
        name="rateOverrideCents"
        unit="money"
        title="Different rate"
        hint={usualRate && `Usually ${formatMoney(usualRate.hourlyRate)} an hour`}
        placeholder="Optional"
      />
      {shift.state === 'scheduled' && (
        <ReminderRow title="Reminder" value={reminder.value} onChange={reminder.onChange} />
      )}
    </ListCard>
  );
}
