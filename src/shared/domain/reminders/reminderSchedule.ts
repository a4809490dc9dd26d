import { addDays, getLocalDate, getLocalInstant } from '../calendarDate';
import type { Appointment } from '../diary/appointment';
import type { Medication } from '../diary/medication';
import type { Vaccination } from '../diary/vaccination';
import { hasDoseSchedule, listDosesOnDate, type ScheduledDose } from '../doses/doseSchedule';
import type { Refill } from '../doses/refill';
import { MINUTE_MS } from '../durations';

/** iOS keeps 64 pending notifications, and Android allows notifee 50. */
export const MAX_REMINDER_COUNT = 50;
const DATE_REMINDER_TIME = '09:00';
const VACCINATION_NOTICE_DAYS = 14;

export interface ReminderSources {
  medications: readonly Medication[];
  markedDoseIds: ReadonlySet<string>;
  appointments: readonly Appointment[];
  /** Those whose next dose is still to be given. */
  vaccinations: readonly Vaccination[];
  refills: readonly Refill[];
}

export type Reminder = { id: string; triggerAt: Date } & (
  | { kind: 'doses'; doses: ScheduledDose[] }
  | { kind: 'appointment'; appointment: Appointment }
  | { kind: 'vaccination'; vaccination: Vaccination }
  | { kind: 'refill'; refill: Refill }
  | { kind: 'renewal' }
);

/** Stops when the doses alone would overflow the schedule. */
function listUpcomingDoses(
  medication: Medication,
  markedDoseIds: ReadonlySet<string>,
  now: Date,
): ScheduledDose[] {
  const { startDate, endDate } = medication;
  const today = getLocalDate(now);
  const doses: ScheduledDose[] = [];
  const instants = new Set<number>();
  let date = startDate > today ? startDate : today;
  for (
    ;
    instants.size <= MAX_REMINDER_COUNT && date <= (endDate ?? date);
    date = addDays(date, 1)
  ) {
    for (const dose of listDosesOnDate(medication, date)) {
      if (dose.dueAt > now && !markedDoseIds.has(dose.id)) {
        doses.push(dose);
        instants.add(dose.dueAt.getTime());
      }
    }
  }
  return doses;
}

function listDoseReminders({ medications, markedDoseIds }: ReminderSources, now: Date): Reminder[] {
  const dosesByInstant = new Map<number, ScheduledDose[]>();
  const doses = medications
    .filter(medication => medication.isReminderEnabled && hasDoseSchedule(medication))
    .flatMap(medication => listUpcomingDoses(medication, markedDoseIds, now));
  for (const dose of doses) {
    const instant = dose.dueAt.getTime();
    dosesByInstant.set(instant, [...(dosesByInstant.get(instant) ?? []), dose]);
  }
  return [...dosesByInstant].map(([instant, dueDoses]) => ({
    id: `doses-${instant}`,
    triggerAt: new Date(instant),
    kind: 'doses',
    doses: dueDoses,
  }));
}

function listAppointmentReminders(appointment: Appointment): Reminder[] {
  const { id, start, reminderMinutesBefore, cancelledBy } = appointment;
  if (reminderMinutesBefore === null || cancelledBy !== null) {
    return [];
  }
  const triggerAt = new Date(Date.parse(start) - reminderMinutesBefore * MINUTE_MS);
  return [{ id: `appointment-${id}`, triggerAt, kind: 'appointment', appointment }];
}

function listVaccinationReminders(vaccination: Vaccination): Reminder[] {
  const { id, nextDue, isReminderEnabled } = vaccination;
  if (nextDue === null || !isReminderEnabled) {
    return [];
  }
  return [addDays(nextDue, -VACCINATION_NOTICE_DAYS), nextDue].map(date => ({
    id: `vaccination-${id}-${date}`,
    triggerAt: getLocalInstant(date, DATE_REMINDER_TIME),
    kind: 'vaccination',
    vaccination,
  }));
}

function createRefillReminder(refill: Refill): Reminder {
  const triggerAt = getLocalInstant(refill.warningDate, DATE_REMINDER_TIME);
  return { id: `refill-${refill.medication.id}`, triggerAt, kind: 'refill', refill };
}

/**
 * Returns the next reminders of all profiles, earliest first. If there are more than fit, the last
 * one is a `renewal`, which asks to open the app at the time of the first omitted reminder.
 */
export function getReminderSchedule(sources: ReminderSources, now: Date): Reminder[] {
  const reminders = [
    ...listDoseReminders(sources, now),
    ...sources.appointments.flatMap(listAppointmentReminders),
    ...sources.vaccinations.flatMap(listVaccinationReminders),
    ...sources.refills.map(createRefillReminder),
  ]
    .filter(reminder => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime());

  const firstOmitted = reminders[MAX_REMINDER_COUNT - 1];
  if (firstOmitted === undefined) {
    return reminders;
  }
  return [
    ...reminders.slice(0, MAX_REMINDER_COUNT - 1),
    { id: 'renewal', triggerAt: firstOmitted.triggerAt, kind: 'renewal' },
  ];
}
