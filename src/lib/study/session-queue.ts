import type { Card } from "@/content/types";
import { selectNewCards } from "./new-cards";
import type { CardProgress, LocalDate, ProgressByCardId } from "./types";

export interface QueueEntry {
  card: Card;
  kind: "review" | "new" | "retry" | "partner";
}

export interface QueueInput {
  cards: readonly Card[];
  progressByCardId: ProgressByCardId;
  today: LocalDate;
  cardsPerSession: number;
}

export interface DueCounts {
  reviewCount: number;
  /** The new cards that fit in the next session. */
  newCount: number;
}

interface Review {
  card: Card;
  progress: CardProgress;
}

/** Returns every answered card with its progress. */
export function getReviews(cards: readonly Card[], progressByCardId: ProgressByCardId): Review[] {
  return cards.flatMap((card) => {
    const progress = progressByCardId[card.id];
    return progress && progress.state !== "new" ? [{ card, progress }] : [];
  });
}

function compareDueDates(left: Review, right: Review): number {
  if (left.progress.dueAt === right.progress.dueAt) {
    return 0;
  }
  return left.progress.dueAt < right.progress.dueAt ? -1 : 1;
}

function compareDueReviews(left: Review, right: Review): number {
  return (
    left.card.layer - right.card.layer ||
    left.progress.box - right.progress.box ||
    compareDueDates(left, right)
  );
}

function selectDueCards({ cards, progressByCardId, today, cardsPerSession }: QueueInput): {
  dueReviews: Review[];
  newCards: Card[];
} {
  const dueReviews = getReviews(cards, progressByCardId).filter(
    ({ progress }) => progress.dueAt <= today
  );
  const newCards = selectNewCards(cards, progressByCardId, cardsPerSession - dueReviews.length);
  return { dueReviews, newCards };
}

function toReviewEntry({ card }: Review): QueueEntry {
  return { card, kind: "review" };
}

/** Due reviews by layer, box and due date, then new cards in the remaining slots. */
export function buildSessionQueue(input: QueueInput): QueueEntry[] {
  const { dueReviews, newCards } = selectDueCards(input);
  return [
    ...dueReviews.sort(compareDueReviews).slice(0, input.cardsPerSession).map(toReviewEntry),
    ...newCards.map((card): QueueEntry => ({ card, kind: "new" })),
  ];
}

/** The reviews that are not yet due, earliest first. */
export function buildStudyAheadQueue(input: QueueInput): QueueEntry[] {
  return getReviews(input.cards, input.progressByCardId)
    .filter(({ progress }) => progress.dueAt > input.today)
    .sort(compareDueDates)
    .slice(0, input.cardsPerSession)
    .map(toReviewEntry);
}

export function countDueCards(input: QueueInput): DueCounts {
  const { dueReviews, newCards } = selectDueCards(input);
  return { reviewCount: dueReviews.length, newCount: newCards.length };
}
