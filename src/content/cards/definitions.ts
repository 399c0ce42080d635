import type { CardDefinition } from "./define-cards";
import { BASE_LIGHT_CARDS } from "./tables/base-lights";
import { NOT_UNDER_COMMAND_CARDS } from "./tables/not-under-command";
import { POWER_DRIVEN_CARDS } from "./tables/power-driven";
import { RESTRICTED_CARDS } from "./tables/restricted";
import { RESTRICTED_TOWING_CARDS } from "./tables/restricted-towing";
import { SAILING_CARDS } from "./tables/sailing";

export const CARD_DEFINITIONS: readonly CardDefinition[] = [
  ...BASE_LIGHT_CARDS,
  ...POWER_DRIVEN_CARDS,
  ...SAILING_CARDS,
  ...NOT_UNDER_COMMAND_CARDS,
  ...RESTRICTED_CARDS,
  ...RESTRICTED_TOWING_CARDS,
];

const DEFINITIONS_BY_CARD_ID = new Map(
  CARD_DEFINITIONS.map((definition) => [definition.card.id, definition])
);

export function getCardDefinition(cardId: string): CardDefinition {
  const definition = DEFINITIONS_BY_CARD_ID.get(cardId);
  if (!definition) {
    throw new Error(`Unknown cardId "${cardId}"`);
  }
  return definition;
}
