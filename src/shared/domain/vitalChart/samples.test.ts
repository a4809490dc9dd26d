import { buildReading } from '../../../../dev/testing/recordFactories';
import { createSample, filterSamples, findDefaultRange, getRangePeriod } from './samples';
import { calculateStatistics } from './statistics';

const TODAY = '2027-01-11';

function buildSample(localTime, ...values) {
  return { timeMs: new Date(localTime).getTime(), values };
}

test('a glucose sample is in the display unit', () => {
  const reading = buildReading({ type: 'glucose', value1: 5.6, unit: 'mmol/L' });

  expect(createSample(reading, 'mg/dL').values[0]).toBeCloseTo(100.9, 1);
});

test('a week includes the whole of its first and last day', () => {
  const times = ['01-04T23:59', '01-05T00:00', '01-11T23:59', '01-12T00:00'];
  const samples = times.map(time => buildSample(`2027-${time}`, 70));

  const included = filterSamples(samples, getRangePeriod('week', samples, TODAY));

  expect(included).toEqual(samples.slice(1, 3));
});

test('"all" includes a reading that is in the future after the clock was set back', () => {
  const samples = [buildSample('2020-05-01T08:00', 70), buildSample('2027-02-01T08:00', 71)];

  expect(getRangePeriod('all', samples, TODAY)).toEqual({ from: '2020-05-01', to: '2027-02-01' });
});

test.each([
  ['2027-01-11', 'month'],
  ['2026-06-01', 'year'],
  ['2021-06-01', 'all'],
])('with the latest reading on %s the default range is %s', (date, expected) => {
  expect(findDefaultRange([buildSample(`${date}T08:00`, 70)], TODAY)).toBe(expected);
});

test('calculates the statistics of each series', () => {
  const samples = [buildSample(TODAY, 120, 85), buildSample(TODAY, 141, 80)];

  expect(calculateStatistics(samples)).toEqual({
    average: [130.5, 82.5],
    lowest: [120, 80],
    highest: [141, 85],
  });
});

test('there are no statistics without samples', () => {
  expect(calculateStatistics([])).toBeNull();
});
