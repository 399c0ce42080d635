import { RULES } from ".";
import type { Paragraph, Rule } from "./types";

const ANNEX_PREFIX = "Annex ";

function isAnnex(citation: string): boolean {
  return citation.startsWith(ANNEX_PREFIX);
}

/** Returns true if `citation` is `parentCitation` or one of its subdivisions. */
export function isWithinCitation(citation: string, parentCitation: string): boolean {
  return (
    citation === parentCitation ||
    citation.startsWith(`${parentCitation}(`) ||
    citation.startsWith(`${parentCitation} `)
  );
}

export function getParagraphCitation(rule: Rule, paragraph: Paragraph): string {
  return rule.citation + (isAnnex(rule.citation) ? " " : "") + paragraph.label;
}

function findRule(citation: string): Rule | undefined {
  return RULES.find((rule) => isWithinCitation(citation, rule.citation));
}

export function getRuleId(citation: string): string {
  const rule = findRule(citation);
  if (!rule) {
    throw new Error(`No rule contains citation "${citation}".`);
  }
  return rule.id;
}

/** Returns true if `citation` names a rule, paragraph or subparagraph of the rule text. */
export function hasCitation(citation: string): boolean {
  const rule = findRule(citation);
  return (
    rule?.paragraphs.some((paragraph) =>
      ["", ...(paragraph.subparagraphs ?? []).map(({ label }) => label)].some((label) =>
        isWithinCitation(getParagraphCitation(rule, paragraph) + label, citation)
      )
    ) ?? false
  );
}

/** Returns the paragraph that `citation` points into, or undefined if it cites the whole rule. */
export function findCitedParagraph(rule: Rule, citation: string): Paragraph | undefined {
  return rule.paragraphs.find((paragraph) => {
    const paragraphCitation = getParagraphCitation(rule, paragraph);
    return (
      isWithinCitation(citation, paragraphCitation) ||
      (citation !== rule.citation && isWithinCitation(paragraphCitation, citation))
    );
  });
}

/** Formats "27(b)" as "Rule 27(b)"; an annex citation already has its name. */
export function formatCitation(citation: string): string {
  return isAnnex(citation) ? citation : `Rule ${citation}`;
}

/** Returns the text of a rule's tile: "27" or "II". */
export function getRuleNumber(rule: Rule): string {
  return rule.citation.replace(ANNEX_PREFIX, "");
}
