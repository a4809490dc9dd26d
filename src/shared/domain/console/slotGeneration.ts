import type { SlotCreate } from '../../../services/api/generated/api.schemas';
import { getBerlinInstant } from '../berlinTime';
import {
  addDays,
  getWeekday,
  type CalendarDate,
  type DateRange,
  type TimeOfDay,
} from '../calendarDate';
import { MINUTE_MS } from '../durations';
import { listOpeningRows, type Schedule } from '../practice/openStatus';

export const MAX_SLOT_COUNT = 5000;

export interface SlotSeries extends DateRange {
  weekdays: number[];
  /** The part of each day's opening hours that gets slots. */
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  minutes: number;
  label: string;
}

export interface SlotPlan {
  /** Generation stops once there are more than `MAX_SLOT_COUNT`. */
  slots: SlotCreate[];
  /** The days that have opening hours but fall in an absence or on a public holiday. */
  skippedDates: CalendarDate[];
}

function generateDaySlots(
  schedule: Schedule,
  series: SlotSeries,
  date: CalendarDate,
): SlotCreate[] {
  const { startTime, endTime, minutes, label } = series;
  const durationMs = minutes * MINUTE_MS;
  return listOpeningRows(schedule, date).flatMap(({ opens, closes }) => {
    // Slots are counted in elapsed time, so they keep their length when the clocks change.
    const startMs = getBerlinInstant(date, opens > startTime ? opens : startTime).getTime();
    const endMs = getBerlinInstant(date, closes < endTime ? closes : endTime).getTime();
    return Array.from({ length: Math.floor((endMs - startMs) / durationMs) }, (_, index) => ({
      start: new Date(startMs + index * durationMs).toISOString(),
      minutes,
      label,
    }));
  });
}

/** Fills the opening hours after `now`. The server skips the slots that exist already. */
export function generateSlots(schedule: Schedule, series: SlotSeries, now: Date): SlotPlan {
  const weekdays = series.weekdays.filter(weekday =>
    schedule.hours.some(row => row.weekday === weekday),
  );
  const slots: SlotCreate[] = [];
  const skippedDates: CalendarDate[] = [];
  for (
    let date = series.from;
    date <= series.to && slots.length <= MAX_SLOT_COUNT;
    date = addDays(date, 1)
  ) {
    if (!weekdays.includes(getWeekday(date))) {
      continue;
    }
    if (listOpeningRows(schedule, date).length === 0) {
      skippedDates.push(date);
    }
    slots.push(
      ...generateDaySlots(schedule, series, date).filter(slot => new Date(slot.start) > now),
    );
  }
  return { slots, skippedDates };
}
