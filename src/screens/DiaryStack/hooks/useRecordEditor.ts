import { useState } from 'react';
import type {
  CollectionName,
  DiaryRecord,
  RecordInput,
} from '../../../shared/domain/diary/collections';
import { saveRecord, updateRecord } from '../../../shared/redux/diary/recordThunks';
import { selectRecord } from '../../../shared/redux/diary/selectors';
import { useAppStore } from '../../../shared/redux/hooks';

export interface RecordEditor<Name extends CollectionName> {
  collection: Name;
  /** The record as it was when the form opened; undefined for a new one. */
  record: DiaryRecord<Name> | undefined;
  isMissing: boolean;
  /** Resolves to the record's id once it is on disk. */
  saveInput(input: RecordInput<Name>): Promise<string>;
}

/** Edits the record with `id`, or adds a record if `id` is undefined. */
export function useRecordEditor<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): RecordEditor<Name> {
  const store = useAppStore();
  const [record] = useState(() => selectRecord(store.getState(), collection, id));
  return {
    collection,
    record,
    isMissing: id !== undefined && record === undefined,
    saveInput: async input => {
      if (id === undefined) {
        return (await store.dispatch(saveRecord(collection, input))).id;
      }
      await store.dispatch(updateRecord(collection, id, input));
      return id;
    },
  };
}
