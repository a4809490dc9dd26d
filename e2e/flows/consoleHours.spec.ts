import { createStaffedPractice } from '../support/accounts';
import {
  editHours,
  openConsoleAndDetail,
  openConsoleScreen,
  readProfile,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { pickTime, submitForm } from '../support/forms';

test("an outdated hours edit shows the colleague's hours and keeps the input", async ({
  phone,
}) => {
  const practice = await openConsoleScreen(phone, 'Opening hours');
  await pickTime(phone, 'Monday, closes', '13:00');
  const hours = [{ weekday: 1, opens: '09:00', closes: '11:00' }];
  await editHours(practice, hours);

  await phone.pressButton(/^Save$/);
  await expect(phone.page.getByRole('dialog')).toContainText('09:00–11:00');
  await phone.pressButton('Keep editing');

  await expect(phone.getButton('Monday, closes')).toContainText('13:00');
  expect(await readProfile(practice)).toMatchObject({ hours });
});

test('overlapping hours are refused with their cause', async ({ phone }) => {
  const practice = await openConsoleScreen(phone, 'Opening hours');
  await phone.pressButton('Add hours on Monday');
  await pickTime(phone, 'Monday, opens', '11:00');

  await phone.pressButton(/^Save$/);

  await expect(phone.getText('Overlaps Monday 08:00–12:00')).toBeVisible();
  await expect(phone.getText('Please check the fields marked in red.')).toBeVisible();
  expect((await readProfile(practice)).hours).toHaveLength(1);
});

test('an hours edit reaches the open patient screen', async ({ phone, secondPhone }) => {
  await openConsoleAndDetail(phone, secondPhone, await createStaffedPractice());

  await phone.pressButton('Opening hours');
  await pickTime(phone, 'Monday, closes', '10:00');
  await submitForm(phone);

  await expect(secondPhone.getText('08:00–10:00')).toBeVisible();
});
