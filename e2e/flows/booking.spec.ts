import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import { createStaffedPractice, signIn, type StaffedPractice } from '../support/accounts';
import { openSection } from '../support/diary';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { openPractice, restartAfterFlush } from '../support/providers';
import {
  blockSocket,
  bookFirstSlot,
  createSlots,
  launchAtPractice,
  listBookings,
  selectSlot,
} from '../support/reception';

// The tests of a worker share this practice, and each uses a day of its own.
let practice: StaffedPractice;

test.beforeAll(async () => {
  practice = await createStaffedPractice();
});

async function confirmBooking(phone: Phone): Promise<void> {
  await phone.pressButton('Confirm booking');
  await phone.pressButton('Agree and send');
  await phone.getText('Appointment booked').waitFor();
}

async function openAppointmentList(phone: Phone): Promise<void> {
  await restartAfterFlush(phone);
  await phone.openTab('Diary');
  await openSection(phone, 'Appointments');
}

test(
  'of two users who book the last slot, one gains the appointment and the other is told',
  { tag: '@acceptance-5' },
  async ({ phone, secondPhone }) => {
    const ownPractice = await createStaffedPractice();
    await createSlots(ownPractice, ['2027-01-18T08:00+01:00']);
    const phones = [phone, secondPhone];
    for (const eachPhone of phones) {
      await launchAtPractice(eachPhone, ownPractice);
      await selectSlot(eachPhone, 'Mon 18 Jan', '08:00');
      await eachPhone.pressButton('Confirm booking');
    }

    await Promise.all(phones.map(eachPhone => eachPhone.pressButton('Agree and send')));

    const results = await Promise.all(
      phones.map(eachPhone =>
        eachPhone.getText(/Appointment booked|Slot no longer free/).innerText(),
      ),
    );
    expect(results.toSorted()).toEqual(['Appointment booked', 'Slot no longer free']);
    const [winner, loser] =
      results[0] === 'Appointment booked' ? [phone, secondPhone] : [secondPhone, phone];
    await expect(loser.getText('No free appointments')).toBeVisible();
    await Promise.all(phones.map(openAppointmentList));
    await expect(winner.getText(ownPractice.name)).toBeVisible();
    await expect(loser.getText(ownPractice.name)).toBeHidden();
  },
);

test('a live update that removes the selected slot says so', async ({ phone }) => {
  await createSlots(practice, ['2027-01-19T08:00+01:00', '2027-01-19T09:00+01:00']);
  await launchAtPractice(phone, practice);
  await selectSlot(phone, 'Tue 19 Jan', '08:00');

  await practice.staff.callApi('POST', `/practices/${practice.id}/slots/delete-free`, {
    from: '2027-01-19T08:00+01:00',
    to: '2027-01-19T08:30+01:00',
  });

  await expect(phone.getText('Slot no longer free')).toBeVisible();
  await expect(phone.getButton('Confirm booking')).toBeDisabled();
});

test('a slot after the clock change keeps its time everywhere', async ({ phone }) => {
  await createSlots(practice, ['2027-11-02T09:00+01:00']);
  await launchAtPractice(phone, practice, { time: '2027-10-25T10:00:00+02:00' });

  await selectSlot(phone, 'Tue 2 Nov', '09:00');
  await confirmBooking(phone);

  await expect(phone.getText('Tue 2 Nov, 09:00')).toBeVisible();
  await openAppointmentList(phone);
  await expect(phone.getButton(practice.name)).toContainText('09:00');
});

test('booking the same time at a second practice asks first', async ({ phone }) => {
  const otherPractice = await createStaffedPractice();
  await createSlots(practice, ['2027-01-20T09:00+01:00']);
  await createSlots(otherPractice, ['2027-01-20T09:00+01:00']);
  const patient = await launchAtPractice(phone, practice);
  await selectSlot(phone, 'Wed 20 Jan', '09:00');
  await confirmBooking(phone);
  await restartAfterFlush(phone);
  await openPractice(phone, otherPractice.name);
  await selectSlot(phone, 'Wed 20 Jan', '09:00');

  await phone.pressButton('Confirm booking');

  await expect(phone.getText('Another appointment at this time')).toBeVisible();
  expect(await listBookings(patient)).toHaveLength(1);
});

test("another profile's appointment at the same time needs no confirmation", async ({ phone }) => {
  await createSlots(practice, ['2027-01-27T09:00+01:00']);
  const patient = await launchAtPractice(phone, practice);
  await phone.saveRecords({
    appointments: [
      { profileId: PROFILE_IDS.leo, title: 'Dentist', start: '2027-01-27T09:00:00+01:00' },
    ],
  });
  await selectSlot(phone, 'Wed 27 Jan', '09:00');

  await confirmBooking(phone);

  expect(await listBookings(patient)).toHaveLength(1);
});

test('a booking that staff cancel while the phone is offline shows as cancelled', async ({
  phone,
}) => {
  await createSlots(practice, ['2027-01-21T09:00+01:00']);
  const patient = await launchAtPractice(phone, practice);
  await selectSlot(phone, 'Thu 21 Jan', '09:00');
  await confirmBooking(phone);
  await openAppointmentList(phone);
  await phone.updateDevice({ isConnected: false });
  const [booking] = await listBookings(patient);
  await practice.staff.callApi('DELETE', `/bookings/${booking?.id}`);

  await phone.updateDevice({ isConnected: true });

  await expect(phone.getButton(practice.name)).toContainText('Cancelled');
});

test('the diary gains the appointment when the app is killed before the reply', async ({
  phone,
}) => {
  await createSlots(practice, ['2027-01-22T09:00+01:00']);
  await blockSocket(phone);
  const patient = await launchAtPractice(phone, practice);
  await selectSlot(phone, 'Fri 22 Jan', '09:00');
  await phone.page.route(/\/book$/, route => route.fetch());
  await phone.pressButton('Confirm booking');
  await phone.pressButton('Agree and send');
  await expect.poll(() => listBookings(patient)).toHaveLength(1);

  await openAppointmentList(phone);

  await expect(phone.getText(practice.name)).toHaveCount(1);
});

test('deleting a booked appointment offers to cancel the booking', async ({ phone }) => {
  await createSlots(practice, ['2027-01-25T09:00+01:00']);
  const patient = await launchAtPractice(phone, practice);
  await selectSlot(phone, 'Mon 25 Jan', '09:00');
  await confirmBooking(phone);
  await openAppointmentList(phone);
  await phone.pressButton(practice.name);

  await phone.pressButton('Delete appointment');
  await phone.getText('Cancel the booking too?').waitFor();
  await phone.pressButton('Cancel booking');

  await expect.poll(() => listBookings(patient)).toMatchObject([{ cancelledBy: 'patient' }]);
  await expect(phone.getText(practice.name)).toBeHidden();
});

test('deleting the diary offers to cancel its bookings', async ({ phone }) => {
  await createSlots(practice, ['2027-01-26T09:00+01:00']);
  const patient = await launchAtPractice(phone, practice);
  await selectSlot(phone, 'Tue 26 Jan', '09:00');
  await confirmBooking(phone);
  await phone.restartApp();
  await phone.openTab('More');
  await phone.pressButton('Delete diary');
  await phone.getText('Remove everything from this phone').waitFor();

  await phone.pressButton('Delete diary');
  await phone.pressButton('Delete everything');
  await phone.pressButton('Cancel booking');

  await expect(phone.getText('Diary deleted')).toBeVisible();
  expect(await listBookings(patient)).toMatchObject([{ cancelledBy: 'patient' }]);
});

test('a booking from another device enters the diary only on request', async ({ phone }) => {
  await createSlots(practice, ['2027-01-12T09:00+01:00']);
  await phone.launchApp();
  await bookFirstSlot(await signIn(phone), practice);
  await phone.openTab('More');
  await phone.pressButton('My bookings');

  await phone.pressButton('Add to diary');
  await phone.pressButton('Show in diary');

  await expect(phone.getText('Booked online')).toBeVisible();
});
