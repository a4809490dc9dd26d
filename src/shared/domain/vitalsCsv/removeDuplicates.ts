import { mapInBatches } from '../mapInBatches';
import type { ImportedReading } from './parseVitalsCsv';

/** Files hold no milliseconds, so instants are compared to the second. */
function getReadingKey({ takenAt, value1, value2, unit }: ImportedReading): string {
  return `${takenAt.slice(0, 19)} ${value1} ${value2} ${unit}`;
}

/** Drops each of `readings` that equals a stored reading or an earlier one of `readings`. */
export async function removeDuplicates(
  readings: readonly ImportedReading[],
  storedReadings: readonly ImportedReading[],
): Promise<ImportedReading[]> {
  const knownKeys = new Set<string>();
  await mapInBatches(storedReadings, reading => knownKeys.add(getReadingKey(reading)));
  const newReadings: ImportedReading[] = [];
  await mapInBatches(readings, reading => {
    const key = getReadingKey(reading);
    if (!knownKeys.has(key)) {
      knownKeys.add(key);
      newReadings.push(reading);
    }
  });
  return newReadings;
}
