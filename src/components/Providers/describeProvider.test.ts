import { createFormatter } from '../../locales/formatter';
import { i18n } from '../../locales/i18n';
import { UNKNOWN_STATUS } from '../../shared/domain/practice/openStatus';
import { describeKind, describeNextChange } from './describeProvider';

const NOW = new Date('2027-01-11T10:00:00+01:00');

beforeAll(() => i18n.changeLanguage('en'));

test.each([
  [{ state: 'open', closesAt: '2027-01-11T12:00:00+01:00' }, 'until 12:00'],
  [{ state: 'open', closesAt: '2027-01-12T00:00:00+01:00' }, 'until 24:00'],
  [{ state: 'open', closesAt: '2027-01-12T07:00:00+01:00' }, 'until tomorrow, 07:00'],
  [{ state: 'open' }, 'around the clock'],
  [{ state: 'closed', opensAt: '2027-01-18T08:00:00+01:00' }, 'opens Mon 18 Jan, 08:00'],
  [{ state: 'unknown' }, ''],
] as const)('%j reads "%s"', (fields, expected) => {
  const status = { ...UNKNOWN_STATUS, ...fields };

  expect(describeNextChange(status, NOW, createFormatter('en'))).toBe(expected);
});

test('a specialty that equals the kind is named once', () => {
  const details = {
    kind: 'physio',
    specialty: 'Physiotherapie',
    specialtyEn: 'Physiotherapy',
  } as const;

  expect(describeKind(details)).toBe('Physiotherapist');
});
