import { atom } from "jotai";
import { backupRecordsAtom, saveRecordsAtom } from "./records";

type RecoveryState = "none" | "restorable" | "unrestorable" | "restored";

const hasRestoredAtom = atom(false);

export const recoveryStateAtom = atom((get): RecoveryState => {
  const backupRecords = get(backupRecordsAtom);
  if (!backupRecords) {
    return "none";
  }
  if (get(hasRestoredAtom)) {
    return "restored";
  }
  return backupRecords.cardProgress ? "restorable" : "unrestorable";
});

/** Saves every valid record of the backup. The backup key remains until Reset progress. */
export const restoreBackupAtom = atom(null, (get, set): void => {
  set(saveRecordsAtom, get(backupRecordsAtom) ?? {});
  set(hasRestoredAtom, true);
});
