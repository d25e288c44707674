import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { RECOVERY_KEY_PREFIX, type EntityName } from '../domain/entities/appData';
import type { ShiftsByMonth } from '../domain/shifts/shiftsByMonth';
import type { LoadedData, LoadResult } from './repository';
import {
  decodeFormatVersion,
  decodeMonth,
  DELETED_VALUE,
  ENTITY_DECODERS,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  SHIFTS_KEY_PREFIX,
  SINGLE_KEY_ENTITY_NAMES,
  type Decoded,
  type SingleKeyEntityName,
} from './storedFormat';

const ENTITY_NAMES: EntityName[] = [...SINGLE_KEY_ENTITY_NAMES, 'shiftsByMonth'];

export async function listKeys(storage: AsyncStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/**
 * Reads and decodes `keys`. One transaction copies each corrupt text to a recovery key and puts its
 * valid part in its place, so a corruption is reported once.
 */
async function readKeys<Value>(
  storage: AsyncStorage,
  keys: string[],
  decode: (text: string, key: string) => Decoded<Value>,
): Promise<{ valuesByKey: Map<string, Value>; isCorrupt: boolean }> {
  const valuesByKey = new Map<string, Value>();
  const repairs: Record<string, string> = {};
  for (const [key, text] of Object.entries(await storage.getMany(keys))) {
    if (text === null || text === DELETED_VALUE) {
      continue;
    }
    const { value, isCorrupt } = decode(text, key);
    if (value !== undefined) {
      valuesByKey.set(key, value);
    }
    if (isCorrupt) {
      repairs[`${RECOVERY_KEY_PREFIX}${key}:${nanoid(8)}`] = text;
      repairs[key] = value === undefined ? DELETED_VALUE : JSON.stringify(value);
    }
  }
  const isCorrupt = Object.keys(repairs).length > 0;
  if (isCorrupt) {
    await storage.setMany(repairs);
  }
  return { valuesByKey, isCorrupt };
}

async function readSingleKeyEntity(storage: AsyncStorage, name: SingleKeyEntityName) {
  const { valuesByKey, isCorrupt } = await readKeys<unknown>(
    storage,
    [name],
    ENTITY_DECODERS[name],
  );
  return { data: Object.fromEntries(valuesByKey), isCorrupt };
}

async function readShifts(storage: AsyncStorage) {
  const toMonthKey = (key: string) => key.slice(SHIFTS_KEY_PREFIX.length);
  const { valuesByKey, isCorrupt } = await readKeys(
    storage,
    await listKeys(storage, SHIFTS_KEY_PREFIX),
    (text, key) => decodeMonth(text, toMonthKey(key)),
  );
  const shiftsByMonth: ShiftsByMonth = {};
  valuesByKey.forEach((month, key) => {
    shiftsByMonth[toMonthKey(key)] = month;
  });
  return { data: { shiftsByMonth }, isCorrupt };
}

export async function loadStoredData(storage: AsyncStorage): Promise<LoadResult> {
  const result: LoadedData = {
    status: 'loaded',
    data: {},
    corruptEntities: [],
    unreadableEntities: [],
  };

  try {
    const { valuesByKey } = await readKeys(storage, [FORMAT_VERSION_KEY], decodeFormatVersion);
    if ((valuesByKey.get(FORMAT_VERSION_KEY) ?? FORMAT_VERSION) > FORMAT_VERSION) {
      return { status: 'newerVersion' };
    }
  } catch {
    // Without the version, no other key can be interpreted or safely repaired.
    return { ...result, unreadableEntities: ENTITY_NAMES };
  }

  await Promise.all(
    ENTITY_NAMES.map(async name => {
      try {
        const { data, isCorrupt } = await (name === 'shiftsByMonth'
          ? readShifts(storage)
          : readSingleKeyEntity(storage, name));
        Object.assign(result.data, data);
        if (isCorrupt) {
          result.corruptEntities.push(name);
        }
      } catch {
        // A corrupt entity whose recovery copy failed is protected in the same way.
        result.unreadableEntities.push(name);
      }
    }),
  );
  return result;
}
