import type { CalendarDate } from '../domain/time/calendarDate';
import {
  selectIsTakeHome,
  selectCurrentPeriod,
  selectPaycheck,
  selectToday,
} from '../store/selectors/paycheckSelectors';
import { getPeriodOfDate, selectPeriodOfShift } from '../store/selectors/periodSelectors';
import { selectRunningShift } from '../store/selectors/shiftSelectors';
import { useNow } from './useNow';
import { useScreenState } from './useScreenState';

/**
 * The paycheck of the period that contains `date`, or of the current period. It updates every
 * second while a shift runs in it, so call it in the component that shows the figures.
 */
export function usePaycheck(date?: CalendarDate) {
  const state = useScreenState();
  const runningShift = selectRunningShift(state);
  const requestedPeriod = date ? getPeriodOfDate(state.payRules, date) : undefined;
  const isLive =
    runningShift !== undefined &&
    (requestedPeriod === undefined || requestedPeriod === selectPeriodOfShift(state, runningShift));
  const now = useNow(isLive ? 'second' : 'minute');
  const period = requestedPeriod ?? selectCurrentPeriod(state, now);
  return {
    state,
    now,
    today: selectToday(state, now),
    paycheck: selectPaycheck(state, period, now),
    isTakeHome: selectIsTakeHome(state),
  };
}
