import { createAccount, createStaffedPractice } from '../support/accounts';
import { countTaps, openConsole, openConsoleAndDetail } from '../support/console';
import { expect, test } from '../support/fixtures';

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
    await (
      await createAccount()
    ).callApi('POST', '/feedback', { practiceId: practice.id, stars, text });
  }
  await openConsole(phone, practice.staff);

  await phone.pressButton(/^Feedback/);

  await expect(phone.getText('Very kind')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: '3.5 out of 5 stars' })).toBeVisible();
});
