import type { KeyValueStorage } from "@/services/types";
import { moveRecordsToBackup, readBackup } from "./backup";
import { decodeRecords } from "./codec";
import { createEmptyData } from "./defaults";
import { RECORD_NAMES, STORAGE_KEYS } from "./keys";
import type { RawValues, StoredData } from "./types";

export type LoadResult =
  | {
      status: "ready";
      data: StoredData;
      /** The backup's valid records. Null unless corrupt data has led back to onboarding. */
      backupRecords: Partial<StoredData> | null;
    }
  | { status: "storage-error" | "newer-version" };

async function readRawValues(storage: KeyValueStorage): Promise<RawValues> {
  const entries = await Promise.all(
    RECORD_NAMES.map(async (name) => [name, await storage.getItem(STORAGE_KEYS[name])])
  );
  return Object.fromEntries(entries.filter(([, rawValue]) => rawValue !== null));
}

async function readStoredData(storage: KeyValueStorage, now: Date): Promise<LoadResult> {
  const rawValues = await readRawValues(storage);
  const { validRecords, invalidNames, hasNewerVersion } = decodeRecords(rawValues);
  if (hasNewerVersion) {
    return { status: "newer-version" };
  }

  const isCorrupt = invalidNames.length > 0;
  if (isCorrupt) {
    await moveRecordsToBackup(storage, rawValues);
  }
  const data = { ...createEmptyData(now), ...(isCorrupt ? {} : validRecords) };
  const backup = data.settings.association === null ? await readBackup(storage) : null;
  return { status: "ready", data, backupRecords: backup && decodeRecords(backup).validRecords };
}

/** Reads and validates every record. Writes only to move corrupt data to the backup key. */
export function loadStoredData(storage: KeyValueStorage, now: Date): Promise<LoadResult> {
  return readStoredData(storage, now).catch(() => ({ status: "storage-error" }));
}
