import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import { createBookedAppointment, openDiary, openSampleDiary, openSection } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import { Phone } from '../support/Phone';

function readDiaryText(phone: Phone) {
  return phone.page.evaluate(async () =>
    JSON.stringify((await window.preview.loadStore()).getState().diary),
  );
}

test('deleting a profile deletes its records', { tag: '@acceptance-9' }, async ({ phone }) => {
  await openDiary(phone);
  await phone.pressButton('Add profile');
  await submitForm(phone, { Name: 'Mila' });
  await openSection(phone, 'Treatment notes');
  await phone.pressButton('Add note');
  await submitForm(phone, { Note: 'Chickenpox' });
  await phone.goBack();
  expect(await readDiaryText(phone)).toContain('Chickenpox');

  await phone.pressButton('Profile and emergency details');
  await phone.pressButton('Delete profile');
  await expect(phone.getText('Delete Mila?')).toBeVisible();
  await phone.pressButton('Delete profile');

  await expect(phone.page.getByRole('radio')).toHaveText(['Me']);
  await phone.restartApp();
  await phone.openTab('Diary');
  expect(await readDiaryText(phone)).not.toMatch(/Chickenpox|Mila/);
});

test('setting up the first profile opens its form, then offers contacts', async ({ phone }) => {
  await openDiary(phone);

  await phone.pressButton('Set up your profile');
  await submitForm(phone, { Name: 'Mila' });

  await expect(phone.getButton('Add emergency contact')).toBeVisible();
});

test('the only profile cannot be deleted', { tag: '@acceptance-9' }, async ({ phone }) => {
  await openDiary(phone);

  await phone.pressButton('Set up your profile');
  await phone.goBack();

  await expect(phone.getText('The only profile cannot be deleted.')).toBeVisible();
  await expect(phone.getButton('Delete profile')).toBeHidden();
});

test('deleting a profile offers to cancel its upcoming bookings', async ({ phone }) => {
  await openSampleDiary(phone);
  const appointment = createBookedAppointment({ profileId: PROFILE_IDS.leo, bookingId: 'booking' });
  await phone.saveRecords({ appointments: [appointment] });
  await phone.selectOption('Leo');
  await phone.pressButton('Profile and emergency details');

  await phone.pressButton('Delete profile');
  await expect(phone.getText('Delete Leo?')).toBeVisible();
  await phone.pressButton('Delete profile');

  await expect(phone.getText('Cancel the booking too?')).toBeVisible();
});

test('a birth date stays the same in another time zone', async ({ phone, browser }) => {
  await openDiary(phone);
  await phone.pressButton('Add profile');
  await submitForm(phone, { Name: 'Karl', 'Date of birth': '27.7.1969' });

  const context = await browser.newContext({
    storageState: await phone.page.context().storageState({ indexedDB: true }),
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
  });
  const movedPhone = new Phone(await context.newPage());
  await openDiary(movedPhone);
  await movedPhone.selectOption('Karl');
  await movedPhone.pressButton('Profile and emergency details');

  await expect(movedPhone.getText('Born 27 Jul 1969')).toBeVisible();
  await movedPhone.pressButton('Edit profile');
  await movedPhone.pressButton('Pick Date of birth');
  await expect(movedPhone.page.getByTestId('date-picker')).toHaveValue('1969-07-27');
  await context.close();
});
