import { createAbsenceSchema } from './absenceSchema';
import { formUploadSchema, MAX_FORM_FILE_BYTES } from './contentSchemas';
import { createDateRangeSchema } from './dateRange';
import { practiceProfileSchema } from './profileSchema';
import { createSlotRangeSchema, DEFAULT_TIME_WINDOW, isInSlotRange } from './slotSchemas';

const TODAY = '2027-01-11';

function getFirstMessageKey(schema, input) {
  return schema.safeParse(input).error?.issues[0].params.messageKey;
}

test.each([
  ['2027-01-11', '2027-01-11', undefined],
  ['2027-01-04', '2027-01-12', undefined],
  ['2027-01-13', '2027-01-12', 'errors.codes.end_before_start'],
  ['2027-01-04', '2027-01-08', 'console.validation.pastDate'],
  ['2027-01-12', '2207-01-12', 'console.validation.year'],
])('the date range %s to %s gives the message %s', (from, to, expected) => {
  expect(getFirstMessageKey(createDateRangeSchema(TODAY), { from, to })).toBe(expected);
});

describe('absence', () => {
  const schema = createAbsenceSchema('own-id', TODAY);
  const values = { from: TODAY, to: TODAY, reason: 'illness', coverText: 'Dr. Roth' };

  test('a practice cannot cover for itself', () => {
    const cover = { id: 'own-id', name: 'Praxis Roth' };

    expect(getFirstMessageKey(schema, { ...values, cover })).toBe('errors.codes.cover_is_self');
  });

  test('a covering practice replaces the typed cover', () => {
    const input = schema.parse({ ...values, cover: { id: 'other-id', name: 'Praxis Nord' } });

    expect(input).toMatchObject({ coverPracticeId: 'other-id', coverText: null });
  });
});

describe('slot range', () => {
  const schema = createSlotRangeSchema(TODAY);
  const times = { isAllDay: false, startTime: '15:00', endTime: '09:00' };

  test('a whole day with a clock change ends at the next German midnight', () => {
    const day = '2027-10-31';

    const range = schema.parse({ from: day, to: day, times: DEFAULT_TIME_WINDOW, label: null });

    expect(range).toMatchObject({
      from: '2027-10-30T22:00:00.000Z',
      to: '2027-10-31T23:00:00.000Z',
    });
  });

  test.each([
    [TODAY, 'errors.codes.end_before_start'],
    ['2027-01-12', undefined],
  ])('15:00 today to 09:00 on %s gives the message %s', (to, expected) => {
    expect(getFirstMessageKey(schema, { from: TODAY, to, times, label: null })).toBe(expected);
  });

  test.each([
    ['2027-01-11T15:00:00+01:00', null, true],
    ['2027-01-12T09:00:00+01:00', null, false],
    ['2027-01-11T16:00:00+01:00', 'Dr. Roth', true],
    ['2027-01-11T16:00:00+01:00', '', false],
  ])("Dr. Roth's booking at %s is in the range for label %j: %s", (start, label, expected) => {
    const range = schema.parse({ from: TODAY, to: '2027-01-12', times, label });

    expect(isInSlotRange({ start, label: 'Dr. Roth' }, range)).toBe(expected);
  });
});

test.each([
  [MAX_FORM_FILE_BYTES, undefined],
  [MAX_FORM_FILE_BYTES + 1, 'errors.codes.file_too_large'],
])('a file of %i bytes gives the message %s', (sizeBytes, expected) => {
  const file = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes };

  expect(getFirstMessageKey(formUploadSchema, { title: 'Anamnese', file })).toBe(expected);
});

test.each([
  ['50,9413', 50.9413],
  [' 50.9413 ', 50.9413],
  ['6.9583', undefined],
  ['', undefined],
  ['north', undefined],
])('the latitude %j is read as %s', (text, expected) => {
  expect(practiceProfileSchema.in.shape.lat.safeParse(text).data).toBe(expected);
});
