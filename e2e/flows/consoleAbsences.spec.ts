import { createStaffedPractice } from '../support/accounts';
import {
  chooseCover,
  fillDates,
  openConsole,
  openConsoleAndDetail,
  openConsoleScreen,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import { createPractice } from '../support/operator';
import { openPractice } from '../support/providers';
import { createAbsence } from '../support/reception';

test(
  'a holiday with cover closes the practice for the patient and leads to the cover',
  { tag: '@acceptance-3' },
  async ({ phone, secondPhone }) => {
    const cover = await createPractice({ street: 'Deichstraße 9' });
    await openConsoleAndDetail(phone, secondPhone, await createStaffedPractice());

    await phone.pressButton('Absences and cover');
    await phone.pressButton('Add absence');
    await phone.selectOption('Holiday');
    await fillDates(phone, '11.01.2027', '15.01.2027');
    await chooseCover(phone, cover.name);
    await submitForm(phone);

    await secondPhone.getText(`Closed – cover: ${cover.name}`).click();
    await expect(secondPhone.page.getByRole('heading', { name: cover.name })).toBeVisible();
    await expect(secondPhone.getText('Deichstraße 9').first()).toBeVisible();
  },
);

test("a cover's new name reaches the open screen of the practice it covers for", async ({
  phone,
  secondPhone,
}) => {
  const [practice, cover] = await Promise.all([createStaffedPractice(), createStaffedPractice()]);
  await createAbsence(practice, '2027-01-11', '2027-01-12', { coverPracticeId: cover.id });
  await openConsole(phone, cover.staff);
  await secondPhone.launchApp();
  await openPractice(secondPhone, practice.name);

  await phone.pressButton('Practice profile');
  await submitForm(phone, { 'Practice name': 'Praxis am Deich' });

  await expect(secondPhone.getText('Closed – cover: Praxis am Deich')).toBeVisible();
});

test('an overlapping absence is refused and the form keeps its input', async ({ phone }) => {
  const practice = await openConsoleScreen(phone, 'Absences and cover');
  await createAbsence(practice, '2027-02-01', '2027-02-05');
  await phone.pressButton('Add absence');
  await fillDates(phone, '05.02.2027', '09.02.2027');

  await phone.pressButton(/^Save$/);

  await expect(phone.getText('These days overlap another absence.')).toBeVisible();
  await expect(phone.getField('Last day')).toHaveValue('09.02.2027');
});

test('a cover that is absent on the same days is pointed out', async ({ phone }) => {
  const cover = await createStaffedPractice();
  await createAbsence(cover, '2027-02-04', '2027-02-10');
  await openConsoleScreen(phone, 'Absences and cover');
  await phone.pressButton('Add absence');

  await fillDates(phone, '01.02.2027', '04.02.2027');
  await chooseCover(phone, cover.name);

  await expect(phone.getText('The cover is absent too')).toBeVisible();
});
