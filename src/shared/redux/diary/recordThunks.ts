import type {
  CollectionName,
  DiaryRecord,
  DiaryRecords,
  RecordInput,
} from '../../domain/diary/collections';
import {
  needsHistory,
  planChange,
  type ChangePlan,
  type DiaryChange,
} from '../../domain/diary/diaryChange';
import type { ProgressListener } from '../../domain/mapInBatches';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { applyPlan } from './applyPlan';
import { diaryUpdated } from './diarySlice';
import { writeChanges } from './diaryStorage';
import { assertLoaded } from './loadStatus';
import { selectRecord, selectRecords } from './selectors';

// Each thunk resolves after its change is on disk. If it rejects, nothing has changed.

export type DeletedRecords = Partial<DiaryRecords>;

interface CommitOptions {
  isHistoryNeeded: boolean;
  /** Called when earlier operations have finished. */
  createChange: (state: RootState) => DiaryChange;
  onProgress?: ProgressListener;
}

function commitChange(options: CommitOptions): AppThunk<Promise<ChangePlan>> {
  const { isHistoryNeeded, createChange, onProgress } = options;
  return (dispatch, getState, { services, diaryQueue }) => {
    const enqueue = isHistoryNeeded ? diaryQueue.runExclusive : diaryQueue.runWrite;
    return enqueue(async () => {
      const state = getState();
      const { diary } = state;
      assertLoaded(isHistoryNeeded ? diary.historyStatus : diary.status);
      const change = createChange(state);
      const plan = await planChange(change, name => selectRecords(state, name), onProgress);
      if (plan.size === 0) {
        return plan;
      }
      const next = applyPlan(diary, plan);
      next.manifest.changedSince ??= services.clock.getNow().toISOString();
      await writeChanges(services.diaryStorage, diary, next);
      // The history may have finished loading meanwhile, so only changed collections are replaced.
      const chunks = Object.fromEntries([...plan.keys()].map(name => [name, next.chunks[name]]));
      dispatch(diaryUpdated({ manifest: next.manifest, chunks }));
      return plan;
    });
  };
}

/** Applies saves and deletions in several collections as one transaction. */
export function changeDiary(
  change: DiaryChange,
  onProgress?: ProgressListener,
): AppThunk<Promise<ChangePlan>> {
  const isHistoryNeeded = needsHistory(change);
  return commitChange({ isHistoryNeeded, createChange: () => change, onProgress });
}

/** Adds the record, or replaces the one with the same `id`. */
export function saveRecord<Name extends CollectionName>(
  name: Name,
  input: RecordInput<Name>,
): AppThunk<Promise<DiaryRecord<Name>>> {
  return async dispatch => {
    const change = (await dispatch(changeDiary({ save: { [name]: [input] } }))).get(name);
    return (change?.created[0] ?? change?.upserted[0]) as DiaryRecord<Name>;
  };
}

export function saveRecords<Name extends CollectionName>(
  name: Name,
  inputs: readonly RecordInput<Name>[],
  onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(changeDiary({ save: { [name]: inputs } }, onProgress));
  };
}

/** Merges `fields` into the latest version of the record, which must exist. */
export function updateRecord<Name extends CollectionName>(
  name: Name,
  id: string,
  fields: Partial<RecordInput<Name>>,
): AppThunk<Promise<void>> {
  const createChange = (state: RootState): DiaryChange => {
    const record = selectRecord(state, name, id);
    if (record === undefined) {
      throw new Error(`${name} has no record with id ${id}`);
    }
    return { save: { [name]: [{ ...record, ...fields, id }] } };
  };
  return async dispatch => {
    const isHistoryNeeded = needsHistory({ save: { [name]: [] } });
    await dispatch(commitChange({ isHistoryNeeded, createChange }));
  };
}

/** Resolves to the argument of `undoDelete`. */
export function deleteRecord(name: CollectionName, id: string): AppThunk<Promise<DeletedRecords>> {
  return async dispatch => {
    const plan = await dispatch(changeDiary({ delete: { [name]: [id] } }));
    const changes = [...plan].filter(([, { deleted }]) => deleted.length > 0);
    return Object.fromEntries(changes.map(([changedName, { deleted }]) => [changedName, deleted]));
  };
}

export function undoDelete(records: DeletedRecords): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(changeDiary({ save: records }));
  };
}

/** Deletes all records of the profile too. Rejects for the last profile. */
export function deleteProfile(id: string): AppThunk<Promise<DeletedRecords>> {
  return deleteRecord('profiles', id);
}
