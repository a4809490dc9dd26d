import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import { captureScreen } from '../support/captureScreen';
import { captureGermanMessage } from '../support/captureStates';
import { openDiary, openSampleDiary, openSection } from '../support/diary';
import { test } from '../support/fixtures';
import { fillFields, submitForm } from '../support/forms';
import { createPressureHistory } from '../support/vitals';

test('charts with 0, 1 and 2 readings', async ({ phone }) => {
  await openDiary(phone);
  await openSection(phone, 'Vitals');
  await captureScreen(phone, 'vitals-0-readings');

  await phone.pressButton('Add blood pressure');
  await fillFields(phone, { Systolic: '300', Diastolic: '90' });
  await captureGermanMessage(phone, /^Speichern$/, 'muss zwischen', 'vitals-form-out-of-range');
  await submitForm(phone, { Systolic: '180', Diastolic: '110' });
  await captureScreen(phone, 'vitals-1-reading');

  await phone.pressButton('Add blood pressure');
  await phone.pressButton(/^Measured/);
  await phone.pickDate('2026-12-29T07:15');
  await submitForm(phone, { Systolic: '152', Diastolic: '94' });
  await captureScreen(phone, 'vitals-2-readings');
});

test('charts of the five types', async ({ phone }) => {
  await openSampleDiary(phone);
  await openSection(phone, 'Vitals');
  await captureScreen(phone, 'vitals-pressure', { withTablet: true });
  await phone.page.getByTestId('chart-plot').click({ position: { x: 60, y: 60 } });
  await captureScreen(phone, 'vitals-pressure-selected');
  await phone.selectOption('Pulse');
  await phone.selectOption('Week');
  await captureScreen(phone, 'vitals-pulse');
  await phone.selectOption('Weight');
  await phone.selectOption('All');
  await captureScreen(phone, 'vitals-weight');

  await phone.saveRecords({
    readings: [
      ...[38.2, 39.1, 37.4, 36.8].map((value1, index) => ({
        type: 'temp' as const,
        unit: '°C' as const,
        value1,
        takenAt: `2027-01-0${index + 6}T08:00:00Z`,
      })),
      { type: 'glucose', unit: 'mmol/L', value1: 5.6, takenAt: '2026-11-03T06:15:00Z' } as const,
      { type: 'glucose', unit: 'mg/dL', value1: 118, takenAt: '2026-06-20T06:15:00Z' } as const,
    ].map(reading => ({ ...reading, profileId: PROFILE_IDS.anna })),
  });
  await phone.selectOption('Temperature');
  await phone.selectOption('Week');
  await captureScreen(phone, 'vitals-temperature');
  await phone.selectOption('Glucose');
  await captureScreen(phone, 'vitals-glucose');
  await phone.selectOption('Week');
  await captureScreen(phone, 'vitals-empty-period');
  await phone.pressButton('Entered as');
  await captureScreen(phone, 'vitals-form-glucose');
});

test('charts with 20,000 readings', async ({ phone }) => {
  await openSampleDiary(phone);
  await phone.saveRecords({ readings: createPressureHistory(PROFILE_IDS.leo, 20_000) });
  await phone.selectOption('Leo');
  await openSection(phone, 'Vitals');
  await phone.selectOption('Blood pressure');

  for (const range of ['Month', 'Year', 'All']) {
    await phone.selectOption(range);
    await captureScreen(phone, `vitals-20000-readings-${range.toLowerCase()}`, { maxHeight: 1400 });
  }
});
