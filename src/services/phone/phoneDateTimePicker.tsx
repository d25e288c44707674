import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../ui';
import type { DateTimePickerService, PickerRequest } from '../dateTimePickerService';
import { createSheetPickerService, type PickerControlProps } from '../sheetPickerService';

/** In UTC, a `Date` holds the wall-clock value exactly, whichever zone Hermes has cached. */
const PICKER_TIME_ZONE = 'UTC';
const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function parseValue(value: string, { mode }: PickerRequest): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(date: Date, { mode }: PickerRequest): string {
  return moment.utc(date).format(FORMATS[mode]);
}

function uses24HourClock(request: PickerRequest): boolean {
  return request.mode === 'time' && request.uses24HourClock;
}

function openAndroidDialog(request: PickerRequest): Promise<string | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode: request.mode,
      value: parseValue(request.value, request),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock(request),
      onValueChange: (_event, date) => resolve(formatValue(date, request)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

function IosSpinner({ request, value, onChange }: PickerControlProps) {
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      mode={request.mode}
      display="spinner"
      value={parseValue(value, request)}
      timeZoneName={PICKER_TIME_ZONE}
      // UIDatePicker takes its hour format from the locale.
      locale={uses24HourClock(request) ? 'en_GB' : 'en_US'}
      textColor={colors.text}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(formatValue(date, request))}
      style={styles.spinner}
    />
  );
}

export function createPhoneDateTimePicker(): DateTimePickerService {
  return Platform.OS === 'android'
    ? { pickValue: openAndroidDialog }
    : createSheetPickerService(IosSpinner);
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center', maxWidth: '100%' },
});
