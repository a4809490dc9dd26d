import fc from 'fast-check';
import { buildReading } from '../../../../dev/testing/recordFactories';
import { VITAL_RANGES } from '../diary/vitalReading';
import { createVitalsCsv } from './createVitalsCsv';
import { parseVitalsCsv } from './parseVitalsCsv';

const NOW = new Date('2028-01-01T00:00:00Z');
const takenAt = '2027-01-09T06:40:00Z';
const readings = [
  buildReading({ takenAt, type: 'bp', value1: 128, value2: 82, unit: 'mmHg' }),
  buildReading({ takenAt, value1: 70.25 }),
];

test.each([
  ['de', '2027-01-09;07:40:00;UTC+01:00;128;82;;70,25;;;'],
  ['en', '2027-01-09,07:40:00,UTC+01:00,128,82,,70.25,,,'],
])('the %s dialect writes readings of one instant as one row', async (language, expected) => {
  const csv = await createVitalsCsv(readings, language);

  expect(csv.split('\r\n').slice(1)).toEqual([expected, '']);
});

test('the file starts with a byte order mark', async () => {
  expect((await createVitalsCsv(readings, 'de')).charCodeAt(0)).toBe(0xfeff);
});

test('an export imports unchanged in any time zone', async () => {
  const createValues = (type, unit) => {
    const { min, max } = VITAL_RANGES[unit];
    const hundredths = fc.integer({ min: Math.ceil(min * 100), max: Math.floor(max * 100) });
    return hundredths.map(value => ({ type, unit, value1: value / 100, value2: null }));
  };
  const values = fc.oneof(
    fc.integer({ min: 30, max: 160 }).map(value2 => {
      return { type: 'bp', unit: 'mmHg', value1: value2 + 40, value2 };
    }),
    createValues('pulse', 'bpm'),
    createValues('weight', 'kg'),
    createValues('glucose', 'mg/dL'),
    createValues('glucose', 'mmol/L'),
    createValues('temp', '°C'),
  );
  const repeatedHour = fc.constantFrom('2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z');
  const anySecond = fc
    .integer({ min: 0, max: NOW.getTime() / 1000 })
    .map(seconds => new Date(seconds * 1000).toISOString());
  const reading = fc
    .tuple(values, fc.oneof(repeatedHour, anySecond))
    .map(([fields, instant]) => ({ ...fields, takenAt: instant }));
  const timeZone = fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Asia/Tokyo');
  const serialize = items =>
    items.map(item => [item.takenAt, item.type, item.value1, item.value2, item.unit].join()).sort();

  const property = fc.asyncProperty(
    fc.array(reading, { minLength: 1 }),
    fc.constantFrom('de', 'en'),
    fc.tuple(timeZone, timeZone),
    async (original, language, [exportZone, importZone]) => {
      setTimeZone(exportZone);
      const csv = await createVitalsCsv(original, language);
      setTimeZone(importZone);
      const result = await parseVitalsCsv(csv, { now: NOW });

      expect(serialize(result.readings)).toEqual(serialize(original));
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});
