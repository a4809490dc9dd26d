import { z } from 'zod';
import { createIssueParams } from '../validationMessage';
import {
  calendarDateSchema,
  createNotFutureDateCheck,
  createOptionalTextSchema,
  createRequiredTextSchema,
  profileRecordFields,
  TEXT_LIMITS,
} from './fields';

export const vaccinationInputSchema = z
  .object({
    vaccine: createRequiredTextSchema(TEXT_LIMITS.line),
    date: calendarDateSchema,
    batch: createOptionalTextSchema(TEXT_LIMITS.short),
    nextDue: calendarDateSchema.nullable().default(null),
    isReminderEnabled: z.boolean().default(true),
  })
  .refine(({ date, nextDue }) => nextDue === null || nextDue > date, {
    path: ['nextDue'],
    params: createIssueParams('records.validation.nextDueAfterDate'),
  });

export function createVaccinationInputSchema(now: Date): typeof vaccinationInputSchema {
  return vaccinationInputSchema.check(createNotFutureDateCheck('date', now));
}

export const vaccinationSchema = vaccinationInputSchema.safeExtend(profileRecordFields);
export type Vaccination = z.output<typeof vaccinationSchema>;
