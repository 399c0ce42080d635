import { RECORD_NAMES, STORAGE_KEYS } from "@/lib/storage/keys";
import type { StoredData } from "@/lib/storage/types";
import VERSION_1_SAMPLE from "../fixtures/storage-version-1.json";

/** A value for every record. */
export const SAMPLE_DATA = Object.fromEntries(
  RECORD_NAMES.map((name) => [name, VERSION_1_SAMPLE[STORAGE_KEYS[name]].data])
) as StoredData;

export const SAMPLE_TIME = new Date("2027-01-04T12:00:00Z");
