import { findPhoneNumber } from './findPhoneNumber';

test.each([
  ['Dr. Roth, Tel. 0221 555012', '0221 555012'],
  ['Dr. Roth (0221) 55 50 12.', '(0221) 55 50 12'],
  ['Dr. Roth 0221/555012-10', '0221/555012-10'],
  ['Dr. Roth 0221555012', '0221555012'],
  ['Dr. Roth 0221 555 01234', '0221 555 01234'],
  ['Dr. Roth 0221 555012 / 0171 3920012', '0221 555012'],
  ['Dr. Roth 0221 555012 (2. Stock)', '0221 555012'],
  ['Dr. Roth +49 (0)221 555012', '+49 221 555012'],
  ['01.02.-05.02. Dr. Roth, 01067 Dresden, 0351 555012 08-12 Uhr', '0351 555012'],
  ['Dr. Roth 0221 55 50 12 08:00-12:00', '0221 55 50 12'],
  ['Bereitschaftsdienst 116 117', '116 117'],
])('finds the number in "%s"', (text, expected) => {
  expect(findPhoneNumber(text)).toBe(expected);
});

test.each(['Dr. Roth, Ringstraße 104, 01067 Dresden', 'Dr. Roth ab 01.02.2027, 08:00-12:00'])(
  'finds no number in "%s"',
  text => {
    expect(findPhoneNumber(text)).toBeNull();
  },
);
