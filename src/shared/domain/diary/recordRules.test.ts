import {
  buildMedication,
  buildProvider,
  buildReading,
  buildVaccination,
} from '../../../../dev/testing/recordFactories';
import { i18n } from '../../../locales/i18n';
import { isMedicationCurrent, medicationInputSchema } from './medication';
import { contactInputSchema, createProfileInputSchema } from './profile';
import { providerInputSchema } from './savedProvider';
import { createNoteInputSchema } from './treatmentNote';
import { createVaccinationInputSchema } from './vaccination';
import { convertReadingValue, createReadingInputSchema, readingSchema } from './vitalReading';

const now = new Date(2027, 0, 11, 10, 0);

function listInvalidFields(schema, input) {
  return schema.safeParse(input).error?.issues.map(issue => issue.path.join('.')) ?? [];
}

function validateReading(fields) {
  return listInvalidFields(createReadingInputSchema(now), { ...buildReading(), ...fields });
}

function getReadingMessage(fields, lng) {
  const [{ params }] = readingSchema.safeParse({ ...buildReading(), ...fields }).error.issues;
  return i18n.t(params.messageKey, { ...params.values, lng });
}

describe.each([
  ['pulse', 'bpm', 20, 250],
  ['weight', 'kg', 1, 400],
  ['glucose', 'mg/dL', 20, 600],
  ['glucose', 'mmol/L', 1.1, 33.3],
  ['temp', '°C', 30, 45],
])('a %s reading in %s', (type, unit, min, max) => {
  test.each([min, max])('accepts the limit %d', value1 => {
    expect(validateReading({ type, unit, value1 })).toEqual([]);
  });

  test.each([min - 0.1, max + 0.1])('rejects %d', value1 => {
    expect(validateReading({ type, unit, value1 })).toEqual(['value1']);
  });
});

test.each([
  [260, 160, []],
  [50, 30, []],
  [300, 90, ['value1']],
  [200, 161, ['value2']],
  [120, null, ['value2']],
  [90, 90, ['value2']],
])('blood pressure %p/%p has the invalid fields %j', (value1, value2, expected) => {
  expect(validateReading({ type: 'bp', unit: 'mmHg', value1, value2 })).toEqual(expected);
});

test('the range message names the allowed range', () => {
  expect(getReadingMessage({ type: 'bp', unit: 'mmHg', value1: 300, value2: 90 }, 'en')).toBe(
    'Systolic must be between 50 and 260 mmHg.',
  );
});

test('the German range message has decimal commas', () => {
  expect(getReadingMessage({ type: 'glucose', unit: 'mmol/L', value1: 90 }, 'de')).toBe(
    'Der Blutzucker muss zwischen 1,1 und 33,3 mmol/L liegen.',
  );
});

test('rejects the unit of another type', () => {
  expect(validateReading({ type: 'pulse', unit: 'kg' })).toEqual(['unit']);
});

test('rejects a reading dated later today', () => {
  const takenAt = new Date(2027, 0, 11, 18, 0).toISOString();

  expect(validateReading({ takenAt })).toEqual(['takenAt']);
});

test('accepts a reading within the current minute', () => {
  const takenAt = new Date(2027, 0, 11, 10, 0, 40).toISOString();

  expect(validateReading({ takenAt })).toEqual([]);
});

test('accepts a stored reading that is in the future', () => {
  const reading = { ...buildReading(), takenAt: '2099-01-01T00:00:00.000Z' };

  expect(listInvalidFields(readingSchema, reading)).toEqual([]);
});

test('normalises an instant to UTC', () => {
  expect(buildReading({ takenAt: '2027-01-03T07:15:00+01:00' }).takenAt).toBe(
    '2027-01-03T06:15:00.000Z',
  );
});

test('converts glucose to the display unit', () => {
  expect(
    convertReadingValue({ type: 'glucose', unit: 'mmol/L', value1: 5.6 }, 'mg/dL'),
  ).toBeCloseTo(100.9, 1);
});

test.each([
  ['birthDate', createProfileInputSchema, { name: 'Leo' }],
  ['date', createVaccinationInputSchema, { vaccine: 'Tetanus' }],
  ['date', createNoteInputSchema, { text: 'Check-up' }],
])('accepts today but not tomorrow as %s', (field, createSchema, input) => {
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
