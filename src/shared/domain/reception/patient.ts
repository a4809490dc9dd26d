import { z } from 'zod';
import {
  calendarDateSchema,
  createNotFutureDateCheck,
  createRequiredTextSchema,
  phoneSchema,
} from '../diary/fields';
import type { Profile } from '../diary/profile';
import { createIssueParams } from '../validationMessage';

const MAX_NAME_LENGTH = 120;
const MAX_PHONE_LENGTH = 40;
const MIN_BIRTH_DATE = '1900-01-01';

const patientSchema = z.object({
  /** Stays on the device. Null until the user picks a profile. */
  profileId: z.string().nullable(),
  patientName: createRequiredTextSchema(MAX_NAME_LENGTH),
  patientBirthDate: calendarDateSchema
    .refine(date => date >= MIN_BIRTH_DATE, {
      params: createIssueParams('reception.patient.birthDateTooEarly'),
    })
    .nullable(),
  callbackPhone: phoneSchema.max(MAX_PHONE_LENGTH),
});

export type PatientInput = z.input<typeof patientSchema>;

export interface PatientDetails {
  patientName: string;
  patientBirthDate: string | null;
  callbackPhone: string | null;
}

export function createPatientSchema(now: Date): typeof patientSchema {
  return patientSchema.check(createNotFutureDateCheck('patientBirthDate', now));
}

/** The default profile has an empty name, so its placeholder is never prefilled. */
export function createPatientInput(profile: Profile | undefined): PatientInput {
  return {
    profileId: profile?.id ?? null,
    patientName: profile?.name ?? '',
    patientBirthDate: profile?.birthDate ?? null,
    callbackPhone: '',
  };
}

/** With several profiles nothing is prefilled until one is picked, so nobody is named by mistake. */
export function findInitialProfile(
  profiles: readonly Profile[],
  profileId?: string,
): Profile | undefined {
  return profiles.length === 1 ? profiles[0] : profiles.find(({ id }) => id === profileId);
}

/** Returns the fields that are sent to the practice. */
export function getPatientDetails(input: PatientInput): PatientDetails {
  return {
    patientName: input.patientName.trim(),
    patientBirthDate: input.patientBirthDate,
    // A number pasted from the phone's contacts can contain non-breaking spaces.
    callbackPhone: input.callbackPhone.replace(/\s/g, ' ').trim() || null,
  };
}

export type BookingInput = PatientInput & { profileId: string };

/** A booking needs a profile, because its appointment goes into that profile's diary. */
export function createBookingSchema(now: Date): z.ZodType<BookingInput, PatientInput> {
  return createPatientSchema(now).refine(
    (input): input is BookingInput => input.profileId !== null,
    { path: ['profileId'], params: createIssueParams('reception.patient.profileRequired') },
  );
}
