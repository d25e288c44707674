import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { Shift } from '../../../domain/entities/shift';
import type { Result } from '../../../domain/result';
import { useActions } from '../../../hooks/useActions';
import { useStartScheduledShift } from '../../../hooks/useStartScheduledShift';
import { Button, ButtonRow } from '../../../ui';
import { useMarkShift } from '../useMarkShift';

interface ScheduleActionsProps {
  shift: Shift;
  onFinish: (result: Result<unknown>) => void;
}

/** Start and skip for a scheduled shift, and the way back for a skipped one. */
export function ScheduleActions({ shift, onFinish }: ScheduleActionsProps) {
  const { updateShift } = useActions();
  const startScheduledShift = useStartScheduledShift();
  const markShift = useMarkShift();

  async function skipShift() {
    const result = await markShift(shift.id, 'skipped');
    if (result?.ok) {
      onFinish(result);
    }
  }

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
  return (
    <ButtonRow>
      <Button variant="tinted" icon={SkipForward} label="Skip" onPress={skipShift} />
      <Button icon={Play} label="Start now" onPress={() => startScheduledShift(shift.id)} />
    </ButtonRow>
  );
}
