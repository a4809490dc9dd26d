import { buildVaccination } from '../../../../dev/testing/recordFactories';
import { getDueStatus, listDueVaccinations, listPendingVaccinations } from './vaccinationStatus';

const TODAY = '2027-01-11';
const tetanus = buildVaccination({ vaccine: 'Tetanus', nextDue: '2027-03-20' });

test.each([
  ['2027-01-10', 'overdue'],
  ['2027-01-11', 'dueSoon'],
  ['2027-04-11', 'dueSoon'],
  ['2027-04-12', 'dueLater'],
])('a vaccination due on %s is %s', (nextDue, expected) => {
  expect(getDueStatus(nextDue, TODAY)).toBe(expected);
});

test('a later dose of the same vaccine supersedes the due date', () => {
  const booster = buildVaccination({ vaccine: 'tetanus', date: TODAY });

  expect(listPendingVaccinations([tetanus, booster])).toEqual([]);
});

test("another profile's dose does not supersede the due date", () => {
  const booster = buildVaccination({ vaccine: 'Tetanus', date: TODAY, profileId: 'other' });

  expect(listPendingVaccinations([tetanus, booster])).toEqual([tetanus]);
});

test('lists overdue and soon due vaccinations, earliest first', () => {
  const overdue = buildVaccination({ vaccine: 'Influenza', nextDue: '2026-10-01' });
  const dueLater = buildVaccination({ vaccine: 'TBE', nextDue: '2029-05-01' });

  expect(listDueVaccinations([dueLater, tetanus, overdue], TODAY)).toEqual([overdue, tetanus]);
});
