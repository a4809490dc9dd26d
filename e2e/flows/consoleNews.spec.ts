import { createStaffedPractice, signIn, submitSignInForm } from '../support/accounts';
import { openConsole, openConsoleAndDetail, openConsoleScreen } from '../support/console';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import { getProviderRow, savePractices } from '../support/providers';
import { publishNews } from '../support/reception';

test(
  'published news alerts a subscribed patient and tops the feed',
  { tag: '@acceptance-4' },
  async ({ phone, secondPhone }) => {
    const practice = await createStaffedPractice();
    await publishNews(practice, 'News: older');
    await secondPhone.launchApp({ notificationPermission: 'granted' });
    await savePractices(secondPhone, [practice.name]);
    const patient = await signIn(secondPhone);
    await patient.callApi('PUT', `/me/subscriptions/${practice.id}`);
    await getProviderRow(secondPhone, practice.name).click();
    await openConsole(phone, practice.staff);

    await phone.pressButton(/^News/);
    await phone.pressButton('Write news');
    await submitForm(
      phone,
      { Headline: 'News: flu vaccine', Text: 'Walk in on any morning.' },
      'Publish',
    );

    await expect(secondPhone.getText(/^News: /).first()).toHaveText('News: flu vaccine');
    await expect
      .poll(() => secondPhone.getEvents())
      .toContainEqual({
        type: 'notification',
        notification: expect.objectContaining({ title: 'News from your practice' }),
      });
  },
);

test.describe('with a news item open in the console and on a patient screen', () => {
  test.beforeEach(async ({ phone, secondPhone }) => {
    const practice = await createStaffedPractice();
    await publishNews(practice, 'Flu vacine');
    await openConsoleAndDetail(phone, secondPhone, practice);
    await secondPhone.getText('Flu vacine').waitFor();
    await phone.pressButton(/^News/);
    await phone.pressButton('Flu vacine');
  });

  test('an edit reaches the patient', async ({ phone, secondPhone }) => {
    await submitForm(phone, { Headline: 'Flu vaccine' });

    await expect(secondPhone.getText('Flu vaccine')).toBeVisible();
  });

  test('a deletion removes it from both', async ({ phone, secondPhone }) => {
    await phone.pressButton('Delete news');
    await phone.pressButton(/^Delete$/);

    await expect(secondPhone.getText('Flu vacine')).toBeHidden();
    await expect(phone.getText('No news yet')).toBeVisible();
  });
});

test('a draft survives an expired session', async ({ phone }) => {
  const { staff } = await openConsoleScreen(phone, /^News/);
  await phone.pressButton('Write news');
  await phone.getField('Headline').fill('Flu vaccine');

  await staff.callApi('DELETE', '/auth/session');
  await submitSignInForm(phone, staff.user.email);
  await phone.pressButton('No news alerts');

  await expect(phone.getField('Headline')).toHaveValue('Flu vaccine');
});
