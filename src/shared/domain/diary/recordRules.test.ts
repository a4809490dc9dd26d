import { listInvalidFields } from '../../../../dev/testing/listInvalidFields';
import {
  buildMedication,
  buildProvider,
  buildVaccination,
} from '../../../../dev/testing/recordFactories';
import { isMedicationCurrent, medicationInputSchema } from './medication';
import { contactInputSchema, createProfileInputSchema } from './profile';
import { providerInputSchema } from './savedProvider';
import { createNoteInputSchema } from './treatmentNote';
import { createVaccinationInputSchema } from './vaccination';

const now = new Date(2027, 0, 11, 10, 0);

test.each([
  ['profile', 'birthDate', createProfileInputSchema, { name: 'Leo' }],
  ['vaccination', 'date', createVaccinationInputSchema, { vaccine: 'Tetanus' }],
  ['note', 'date', createNoteInputSchema, { text: 'Check-up' }],
])('a %s accepts today but not tomorrow as its %s', (_name, field, createSchema, input) => {
  const results = ['2027-01-11', '2027-01-12'].map(date =>
    listInvalidFields(createSchema(now), { ...input, [field]: date }),
  );

  expect(results).toEqual([[], [field]]);
});

test('rejects a next due date on the vaccination date', () => {
  const input = { ...buildVaccination(), date: '2026-05-01', nextDue: '2026-05-01' };

  expect(listInvalidFields(createVaccinationInputSchema(now), input)).toEqual(['nextDue']);
});

test.each([
  ['name', ' '],
  ['name', 'x'.repeat(201)],
  ['endDate', '2025-12-31'],
  ['endDate', '2026-02-30'],
  ['unitsPerDose', 0.3],
  ['unitsPerDose', 0],
  ['weekdays', []],
])('rejects a medication with an invalid %s', (field, value) => {
  const input = { ...buildMedication(), [field]: value };

  expect(listInvalidFields(medicationInputSchema, input)).toEqual([field]);
});

test('sorts dose times and removes duplicates', () => {
  const medication = buildMedication({ doseTimes: ['20:00', '08:00', '20:00'] });

  expect(medication.doseTimes).toEqual(['08:00', '20:00']);
});

test.each([
  [{ startDate: '2027-01-11', endDate: '2027-01-11' }, true],
  [{ startDate: '2027-01-12' }, false],
  [{ endDate: '2027-01-10' }, false],
  [{ active: false }, false],
])('a medication with %j is current: %p', (fields, expected) => {
  expect(isMedicationCurrent(buildMedication(fields), '2027-01-11')).toBe(expected);
});

test.each([
  ['+49 (0) 221 / 47 10-12', []],
  ['112', []],
  ['', ['phone']],
  ['ask Tom', ['phone']],
])('the contact phone %j has the invalid fields %j', (phone, expected) => {
  expect(listInvalidFields(contactInputSchema, { name: 'Tom', phone })).toEqual(expected);
});

test('rejects opening hours that cross midnight', () => {
  const input = { ...buildProvider(), hours: [{ weekday: 1, opens: '20:00', closes: '02:00' }] };

  expect(listInvalidFields(providerInputSchema, input)).toEqual(['hours.0.closes']);
});
