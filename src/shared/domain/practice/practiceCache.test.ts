import {
  buildAbsence,
  buildNewsItem,
  buildPractice,
} from '../../../../dev/testing/practiceFactories';
import {
  findEmbeddedCover,
  limitPracticeCache,
  MAX_UNSAVED_PRACTICE_COUNT,
  NEWS_CHARACTER_BUDGET,
} from './practiceCache';

function buildEntry(fields: Parameters<typeof buildPractice>[0] = {}) {
  const practice = buildPractice(fields);
  const fetchedAt = '2027-01-11T09:00:00.000Z';
  return { practiceId: practice.id, practice, isRemoved: false, fetchedAt, newsReadUntil: null };
}

test('the oldest unsaved practices are dropped, and an older saved one is kept', () => {
  const unsaved = Array.from({ length: MAX_UNSAVED_PRACTICE_COUNT + 2 }, () => buildEntry());
  const saved = buildEntry();

  const entries = limitPracticeCache([...unsaved, saved], [saved.practiceId]);

  expect(entries).toEqual([...unsaved.slice(0, MAX_UNSAVED_PRACTICE_COUNT), saved]);
});

test('past the news budget, older practices lose their news and keep the rest', () => {
  const news = [buildNewsItem({ body: 'x'.repeat(NEWS_CHARACTER_BUDGET) })];
  const [newer, older] = [buildEntry({ news }), buildEntry({ news })];

  const entries = limitPracticeCache([newer, older], [older.practiceId]);

  expect(entries.map(entry => entry.practice)).toEqual([
    newer.practice,
    { ...older.practice, news: [] },
  ]);
});

test('a cover that was never fetched is read from the absence that names it', () => {
  const cover = buildPractice({ name: 'Praxis Nord' });
  const entry = buildEntry({ absences: [buildAbsence({ cover })] });

  expect(findEmbeddedCover([entry], cover.id)?.practice).toEqual(cover);
});
