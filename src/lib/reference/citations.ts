import { RULES } from "@/content/rules";
import type { Paragraph, Rule } from "@/content/rules/types";

const ANNEX_PREFIX = "Annex ";

const isAnnex = (citation: string): boolean => citation.startsWith(ANNEX_PREFIX);

/** Returns true if `citation` is `parentCitation` or one of its subdivisions. */
export const isWithinCitation = (citation: string, parentCitation: string): boolean =>
  citation === parentCitation ||
  citation.startsWith(`${parentCitation}(`) ||
  citation.startsWith(`${parentCitation} `);

export const getParagraphCitation = (rule: Rule, paragraph: Paragraph): string =>
  rule.citation + (isAnnex(rule.citation) ? " " : "") + paragraph.label;

const findRule = (citation: string): Rule | undefined =>
  RULES.find((rule) => isWithinCitation(citation, rule.citation));

export const getRuleId = (citation: string): string => {
  const rule = findRule(citation);
  if (!rule) {
    throw new Error(`No rule contains citation "${citation}".`);
  }
  return rule.id;
};

/** Returns true if `citation` names a rule, paragraph or subparagraph of the rule text. */
export const hasCitation = (citation: string): boolean => {
  const rule = findRule(citation);
  return (
    rule?.paragraphs.some((paragraph) =>
      ["", ...(paragraph.subparagraphs ?? []).map(({ label }) => label)].some((label) =>
        isWithinCitation(getParagraphCitation(rule, paragraph) + label, citation)
      )
    ) ?? false
  );
};

/** Returns the paragraph that `citation` points into, or undefined if it cites the whole rule. */
export const findCitedParagraph = (rule: Rule, citation: string): Paragraph | undefined =>
  rule.paragraphs.find((paragraph) => {
    const paragraphCitation = getParagraphCitation(rule, paragraph);
    return (
      isWithinCitation(citation, paragraphCitation) ||
      (citation !== rule.citation && isWithinCitation(paragraphCitation, citation))
    );
  });

/** Formats "27(b)" as "Rule 27(b)"; an annex citation already has its name. */
export const formatCitation = (citation: string): string =>
  isAnnex(citation) ? citation : `Rule ${citation}`;

/** Returns the text of a rule's tile: "27" or "II". */
export const getRuleNumber = (rule: Rule): string => rule.citation.replace(ANNEX_PREFIX, "");
