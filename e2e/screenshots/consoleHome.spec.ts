import { createStaffedPractice } from '../support/accounts';
import { createBusyPractice, FULL_WEEK_HOURS } from '../support/busyPractice';
import { captureScreen } from '../support/captureScreen';
import { captureAfterPress } from '../support/captureStates';
import { editProfile, openConsole } from '../support/console';
import { test } from '../support/fixtures';
import { createAbsence, publishNews } from '../support/reception';

test('home', async ({ phone }) => {
  const { practice, patient } = await createBusyPractice();
  await editProfile(practice, { name: 'Hausarztpraxis am Hafen' });
  await publishNews(practice, 'Flu vaccine in stock');
  await patient.callApi('POST', '/feedback', { practiceId: practice.id, stars: 5 });
  await createAbsence(practice, '2027-02-15', '2027-02-19');
  await openConsole(phone, practice.staff);
  await phone.selectOption('Low');
  await phone.getText('set just now').waitFor();
  await captureScreen(phone, 'console-home');

  await phone.updateDevice({ isConnected: false });
  await captureScreen(phone, 'console-home-offline');
  await captureAfterPress(phone, /^Back$/, 'Practice console', 'console-more-entry');
});

test('empty lists', async ({ phone }) => {
  await openConsole(phone, (await createStaffedPractice({ features: 'requests', mon: '' })).staff);
  await captureScreen(phone, 'console-home-new-practice');
  for (const [buttonName, text, name] of [
    ['New requests', 'All answered', 'inbox'],
    [/^News/, 'No news yet', 'news'],
    ['Absences and cover', 'No absences planned', 'absences'],
    [/^Forms/, 'No forms yet', 'forms'],
    [/^Feedback/, 'No feedback yet', 'feedback'],
    ['Contact persons', 'No contact persons', 'contacts'],
  ] as const) {
    await captureAfterPress(phone, buttonName, text, `console-${name}-empty`);
    await phone.goBack();
  }
  await captureAfterPress(phone, /^Slots/, 'No slots on this day', 'console-schedule-empty');
  await captureAfterPress(
    phone,
    'Create slots',
    'Opening hours come first',
    'console-series-no-hours',
  );
});

test('features turned off', async ({ phone }) => {
  const { practice } = await createBusyPractice();
  const features = {
    requests: false,
    booking: false,
    forms: false,
    waitingRoom: false,
    feedback: false,
  };
  await editProfile(practice, { features });
  await openConsole(phone, practice.staff);
  await captureAfterPress(
    phone,
    'New requests',
    'Turn on in the profile',
    'console-inbox-feature-off',
  );
  await phone.goBack();
  await captureAfterPress(
    phone,
    /^Slots/,
    'Turn on in the profile',
    'console-schedule-feature-off',
  );
  await phone.goBack();
  await captureAfterPress(
    phone,
    /^Feedback/,
    'Turn on in the profile',
    'console-feedback-feature-off',
  );
});

test('preview as a patient', async ({ phone }) => {
  await openConsole(phone, (await createStaffedPractice(FULL_WEEK_HOURS)).staff);
  await captureAfterPress(
    phone,
    'Preview as a patient',
    'Opening hours',
    'console-patient-preview',
  );
});
