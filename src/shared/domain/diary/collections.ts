import type { z } from 'zod';
import { appointmentSchema, pendingBookingSchema } from './appointment';
import { doseSchema, medicationSchema } from './medication';
import { contactSchema, profileSchema } from './profile';
import { savedProviderSchema } from './savedProvider';
import { noteSchema } from './treatmentNote';
import { vaccinationSchema } from './vaccination';
import { readingSchema } from './vitalReading';

const schemas = {
  providers: savedProviderSchema,
  profiles: profileSchema,
  contacts: contactSchema,
  appointments: appointmentSchema,
  pendingBookings: pendingBookingSchema,
  medications: medicationSchema,
  vaccinations: vaccinationSchema,
  notes: noteSchema,
  readings: readingSchema,
  doses: doseSchema,
};

export type CollectionName = keyof typeof schemas;
export type ProfileCollectionName = Exclude<CollectionName, 'providers' | 'profiles'>;

type RecordTypes = { [Name in CollectionName]: z.output<(typeof schemas)[Name]> };
export type DiaryRecord<Name extends CollectionName = CollectionName> = RecordTypes[Name];

/** A record to save. Fields with a default are optional, and a missing `id` is generated. */
export type RecordInput<Name extends CollectionName> = Omit<
  z.input<(typeof schemas)[Name]>,
  'id'
> & { id?: string };

export type DiaryRecords = { [Name in CollectionName]: readonly DiaryRecord<Name>[] };

export const recordSchemas: { [Name in CollectionName]: z.ZodType<DiaryRecord<Name>> } = schemas;

export const COLLECTION_NAMES = Object.keys(schemas) as CollectionName[];

/** These grow without bound, so they load after the first screen is shown. */
export const HISTORY_COLLECTION_NAMES: CollectionName[] = ['readings', 'doses'];

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map(name => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}
