import type { CardDefinition } from "./define-cards";
import { AGROUND_CARDS } from "./tables/aground";
import { AIR_CUSHION_CARDS } from "./tables/air-cushion";
import { ANCHORED_CARDS } from "./tables/anchored";
import { BASE_LIGHT_CARDS } from "./tables/base-lights";
import { CONSTRAINED_BY_DRAFT_CARDS } from "./tables/constrained-by-draft";
import { DREDGING_CARDS } from "./tables/dredging";
import { FISHING_CARDS } from "./tables/fishing";
import { MINE_CLEARANCE_CARDS } from "./tables/mine-clearance";
import { NOT_UNDER_COMMAND_CARDS } from "./tables/not-under-command";
import { PILOT_CARDS } from "./tables/pilot";
import { POWER_DRIVEN_CARDS } from "./tables/power-driven";
import { RESTRICTED_CARDS } from "./tables/restricted";
import { RESTRICTED_TOWING_CARDS } from "./tables/restricted-towing";
import { SAILING_CARDS } from "./tables/sailing";
import { TOWED_CARDS } from "./tables/towed";
import { TOWING_CARDS } from "./tables/towing";
import { TRAWLING_CARDS } from "./tables/trawling";

/** The order of the tables is the order in which a layer introduces the categories. */
export const CARD_DEFINITIONS: readonly CardDefinition[] = [
  ...BASE_LIGHT_CARDS,
  ...POWER_DRIVEN_CARDS,
  ...SAILING_CARDS,
  ...ANCHORED_CARDS,
  ...NOT_UNDER_COMMAND_CARDS,
  ...RESTRICTED_CARDS,
  ...RESTRICTED_TOWING_CARDS,
  ...TRAWLING_CARDS,
  ...FISHING_CARDS,
  ...PILOT_CARDS,
  ...CONSTRAINED_BY_DRAFT_CARDS,
  ...TOWING_CARDS,
  ...TOWED_CARDS,
  ...AGROUND_CARDS,
  ...DREDGING_CARDS,
  ...MINE_CLEARANCE_CARDS,
  ...AIR_CUSHION_CARDS,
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
