import { createSelector } from '@reduxjs/toolkit';
import type { VitalReading } from '../../../shared/domain/diary/vitalReading';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import type { RootState } from '../../../shared/redux/rootReducer';

/** The profile's most recent reading of any type. Of simultaneous ones, the first saved wins. */
export const selectLatestReading = createSelector(
  [(state: RootState, profileId: string) => selectProfileRecords(state, 'readings', profileId)],
  readings =>
    readings.reduce<VitalReading | undefined>(
      (latest, reading) => (latest && latest.takenAt >= reading.takenAt ? latest : reading),
      undefined,
    ),
);
