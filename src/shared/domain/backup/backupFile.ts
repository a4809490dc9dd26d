import { z } from 'zod';
import {
  COLLECTION_NAMES,
  mapCollections,
  recordSchemas,
  type CollectionName,
  type DiaryRecord,
  type DiaryRecords,
} from '../diary/collections';
import { instantSchema, TEXT_LIMITS } from '../diary/fields';
import { collectIds, findBrokenReference, type OwnerIds } from '../diary/references';
import { mapInBatches } from '../mapInBatches';
import { settingsSchema, type Settings } from '../settings';
import { BackupError } from './BackupError';

const BACKUP_FORMAT = 'sprechzeit-backup';
const BACKUP_FORMAT_VERSION = 1;
const LABEL_FIELDS = ['name', 'title', 'vaccine', 'takenAt', 'date', 'start'];

export interface Backup {
  exportedAt: string;
  settings: Settings;
  records: DiaryRecords;
}

export type RecordCounts = Record<CollectionName, number>;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.unknown() });

const contentSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: instantSchema,
  settings: settingsSchema,
  records: z.record(z.enum(COLLECTION_NAMES), z.custom<unknown[]>(Array.isArray)),
});

export function countRecords(records: DiaryRecords): RecordCounts {
  return mapCollections(name => records[name].length);
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, ...backup });
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch {
    const isBackup = json.includes(`"${BACKUP_FORMAT}"`);
    if (!isBackup && !`{"format":"${BACKUP_FORMAT}"`.startsWith(json)) {
      throw new BackupError({ reason: 'foreign' });
    }
    // No record ends with an object, so two closing braces occur only at the end of the file.
    throw new BackupError({ reason: /\}[\s,]*\}$/.test(json) ? 'damaged' : 'truncated' });
  }
}

function getRecordLabel(record: unknown): string {
  const fields: Record<string, unknown> = Object(record);
  const label = LABEL_FIELDS.map(field => fields[field]).find(value => typeof value === 'string');
  return label?.slice(0, TEXT_LIMITS.short) ?? '';
}

function parseCollection(
  collection: CollectionName,
  inputs: unknown[],
  ownerIds: OwnerIds,
): Promise<DiaryRecord[]> {
  const seenIds = new Set<string>();
  return mapInBatches(inputs, (input, index) => {
    const createError = (field: string): BackupError =>
      new BackupError({
        reason: 'invalidRecord',
        record: { collection, position: index + 1, label: getRecordLabel(input), field },
      });

    const { data: record, error } = recordSchemas[collection].safeParse(input);
    if (record === undefined) {
      throw createError(error?.issues[0]?.path.join('.') || 'id');
    }
    const invalidField = seenIds.has(record.id) ? 'id' : findBrokenReference(record, ownerIds);
    if (invalidField !== null) {
      throw createError(invalidField);
    }
    seenIds.add(record.id);
    return record;
  });
}

async function parseRecords(inputs: Record<CollectionName, unknown[]>): Promise<DiaryRecords> {
  const records: Partial<Record<CollectionName, DiaryRecord[]>> = {};
  // COLLECTION_NAMES lists profiles and medications before the records that they own.
  for (const name of COLLECTION_NAMES) {
    records[name] = await parseCollection(name, inputs[name], {
      profiles: collectIds(records.profiles ?? []),
      medications: collectIds(records.medications ?? []),
    });
  }
  return records as DiaryRecords;
}

/** Rejects with a `BackupError` unless the whole file is valid. */
export async function parseBackup(text: string): Promise<Backup> {
  const document = parseJson(text);
  const header = headerSchema.safeParse(document).data;
  if (header === undefined) {
    throw new BackupError({ reason: 'foreign' });
  }
  if (Number(header.formatVersion) > BACKUP_FORMAT_VERSION) {
    throw new BackupError({ reason: 'newer' });
  }
  const content = contentSchema.safeParse(document).data;
  if (content === undefined || content.records.profiles.length === 0) {
    throw new BackupError({ reason: 'damaged' });
  }
  const { exportedAt, settings } = content;
  return { exportedAt, settings, records: await parseRecords(content.records) };
}
