import type { DiaryRecord } from './collections';

/** The ids of records that own other records. */
export interface OwnerIds {
  profiles: ReadonlySet<string>;
  medications: ReadonlySet<string>;
}

export function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map(record => record.id));
}

/** Returns the field of `record` that names an owner which is not in `existingIds`. */
export function findBrokenReference(
  record: DiaryRecord,
  existingIds: OwnerIds,
): 'profileId' | 'medicationId' | null {
  if ('profileId' in record && !existingIds.profiles.has(record.profileId)) {
    return 'profileId';
  }
  if ('medicationId' in record && !existingIds.medications.has(record.medicationId)) {
    return 'medicationId';
  }
  return null;
}

export function isOwnedBy(record: DiaryRecord, ownerIds: OwnerIds): boolean {
  return (
    ('profileId' in record && ownerIds.profiles.has(record.profileId)) ||
    ('medicationId' in record && ownerIds.medications.has(record.medicationId))
  );
}
