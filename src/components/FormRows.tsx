import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { PillInput, Row, TextArea, type RowProps } from '../ui';
import { NumberInput, type NumberInputProps } from './NumberInput';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, string>;
  placeholder?: string;
  /** The other fields whose errors depend on this one. */
  dependentNames?: FieldPath<Values>[];
}

/** `error` is one that spans several fields; the field's own error takes precedence. */
type LabelProps = Pick<RowProps, 'title' | 'hint' | 'icon' | 'error'>;

/** The props that connect a text input to its form field, and the field's error. */
export function useTextField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { control, name, dependentNames } = props;
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  const { ref, value, onChange, onBlur } = field;
  return {
    inputProps: { ref, value: value as string, onChangeText: onChange, onBlur },
    error: fieldState.error?.message,
  };
}

export function NumberRow<Values extends FieldValues>(
  props: FieldProps<Values> & LabelProps & Pick<NumberInputProps, 'unit'>,
) {
  const { title, hint, icon, unit, placeholder } = props;
  const { inputProps, error = props.error } = useTextField(props);
  return (
    <Row
      title={title}
      hint={hint}
      icon={icon}
      error={error}
      trailing={
        <NumberInput
          label={title}
          unit={unit}
          placeholder={placeholder}
          isInvalid={error !== undefined}
          {...inputProps}
        />
      }
    />
  );
}

export function NameRow<Values extends FieldValues>(props: FieldProps<Values>) {
  const { inputProps, error } = useTextField(props);
  return (
    <Row
      title="Name"
      error={error}
      trailing={
        <PillInput
          label="Name"
          placeholder={props.placeholder}
          autoCapitalize="sentences"
          isInvalid={error !== undefined}
          {...inputProps}
        />
      }
    />
  );
}

export function NoteArea<Values extends FieldValues>(
  props: FieldProps<Values> & { autoFocus?: boolean },
) {
  const { inputProps, error } = useTextField(props);
  return (
    <TextArea
      label="Note"
      placeholder="Anything to remember about this shift"
      autoFocus={props.autoFocus}
      error={error}
      {...inputProps}
    />
  );
}
