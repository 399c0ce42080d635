import { z } from "zod/v3";
import type { ProgressByCardId } from "@/lib/study/types";
import type { KeyValueStorage } from "@/services/types";
import { decodeRecords, decodeValue, encodeValue } from "./codec";
import { RECORD_NAMES, STORAGE_KEYS } from "./keys";
import type { RawValues } from "./types";

const backupSchema = z.record(z.string());

/** Returns null when there is no backup, and no values when the backup is itself unreadable. */
export async function readBackup(storage: KeyValueStorage): Promise<RawValues | null> {
  const rawBackup = await storage.getItem(STORAGE_KEYS.backup);
  if (rawBackup === null) {
    return null;
  }
  const result = decodeValue(rawBackup, backupSchema);
  return result.status === "valid" ? result.value : {};
}

/** Keeps, for each card, the row with more attempts. */
function mergeCardProgress(older: ProgressByCardId, newer: ProgressByCardId): ProgressByCardId {
  const olderRows = Object.entries(older).filter(
    ([cardId, row]) => row.attempts > (newer[cardId]?.attempts ?? 0)
  );
  return { ...newer, ...Object.fromEntries(olderRows) };
}

/** A newer value replaces an older one, unless that would discard valid data or answers. */
function mergeBackups(older: RawValues, newer: RawValues): RawValues {
  const olderRecords = decodeRecords(older).validRecords;
  const newerRecords = decodeRecords(newer).validRecords;
  const merged = { ...older, ...newer };
  for (const name of RECORD_NAMES) {
    if (name in olderRecords && !(name in newerRecords)) {
      merged[name] = older[name];
    }
  }
  if (olderRecords.cardProgress && newerRecords.cardProgress) {
    merged.cardProgress = encodeValue(
      mergeCardProgress(olderRecords.cardProgress, newerRecords.cardProgress)
    );
  }
  return merged;
}

/**
 * Copies rawValues to the backup key, then removes the record keys. Invalid records are removed
 * last, so an interrupted call is detected and repeated at the next launch.
 */
export async function moveRecordsToBackup(
  storage: KeyValueStorage,
  rawValues: RawValues
): Promise<void> {
  const backup = mergeBackups((await readBackup(storage)) ?? {}, rawValues);
  await storage.setItem(STORAGE_KEYS.backup, encodeValue(backup));

  const { invalidNames } = decodeRecords(rawValues);
  const otherNames = RECORD_NAMES.filter((name) => !invalidNames.includes(name));
  for (const name of [...otherNames, ...invalidNames]) {
    await storage.removeItem(STORAGE_KEYS[name]);
  }
}
