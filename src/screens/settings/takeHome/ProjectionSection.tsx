import { MAX_WEEKLY_HOURS } from '../../../domain/entities/limits';
import { createDecimalField } from '../../../domain/input/fieldSchemas';
import { ListCard, SectionHeader } from '../../../ui';
import { SettingNumberRow } from '../fields/SettingNumberRow';
import { useTaxSettings } from './useTaxSettings';

const weeklyHoursField = createDecimalField(0, MAX_WEEKLY_HOURS);

export function ProjectionSection() {
  const { bindField } = useTaxSettings();
  return (
    <>
      <SectionHeader title="Income Projection" />
      <ListCard>
        <SettingNumberRow
          title="Hours per week"
          hint="What you usually work. It fills in the rest of a pay period that hasn’t ended."
          unit="hours"
          schema={weeklyHoursField}
          {...bindField('projectedWeeklyHours')}
        />
      </ListCard>
    </>
  );
}
