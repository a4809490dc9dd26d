import fc from 'fast-check';
import { buildMedication } from '../../../../dev/testing/recordFactories';
import { addDays, getLocalInstant } from '../calendarDate';
import { listDosesOnDate } from './doseSchedule';
import { addToStock, getRemainingUnits, getRunOutDate } from './stock';

// A Monday.
const COUNTED_AT = '2027-01-11T12:00:00+01:00';

function buildStockedMedication(units, fields) {
  const stock = { units, countedAt: COUNTED_AT };
  return buildMedication({ doseTimes: ['08:00', '20:00'], stock, ...fields });
}

test('doses before the count are not subtracted', () => {
  const remaining = getRemainingUnits(buildStockedMedication(10), new Date('2027-01-12T09:00:00'));

  expect(remaining).toBe(8);
});

test('the remaining stock stops at zero', () => {
  expect(getRemainingUnits(buildStockedMedication(3), new Date('2027-06-01T09:00:00'))).toBe(0);
});

test.each([
  ['two doses a day', 10, {}, '2027-01-16'],
  ['half tablets', 2, { unitsPerDose: 0.5 }, '2027-01-13'],
  ['a remainder below one dose', 3, { unitsPerDose: 2 }, '2027-01-12'],
  ['a weekly dose', 4, { doseTimes: ['08:00'], weekdays: [7] }, '2027-02-14'],
  ['a later start', 2, { startDate: '2027-02-01' }, '2027-02-02'],
  ['an empty pack', 0, {}, '2027-01-11'],
  ['a stock that outlasts the end date', 10, { endDate: '2027-01-15' }, null],
  ['no schedule', 10, { doseTimes: [] }, null],
  ['an inactive medication', 10, { active: false }, null],
])('the run-out date with %s', (_name, units, fields, expected) => {
  expect(getRunOutDate(buildStockedMedication(units, fields))).toBe(expected);
});

test('the run-out date is the day of the first dose beyond the stock', () => {
  const planArbitrary = fc.record({
    doseTimes: fc.subarray(['07:00', '12:00', '18:00'], { minLength: 1 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    unitsPerDose: fc.constantFrom(0.5, 1, 2.5),
  });
  const property = fc.property(planArbitrary, fc.nat(10), (plan, units) => {
    const medication = buildStockedMedication(units, plan);
    const doses = Array.from({ length: 160 }, (_, index) => addDays('2027-01-11', index))
      .flatMap(date => listDosesOnDate(medication, date))
      .filter(dose => dose.dueAt > new Date(COUNTED_AT));

    expect(getRunOutDate(medication)).toBe(doses[Math.floor(units / plan.unitsPerDose)].date);
  });
  fc.assert(property, { seed: 20270111, numRuns: 50 });
});

test('a new pack is added to the projected remainder', () => {
  const now = getLocalInstant('2027-01-12', '09:00');

  expect(addToStock(buildStockedMedication(10), 100, now)).toEqual({
    units: 108,
    countedAt: now.toISOString(),
  });
});
