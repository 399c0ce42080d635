import type { RecordName } from "./types";

/** Released builds have written to these keys, so they never change. */
export const STORAGE_KEYS = {
  cardProgress: "masthead:card-progress",
  streak: "masthead:streak",
  tips: "masthead:tips",
  examResults: "masthead:exam-results",
  sessions: "masthead:sessions",
  settings: "masthead:settings",
  backup: "masthead:backup",
  openPurchase: "masthead:open-purchase",
} as const;

export type StorageEntryName = keyof typeof STORAGE_KEYS;

/**
 * In write order. cardProgress is first because it holds the answers. settings is last because it
 * ends onboarding: an interrupted onboarding or restore is offered again at the next launch.
 */
export const RECORD_NAMES: readonly RecordName[] = [
  "cardProgress",
  "streak",
  "tips",
  "examResults",
  "sessions",
  "settings",
];
