import {
  BUDGET_EXTRAS,
  bookingFormSchema,
  MAX_TRIP_DAYS,
  NATIONALITIES,
  rupeesField,
} from '@goreto/core';
import * as z from 'zod';

const extraSchema = z
  .object({
    amount: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(rupeesField),
    basis: z.enum(['person', 'group']),
  })
  .transform(({ amount, basis }) => ({ amountPaisa: amount, basis }));

export const budgetFormSchema = z.object({
  travellers: bookingFormSchema.shape.travellers,
  days: z.int('days_out_of_range').min(1).max(MAX_TRIP_DAYS),
  nationality: z.enum(NATIONALITIES),
  extras: z.record(z.enum(BUDGET_EXTRAS), extraSchema),
});

export type BudgetFormValues = z.input<typeof budgetFormSchema>;
