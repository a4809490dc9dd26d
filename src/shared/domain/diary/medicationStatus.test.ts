import { buildMedication } from '../../../../dev/testing/recordFactories';
import { getMedicationStatus, sortMedications } from './medicationStatus';

const TODAY = '2027-01-11';

test.each([
  ['active', { startDate: TODAY, endDate: TODAY }],
  ['planned', { startDate: '2027-01-12' }],
  ['paused', { active: false }],
  ['ended', { endDate: '2027-01-10' }],
  ['ended', { endDate: '2027-01-10', active: false }],
])('the status is %s with %j', (expected, fields) => {
  expect(getMedicationStatus(buildMedication(fields), TODAY)).toBe(expected);
});

test('sorts by status before name', () => {
  const medications = [
    buildMedication({ name: 'Amoxicillin', endDate: '2026-02-01' }),
    buildMedication({ name: 'Ramipril' }),
    buildMedication({ name: 'Metformin' }),
  ];

  const names = sortMedications(medications, TODAY).map(({ name }) => name);

  expect(names).toEqual(['Metformin', 'Ramipril', 'Amoxicillin']);
});
