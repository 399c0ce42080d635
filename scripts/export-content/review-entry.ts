import { getCardDefinition } from "@/content/cards/definitions";
import { BEARING_LABELS, VIEWS } from "@/content/cards/pictures";
import { CATEGORIES_BY_ID } from "@/content/categories";
import { getRule } from "@/content/rules";
import { findCitedParagraph, formatCitation } from "@/content/rules/citations";
import type { Card, Layer } from "@/content/types";
import { getLookAlikeNames } from "@/lib/cards/look-alikes";
import { getCardThumbnailScene } from "@/lib/cards/scenes";
import { formatDegrees } from "@/lib/colregs/visibility";
import { formatText, getTerm } from "@/lib/terms/format-text";
import { DEFAULT_TERM_SET, TERM_SETS } from "@/lib/terms/term-sets";
import { getCardHash } from "./card-hash";
import { getReview, type Review, type SignOff } from "./sign-offs";

/** One card as plain text, in the default term set. */
export interface ReviewEntry {
  id: string;
  layer: Layer;
  heading: string;
  caption: string;
  question: string;
  answer: string;
  distractors: string[];
  explanation: string;
  couldAlsoBe: string[];
  citation: string;
  paragraphText: string;
  hash: string;
  review: Review;
}

function formatTemplate(template: string): string {
  return formatText(DEFAULT_TERM_SET, template);
}

function formatTerm(termKey: string): string {
  return getTerm(DEFAULT_TERM_SET, termKey);
}

function getCaption(card: Card): string {
  const { picture } = getCardDefinition(card.id);
  if (picture.kind === "arc") {
    return "Arcs diagram";
  }
  const { fromDegrees, toDegrees } = VIEWS[picture.view];
  const range = [...new Set([fromDegrees, toDegrees])].map(formatDegrees).join(" to ");
  const label = card.bearing ? `“${BEARING_LABELS[card.bearing]}”` : "No label";
  return `${label} · ${range} from her bow${picture.isSignalOnly ? " · all-round lights only" : ""}`;
}

function getParagraphText(card: Card): string {
  const rule = getRule(card.ruleId);
  const citedParagraph = findCitedParagraph(rule, card.citation);
  const parts = (citedParagraph ? [citedParagraph] : rule.paragraphs).flatMap((paragraph) => [
    `${paragraph.heading}.`,
    paragraph.text,
    ...(paragraph.subparagraphs ?? []).flatMap(({ label, text }) => [label, text]),
  ]);
  return formatTemplate(parts.filter(Boolean).join(" "));
}

export function createReviewEntry(card: Card, signOffs: readonly SignOff[]): ReviewEntry {
  const hash = getCardHash(card, TERM_SETS);
  return {
    id: card.id,
    layer: card.layer,
    heading: `${formatTemplate(CATEGORIES_BY_ID[card.categoryId].name)} · ${card.deck} deck`,
    caption: getCaption(card),
    question: formatTerm(card.questionKey),
    answer: formatTerm(card.answerTermKey),
    distractors: card.distractorTermKeys.map(formatTerm),
    explanation: formatTerm(card.explanationKey),
    couldAlsoBe: getLookAlikeNames(card, getCardThumbnailScene(card)).map(formatTemplate),
    citation: formatCitation(card.citation),
    paragraphText: getParagraphText(card),
    hash,
    review: getReview(card.id, hash, signOffs),
  };
}
