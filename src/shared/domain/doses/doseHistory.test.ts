import { buildDose, buildMedication } from '../../../../dev/testing/recordFactories';
import { getDoseId } from '../diary/medication';
import { countDosesByStatus, listDoseDays } from './doseHistory';

const NOW = new Date('2027-01-11T10:00:00+01:00');
const medication = buildMedication({ doseTimes: ['08:00', '20:00'] });

function buildMark(date, time, status = 'taken') {
  return buildDose({ id: getDoseId(medication.id, date, time), date, time, status });
}

function listStatuses(days) {
  return days.map(({ entries }) => entries.map(({ time, status }) => `${time} ${status}`));
}

test('due doses without a mark are listed, and later ones are not', () => {
  const days = listDoseDays(medication, [buildMark('2027-01-10', '20:00')], '2027-01-10', NOW);

  expect(listStatuses(days)).toEqual([['08:00 unmarked'], ['08:00 unmarked', '20:00 taken']]);
});

test('a day marked under an earlier schedule shows its marks only', () => {
  const days = listDoseDays(medication, [buildMark('2027-01-11', '07:00')], '2027-01-11', NOW);

  expect(listStatuses(days)).toEqual([['07:00 taken']]);
});

test('doses are counted by status', () => {
  const marks = [buildMark('2027-01-10', '08:00'), buildMark('2027-01-10', '20:00', 'skipped')];

  const counts = countDosesByStatus(listDoseDays(medication, marks, '2027-01-10', NOW));

  expect(counts).toEqual({ taken: 1, skipped: 1, unmarked: 1 });
});
