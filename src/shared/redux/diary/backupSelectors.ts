import { isBackupDue } from '../../domain/backup/isBackupDue';
import {
  COLLECTION_NAMES,
  mapCollections,
  type DiaryRecords,
} from '../../domain/diary/collections';
import type { RootState } from '../rootReducer';
import { selectHistoryStatus, selectProfiles, selectRecords } from './selectors';

export function selectAllRecords(state: RootState): DiaryRecords {
  return mapCollections(name => selectRecords(state, name)) as DiaryRecords;
}

/** Counts what the user entered, which excludes the unnamed default profile. */
function selectRecordCount(state: RootState): number {
  const storedCount = COLLECTION_NAMES.reduce(
    (count, name) => count + selectRecords(state, name).length,
    0,
  );
  return storedCount - selectProfiles(state).filter(profile => profile.name === '').length;
}

/** False until readings and doses are loaded. */
export function selectIsDiaryEmpty(state: RootState): boolean {
  return selectHistoryStatus(state) === 'ready' && selectRecordCount(state) === 0;
}

export function selectLastBackupAt(state: RootState): string | null {
  return state.diary.manifest.lastBackupAt;
}

export function selectIsBackupDue(state: RootState, now: Date): boolean {
  const { lastBackupAt, changedSince } = state.diary.manifest;
  return (
    selectHistoryStatus(state) === 'ready' &&
    isBackupDue({ recordCount: selectRecordCount(state), lastBackupAt, changedSince }, now)
  );
}
