import Coffee from 'lucide-react-native/icons/coffee';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DisplayModeSwitch } from '../../components/DisplayModeSwitch';
import type { Shift } from '../../domain/entities/shift';
import { findClockProblem } from '../../domain/shifts/lifecycle';
import { useNow } from '../../hooks/useNow';
import { Banner, HeroCard, motion } from '../../ui';
import { LiveDial } from './LiveDial';
import { NotificationOfferBanner, PayScheduleBanner } from './NowBanners';
import { PeriodCard } from './PeriodCard';
import { RunningTimes } from './RunningTimes';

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

/** The Now tab while `shift` runs. */
export function RunningContent({ shift }: { shift: Shift }) {
  const hasPendingBreak = Boolean(shift.plannedBreakMinutes) && shift.breaks.length === 0;
  return (
    <>
      <ClockProblemBanner shift={shift} />
      <HeroCard>
        <DisplayModeSwitch />
        <Animated.View entering={FadeIn.duration(motion.mediumDurationMs)}>
          <LiveDial />
        </Animated.View>
        <RunningTimes shift={shift} />
      </HeroCard>
      {hasPendingBreak && (
        <Banner
          icon={Coffee}
          message={`Your planned ${shift.plannedBreakMinutes} min break comes off at the end.`}
        />
      )}
      <NotificationOfferBanner />
      <PeriodCard />
      <PayScheduleBanner />
    </>
  );
}

function ClockProblemBanner({ shift }: { shift: Shift }) {
  const clockProblem = findClockProblem(shift, useNow('second'));
  return clockProblem && <Banner tone="warning" {...CLOCK_PROBLEM_TEXTS[clockProblem]} />;
}
