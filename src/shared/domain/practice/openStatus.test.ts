import fc from 'fast-check';
import {
  buildAbsence,
  buildPractice,
  MORNING_HOURS,
} from '../../../../dev/testing/practiceFactories';
import sharedCases from '../../../../test-data/open-status-cases.json';
import { getBerlinDate } from '../berlinTime';
import { addDays } from '../calendarDate';
import { MINUTE_MS } from '../durations';
import {
  getOpenStatus,
  listAnnouncedAbsences,
  listClosingHolidays,
  type Schedule,
} from './openStatus';

const MONDAY = new Date('2027-01-11T10:00:00+01:00');

const normalizeInstant = (instant: string | null) => instant && new Date(instant).toISOString();

test.each(sharedCases)('$name', ({ now, expected, ...schedule }) => {
  const status = getOpenStatus(schedule as Schedule, new Date(now));

  expect(status).toMatchObject({
    state: expected.state,
    closesAt: normalizeInstant(expected.closesAt),
    opensAt: normalizeInstant(expected.opensAt),
  });
});

test.each([
  ['2027-01-06T10:00:00+01:00', 'open'],
  ['2027-03-26T10:00:00+01:00', 'publicHoliday'],
])('without a federal state only nationwide holidays apply: %s is %s', (now, expected) => {
  expect(getOpenStatus({ hours: MORNING_HOURS, state: null }, new Date(now)).state).toBe(expected);
});

test.each([
  [
    { cover: buildPractice({ name: 'Praxis Nord' }), coverText: 'Ask for Dr. Winter' },
    'Praxis Nord',
  ],
  [{ coverText: 'Dr. Winter' }, 'Dr. Winter'],
  [{ coverText: '' }, null],
])('the cover name prefers the covering practice to the text (%#)', (fields, expected) => {
  const practice = buildPractice({ absences: [buildAbsence(fields)] });

  expect(getOpenStatus(practice, MONDAY).coverName).toBe(expected);
});

test('an absence is announced from 30 days before until it starts', () => {
  const absences = ['2027-01-11', '2027-01-12', '2027-02-10', '2027-02-11'].map(date => ({
    from: date,
    to: date,
  }));

  const announced = listAnnouncedAbsences(absences, '2027-01-11');

  expect(announced.map(absence => absence.from)).toEqual(['2027-01-12', '2027-02-10']);
});

test('the coming holidays of the federal state are listed', () => {
  const holidays = listClosingHolidays(buildPractice({ state: 'BY' }), '2026-12-28', 14);

  expect(holidays.map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-06']);
});

describe('for any schedule and time', () => {
  // 02:00 to 03:00 is skipped or repeated when the clocks change; the shared cases cover that.
  const times = ['00:00', '01:30', '07:00', '12:00', '15:45', '19:00', '24:00'];
  const dayArbitrary = fc.subarray(
    times.slice(0, -1).map((opens, index) => ({ opens, closes: times[index + 1]! })),
  );
  const inputArbitrary = fc
    .record({
      days: fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }),
      state: fc.constantFrom('BY' as const, 'BE' as const, null),
      openOnPublicHolidays: fc.boolean(),
      minuteOfYear: fc.nat(365 * 24 * 60),
      absenceOffset: fc.integer({ min: -6, max: 6 }),
      absenceLength: fc.nat(4),
    })
    .map(({ days, minuteOfYear, absenceOffset, absenceLength, ...fields }) => {
      const now = new Date(Date.UTC(2027, 0, 1) + minuteOfYear * MINUTE_MS);
      const from = addDays(getBerlinDate(now), absenceOffset);
      const hours = days.flatMap((rows, index) =>
        rows.map(row => ({ ...row, weekday: index + 1 })),
      );
      const absences = [{ from, to: addDays(from, absenceLength) }];
      return { now, schedule: { ...fields, hours, absences } };
    });
  const options = { seed: 20270111, numRuns: 300 };
  const isOpenAt = (schedule: Schedule, timeMs: number) =>
    getOpenStatus(schedule, new Date(timeMs)).state === 'open';

  test('the state changes exactly at the announced time', () => {
    fc.assert(
      fc.property(
        inputArbitrary,
        fc.double({ min: 0, max: 1, noNaN: true }),
        ({ schedule, now }, fraction) => {
          const status = getOpenStatus(schedule, now);
          const changeMs = Date.parse(status.closesAt ?? status.opensAt ?? '');
          fc.pre(!Number.isNaN(changeMs));
          const isOpen = status.state === 'open';
          const earlierMs = now.getTime() + fraction * (changeMs - 1 - now.getTime());

          expect(changeMs).toBeGreaterThan(now.getTime());
          expect(isOpenAt(schedule, earlierMs)).toBe(isOpen);
          expect(isOpenAt(schedule, changeMs - 1)).toBe(isOpen);
          expect(isOpenAt(schedule, changeMs)).toBe(!isOpen);
        },
      ),
      options,
    );
  });

  test('an absence that includes today wins', () => {
    fc.assert(
      fc.property(inputArbitrary, ({ schedule, now }) => {
        const absences = [{ from: getBerlinDate(now), to: getBerlinDate(now) }];

        expect(getOpenStatus({ ...schedule, absences }, now).state).toBe('absent');
      }),
      options,
    );
  });

  test('the order of the rows does not matter', () => {
    fc.assert(
      fc.property(inputArbitrary, ({ schedule, now }) => {
        const reversed = { ...schedule, hours: [...schedule.hours].reverse() };

        expect(getOpenStatus(reversed, now)).toEqual(getOpenStatus(schedule, now));
      }),
      options,
    );
  });
});
