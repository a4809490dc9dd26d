import { buildAppointment } from '../../../../dev/testing/recordFactories';
import { findOverlappingAppointment, listCancellableAppointments } from './bookedAppointment';

const slot = { start: '2027-01-14T09:00:00+01:00', minutes: 15 };

test.each([
  [{ start: '2027-01-14T08:00:00Z', minutes: 15 }, true],
  [{ start: '2027-01-14T07:50:00Z', minutes: 15 }, true],
  [{ start: '2027-01-14T07:45:00Z', minutes: null }, true],
  [{ start: '2027-01-14T07:45:00Z', minutes: 15 }, false],
  [{ start: '2027-01-14T08:15:00Z', minutes: 15 }, false],
  [{ start: '2027-01-14T08:00:00Z', cancelledBy: 'practice' }, false],
])('the appointment %j overlaps 09:00-09:15: %s', (fields, expected) => {
  expect(findOverlappingAppointment([buildAppointment(fields)], slot) !== undefined).toBe(expected);
});

test('only an upcoming booking that is not cancelled can be cancelled', () => {
  const upcoming = buildAppointment({ bookingId: 'a' });
  const others = [
    buildAppointment(),
    buildAppointment({ bookingId: 'b', cancelledBy: 'patient' }),
    buildAppointment({ bookingId: 'c', start: '2027-01-04T08:00:00Z' }),
  ];

  const result = listCancellableAppointments([upcoming, ...others], new Date('2027-01-11'));

  expect(result).toEqual([upcoming]);
});
