import { z } from 'zod';
import {
  MAX_AMOUNT_CENTS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PERCENT,
  MAX_RATE_CENTS,
  MAX_SHIFT_MINUTES,
} from '../entities/limits';
import type { Cents } from '../money/cents';
import { formatMoney } from '../money/moneyText';
import { groupThousands } from '../numberText';
import { parseHundredths } from './parseHundredths';

/** Turns a form field's text into its stored value, or into the message shown beside the field. */
export type FieldSchema<Value> = z.ZodType<Value, string>;

function createHundredthsField(formatMessage: string) {
  return z.string().transform(parseHundredths).pipe(z.number(formatMessage));
}

function createMoneyField(minCents: Cents, maxCents: Cents): FieldSchema<Cents> {
  return createHundredthsField('Enter an amount like 18.50.').refine(
    cents => cents >= minCents && cents <= maxCents,
    `Enter an amount from ${formatMoney(minCents)} to ${formatMoney(maxCents)}.`,
  );
}

/** A number with up to two decimals. */
export function createDecimalField(min: number, max: number): FieldSchema<number> {
  const message = `Enter a number from ${min} to ${groupThousands(max)}, with two decimals at most.`;
  return createHundredthsField(message)
    .transform(hundredths => hundredths / 100)
    .refine(value => value >= min && value <= max, message);
}

export function createIntegerField(min: number, max: number): FieldSchema<number> {
  const message = `Enter a whole number from ${min} to ${groupThousands(max)}.`;
  return createHundredthsField(message)
    .transform(hundredths => hundredths / 100)
    .refine(value => Number.isInteger(value) && value >= min && value <= max, message);
}

/** A sign alone is what remains when the digits of a negative amount are deleted. */
const BLANK_PATTERN = /^[\s-]*$/;

/** Makes `field` optional: blank text gives `blankValue`. */
export function allowBlank<Value, Blank extends Value | null>(
  field: FieldSchema<Value>,
  blankValue: Blank,
): FieldSchema<Value | Blank> {
  return z
    .string()
    .transform(text => (BLANK_PATTERN.test(text) ? null : text))
    .pipe(field.nullable())
    .transform(value => value ?? blankValue);
}

export const rateField = createMoneyField(1, MAX_RATE_CENTS);
export const amountField = createMoneyField(0, MAX_AMOUNT_CENTS);
export const signedAmountField = createMoneyField(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS);
export const amountOrZeroField = allowBlank(amountField, 0);
export const percentOrZeroField = allowBlank(createDecimalField(0, MAX_PERCENT), 0);
export const breakMinutesField = allowBlank(createIntegerField(0, MAX_SHIFT_MINUTES), 0);

export const nameField = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters at most.`);

export const noteField = z
  .string()
  .max(MAX_NOTE_LENGTH, `Use ${groupThousands(MAX_NOTE_LENGTH)} characters at most.`);
