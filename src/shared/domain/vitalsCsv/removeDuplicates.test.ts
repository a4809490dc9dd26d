import { buildReading } from '../../../../dev/testing/recordFactories';
import { removeDuplicates } from './removeDuplicates';

const reading = buildReading({ takenAt: '2027-01-09T06:40:00Z' });

test('a stored reading of the same second and value is a duplicate', async () => {
  const stored = buildReading({ takenAt: '2027-01-09T06:40:00.250Z' });

  expect(await removeDuplicates([reading], [stored])).toEqual([]);
});

test('a repeated row is kept once', async () => {
  expect(await removeDuplicates([reading, { ...reading }], [])).toEqual([reading]);
});

test('another value at the same time is new', async () => {
  expect(await removeDuplicates([reading], [{ ...reading, value1: 71 }])).toEqual([reading]);
});
