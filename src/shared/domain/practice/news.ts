import type { NewsItemResponse } from '../../../services/api/generated/api.schemas';
import { DAY_MS } from '../durations';

const UNREAD_NEWS_MAX_AGE_MS = 30 * DAY_MS;

/** Old items never count, so that a newly saved practice does not report its whole archive. */
export function isNewsUnread(item: NewsItemResponse, readUntil: string | null, now: Date): boolean {
  const publishedAtMs = Date.parse(item.publishedAt);
  const isRecent = now.getTime() - publishedAtMs <= UNREAD_NEWS_MAX_AGE_MS;
  return isRecent && (readUntil === null || publishedAtMs > Date.parse(readUntil));
}
