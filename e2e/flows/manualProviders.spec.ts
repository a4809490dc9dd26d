import { PHYSIOTHERAPIST } from '../support/demoPractices';
import { expect, test } from '../support/fixtures';
import { fillFields } from '../support/forms';
import type { Phone } from '../support/Phone';
import { getProviderRow, searchDirectory } from '../support/providers';

async function addManualProvider(phone: Phone, fields: Record<string, string>): Promise<void> {
  await phone.pressButton('Manual entry');
  await fillFields(phone, fields);
  await phone.pressButton('Save');
}

test.beforeEach(({ phone }) => phone.launchApp());

test('a search without results starts a manual entry with overnight hours', async ({ phone }) => {
  await phone.pressButton('Add provider');
  await searchDirectory(phone, 'Hebamme Yvonne');
  await phone.pressButton('Enter “Hebamme Yvonne” manually');
  await phone.pressButton('Add opening hours');
  await phone.pressButton('Add hours on Monday');
  await phone.pressButton('Monday, closes');
  await phone.pickDate('02:00');

  await phone.pressButton('Save');

  await expect(getProviderRow(phone, 'Hebamme Yvonne')).toContainText('until tomorrow, 02:00');
});

test('overlapping hours block the save and name the other range', async ({ phone }) => {
  await phone.pressButton('Manual entry');
  await phone.getField('Name').fill('Hebamme Yvonne');
  await phone.pressButton('Add opening hours');
  await phone.pressButton('Add hours on Monday');
  await phone.pressButton('Add hours on Monday');
  await phone.pressButton('Monday, opens: 15:00');
  await phone.pickDate('11:00');

  await phone.pressButton('Save');

  await expect(phone.getText('Overlaps Monday 08:00–12:00')).toBeVisible();
  await expect(phone.getText('Please correct the opening hours')).toBeVisible();
});

test('an edited manual provider is kept after a restart', async ({ phone }) => {
  await addManualProvider(phone, { Name: 'Dr. Brandt' });
  await getProviderRow(phone, 'Dr. Brandt').click();
  await phone.pressButton('Edit provider');
  await phone.getField('Phone').fill('0221 4710099');
  await phone.pressButton('Save');
  await phone.getButton(/^Call$/).waitFor();

  await phone.restartApp();
  await phone.pressButton('Call Dr. Brandt');

  expect(await phone.getEvents()).toEqual([{ type: 'call', text: '0221 4710099' }]);
});

test('a failed save keeps the form', async ({ phone }) => {
  await phone.getText('Add your first provider').waitFor();
  await phone.updateDevice({ storageFault: 'write' });

  await addManualProvider(phone, { Name: 'Dr. Brandt' });

  await expect(phone.getText('This could not be saved')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Dr. Brandt');
});

test('a linked manual provider gains the hours and keeps its notes', async ({ phone }) => {
  await addManualProvider(phone, { Name: 'Rheinufer', Notes: 'Bring a towel' });
  await getProviderRow(phone, 'Rheinufer').click();

  await phone.pressButton('Link to the directory');
  await getProviderRow(phone, PHYSIOTHERAPIST).click();
  await phone.pressButton(/^Link$/);

  await expect(phone.getText('Bring a towel')).toBeVisible();
  await expect(phone.getText('opens 14:00')).toBeVisible();
});

test('Share hands over the contact details without the own notes', async ({ phone }) => {
  await addManualProvider(phone, { Name: 'Dr. Brandt', Phone: '0221 4710099', Notes: 'Private' });
  await getProviderRow(phone, 'Dr. Brandt').click();

  await phone.pressButton('Share contact details');

  expect(await phone.getEvents()).toEqual([
    { type: 'shareText', text: 'Dr. Brandt\nDoctor\nPhone: 0221 4710099' },
  ]);
});
