import { LAYERS } from "@/content/layers";
import type { Card, Deck } from "@/content/types";
import { getCardState } from "./scheduling";
import type { ProgressByCardId } from "./types";

/** The next layer opens when this percentage of a layer's cards has been answered. */
const LAYER_GATE_PERCENT = 80;
const DECK_ORDER: readonly Deck[] = ["entry", "advanced"];

/** Returns the new cards of every open layer, one group per layer and deck, in study order. */
function getEligibleGroups(cards: readonly Card[], progressByCardId: ProgressByCardId): Card[][] {
  const groups: Card[][] = [];
  for (const layer of LAYERS) {
    const layerCards = cards.filter((card) => card.layer === layer);
    const newCards = layerCards.filter(({ id }) => getCardState(progressByCardId[id]) === "new");
    groups.push(...DECK_ORDER.map((deck) => newCards.filter((card) => card.deck === deck)));
    const answeredCount = layerCards.length - newCards.length;
    if (answeredCount * 100 < layerCards.length * LAYER_GATE_PERCENT) {
      break;
    }
  }
  return groups;
}

/** Returns the answer that more than half of `cards` share, if there is one. */
function findMajorityAnswerKey(cards: readonly Card[]): string | undefined {
  const countByAnswerKey = new Map<string, number>();
  for (const { answerTermKey } of cards) {
    const count = (countByAnswerKey.get(answerTermKey) ?? 0) + 1;
    if (count * 2 > cards.length) {
      return answerTermKey;
    }
    countByAnswerKey.set(answerTermKey, count);
  }
}

/** A majority answer goes first: otherwise its cards would be left adjacent at the end. */
function findNextIndex(candidates: readonly Card[], previousAnswerKey?: string): number {
  const majorityAnswerKey = findMajorityAnswerKey(candidates);
  if (majorityAnswerKey !== undefined && majorityAnswerKey !== previousAnswerKey) {
    return candidates.findIndex((card) => card.answerTermKey === majorityAnswerKey);
  }
  const differentIndex = candidates.findIndex((card) => card.answerTermKey !== previousAnswerKey);
  return Math.max(differentIndex, 0);
}

/** Returns up to `maxCount` new cards, avoiding the same answer on consecutive cards. */
export function selectNewCards(
  cards: readonly Card[],
  progressByCardId: ProgressByCardId,
  maxCount: number
): Card[] {
  const selectedCards: Card[] = [];
  for (const candidates of getEligibleGroups(cards, progressByCardId)) {
    while (candidates.length > 0 && selectedCards.length < maxCount) {
      const nextIndex = findNextIndex(candidates, selectedCards.at(-1)?.answerTermKey);
      selectedCards.push(...candidates.splice(nextIndex, 1));
    }
  }
  return selectedCards;
}
