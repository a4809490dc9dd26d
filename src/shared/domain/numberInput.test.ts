import { countTextSchema, decimalTextSchema } from './numberInput';

test.each([
  ['93,5', 93.5],
  ['9,5', 9.5],
  ['93.5', 93.5],
  [' 70 ', 70],
  ['70,', 70],
  [',5', 0.5],
  ['3,450', 3.45],
  ['', null],
])('reads the measurement "%s" as %s', (text, expected) => {
  expect(decimalTextSchema.parse(text)).toBe(expected);
});

test.each(['1.234,5', '7 0', '-5', '1e2', '0x10', ',', '120/80'])('refuses "%s"', text => {
  expect(decimalTextSchema.safeParse(text).success).toBe(false);
});

test('reads half a unit', () => {
  expect(countTextSchema.parse('0,5')).toBe(0.5);
});

test('refuses a count that could have a thousands separator', () => {
  expect(countTextSchema.safeParse('1.000').success).toBe(false);
});
