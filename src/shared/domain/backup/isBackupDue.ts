import { DAY_MS } from '../durations';

const FIRST_BACKUP_RECORD_COUNT = 10;
const MAX_CHANGE_AGE_MS = 30 * DAY_MS;

interface BackupStatus {
  recordCount: number;
  lastBackupAt: string | null;
  /** The time of the oldest change that is in no backup file. */
  changedSince: string | null;
}

export function isBackupDue(status: BackupStatus, now: Date): boolean {
  const { recordCount, lastBackupAt, changedSince } = status;
  if (lastBackupAt === null && recordCount >= FIRST_BACKUP_RECORD_COUNT) {
    return true;
  }
  return (
    recordCount > 0 &&
    changedSince !== null &&
    now.getTime() - Date.parse(changedSince) > MAX_CHANGE_AGE_MS
  );
}
