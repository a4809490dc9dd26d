import moment from 'moment';
import { addDays, getLocalDate, type CalendarDate, type DateRange } from '../calendarDate';
import { convertReadingValue, type GlucoseUnit, type VitalReading } from '../diary/vitalReading';

/** A reading in the display unit. `values` has one entry per series: two for blood pressure. */
export interface Sample {
  timeMs: number;
  values: number[];
}

export const CHART_RANGES = ['week', 'month', 'year', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

/** For `all`, this is the minimum. */
const RANGE_DAY_COUNTS: Record<ChartRange, number> = { week: 7, month: 31, year: 365, all: 7 };

export function createSample(reading: VitalReading, glucoseUnit: GlucoseUnit): Sample {
  const value = convertReadingValue(reading, glucoseUnit);
  return {
    timeMs: Date.parse(reading.takenAt),
    values: reading.value2 === null ? [value] : [value, reading.value2],
  };
}

/** `samples` must be sorted oldest first. */
export function getRangePeriod(
  range: ChartRange,
  samples: readonly Sample[],
  today: CalendarDate,
): DateRange {
  const from = addDays(today, 1 - RANGE_DAY_COUNTS[range]);
  const [first, last] = [samples[0], samples.at(-1)];
  if (range !== 'all' || first === undefined || last === undefined) {
    return { from, to: today };
  }
  const firstDate = getLocalDate(new Date(first.timeMs));
  const lastDate = getLocalDate(new Date(last.timeMs));
  return { from: firstDate < from ? firstDate : from, to: lastDate > today ? lastDate : today };
}

/** In the device's time zone. `endMs` is exclusive. */
export function getPeriodBounds({ from, to }: DateRange): { startMs: number; endMs: number } {
  return { startMs: moment(from).valueOf(), endMs: moment(addDays(to, 1)).valueOf() };
}

export function filterSamples(samples: readonly Sample[], period: DateRange): Sample[] {
  const { startMs, endMs } = getPeriodBounds(period);
  return samples.filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}

/** Returns the shortest range, from a month up, that contains the latest of `samples`. */
export function findDefaultRange(samples: readonly Sample[], today: CalendarDate): ChartRange {
  const containsLatest = (range: ChartRange): boolean =>
    filterSamples(samples.slice(-1), getRangePeriod(range, samples, today)).length > 0;
  return (['month', 'year'] as const).find(containsLatest) ?? 'all';
}
