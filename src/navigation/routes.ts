import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { Instant } from '../domain/time/instant';

export type ShiftListName = 'upcoming' | 'completed';

export type TabParamList = {
  Now: undefined;
  Shifts: { listName: ShiftListName } | undefined;
  Pay: undefined;
  Settings: undefined;
};

/** A pay period is identified by any `date` in it, which stays valid when the schedule changes. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `endAt`, saving ends the running shift. */
  ShiftEdit: { shiftId: string; endAt?: Instant } | { newState: 'scheduled' | 'completed' };
  Templates: undefined;
  TemplateEdit: { templateId: string } | undefined;
  PayRateEdit: { payRateId: string } | undefined;
  Periods: undefined;
  PeriodDetails: { date: CalendarDate };
  EstimateBreakdown: { date: CalendarDate };
  MatchPaystub: { date: CalendarDate } | undefined;
  PayRules: undefined;
  TakeHomeEstimate: undefined;
  DeductionEdit: { deductionId: string } | undefined;
  RemindersAndShortcuts: undefined;
  Backup: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
