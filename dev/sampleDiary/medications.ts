import { getWeekday } from '../../src/shared/domain/calendarDate';
import type { RecordInput } from '../../src/shared/domain/diary/collections';
import {
  getDoseId,
  isMedicationCurrent,
  medicationSchema,
  type Medication,
} from '../../src/shared/domain/diary/medication';
import { PROFILE_IDS, type SampleContext } from './sampleContext';

const DOSE_HISTORY_DAY_COUNT = 21;

export function createMedications(context: SampleContext): Medication[] {
  const { getDate, getInstant, familyDoctor } = context;
  const anna = { profileId: PROFILE_IDS.anna, startDate: getDate(-60) };
  const inge = { profileId: PROFILE_IDS.inge, startDate: getDate(-700), ...familyDoctor };
  const morning = { schedule: 'Every morning', doseTimes: ['08:00'], isReminderEnabled: true };
  const evening = { schedule: 'Every evening', doseTimes: ['19:00'], isReminderEnabled: true };
  const twiceDaily = { ...morning, schedule: 'Morning and evening', doseTimes: ['08:00', '19:00'] };
  const countedAt = getInstant(-10, '12:00');

  const medications: RecordInput<'medications'>[] = [
    {
      ...anna,
      ...morning,
      ...familyDoctor,
      name: 'Ramipril',
      dose: '5 mg',
      stock: { units: 52, countedAt },
      packSize: 100,
    },
    { ...anna, ...evening, name: 'Vitamin D', dose: '1000 IU' },
    { ...anna, ...familyDoctor, name: 'Salbutamol', dose: '100 µg', schedule: 'As needed' },
    {
      ...anna,
      name: 'Azithromycin',
      dose: '500 mg',
      schedule: 'Once a day',
      startDate: getDate(-95),
      endDate: getDate(-93),
    },
    {
      profileId: PROFILE_IDS.leo,
      name: 'Cetirizine',
      dose: '5 mg',
      schedule: 'As needed',
      startDate: getDate(-260),
    },
    {
      ...inge,
      ...twiceDaily,
      name: 'Metformin',
      dose: '1000 mg',
      stock: { units: 30, countedAt },
      packSize: 120,
    },
    {
      ...inge,
      ...twiceDaily,
      name: 'Apixaban',
      dose: '5 mg',
      stock: { units: 140, countedAt },
      packSize: 200,
    },
    {
      ...inge,
      ...morning,
      name: 'Bisoprolol',
      dose: '5 mg',
      schedule: 'Half a tablet every morning',
      unitsPerDose: 0.5,
    },
    { ...inge, ...morning, name: 'Candesartan', dose: '8 mg' },
    { ...inge, ...morning, name: 'Torasemide', dose: '5 mg' },
    { ...inge, ...evening, name: 'Atorvastatin', dose: '20 mg' },
    {
      ...inge,
      ...morning,
      name: 'Levothyroxine',
      dose: '75 µg',
      schedule: 'Before breakfast',
      doseTimes: ['07:00'],
    },
    {
      ...inge,
      ...morning,
      name: 'Colecalciferol',
      dose: '20000 IU',
      schedule: 'On Sundays',
      weekdays: [7],
    },
  ];
  return medications.map((medication, index) =>
    medicationSchema.parse({ id: `sample-medication-${index}`, ...medication }),
  );
}

export function createDoses(
  medication: Medication,
  { now, getDate, getInstant }: SampleContext,
): RecordInput<'doses'>[] {
  return Array.from({ length: DOSE_HISTORY_DAY_COUNT }, (_, daysAgo) => daysAgo)
    .flatMap(daysAgo =>
      medication.doseTimes.map(time => ({
        id: getDoseId(medication.id, getDate(-daysAgo), time),
        profileId: medication.profileId,
        medicationId: medication.id,
        date: getDate(-daysAgo),
        time,
        status: daysAgo === 9 && time > '12:00' ? ('skipped' as const) : ('taken' as const),
        recordedAt: getInstant(-daysAgo, time),
      })),
    )
    .filter(
      ({ date, recordedAt }) =>
        new Date(recordedAt) <= now &&
        isMedicationCurrent(medication, date) &&
        medication.weekdays.includes(getWeekday(date)),
    );
}
