import { parseTimestamp } from './parseTimestamp';

function parseCells(date, time = '', timeZone = '') {
  const { dayFirst, monthFirst } = parseTimestamp({ date, time, timeZone });
  return dayFirst ?? monthFirst;
}

test.each([
  ['2026-03-14 19:05', '', ''],
  ['2026-03-14T18:05:00.000Z', '', ''],
  ['2026-03-14 14:05:00 -0400', '', ''],
  ['2026-03-14', '23:35', 'UTC+05:30'],
  ['2026-03-14', '19:05', 'Europe/Berlin'],
  ['2026/3/14 00:00:00', '19:05:00', ''],
  ['20260314', '19.05', ''],
  ['14.03.26', '19:05 Uhr', ''],
  ['Sa., 14.03.2026, 19:05', '', ''],
  ['14. März 2026 um 19:05', '', ''],
  ['14-Mar-26 19:05', '', ''],
  ['Saturday, March 14th, 2026 at 7:05 PM', '', ''],
  ['3/14/26', '7:05 p.m.', ''],
  ['1773511500', '', ''],
  ['1773511500000', '', ''],
  ['46095,7951388889', '', ''],
  ['46095', '0.7951388889', ''],
])('"%s" "%s" "%s" is 14 March 2026, 19:05 German time', (date, time, timeZone) => {
  expect(parseCells(date, time, timeZone)).toEqual(new Date('2026-03-14T19:05:00+01:00'));
});

test.each([
  ['12:10 AM', 0],
  ['12:10 PM', 12],
])('%s is in hour %i', (time, hour) => {
  expect(parseCells('2026-03-14', time).getHours()).toBe(hour);
});

test.each([
  ['31.02.2026', ''],
  ['2026-13-01', ''],
  ['26-03-14', ''],
  ['March 2026', ''],
  ['1.77E+12', ''],
  ['2026-03-14', '24:30'],
  ['2026-03-14', '19:05 EST'],
  ['2026-03-14', 'evening'],
])('"%s" "%s" is invalid', (date, time) => {
  expect(parseCells(date, time)).toBeNull();
});

test('Europe/Berlin is German time on a phone in another zone', () => {
  setTimeZone('America/New_York');

  expect(parseCells('2026-07-14', '19:05', 'Europe/Berlin')).toEqual(
    new Date('2026-07-14T19:05:00+02:00'),
  );
});

test('another named zone is refused instead of read as local time', () => {
  expect(parseTimestamp({ date: '2026-07-14', time: '19:05', timeZone: 'Europe/London' })).toEqual({
    dayFirst: null,
    monthFirst: null,
  });
});
