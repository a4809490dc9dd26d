import { createStaffedPractice, signIn } from '../support/accounts';
import { captureLoadingAndError } from '../support/captureStates';
import { openConsole } from '../support/console';
import { test } from '../support/fixtures';

for (const [name, buttonName, url] of [
  ['inbox', 'New requests', /\/requests\?/],
  ['forms', /^Forms/, /\/forms\?/],
  ['news', /^News/, /\/news(\?|$)/],
  ['schedule', /^Slots/, /\/schedule/],
  ['feedback', /^Feedback/, /\/feedback/],
  ['team', /^Team/, /\/staff$/],
] as const) {
  test(`console ${name}`, async ({ phone }) => {
    await openConsole(phone, (await createStaffedPractice()).staff);
    await captureLoadingAndError(phone, url, `console-${name}`, () =>
      phone.pressButton(buttonName),
    );
  });
}

// The profile and hours screens open only after the home screen has cached this response.
test('console home without the practice profile', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('More');
  await captureLoadingAndError(phone, /\/profile$/, 'console-home', async () => {
    await signIn(phone, (await createStaffedPractice()).staff);
    await phone.pressButton('Practice console');
  });
});
