import { z } from 'zod';
import { END_OF_DAY } from '../practice/weeklyHours';
import { createIssueParams } from '../validationMessage';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  phoneSchema,
  TEXT_LIMITS,
  timeOfDaySchema,
  weekdaySchema,
} from './fields';

export const PROVIDER_KINDS = ['doctor', 'physio', 'insurer', 'selfhelp', 'other'] as const;
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

// prettier-ignore
export const FEDERAL_STATES = [
  'BW', 'BY', 'BE', 'BB', 'HB', 'HH', 'HE', 'MV', 'NI', 'NW', 'RP', 'SL', 'SN', 'ST', 'SH', 'TH',
] as const;

const MAX_EMAIL_LENGTH = 320;
const MAX_OPENING_HOUR_COUNT = 70;

const openingHourSchema = z
  .object({
    weekday: weekdaySchema,
    opens: timeOfDaySchema,
    closes: timeOfDaySchema.or(z.literal(END_OF_DAY)),
  })
  .refine(row => row.opens < row.closes, {
    path: ['closes'],
    params: createIssueParams('records.validation.closesAfterOpens'),
  });

const providerFieldsSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.line),
  kind: z.enum(PROVIDER_KINDS),
  specialty: createOptionalTextSchema(TEXT_LIMITS.line),
  phone: createOptionalTextSchema(TEXT_LIMITS.short),
  email: createOptionalTextSchema(MAX_EMAIL_LENGTH),
  street: createOptionalTextSchema(TEXT_LIMITS.line),
  postalCode: createOptionalTextSchema(TEXT_LIMITS.short),
  town: createOptionalTextSchema(TEXT_LIMITS.line),
  state: z.enum(FEDERAL_STATES).nullable().default(null),
  /** Empty if the hours are unknown. */
  hours: z.array(openingHourSchema).max(MAX_OPENING_HOUR_COUNT).default([]),
  notes: createOptionalTextSchema(TEXT_LIMITS.paragraph),
});

/** Typed contact details are checked for their format; those copied from the directory are not. */
export const providerInputSchema = providerFieldsSchema.extend({
  phone: phoneSchema,
  email: z
    .string()
    .trim()
    .max(MAX_EMAIL_LENGTH)
    .refine(text => text === '' || z.regexes.unicodeEmail.test(text), {
      params: createIssueParams('common.validation.email'),
    }),
});

export const savedProviderSchema = providerFieldsSchema.extend({
  id: idSchema,
  /** Null for a manual provider. A linked provider's fields are the fallback for the cache. */
  practiceId: idSchema.nullable().default(null),
  sortOrder: z.int(),
});
export type SavedProvider = z.output<typeof savedProviderSchema>;
