import type { PayRate } from '../../../domain/entities/payRate';
import { formatMoney } from '../../../domain/money/moneyText';
import type { CalendarDate } from '../../../domain/time/calendarDate';
import { formatDateWithYear } from '../../../domain/time/timeText';
import { useAppDependencies } from '../../../hooks/appContext';
import { selectCompletedShiftsByPeriod } from '../../../store/selectors/periodSelectors';
import { useDialog } from '../../../ui';

type RateValues = Pick<PayRate, 'hourlyRate' | 'effectiveFrom'>;

/**
 * Returns a function that gives the rate to save for an edit, or null if the user cancels. A new
 * amount for the latest rate is usually a raise, which must not reprice the shifts already worked.
 */
export function useRaiseQuestion(today: CalendarDate) {
  const { store } = useAppDependencies();
  const showDialog = useDialog();

  return async (
    payRate: PayRate,
    values: RateValues,
  ): Promise<(RateValues & { id?: string }) | null> => {
    const state = store.getState();
    const editedRate = { ...values, id: payRate.id };
    const mayBeRaise =
      payRate.id === state.payRates.at(-1)?.id &&
      payRate.effectiveFrom < today &&
      values.hourlyRate !== payRate.hourlyRate &&
      selectCompletedShiftsByPeriod(state).length > 0;
    if (!mayBeRaise) {
      return editedRate;
    }
    const raiseDate = values.effectiveFrom > payRate.effectiveFrom ? values.effectiveFrom : today;
    return showDialog<RateValues & { id?: string }>({
      title: 'Did your pay change?',
      message: `If so, shifts before ${formatDateWithYear(raiseDate)} keep ${formatMoney(payRate.hourlyRate)} an hour.`,
      actions: [
        { label: 'Yes, add a new rate', value: { ...values, effectiveFrom: raiseDate } },
        { label: 'No, correct this one', value: editedRate },
      ],
    });
  };
}
