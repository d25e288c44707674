import Play from 'lucide-react-native/icons/play';
import { findPayRate } from '../../domain/entities/payRate';
import { formatMoney } from '../../domain/money/moneyText';
import { useActions } from '../../hooks/useActions';
import { useNow } from '../../hooks/useNow';
import { useReportError } from '../../hooks/useReportError';
import { useScreenState } from '../../hooks/useScreenState';
import { useServices } from '../../hooks/useServices';
import { selectToday } from '../../store/selectors/paycheckSelectors';
import { selectNextShift } from '../../store/selectors/shiftSelectors';
import { HeroCard, Icon, Span, Text } from '../../ui';
import { DialButton } from './DialButton';
import { NextShiftCard } from './NextShiftCard';
import { NotificationOfferBanner, PassedShiftBanner, PayScheduleBanner } from './NowBanners';
import { PeriodCard } from './PeriodCard';
import { ShortcutHint } from './ShortcutHint';

/** The Now tab while no shift runs. */
export function IdleContent() {
  const state = useScreenState();
  const now = useNow();
  const actions = useActions();
  const { haptics } = useServices();
  const reportError = useReportError();
  const payRate = findPayRate(state.payRates, selectToday(state, now));
  const nextShift = selectNextShift(state, now);

  async function startShift() {
    const result = await actions.startShift();
    if (result.ok) {
      haptics.trigger('impact');
    } else if (result.error.code !== 'alreadyRunning') {
      // `alreadyRunning` is the second half of a double tap here; the screen shows the shift.
      reportError(result);
    }
  }

  return (
    <>
      <HeroCard>
        <DialButton isFilled onPress={startShift}>
          <Icon icon={Play} color="onPrimary" size={36} filled />
          <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.2}>
            Start
          </Text>
        </DialButton>
        {payRate && (
          <Text color="mutedText" align="center">
            You earn{' '}
            <Span color="text" weight="bold">
              {formatMoney(payRate.hourlyRate)}
            </Span>{' '}
            an hour
          </Text>
        )}
      </HeroCard>
      {nextShift && <NextShiftCard shift={nextShift} state={state} now={now} />}
      <PeriodCard />
      <PassedShiftBanner state={state} now={now} />
      <PayScheduleBanner />
      {state.preferences.isPayScheduleConfirmed && <NotificationOfferBanner />}
      {!state.deviceState.hasUsedShortcut && <ShortcutHint />}
    </>
  );
}
