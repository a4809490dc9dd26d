import { VITAL_TYPES } from '../diary/vitalReading';
import type { ImportedReading } from './parseVitalsCsv';

export interface TypeSummary {
  count: number;
  first: ImportedReading;
  latest: ImportedReading;
}

/** Returns a summary for each type that occurs in `readings`. */
export function summarizeByType(readings: readonly ImportedReading[]): TypeSummary[] {
  return VITAL_TYPES.map(type => readings.filter(reading => reading.type === type))
    .filter(group => group.length > 0)
    .map(group => ({
      count: group.length,
      first: group.reduce((first, other) => (other.takenAt < first.takenAt ? other : first)),
      latest: group.reduce((latest, other) => (other.takenAt > latest.takenAt ? other : latest)),
    }));
}
