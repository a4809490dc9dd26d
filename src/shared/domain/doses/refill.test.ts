import { buildMedication } from '../../../../dev/testing/recordFactories';
import { getRefill, listMedicationIdsToRequest } from './refill';

const TODAY = '2027-01-11';
// Runs out on 10 February.
const medication = buildMedication({
  doseTimes: ['20:00'],
  stock: { units: 30, countedAt: '2027-01-11T12:00:00+01:00' },
});

test('the warning starts seven days before the stock runs out', () => {
  expect(getRefill(medication, [], TODAY)).toMatchObject({
    runOutDate: '2027-02-10',
    warningDate: '2027-02-03',
    absence: null,
  });
});

test.each([
  ['covers the run-out date', { from: '2027-02-01', to: '2027-02-12' }, '2027-01-25'],
  ['ends just before it', { from: '2027-01-30', to: '2027-02-08' }, '2027-01-23'],
])('an absence that %s moves the warning ahead of itself', (_name, absence, warningDate) => {
  expect(getRefill(medication, [absence], TODAY)).toMatchObject({ warningDate, absence });
});

test('adjacent absences count as one', () => {
  const absences = [
    { from: '2027-02-01', to: '2027-02-12' },
    { from: '2027-01-25', to: '2027-01-31' },
  ];

  expect(getRefill(medication, absences, TODAY).absence).toEqual({
    from: '2027-01-25',
    to: '2027-02-12',
  });
});

test.each([
  { from: '2027-01-18', to: '2027-01-22' },
  { from: '2027-02-11', to: '2027-02-20' },
])('an absence from $from to $to leaves time to order', absence => {
  expect(getRefill(medication, [absence], TODAY).absence).toBeNull();
});

test('a medication without a stock needs no refill', () => {
  expect(getRefill({ ...medication, stock: null }, [], TODAY)).toBeNull();
});

test.each([
  ['2026-12-28T09:00:00Z', '2026-12-28'],
  ['2026-12-27T09:00:00Z', null],
])('a request sent at %s gives the request date %s', (refillRequestedAt, expected) => {
  expect(getRefill({ ...medication, refillRequestedAt }, [], TODAY).requestDate).toBe(expected);
});

describe('a request for one medication', () => {
  function listIdsWithOther(fields) {
    const stock = { ...medication.stock, units: 3 };
    const other = { ...medication, id: 'other', stock, ...fields };
    return listMedicationIdsToRequest(medication, [getRefill(other, [], TODAY)], TODAY);
  }

  test('includes another that is due', () => {
    expect(listIdsWithOther({})).toEqual([medication.id, 'other']);
  });

  test.each([
    ['is not due', { stock: medication.stock }],
    ['is already requested', { refillRequestedAt: '2027-01-10T09:00:00Z' }],
    ['has another prescriber', { providerId: 'cardiologist' }],
    ['belongs to another profile', { profileId: 'leo' }],
  ])('leaves out one that %s', (_name, fields) => {
    expect(listIdsWithOther(fields)).toEqual([medication.id]);
  });
});
