import { listInvalidFields } from '../../../../dev/testing/listInvalidFields';
import { buildProfile } from '../../../../dev/testing/recordFactories';
import { createBookingSchema, createPatientInput, findInitialProfile } from './patient';
import { createRequestSchema, getRequestContent, isRecentlyAnswered } from './request';

const NOW = new Date('2027-01-11T10:24:00+01:00');

function buildInput(fields = {}) {
  return {
    ...createPatientInput(buildProfile()),
    type: 'prescription',
    medications: ['Ramipril 2,5 mg'],
    typedMedication: '',
    text: '',
    ...fields,
  };
}

test.each([
  ['a prescription without a message', {}, []],
  ['a typed medication alone', { medications: [], typedMedication: 'Ibuprofen' }, []],
  ['a message of 1000 characters', { text: 'x'.repeat(1000) }, []],
  ['a message of 1001 characters', { text: 'x'.repeat(1001) }, ['text']],
  ['no medication', { medications: [], typedMedication: ' ' }, ['typedMedication']],
  ['too many medications', { medications: Array(99).fill('Ramipril 5 mg') }, ['typedMedication']],
  ['a referral without a message', { type: 'referral', text: ' ' }, ['text']],
  ['no name and no message', { type: 'referral', patientName: '' }, ['patientName', 'text']],
  ['a future birth date', { patientBirthDate: '2027-01-12' }, ['patientBirthDate']],
  ['a birth date before 1900', { patientBirthDate: '1084-03-12' }, ['patientBirthDate']],
  ['letters as the phone number', { callbackPhone: 'mornings' }, ['callbackPhone']],
])('validates %s', (_description, fields, expectedFields) => {
  expect(listInvalidFields(createRequestSchema(NOW), buildInput(fields))).toEqual(expectedFields);
});

test('medications that were ticked before switching to a referral are not sent', () => {
  expect(getRequestContent(buildInput({ type: 'referral' })).medicationName).toBeNull();
});

test('a non-breaking space in a pasted phone number is sent as a space', () => {
  const input = buildInput({ callbackPhone: '0221\u00a0123456' });

  expect(getRequestContent(input).callbackPhone).toBe('0221 123456');
});

test('the default profile prefills no name', () => {
  expect(createPatientInput(buildProfile({ name: '' })).patientName).toBe('');
});

test('of several profiles none is preselected', () => {
  expect(findInitialProfile([buildProfile(), buildProfile()])).toBeUndefined();
});

test('a booking needs a profile', () => {
  const input = buildInput({ profileId: null });

  expect(listInvalidFields(createBookingSchema(NOW), input)).toEqual(['profileId']);
});

test.each([
  ['declined', '2027-01-05T12:00:00Z', true],
  ['done', '2027-01-03T12:00:00Z', false],
  ['withdrawn', '2027-01-11T08:00:00Z', false],
])('a request %s at %s is recently answered: %s', (status, updatedAt, expected) => {
  expect(isRecentlyAnswered({ status, updatedAt }, NOW)).toBe(expected);
});
