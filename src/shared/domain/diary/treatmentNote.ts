import { z } from 'zod';
import {
  calendarDateSchema,
  createNotFutureDateCheck,
  createRequiredTextSchema,
  profileRecordFields,
  providerReferenceFields,
  TEXT_LIMITS,
} from './fields';

const noteInputSchema = z.object({
  date: calendarDateSchema,
  text: createRequiredTextSchema(TEXT_LIMITS.note),
  ...providerReferenceFields,
});

export function createNoteInputSchema(now: Date): typeof noteInputSchema {
  return noteInputSchema.check(createNotFutureDateCheck('date', now));
}

export const noteSchema = noteInputSchema.extend(profileRecordFields);
export type TreatmentNote = z.output<typeof noteSchema>;
