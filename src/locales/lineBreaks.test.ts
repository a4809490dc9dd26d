import { de } from './de';
import { addWordBreaks, keepNumbersWhole } from './lineBreaks';

test.each([
  ['Ihre Gesundheitskarte', 'Ihre Gesundheits-karte'],
  ['Schweigepflichtentbindung', 'Schweigepflicht-entbindung'],
  ['Hausarztpraxis', 'Hausarzt-praxis'],
  ['Gemeinschaftspraxis', 'Gemeinschafts-praxis'],
  ['kostenpflichtig', 'kostenpflichtig'],
  ['empfang@hausarztpraxis.example', 'empfang|@hausarztpraxis.example'],
  ['www.hausarztpraxis.example', 'www.hausarztpraxis.example'],
  ['in der Hausarztpraxis.', 'in der Hausarzt-praxis.'],
  ['16 mg/12,5 mg', '16 mg/|12,5 mg'],
  ['118 mg/dL', '118 mg/dL'],
])('breaks "%s" as "%s"', (text, expected) => {
  expect(addWordBreaks(text).replaceAll('\u00ad', '-').replaceAll('\u200b', '|')).toBe(expected);
});

test.each([
  ['Tom · +49 171 3920012', 'Tom · +49_171_3920012'],
  ['Salbutamol 100 µg', 'Salbutamol 100_µg'],
  ['bis 22. Jan.', 'bis 22._Jan.'],
  ['03.04.2026 07:30', '03.04.2026 07:30'],
  ['3 gebuchte Termine', '3 gebuchte Termine'],
])('joins the numbers of "%s" as "%s"', (text, expected) => {
  expect(keepNumbersWhole(text).replaceAll('\u00a0', '_')).toBe(expected);
});

test('texts that are sent, stored or shared have no soft hyphen', () => {
  const { console: staffConsole, daily, diary, providers, reception } = de;
  const texts = [
    staffConsole.request.presets,
    daily.document,
    daily.reminders,
    diary.medications.title,
    diary.vaccinations,
    providers.kinds,
    reception.alerts,
    reception.booking,
  ];

  expect(JSON.stringify(texts)).not.toContain('\u00ad');
});
