import { formatSpokenDuration } from '../domain/time/durationText';
import { SECONDS_PER_MINUTE } from '../domain/time/instant';
import { OptionRow, type OptionRowProps } from './OptionRow';

const LEAD_MINUTE_CHOICES = [null, 15, 30, 60, 120, 720];

/** "1 hour before" or "No reminder" */
export function formatReminderLead(leadMinutes: number | null): string {
  return leadMinutes === null
    ? 'No reminder'
    : `${formatSpokenDuration(leadMinutes * SECONDS_PER_MINUTE)} before`;
}

export function ReminderRow(props: Omit<OptionRowProps<number | null>, 'options'>) {
  const choices = [...new Set([...LEAD_MINUTE_CHOICES, props.value])];
  const options = choices.map(value => ({ value, label: formatReminderLead(value) }));
  return <OptionRow options={options} {...props} />;
}
