import { readSettings } from '../previewSettings';

const READ_METHODS = ['getItem', 'getMany', 'getAllKeys'];
const WRITE_METHODS = ['setItem', 'setMany', 'removeItem', 'removeMany', 'clear'];

/** Delegates to `storage`, and rejects while a failure is switched on in the settings. */
export function createFakeStorage(storage) {
  function wrapMethods(methodNames, settingName) {
    return methodNames.map(name => [
      name,
      async (...parameters) => {
        if (readSettings()[settingName]) {
          throw new Error(`Simulated failure of ${name}`);
        }
        return storage[name](...parameters);
      },
    ]);
  }
  return Object.fromEntries([
    ...wrapMethods(READ_METHODS, 'isReadFailing'),
    ...wrapMethods(WRITE_METHODS, 'isWriteFailing'),
  ]);
}
