import { createSelector } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendarDate';
import { compareText } from '../../domain/compareText';
import { listPendingVaccinations } from '../../domain/diary/vaccinationStatus';
import { getVitalUnit, VITAL_TYPES } from '../../domain/diary/vitalReading';
import type { VitalSeries } from '../../domain/documents/vitalChartMarkup';
import type { DoseEntry } from '../../domain/doses/doseHistory';
import { listDayPlan } from '../../domain/doses/doseSchedule';
import { getRefill, type Refill } from '../../domain/doses/refill';
import type { ReminderSources } from '../../domain/reminders/reminderSchedule';
import { createSample, filterSamples, type Period } from '../../domain/vitalChart/samples';
import { selectProfileRecords, selectProviders, selectRecords } from '../diary/selectors';
import { selectCachedPractices } from '../practices/selectors';
import type { RootState } from '../rootReducer';

const selectMedications = (state: RootState): ReminderSources['medications'] =>
  selectRecords(state, 'medications');
const selectToday = (_state: RootState, today: CalendarDate): CalendarDate => today;

/** The marked doses of all profiles on `today`, by dose id. */
const selectTodayMarks = createSelector(
  [(state: RootState) => selectRecords(state, 'doses'), selectToday],
  (doses, today) => new Map(doses.filter(dose => dose.date === today).map(dose => [dose.id, dose])),
);

/** One per medication of any profile whose stock runs out, earliest first. */
export const selectRefills = createSelector(
  [selectMedications, selectProviders, selectCachedPractices, selectToday],
  (medications, providers, cachedPractices, today): readonly Refill[] =>
    medications
      .flatMap(medication => {
        const prescriber = providers.find(({ id }) => id === medication.providerId);
        const cached = cachedPractices.find(entry => entry.practiceId === prescriber?.practiceId);
        const absences = cached?.practice && !cached.isRemoved ? cached.practice.absences : [];
        return getRefill(medication, absences, today) ?? [];
      })
      .sort((first, second) => compareText(first.runOutDate, second.runOutDate)),
);

export const selectReminderSources = createSelector(
  [
    selectMedications,
    selectTodayMarks,
    (state: RootState) => selectRecords(state, 'appointments'),
    (state: RootState) => selectRecords(state, 'vaccinations'),
    selectRefills,
  ],
  (medications, marks, appointments, vaccinations, refills): ReminderSources => ({
    medications,
    markedDoseIds: new Set(marks.keys()),
    appointments,
    vaccinations: listPendingVaccinations(vaccinations),
    refills,
  }),
);

/** Today's doses of all profiles, by time and then by name. */
export const selectTodayDoses = createSelector(
  [selectMedications, selectTodayMarks, selectToday],
  (medications, marks, today): readonly DoseEntry[] =>
    listDayPlan(medications, today).map(dose => ({
      ...dose,
      status: marks.get(dose.id)?.status ?? 'unmarked',
    })),
);

/** One series for each vital type that has readings in `period`. */
export const selectVitalSeries = createSelector(
  [
    (state: RootState, profileId: string) => selectProfileRecords(state, 'readings', profileId),
    (state: RootState) => state.settings.glucoseUnit,
    (_state: RootState, _profileId: string, period: Period) => period,
  ],
  (readings, glucoseUnit, period): readonly VitalSeries[] =>
    VITAL_TYPES.map(type => {
      const samples = readings
        .filter(reading => reading.type === type)
        .map(reading => createSample(reading, glucoseUnit))
        .sort((first, second) => first.timeMs - second.timeMs);
      return {
        type,
        unit: getVitalUnit(type, glucoseUnit),
        samples: filterSamples(samples, period),
      };
    }).filter(series => series.samples.length > 0),
);
