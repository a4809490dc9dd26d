import { getWaitingLevel } from './waitingStatus';

const STATUS = { level: 'high', updatedAt: '2027-01-11T08:00:00+01:00' } as const;

test.each([
  ['2027-01-11T10:00:00+01:00', 'high'],
  ['2027-01-11T10:00:01+01:00', 'unknown'],
])('a status of 08:00 reads at %s as %s', (now, expected) => {
  expect(getWaitingLevel(STATUS, new Date(now))).toBe(expected);
});

test('a missing status is unknown', () => {
  expect(getWaitingLevel(null, new Date(STATUS.updatedAt))).toBe('unknown');
});
