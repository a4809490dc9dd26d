import * as database from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/device/KeyValueStorage';
import type { SimulatedDevice } from '../device/SimulatedDevice';

/** IndexedDB, whose `setMany` is one transaction like AsyncStorage's. */
export function createBrowserStorage(name: string, device?: SimulatedDevice): KeyValueStorage {
  const store = database.createStore(name, 'values');

  function getStore(operation: 'read' | 'write'): database.UseStore {
    if (device?.settings.storageFault === operation) {
      throw new Error(`Simulated ${operation} fault in storage "${name}"`);
    }
    return store;
  }

  return {
    getItem: async key => (await database.get<string>(key, getStore('read'))) ?? null,
    setItem: async (key, value) => database.set(key, value, getStore('write')),
    removeItem: async key => database.del(key, getStore('write')),
    getMany: async keys => {
      const values = await database.getMany<string>(keys, getStore('read'));
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: async entries => database.setMany(Object.entries(entries), getStore('write')),
    removeMany: async keys => database.delMany(keys, getStore('write')),
    getAllKeys: async () => database.keys<string>(store),
  };
}
