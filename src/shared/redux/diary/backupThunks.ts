import type { ShareResult } from '../../../services/device/Sharing';
import { BackupError, MAX_BACKUP_MEGABYTES } from '../../domain/backup/BackupError';
import {
  countRecords,
  parseBackup,
  serializeBackup,
  type Backup,
  type RecordCounts,
} from '../../domain/backup/backupFile';
import { getLocalDate } from '../../domain/calendarDate';
import type { AppThunk } from '../store';
import { selectAllRecords } from './backupSelectors';
import { diaryReplaced } from './diarySlice';
import { assertLoaded } from './loadStatus';
import {
  applyPendingSettings,
  createInitialRecords,
  overwriteRecords,
  updateManifest,
} from './storageThunks';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export interface BackupPreview {
  backup: Backup;
  counts: RecordCounts;
}

/** Writes the backup file and hands it to the share sheet or the system's save dialog. */
export function exportBackup(destination: 'share' | 'save'): AppThunk<Promise<ShareResult>> {
  return async (dispatch, getState, { services, diaryQueue }) => {
    const { clock, files, sharing } = services;
    const state = await diaryQueue.runExclusive(async () => getState());
    assertLoaded(state.diary.historyStatus);

    const exportedAt = clock.getNow().toISOString();
    const file = await files.writeText(
      `sprechzeit-backup-${getLocalDate(exportedAt)}.json`,
      'application/json',
      serializeBackup({ exportedAt, settings: state.settings, records: selectAllRecords(state) }),
    );
    const result = await (destination === 'save'
      ? sharing.saveFile(file)
      : sharing.shareFile(file));

    if (result === 'completed') {
      await diaryQueue.runWrite(() => {
        const hasChanged = getState().diary.chunks !== state.diary.chunks;
        const changedSince = hasChanged ? exportedAt : null;
        return dispatch(updateManifest({ lastBackupAt: exportedAt, changedSince }));
      });
    }
    return result;
  };
}

/** Changes nothing. Resolves to null if the user cancels, and rejects with a `BackupError`. */
export function pickBackup(): AppThunk<Promise<BackupPreview | null>> {
  const rejectAsUnreadable = (): never => {
    throw new BackupError({ reason: 'unreadable' });
  };
  return async (_dispatch, _getState, { services: { files } }) => {
    const file = await files.pickFile('json').catch(rejectAsUnreadable);
    if (file === null) {
      return null;
    }
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      throw new BackupError({ reason: 'tooLarge' });
    }
    const backup = await parseBackup(await files.readText(file).catch(rejectAsUnreadable));
    return { backup, counts: countRecords(backup.records) };
  };
}

/** Replaces all records and settings, or nothing. Also works when the diary failed to load. */
export function restoreBackup({ records, settings, exportedAt }: Backup): AppThunk<Promise<void>> {
  return (dispatch, _getState, { diaryQueue }) =>
    diaryQueue.runExclusive(async () => {
      const manifestFields = { lastBackupAt: exportedAt, pendingSettings: settings };
      await dispatch(overwriteRecords(records, manifestFields));
      dispatch(diaryReplaced());
      await dispatch(applyPendingSettings());
    });
}

/** Keeps the settings. Also resets a diary that failed to load. */
export function deleteEverything(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, diaryQueue }) =>
    diaryQueue.runExclusive(async () => {
      // First, because it frees disk space and a rejection must leave the diary as it was.
      await services.files.clearTemporaryFiles();
      await dispatch(overwriteRecords(createInitialRecords()));
      dispatch(diaryReplaced());
      await services.notifications.cancelAll();
    });
}
