import { atom } from "jotai";
import {
  createEmptyData,
  EMPTY_PROGRESS,
  MAX_EXAM_RESULT_COUNT,
  MAX_SESSION_COUNT,
} from "@/lib/storage/defaults";
import { RECORD_NAMES } from "@/lib/storage/keys";
import { type LoadResult, loadStoredData } from "@/lib/storage/load";
import type { StoredData } from "@/lib/storage/types";
import { servicesAtom, writeQueueAtom } from "./services";

type LoadStatus = "loading" | LoadResult["status"];

const loadResultAtom = atom<LoadResult | null>(null);
const storedDataAtom = atom<StoredData>(createEmptyData(new Date(0)));

export const loadStatusAtom = atom((get): LoadStatus => get(loadResultAtom)?.status ?? "loading");

/** The valid records of the backup that was found at launch, or null. */
export const backupRecordsAtom = atom((get) => {
  const result = get(loadResultAtom);
  return result?.status === "ready" ? result.backupRecords : null;
});

export const settingsAtom = atom((get) => get(storedDataAtom).settings);
export const cardProgressAtom = atom((get) => get(storedDataAtom).cardProgress);
export const streakAtom = atom((get) => get(storedDataAtom).streak);
export const tipsAtom = atom((get) => get(storedDataAtom).tips);
/** Oldest first. */
export const sessionsAtom = atom((get) => get(storedDataAtom).sessions);
/** Oldest first. */
export const examResultsAtom = atom((get) => get(storedDataAtom).examResults);

export const loadRecordsAtom = atom(null, async (get, set): Promise<LoadStatus> => {
  const { storage, clock } = get(servicesAtom);
  const result = await loadStoredData(storage, clock.now());
  // The slower of two overlapping loads must not overwrite changes made since the first.
  if (get(loadStatusAtom) !== "ready") {
    if (result.status === "ready") {
      set(storedDataAtom, result.data);
    }
    set(loadResultAtom, result);
  }
  return get(loadStatusAtom);
});

function keepLatestItems<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  return items.length > maxCount ? items.slice(-maxCount) : items;
}

/** Updates the atoms synchronously, then queues a write for each record that changed. */
export const saveRecordsAtom = atom(null, (get, set, changes: Partial<StoredData>): void => {
  const previousData = get(storedDataAtom);
  const data = { ...previousData, ...changes };
  data.sessions = keepLatestItems(data.sessions, MAX_SESSION_COUNT);
  data.examResults = keepLatestItems(data.examResults, MAX_EXAM_RESULT_COUNT);
  set(storedDataAtom, data);

  for (const name of RECORD_NAMES) {
    if (data[name] !== previousData[name]) {
      get(writeQueueAtom).enqueue(name, data[name]);
    }
  }
});

/** Removes the progress records and the backup; keeps settings and tips. Resolves false on failure. */
export const resetProgressAtom = atom(null, (get, set): Promise<boolean> => {
  set(storedDataAtom, { ...get(storedDataAtom), ...EMPTY_PROGRESS });

  const writeQueue = get(writeQueueAtom);
  writeQueue.enqueue("backup", null);
  for (const name of RECORD_NAMES) {
    if (name in EMPTY_PROGRESS) {
      writeQueue.enqueue(name, null);
    }
  }
  return writeQueue.flush();
});
