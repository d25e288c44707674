import { useEffect, useState } from 'react';
import type { PayRules } from '../../../domain/entities/payRules';
import type { Cents } from '../../../domain/money/cents';
import { selectCompletedTotals, type PayData } from '../../../store/selectors/periodSelectors';

/** The whole history is recalculated, so that waits for a pause in typing. */
const DEBOUNCE_MS = 400;

/** By how much the gross of all completed shifts differs from their gross under `initialRules`. */
export function useGrossImpact(
  { payRules, payRates, shiftsByMonth }: PayData,
  initialRules: PayRules,
): Cents {
  const [impactCents, setImpactCents] = useState(0);
  useEffect(() => {
    if (payRules === initialRules) {
      return undefined;
    }
    const getGross = (rules: PayRules) =>
      selectCompletedTotals({ payRules: rules, payRates, shiftsByMonth }).grossCents;
    const timeout = setTimeout(
      () => setImpactCents(getGross(payRules) - getGross(initialRules)),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeout);
  }, [payRules, payRates, shiftsByMonth, initialRules]);
  return impactCents;
}
