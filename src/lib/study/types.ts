import type { CategoryId } from "@/content/types";

/** A date in the device's calendar, as YYYY-MM-DD. These strings sort chronologically. */
export type LocalDate = string;

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export type Box = 0 | 1 | 2 | 3 | 4 | 5;
export type CardState = "new" | "learning" | "mastered";

export interface CardProgress {
  cardId: string;
  box: Box;
  dueAt: LocalDate;
  attempts: number;
  correct: number;
  lastResult: "right" | "wrong" | null;
  state: CardState;
  /** The consecutive right answers (0 to 2) still required before the card leaves box 0. */
  relearningStepsLeft: number;
}

/** A card without an entry is new. */
export type ProgressByCardId = Readonly<Record<string, CardProgress>>;

export interface AnswerRecord {
  cardId: string;
  correct: boolean;
  at: string;
}

export interface SessionRecord {
  id: string;
  startedAt: string;
  /** Null while the session is open, and after it was quit. */
  endedAt: string | null;
  answers: readonly AnswerRecord[];
  rulesFlagged: readonly string[];
}

export interface Streak {
  current: number;
  best: number;
  lastStudyDate: LocalDate | null;
}

export type ExamScope = "entry" | "all" | CategoryId;

export interface ExamResult {
  finishedAt: string;
  scope: ExamScope;
  correctCount: number;
  questionCount: number;
  durationSeconds: number;
}
