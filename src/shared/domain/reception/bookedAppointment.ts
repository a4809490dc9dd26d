import type { Appointment } from '../diary/appointment';

export type BookedAppointment = Appointment & { bookingId: string };

const MINUTE_MS = 60_000;
/** Assumed for a diary appointment that has no length. */
const DEFAULT_APPOINTMENT_MINUTES = 30;

export function hasActiveBooking(appointment: Appointment): appointment is BookedAppointment {
  return appointment.bookingId !== null && appointment.cancelledBy === null;
}

export function listCancellableAppointments(
  appointments: readonly Appointment[],
  now: Date,
): BookedAppointment[] {
  return appointments
    .filter(hasActiveBooking)
    .filter(({ start }) => Date.parse(start) > now.getTime());
}

/** An appointment that ends when `slot` starts does not overlap it. */
export function findOverlappingAppointment(
  appointments: readonly Appointment[],
  slot: { start: string; minutes: number },
): Appointment | undefined {
  const slotStartMs = Date.parse(slot.start);
  const slotEndMs = slotStartMs + slot.minutes * MINUTE_MS;
  return appointments.find(({ start, minutes, cancelledBy }) => {
    const startMs = Date.parse(start);
    const endMs = startMs + (minutes ?? DEFAULT_APPOINTMENT_MINUTES) * MINUTE_MS;
    return cancelledBy === null && startMs < slotEndMs && slotStartMs < endMs;
  });
}
