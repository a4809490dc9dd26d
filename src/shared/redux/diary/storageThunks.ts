import {
  COLLECTION_NAMES,
  HISTORY_COLLECTION_NAMES,
  type DiaryRecords,
} from '../../domain/diary/collections';
import type { ChangePlan } from '../../domain/diary/diaryChange';
import { createId } from '../../domain/createId';
import { profileSchema } from '../../domain/diary/profile';
import { updateSettings } from '../settingsSlice';
import type { AppThunk } from '../store';
import { applyPlan } from './applyPlan';
import { diaryUpdated, EMPTY_DIARY } from './diarySlice';
import {
  overwriteDiary,
  readCollections,
  readManifest,
  StoredDataError,
  writeChanges,
  type Manifest,
} from './diaryStorage';
import type { LoadStatus } from './loadStatus';

const CORE_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  name => !HISTORY_COLLECTION_NAMES.includes(name),
);

function getFailureStatus(error: unknown): LoadStatus {
  return error instanceof StoredDataError ? error.reason : 'failed';
}

export function createInitialRecords(): Partial<DiaryRecords> {
  return { profiles: [profileSchema.parse({ id: createId(), name: '' })] };
}

/** Replaces the stored diary. The caller holds `diaryQueue.runExclusive`. */
export function overwriteRecords(
  records: Partial<DiaryRecords>,
  manifestFields: Partial<Manifest> = {},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const plan: ChangePlan = new Map(
      COLLECTION_NAMES.map(name => [
        name,
        { created: records[name] ?? [], upserted: [], deleted: [] },
      ]),
    );
    const manifest = { ...EMPTY_DIARY.manifest, ...manifestFields };
    const diary = applyPlan({ ...EMPTY_DIARY, manifest }, plan);
    await overwriteDiary(services.diaryStorage, diary);
    dispatch(diaryUpdated({ ...diary, status: 'ready', historyStatus: 'ready' }));
  };
}

/** The caller holds `diaryQueue.runWrite` or `diaryQueue.runExclusive`. */
export function updateManifest(fields: Partial<Manifest>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { diary } = getState();
    const manifest = { ...diary.manifest, ...fields };
    await writeChanges(services.diaryStorage, diary, { ...diary, manifest });
    dispatch(diaryUpdated({ manifest }));
  };
}

/** Completes a restore. The caller holds `diaryQueue.runExclusive`. */
export function applyPendingSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushPersistedSlices }) => {
    const { pendingSettings } = getState().diary.manifest;
    if (pendingSettings === null) {
      return;
    }
    dispatch(updateSettings(pendingSettings));
    try {
      await flushPersistedSlices();
      await dispatch(updateManifest({ pendingSettings: null }));
    } catch (error) {
      console.warn('Restored settings stay pending until the next start', error);
    }
  };
}

function loadCore(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().diary.status === 'ready') {
      return;
    }
    dispatch(diaryUpdated({ status: 'loading', historyStatus: 'loading' }));
    try {
      const manifest = await readManifest(services.diaryStorage);
      if (manifest === null) {
        await dispatch(overwriteRecords(createInitialRecords()));
        return;
      }
      const chunks = await readCollections(services.diaryStorage, manifest, CORE_COLLECTION_NAMES);
      if (!chunks.profiles?.some(chunk => chunk.records.length > 0)) {
        throw new StoredDataError('corrupt', 'profiles:0');
      }
      dispatch(diaryUpdated({ manifest, chunks, status: 'ready' }));
      await dispatch(applyPendingSettings());
    } catch (error) {
      const status = getFailureStatus(error);
      dispatch(diaryUpdated({ status, historyStatus: status }));
    }
  };
}

function loadHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { status, historyStatus, manifest } = getState().diary;
    if (status !== 'ready' || historyStatus === 'ready') {
      return;
    }
    dispatch(diaryUpdated({ historyStatus: 'loading' }));
    try {
      const { diaryStorage } = services;
      const chunks = await readCollections(diaryStorage, manifest, HISTORY_COLLECTION_NAMES);
      dispatch(diaryUpdated({ chunks, historyStatus: 'ready' }));
    } catch (error) {
      dispatch(diaryUpdated({ historyStatus: getFailureStatus(error) }));
    }
  };
}

/**
 * Loads what is not loaded yet, so it is also the retry. Resolves before readings and doses are
 * loaded. A failure is reported in `status` and `historyStatus`.
 */
export function loadDiary(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { diaryQueue }) => {
    const coreLoad = diaryQueue.runExclusive(() => dispatch(loadCore()));
    void diaryQueue.runHistoryLoad(() => dispatch(loadHistory()));
    return coreLoad;
  };
}

/** Resolves when readings and doses are loaded or have failed to load. */
export function waitForHistory(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { diaryQueue }) => diaryQueue.runHistoryLoad(async () => undefined);
}
