import type { Appointment } from './appointment';

const MINUTE_MS = 60_000;

/** An appointment stays upcoming until it has ended. */
export function isUpcoming({ start, minutes }: Appointment, now: Date): boolean {
  return Date.parse(start) + (minutes ?? 0) * MINUTE_MS >= now.getTime();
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
