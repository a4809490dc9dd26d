import type { Sample } from './samples';

export interface ValueSummary {
  average: number;
  lowest: number;
  highest: number;
}

/** Each list has one entry per series, so `lowest` may combine values of two readings. */
export type Statistics = Record<keyof ValueSummary, number[]>;

/** `values` must not be empty. */
export function summarizeValues(values: readonly number[]): ValueSummary {
  // Math.min(...values) overflows the stack on a long history.
  return {
    average: values.reduce((sum, value) => sum + value) / values.length,
    lowest: values.reduce((lowest, value) => Math.min(lowest, value)),
    highest: values.reduce((highest, value) => Math.max(highest, value)),
  };
}

/** Returns one summary per series. */
export function summarizeSeries(samples: readonly Sample[]): ValueSummary[] {
  return (samples[0]?.values ?? []).map((_value, seriesIndex) =>
    summarizeValues(samples.flatMap(sample => sample.values[seriesIndex] ?? [])),
  );
}

/** Returns null if `samples` is empty. Averages are rounded to one decimal. */
export function calculateStatistics(samples: readonly Sample[]): Statistics | null {
  if (samples.length === 0) {
    return null;
  }
  const summaries = summarizeSeries(samples);
  return {
    average: summaries.map(summary => Math.round(summary.average * 10) / 10),
    lowest: summaries.map(summary => summary.lowest),
    highest: summaries.map(summary => summary.highest),
  };
}
