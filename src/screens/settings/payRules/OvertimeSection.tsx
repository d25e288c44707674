import { OptionRow } from '../../../components/OptionRow';
import {
  MAX_DAILY_HOURS,
  MAX_MULTIPLIER,
  MAX_WEEKLY_HOURS,
  MIN_MULTIPLIER,
} from '../../../domain/entities/limits';
import { allowBlank, createDecimalField } from '../../../domain/input/fieldSchemas';
import { listWeekdays } from '../../../domain/time/calendarDate';
import { formatWeekday } from '../../../domain/time/timeText';
import { ListCard, SectionHeader } from '../../../ui';
import { SettingNumberRow } from '../fields/SettingNumberRow';
import type { PayRulesSectionProps } from './sectionProps';

const MIN_THRESHOLD_HOURS = 0.01;

const WEEKDAY_OPTIONS = listWeekdays(0).map(value => ({ value, label: formatWeekday(value) }));

const weeklyField = createDecimalField(MIN_THRESHOLD_HOURS, MAX_WEEKLY_HOURS);
const dailyField = allowBlank(createDecimalField(MIN_THRESHOLD_HOURS, MAX_DAILY_HOURS), null);
const multiplierField = createDecimalField(MIN_MULTIPLIER, MAX_MULTIPLIER);

export function OvertimeSection({ payRules, onSave }: PayRulesSectionProps) {
  return (
    <>
      <SectionHeader title="Overtime" />
      <ListCard>
        <SettingNumberRow
          title="Weekly threshold"
          hint="Overtime starts after this many hours"
          unit="hours"
          schema={weeklyField}
          value={payRules.otWeeklyHours}
          onSave={otWeeklyHours => onSave({ otWeeklyHours })}
        />
        <SettingNumberRow
          title="Daily threshold"
          hint="Only in some states. Colorado’s is 12 hours."
          unit="hours"
          placeholder="Off"
          schema={dailyField}
          value={payRules.otDailyHours}
          onSave={otDailyHours => onSave({ otDailyHours })}
        />
        <SettingNumberRow
          title="Multiplier"
          hint="1.5 is time and a half"
          unit="multiplier"
          schema={multiplierField}
          value={payRules.otMultiplier}
          onSave={otMultiplier => onSave({ otMultiplier })}
        />
        <OptionRow
          title="Workweek starts"
          hint="Weekly hours reset on this day"
          options={WEEKDAY_OPTIONS}
          value={payRules.workweekStartDay}
          onChange={workweekStartDay => onSave({ workweekStartDay })}
        />
      </ListCard>
    </>
  );
}
