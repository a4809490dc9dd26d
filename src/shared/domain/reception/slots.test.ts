import { findBookableDate, groupSlotsByPeriod } from './slots';

const days = [
  { date: '2027-01-12', freeCount: 0 },
  { date: '2027-01-13', freeCount: 2 },
  { date: '2027-01-18', freeCount: 1 },
];

test.each([
  ['2027-10-29T09:45:00Z', 'morning'],
  ['2027-10-29T10:45:00Z', 'afternoon'],
  ['2027-11-02T10:45:00Z', 'morning'],
  ['2027-11-02T18:00:00Z', 'evening'],
])('a slot at %s is in the German %s', (start, period) => {
  expect(groupSlotsByPeriod([{ start }])).toEqual([{ period, slots: [{ start }] }]);
});

test.each([
  [undefined, '2027-01-13'],
  ['2027-01-14', '2027-01-18'],
  ['2027-03-01', '2027-01-18'],
])('the bookable date for %s is %s', (date, expected) => {
  expect(findBookableDate(days, date)).toBe(expected);
});
