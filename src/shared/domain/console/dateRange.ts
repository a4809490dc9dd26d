import { z } from 'zod';
import { countDaysBetween, type CalendarDate, type DateRange } from '../calendarDate';
import { calendarDateSchema } from '../diary/fields';
import { createIssueParams } from '../validationMessage';

// A date further from today than this is a mistyped year.
const MAX_DISTANCE_DAYS = 5 * 366;

export function createPlanningDateSchema(today: CalendarDate): z.ZodISODate {
  return calendarDateSchema.refine(
    date => Math.abs(countDaysBetween(today, date)) <= MAX_DISTANCE_DAYS,
    { params: createIssueParams('console.validation.year') },
  );
}

/** A range that ends neither before its start nor before `today`. */
export function createDateRangeSchema(
  today: CalendarDate,
): z.ZodObject<{ from: z.ZodISODate; to: z.ZodISODate }> {
  const dateSchema = createPlanningDateSchema(today);
  return z
    .object({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => from <= to, {
      path: ['to'],
      params: createIssueParams('errors.codes.end_before_start'),
    })
    .refine(({ to }) => today <= to, {
      path: ['to'],
      params: createIssueParams('console.validation.pastDate'),
    });
}

export function findOverlappingRange<Range extends DateRange>(
  ranges: readonly Range[],
  { from, to }: DateRange,
): Range | undefined {
  return ranges.find(range => range.from <= to && from <= range.to);
}
