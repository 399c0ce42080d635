import type { ExamResult, ProgressByCardId, SessionRecord, Streak } from "@/lib/study/types";

export interface Settings {
  association: string | null;
  level: string | null;
  cardsPerSession: number;
  hasLightLabels: boolean;
  createdAt: string;
}

export interface Tip {
  productId: string;
  purchasedAt: string;
  /** Identifies a transaction that the store replays, so that it is recorded once. */
  transactionId: string;
}

/** Every stored record. Each property has its own storage key. */
export interface StoredData {
  settings: Settings;
  cardProgress: ProgressByCardId;
  sessions: readonly SessionRecord[];
  streak: Streak;
  tips: readonly Tip[];
  examResults: readonly ExamResult[];
}

export type RecordName = keyof StoredData;

/** The stored text of each record that has a value. */
export type RawValues = Partial<Record<RecordName, string>>;
