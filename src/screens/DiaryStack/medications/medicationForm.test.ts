import { buildMedication } from '../../../../dev/testing/recordFactories';
import { createFormatter } from '../../../locales/formatter';
import { getRemainingUnits } from '../../../shared/domain/doses/stock';
import {
  createMedicationFormValues,
  medicationFormSchema,
  suggestDoseTime,
} from './medicationForm';

const now = new Date('2027-01-11T10:00:00+01:00');

function submitForm(medication, changes) {
  const values = createMedicationFormValues(medication, now, createFormatter('de'));
  return medicationFormSchema.parse({ ...values, ...changes });
}

test('a name is enough for a medication that starts today without stock or reminder', () => {
  expect(submitForm(undefined, { name: 'Ibuprofen' })).toMatchObject({
    startDate: '2027-01-11',
    active: true,
    doseTimes: [],
    isReminderEnabled: false,
    stock: null,
  });
});

test('saving an unchanged form keeps every field', () => {
  const medication = buildMedication({
    rxcui: '35296',
    schedule: 'Before breakfast',
    doseTimes: ['07:00'],
    weekdays: [1, 4],
    endDate: '2027-06-30',
    providerName: 'Dr. Roth',
    unitsPerDose: 0.5,
    stock: { units: 12.5, countedAt: now.toISOString() },
    packSize: 50,
  });
  const { id, profileId, ...fields } = medication;

  expect(submitForm(medication)).toEqual(fields);
});

test('a changed schedule does not change the stock that was left', () => {
  const medication = buildMedication({
    doseTimes: ['08:00'],
    stock: { units: 30, countedAt: '2027-01-01T11:00:00Z' },
  });

  const input = submitForm(medication, { doseTimes: ['08:00', '19:00'] });

  expect(getRemainingUnits(input, now)).toBe(20);
});

test('suggests a dose time that is not in use', () => {
  expect(suggestDoseTime(['08:00', '12:00'])).toBe('19:00');
});
