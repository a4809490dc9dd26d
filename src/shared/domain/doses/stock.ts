import { addDays, getLocalDate, getWeekday, type CalendarDate } from '../calendarDate';
import type { Medication } from '../diary/medication';
import { hasDoseSchedule, listDosesOnDate } from './doseSchedule';

type Stock = NonNullable<Medication['stock']>;

function getFirstConsumptionDate({ startDate }: Medication, stock: Stock): CalendarDate {
  const countDate = getLocalDate(stock.countedAt);
  return startDate > countDate ? startDate : countDate;
}

/** Every dose that was due since the count is subtracted, whether or not it was marked. */
export function getRemainingUnits(medication: Medication, now: Date): number | null {
  const { stock, unitsPerDose } = medication;
  if (stock === null) {
    return null;
  }
  const countedAt = new Date(stock.countedAt);
  const today = getLocalDate(now);
  let units = stock.units;
  let date = getFirstConsumptionDate(medication, stock);
  for (; date <= today && units > 0; date = addDays(date, 1)) {
    const dueDoses = listDosesOnDate(medication, date).filter(
      ({ dueAt }) => dueAt > countedAt && dueAt <= now,
    );
    units -= dueDoses.length * unitsPerDose;
  }
  return Math.max(units, 0);
}

/**
 * Returns the date of the first dose that the stock does not cover. Null without a stock or a
 * schedule, and if the stock lasts until the medication's end date.
 */
export function getRunOutDate(medication: Medication): CalendarDate | null {
  const { stock, unitsPerDose, doseTimes, weekdays, endDate } = medication;
  if (stock === null || !hasDoseSchedule(medication)) {
    return null;
  }
  const firstDate = getFirstConsumptionDate(medication, stock);
  const countBeforeStock = listDosesOnDate(medication, firstDate).filter(
    ({ dueAt }) => dueAt <= new Date(stock.countedAt),
  ).length;
  const coveredDoseCount = countBeforeStock + Math.floor(stock.units / unitsPerDose);
  const coveredDayCount = Math.floor(coveredDoseCount / doseTimes.length);

  const weekStart = addDays(firstDate, 7 * Math.floor(coveredDayCount / weekdays.length));
  const doseDates = Array.from({ length: 7 }, (_, index) => addDays(weekStart, index)).filter(
    date => weekdays.includes(getWeekday(date)),
  );
  const runOutDate = doseDates[coveredDayCount % weekdays.length] ?? weekStart;
  return endDate !== null && runOutDate > endDate ? null : runOutDate;
}

/** Returns the stock as counted at `now`, with `addedUnits` on top of what remains. */
export function addToStock(medication: Medication, addedUnits: number, now: Date): Stock {
  const units = (getRemainingUnits(medication, now) ?? 0) + addedUnits;
  return { units, countedAt: now.toISOString() };
}
