import { createSheetPickerService } from '../../src/services/sheetPickerService';

function PickerInput({ request, onChange }) {
  return (
    <input
      className="picker-input"
      type={request.mode}
      max={request.mode === 'date' ? '9999-12-31' : undefined}
      aria-label={request.title}
      defaultValue={request.value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

/** The iOS picker's sheet, with the browser's input in place of the spinner. */
export function createFakeDateTimePicker() {
  return createSheetPickerService(PickerInput);
}
