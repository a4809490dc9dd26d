import { z } from 'zod';
import type {
  BookingResponse,
  SlotCreate,
  SlotRange,
} from '../../../services/api/generated/api.schemas';
import { getBerlinInstant } from '../berlinTime';
import type { CalendarDate, DateRange, TimeOfDay } from '../calendarDate';
import { END_OF_DAY, normalizeClosingTime, START_OF_DAY } from '../practice/weeklyHours';
import { createIssueParams } from '../validationMessage';
import { createDateRangeSchema, createPlanningDateSchema } from './dateRange';
import type { SlotSeries } from './slotGeneration';

export const SLOT_LENGTHS_MINUTES = [5, 10, 15, 20, 25, 30, 40, 45, 50, 60, 90, 120];
export const DEFAULT_SLOT_MINUTES = 15;
const MAX_LABEL_LENGTH = 60;

/** The times apply only if `isAllDay` is false. */
export interface TimeWindow {
  isAllDay: boolean;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
}

export const DEFAULT_TIME_WINDOW: TimeWindow = {
  isAllDay: true,
  startTime: '08:00',
  endTime: '12:00',
};

const slotFields = { minutes: z.number(), label: z.string().trim().max(MAX_LABEL_LENGTH) };

const timeWindowSchema = z
  .object({ isAllDay: z.boolean(), startTime: z.string(), endTime: z.string() })
  .transform(({ isAllDay, startTime, endTime }) =>
    isAllDay
      ? { startTime: START_OF_DAY, endTime: END_OF_DAY }
      : { startTime, endTime: normalizeClosingTime(endTime) },
  );

const endBeforeStartIssue = {
  path: ['times'],
  params: createIssueParams('errors.codes.end_before_start'),
};

interface SlotSeriesValues extends DateRange {
  weekdays: number[];
  times: TimeWindow;
  minutes: number;
  label: string;
}

export function createSlotSeriesSchema(
  today: CalendarDate,
): z.ZodType<SlotSeries, SlotSeriesValues> {
  return createDateRangeSchema(today)
    .safeExtend({ ...slotFields, weekdays: z.array(z.number()), times: timeWindowSchema })
    .refine(({ times }) => times.startTime < times.endTime, endBeforeStartIssue)
    .transform(({ times, ...series }) => ({ ...series, ...times }));
}

interface SingleSlotValues {
  date: CalendarDate;
  time: TimeOfDay;
  minutes: number;
  label: string;
}

export function createSingleSlotSchema(
  today: CalendarDate,
): z.ZodType<SlotCreate, SingleSlotValues> {
  return z
    .object({ ...slotFields, date: createPlanningDateSchema(today), time: z.string() })
    .transform(({ date, time, ...slot }) => ({
      ...slot,
      start: getBerlinInstant(date, time).toISOString(),
    }));
}

interface SlotRangeValues extends DateRange {
  times: TimeWindow;
  /** Null stands for every label, and an empty string for the slots without one. */
  label: string | null;
}

/** One continuous range, from the start time on the first day to the end time on the last. */
export function createSlotRangeSchema(today: CalendarDate): z.ZodType<SlotRange, SlotRangeValues> {
  return createDateRangeSchema(today)
    .safeExtend({ times: timeWindowSchema, label: z.string().nullable() })
    .refine(
      ({ from, to, times }) => from !== to || times.startTime < times.endTime,
      endBeforeStartIssue,
    )
    .transform(({ from, to, times, label }) => ({
      from: getBerlinInstant(from, times.startTime).toISOString(),
      to: getBerlinInstant(to, times.endTime).toISOString(),
      label,
    }));
}

export function isInSlotRange(
  { start, label }: Pick<BookingResponse, 'start' | 'label'>,
  range: SlotRange,
): boolean {
  const startMs = Date.parse(start);
  const hasLabel = range.label == null || range.label === label;
  return hasLabel && Date.parse(range.from) <= startMs && startMs < Date.parse(range.to);
}
