import { findPayRate, type PayRate } from '../../../domain/entities/payRate';
import { formatMoney } from '../../../domain/money/moneyText';
import { addDays, type CalendarDate } from '../../../domain/time/calendarDate';
import { formatDateWithYear } from '../../../domain/time/timeText';
import { useAppDependencies } from '../../../hooks/appContext';
import { selectCompletedShiftsByPeriod } from '../../../store/selectors/periodSelectors';
import { useDialog } from '../../../ui';

type RateDraft = Pick<PayRate, 'hourlyRate' | 'effectiveFrom'> & { id?: string };

/**
 * Asks where saving a rate as typed would probably give the wrong history. Each function resolves
 * with the rates to save, or with null if the user cancels.
 */
export function useRateQuestions(today: CalendarDate) {
  const { store } = useAppDependencies();
  const showDialog = useDialog();

  /** A new amount for the current rate is usually a raise, which must not reprice past shifts. */
  async function resolveEditedRate(
    payRate: PayRate,
    values: RateDraft,
  ): Promise<RateDraft[] | null> {
    const state = store.getState();
    const editedRate = { ...values, id: payRate.id };
    const mayBeRaise =
      payRate.id === findPayRate(state.payRates, today)?.id &&
      payRate.effectiveFrom < today &&
      values.hourlyRate !== payRate.hourlyRate &&
      selectCompletedShiftsByPeriod(state).length > 0;
    if (!mayBeRaise) {
      return [editedRate];
    }
    const raiseDate = values.effectiveFrom > payRate.effectiveFrom ? values.effectiveFrom : today;
    return showDialog<RateDraft[]>({
      title: 'Did your pay change?',
      message: `If so, shifts before ${formatDateWithYear(raiseDate)} keep ${formatMoney(payRate.hourlyRate)} an hour.`,
      actions: [
        { label: 'Yes, add a new rate', value: [{ ...values, effectiveFrom: raiseDate }] },
        { label: 'No, correct this one', value: [editedRate] },
      ],
    });
  }

  /** The first rate is dated the day it was entered, so a recent raise can precede it by mistake. */
  async function resolveNewRate(values: RateDraft): Promise<RateDraft[] | null> {
    const [firstRate, secondRate] = store.getState().payRates;
    if (!firstRate || secondRate || values.effectiveFrom >= firstRate.effectiveFrom) {
      return [values];
    }
    const backdatedRate = { ...firstRate, effectiveFrom: addDays(values.effectiveFrom, -1) };
    return showDialog<RateDraft[]>({
      title: 'Which rate do you earn now?',
      message: 'The other one becomes your earlier rate.',
      actions: [
        { label: `${formatMoney(values.hourlyRate)} an hour`, value: [backdatedRate, values] },
        { label: `${formatMoney(firstRate.hourlyRate)} an hour`, value: [values] },
      ],
    });
  }

  return { resolveEditedRate, resolveNewRate };
}
