import { scaleCents, type Cents } from '../money/cents';
import { DAYS_PER_WEEK } from '../time/calendarDate';
import { SECONDS_PER_HOUR } from '../time/instant';

/** Fourteenths of a second make both a seventh of a week and half the remaining time exact. */
const UNITS_PER_SECOND = 2 * DAYS_PER_WEEK;

interface ProjectionInput {
  projectedWeeklyHours: number;
  periodDayCount: number;
  paidSeconds: number;
  secondsUntilPeriodEnd: number;
  rateCents: Cents;
}

/**
 * The work still expected in an open period. It is limited to half the remaining clock time (12 h a
 * day), so the projection converges on the real gross as the period ends.
 */
export function projectRemainingWork(input: ProjectionInput): { seconds: number; cents: Cents } {
  const weeklySeconds = Math.round(input.projectedWeeklyHours * SECONDS_PER_HOUR);
  const targetUnits = (weeklySeconds * input.periodDayCount * UNITS_PER_SECOND) / DAYS_PER_WEEK;
  const missingUnits = targetUnits - input.paidSeconds * UNITS_PER_SECOND;
  const availableUnits = (input.secondsUntilPeriodEnd * UNITS_PER_SECOND) / 2;
  const remainingUnits = Math.max(0, Math.min(missingUnits, availableUnits));
  return {
    seconds: Math.round(remainingUnits / UNITS_PER_SECOND),
    cents: scaleCents(input.rateCents, remainingUnits, UNITS_PER_SECOND * SECONDS_PER_HOUR),
  };
}
