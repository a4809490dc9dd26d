import type { TFunction } from 'i18next';
import type { CollectionName } from '../diary/collections';

export const MAX_BACKUP_MEGABYTES = 100;

interface InvalidRecord {
  collection: CollectionName;
  /** 1 for the collection's first record. */
  position: number;
  /** The record's name or date, if it has one. */
  label: string;
  field: string;
}

type BackupProblem =
  | { reason: 'tooLarge' | 'unreadable' | 'truncated' | 'damaged' | 'foreign' | 'newer' }
  | { reason: 'invalidRecord'; record: InvalidRecord };

/** The message holds no health data; `describeBackupError` gives the text for the user. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup file was refused with reason "${problem.reason}"`);
  }
}

/** Describes a rejection of `pickBackup` or `restoreBackup`. */
export function describeBackupError(error: unknown, t: TFunction): string {
  if (!(error instanceof BackupError)) {
    return t('records.backup.restoreFailed');
  }
  const { problem } = error;
  if (problem.reason !== 'invalidRecord') {
    return t(`records.backup.${problem.reason}`, { megabytes: MAX_BACKUP_MEGABYTES });
  }
  const { collection, position, label, field } = problem.record;
  return t('records.backup.invalidRecord', {
    collection: t(`records.collections.${collection}`),
    entry: label === '' ? position : `${position} (${label})`,
    field,
  });
}
