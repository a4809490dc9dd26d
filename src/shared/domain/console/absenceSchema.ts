import { z } from 'zod';
import type { AbsenceInput, AbsenceReason } from '../../../services/api/generated/api.schemas';
import type { CalendarDate, DateRange } from '../calendarDate';
import { createIssueParams } from '../validationMessage';
import { createDateRangeSchema } from './dateRange';

export const ABSENCE_REASONS = ['holiday', 'illness', 'other'] as const;
const MAX_COVER_TEXT_LENGTH = 200;

export interface AbsenceValues extends DateRange {
  reason: AbsenceReason;
  cover: { id: string; name: string } | null;
  /** Applies only without a covering practice. */
  coverText: string;
}

export function createAbsenceSchema(
  practiceId: string,
  today: CalendarDate,
): z.ZodType<AbsenceInput, AbsenceValues> {
  return createDateRangeSchema(today)
    .safeExtend({
      reason: z.enum(ABSENCE_REASONS),
      cover: z
        .object({ id: z.string(), name: z.string() })
        .nullable()
        .refine(cover => cover?.id !== practiceId, {
          params: createIssueParams('errors.codes.cover_is_self'),
        }),
      coverText: z.string().trim().max(MAX_COVER_TEXT_LENGTH),
    })
    .transform(({ cover, coverText, ...absence }) => ({
      ...absence,
      coverPracticeId: cover?.id ?? null,
      coverText: cover ? null : coverText,
    }));
}
