import { openSampleDiary } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { listReminders, tapReminder } from '../support/medications';
import type { Phone } from '../support/Phone';

function getDoseCheckbox(phone: Phone, name: string) {
  return phone.page.getByRole('checkbox', { name: `Taken: ${name}` });
}

test('a ticked dose is not reminded', async ({ phone }) => {
  await openSampleDiary(phone);
  const getEveningBody = async () =>
    (await listReminders(phone)).find(({ body }) => body.includes('19:00'))?.body;
  await expect.poll(getEveningBody).toBe('4 doses are due at 19:00.');

  await getDoseCheckbox(phone, 'Vitamin D').click();

  await expect.poll(getEveningBody).toBe('3 doses are due at 19:00.');
});

test('a ticked dose stays taken after a restart', async ({ phone }) => {
  await openSampleDiary(phone);
  await getDoseCheckbox(phone, 'Vitamin D').click();
  await expect(getDoseCheckbox(phone, 'Vitamin D')).toBeChecked();

  await phone.restartApp();
  await phone.openTab('Diary');

  await expect(getDoseCheckbox(phone, 'Vitamin D')).toBeChecked();
});

test('a skipped dose appears in the history of its medication', async ({ phone }) => {
  await openSampleDiary(phone);

  await phone.pressButton(/^Vitamin D/);
  await phone.selectOption('Skipped');
  await phone.pressButton(/^Vitamin D.*skipped/);
  await phone.pressButton('Stock and history');

  await expect(phone.getButton('Today, 19:00: Skipped')).toBeVisible();
});

test('a dose that cannot be saved stays unmarked and says so', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.updateDevice({ storageFault: 'write' });

  await getDoseCheckbox(phone, 'Vitamin D').click();

  await expect(phone.getText('This could not be saved')).toBeVisible();
  await expect(getDoseCheckbox(phone, 'Vitamin D')).not.toBeChecked();
});

test('the due doses of another profile are marked in two taps', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.setTime('2027-01-11T19:05:00+01:00');

  await phone.pressButton('3 doses are due for Oma Inge');
  await phone.pressButton('Mark all as taken, 19:00');

  await expect(phone.getText('3 of 3 taken')).toBeVisible();
});

test('allowing notifications from the Diary tab schedules the reminders', async ({ phone }) => {
  await openSampleDiary(phone, { notificationPermission: 'denied' });

  await phone.pressButton('Allow notifications');

  await expect.poll(() => listReminders(phone)).toHaveLength(50);
  await expect(phone.getText('Reminders cannot reach you')).toBeHidden();
});

test('a tapped appointment reminder opens the appointment', async ({ phone }) => {
  await openSampleDiary(phone);

  await tapReminder(phone, 'appointment');

  await expect(phone.getText('Bring the readings of the last four weeks.')).toBeVisible();
});

test("a tapped dose reminder leaves the open screen for today's doses", async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.openTab('More');
  await phone.pressButton('Export and restore');

  await tapReminder(phone, 'doses');

  await expect(getDoseCheckbox(phone, 'Vitamin D')).toBeVisible();
});
