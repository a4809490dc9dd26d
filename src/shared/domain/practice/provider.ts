import type {
  AbsenceResponse,
  PracticeDetail,
  PracticeSummary,
} from '../../../services/api/generated/api.schemas';
import { getBerlinDate } from '../berlinTime';
import type { SavedProvider } from '../diary/savedProvider';
import { isNewsUnread } from './news';
import {
  findAbsence,
  getOpenStatus,
  UNKNOWN_STATUS,
  type OpenStatus,
  type Schedule,
} from './openStatus';
import type { CachedPractice } from './practiceCache';

type Address = Pick<SavedProvider, 'street' | 'postalCode' | 'town'>;

export interface ContactDetails
  extends
    Address,
    Pick<SavedProvider, 'name' | 'kind' | 'specialty' | 'phone' | 'email' | 'state'> {
  specialtyEn?: string;
}

export type DirectoryEntry = PracticeSummary | PracticeDetail;

/** What the screens show of a manual provider, a linked provider or an unsaved practice. */
export interface Provider {
  details: ContactDetails;
  status: OpenStatus;
  /** Null for a practice that is not cached or has been removed. */
  schedule: Schedule | null;
  /** The practice's absence that includes today. */
  absence: AbsenceResponse | undefined;
  /** Null for a manual provider, and for a practice that is not cached or has been removed. */
  practice: PracticeDetail | null;
  /** True if the practice has left the directory. */
  isRemoved: boolean;
  fetchedAt: string | null;
  unreadNewsCount: number;
}

/** `fallback` supplies what the cache lacks: a manual provider's data, or a linked one's copy. */
export function resolveProvider(
  fallback: SavedProvider | PracticeDetail,
  cached: CachedPractice | undefined,
  now: Date,
): Provider {
  const practice = cached && !cached.isRemoved ? cached.practice : null;
  const isManual = 'practiceId' in fallback && fallback.practiceId === null;
  const schedule = isManual ? fallback : practice;
  const unreadNews = practice?.news.filter(item =>
    isNewsUnread(item, cached?.newsReadUntil ?? null, now),
  );
  return {
    details: cached?.practice ?? fallback,
    status: schedule ? getOpenStatus(schedule, now) : UNKNOWN_STATUS,
    schedule,
    absence: findAbsence(practice?.absences ?? [], getBerlinDate(now)),
    practice,
    isRemoved: cached?.isRemoved ?? false,
    fetchedAt: cached?.fetchedAt ?? null,
    unreadNewsCount: unreadNews?.length ?? 0,
  };
}

/** "Parkstraße 12, 50667 Köln", or empty without an address. */
export function formatAddress({ street, postalCode, town }: Address): string {
  return [street, `${postalCode} ${town}`.trim()].filter(Boolean).join(', ');
}

export function getSpecialtyLabel(
  details: Pick<ContactDetails, 'specialty' | 'specialtyEn'>,
  language: string,
): string {
  return (language === 'en' && details.specialtyEn) || details.specialty;
}

/** Returns the fields that a linked provider stores, for when the cache is empty. */
export function copyContactDetails(entry: DirectoryEntry): ContactDetails {
  const { name, kind, specialty, phone, street, postalCode, town, state } = entry;
  const email = 'email' in entry ? entry.email : '';
  return { name, kind, specialty, phone, email, street, postalCode, town, state };
}

export function isSameContact(saved: SavedProvider, entry: DirectoryEntry): boolean {
  return Object.entries(copyContactDetails(entry)).every(
    ([field, value]) => saved[field as keyof SavedProvider] === value,
  );
}

/** Escapes `email`, so that it cannot add a subject or further recipients. */
export function createMailtoUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
