import type { CalendarDate } from '../calendarDate';
import { isMedicationCurrent, type Medication } from './medication';

const STATUS_ORDER = ['active', 'planned', 'paused', 'ended'] as const;
type MedicationStatus = (typeof STATUS_ORDER)[number];

export function getMedicationStatus(medication: Medication, today: CalendarDate): MedicationStatus {
  if (isMedicationCurrent(medication, today)) {
    return 'active';
  }
  if (medication.endDate !== null && medication.endDate < today) {
    return 'ended';
  }
  return medication.active ? 'planned' : 'paused';
}

/** Sorts by status, and within a status by name. */
export function sortMedications(
  medications: readonly Medication[],
  today: CalendarDate,
): Medication[] {
  const getRank = (medication: Medication): number =>
    STATUS_ORDER.indexOf(getMedicationStatus(medication, today));
  return [...medications].sort(
    (first, second) => getRank(first) - getRank(second) || first.name.localeCompare(second.name),
  );
}
