import { generateIcsCalendar } from 'ts-ics';
import type { Appointment } from './diary/appointment';
import { getAppointmentEnd } from './diary/appointmentStatus';

interface AppointmentVenue {
  name: string;
  address: string;
}

/** The library escapes line feeds, but passes carriage returns and other control codes through. */
function removeControlCodes(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\n -~\u00a0-\uffff]/g, ' ');
}

/** Returns an iCalendar file. Its UID is stable, so a second import updates the first. */
export function createAppointmentCalendar(
  appointment: Appointment,
  venue: AppointmentVenue,
  now: Date,
): string {
  const location = [venue.name, venue.address].filter(Boolean).join(', ');
  return generateIcsCalendar({
    version: '2.0',
    prodId: '-//Sprechzeit//Diary//EN',
    events: [
      {
        uid: `${encodeURIComponent(appointment.id)}@sprechzeit`,
        stamp: { date: now },
        start: { date: new Date(appointment.start) },
        end: { date: getAppointmentEnd(appointment) },
        summary: removeControlCodes(appointment.title),
        location: removeControlCodes(location) || undefined,
        description: removeControlCodes(appointment.notes) || undefined,
        status: appointment.cancelledBy === null ? 'CONFIRMED' : 'CANCELLED',
      },
    ],
  });
}
