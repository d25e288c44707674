import {
  FILING_STATUS_LABELS,
  formatReminderLead,
  FREQUENCY_LABELS,
} from '../../components/settingLabels';
import type { TaxSettings } from '../../domain/entities/taxSettings';
import { formatDateWithYear } from '../../domain/time/timeText';
import { getLocalDate } from '../../domain/time/zonedTime';
import type { AppState } from '../../store/appState';
import { selectNotificationPermission } from '../../store/selectors/notificationSelectors';

export function describePayRules({ payRules }: AppState): string {
  const { frequency, otDailyHours, otWeeklyHours, nightStart } = payRules;
  const dailyText = otDailyHours === null ? '' : `${otDailyHours}h a day or `;
  return [
    FREQUENCY_LABELS[frequency],
    `Overtime after ${dailyText}${otWeeklyHours}h`,
    nightStart !== null && 'Night pay',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "SS on", "Colorado off" and, when set, the other state's percentage. */
export function listPayrollRuleLabels(taxSettings: TaxSettings): string[] {
  const { socialSecurityOn, coloradoOn, otherStatePercent } = taxSettings;
  return [
    socialSecurityOn ? 'SS on' : 'SS off',
    coloradoOn ? 'Colorado on' : 'Colorado off',
    ...(otherStatePercent > 0 ? [`${otherStatePercent}% state`] : []),
  ];
}

export function describeTaxSettings({ taxSettings }: AppState): string {
  return [
    FILING_STATUS_LABELS[taxSettings.filingStatus],
    ...listPayrollRuleLabels(taxSettings),
  ].join(' · ');
}

export function describeReminders(state: AppState): string {
  const reminderText =
    selectNotificationPermission(state) === 'granted'
      ? formatReminderLead(state.preferences.defaultReminderLeadMinutes)
      : 'Reminders off';
  return `${reminderText} · Voice, widgets, export`;
}

export function describeLastBackup({ deviceState: { lastBackupAt }, timeZone }: AppState): string {
  return lastBackupAt === null
    ? 'No backup yet'
    : `Last backup ${formatDateWithYear(getLocalDate(lastBackupAt, timeZone))}`;
}
