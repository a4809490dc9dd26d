import { createStaffedPractice, signIn } from '../support/accounts';
import {
  chooseCover,
  countTaps,
  editHours,
  editProfile,
  fillDates,
  getSwitch,
  openConsole,
  pickTime,
  readProfile,
  submitForm,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createPractice } from '../support/operator';
import { getProviderRow, openPractice, savePractices } from '../support/providers';

async function openConsoleAndDetail(phone: Phone, patientPhone: Phone, columns = {}) {
  const practice = await createStaffedPractice(columns);
  await openConsole(phone, practice.staff);
  await patientPhone.launchApp();
  await openPractice(patientPhone, practice.name);
  return practice;
}

async function openEditor(phone: Phone, menuTitle: string) {
  const practice = await createStaffedPractice();
  await openConsole(phone, practice.staff);
  await phone.pressButton(menuTitle);
  return practice;
}

test(
  'a holiday with cover closes the practice for the patient and leads to the cover',
  { tag: '@acceptance-3' },
  async ({ phone, secondPhone }) => {
    const cover = await createPractice({ street: 'Deichstraße 9' });
    await openConsoleAndDetail(phone, secondPhone);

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

test(
  'published news alerts a subscribed patient and tops the feed',
  { tag: '@acceptance-4' },
  async ({ phone, secondPhone }) => {
    const practice = await createStaffedPractice();
    await practice.staff.callApi('POST', `/practices/${practice.id}/news`, {
      title: 'News: older',
      body: 'Text',
    });
    await secondPhone.launchApp({ notificationPermission: 'granted' });
    await savePractices(secondPhone, [practice.name]);
    const patient = await signIn(secondPhone);
    await patient.callApi('PUT', `/me/subscriptions/${practice.id}`);
    await getProviderRow(secondPhone, practice.name).click();
    await openConsole(phone, practice.staff);

    await phone.pressButton(/^News/);
    await phone.pressButton('Write news');
    await phone.getField('Headline').fill('News: flu vaccine');
    await phone.getField('Text').fill('Walk in on any morning.');
    await submitForm(phone, 'Publish');

    await expect(secondPhone.getText(/^News: /).first()).toHaveText('News: flu vaccine');
    await expect
      .poll(() => secondPhone.getEvents())
      .toContainEqual({
        type: 'notification',
        notification: expect.objectContaining({ title: 'News from your practice' }),
      });
  },
);

test('edited and deleted news reach the open patient screen', async ({ phone, secondPhone }) => {
  const practice = await openConsoleAndDetail(phone, secondPhone);
  await practice.staff.callApi('POST', `/practices/${practice.id}/news`, {
    title: 'Flu vacine',
    body: 'Text',
  });
  await phone.pressButton(/^News/);

  await phone.pressButton('Flu vacine');
  await phone.getField('Headline').fill('Flu vaccine');
  await submitForm(phone);
  await expect(secondPhone.getText('Flu vaccine')).toBeVisible();

  await phone.pressButton('Flu vaccine');
  await phone.pressButton('Delete news');
  await phone.pressButton(/^Delete$/);
  await expect(secondPhone.getText('Flu vaccine')).toBeHidden();
  await expect(phone.getText('No news yet')).toBeVisible();
});

test('one tap sets the waiting level on the open patient screen', async ({
  phone,
  secondPhone,
}) => {
  await openConsoleAndDetail(phone, secondPhone);
  const getTapCount = await countTaps(phone);

  await phone.selectOption('High');

  await expect(secondPhone.getText('Long wait')).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('profile, contact and hours edits reach the open patient screen', async ({
  phone,
  secondPhone,
}) => {
  await openConsoleAndDetail(phone, secondPhone);
  await expect(secondPhone.getButton(/^Book$/)).toBeVisible();

  await phone.pressButton('Practice profile');
  await phone.getField('On-call number').fill('0461 777000');
  await getSwitch(phone, 'Online booking').click();
  await submitForm(phone);
  await expect(secondPhone.getText('0461 777000')).toBeVisible();
  await expect(secondPhone.getButton(/^Book$/)).toBeHidden();

  await phone.pressButton('Contact persons');
  await phone.pressButton('Add a person');
  await phone.getField('Name').fill('Dr. Ida Roth');
  await submitForm(phone);
  await expect(secondPhone.getText('Dr. Ida Roth')).toBeVisible();

  await phone.pressButton('Opening hours');
  await pickTime(phone, 'Monday, closes', '10:00');
  await submitForm(phone);
  await expect(secondPhone.getText('08:00–10:00')).toBeVisible();
});

test("a cover's new name reaches the open screen of the practice it covers for", async ({
  phone,
  secondPhone,
}) => {
  const [practice, cover] = await Promise.all([createStaffedPractice(), createStaffedPractice()]);
  const absence = {
    from: '2027-01-11',
    to: '2027-01-12',
    reason: 'illness',
    coverPracticeId: cover.id,
  };
  await practice.staff.callApi('POST', `/practices/${practice.id}/absences`, absence);
  await openConsole(phone, cover.staff);
  await secondPhone.launchApp();
  await openPractice(secondPhone, practice.name);

  await phone.pressButton('Practice profile');
  await phone.getField('Practice name').fill('Praxis am Deich');
  await submitForm(phone);

  await expect(secondPhone.getText('Closed – cover: Praxis am Deich')).toBeVisible();
});

test("the position is taken from the phone's location", async ({ phone }) => {
  const practice = await openEditor(phone, 'Practice profile');
  await phone.updateDevice({ position: { lat: 54.7812, lng: 9.4301 } });

  await phone.pressButton('Use my location');
  await expect(phone.getField('Latitude')).toHaveValue('54.78120');
  await submitForm(phone);

  expect(await readProfile(practice)).toMatchObject({ lat: 54.7812, lng: 9.4301 });
});

test("an untouched profile form follows a colleague's edit", async ({ phone }) => {
  const practice = await openEditor(phone, 'Practice profile');
  await phone.getField('Phone').waitFor();

  await editProfile(practice, { phone: '0461 222' });

  await expect(phone.getField('Phone')).toHaveValue('0461 222');
});

test('an outdated profile edit is refused, and both edits can then be saved', async ({ phone }) => {
  const practice = await openEditor(phone, 'Practice profile');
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

test("an outdated hours edit shows the colleague's hours and keeps the input", async ({
  phone,
}) => {
  const practice = await openEditor(phone, 'Opening hours');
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
  const practice = await openEditor(phone, 'Opening hours');
  await phone.pressButton('Add hours on Monday');
  await pickTime(phone, 'Monday, opens', '11:00');

  await phone.pressButton(/^Save$/);

  await expect(phone.getText('Overlaps Monday 08:00–12:00')).toBeVisible();
  await expect(phone.getText('Please check the fields marked in red.')).toBeVisible();
  expect((await readProfile(practice)).hours).toHaveLength(1);
});

test('an overlapping absence is refused and the form keeps its input', async ({ phone }) => {
  const { id, staff } = await openEditor(phone, 'Absences and cover');
  await staff.callApi('POST', `/practices/${id}/absences`, {
    from: '2027-02-01',
    to: '2027-02-05',
    reason: 'holiday',
  });
  await phone.pressButton('Add absence');
  await fillDates(phone, '05.02.2027', '09.02.2027');

  await phone.pressButton(/^Save$/);

  await expect(phone.getText('These days overlap another absence.')).toBeVisible();
  await expect(phone.getField('Last day')).toHaveValue('09.02.2027');
});

test('a cover that is absent on the same days is pointed out', async ({ phone }) => {
  const cover = await createStaffedPractice();
  await cover.staff.callApi('POST', `/practices/${cover.id}/absences`, {
    from: '2027-02-04',
    to: '2027-02-10',
    reason: 'holiday',
  });
  await openEditor(phone, 'Absences and cover');
  await phone.pressButton('Add absence');

  await fillDates(phone, '01.02.2027', '04.02.2027');
  await chooseCover(phone, cover.name);

  await expect(phone.getText('The cover is absent too')).toBeVisible();
});
