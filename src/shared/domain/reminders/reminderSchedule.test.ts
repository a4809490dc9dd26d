import fc from 'fast-check';
import moment from 'moment';
import {
  buildAppointment,
  buildMedication,
  buildVaccination,
} from '../../../../dev/testing/recordFactories';
import { addDays, getLocalDate, getWeekday } from '../calendarDate';
import { getDoseId } from '../diary/medication';
import { getRefill } from '../doses/refill';
import { getReminderSchedule, MAX_REMINDER_COUNT } from './reminderSchedule';

const NOW = new Date('2027-01-11T10:00:00+01:00');

function buildRemindedMedication(fields) {
  return buildMedication({ isReminderEnabled: true, doseTimes: ['20:00'], ...fields });
}

function getSchedule(sources, now = NOW) {
  const empty = { medications: [], appointments: [], vaccinations: [], refills: [] };
  return getReminderSchedule({ ...empty, markedDoseIds: new Set(), ...sources }, now);
}

function listLocalTimes(schedule) {
  return schedule.map(({ triggerAt }) => moment(triggerAt).format('MM-DD HH:mm'));
}

describe('doses', () => {
  test.each([
    ['2027-03-27', ['03-27 02:30', '03-27 20:00', '03-28 03:30', '03-28 20:00', '03-29 02:30']],
    ['2027-10-30', ['10-30 02:30', '10-30 20:00', '10-31 02:30', '10-31 20:00', '11-01 02:30']],
  ])('each time is reminded once a day across the clock change after %s', (date, expected) => {
    const medications = [buildRemindedMedication({ doseTimes: ['02:30', '20:00'] })];

    const schedule = getSchedule({ medications }, new Date(`${date}T00:00:00`));

    expect(listLocalTimes(schedule).slice(0, 5)).toEqual(expected);
  });

  test('a dose is not reminded again in the repeated hour', () => {
    const medications = [buildRemindedMedication({ doseTimes: ['02:30'] })];

    const schedule = getSchedule({ medications }, new Date('2027-10-31T02:10:00+01:00'));

    expect(listLocalTimes(schedule)[0]).toBe('11-01 02:30');
  });

  test('a medication that starts tomorrow has no reminder today', () => {
    const medication = buildRemindedMedication({ doseTimes: ['17:00'], startDate: '2027-01-12' });

    const schedule = getSchedule({ medications: [medication] });

    expect(listLocalTimes(schedule)[0]).toBe('01-12 17:00');
  });

  test('doses of several profiles at one time share a reminder', () => {
    const medications = ['first', 'second'].map(profileId =>
      buildRemindedMedication({ profileId, endDate: '2027-01-11' }),
    );

    const schedule = getSchedule({ medications });

    expect(schedule.map(reminder => reminder.doses.length)).toEqual([2]);
  });

  test('a dose that was marked early is not reminded', () => {
    const medication = buildRemindedMedication();
    const markedDoseIds = new Set([getDoseId(medication.id, '2027-01-11', '20:00')]);

    const schedule = getSchedule({ medications: [medication], markedDoseIds });

    expect(listLocalTimes(schedule)[0]).toBe('01-12 20:00');
  });

  test.each([{ active: false }, { isReminderEnabled: false }, { doseTimes: [] }])(
    'a medication with %j has no reminder',
    fields => {
      expect(getSchedule({ medications: [buildRemindedMedication(fields)] })).toEqual([]);
    },
  );

  test('an endless schedule ends with a renewal at the time of the next dose', () => {
    const schedule = getSchedule({ medications: [buildRemindedMedication()] });

    expect(schedule).toHaveLength(MAX_REMINDER_COUNT);
    expect(schedule.at(-1)).toMatchObject({
      kind: 'renewal',
      triggerAt: new Date('2027-03-01T20:00:00'),
    });
  });
});

test('an appointment is reminded the chosen time before its start', () => {
  const fields = { start: '2027-01-14T09:30:00+01:00', reminderMinutesBefore: 120 };

  const schedule = getSchedule({ appointments: [buildAppointment(fields)] });

  expect(listLocalTimes(schedule)).toEqual(['01-14 07:30']);
});

test('a cancelled appointment has no reminder', () => {
  const appointment = buildAppointment({ reminderMinutesBefore: 60, cancelledBy: 'practice' });

  expect(getSchedule({ appointments: [appointment] })).toEqual([]);
});

test('a vaccination is reminded two weeks ahead and on its due date', () => {
  const schedule = getSchedule({ vaccinations: [buildVaccination({ nextDue: '2027-03-20' })] });

  expect(listLocalTimes(schedule)).toEqual(['03-06 09:00', '03-20 09:00']);
});

test('a refill is reminded on its warning date', () => {
  const stock = { units: 20, countedAt: NOW.toISOString() };
  const refill = getRefill(buildRemindedMedication({ stock }), [], '2027-01-11');

  expect(listLocalTimes(getSchedule({ refills: [refill] }))).toEqual(['01-24 09:00']);
});

describe.each([
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('properties in %s', timeZone => {
  const getDateAtOffset = dayOffset => addDays('2027-01-01', dayOffset);
  const medicationArbitrary = fc.record({
    doseTimes: fc.subarray(['00:00', '00:30', '02:00', '02:30', '03:30', '20:00', '23:59'], {
      minLength: 1,
    }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    startOffset: fc.integer({ min: -30, max: 20 }),
    dayCount: fc.option(fc.integer({ min: 0, max: 60 }), { freq: 3 }),
  });
  const caseArbitrary = fc
    .tuple(fc.array(medicationArbitrary, { maxLength: 3 }), fc.nat(365 * 24 * 2))
    .map(([plans, halfHourCount]) => {
      const dayOffset = Math.floor(halfHourCount / 48);
      const medications = plans.map(({ startOffset, dayCount, ...fields }) =>
        buildRemindedMedication({
          ...fields,
          startDate: getDateAtOffset(dayOffset + startOffset),
          endDate: dayCount === null ? null : getDateAtOffset(dayOffset + startOffset + dayCount),
        }),
      );
      return { medications, now: new Date(Date.UTC(2027, 0, 1, 0, halfHourCount * 30)) };
    });

  function assertProperty(check) {
    setTimeZone(timeZone);
    const property = fc.property(caseArbitrary, ({ medications, now }) => {
      check(getSchedule({ medications }, now), medications, now);
    });
    fc.assert(property, { seed: 20270111, numRuns: 30 });
  }

  function listExpectedDoseIds(medication, now, end) {
    const dates = Array.from({ length: 400 }, (_, index) => addDays(getLocalDate(now), index));
    return dates
      .filter(date => date >= medication.startDate && date <= (medication.endDate ?? date))
      .filter(date => medication.weekdays.includes(getWeekday(date)))
      .flatMap(date => medication.doseTimes.map(time => ({ date, time })))
      .filter(({ date, time }) => {
        const instant = new Date(`${date}T${time}`);
        return instant > now && instant < end;
      })
      .map(({ date, time }) => getDoseId(medication.id, date, time));
  }

  test('each dose before the renewal is reminded exactly once', () => {
    assertProperty((schedule, medications, now) => {
      const end = schedule.find(({ kind }) => kind === 'renewal')?.triggerAt ?? Infinity;
      const doseIds = schedule.flatMap(({ doses = [] }) => doses.map(dose => dose.id));
      const expected = medications.flatMap(item => listExpectedDoseIds(item, now, end));
      expect(doseIds.sort()).toEqual(expected.sort());
    });
  });

  test('a reminder fires at its wall-clock time unless a clock change skips that time', () => {
    assertProperty(schedule => {
      const shifted = schedule.flatMap(({ triggerAt, doses = [] }) =>
        doses
          .filter(({ date, time }) => moment(triggerAt).format('YYYY-MM-DDHH:mm') !== date + time)
          .map(() => moment(triggerAt)),
      );
      const isAfterGap = time => time.utcOffset() > time.clone().subtract(1, 'hour').utcOffset();
      expect(shifted.filter(time => !isAfterGap(time))).toEqual([]);
    });
  });

  test('triggers are distinct, ascending, in the future and within the limit', () => {
    assertProperty((schedule, _medications, now) => {
      const instants = [now, ...schedule.map(({ triggerAt }) => triggerAt)].map(Number);
      expect(instants).toEqual([...new Set(instants)].sort((first, second) => first - second));
      expect(schedule.length).toBeLessThanOrEqual(MAX_REMINDER_COUNT);
    });
  });
});
