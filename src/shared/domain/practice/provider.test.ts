import {
  buildNewsItem,
  buildPractice,
  MORNING_HOURS,
} from '../../../../dev/testing/practiceFactories';
import { buildProvider } from '../../../../dev/testing/recordFactories';
import { createMailtoUrl, formatAddress, resolveProvider } from './provider';

const NOW = new Date('2027-01-11T10:00:00+01:00');
const practice = buildPractice();
const linked = buildProvider({ practiceId: practice.id, name: 'Saved name' });
const cached = {
  practiceId: practice.id,
  practice,
  isRemoved: false,
  fetchedAt: NOW.toISOString(),
  newsReadUntil: null,
};

test.each([
  [MORNING_HOURS, 'open'],
  [[], 'unknown'],
])("a manual provider's status follows its own hours (%#)", (hours, expected) => {
  expect(resolveProvider(buildProvider({ hours }), undefined, NOW).status.state).toBe(expected);
});

test('a linked provider without a cache entry shows its saved copy', () => {
  expect(resolveProvider(linked, undefined, NOW)).toMatchObject({
    details: { name: 'Saved name' },
    status: { state: 'unknown' },
  });
});

test('a removed practice keeps its contact details and loses its hours', () => {
  expect(resolveProvider(linked, { ...cached, isRemoved: true }, NOW)).toMatchObject({
    details: { phone: practice.phone },
    status: { state: 'unknown' },
    practice: null,
  });
});

test.each([
  [null, 2],
  ['2027-01-05T09:00:00Z', 1],
])('news of the last 30 days after %s counts as unread', (newsReadUntil, expected) => {
  const news = ['2027-01-10', '2027-01-05', '2026-11-01'].map(date =>
    buildNewsItem({ publishedAt: `${date}T09:00:00Z` }),
  );
  const entry = { ...cached, practice: { ...practice, news }, newsReadUntil };

  expect(resolveProvider(linked, entry, NOW).unreadNewsCount).toBe(expected);
});

test('an address leaves out its empty parts', () => {
  expect(formatAddress({ street: '', postalCode: '', town: 'Köln' })).toBe('Köln');
});

test('an e-mail address cannot add fields to the mail', () => {
  expect(createMailtoUrl('a@example.org?bcc=b')).toBe('mailto:a@example.org%3Fbcc%3Db');
});
