import { signIn } from '../support/accounts';
import { openDiary, openSection } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/forms';
import { createPractice } from '../support/operator';

/** Carries no user input: the socket's heartbeat, or a read without query and body. */
const EMPTY_MESSAGE_PATTERN = /^(FRAME 3|GET [^?\s]+ )$/;

test(
  'adding one record of every type sends nothing',
  { tag: '@acceptance-11' },
  async ({ phone }) => {
    test.slow();
    const traffic: string[] = [];
    phone.page.context().on('request', request => {
      traffic.push(`${request.method()} ${request.url()} ${request.postData() ?? ''}`);
    });
    phone.page.on('websocket', socket => {
      socket.on('framesent', ({ payload }) => traffic.push(`FRAME ${payload}`));
    });
    const practice = await createPractice();
    await openDiary(phone);
    // Granting the permission for a reminder would register the push token.
    await phone.updateDevice({ notificationPermission: 'denied' });
    await phone.saveRecords({
      providers: [{ name: practice.name, kind: 'doctor', practiceId: practice.id, sortOrder: 0 }],
    });
    const { token } = await signIn(phone);
    await expect.poll(() => traffic.join()).toMatch(new RegExp(`FRAME .*${token}.*practice:join`));
    const setupMessageCount = traffic.length;

    await phone.pressButton('Add profile');
    await submitForm(phone, { Name: 'Secret Person', Allergies: 'Secret allergy' });
    await phone.pressButton('Profile and emergency details');
    await phone.pressButton('Add emergency contact');
    await submitForm(phone, { Name: 'Secret Contact', Phone: '0171 3920055' });
    await phone.goBack();
    for (const [section, addLabel, values] of [
      ['Appointments', 'Add appointment', { Reason: 'Secret visit' }],
      ['Medications', 'Add medication', { Name: 'Secret drug' }],
      ['Vaccinations', 'Add vaccination', { Vaccine: 'Secret vaccine' }],
      ['Vitals', 'Add blood pressure', { Systolic: '137', Diastolic: '89' }],
      ['Treatment notes', 'Add note', { Note: 'Secret finding' }],
    ] as const) {
      await openSection(phone, section);
      await phone.pressButton(addLabel);
      await submitForm(phone, values);
      await phone.goBack();
    }

    expect(traffic.join()).not.toContain('Secret');
    const laterTraffic = traffic.slice(setupMessageCount);
    expect(laterTraffic.filter(message => !EMPTY_MESSAGE_PATTERN.test(message))).toEqual([]);
  },
);
