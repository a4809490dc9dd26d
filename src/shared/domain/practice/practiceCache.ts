import type { CoverPractice, PracticeDetail } from '../../../services/api/generated/api.schemas';

export interface CachedPractice {
  practiceId: string;
  /** The last known state. Null if the practice left the directory before it was cached. */
  practice: PracticeDetail | null;
  /** True if the practice has left the directory. */
  isRemoved: boolean;
  fetchedAt: string;
  /** `publishedAt` of the newest news item that the user has seen. */
  newsReadUntil: string | null;
}

export const MAX_UNSAVED_PRACTICE_COUNT = 20;
/** The cache is one storage value, and Android cannot read a value above 2 MB. */
export const NEWS_CHARACTER_BUDGET = 300_000;

/**
 * `entries` are ordered by last fetch, newest first. Drops the oldest unsaved practices, and the
 * news of the oldest entries once the budget is used up. Saved practices always keep their hours.
 */
export function limitPracticeCache(
  entries: readonly CachedPractice[],
  savedPracticeIds: readonly string[],
): CachedPractice[] {
  const droppedEntries = entries
    .filter(entry => !savedPracticeIds.includes(entry.practiceId))
    .slice(MAX_UNSAVED_PRACTICE_COUNT);
  let newsCharacterCount = 0;
  return entries
    .filter(entry => !droppedEntries.includes(entry))
    .map(entry => {
      newsCharacterCount +=
        entry.practice?.news.reduce((sum, item) => sum + item.body.length, 0) ?? 0;
      return entry.practice && newsCharacterCount > NEWS_CHARACTER_BUDGET
        ? { ...entry, practice: { ...entry.practice, news: [] } }
        : entry;
    });
}

/** Builds an entry from an absence that names `practiceId` as its cover, so that it opens offline. */
export function findEmbeddedCover(
  entries: readonly CachedPractice[],
  practiceId: string,
): CachedPractice | undefined {
  for (const { practice, fetchedAt } of entries) {
    const cover = practice?.absences.find(absence => absence.cover?.id === practiceId)?.cover;
    if (cover) {
      return {
        practiceId,
        practice: expandCover(cover),
        isRemoved: false,
        fetchedAt,
        newsReadUntil: null,
      };
    }
  }
  return undefined;
}

function expandCover(cover: CoverPractice): PracticeDetail {
  return {
    ...cover,
    absences: cover.absences.map(dates => ({
      ...dates,
      id: dates.from,
      reason: 'other',
      coverPracticeId: null,
      coverText: null,
      cover: null,
      version: 1,
    })),
    services: '',
    notes: '',
    contacts: [],
    news: [],
    forms: [],
    waitingStatus: null,
  };
}
