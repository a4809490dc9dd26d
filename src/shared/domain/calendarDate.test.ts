import { addDays, getWeekday, parseTypedDate } from './calendarDate';

test.each([
  '27.07.1969',
  '27.7.1969',
  '27/07/1969',
  ' 27. 7. 1969 ',
  '1969-07-27',
  '27071969',
  '27,7,1969',
])('parses the typed date %j', text => {
  expect(parseTypedDate(text)).toBe('1969-07-27');
});

test.each(['27.07.69', '31.02.2020', '27.07.196', 'July', ''])(
  'rejects the typed date %j',
  text => {
    expect(parseTypedDate(text)).toBeNull();
  },
);

test('adds days across the start of summer time', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
});

test('numbers Sunday as weekday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});
