import { createHash } from "node:crypto";
import { getCardDefinition } from "@/content/cards/definitions";
import { VIEWS } from "@/content/cards/pictures";
import { getConfiguration } from "@/content/configurations";
import type { Card, TermSet } from "@/content/types";
import { getLookAlikeNames } from "@/lib/cards/look-alikes";
import { getCardThumbnailScene } from "@/lib/cards/scenes";
import { getTerm } from "@/lib/terms/format-text";
import { exportConfiguration } from "./content-json";

const HASH_LENGTH = 12;

/**
 * Hashes what an instructor approves: the text in every term set, the citation, the look-alikes,
 * the range of bearings, and the vessel's lights and shapes. The deck and the pair are left out.
 */
export function getCardHash(card: Card, termSets: readonly TermSet[]): string {
  const { picture } = getCardDefinition(card.id);
  const termKeys = [
    card.questionKey,
    card.answerTermKey,
    ...card.distractorTermKeys,
    card.explanationKey,
  ];
  const texts = termSets.flatMap((termSet) => termKeys.map((termKey) => getTerm(termSet, termKey)));
  const content = [
    [...new Set(texts)],
    card.citation,
    card.imageKey,
    getLookAlikeNames(card, getCardThumbnailScene(card)),
    picture.kind === "vessel" && VIEWS[picture.view],
    card.configurationId && exportConfiguration(getConfiguration(card.configurationId)),
  ];
  return createHash("sha256").update(JSON.stringify(content)).digest("hex").slice(0, HASH_LENGTH);
}
