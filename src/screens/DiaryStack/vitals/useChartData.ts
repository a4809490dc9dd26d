import { useMemo } from 'react';
import type { CalendarDate, DateRange } from '../../../shared/domain/calendarDate';
import type { GlucoseUnit, VitalReading } from '../../../shared/domain/diary/vitalReading';
import {
  createSample,
  filterSamples,
  findDefaultRange,
  getRangePeriod,
  type ChartRange,
  type Sample,
} from '../../../shared/domain/vitalChart/samples';
import { calculateStatistics, type Statistics } from '../../../shared/domain/vitalChart/statistics';

interface ChartData {
  range: ChartRange;
  period: DateRange;
  /** The samples inside `period`. */
  samples: Sample[];
  statistics: Statistics | null;
  latestSample: Sample | undefined;
}

/** While `chosenRange` is null, the range is the shortest from a month up that has a reading. */
export function useChartData(
  readings: readonly VitalReading[],
  glucoseUnit: GlucoseUnit,
  chosenRange: ChartRange | null,
  today: CalendarDate,
): ChartData {
  const allSamples = useMemo(
    () => readings.map(reading => createSample(reading, glucoseUnit)),
    [readings, glucoseUnit],
  );
  return useMemo(() => {
    const range = chosenRange ?? findDefaultRange(allSamples, today);
    const period = getRangePeriod(range, allSamples, today);
    const samples = filterSamples(allSamples, period);
    const statistics = calculateStatistics(samples);
    return { range, period, samples, statistics, latestSample: allSamples.at(-1) };
  }, [allSamples, chosenRange, today]);
}
