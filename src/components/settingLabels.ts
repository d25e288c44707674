import type { PayFrequency } from '../domain/entities/payRules';
import type { FilingStatus } from '../domain/entities/taxSettings';
import { formatSpokenDuration } from '../domain/time/durationText';
import { SECONDS_PER_MINUTE } from '../domain/time/instant';
import type { Option } from '../ui';

export const FREQUENCY_LABELS: Record<PayFrequency, string> = {
  weekly: 'Every week',
  biweekly: 'Every 2 weeks',
  semimonthly: 'Twice a month',
  monthly: 'Every month',
};

export const FILING_STATUS_LABELS: Record<FilingStatus, string> = {
  single: 'Single',
  married_joint: 'Married, joint',
  head_household: 'Head of household',
};

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}

/** "1 hour before" or "No reminder" */
export function formatReminderLead(leadMinutes: number | null): string {
  return leadMinutes === null
    ? 'No reminder'
    : `${formatSpokenDuration(leadMinutes * SECONDS_PER_MINUTE)} before`;
}
