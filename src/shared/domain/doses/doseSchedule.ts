import { getLocalInstant, getWeekday, type CalendarDate, type TimeOfDay } from '../calendarDate';
import { compareText } from '../compareText';
import { getDoseId, isMedicationCurrent, type Medication } from '../diary/medication';

export interface ScheduledDose {
  /** The id of the `Dose` record that marks it. */
  id: string;
  medication: Medication;
  date: CalendarDate;
  time: TimeOfDay;
  dueAt: Date;
}

export function hasDoseSchedule(medication: Medication): boolean {
  return medication.active && medication.doseTimes.length > 0;
}

export function listDosesOnDate(medication: Medication, date: CalendarDate): ScheduledDose[] {
  if (!isMedicationCurrent(medication, date) || !medication.weekdays.includes(getWeekday(date))) {
    return [];
  }
  return medication.doseTimes.map(time => ({
    id: getDoseId(medication.id, date, time),
    medication,
    date,
    time,
    dueAt: getLocalInstant(date, time),
  }));
}

/** Returns the doses of all `medications` on `date`, by time and then by name. */
export function listDayPlan(
  medications: readonly Medication[],
  date: CalendarDate,
): ScheduledDose[] {
  return medications
    .flatMap(medication => listDosesOnDate(medication, date))
    .sort(
      (first, second) =>
        compareText(first.time, second.time) ||
        first.medication.name.localeCompare(second.medication.name),
    );
}
