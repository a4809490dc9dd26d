import { createSelector } from '@reduxjs/toolkit';
import type { DateRange } from '../../domain/calendarDate';
import { getVitalUnit, VITAL_TYPES } from '../../domain/diary/vitalReading';
import type { VitalSeries } from '../../domain/documents/vitalChartMarkup';
import { createSample, filterSamples } from '../../domain/vitalChart/samples';
import { selectProfileRecords } from '../diary/selectors';
import type { RootState } from '../rootReducer';

/** One series for each vital type that has readings in `period`. */
export const selectVitalSeries = createSelector(
  [
    (state: RootState, profileId: string) => selectProfileRecords(state, 'readings', profileId),
    (state: RootState) => state.settings.glucoseUnit,
    (_state: RootState, _profileId: string, period: DateRange) => period,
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
