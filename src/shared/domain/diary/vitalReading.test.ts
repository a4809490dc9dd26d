import { listInvalidFields } from '../../../../dev/testing/listInvalidFields';
import { buildReading } from '../../../../dev/testing/recordFactories';
import { i18n } from '../../../locales/i18n';
import { convertReadingValue, createReadingInputSchema, readingSchema } from './vitalReading';

const now = new Date(2027, 0, 11, 10, 0);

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
