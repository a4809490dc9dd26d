import { MINUTE_MS } from '../durations';
import type { Appointment } from './appointment';

/** Assumed for an appointment that has no length. */
const DEFAULT_APPOINTMENT_MINUTES = 30;

export function getAppointmentEnd({
  start,
  minutes,
}: Pick<Appointment, 'start' | 'minutes'>): Date {
  return new Date(Date.parse(start) + (minutes ?? DEFAULT_APPOINTMENT_MINUTES) * MINUTE_MS);
}

/** An appointment stays upcoming until it has ended. */
export function isUpcoming(appointment: Appointment, now: Date): boolean {
  return getAppointmentEnd(appointment) >= now;
}

/** Upcoming appointments come first, soonest first, and then past ones, latest first. */
export function sortAppointments(appointments: readonly Appointment[], now: Date): Appointment[] {
  const sorted = [...appointments].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
  return [
    ...sorted.filter(appointment => isUpcoming(appointment, now)),
    ...sorted.filter(appointment => !isUpcoming(appointment, now)).reverse(),
  ];
}

export function findNextAppointment(
  appointments: readonly Appointment[],
  now: Date,
): Appointment | undefined {
  return sortAppointments(appointments, now).find(
    appointment => appointment.cancelledBy === null && isUpcoming(appointment, now),
  );
}
