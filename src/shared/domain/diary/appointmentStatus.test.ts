import { buildAppointment } from '../../../../dev/testing/recordFactories';
import { findNextAppointment, isUpcoming, sortAppointments } from './appointmentStatus';

const now = new Date('2027-01-11T09:00:00Z');

function buildOnDay(day, fields) {
  return buildAppointment({ title: day, start: `2027-01-${day}T08:00:00Z`, ...fields });
}

test('an appointment in progress is upcoming', () => {
  expect(isUpcoming(buildOnDay('11', { minutes: 90 }), now)).toBe(true);
});

test('an appointment without a length stays upcoming after its start', () => {
  const appointment = buildAppointment({ start: '2027-01-11T09:00:00Z', minutes: null });

  expect(isUpcoming(appointment, new Date('2027-01-11T09:05:00Z'))).toBe(true);
});

test('an appointment that has ended is past', () => {
  expect(isUpcoming(buildOnDay('11', { minutes: 30 }), now)).toBe(false);
});

test('lists upcoming appointments soonest first, then past ones latest first', () => {
  const appointments = ['03', '20', '08', '14'].map(day => buildOnDay(day));

  const sorted = sortAppointments(appointments, now);

  expect(sorted.map(({ title }) => title)).toEqual(['14', '20', '08', '03']);
});

test('the next appointment is not a cancelled one', () => {
  const appointments = [buildOnDay('14', { cancelledBy: 'practice' }), buildOnDay('20')];

  expect(findNextAppointment(appointments, now).title).toBe('20');
});
