import { OptionRow, type OptionRowProps } from './OptionRow';
import { formatReminderLead } from './settingLabels';

const LEAD_MINUTE_CHOICES = [null, 15, 30, 60, 120, 720];

export function ReminderRow(props: Omit<OptionRowProps<number | null>, 'options'>) {
  const choices = [...new Set([...LEAD_MINUTE_CHOICES, props.value])];
  const options = choices.map(value => ({ value, label: formatReminderLead(value) }));
  return <OptionRow options={options} {...props} />;
}
