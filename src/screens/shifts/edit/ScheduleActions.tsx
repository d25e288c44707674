import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { hasPassed, type Shift } from '../../../domain/entities/shift';
import type { Result } from '../../../domain/result';
import type { Instant } from '../../../domain/time/instant';
import { useActions } from '../../../hooks/useActions';
import { useStartScheduledShift } from '../../../hooks/useStartScheduledShift';
import { Button, ButtonRow } from '../../../ui';
import { useMarkShift } from '../useMarkShift';

interface ScheduleActionsProps {
  shift: Shift;
  now: Instant;
  onFinish: (result: Result<unknown>) => void;
}

/** Start and skip for a scheduled shift, and the way back for a skipped one. */
export function ScheduleActions({ shift, now, onFinish }: ScheduleActionsProps) {
  const { updateShift } = useActions();
  const startScheduledShift = useStartScheduledShift();
  const markShift = useMarkShift();

  if (shift.state === 'skipped') {
    return (
      <Button
        variant="tinted"
        icon={RotateCcw}
        label="Put back on my schedule"
        onPress={async () => onFinish(await updateShift(shift.id, { state: 'scheduled' }))}
      />
    );
  }
  return shift.state === 'scheduled' ? (
    <ButtonRow>
      {!hasPassed(shift, now) && (
        <Button
          variant="tinted"
          icon={Play}
          label="Start now"
          onPress={() => startScheduledShift(shift.id)}
        />
      )}
      <Button
        variant="tinted"
        icon={SkipForward}
        label="Skip"
        onPress={async () => onFinish(await markShift(shift.id, 'skipped'))}
      />
    </ButtonRow>
  ) : null;
}
