import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';

let databaseCount = 0;

/** The library's in-memory AsyncStorage, with switchable read and write failures. */
export function createFaultyStorage() {
  const storage = createAsyncStorage(`database-${(databaseCount += 1)}`);
  const faults = { unreadableKeyPrefix: null, isWriteFailing: false };

  function checkWritable() {
    if (faults.isWriteFailing) {
      throw new Error('Simulated write failure');
    }
  }

  return {
    ...storage,
    async getMany(keys) {
      const { unreadableKeyPrefix } = faults;
      if (unreadableKeyPrefix !== null && keys.some(key => key.startsWith(unreadableKeyPrefix))) {
        throw new Error(`Simulated read failure for keys starting with "${unreadableKeyPrefix}"`);
      }
      return storage.getMany(keys);
    },
    async setMany(entries) {
      checkWritable();
      await storage.setMany(entries);
    },
    async clear() {
      checkWritable();
      await storage.clear();
    },

    faults,
    /** Every stored entry, whatever the faults. */
    readEntries: async () => storage.getMany(await storage.getAllKeys()),
  };
}
