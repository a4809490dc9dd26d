import { listInvalidFields } from '../../../../dev/testing/listInvalidFields';
import { buildReading } from '../../../../dev/testing/recordFactories';
import { createFormatter } from '../../../locales/formatter';
import { convertReadingToFormValues, createReadingFormSchema } from './readingForm';

const schema = createReadingFormSchema(new Date('2027-01-11T10:00:00+01:00'));
const takenAt = '2027-01-11T08:00:00.000Z';
const weight = { type: 'weight', unit: 'kg', value1: '70', value2: '', takenAt };

test.each([
  ['93,5', 93.5],
  ['9,5', 9.5],
])('saves the weight "%s" as %d', (value1, expected) => {
  expect(schema.parse({ ...weight, value1 })).toEqual({
    ...weight,
    value1: expected,
    value2: null,
  });
});

test.each([
  { type: 'glucose', unit: 'mmol/L', value1: 5.6 },
  { type: 'weight', unit: 'kg', value1: 70.30681735 },
])('editing only the time keeps $value1 $unit', fields => {
  const values = convertReadingToFormValues(buildReading(fields), createFormatter('de'));

  expect(schema.parse({ ...values, takenAt })).toMatchObject({ ...fields, takenAt });
});

test('refuses a reading dated later today', () => {
  expect(listInvalidFields(schema, { ...weight, takenAt: '2027-01-11T17:00:00Z' })).toEqual([
    'takenAt',
  ]);
});

test('refuses an empty value', () => {
  expect(listInvalidFields(schema, { ...weight, value1: '' })).toEqual(['value1']);
});

test('refuses a blood pressure without its diastolic value', () => {
  expect(listInvalidFields(schema, { ...weight, type: 'bp', unit: 'mmHg' })).toEqual(['value2']);
});
