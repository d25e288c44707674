import { z } from 'zod';
import { allowBlank, amountField } from '../../../domain/input/fieldSchemas';

const lineField = allowBlank(amountField, null);

export const paystubFormSchema = z.object({
  gross: lineField,
  federal: lineField,
  state: lineField,
  socialSecurity: lineField,
  medicare: lineField,
  net: lineField,
});

export type PaystubFormInput = z.input<typeof paystubFormSchema>;

export const BLANK_PAYSTUB_INPUT: PaystubFormInput = {
  gross: '',
  federal: '',
  state: '',
  socialSecurity: '',
  medicare: '',
  net: '',
};
