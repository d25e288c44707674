import type { Shift } from '../../domain/entities/shift';
import { findClockProblem, isEndOverdue } from '../../domain/shifts/lifecycle';
import { useNow } from '../../hooks/useNow';
import { Banner } from '../../ui';

const CLOCK_PROBLEM_TEXTS = {
  pastLimit: {
    title: 'Earnings stopped at 24 hours.',
    message: 'Tap End shift to say when you finished.',
  },
  beforeStart: {
    title: 'Your phone’s clock is before this shift’s start.',
    message: 'Check its date and time, or edit the start.',
  },
};

/** Renders nothing while the running shift's length is plausible. */
export function ShiftLengthBanner(props: { shift: Shift; onFinishedEarlier: () => void }) {
  const now = useNow('second');
  const clockProblem = findClockProblem(props.shift, now);
  if (clockProblem) {
    return <Banner tone="warning" {...CLOCK_PROBLEM_TEXTS[clockProblem]} />;
  }
  return (
    isEndOverdue(props.shift, now) && (
      <Banner
        tone="warning"
        title="Still working?"
        message="This shift is still counting."
        action={{ label: 'I finished earlier', onPress: props.onFinishedEarlier }}
      />
    )
  );
}
