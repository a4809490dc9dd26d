import type { CollectionChange } from '../../domain/diary/diaryChange';
import { collectIds } from '../../domain/diary/references';

/** UTF-8 needs at most 3 bytes per UTF-16 code unit, so a stored value stays below 500 kB. */
const MAX_CHUNK_LENGTH = 160_000;

/** Chunk 0 receives new records. It is kept small, so that a save writes little. */
const MAX_RECENT_CHUNK_LENGTH = 4000;

interface Identified {
  id: string;
}

/** The records of one stored value. */
export interface Chunk<Item> {
  records: readonly Item[];
  jsonLength: number;
}

/** Frozen, so that Immer does not traverse the records. */
export function createChunk<Item>(records: readonly Item[], jsonLength: number): Chunk<Item> {
  return Object.freeze({ records, jsonLength });
}

const EMPTY_CHUNK = createChunk<never>([], 0);

function measureRecord(record: unknown): number {
  return JSON.stringify(record).length + 1;
}

/** Returns `chunks` with `records` appended to the first chunks that have capacity. */
function packRecords<Item>(chunks: readonly Chunk<Item>[], records: Item[]): Chunk<Item>[] {
  const packed: Chunk<Item>[] = [];
  let nextIndex = 0;
  while (nextIndex < records.length || packed.length < chunks.length) {
    const chunk = chunks[packed.length] ?? EMPTY_CHUNK;
    const firstIndex = nextIndex;
    let { jsonLength } = chunk;
    for (; nextIndex < records.length; nextIndex++) {
      const recordLength = measureRecord(records[nextIndex]);
      if (jsonLength > 0 && jsonLength + recordLength > MAX_CHUNK_LENGTH) {
        break;
      }
      jsonLength += recordLength;
    }
    const appended = records.slice(firstIndex, nextIndex);
    packed.push(
      appended.length > 0 ? createChunk([...chunk.records, ...appended], jsonLength) : chunk,
    );
  }
  return packed;
}

function appendRecords<Item>(chunks: readonly Chunk<Item>[], records: Item[]): Chunk<Item>[] {
  const [recent = EMPTY_CHUNK, ...archived] = chunks;
  const recentRecords = [...recent.records, ...records];
  let { jsonLength } = recent;
  for (const record of records) {
    jsonLength += measureRecord(record);
    if (jsonLength > MAX_RECENT_CHUNK_LENGTH) {
      return [EMPTY_CHUNK, ...packRecords(archived, recentRecords)];
    }
  }
  return [createChunk(recentRecords, jsonLength), ...archived];
}

/** Chunks that the change does not affect keep their identity and index. */
export function applyChange<Item extends Identified>(
  chunks: readonly Chunk<Item>[],
  { created, upserted, deleted }: CollectionChange<Item>,
): readonly Chunk<Item>[] {
  const deletedIds = collectIds(deleted);
  const unplaced = new Map(upserted.map(record => [record.id, record]));
  const isAffected = ({ id }: Item): boolean => unplaced.has(id) || deletedIds.has(id);

  const updatedChunks = chunks.map(chunk => {
    if (unplaced.size + deletedIds.size === 0 || !chunk.records.some(isAffected)) {
      return chunk;
    }
    const records = chunk.records
      .filter(record => !deletedIds.has(record.id))
      .map(record => unplaced.get(record.id) ?? record);
    const jsonLength = JSON.stringify(records).length;
    if (jsonLength > MAX_CHUNK_LENGTH) {
      records.forEach(record => unplaced.set(record.id, record));
      return EMPTY_CHUNK;
    }
    records.forEach(record => unplaced.delete(record.id));
    return createChunk(records, jsonLength);
  });

  const added = [...unplaced.values(), ...created];
  return added.length > 0 ? appendRecords(updatedChunks, added) : updatedChunks;
}

/** Returns the records of all chunks, with the recent chunk last. */
export function listRecords<Item>(chunks: readonly Chunk<Item>[]): readonly Item[] {
  const orderedChunks = [...chunks.slice(1), ...chunks.slice(0, 1)];
  return ([] as Item[]).concat(...orderedChunks.map(chunk => chunk.records));
}
