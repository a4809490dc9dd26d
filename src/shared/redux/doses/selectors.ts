import { createSelector } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendarDate';
import { compareText } from '../../domain/compareText';
import type { Medication } from '../../domain/diary/medication';
import type { DoseEntry } from '../../domain/doses/doseHistory';
import { listDayPlan } from '../../domain/doses/doseSchedule';
import { getRefill, type Refill } from '../../domain/doses/refill';
import { selectProviders, selectRecords } from '../diary/selectors';
import { selectCachedPractices } from '../practices/selectors';
import type { RootState } from '../rootReducer';

const selectMedications = (state: RootState): readonly Medication[] =>
  selectRecords(state, 'medications');
const selectToday = (_state: RootState, today: CalendarDate): CalendarDate => today;

/** The marked doses of all profiles on `today`, by dose id. */
export const selectTodayMarks = createSelector(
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

/** Today's doses of all profiles, by time and then by name. */
export const selectTodayDoses = createSelector(
  [selectMedications, selectTodayMarks, selectToday],
  (medications, marks, today): readonly DoseEntry[] =>
    listDayPlan(medications, today).map(dose => ({
      ...dose,
      status: marks.get(dose.id)?.status ?? 'unmarked',
    })),
);
