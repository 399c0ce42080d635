import { decodeRecords, encodeValue } from "@/lib/storage/codec";
import { RECORD_NAMES, STORAGE_KEYS } from "@/lib/storage/keys";
import type { StoredData } from "@/lib/storage/types";
import type { KeyValueStorage } from "@/services/types";

export interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** When true, getItem rejects. */
  failsReads: boolean;
  /** When true, setItem and removeItem reject. */
  failsWrites: boolean;
  /** Decodes the records that have been written. An absent or invalid record is omitted. */
  readRecords(): Partial<StoredData>;
}

export function createMemoryStorage(records: Partial<StoredData> = {}): MemoryStorage {
  const values = new Map<string, string>();
  for (const name of RECORD_NAMES) {
    if (records[name]) {
      values.set(STORAGE_KEYS[name], encodeValue(records[name]));
    }
  }

  function applyWrite(key: string, write: () => void): Promise<void> {
    if (storage.failsWrites) {
      return Promise.reject(new Error(`Cannot write "${key}": failsWrites is true.`));
    }
    write();
    return Promise.resolve();
  }

  const storage: MemoryStorage = {
    values,
    failsReads: false,
    failsWrites: false,
    getItem: (key) =>
      storage.failsReads
        ? Promise.reject(new Error(`Cannot read "${key}": failsReads is true.`))
        : Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => applyWrite(key, () => values.set(key, value)),
    removeItem: (key) => applyWrite(key, () => values.delete(key)),
    readRecords: () =>
      decodeRecords(
        Object.fromEntries(RECORD_NAMES.map((name) => [name, values.get(STORAGE_KEYS[name])]))
      ).validRecords,
  };
  return storage;
}
