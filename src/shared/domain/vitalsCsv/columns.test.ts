import { recognizeColumn } from './columns';

test.each([
  ['Measurement Date', 'date'],
  ['Datum/Uhrzeit', 'date'],
  ['Gerätezeitstempel', 'date'],
  ['timestampUnixMs', 'date'],
  ['TIMESTAMPUNIXMS', 'date'],
  ['Timestamp (YYYY-MM-DDThh:mm:ss)', 'date'],
  ['Messzeit', 'time'],
  ['SYS(mmHg)', 'systolic'],
  ['Systolischer Blutdruck', 'systolic'],
  ['Blood Pressure - Diastolic [mmHg]', 'diastolic'],
  ['Blutdruck (systolisch)', 'systolic'],
  ['Diastolischer Wert', 'diastolic'],
  ['heart_rate', 'pulse'],
  ['Körpergewicht in kg', 'weight'],
  ['K\ufffdrpergewicht', 'weight'],
  ['weightKg', 'weight'],
  ['kg', 'weight'],
  ['Glukosewert-Verlauf mg/dL', 'glucose'],
  ['Blood Sugar Measurement (mg/dL)', 'glucose'],
  ['Temperatur （℃）', 'temp'],
  ['Fat mass (kg)', undefined],
  ['Goal weight', undefined],
  ['Pulse pressure', undefined],
  ['Pulsdruck', undefined],
  ['Room temperature (°C)', undefined],
  ['Cholesterin mg/dL', undefined],
  ['Geburtsdatum', undefined],
  ['C', undefined],
])('the header "%s" is the field %s', (header, field) => {
  expect(recognizeColumn(header, 0).field).toBe(field);
});
