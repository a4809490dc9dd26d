import { createAccount, createStaffedPractice } from '../support/accounts';
import { countTaps, openConsole, openConsoleAndDetail } from '../support/console';
import { expect, test } from '../support/fixtures';
import { publishNews } from '../support/reception';

test('one tap sets the waiting level on the open patient screen', async ({
  phone,
  secondPhone,
}) => {
  await openConsoleAndDetail(phone, secondPhone, await createStaffedPractice());
  const getTapCount = await countTaps(phone);

  await phone.selectOption('High');

  await expect(secondPhone.getText('Long wait')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('feedback is listed with its average', async ({ phone }) => {
  const practice = await createStaffedPractice();
  for (const [stars, text] of [
    [5, 'Very kind'],
    [2, 'Long wait'],
  ]) {
    const patient = await createAccount();
    await patient.callApi('POST', '/feedback', { practiceId: practice.id, stars, text });
  }
  await openConsole(phone, practice.staff);

  await phone.pressButton(/^Feedback/);

  await expect(phone.getText('Very kind')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: '3.5 out of 5 stars' })).toBeVisible();
});

test('the patient preview shows the practice as patients see it', async ({ phone }) => {
  const practice = await createStaffedPractice();
  await publishNews(practice, 'Flu vaccine');
  await openConsole(phone, practice.staff);
  await phone.selectOption('High');

  await phone.pressButton('Preview as a patient');

  await expect(phone.getText('This is how patients see your practice.')).toBeVisible();
  await expect(phone.getText('Long wait')).toBeVisible();
  await expect(phone.getText('Flu vaccine')).toBeVisible();
});

test("the patient preview leaves out the staff member's own notes", async ({ phone }) => {
  const { id, name, staff } = await createStaffedPractice();
  await openConsole(phone, staff);
  await phone.saveRecords({
    providers: [{ practiceId: id, name, kind: 'doctor', notes: 'Key at the back', sortOrder: 0 }],
  });

  await phone.pressButton('Preview as a patient');

  await expect(phone.getButton(/^Call$/)).toBeVisible();
  await expect(phone.getText('Key at the back')).toBeHidden();
});

test('new feedback appears in the open list', async ({ phone }) => {
  const [practice, patient] = await Promise.all([createStaffedPractice(), createAccount()]);
  await openConsole(phone, practice.staff);
  await phone.pressButton(/^Feedback/);
  await phone.getText('No feedback yet').waitFor();

  await patient.callApi('POST', '/feedback', { practiceId: practice.id, stars: 5, text: 'Kind' });

  await expect(phone.getText(/^Kind$/)).toBeVisible();
});
