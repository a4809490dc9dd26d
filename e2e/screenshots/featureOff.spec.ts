import { createStaffedPractice } from '../support/accounts';
import { captureWhenVisible } from '../support/captureStates';
import { editProfile } from '../support/console';
import { test } from '../support/fixtures';
import { createSlots, launchAtPractice } from '../support/reception';

const FEATURES_OFF = {
  requests: false,
  booking: false,
  forms: false,
  waitingRoom: false,
  feedback: false,
};

for (const [name, buttonName, loadedText] of [
  ['request', /^Request$/, 'The practice will receive'],
  ['booking', /^Book$/, 'Morning'],
  ['feedback', /^Feedback$/, 'How satisfied'],
] as const) {
  test(`${name} turned off while its screen is open`, async ({ phone }) => {
    const practice = await createStaffedPractice();
    await createSlots(practice, ['2027-01-15T09:30+01:00']);
    await launchAtPractice(phone, practice);
    await phone.pressButton(buttonName);
    await phone.getText(loadedText).waitFor();
    await editProfile(practice, { features: FEATURES_OFF });
    await captureWhenVisible(phone, 'has turned this off', `reception-${name}-feature-off`);
  });
}
