import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { Card } from "@/content/types";
import { shuffleItems } from "./random";
import type { ExamScope, RandomSource } from "./types";

export const EXAM_QUESTION_COUNT = 20;
const DAY_SHAPE_LAYER = 3;
const DAY_SHAPE_QUESTION_COUNT = 5;

export function getExamPool(cards: readonly Card[], scope: ExamScope): readonly Card[] {
  if (scope === "all") {
    return cards;
  }
  return cards.filter((card) => (scope === "entry" ? card.deck : card.categoryId) === scope);
}

/** Reorders `cards` so that each category appears once before any appears twice, and so on. */
function interleaveCategories(cards: readonly Card[]): Card[] {
  const countByCategoryId = new Map<string, number>();
  return cards
    .map((card) => {
      const occurrence = countByCategoryId.get(card.categoryId) ?? 0;
      countByCategoryId.set(card.categoryId, occurrence + 1);
      return { card, occurrence };
    })
    .sort((left, right) => left.occurrence - right.occurrence)
    .map(({ card }) => card);
}

/**
 * Returns EXAM_QUESTION_COUNT distinct cards spread over the categories of `scope`, a quarter of
 * them day shapes. A smaller pool is returned whole.
 */
export function selectExamCards(
  cards: readonly Card[],
  scope: ExamScope,
  random: RandomSource
): Card[] {
  const pool = shuffleItems(getExamPool(cards, scope), random);
  const dayCards = interleaveCategories(pool.filter(({ layer }) => layer === DAY_SHAPE_LAYER));
  const nightCards = pool.filter(({ layer }) => layer !== DAY_SHAPE_LAYER);
  const dayCount = Math.max(DAY_SHAPE_QUESTION_COUNT, EXAM_QUESTION_COUNT - nightCards.length);
  const selectedDayCards = dayCards.slice(0, dayCount);
  const selectedNightCards = interleaveCategories(nightCards).slice(
    0,
    EXAM_QUESTION_COUNT - selectedDayCards.length
  );
  return shuffleItems([...selectedDayCards, ...selectedNightCards], random);
}

/** Returns 0 when the device's clock was set back to before `startedAt`. */
export function getElapsedSeconds(startedAt: Date, now: Date): number {
  return Math.max(differenceInSeconds(now, startedAt), 0);
}
