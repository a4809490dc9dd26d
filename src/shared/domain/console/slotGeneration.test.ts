import { toBerlinTime } from '../berlinTime';
import { WEEKDAYS } from '../calendarDate';
import { generateSlots, MAX_SLOT_COUNT } from './slotGeneration';

const NOW = new Date('2027-01-11T10:24:00+01:00');

function buildSchedule(opens, closes, fields = {}) {
  return { state: 'NW', hours: WEEKDAYS.map(weekday => ({ weekday, opens, closes })), ...fields };
}

function buildSeries(from, to = from, fields = {}) {
  const times = { startTime: '00:00', endTime: '24:00' };
  return { from, to, weekdays: WEEKDAYS, minutes: 60, label: '', ...times, ...fields };
}

function listStarts({ slots }, format = 'HH:mm') {
  return slots.map(({ start }) => toBerlinTime(start).format(format));
}

test('each opening range of a day is filled', () => {
  const hours = [
    { weekday: 2, opens: '15:00', closes: '16:00' },
    { weekday: 2, opens: '08:00', closes: '10:00' },
  ];

  const plan = generateSlots({ state: 'NW', hours }, buildSeries('2027-01-12'), NOW);

  expect(listStarts(plan)).toEqual(['08:00', '09:00', '15:00']);
});

test('no slot ends after the closing time', () => {
  const series = buildSeries('2027-01-12', '2027-01-12', { minutes: 45 });

  const plan = generateSlots(buildSchedule('08:00', '10:00'), series, NOW);

  expect(listStarts(plan)).toEqual(['08:00', '08:45']);
});

test('slots carry the length and the label of the series', () => {
  const series = buildSeries('2027-01-12', '2027-01-12', { minutes: 20, label: 'Dr. Roth' });

  const { slots } = generateSlots(buildSchedule('08:00', '08:20'), series, NOW);

  expect(slots).toEqual([{ start: '2027-01-12T07:00:00.000Z', minutes: 20, label: 'Dr. Roth' }]);
});

test('slots that have already started are left out', () => {
  const plan = generateSlots(buildSchedule('08:00', '12:00'), buildSeries('2027-01-11'), NOW);

  expect(listStarts(plan)).toEqual(['11:00']);
});

test.each([
  ['09:30', '13:00', ['09:30', '10:30']],
  ['06:00', '09:00', ['08:00']],
  ['13:00', '15:00', []],
])('the time window %s-%s limits the opening hours', (startTime, endTime, expected) => {
  const series = buildSeries('2027-01-12', '2027-01-12', { startTime, endTime });

  const plan = generateSlots(buildSchedule('08:00', '12:00'), series, NOW);

  expect(listStarts(plan)).toEqual(expected);
});

test('only the chosen weekdays get slots', () => {
  const series = buildSeries('2027-01-12', '2027-01-18', { weekdays: [1, 4] });

  const plan = generateSlots(buildSchedule('08:00', '09:00'), series, NOW);

  expect(listStarts(plan, 'MM-DD')).toEqual(['01-14', '01-18']);
});

test('an absence is skipped with both its dates', () => {
  const absences = [{ from: '2027-01-13', to: '2027-01-14' }];
  const schedule = buildSchedule('08:00', '09:00', { absences });

  const plan = generateSlots(schedule, buildSeries('2027-01-12', '2027-01-15'), NOW);

  expect(listStarts(plan, 'MM-DD')).toEqual(['01-12', '01-15']);
  expect(plan.skippedDates).toEqual(['2027-01-13', '2027-01-14']);
});

test.each([
  ['Good Friday', '2027-03-26', { state: 'NW' }, 0],
  ['Good Friday at an on-call practice', '2027-03-26', { openOnPublicHolidays: true }, 1],
  ['Epiphany in Bavaria', '2028-01-06', { state: 'BY' }, 0],
  ['Epiphany in Brandenburg', '2028-01-06', { state: 'BB' }, 1],
])('%s (%s, %j) gets %i slots', (_name, date, fields, expectedCount) => {
  const { slots } = generateSlots(buildSchedule('08:00', '09:00', fields), buildSeries(date), NOW);

  expect(slots).toHaveLength(expectedCount);
});

test.each([
  ['2027-03-27', '2027-03-30', '2027-03-27T08:00:00.000Z', '2027-03-30T07:00:00.000Z'],
  ['2027-10-25', '2027-11-02', '2027-10-25T07:00:00.000Z', '2027-11-02T08:00:00.000Z'],
])('09:00 stays 09:00 across the clock change between %s and %s', (from, to, first, last) => {
  const { slots } = generateSlots(buildSchedule('09:00', '10:00'), buildSeries(from, to), NOW);

  expect([slots[0].start, slots.at(-1).start]).toEqual([first, last]);
});

test.each([
  ['2027-03-28', ['01:00+01:00', '03:00+02:00']],
  ['2027-10-31', ['01:00+02:00', '02:00+02:00', '02:00+01:00', '03:00+01:00']],
])('the night of the clock change on %s has one slot for each real hour', (date, expected) => {
  const schedule = buildSchedule('01:00', '04:00', { openOnPublicHolidays: true });

  const plan = generateSlots(schedule, buildSeries(date), NOW);

  expect(listStarts(plan, 'HH:mmZ')).toEqual(expected);
});

test("slots are in German time whatever the device's time zone", () => {
  setTimeZone('America/New_York');

  const { slots } = generateSlots(buildSchedule('23:00', '24:00'), buildSeries('2027-01-12'), NOW);

  expect(slots.map(({ start }) => start)).toEqual(['2027-01-12T22:00:00.000Z']);
});

test('generation stops on the day that exceeds the limit', () => {
  const series = buildSeries('2027-01-12', '2031-01-12', { minutes: 5 });
  const dailySlotCount = (24 * 60) / series.minutes;

  const { slots } = generateSlots(buildSchedule('00:00', '24:00'), series, NOW);

  expect(slots).toHaveLength(Math.ceil(MAX_SLOT_COUNT / dailySlotCount) * dailySlotCount);
});
