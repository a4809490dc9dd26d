import { countDaysBetween, type CalendarDate } from '../calendarDate';
import { compareText } from '../compareText';
import type { Vaccination } from './vaccination';

const DUE_SOON_DAY_COUNT = 90;

type DueStatus = 'overdue' | 'dueSoon' | 'dueLater';
type PendingVaccination = Vaccination & { nextDue: CalendarDate };

function getSeriesKey({ profileId, vaccine }: Vaccination): string {
  return `${profileId}/${vaccine.toLowerCase()}`;
}

/** Returns those with a `nextDue` and no later dose of the same vaccine, earliest due first. */
export function listPendingVaccinations(
  vaccinations: readonly Vaccination[],
): PendingVaccination[] {
  const oldestFirst = [...vaccinations].sort((first, second) =>
    compareText(first.date, second.date),
  );
  const latestDates = new Map(oldestFirst.map(dose => [getSeriesKey(dose), dose.date]));
  return vaccinations
    .filter((vaccination): vaccination is PendingVaccination => vaccination.nextDue !== null)
    .filter(vaccination => vaccination.date === latestDates.get(getSeriesKey(vaccination)))
    .sort((first, second) => compareText(first.nextDue, second.nextDue));
}

export function getDueStatus(nextDue: CalendarDate, today: CalendarDate): DueStatus {
  if (nextDue < today) {
    return 'overdue';
  }
  return countDaysBetween(today, nextDue) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'dueLater';
}

/** Returns the pending vaccinations that are overdue or due soon, earliest due first. */
export function listDueVaccinations(
  vaccinations: readonly Vaccination[],
  today: CalendarDate,
): PendingVaccination[] {
  return listPendingVaccinations(vaccinations).filter(
    ({ nextDue }) => getDueStatus(nextDue, today) !== 'dueLater',
  );
}
