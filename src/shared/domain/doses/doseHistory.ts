import { addDays, getLocalDate, type CalendarDate } from '../calendarDate';
import { compareText } from '../compareText';
import type { Dose, Medication } from '../diary/medication';
import { listDosesOnDate, type ScheduledDose } from './doseSchedule';

export type DoseStatus = Dose['status'] | 'unmarked';

export interface DoseEntry extends Omit<ScheduledDose, 'dueAt'> {
  status: DoseStatus;
}

export interface DoseDay {
  date: CalendarDate;
  entries: DoseEntry[];
}

/**
 * Returns the days from `firstDate` to today that have a due or marked dose, newest first.
 * Earlier schedules are not stored, so a day that has marks at other times shows those alone.
 */
export function listDoseDays(
  medication: Medication,
  marks: readonly Dose[],
  firstDate: CalendarDate,
  now: Date,
): DoseDay[] {
  const today = getLocalDate(now);
  const recentMarks = marks.filter(mark => mark.date >= firstDate);
  const days: DoseDay[] = [];
  for (let date = today; date >= firstDate; date = addDays(date, -1)) {
    const dayMarks = recentMarks.filter(mark => mark.date === date);
    const hadOtherSchedule = dayMarks.some(mark => !medication.doseTimes.includes(mark.time));
    const unmarkedDoses = listDosesOnDate(medication, date).filter(
      dose => !hadOtherSchedule && dose.dueAt <= now && !dayMarks.some(({ id }) => id === dose.id),
    );
    const entries = [
      ...dayMarks.map(({ id, time, status }): DoseEntry => ({
        id,
        medication,
        date,
        time,
        status,
      })),
      ...unmarkedDoses.map((dose): DoseEntry => ({ ...dose, status: 'unmarked' })),
    ].sort((first, second) => compareText(first.time, second.time));
    if (entries.length > 0) {
      days.push({ date, entries });
    }
  }
  return days;
}

export function countDosesByStatus(days: DoseDay[]): Record<DoseStatus, number> {
  const counts = { taken: 0, skipped: 0, unmarked: 0 };
  for (const { status } of days.flatMap(day => day.entries)) {
    counts[status] += 1;
  }
  return counts;
}
