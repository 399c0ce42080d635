import type { Card } from "../types";
import { CARD_DEFINITIONS, getCardDefinition } from "./definitions";
import { sortForTeaching } from "./teaching-order";

/** The whole library, in teaching order. */
export const CARDS: readonly Card[] = sortForTeaching(CARD_DEFINITIONS.map(({ card }) => card));

/** Throws when no card has the id. */
export function getCard(cardId: string): Card {
  return getCardDefinition(cardId).card;
}
