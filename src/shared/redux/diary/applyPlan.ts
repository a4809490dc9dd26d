import type { DiaryRecord } from '../../domain/diary/collections';
import type { ChangePlan } from '../../domain/diary/diaryChange';
import { collectIds, findBrokenReference } from '../../domain/diary/references';
import { applyChange, listRecords } from './chunks';
import type { StoredDiary } from './diaryStorage';

/** Throws if the result would have no profile, or a record without its profile or medication. */
export function applyPlan(diary: StoredDiary, plan: ChangePlan): StoredDiary {
  const chunks = { ...diary.chunks };
  const chunkCounts = { ...diary.manifest.chunkCounts };
  for (const [name, change] of plan) {
    Object.assign(chunks, { [name]: applyChange<DiaryRecord>(chunks[name], change) });
    chunkCounts[name] = chunks[name].length;
  }

  const existingIds = {
    profiles: collectIds(listRecords(chunks.profiles)),
    medications: collectIds(plan.has('doses') ? listRecords(chunks.medications) : []),
  };
  if (existingIds.profiles.size === 0) {
    throw new Error('The last profile cannot be deleted');
  }
  for (const [name, { created, upserted }] of plan) {
    for (const record of [...created, ...upserted]) {
      const field = findBrokenReference(record, existingIds);
      if (field !== null) {
        throw new Error(`${field} of ${name} record ${record.id} names no existing record`);
      }
    }
  }
  return { chunks, manifest: { ...diary.manifest, chunkCounts } };
}
