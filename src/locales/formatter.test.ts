import { createFormatter } from './formatter';

const now = new Date('2027-01-11T10:24:00+01:00');

test('names a neighbouring day instead of its date', () => {
  expect(createFormatter('de').formatRelativeDate('2027-01-12', '2027-01-11')).toBe('morgen');
});

test('adds the year to a date of another year', () => {
  expect(createFormatter('en').formatRelativeDate('2026-12-03', '2027-01-11')).toBe('3 Dec 2026');
});

test('shows a practice time in German time', () => {
  const text = createFormatter('en').formatDateTime('2027-07-01T22:30:00Z', now, 'berlin');

  expect(text).toBe('Fri 2 Jul, 00:30');
});

test('uses a decimal comma in German', () => {
  expect(createFormatter('de').formatNumber(1093.5)).toBe('1093,5');
});
