import { openDiary, openSampleDiary, openSection } from '../support/diary';
import { expect, test } from '../support/fixtures';
import { fillFields, submitForm } from '../support/forms';

test(
  'a fresh diary has one profile with empty sections',
  { tag: '@acceptance-1' },
  async ({ phone }) => {
    await openDiary(phone);

    await expect(phone.page.getByRole('radio')).toHaveText(['Me']);
    for (const [section, emptyTitle] of [
      ['Appointments', 'No appointments yet'],
      ['Medications', 'No medications yet'],
      ['Vaccinations', 'No vaccinations yet'],
      ['Vitals', 'No readings yet'],
      ['Treatment notes', 'No treatment notes yet'],
    ] as const) {
      await openSection(phone, section);
      await expect(phone.getText(emptyTitle)).toBeVisible();
      await phone.goBack();
    }
  },
);

test(
  'a vaccination added in airplane mode is there after a restart',
  { tag: '@acceptance-8' },
  async ({ phone }) => {
    await openDiary(phone);
    await phone.updateDevice({ isConnected: false });
    await phone.page.context().setOffline(true);

    await openSection(phone, 'Vaccinations');
    await phone.pressButton('Add vaccination');
    await phone.pressButton('Tetanus');
    await phone.pressButton('After 10 years');
    await submitForm(phone);

    // The preview's own page comes from the network.
    await phone.page.context().setOffline(false);
    await phone.restartApp();
    await phone.openTab('Diary');
    await openSection(phone, 'Vaccinations');
    await expect(phone.getButton(/^Tetanus/)).toContainText('Next: 11 Jan 2037');
  },
);

test('a full disk shows an error and keeps the form for a second try', async ({ phone }) => {
  await openDiary(phone);
  await openSection(phone, 'Treatment notes');
  await phone.pressButton('Add note');
  await fillFields(phone, { Note: 'Stitches come out on Friday.' });
  await phone.updateDevice({ storageFault: 'write' });

  await phone.pressButton(/^Save$/);

  await expect(phone.page.getByRole('alert')).toContainText('free storage');
  await expect(phone.getField('Note')).toHaveValue('Stitches come out on Friday.');
  await phone.updateDevice({ storageFault: 'none' });
  await submitForm(phone);
  await expect(phone.getText('Stitches come out on Friday.')).toHaveCount(1);
});

test('leaving a changed form asks first', async ({ phone }) => {
  await openDiary(phone);
  await openSection(phone, 'Medications');
  await phone.pressButton('Add medication');
  await fillFields(phone, { Name: 'Ibuprofen' });

  await phone.goBack();
  await phone.pressButton('Keep editing');
  await expect(phone.getField('Name')).toHaveValue('Ibuprofen');
  await phone.goBack();
  await phone.pressButton(/^Discard$/);

  await expect(phone.getText('No medications yet')).toBeVisible();
});

test.describe('after a record is deleted', () => {
  test.beforeEach(async ({ phone }) => {
    await openSampleDiary(phone);
    await openSection(phone, 'Medications');
    await phone.pressButton(/^Ramipril/);
    await phone.pressButton(/^Edit/);
    await phone.pressButton('Delete medication');
    await expect(phone.getButton(/^Salbutamol/)).toBeVisible();
    await expect(phone.getButton(/^Ramipril/)).toBeHidden();
  });

  test('Undo restores it', async ({ phone }) => {
    await phone.pressButton('Undo');

    await expect(phone.getButton(/^Ramipril/)).toBeVisible();
  });

  test('a failed Undo can be repeated', async ({ phone }) => {
    await phone.updateDevice({ storageFault: 'write' });
    await phone.pressButton('Undo');
    await expect(phone.getText('free storage')).toBeVisible();
    await phone.updateDevice({ storageFault: 'none' });

    await phone.pressButton('Undo');

    await expect(phone.getButton(/^Ramipril/)).toBeVisible();
  });
});
