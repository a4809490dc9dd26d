import fc from 'fast-check';
import { VITAL_RANGES } from '../diary/vitalReading';
import { DAY_MS } from '../durations';
import { createChartGeometry, findNearestSample, listAxisDates } from './geometry';

const period = { from: '2027-01-01', to: '2027-01-10' };
const startMs = new Date(2027, 0, 1).getTime();

function createGeometry(valuesByDay, unit = 'kg') {
  const samples = valuesByDay.map(([day, ...values]) => ({
    timeMs: startMs + day * DAY_MS,
    values,
  }));
  return { samples, ...createChartGeometry({ samples, period, unit, width: 300, height: 100 }) };
}

function listYCoordinates(path) {
  return [...path.matchAll(/ ([\d.]+)/g)].map(match => Number(match[1]));
}

test('spaces readings by their time, not by their index', () => {
  const { series } = createGeometry([0, 1, 9].map(day => [day, 70]));

  expect(series[0].markers.map(({ x }) => x)).toEqual([0, 30, 270]);
});

test('a touch selects the reading nearest in time', () => {
  const geometry = createGeometry([
    [1, 70],
    [5, 72],
    [9, 70],
  ]);

  expect(findNearestSample(geometry.samples, geometry, { x: 190, y: 100 }).values).toEqual([72]);
});

test('centres a single reading on the value axis', () => {
  expect(createGeometry([[5, 70]]).series[0].markers).toEqual([{ x: 150, y: 50 }]);
});

test('draws blood pressure as two series', () => {
  expect(createGeometry([[1, 147, 82]], 'mmHg').series).toHaveLength(2);
});

test('the value axis has round ticks', () => {
  const { valueTicks } = createGeometry([[1, 147, 82]], 'mmHg');

  expect(valueTicks.map(({ value }) => value)).toEqual([80, 100, 120, 140, 160]);
});

test('the value axis has 3 to 6 ticks and spans all valid values', () => {
  const valuesOfUnit = fc
    .constantFrom(...Object.entries(VITAL_RANGES))
    .chain(([unit, range]) =>
      fc.tuple(fc.constant(unit), fc.array(fc.double({ ...range, noNaN: true }), { minLength: 1 })),
    );

  fc.assert(
    fc.property(valuesOfUnit, ([unit, values]) => {
      const ticks = createGeometry(
        values.map(value => [1, value]),
        unit,
      ).valueTicks;

      expect([3, 4, 5, 6]).toContain(ticks.length);
      expect(ticks[0].value).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1).value).toBeGreaterThanOrEqual(Math.max(...values));
    }),
    { seed: 3 },
  );
});

describe('with 20,000 readings', () => {
  const outliers = { 7001: 95, 13_003: 52 };
  const readings = Array.from({ length: 20_000 }, (_, index) => [
    index / 2000,
    outliers[index] ?? 70,
  ]);
  const geometry = createGeometry(readings);
  const { samples, series, getY } = geometry;

  test('the number of points follows the width', () => {
    expect(listYCoordinates(series[0].linePath)).toHaveLength(75);
  });

  test('a touch next to a peak selects the peak', () => {
    expect(findNearestSample(samples, geometry, { x: 108, y: getY(93) }).values).toEqual([95]);
  });

  test('the range keeps a single highest and lowest value', () => {
    const yCoordinates = listYCoordinates(series[0].rangePath);

    expect(Math.min(...yCoordinates)).toBeCloseTo(getY(95), 0);
    expect(Math.max(...yCoordinates)).toBeCloseTo(getY(52), 0);
  });
});

test('labels the time axis at both ends and the centre', () => {
  expect(listAxisDates({ from: '2027-01-05', to: '2027-01-11' })).toEqual([
    '2027-01-05',
    '2027-01-08',
    '2027-01-11',
  ]);
});
