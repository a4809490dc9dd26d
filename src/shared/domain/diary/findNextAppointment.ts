import type { Appointment } from './appointment';

export function findNextAppointment(
  appointments: readonly Appointment[],
  now: Date,
): Appointment | undefined {
  return appointments
    .filter(({ start, cancelledBy }) => cancelledBy === null && start >= now.toISOString())
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))[0];
}
