import { z } from 'zod';
import { allowBlank, amountField } from '../../../domain/input/fieldSchemas';
import { PAYSTUB_LINES } from '../../../domain/tax/paystubLines';

const lineField = allowBlank(amountField, null);

export const paystubFormSchema = z.record(z.enum(PAYSTUB_LINES), lineField);

/** Counts an invalid line as blank, so that the other lines keep their comparison. */
export const lenientPaystubSchema = z.record(z.enum(PAYSTUB_LINES), lineField.catch(null));

export type PaystubFormInput = z.input<typeof paystubFormSchema>;

export const BLANK_PAYSTUB_INPUT: PaystubFormInput = {
  gross: '',
  federal: '',
  state: '',
  socialSecurity: '',
  medicare: '',
  net: '',
};
