import type { Card } from "@/content/types";
import { toLocalDate } from "./local-date";
import { insertPartner, insertRetry } from "./requeue";
import { createCardProgress, scheduleCard } from "./scheduling";
import type { QueueEntry } from "./session-queue";
import type { ProgressByCardId, SessionRecord } from "./types";

const CATEGORY_TRIGGER_MISS_COUNT = 2;

export type RulePanelReason = "second-miss" | "mastered-miss";

interface SessionAnswer {
  card: Card;
  isCorrect: boolean;
  at: string;
  /** True when the miss added the card's rule to the rules to read. */
  isRuleFlagged: boolean;
}

export interface Session {
  startedAt: string;
  /** The `cardsPerSession` setting when the session started. */
  maxSize: number;
  answers: readonly SessionAnswer[];
  /** The unanswered cards in order. The session is finished when none is left. */
  pendingEntries: readonly QueueEntry[];
  /** The confusion pairs whose partner has already been queued in this session. */
  triggeredPairKeys: readonly string[];
}

interface AnswerInput {
  session: Session;
  cards: readonly Card[];
  progressByCardId: ProgressByCardId;
  isCorrect: boolean;
  now: Date;
}

interface AnswerOutcome {
  session: Session;
  progressByCardId: ProgressByCardId;
  rulePanelReason: RulePanelReason | null;
}

export function createSession(queue: readonly QueueEntry[], maxSize: number, now: Date): Session {
  return {
    startedAt: now.toISOString(),
    maxSize,
    answers: [],
    pendingEntries: queue,
    triggeredPairKeys: [],
  };
}

export function isSessionFinished(session: Session): boolean {
  return session.pendingEntries.length === 0;
}

/** Queues the partner of `missedCard`, once per pair, and then its retry. */
function requeueAfterMiss(session: Session, missedCard: Card, cards: readonly Card[]): Session {
  const slotCount = session.maxSize - session.answers.length;
  const partner = cards.find(({ id }) => id === missedCard.pairId);
  const pairKey = [missedCard.id, missedCard.pairId].sort().join("|");
  let { pendingEntries, triggeredPairKeys } = session;
  if (partner && !triggeredPairKeys.includes(pairKey)) {
    pendingEntries = insertPartner(pendingEntries, partner, slotCount);
    triggeredPairKeys = [...triggeredPairKeys, pairKey];
  }
  return {
    ...session,
    pendingEntries: insertRetry(pendingEntries, missedCard, slotCount),
    triggeredPairKeys,
  };
}

/** `missCount` is the number of misses in the card's category, including this one. */
function getRulePanelReason(missCount: number, wasMastered: boolean): RulePanelReason | null {
  if (wasMastered) {
    return "mastered-miss";
  }
  return missCount === CATEGORY_TRIGGER_MISS_COUNT ? "second-miss" : null;
}

/** Answers the first pending card of `session`. */
export function applyAnswer(input: AnswerInput): AnswerOutcome {
  const { session, cards, isCorrect, now } = input;
  const [currentEntry, ...pendingEntries] = session.pendingEntries;
  if (!currentEntry) {
    throw new Error("Cannot apply an answer: session.pendingEntries is empty");
  }
  const { card } = currentEntry;
  const today = toLocalDate(now);
  const progress = input.progressByCardId[card.id] ?? createCardProgress(card.id, today);
  const progressByCardId = {
    ...input.progressByCardId,
    [card.id]: scheduleCard(progress, isCorrect, today),
  };

  const wasMastered = progress.state === "mastered";
  const missCount =
    1 +
    session.answers.filter(
      (answer) => !answer.isCorrect && answer.card.categoryId === card.categoryId
    ).length;
  const isRuleFlagged = !isCorrect && (wasMastered || missCount >= CATEGORY_TRIGGER_MISS_COUNT);
  const answers = [...session.answers, { card, isCorrect, at: now.toISOString(), isRuleFlagged }];
  const answeredSession = { ...session, answers, pendingEntries };

  if (isCorrect) {
    return { session: answeredSession, progressByCardId, rulePanelReason: null };
  }
  return {
    session: requeueAfterMiss(answeredSession, card, cards),
    progressByCardId,
    rulePanelReason: getRulePanelReason(missCount, wasMastered),
  };
}

/** Returns the first flagged card of each flagged rule. */
export function getFlaggedCards(session: Session): Card[] {
  return session.answers
    .filter(({ isRuleFlagged }) => isRuleFlagged)
    .map(({ card }) => card)
    .filter(
      (card, index, cards) => cards.findIndex(({ ruleId }) => ruleId === card.ruleId) === index
    );
}

export function toSessionRecord(session: Session, id: string): SessionRecord {
  return {
    id,
    startedAt: session.startedAt,
    endedAt: isSessionFinished(session) ? (session.answers.at(-1)?.at ?? null) : null,
    answers: session.answers.map(({ card, isCorrect, at }) => ({
      cardId: card.id,
      correct: isCorrect,
      at,
    })),
    rulesFlagged: getFlaggedCards(session).map(({ ruleId }) => ruleId),
  };
}
