import type { Appointment } from '../diary/appointment';
import { getAppointmentEnd } from '../diary/appointmentStatus';

type BookedAppointment = Appointment & { bookingId: string };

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
  return appointments.find(
    appointment =>
      appointment.cancelledBy === null &&
      new Date(appointment.start) < getAppointmentEnd(slot) &&
      new Date(slot.start) < getAppointmentEnd(appointment),
  );
}
