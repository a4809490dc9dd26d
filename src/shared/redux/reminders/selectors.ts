import { createSelector } from '@reduxjs/toolkit';
import { listPendingVaccinations } from '../../domain/diary/vaccinationStatus';
import type { ReminderSources } from '../../domain/reminders/reminderSchedule';
import { selectRecords } from '../diary/selectors';
import { selectRefills, selectTodayMarks } from '../doses/selectors';
import type { RootState } from '../rootReducer';

export const selectReminderSources = createSelector(
  [
    (state: RootState) => selectRecords(state, 'medications'),
    selectTodayMarks,
    (state: RootState) => selectRecords(state, 'appointments'),
    (state: RootState) => selectRecords(state, 'vaccinations'),
    selectRefills,
    (state: RootState) => state.account.cancelledBookingIds,
  ],
  (
    medications,
    marks,
    appointments,
    vaccinations,
    refills,
    cancelledBookingIds,
  ): ReminderSources => ({
    medications,
    markedDoseIds: new Set(marks.keys()),
    appointments: appointments.filter(
      ({ bookingId }) => bookingId === null || !cancelledBookingIds.includes(bookingId),
    ),
    vaccinations: listPendingVaccinations(vaccinations),
    refills,
  }),
);
