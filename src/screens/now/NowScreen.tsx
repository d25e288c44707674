import { useState } from 'react';
import { UnreadableDataBanner } from '../../components/unreadableData';
import type { Shift } from '../../domain/entities/shift';
import { findActiveBreak } from '../../domain/shifts/breaks';
import { formatDateOfInstant } from '../../domain/time/timeText';
import { useNow } from '../../hooks/useNow';
import { useScreenState } from '../../hooks/useScreenState';
import { selectRunningShift } from '../../store/selectors/shiftSelectors';
import { Chip, TabScreen, Text } from '../../ui';
import { FinishTimeSheet } from './FinishTimeSheet';
import { IdleContent } from './IdleContent';
import { RunningActions } from './RunningActions';
import { RunningContent } from './RunningContent';
import { SummarySheet } from './SummarySheet';
import { WelcomeContent } from './WelcomeContent';

export function NowScreen() {
  const state = useScreenState();
  const runningShift = selectRunningShift(state);
  const [endedShiftId, setEndedShiftId] = useState<string | null>(null);
  const [unfinishedShiftId, setUnfinishedShiftId] = useState<string | null>(null);

  const idleContent = state.payRates.length > 0 ? <IdleContent /> : <WelcomeContent />;
  return (
    <>
      <TabScreen
        title="Now"
        headerTrailing={runningShift ? <ShiftStatus shift={runningShift} /> : <TodayText />}
        footer={
          runningShift && (
            <RunningActions
              shift={runningShift}
              onEnded={setEndedShiftId}
              onFinishTimeNeeded={setUnfinishedShiftId}
            />
          )
        }
      >
        <UnreadableDataBanner />
        {runningShift ? (
          <RunningContent shift={runningShift} onFinishTimeNeeded={setUnfinishedShiftId} />
        ) : (
          idleContent
        )}
      </TabScreen>
      <FinishTimeSheet
        shift={runningShift?.id === unfinishedShiftId ? runningShift : undefined}
        onClose={() => setUnfinishedShiftId(null)}
        onEnded={setEndedShiftId}
      />
      <SummarySheet shiftId={endedShiftId} onClose={() => setEndedShiftId(null)} />
    </>
  );
}

function ShiftStatus({ shift }: { shift: Shift }) {
  return findActiveBreak(shift) ? (
    <Chip label="On a break" tone="overtime" hasDot maxFontSizeMultiplier={1.4} />
  ) : (
    <Chip label="On the clock" tone="primary" hasDot maxFontSizeMultiplier={1.4} />
  );
}

function TodayText() {
  return (
    <Text variant="bodyStrong" color="mutedText" maxFontSizeMultiplier={1.4}>
      {formatDateOfInstant(useNow(), useScreenState())}
    </Text>
  );
}
