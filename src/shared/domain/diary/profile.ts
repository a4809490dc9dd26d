import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  calendarDateSchema,
  createNotFutureDateCheck,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  phoneSchema,
  profileRecordFields,
  TEXT_LIMITS,
} from './fields';

export const BLOOD_TYPES = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'] as const;

const profileInputSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.line),
  birthDate: calendarDateSchema.nullable().default(null),
  bloodType: z.enum(BLOOD_TYPES).nullable().default(null),
  allergies: createOptionalTextSchema(TEXT_LIMITS.paragraph),
  conditions: createOptionalTextSchema(TEXT_LIMITS.paragraph),
});

export function createProfileInputSchema(now: Date): typeof profileInputSchema {
  return profileInputSchema.check(createNotFutureDateCheck('birthDate', now));
}

export const profileSchema = profileInputSchema.extend({
  id: idSchema,
  /** Empty in the default profile until the user enters a name. */
  name: z.string().trim().max(TEXT_LIMITS.line),
});
export type Profile = z.output<typeof profileSchema>;

/** For display only: the placeholder is not a patient's name. */
export function getProfileName(profile: Pick<Profile, 'name'>, t: TFunction): string {
  return profile.name || t('records.defaultProfileName');
}

export const contactInputSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.line),
  relation: createOptionalTextSchema(TEXT_LIMITS.short),
  phone: phoneSchema.min(1),
});

export const contactSchema = contactInputSchema.extend(profileRecordFields);
export type EmergencyContact = z.output<typeof contactSchema>;
