import { addDays, getLocalDate, type CalendarDate, type DateRange } from '../calendarDate';
import { compareText } from '../compareText';
import type { Medication } from '../diary/medication';
import { getRunOutDate } from './stock';

const REFILL_NOTICE_DAYS = 7;
const REQUEST_NOTICE_DAYS = 14;

export interface Refill {
  medication: Medication;
  runOutDate: CalendarDate;
  /** The first date on which the app warns. */
  warningDate: CalendarDate;
  /** The prescriber's absence in the days before `runOutDate`. */
  absence: DateRange | null;
  /** The date of a recent prescription request, so that the user does not send a second one. */
  requestDate: CalendarDate | null;
}

export const NO_REFILL_REQUEST = { refillRequestId: null, refillRequestedAt: null };

function mergeAdjacentRanges(ranges: readonly DateRange[]): DateRange[] {
  const merged: DateRange[] = [];
  for (const { from, to } of [...ranges].sort((first, second) =>
    compareText(first.from, second.from),
  )) {
    const previous = merged.at(-1);
    if (previous && from <= addDays(previous.to, 1)) {
      previous.to = to;
    } else {
      merged.push({ from, to });
    }
  }
  return merged;
}

function getRecentRequestDate(
  { refillRequestedAt }: Medication,
  today: CalendarDate,
): CalendarDate | null {
  const date = refillRequestedAt && getLocalDate(refillRequestedAt);
  return date && today <= addDays(date, REQUEST_NOTICE_DAYS) ? date : null;
}

/** Returns null if the stock does not run out. `absences` are those of the prescriber. */
export function getRefill(
  medication: Medication,
  absences: readonly DateRange[],
  today: CalendarDate,
): Refill | null {
  const runOutDate = getRunOutDate(medication);
  if (runOutDate === null) {
    return null;
  }
  const noticeStart = addDays(runOutDate, -REFILL_NOTICE_DAYS);
  const noticeEnd = runOutDate > today ? runOutDate : today;
  const absence = mergeAdjacentRanges(absences).find(
    ({ from, to }) => from <= noticeEnd && to >= noticeStart && to >= today,
  );
  const deadline = absence && absence.from < runOutDate ? absence.from : runOutDate;
  const warningDate = addDays(deadline, -REFILL_NOTICE_DAYS);
  return {
    medication,
    runOutDate,
    warningDate,
    absence: absence ?? null,
    requestDate: getRecentRequestDate(medication, today),
  };
}

/** Returns the id of `medication` and of those that are due and can share its request. */
export function listMedicationIdsToRequest(
  { id, profileId, providerId }: Medication,
  refills: readonly Refill[],
  today: CalendarDate,
): string[] {
  const dueIds = refills
    .filter(({ warningDate, requestDate }) => warningDate <= today && requestDate === null)
    .map(refill => refill.medication)
    .filter(other => other.profileId === profileId && other.providerId === providerId)
    .map(other => other.id);
  return [...new Set([id, ...dueIds])];
}
