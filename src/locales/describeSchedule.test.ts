import { buildMedication } from '../../dev/testing/recordFactories';
import { describeSchedule } from './describeSchedule';
import { createFormatter } from './formatter';
import { i18n } from './i18n';

test.each([
  [{}, 'No fixed times'],
  [{ schedule: 'As needed' }, 'As needed'],
  [{ doseTimes: ['08:00', '19:00'] }, 'Daily 08:00, 19:00'],
  [{ doseTimes: ['08:00'], weekdays: [1, 4], schedule: 'Fasting' }, 'Mon, Thu 08:00 · Fasting'],
])('describes %j as "%s"', (fields, expected) => {
  const text = describeSchedule(
    buildMedication(fields),
    i18n.getFixedT('en'),
    createFormatter('en'),
  );

  expect(text).toBe(expected);
});
