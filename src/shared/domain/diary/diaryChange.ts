import { createId } from '../createId';
import { mapInBatches, type ProgressListener } from '../mapInBatches';
import {
  COLLECTION_NAMES,
  HISTORY_COLLECTION_NAMES,
  recordSchemas,
  type CollectionName,
  type DiaryRecord,
  type RecordInput,
} from './collections';
import { isOwnedBy } from './references';

/** Deleting a profile or a medication also deletes the records that it owns. */
export interface DiaryChange {
  save?: { [Name in CollectionName]?: readonly RecordInput<Name>[] };
  delete?: { [Name in CollectionName]?: readonly string[] };
}

export interface CollectionChange<Item = DiaryRecord> {
  /** Records with a newly generated id, which need no search for an earlier version. */
  created: readonly Item[];
  /** Records that replace the one with the same id, or are added if there is none. */
  upserted: readonly Item[];
  deleted: readonly Item[];
}

export type ChangePlan = Map<CollectionName, CollectionChange>;

type RecordReader = <Name extends CollectionName>(name: Name) => readonly DiaryRecord<Name>[];

const PROVIDER_REFERRERS = ['appointments', 'pendingBookings', 'medications', 'notes'] as const;

export function needsHistory(change: DiaryChange): boolean {
  return (
    HISTORY_COLLECTION_NAMES.some(name => change.save?.[name] ?? change.delete?.[name]) ||
    (change.delete?.profiles ?? change.delete?.medications) !== undefined
  );
}

function findDeletedRecords(
  name: CollectionName,
  change: DiaryChange,
  readRecords: RecordReader,
): DiaryRecord[] {
  const { profiles, medications, [name]: ids } = change.delete ?? {};
  if (!(profiles ?? medications ?? ids)) {
    return [];
  }
  const deletedIds = new Set(ids);
  const ownerIds = { profiles: new Set(profiles), medications: new Set(medications) };
  return readRecords(name).filter(
    record => deletedIds.has(record.id) || isOwnedBy(record, ownerIds),
  );
}

/** Returns the records that name a deleted provider, with that provider's name copied in. */
function copyProviderNames(
  name: CollectionName,
  deletedProviderIds: readonly string[] | undefined,
  readRecords: RecordReader,
): DiaryRecord[] {
  const referrerName = PROVIDER_REFERRERS.find(candidate => candidate === name);
  if (!referrerName || !deletedProviderIds) {
    return [];
  }
  return readRecords('providers')
    .filter(provider => deletedProviderIds.includes(provider.id))
    .flatMap(provider =>
      readRecords(referrerName)
        .filter(record => record.providerId === provider.id)
        .map(record => ({ ...record, providerName: provider.name })),
    );
}

/** Validates the saved records and resolves the deletions. Rejects with a `ZodError`. */
export async function planChange(
  change: DiaryChange,
  readRecords: RecordReader,
  onProgress?: ProgressListener,
): Promise<ChangePlan> {
  const plan: ChangePlan = new Map();
  for (const name of COLLECTION_NAMES) {
    const deleted = findDeletedRecords(name, change, readRecords);
    const upserted = copyProviderNames(name, change.delete?.providers, readRecords);
    const created: DiaryRecord[] = [];
    const inputs: readonly { id?: string }[] | undefined = change.save?.[name];
    if (inputs) {
      const addRecord = (input: { id?: string }): void => {
        const record = recordSchemas[name].parse({ ...input, id: input.id ?? createId() });
        (input.id === undefined ? created : upserted).push(record);
      };
      await mapInBatches(inputs, addRecord, onProgress);
    }
    if (created.length + upserted.length + deleted.length > 0) {
      plan.set(name, { created, upserted, deleted });
    }
  }
  return plan;
}
