import { LAYERS } from "@/content/layers";
import type { Card, CategoryId, Layer } from "@/content/types";
import { addCalendarDays } from "./local-date";
import { getCardState } from "./scheduling";
import { getReviews } from "./session-queue";
import type { CardState, LocalDate, ProgressByCardId } from "./types";

/** Accuracy over fewer attempts is not reported. */
export const MIN_ACCURACY_ATTEMPT_COUNT = 3;
const WEAK_ACCURACY_PERCENT = 60;
const FORECAST_DAY_COUNT = 7;

export interface Score {
  correct: number;
  attempts: number;
}

export interface CategoryScore extends Score {
  categoryId: CategoryId;
}

export type StateCounts = Record<CardState | "total", number>;

export interface LayerCounts extends StateCounts {
  layer: Layer;
}

export interface ForecastDay {
  date: LocalDate;
  reviewCount: number;
}

export function countStates(
  cards: readonly Card[],
  progressByCardId: ProgressByCardId
): StateCounts {
  const counts = { new: 0, learning: 0, mastered: 0, total: cards.length };
  for (const { id } of cards) {
    counts[getCardState(progressByCardId[id])] += 1;
  }
  return counts;
}

export function countStatesByLayer(
  cards: readonly Card[],
  progressByCardId: ProgressByCardId
): LayerCounts[] {
  return LAYERS.map((layer) => ({
    layer,
    ...countStates(
      cards.filter((card) => card.layer === layer),
      progressByCardId
    ),
  }));
}

export function sumScores(scores: readonly Score[]): Score {
  return {
    correct: scores.reduce((sum, { correct }) => sum + correct, 0),
    attempts: scores.reduce((sum, { attempts }) => sum + attempts, 0),
  };
}

/** Returns one total per category, in order of first appearance. */
function sumByCategory(scores: readonly CategoryScore[]): CategoryScore[] {
  const totals = new Map<CategoryId, CategoryScore>();
  for (const { categoryId, correct, attempts } of scores) {
    const total = totals.get(categoryId) ?? { categoryId, correct: 0, attempts: 0 };
    total.correct += correct;
    total.attempts += attempts;
    totals.set(categoryId, total);
  }
  return [...totals.values()];
}

/** Returns null for fewer than MIN_ACCURACY_ATTEMPT_COUNT attempts. */
export function getAccuracyPercent({ correct, attempts }: Score): number | null {
  return attempts < MIN_ACCURACY_ATTEMPT_COUNT ? null : Math.round((100 * correct) / attempts);
}

export function isWeakScore({ correct, attempts }: Score): boolean {
  return 100 * correct < WEAK_ACCURACY_PERCENT * attempts;
}

/** Returns the all-time score of every category: lowest accuracy first, unreported ones last. */
export function getCategoryScores(
  cards: readonly Card[],
  progressByCardId: ProgressByCardId
): CategoryScore[] {
  const getSortKey = (score: Score): number => getAccuracyPercent(score) ?? Number.MAX_SAFE_INTEGER;
  return sumByCategory(
    cards.map(({ id, categoryId }) => ({
      categoryId,
      correct: progressByCardId[id]?.correct ?? 0,
      attempts: progressByCardId[id]?.attempts ?? 0,
    }))
  ).sort((left, right) => getSortKey(left) - getSortKey(right));
}

/** Returns the score of each category among `answers`, lowest first. */
export function scoreAnswers(
  answers: readonly { card: Card; isCorrect: boolean }[]
): CategoryScore[] {
  return sumByCategory(
    answers.map(({ card, isCorrect }) => ({
      categoryId: card.categoryId,
      correct: isCorrect ? 1 : 0,
      attempts: 1,
    }))
  ).sort((left, right) => left.correct / left.attempts - right.correct / right.attempts);
}

/** Returns the reviews due on each of seven days from `today`. Today includes overdue reviews. */
export function forecastReviews(
  cards: readonly Card[],
  progressByCardId: ProgressByCardId,
  today: LocalDate
): ForecastDay[] {
  const dueDates = getReviews(cards, progressByCardId).map(({ progress }) =>
    progress.dueAt < today ? today : progress.dueAt
  );
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const date = addCalendarDays(today, dayIndex);
    return { date, reviewCount: dueDates.filter((dueDate) => dueDate === date).length };
  });
}
