import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compareText } from '../../domain/compareText';
import type { Appointment } from '../../domain/diary/appointment';
import type {
  CollectionName,
  DiaryRecord,
  ProfileCollectionName,
} from '../../domain/diary/collections';
import type { Dose } from '../../domain/diary/medication';
import type { Profile } from '../../domain/diary/profile';
import type { SavedProvider } from '../../domain/diary/savedProvider';
import type { VitalReading, VitalType } from '../../domain/diary/vitalReading';
import type { RootState } from '../rootReducer';
import { listRecords } from './chunks';
import type { LoadStatus } from './loadStatus';

// Each list keeps its identity until its collection changes.

const listRecordsOnce = weakMapMemoize(listRecords);

const filterByProfile = weakMapMemoize(
  <Item extends { profileId: string }>(records: readonly Item[], profileId: string) =>
    records.filter(record => record.profileId === profileId),
);

export function selectDiaryStatus(state: RootState): LoadStatus {
  return state.diary.status;
}

/** Readings and doses are empty unless this is `ready`. */
export function selectHistoryStatus(state: RootState): LoadStatus {
  return state.diary.historyStatus;
}

/** Returns the records of all profiles, unsorted. */
export function selectRecords<Name extends CollectionName>(
  state: RootState,
  name: Name,
): readonly DiaryRecord<Name>[] {
  return listRecordsOnce(state.diary.chunks[name]);
}

export function selectRecord<Name extends CollectionName>(
  state: RootState,
  name: Name,
  id: string | null | undefined,
): DiaryRecord<Name> | undefined {
  return id == null ? undefined : selectRecords(state, name).find(record => record.id === id);
}

/** Returns the records of one profile, unsorted. */
export function selectProfileRecords<Name extends ProfileCollectionName>(
  state: RootState,
  name: Name,
  profileId: string,
): readonly DiaryRecord<Name>[] {
  return filterByProfile(selectRecords(state, name), profileId);
}

export function selectProfiles(state: RootState): readonly Profile[] {
  return selectRecords(state, 'profiles');
}

/** Throws unless the diary's status is `ready`. */
export function selectCurrentProfile(state: RootState): Profile {
  const profile =
    selectRecord(state, 'profiles', state.profileSelection.profileId) ?? selectProfiles(state)[0];
  if (profile === undefined) {
    throw new Error(`The diary's load status must be "ready", got "${state.diary.status}"`);
  }
  return profile;
}

/** In the user's order. */
export const selectProviders = createSelector(
  [(state: RootState) => selectRecords(state, 'providers')],
  (providers): readonly SavedProvider[] =>
    [...providers].sort((first, second) => first.sortOrder - second.sortOrder),
);

export function selectNextSortOrder(state: RootState): number {
  return (selectProviders(state).at(-1)?.sortOrder ?? -1) + 1;
}

export function selectProviderByPracticeId(
  state: RootState,
  practiceId: string,
): SavedProvider | undefined {
  return selectProviders(state).find(provider => provider.practiceId === practiceId);
}

/** Also names a removed provider. Empty if the record names none. */
export function selectProviderName(
  state: RootState,
  record: Pick<Appointment, 'providerId' | 'providerName'>,
): string {
  return selectRecord(state, 'providers', record.providerId)?.name ?? record.providerName;
}

/** Oldest first. */
export const selectReadings = createSelector(
  [
    (state: RootState, profileId: string) => selectProfileRecords(state, 'readings', profileId),
    (_state: RootState, _profileId: string, type: VitalType) => type,
  ],
  (readings, type): readonly VitalReading[] =>
    readings
      .filter(reading => reading.type === type)
      .sort((first, second) => compareText(first.takenAt, second.takenAt)),
);

/** Newest first. */
export const selectDoseHistory = createSelector(
  [
    (state: RootState) => selectRecords(state, 'doses'),
    (_state: RootState, medicationId: string) => medicationId,
  ],
  (doses, medicationId): readonly Dose[] =>
    doses
      .filter(dose => dose.medicationId === medicationId)
      .sort(
        (first, second) =>
          compareText(second.date, first.date) || compareText(second.time, first.time),
      ),
);
