import { z } from 'zod';
import type { PracticeProfile } from '../../../services/api/generated/api.schemas';
import { createOptionalTextSchema, createRequiredTextSchema, phoneSchema } from '../diary/fields';
import { FEDERAL_STATES, PROVIDER_KINDS, providerInputSchema } from '../diary/savedProvider';
import { createIssueParams } from '../validationMessage';

export const PRACTICE_FEATURES = [
  'requests',
  'booking',
  'forms',
  'waitingRoom',
  'feedback',
] as const;
export type PracticeFeature = (typeof PRACTICE_FEATURES)[number];

export const MAX_PROFILE_TEXT_LENGTH = 4000;
export const MAX_CONTACT_COUNT = 30;
const MAX_LINE_LENGTH = 120;

const practicePhoneSchema = phoneSchema.max(40);

// The bounds are Germany's, which also catches swapped coordinates.
function createCoordinateSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => Number(text.replace(',', '.')))
    .refine(value => minimum <= value && value <= maximum, {
      params: createIssueParams('console.validation.coordinate', { minimum, maximum }),
    });
}

export const practiceProfileSchema = z
  .object({
    name: createRequiredTextSchema(160),
    kind: z.enum(PROVIDER_KINDS),
    specialty: createOptionalTextSchema(MAX_LINE_LENGTH),
    phone: practicePhoneSchema,
    email: providerInputSchema.shape.email.max(254),
    onCallPhone: practicePhoneSchema,
    street: createOptionalTextSchema(MAX_LINE_LENGTH),
    postalCode: z
      .string()
      .trim()
      .refine(text => /^(\d{5})?$/.test(text), {
        params: createIssueParams('console.validation.postalCode'),
      }),
    town: createRequiredTextSchema(80),
    state: z.enum(FEDERAL_STATES),
    lat: createCoordinateSchema(47, 56),
    lng: createCoordinateSchema(5, 16),
    services: createOptionalTextSchema(MAX_PROFILE_TEXT_LENGTH),
    notes: createOptionalTextSchema(MAX_PROFILE_TEXT_LENGTH),
    requests: z.boolean(),
    booking: z.boolean(),
    forms: z.boolean(),
    waitingRoom: z.boolean(),
    feedback: z.boolean(),
  })
  .transform(({ requests, booking, forms, waitingRoom, feedback, ...fields }) => ({
    ...fields,
    features: { requests, booking, forms, waitingRoom, feedback },
  }));

export type ProfileValues = z.input<typeof practiceProfileSchema>;
export type ProfileUpdate = z.output<typeof practiceProfileSchema>;

/** The switches are top-level fields, so that a merge treats each one separately. */
export function getProfileValues(profile: PracticeProfile): ProfileValues {
  const { name, kind, specialty, phone, email, street, postalCode, town, state } = profile;
  return {
    name,
    kind,
    specialty,
    phone,
    email,
    onCallPhone: profile.onCallPhone ?? '',
    street,
    postalCode,
    town,
    state,
    lat: String(profile.lat),
    lng: String(profile.lng),
    services: profile.services,
    notes: profile.notes,
    ...profile.features,
  };
}

export const contactsSchema = z.object({
  contacts: z.array(
    z.object({
      name: createRequiredTextSchema(MAX_LINE_LENGTH),
      role: createOptionalTextSchema(MAX_LINE_LENGTH),
      phone: practicePhoneSchema,
    }),
  ),
});

type ContactsValues = z.input<typeof contactsSchema>;

export function getContactsValues({ contacts }: PracticeProfile): ContactsValues {
  return {
    contacts: contacts.map(({ name, role, phone }) => ({ name, role, phone: phone ?? '' })),
  };
}
