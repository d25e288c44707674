import { z } from 'zod';
import { amountSchema, idSchema, nameSchema } from './limits';

export const preTaxDeductionSchema = z.object({
  id: idSchema,
  name: nameSchema,
  amountPerCheck: amountSchema,
  reducesFica: z.boolean(),
});

export type PreTaxDeduction = z.infer<typeof preTaxDeductionSchema>;
