import { i18n, type Language } from '../../../locales/i18n';
import type { LocalFile, PickedFile } from '../../../services/device/Files';
import { getLocalDate } from '../../domain/calendarDate';
import type { VitalReading } from '../../domain/diary/vitalReading';
import { createVitalsCsv } from '../../domain/vitalsCsv/createVitalsCsv';
import {
  MAX_CSV_BYTES,
  parseVitalsCsv,
  type DateOrderQuestion,
  type FileProblem,
  type ImportedReading,
  type ParsedVitals,
  type ParseOptions,
} from '../../domain/vitalsCsv/parseVitalsCsv';
import { removeDuplicates } from '../../domain/vitalsCsv/removeDuplicates';
import { assertLoaded } from '../diary/loadStatus';
import { changeDiary } from '../diary/recordThunks';
import { selectHistoryStatus, selectProfileRecords } from '../diary/selectors';
import { loadDiary, waitForHistory } from '../diary/storageThunks';
import type { AppThunk } from '../store';

/** `readings` holds the new readings only. */
export interface ImportPreview extends ParsedVitals {
  duplicateCount: number;
}

export type ImportAnalysis =
  ImportPreview | DateOrderQuestion | { status: FileProblem | 'tooLarge' | 'unreadable' };

/** Rejects if the stored readings cannot be loaded. */
function getStoredReadings(profileId: string): AppThunk<Promise<readonly VitalReading[]>> {
  return async (dispatch, getState) => {
    // Retries an earlier load that failed.
    await dispatch(loadDiary());
    await dispatch(waitForHistory());
    assertLoaded(selectHistoryStatus(getState()));
    return selectProfileRecords(getState(), 'readings', profileId);
  };
}

/** Changes nothing. */
export function analyzeVitalsFile(
  file: PickedFile,
  profileId: string,
  options: Omit<ParseOptions, 'now'> = {},
): AppThunk<Promise<ImportAnalysis>> {
  return async (dispatch, _getState, { services: { clock, files } }) => {
    if (file.sizeBytes > MAX_CSV_BYTES) {
      return { status: 'tooLarge' };
    }
    const text = await files.readText(file).catch(() => null);
    if (text === null) {
      return { status: 'unreadable' };
    }
    const result = await parseVitalsCsv(text, { ...options, now: clock.getNow() });
    if (result.status !== 'parsed') {
      return result;
    }
    const storedReadings = await dispatch(getStoredReadings(profileId));
    const readings = await removeDuplicates(result.readings, storedReadings);
    return { ...result, readings, duplicateCount: result.readings.length - readings.length };
  };
}

/** Saves all readings or none, and resolves to their ids. */
export function importReadings(
  readings: readonly ImportedReading[],
  profileId: string,
  onProgress?: (fraction: number) => void,
): AppThunk<Promise<string[]>> {
  return async dispatch => {
    const save = { readings: readings.map(reading => ({ ...reading, profileId })) };
    const plan = await dispatch(
      changeDiary({ save }, (doneCount, totalCount) => onProgress?.(doneCount / totalCount)),
    );
    return plan.get('readings')?.created.map(reading => reading.id) ?? [];
  };
}

export function createVitalsFile(
  profileId: string,
  dialect: Language,
): AppThunk<Promise<LocalFile>> {
  return async (dispatch, _getState, { services: { clock, files } }) => {
    const csv = await createVitalsCsv(await dispatch(getStoredReadings(profileId)), dialect);
    const name = `${i18n.t('daily.fileNames.vitals')}-${getLocalDate(clock.getNow())}.csv`;
    return files.writeText(name, 'text/csv', csv);
  };
}
