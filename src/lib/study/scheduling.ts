import type { Card } from "@/content/types";
import { addCalendarDays } from "./local-date";
import type { Box, CardProgress, CardState, LocalDate, ProgressByCardId } from "./types";

export const MAX_BOX = 5;
const MIN_MASTERED_BOX = 4;
const BOXES_LOST_ON_MISS = 2;
export const RELEARNING_STEP_COUNT = 2;
const INTERVAL_DAYS: Readonly<Record<Box, number>> = { 0: 0, 1: 1, 2: 3, 3: 7, 4: 14, 5: 30 };

type BoxPosition = Pick<CardProgress, "box" | "relearningStepsLeft">;

export function createCardProgress(cardId: string, today: LocalDate): CardProgress {
  return {
    cardId,
    box: 0,
    dueAt: today,
    attempts: 0,
    correct: 0,
    lastResult: null,
    state: "new",
    relearningStepsLeft: 0,
  };
}

export function createInitialProgress(cards: readonly Card[], today: LocalDate): ProgressByCardId {
  return Object.fromEntries(cards.map(({ id }) => [id, createCardProgress(id, today)]));
}

/** A card without a progress row is new. */
export function getCardState(progress: CardProgress | undefined): CardState {
  return progress?.state ?? "new";
}

function clampBox(box: number): Box {
  return Math.min(Math.max(box, 0), MAX_BOX) as Box;
}

function promoteCard({ box, relearningStepsLeft }: CardProgress): BoxPosition {
  if (relearningStepsLeft > 1) {
    return { box: 0, relearningStepsLeft: relearningStepsLeft - 1 };
  }
  return { box: clampBox(box + 1), relearningStepsLeft: 0 };
}

function demoteCard({ box, lastResult, relearningStepsLeft }: CardProgress): BoxPosition {
  if (lastResult === "wrong" || relearningStepsLeft > 0) {
    return { box: 0, relearningStepsLeft: RELEARNING_STEP_COUNT };
  }
  return { box: clampBox(box - BOXES_LOST_ON_MISS), relearningStepsLeft: 0 };
}

/** Returns the card's progress after one answer on `today`. */
export function scheduleCard(
  progress: CardProgress,
  isCorrect: boolean,
  today: LocalDate
): CardProgress {
  const { box, relearningStepsLeft } = isCorrect ? promoteCard(progress) : demoteCard(progress);
  return {
    cardId: progress.cardId,
    box,
    dueAt: addCalendarDays(today, INTERVAL_DAYS[box]),
    attempts: progress.attempts + 1,
    correct: progress.correct + (isCorrect ? 1 : 0),
    lastResult: isCorrect ? "right" : "wrong",
    state: box >= MIN_MASTERED_BOX ? "mastered" : "learning",
    relearningStepsLeft,
  };
}
