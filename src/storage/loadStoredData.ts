import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { RECOVERY_KEY_PREFIX, type AppData, type EntityName } from '../domain/entities/appData';
import type { ShiftsByMonth } from '../domain/shifts/shiftsByMonth';
import type { LoadedData, LoadResult } from './repository';
import {
  decodeFormatVersion,
  decodeMonth,
  DELETED_VALUE,
  ENTITY_DECODERS,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  NOTICE_KEY_PREFIX,
  SHIFTS_KEY_PREFIX,
  SINGLE_KEY_ENTITY_NAMES,
  type Decoded,
} from './storedFormat';

const ENTITY_NAMES: EntityName[] = [...SINGLE_KEY_ENTITY_NAMES, 'shiftsByMonth'];

export async function listKeys(storage: AsyncStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/**
 * Reads and decodes `keys`. One transaction copies each corrupt text to a recovery key, puts its
 * valid part in its place, and writes the notice key of `entityName`.
 */
async function readKeys<Value>(
  storage: AsyncStorage,
  keys: string[],
  decode: (text: string, key: string) => Decoded<Value>,
  entityName?: EntityName,
): Promise<Map<string, Value>> {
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
  if (Object.keys(repairs).length > 0) {
    await storage.setMany({
      ...repairs,
      ...(entityName && { [NOTICE_KEY_PREFIX + entityName]: 'true' }),
    });
  }
  return valuesByKey;
}

async function readShifts(storage: AsyncStorage): Promise<ShiftsByMonth> {
  const toMonthKey = (key: string) => key.slice(SHIFTS_KEY_PREFIX.length);
  const monthsByKey = await readKeys(
    storage,
    await listKeys(storage, SHIFTS_KEY_PREFIX),
    (text, key) => decodeMonth(text, toMonthKey(key)),
    'shiftsByMonth',
  );
  return Object.fromEntries(Array.from(monthsByKey, ([key, month]) => [toMonthKey(key), month]));
}

/** The entity under its own name, or nothing if it was never stored. */
async function readEntity(storage: AsyncStorage, name: EntityName): Promise<Partial<AppData>> {
  return name === 'shiftsByMonth'
    ? { shiftsByMonth: await readShifts(storage) }
    : Object.fromEntries(await readKeys<unknown>(storage, [name], ENTITY_DECODERS[name], name));
}

async function readAllEntities(storage: AsyncStorage): Promise<LoadedData> {
  const data: Partial<AppData> = {};
  const unreadableEntities: EntityName[] = [];
  await Promise.all(
    ENTITY_NAMES.map(name =>
      readEntity(storage, name).then(
        entity => Object.assign(data, entity),
        // A corrupt entity whose recovery copy failed is protected in the same way.
        () => unreadableEntities.push(name),
      ),
    ),
  );
  const noticeKeys = await listKeys(storage, NOTICE_KEY_PREFIX);
  const corruptEntities = ENTITY_NAMES.filter(name =>
    noticeKeys.includes(NOTICE_KEY_PREFIX + name),
  );
  return { status: 'loaded', data, corruptEntities, unreadableEntities };
}

export async function loadStoredData(storage: AsyncStorage): Promise<LoadResult> {
  try {
    const versions = await readKeys(storage, [FORMAT_VERSION_KEY], decodeFormatVersion);
    const isNewer = (versions.get(FORMAT_VERSION_KEY) ?? FORMAT_VERSION) > FORMAT_VERSION;
    return isNewer ? { status: 'newerVersion' } : await readAllEntities(storage);
  } catch {
    // Without the version or the list of keys, no entity can be interpreted or safely repaired.
    return { status: 'loaded', data: {}, corruptEntities: [], unreadableEntities: ENTITY_NAMES };
  }
}
