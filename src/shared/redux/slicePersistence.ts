import type { Store } from '@reduxjs/toolkit';
import { createPersistoid, getStoredState } from 'redux-persist';
import type { z } from 'zod';
import type { KeyValueStorage } from '../../services/device/KeyValueStorage';
import { createTaskQueue } from '../domain/createTaskQueue';
import type { RootState } from './rootReducer';

// This module uses redux-persist's reader and writer without `persistReducer`, which overwrites
// the stored state with the initial state when a read fails or is slow.

interface SliceOptions<State> {
  /** A stored state that does not match counts as unreadable. */
  schema: z.ZodType<State>;
  /** Replaces an unreadable state, in memory only. The default is the slice's initial state. */
  unreadableState?: State;
}

export type PersistedSlices = { [Name in keyof RootState]?: SliceOptions<RootState[Name]> };

interface SlicePersistence {
  readState(): Promise<Partial<RootState>>;
  /** Writes each slice under its own key whenever it changes. */
  watchStore(store: Store<RootState>): void;
  /** Resolves when every change is on disk, and rejects if one cannot be written. */
  flush(): Promise<void>;
}

export function createSlicePersistence(
  storage: KeyValueStorage,
  slices: PersistedSlices,
): SlicePersistence {
  const sliceNames = Object.keys(slices) as (keyof RootState)[];
  const enqueue = createTaskQueue();
  const unwrittenValues = new Map<string, string>();

  // Android does not order concurrent calls.
  function writeValue(key: string, value: string): Promise<void> {
    return enqueue(async () => {
      unwrittenValues.set(key, value);
      await storage.setItem(key, value);
      unwrittenValues.delete(key);
    });
  }

  async function readSlice(name: keyof RootState): Promise<unknown> {
    try {
      const stored = await getStoredState({ key: name, storage });
      return stored && slices[name]?.schema.parse((stored as { state?: unknown }).state);
    } catch {
      return slices[name]?.unreadableState;
    }
  }

  const writers = sliceNames.map(name => ({
    name,
    persistoid: createPersistoid({ key: name, storage: { ...storage, setItem: writeValue } }),
  }));

  return {
    async readState() {
      const entries = await Promise.all(
        sliceNames.map(async name => [name, await readSlice(name)]),
      );
      return Object.fromEntries(entries);
    },

    watchStore(store) {
      let previousState = store.getState();
      store.subscribe(() => {
        const state = store.getState();
        writers
          .filter(({ name }) => state[name] !== previousState[name])
          .forEach(({ name, persistoid }) => persistoid.update({ state: state[name] }));
        previousState = state;
      });
    },

    async flush() {
      // redux-persist's flush also resolves after a failed write.
      await Promise.all(writers.map(({ persistoid }) => persistoid.flush()));
      await enqueue(async () => {
        if (unwrittenValues.size > 0) {
          await storage.setMany(Object.fromEntries(unwrittenValues));
          unwrittenValues.clear();
        }
      });
    },
  };
}
