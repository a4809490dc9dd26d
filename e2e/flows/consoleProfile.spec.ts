import { createStaffedPractice } from '../support/accounts';
import {
  editProfile,
  openConsoleAndDetail,
  openConsoleScreen,
  readProfile,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { getSwitch, submitForm } from '../support/forms';

test('a profile edit reaches the open patient screen', async ({ phone, secondPhone }) => {
  await openConsoleAndDetail(phone, secondPhone, await createStaffedPractice());

  await phone.pressButton('Practice profile');
  await submitForm(phone, { 'On-call number': '0461 777000' });

  await expect(secondPhone.getText('0461 777000')).toBeVisible();
});

test('turning a feature off hides its button on the open patient screen', async ({
  phone,
  secondPhone,
}) => {
  await openConsoleAndDetail(phone, secondPhone, await createStaffedPractice());
  await expect(secondPhone.getButton(/^Book$/)).toBeVisible();

  await phone.pressButton('Practice profile');
  await getSwitch(phone, 'Online booking').click();
  await submitForm(phone);

  await expect(secondPhone.getButton(/^Book$/)).toBeHidden();
});

test('a new contact person reaches the open patient screen', async ({ phone, secondPhone }) => {
  await openConsoleAndDetail(phone, secondPhone, await createStaffedPractice());

  await phone.pressButton('Contact persons');
  await phone.pressButton('Add a person');
  await submitForm(phone, { Name: 'Dr. Ida Roth' });

  await expect(secondPhone.getText('Dr. Ida Roth')).toBeVisible();
});

test("the position is taken from the phone's location", async ({ phone }) => {
  const practice = await openConsoleScreen(phone, 'Practice profile');
  await phone.updateDevice({ position: { lat: 54.7812, lng: 9.4301 } });

  await phone.pressButton('Use my location');
  await expect(phone.getField('Latitude')).toHaveValue('54.78120');
  await submitForm(phone);

  expect(await readProfile(practice)).toMatchObject({ lat: 54.7812, lng: 9.4301 });
});

test("an untouched profile form follows a colleague's edit", async ({ phone }) => {
  const practice = await openConsoleScreen(phone, 'Practice profile');
  await phone.getField('Phone').waitFor();

  await editProfile(practice, { phone: '0461 222' });

  await expect(phone.getField('Phone')).toHaveValue('0461 222');
});

test('an outdated profile edit is refused, and both edits can then be saved', async ({ phone }) => {
  const practice = await openConsoleScreen(phone, 'Practice profile');
  await phone.getField('Services').fill('Home visits');
  await editProfile(practice, { phone: '0461 222' });

  await phone.pressButton(/^Save$/);
  await expect(phone.page.getByRole('dialog')).toContainText('0461 222');
  expect(await readProfile(practice)).toMatchObject({ services: '' });

  await phone.pressButton('Save both');
  await expect
    .poll(() => readProfile(practice))
    .toMatchObject({ services: 'Home visits', phone: '0461 222' });
});
