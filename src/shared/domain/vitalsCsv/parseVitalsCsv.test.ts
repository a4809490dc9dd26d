import moment from 'moment';
import { parseVitalsCsv } from './parseVitalsCsv';

const NOW = new Date('2027-01-11T10:00:00+01:00');

function parseLines(lines, options = {}) {
  return parseVitalsCsv(lines.join('\n'), { now: NOW, ...options });
}

function listReadings({ readings }) {
  return readings.map(({ takenAt, value1, value2, unit }) =>
    [moment(takenAt).format('YYYY-MM-DD HH:mm'), value1, value2, unit].filter(Boolean).join(' '),
  );
}

function listRejections({ rejectedRows }) {
  return rejectedRows.map(({ line, reason }) => `${line} ${reason}`);
}

describe('layouts', () => {
  const expected = ['2026-05-14 07:30 70.5 kg', '2026-05-15 07:45 70.1 kg'];
  const clean = ['Date,Time,Weight', '2026-05-14,07:30,70.5', '2026-05-15,07:45,70.1'];
  const [header, first, second] = clean;

  test.each([
    ['LF', clean.join('\n')],
    ['CRLF', `${clean.join('\r\n')}\r\n`],
    ['CR', clean.join('\r')],
    ['mixed line ends', `${header}\r\n${first}\n${second}`],
    ['a BOM before a quoted header', `\ufeff"Date",Time,Weight\n${first}\n${second}`],
    ['tabs', clean.join('\n').replaceAll(',', '\t')],
    ['a preamble', `sep=,\nName;Anna\nDate,2026-06-01\n\n${clean.join('\n')}`],
    ['blank and separator rows', `${header}\n\n${first}\n  \n${second}\n,,\n`],
    ['a repeated header', `${header}\n${first}\n${header}\n${second}`],
    ['trailing separators', `${header}\n${first},\n${second},`],
    ['reversed columns', 'kg;Zeit;Datum\n70,5;07:30;14.05.2026\n70,1;07:45;15.05.2026'],
    ['spaces before quotes', 'Date, kg\n"2026-05-14 07:30", "70,5"\n"2026-05-15 07:45", "70,1"'],
    ['units in cells', `${header}\n${first} kg\n${second}\u00a0KG`],
  ])('%s give the readings of the clean file', async (_name, text) => {
    const result = await parseVitalsCsv(text, { now: NOW });

    expect([listReadings(result), result.rejectedRows]).toEqual([expected, []]);
  });

  test('each table uses its own header, and one without vitals is skipped', async () => {
    const result = await parseLines([
      'Waage',
      'Datum;Uhrzeit;kg;BMI',
      '02.05.2026;06:50;61,2;21,9',
      'Aktivität',
      'Datum;Uhrzeit;Schritte',
      '02.05.2026;23:00;95',
      'Datum;Uhrzeit;Sys;Dia;Puls',
      '02.05.2026;07:00;118;76;58',
    ]);

    expect(listReadings(result)).toEqual([
      '2026-05-02 06:50 61.2 kg',
      '2026-05-02 07:00 118 76 mmHg',
      '2026-05-02 07:00 58 bpm',
    ]);
  });

  test('unrecognised columns are named', async () => {
    const result = await parseLines(['Date,Fat mass (kg),Weight (kg),', '2026-05-14,19,70,']);

    expect(result.ignoredHeaders).toEqual(['Fat mass (kg)']);
  });

  test('rows and line numbers are intact across chunks', async () => {
    const rows = Array.from({ length: 4000 }, () => '2026-05-14 07:30,70.5,"two\nlines"');

    const result = await parseLines(['Date,Weight,Notes', ...rows, '2026-05-14,900,']);

    expect([result.readings.length, listRejections(result)]).toEqual([4000, ['8002 outOfRange']]);
  });
});

describe('values', () => {
  test.each([
    ['Blutdruck', '120 / 80 mmHg', '120 80 mmHg'],
    ['Weight (lb)', '154', '69.85 kg'],
    ['Temperature °F', '98,6', '37 °C'],
    ['Blutzucker (mmol/l)', '5,6', '5.6 mmol/L'],
    ['Glucose', '5,6', '5.6 mmol/L'],
    ['Glucose', '101', '101 mg/dL'],
    ['Glucose (mmol/L)', '101 mg/dL', '101 mg/dL'],
    ['Glucose;Unit', '25;mmol/L', '25 mmol/L'],
    ['Puls (1/min)', '６４', '64 bpm'],
  ])('%s with %s is %s', async (header, cells, expected) => {
    const result = await parseLines([`Date;${header}`, `2026-05-14 07:30;${cells}`]);

    expect(listReadings(result)).toEqual([`2026-05-14 07:30 ${expected}`]);
  });

  test('a row of units below the header applies to its columns', async () => {
    const result = await parseLines(['Date;Weight', ';lb', '2026-05-14;154']);

    expect(result.readings[0].value1).toBe(69.85);
  });

  test.each(['null', '', '-', 'n/a', '0'])('a pressure of "%s" is no reading', async absent => {
    const result = await parseLines(['Date;Sys;Dia;Weight', `2026-05-14;${absent};${absent};72`]);

    expect([listReadings(result), result.rejectedRows]).toEqual([['2026-05-14 00:00 72 kg'], []]);
  });
});

describe('rejections', () => {
  test.each([
    ['2026-05-14,300,90,,', 'outOfRange'],
    ['2026-05-14,80,90,,', 'outOfRange'],
    ['2026-05-14,120,,,', 'incompleteBloodPressure'],
    ['2026-05-14,,,about 70,', 'invalidNumber'],
    ['2026-05-14,,,11 st,', 'unknownUnit'],
    ['2026-05-14,,,,25', 'ambiguousUnit'],
    ['2026-05-14,,,70,5,', 'extraCells'],
    ['2026-05-14;120;80', 'otherDelimiter'],
    ['2026-02-30,,,70,', 'invalidDate'],
    [',,,70,', 'missingDate'],
    ['2027-01-11 18:00,120,80,70,', 'futureDate'],
    ['2026-05-14,,,"70,', 'malformedQuotes'],
  ])('the row %s is rejected as %s', async (row, reason) => {
    const result = await parseLines(['Date,Sys,Dia,Weight,Glucose', row]);

    expect([result.readings, listRejections(result)]).toEqual([[], [`2 ${reason}`]]);
  });

  test('the valid values of a row are kept', async () => {
    const result = await parseLines(['Date,Sys,Dia,Pulse', '2026-05-14,300,90,64']);

    expect(listReadings(result)).toEqual(['2026-05-14 00:00 64 bpm']);
  });

  test.each([
    ['', 'empty'],
    ['Name,Town\nAnna,Köln', 'noHeader'],
    ['Weight\n70', 'noHeader'],
    ['Date,Weight\n', 'noReadings'],
    ['Date,Weight\n2026-05-14,null', 'noReadings'],
  ])('the file %j has the status %s', async (text, status) => {
    expect(await parseVitalsCsv(text, { now: NOW })).toEqual({ status });
  });
});

describe('date order', () => {
  const ambiguous = ['Date,Weight', '04/04/2026,70', '03/04/2026,71'];

  test('is asked when no date decides it', async () => {
    expect(await parseLines(ambiguous)).toMatchObject({
      status: 'ambiguousDateOrder',
      line: 3,
      value: '03/04/2026',
    });
  });

  test('is asked when the dates contradict each other', async () => {
    const result = await parseLines([...ambiguous, '13/04/2026,72', '04/14/2026,73']);

    expect(result.status).toBe('ambiguousDateOrder');
  });

  test('follows the answer', async () => {
    const result = await parseLines(ambiguous, { dateOrder: 'monthFirst' });

    expect(listReadings(result)[1]).toBe('2026-03-04 00:00 71 kg');
  });

  test.each([
    ['13/04/2026', '2026-04-03'],
    ['04/13/2026', '2026-03-04'],
  ])('follows from %s', async (decidingDate, expected) => {
    const result = await parseLines([...ambiguous, `${decidingDate},72`]);

    expect(listReadings(result)[1]).toBe(`${expected} 00:00 71 kg`);
  });
});

describe('time of day', () => {
  test.each([
    ['Date;Gemessen um;Pulse', '14.05.2026;07:30;64'],
    ['Date;;Pulse', '14.05.2026;7:30 AM;64'],
    ['Date;Wann;Pulse', '14.05.2026 00:00:00;7.30 Uhr;64'],
    ['Date;Hour;Duration;Pulse', '14.05.2026;07:30;00:45;64'],
    ['Date;Hour (UTC);Pulse', '14.05.2026;05:30;64'],
    ['Date;Alarm;Pulse', '14.05.2026 07:30;06:00;64'],
    ['Date;Time;Alarm;Pulse', '14.05.2026;07:30;06:00;64'],
  ])('the columns %s with %s give 07:30', async (...lines) => {
    const result = await parseLines(lines);

    expect(listReadings(result)).toEqual(['2026-05-14 07:30 64 bpm']);
    expect(result.hasReadingsWithoutTime).toBe(false);
  });

  test.each([
    ['Date;Pulse', '14.05.2026;64'],
    ['Date;Time;Pulse', '14.05.2026;;64'],
    ['Date;BMI;Pulse', '14.05.2026;21.45;64'],
    ['Date;Sleep;Pulse', '14.05.2026;07:30;64'],
    ['Date;From;To;Pulse', '14.05.2026;07:30;07:45;64'],
  ])('the columns %s with %s are reported as having no time', async (...lines) => {
    const result = await parseLines(lines);

    expect(listReadings(result)).toEqual(['2026-05-14 00:00 64 bpm']);
    expect(result.hasReadingsWithoutTime).toBe(true);
  });

  test('a column that is recognised by its times is not named as ignored', async () => {
    const result = await parseLines(['Date;Hour;Pulse', '14.05.2026;07:30;64']);

    expect(result.ignoredHeaders).toEqual([]);
  });

  test('an unreadable cell of such a column rejects its row only', async () => {
    const rows = ['07:30', '7:3o', '08:30'].map(time => `14.05.2026;${time};64`);

    const result = await parseLines(['Date;Hour;Pulse', ...rows]);

    expect(listRejections(result)).toEqual(['3 invalidDate']);
  });
});

test('a header that says UTC applies to its times', async () => {
  const result = await parseLines(['Timestamp (UTC),Pulse', '2026-05-14 07:30,64']);

  expect(result.readings[0].takenAt).toBe('2026-05-14T07:30:00.000Z');
});

test('progress rises to 1', async () => {
  const fractions = [];

  await parseLines(['Date,Pulse', '2026-05-14,64'], { onProgress: value => fractions.push(value) });

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
