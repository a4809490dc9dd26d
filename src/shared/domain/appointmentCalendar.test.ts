import { buildAppointment } from '../../../dev/testing/recordFactories';
import { createAppointmentCalendar } from './appointmentCalendar';

const NOW = new Date('2027-01-11T09:00:00Z');
const VENUE = { name: 'Praxis Brandt', address: 'Parkweg 1, 50667 Köln' };

function listLines(fields) {
  const calendar = createAppointmentCalendar(buildAppointment(fields), VENUE, NOW);
  return calendar.replaceAll('\r\n ', '').split(/\r\n|\r|\n/);
}

test('the event has the start and end in UTC, and the venue', () => {
  const lines = listLines({ start: '2027-01-14T09:30:00+01:00', minutes: 20 });

  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20270114T083000Z',
      'DTEND:20270114T085000Z',
      'LOCATION:Praxis Brandt\\, Parkweg 1\\, 50667 Köln',
    ]),
  );
});

test('line breaks and separators in a text stay inside its property', () => {
  const lines = listLines({ notes: 'a;b\\c\r\nEND:VEVENT\rATTENDEE:x\u0000y' });

  expect(lines).toContain('DESCRIPTION:a\\;b\\\\c\\nEND:VEVENT\\nATTENDEE:x y');
});

test('a cancelled appointment is a cancelled event', () => {
  expect(listLines({ cancelledBy: 'practice' })).toContain('STATUS:CANCELLED');
});
