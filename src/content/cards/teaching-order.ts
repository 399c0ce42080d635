import type { Card } from "../types";

/** A new user's first session: each light, followed by a vessel that puts it to use. */
export const INTRODUCTION_CARD_IDS: readonly string[] = [
  "name-port-sidelight",
  "color-starboard-sidelight",
  "heading-green-only",
  "name-masthead-light",
  "power-masthead-light",
  "heading-both-sidelights",
  "name-sternlight",
  "sailing-no-masthead-light",
  "heading-sternlight",
  "arc-sidelight",
  "heading-white-and-red",
  "power-two-masthead-lights",
  "arc-masthead-light",
  "sailing-engine-on",
  "heading-two-masthead-lights",
  "arc-sternlight",
  "sailing-tricolor-limit",
  "name-all-round-light",
  "power-all-round-white-limit",
  "when-lights-are-shown",
];

/**
 * Orders the cards by layer, then deck. Within those, the introduction comes first and the rest
 * alternate between categories, each in table order, so that one card does not answer the next.
 */
export function sortForTeaching(cards: readonly Card[]): Card[] {
  const countsByGroup = new Map<string, number>();
  const rankedCards = cards.map((card) => {
    const group = `${card.layer}:${card.deck}:${card.categoryId}`;
    const indexInGroup = countsByGroup.get(group) ?? 0;
    countsByGroup.set(group, indexInGroup + 1);
    const introductionIndex = INTRODUCTION_CARD_IDS.indexOf(card.id);
    return {
      card,
      deckRank: card.deck === "entry" ? 0 : 1,
      rank:
        introductionIndex === -1 ? INTRODUCTION_CARD_IDS.length + indexInGroup : introductionIndex,
    };
  });
  return rankedCards
    .sort(
      (left, right) =>
        left.card.layer - right.card.layer ||
        left.deckRank - right.deckRank ||
        left.rank - right.rank
    )
    .map(({ card }) => card);
}
