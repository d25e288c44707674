import Coffee from 'lucide-react-native/icons/coffee';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DisplayModeSwitch } from '../../components/DisplayModeSwitch';
import type { Shift } from '../../domain/entities/shift';
import { findActiveBreak } from '../../domain/shifts/breaks';
import { Banner, HeroCard, motion } from '../../ui';
import { LiveDial } from './LiveDial';
import { NotificationOfferBanner, PayScheduleBanner } from './NowBanners';
import { PeriodCard } from './PeriodCard';
import { RunningTimes } from './RunningTimes';
import { ShiftLengthBanner } from './ShiftLengthBanner';

interface RunningContentProps {
  shift: Shift;
  onFinishTimeNeeded: (shiftId: string) => void;
}

/** The Now tab while `shift` runs. */
export function RunningContent({ shift, onFinishTimeNeeded }: RunningContentProps) {
  const hasPendingBreak =
    Boolean(shift.plannedBreakMinutes) && shift.breakMinutes === 0 && !findActiveBreak(shift);
  return (
    <>
      <ShiftLengthBanner shift={shift} onFinishedEarlier={() => onFinishTimeNeeded(shift.id)} />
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
      <PeriodCard />
      <NotificationOfferBanner />
      <PayScheduleBanner />
    </>
  );
}
