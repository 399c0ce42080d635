import { STORAGE_KEYS } from "@/lib/storage/keys";

export const CORRUPT_TEXT = "{damaged";

/** Replaces the value of the entry `name` in a memory storage with unparsable text. */
export function corruptRecord(storage, name) {
  storage.values.set(STORAGE_KEYS[name], CORRUPT_TEXT);
}
