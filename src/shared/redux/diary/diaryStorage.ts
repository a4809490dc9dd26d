import { z } from 'zod';
import type { KeyValueStorage } from '../../../services/device/KeyValueStorage';
import {
  COLLECTION_NAMES,
  recordSchemas,
  type CollectionName,
  type DiaryRecord,
} from '../../domain/diary/collections';
import { instantSchema } from '../../domain/diary/fields';
import { settingsSchema } from '../../domain/settings';
import { createChunk, type Chunk } from './chunks';

export const STORAGE_FORMAT_VERSION = 1;

const MANIFEST_KEY = 'manifest';
const EMPTY_VALUE = '[]';

/** SQLite on Android binds at most 999 variables in one statement. */
const MAX_KEYS_PER_WRITE = 998;

const manifestSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  chunkCounts: z.record(z.enum(COLLECTION_NAMES), z.int().min(0)),
  lastBackupAt: instantSchema.nullable(),
  /** The time of the oldest change that is in no backup file. */
  changedSince: instantSchema.nullable(),
  /** Restored settings, kept until they are confirmed to be in the app's other database. */
  pendingSettings: settingsSchema.nullable(),
});

export type Manifest = z.output<typeof manifestSchema>;
export type DiaryChunks = { [Name in CollectionName]: readonly Chunk<DiaryRecord<Name>>[] };

export interface StoredDiary {
  manifest: Manifest;
  chunks: DiaryChunks;
}

export class StoredDataError extends Error {
  constructor(
    readonly reason: 'corrupt' | 'newer',
    key: string,
  ) {
    super(`The stored value of key "${key}" is ${reason}`);
  }
}

function getChunkKey(name: CollectionName, index: number): string {
  return `${name}:${index}`;
}

function parseValue<Value>(schema: z.ZodType<Value>, key: string, json: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // The original error quotes the stored text, which is health data.
    throw new StoredDataError('corrupt', key);
  }
}

/** Resolves to null if nothing has ever been stored. */
export async function readManifest(storage: KeyValueStorage): Promise<Manifest | null> {
  const json = await storage.getItem(MANIFEST_KEY);
  if (json === null) {
    if ((await storage.getAllKeys()).length > 0) {
      throw new StoredDataError('corrupt', MANIFEST_KEY);
    }
    return null;
  }
  const { formatVersion } = parseValue(z.object({ formatVersion: z.int() }), MANIFEST_KEY, json);
  if (formatVersion > STORAGE_FORMAT_VERSION) {
    throw new StoredDataError('newer', MANIFEST_KEY);
  }
  return parseValue(manifestSchema, MANIFEST_KEY, json);
}

/** Reads one chunk at a time, so that parsing never blocks the interface for long. */
async function readCollection(
  storage: KeyValueStorage,
  name: CollectionName,
  chunkCount: number,
): Promise<Chunk<DiaryRecord>[]> {
  const schema = z.array<z.ZodType<DiaryRecord>>(recordSchemas[name]);
  const chunks = [];
  for (let index = 0; index < chunkCount; index++) {
    const key = getChunkKey(name, index);
    const json = (await storage.getItem(key)) ?? '';
    chunks.push(createChunk(parseValue(schema, key, json), json.length));
  }
  return chunks;
}

export async function readCollections(
  storage: KeyValueStorage,
  { chunkCounts }: Manifest,
  names: CollectionName[],
): Promise<Partial<DiaryChunks>> {
  const entries = await Promise.all(
    names.map(async name => [name, await readCollection(storage, name, chunkCounts[name])]),
  );
  return Object.fromEntries(entries);
}

function serializeChanges(next: StoredDiary, previous?: StoredDiary): Record<string, string> {
  const entries: Record<string, string> = {};
  for (const name of COLLECTION_NAMES) {
    next.chunks[name].forEach((chunk, index) => {
      if (chunk !== previous?.chunks[name][index]) {
        entries[getChunkKey(name, index)] = JSON.stringify(chunk.records);
      }
    });
  }
  const manifestJson = JSON.stringify(next.manifest);
  if (manifestJson !== JSON.stringify(previous?.manifest)) {
    entries[MANIFEST_KEY] = manifestJson;
  }
  return entries;
}

/** One `setMany` is one transaction, so an operation is applied completely or not at all. */
async function writeEntries(
  storage: KeyValueStorage,
  entries: Record<string, string>,
): Promise<void> {
  const keyCount = Object.keys(entries).length;
  if (keyCount > MAX_KEYS_PER_WRITE) {
    throw new Error(`keyCount must be at most ${MAX_KEYS_PER_WRITE}, got ${keyCount}`);
  }
  if (keyCount > 0) {
    await storage.setMany(entries);
  }
}

export function writeChanges(
  storage: KeyValueStorage,
  previous: StoredDiary,
  next: StoredDiary,
): Promise<void> {
  return writeEntries(storage, serializeChanges(next, previous));
}

/** Reads no stored value, so it also replaces a corrupt diary. */
export async function overwriteDiary(storage: KeyValueStorage, diary: StoredDiary): Promise<void> {
  // `removeMany` would be a second transaction, so obsolete keys get an empty value.
  const emptyEntries = (await storage.getAllKeys()).map(key => [key, EMPTY_VALUE]);
  await writeEntries(storage, { ...Object.fromEntries(emptyEntries), ...serializeChanges(diary) });
}
