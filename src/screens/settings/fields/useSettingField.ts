import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ERROR_TEXTS } from '../../../domain/errorText';
import type { FieldSchema } from '../../../domain/input/fieldSchemas';
import type { Result } from '../../../domain/result';

export interface SettingFieldOptions<Value> {
  schema: FieldSchema<Value>;
  /** The stored value. */
  value: Value;
  formatValue: (value: Value) => string;
  onSave: (value: Value) => Promise<Result>;
}

/** A text field that saves each valid value as it is typed. */
export function useSettingField<Value>(options: SettingFieldOptions<Value>) {
  const { schema, value, formatValue, onSave } = options;
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const [isEditing, setIsEditing] = useState(false);
  const [pendingSaveCount, setPendingSaveCount] = useState(0);
  const valueBeforeEditing = useRef(value);

  // The stored value replaces the typed text once something else, such as Undo, has changed it.
  const showsTypedText =
    isEditing &&
    (fieldState.invalid || pendingSaveCount > 0 || schema.safeParse(field.value).data === value);

  async function saveText(text: string) {
    if (!showsTypedText) {
      valueBeforeEditing.current = value;
    }
    setIsEditing(true);
    setPendingSaveCount(count => count + 1);
    form.setValue('text', text);
    await form.trigger();

    // On the way to an invalid "200", the valid "20" was saved; it must not stay in effect.
    const parsed = schema.safeParse(text);
    const result = await onSave(parsed.success ? parsed.data : valueBeforeEditing.current);
    if (parsed.success && !result.ok) {
      form.setError('text', { message: ERROR_TEXTS.writeFailed });
    }
    setPendingSaveCount(count => count - 1);
  }

  return {
    error: fieldState.error?.message,
    inputProps: {
      value: showsTypedText ? field.value : formatValue(value),
      isInvalid: fieldState.invalid,
      onChangeText: saveText,
      onBlur: () => setIsEditing(fieldState.invalid),
    },
  };
}
