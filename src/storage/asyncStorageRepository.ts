import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { RECOVERY_KEY_PREFIX } from '../domain/entities/appData';
import { listKeys, loadStoredData } from './loadStoredData';
import type { Repository } from './repository';
import { DELETED_VALUE, encodeEntries, NOTICE_KEY_PREFIX, SHIFTS_KEY_PREFIX } from './storedFormat';

/** `storage` must come from `createAsyncStorage`, whose `setMany` is one transaction. */
export function createAsyncStorageRepository(storage: AsyncStorage): Repository {
  return {
    load: () => loadStoredData(storage),

    save: changes => storage.setMany(encodeEntries(changes)),

    async replaceAll(data, recoveredValues) {
      const monthKeys = await listKeys(storage, SHIFTS_KEY_PREFIX);
      await storage.setMany({
        ...Object.fromEntries(monthKeys.map(key => [key, DELETED_VALUE])),
        ...encodeEntries(data),
        ...recoveredValues,
      });
    },

    async readRecoveredValues() {
      const textsByKey = await storage.getMany(await listKeys(storage, RECOVERY_KEY_PREFIX));
      return Object.fromEntries(Object.entries(textsByKey).map(([key, text]) => [key, text ?? '']));
    },

    acknowledgeCorruption: async () =>
      storage.removeMany(await listKeys(storage, NOTICE_KEY_PREFIX)),

    eraseAll: () => storage.clear(),
  };
}
