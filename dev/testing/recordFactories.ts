import { createId } from '../../src/shared/domain/createId';
import {
  recordSchemas,
  type CollectionName,
  type DiaryRecord,
  type RecordInput,
} from '../../src/shared/domain/diary/collections';

type RecordFactory<Name extends CollectionName> = (
  fields?: Partial<RecordInput<Name>>,
) => DiaryRecord<Name>;

/** The `profileId` of built records unless a test passes another. */
export const TEST_PROFILE_ID = 'test-profile';

const profileId = TEST_PROFILE_ID;

function createFactory<Name extends CollectionName>(
  name: Name,
  defaults: RecordInput<Name>,
): RecordFactory<Name> {
  return fields => recordSchemas[name].parse({ id: createId(), ...defaults, ...fields });
}

export const buildProvider = createFactory('providers', {
  name: 'Praxis Dr. Brandt',
  kind: 'doctor',
  sortOrder: 0,
});

export const buildProfile = createFactory('profiles', { name: 'Anna Weber' });

export const buildContact = createFactory('contacts', {
  profileId,
  name: 'Tom Weber',
  phone: '0171 3920012',
});

export const buildAppointment = createFactory('appointments', {
  profileId,
  title: 'Check-up',
  start: '2027-01-14T08:30:00Z',
});

export const buildPendingBooking = createFactory('pendingBookings', {
  profileId,
  practiceId: 'test-practice',
  slotId: 'test-slot',
  start: '2027-01-14T08:30:00Z',
  minutes: 15,
  createdAt: '2027-01-10T09:00:00Z',
});

export const buildMedication = createFactory('medications', {
  profileId,
  name: 'Ramipril',
  dose: '5 mg',
  startDate: '2026-01-01',
});

export const buildDose = createFactory('doses', {
  profileId,
  medicationId: 'test-medication',
  date: '2027-01-09',
  time: '08:00',
  status: 'taken',
  recordedAt: '2027-01-09T07:05:00Z',
});

export const buildVaccination = createFactory('vaccinations', {
  profileId,
  vaccine: 'Tetanus',
  date: '2017-03-20',
});

export const buildNote = createFactory('notes', {
  profileId,
  date: '2026-12-03',
  text: 'Blood test without findings.',
});

export const buildReading = createFactory('readings', {
  profileId,
  type: 'weight',
  value1: 70,
  unit: 'kg',
  takenAt: '2027-01-09T06:40:00Z',
});
