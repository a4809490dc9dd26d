import fc from 'fast-check';
import { MORNING_HOURS } from '../../../../dev/testing/practiceFactories';
import { getOpenStatus } from './openStatus';
import {
  copyDayRanges,
  findRangeIssue,
  groupWeeklyHours,
  hourRangesSchema,
  joinOvernightRows,
  splitOvernightRanges,
  suggestRange,
} from './weeklyHours';

const buildRange = (weekday: number, opens: string, closes: string) => ({ weekday, opens, closes });

test('a Sunday night is split into Sunday and Monday', () => {
  expect(hourRangesSchema.parse([buildRange(7, '20:00', '02:00')])).toEqual([
    buildRange(1, '00:00', '02:00'),
    buildRange(7, '20:00', '24:00'),
  ]);
});

test('an overnight range entered on Thursday is open on Friday at 01:00', () => {
  const hours = hourRangesSchema.parse([
    buildRange(4, '19:00', '02:00'),
    buildRange(5, '09:00', '17:00'),
  ]);

  const status = getOpenStatus({ hours, state: 'NW' }, new Date('2027-01-15T01:00:00+01:00'));

  expect(status).toMatchObject({ state: 'open', closesAt: '2027-01-15T01:00:00.000Z' });
});

test('rows that meet at midnight are joined', () => {
  const rows = [buildRange(1, '18:00', '24:00'), buildRange(2, '00:00', '07:00')];

  expect(joinOvernightRows(rows)).toEqual([buildRange(1, '18:00', '07:00')]);
});

test('rows that last 24 hours together stay apart', () => {
  const rows = [buildRange(6, '08:00', '24:00'), buildRange(7, '00:00', '08:00')];

  expect(joinOvernightRows(rows)).toEqual(rows);
});

test('joining and splitting gives back any valid rows', () => {
  const times = ['00:00', '02:00', '07:00', '12:00', '19:00', '24:00'];
  const allRows = [1, 2, 3, 4, 5, 6, 7].flatMap(weekday =>
    times.slice(1).map((closes, index) => buildRange(weekday, times[index]!, closes)),
  );

  fc.assert(
    fc.property(fc.subarray(allRows), rows => {
      expect(splitOvernightRanges(joinOvernightRows(rows))).toEqual(rows);
    }),
    { seed: 20270111 },
  );
});

test('a range that overlaps the previous night names that range', () => {
  const night = buildRange(7, '20:00', '09:00');
  const morning = buildRange(1, '08:00', '12:00');

  expect(findRangeIssue([night, morning], morning)).toEqual({ type: 'overlap', otherRange: night });
});

test.each([
  ['adjacent ranges', [buildRange(1, '08:00', '12:00'), buildRange(1, '12:00', '13:00')], true],
  ['a whole day', [buildRange(1, '00:00', '24:00')], true],
  ['identical ranges', [buildRange(1, '08:00', '12:00'), buildRange(1, '08:00', '12:00')], false],
  ['equal opening and closing times', [buildRange(1, '08:00', '08:00')], false],
])('%s (%j) is valid: %s', (_name, ranges, expected) => {
  expect(hourRangesSchema.safeParse(ranges).success).toBe(expected);
});

test('copying a day replaces the ranges of the target days only', () => {
  const ranges = [
    buildRange(1, '08:00', '12:00'),
    buildRange(2, '14:00', '16:00'),
    buildRange(3, '09:00', '10:00'),
  ];

  expect(splitOvernightRanges(copyDayRanges(ranges, 1, [2, 4]))).toEqual([
    buildRange(1, '08:00', '12:00'),
    buildRange(2, '08:00', '12:00'),
    buildRange(3, '09:00', '10:00'),
    buildRange(4, '08:00', '12:00'),
  ]);
});

test('the suggestion for a second range is the afternoon', () => {
  expect(suggestRange(MORNING_HOURS, 1)).toEqual(buildRange(1, '15:00', '18:00'));
});

test('a closed weekend shares one line of the table', () => {
  expect(groupWeeklyHours(MORNING_HOURS).at(-1)).toEqual({ weekdays: [6, 7], ranges: [] });
});
