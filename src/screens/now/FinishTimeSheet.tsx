import { useState } from 'react';
import { InstantFields } from '../../components/InstantFields';
import type { Shift } from '../../domain/entities/shift';
import { describeError } from '../../domain/errorText';
import { formatMoney } from '../../domain/money/moneyText';
import { calculateDraftPay } from '../../domain/pay/draftPay';
import { completeShift, findClockProblem, suggestFinishTime } from '../../domain/shifts/lifecycle';
import { changeEndDate, changeEndTime } from '../../domain/shifts/shiftTimes';
import { findShiftError, hasNewFutureEnd } from '../../domain/shifts/validateShift';
import { formatDuration } from '../../domain/time/durationText';
import { formatDateOfInstant, formatTime } from '../../domain/time/timeText';
import { useActions } from '../../hooks/useActions';
import { useAppState } from '../../hooks/useAppState';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import { Button, ListCard, Row, Sheet, Text } from '../../ui';

interface FinishTimeProps {
  onClose: () => void;
  onEnded: (shiftId: string) => void;
}

/** Open while `shift` is given: a running shift that did not end at the clock's current time. */
export function FinishTimeSheet({ shift, ...props }: FinishTimeProps & { shift?: Shift }) {
  return (
    <Sheet isOpen={shift !== undefined} onClose={props.onClose} title="When did you finish?">
      {shift && <FinishTimeForm shift={shift} {...props} />}
    </Sheet>
  );
}

function FinishTimeForm({ shift, onClose, onEnded }: FinishTimeProps & { shift: Shift }) {
  const state = useAppState(appState => appState);
  const { updateShift } = useActions();
  const { clock, haptics } = useServices();
  const reportError = useReportError();
  const [times, setTimes] = useState({
    start: shift.start,
    end: suggestFinishTime(shift),
    isEndDatePicked: false,
  });
  const draft = completeShift(shift, times.end);
  const now = clock.getNow();
  // With the clock set back, the true finish time is in the phone's future.
  const allowsFutureEnd = findClockProblem(shift, now) === 'beforeStart';
  const futureError =
    !allowsFutureEnd && hasNewFutureEnd(draft, shift, now)
      ? ({ code: 'endsInFuture' } as const)
      : null;
  const error = findShiftError(draft, state.shiftsByMonth, now) ?? futureError;
  const pay = error ? null : calculateDraftPay(draft, state, now);

  async function endShift() {
    const result = await updateShift(
      shift.id,
      { state: 'completed', end: times.end },
      { allowsFutureEnd },
    );
    reportError(result);
    if (result.ok) {
      haptics.trigger('success');
      onClose();
      onEnded(shift.id);
    }
  }

  return (
    <>
      <Text color="mutedText" align="center">
        You started on {formatDateOfInstant(shift.start, state)} at {formatTime(shift.start, state)}
        .
      </Text>
      <ListCard>
        <Row
          title="Finished"
          error={error ? describeError(error, state) : undefined}
          trailing={
            <InstantFields
              label="Finish"
              value={times.end}
              isInvalid={error !== null}
              onDateChange={date => setTimes(changeEndDate(times, date, state.timeZone))}
              onTimeChange={time => setTimes(changeEndTime(times, time, state.timeZone))}
            />
          }
        />
        {pay && (
          <Row
            title={`Gross for ${formatDuration(pay.paidSeconds)}`}
            value={formatMoney(pay.grossCents)}
          />
        )}
      </ListCard>
      <Button label="End shift" disabled={error !== null} onPress={endShift} />
    </>
  );
}
