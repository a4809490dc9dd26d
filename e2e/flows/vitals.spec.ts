import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import { enlargeText } from '../support/captureScreen';
import { openDiary, openSampleDiary, openSection } from '../support/diary';
import { START_TIME } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fillFields, pickTime, submitForm } from '../support/forms';
import type { Phone } from '../support/Phone';
import { createPressureHistory } from '../support/vitals';

async function openReadingForm(phone: Phone, type: string) {
  await openDiary(phone);
  await openSection(phone, 'Vitals');
  await phone.selectOption(type);
  await phone.pressButton(`Add ${type}`);
}

test('300/90 is blocked with the allowed range', { tag: '@acceptance-7' }, async ({ phone }) => {
  await openReadingForm(phone, 'Blood pressure');
  await fillFields(phone, { Systolic: '300', Diastolic: '90' });

  await phone.pressButton(/^Save$/);

  await expect(phone.page.getByRole('alert')).toContainText(
    'Systolic must be between 50 and 260 mmHg.',
  );
  await expect(phone.getField('Systolic')).toHaveValue('300');
  await phone.goBack();
  await phone.pressButton(/^Discard$/);
  await expect(phone.getText('No readings yet')).toBeVisible();
});

test('correcting the systolic value clears the error about the diastolic', async ({ phone }) => {
  await openReadingForm(phone, 'Blood pressure');
  await fillFields(phone, { Systolic: '80', Diastolic: '90' });
  await phone.pressButton(/^Save$/);
  await expect(phone.getText('Diastolic must be lower')).toBeVisible();

  await fillFields(phone, { Systolic: '130' });

  await expect(phone.getText('Diastolic must be lower')).toBeHidden();
});

test('a reading dated later today is refused', async ({ phone }) => {
  await openReadingForm(phone, 'Weight');
  await fillFields(phone, { Weight: '93,5' });
  await pickTime(phone, /^Measured/, '2027-01-11T18:00');

  await phone.pressButton(/^Save$/);

  await expect(phone.getText('A reading cannot be dated in the future.')).toBeVisible();
});

test('editing the time of a glucose reading keeps its value and unit', async ({ phone }) => {
  await openReadingForm(phone, 'Glucose');
  await phone.selectOption('mmol/L');
  await submitForm(phone, { Glucose: '5,6' });

  await phone.pressButton('Entered as 5.6 mmol/L');
  await pickTime(phone, /^Measured/, '2027-01-10T07:15');
  await submitForm(phone);

  await expect(phone.getButton('Entered as 5.6 mmol/L')).toContainText('Yesterday, 07:15');
});

test('the picker opens at the time of the edited reading', async ({ phone }) => {
  await openReadingForm(phone, 'Pulse');
  await pickTime(phone, /^Measured/, '2027-01-03T07:15');
  await submitForm(phone, { Pulse: '64' });

  await phone.pressButton('Sun 3 Jan, 07:15');
  await phone.pressButton(/^Measured/);

  await expect(phone.page.getByTestId('date-picker')).toHaveValue('2027-01-03T07:15');
});

test('180/110 stays whole at 200% text size and 320 pt', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await openReadingForm(phone, 'Blood pressure');
  await submitForm(phone, { Systolic: '180', Diastolic: '110' });

  await phone.page.evaluateHandle(enlargeText);

  const visibilityFlags = await phone.getText(/^180\/110$/).evaluateAll(elements =>
    elements.map(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right } = range.getBoundingClientRect();
      return range.getClientRects().length === 1 && left >= 32 && right <= 288;
    }),
  );
  expect(visibilityFlags).toEqual([true, true, true, true, true]);
});

test('touching the chart shows the nearest reading', async ({ phone }) => {
  await openSampleDiary(phone);
  await openSection(phone, 'Vitals');

  await phone.page.getByTestId('chart-plot').click({ position: { x: 10, y: 80 } });

  await expect(phone.getText('Selected · 12 Dec 2026, 07:35').locator('..')).toContainText(
    '149/95',
  );
});

test('20,000 readings are all in the chart and only some in the list', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({ readings: createPressureHistory(PROFILE_IDS.leo, 20_000) });
  await phone.selectOption('Leo');
  await openSection(phone, 'Vitals');

  await phone.selectOption('All');

  await expect(phone.page.getByRole('img', { name: '20000 readings' })).toBeVisible();
  expect(await phone.getText('mmHg').count()).toBeLessThan(500);
});

test('Vitals opens on the type of the latest reading, with its chip in view', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({
    readings: [
      { profileId: PROFILE_IDS.anna, type: 'temp', unit: '°C', value1: 37.4, takenAt: START_TIME },
    ],
  });

  await openSection(phone, 'Vitals');

  await expect(
    phone.page.getByRole('radio', { name: 'Temperature', checked: true }),
  ).toBeInViewport({ ratio: 1 });
});
