import { z } from 'zod';
import { getLocalDate, type CalendarDate } from '../calendarDate';
import { createIssueParams } from '../validationMessage';

export const TEXT_LIMITS = { short: 60, line: 200, paragraph: 2000, note: 10_000 } as const;

const UTC_INSTANT_PATTERN = /\.\d{3}Z$/;
const PHONE_PATTERN = /^\+?[\s()/.–-]*(\d[\s()/.–-]*){3,}$/;

export const idSchema = z.string().min(1).max(120);
export const calendarDateSchema = z.iso.date();
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const weekdaySchema = z.int().min(1).max(7);

/** Normalised to UTC with milliseconds, so that string order is time order. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .overwrite(text => (UTC_INSTANT_PATTERN.test(text) ? text : (new Date(text).toJSON() ?? text)));

export const phoneSchema = z
  .string()
  .trim()
  .max(TEXT_LIMITS.short)
  .refine(text => text === '' || PHONE_PATTERN.test(text), {
    params: createIssueParams('common.validation.phone'),
  });

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

export function createOptionalTextSchema(maxLength: number): z.ZodDefault<z.ZodString> {
  return z.string().trim().max(maxLength).default('');
}

export const profileRecordFields = { id: idSchema, profileId: idSchema };

/** `providerName` is the fallback for a `providerId` that is null or names a removed provider. */
export const providerReferenceFields = {
  providerId: idSchema.nullable().default(null),
  providerName: createOptionalTextSchema(TEXT_LIMITS.line),
};

/** For new input only: stored data stays valid when the device's clock is set back. */
export function createNotFutureDateCheck<Field extends string>(
  field: Field,
  now: Date,
): z.core.$ZodCheck<Record<Field, CalendarDate | null>> {
  return z.refine<Record<Field, CalendarDate | null>>(
    input => (input[field] ?? '') <= getLocalDate(now),
    { path: [field], params: createIssueParams('records.validation.futureDate') },
  );
}
