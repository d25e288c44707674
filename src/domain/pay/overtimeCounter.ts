import type { PayRules } from '../entities/payRules';
import type { CalendarDate } from '../time/calendarDate';
import { SECONDS_PER_HOUR } from '../time/instant';

/** The time counted toward the overtime thresholds so far. Shifts are added chronologically. */
export class OvertimeCounter {
  private paidSecondsByDate = new Map<CalendarDate, number>();
  private regularSecondsByWorkweek = new Map<number, number>();

  constructor(private readonly payRules: PayRules) {}

  /** The paid time left before either threshold is reached; 0 during overtime. */
  getSecondsUntilOvertime(shiftDate: CalendarDate, workweekIndex: number): number {
    const { otDailyHours, otWeeklyHours } = this.payRules;
    const dailySeconds =
      Math.round((otDailyHours ?? Infinity) * SECONDS_PER_HOUR) -
      (this.paidSecondsByDate.get(shiftDate) ?? 0);
    const weeklySeconds =
      Math.round(otWeeklyHours * SECONDS_PER_HOUR) -
      (this.regularSecondsByWorkweek.get(workweekIndex) ?? 0);
    return Math.max(0, Math.min(dailySeconds, weeklySeconds));
  }

  /** Counts `paidSeconds`, and returns how many of them precede overtime. */
  addPaidTime(shiftDate: CalendarDate, workweekIndex: number, paidSeconds: number): number {
    const regularSeconds = Math.min(
      paidSeconds,
      this.getSecondsUntilOvertime(shiftDate, workweekIndex),
    );
    this.paidSecondsByDate.set(
      shiftDate,
      (this.paidSecondsByDate.get(shiftDate) ?? 0) + paidSeconds,
    );
    // Daily overtime does not count toward the weekly threshold, so no second is counted twice.
    this.regularSecondsByWorkweek.set(
      workweekIndex,
      (this.regularSecondsByWorkweek.get(workweekIndex) ?? 0) + regularSeconds,
    );
    return regularSeconds;
  }

  clone(): OvertimeCounter {
    const counter = new OvertimeCounter(this.payRules);
    counter.paidSecondsByDate = new Map(this.paidSecondsByDate);
    counter.regularSecondsByWorkweek = new Map(this.regularSecondsByWorkweek);
    return counter;
  }
}
