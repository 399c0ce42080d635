import type { TermSet } from "@/content/types";
import { capitalizeText, uncapitalizeText } from "./letter-case";
import { DEFAULT_TERM_SET } from "./term-sets";

const PLACEHOLDER_PATTERN = /\{([^{}]+)\}/g;
const LENGTH_PATTERN = /^([\d.]+) (m|metres?)$/;
const FEET_PER_METER = 3.280_84;
/** Shorter lengths keep one decimal, as the US edition of the Rules does (39.4 ft, 65.6 ft). */
const WHOLE_FEET_THRESHOLD = 100;
const NO_BREAK_SPACE = "\u00A0";

function getTemplate(termSet: TermSet, termKey: string): string {
  const template = termSet.terms[termKey] ?? DEFAULT_TERM_SET.terms[termKey];
  if (template === undefined) {
    throw new Error(`Unknown termKey "${termKey}"`);
  }
  return template;
}

function formatLength(termSet: TermSet, meters: string, unitKey: string): string {
  const unit = unitKey === "m" ? unitKey : getTemplate(termSet, unitKey);
  const feet = Number(meters) * FEET_PER_METER;
  const roundedFeet = Number(feet.toFixed(feet < WHOLE_FEET_THRESHOLD ? 1 : 0));
  return getTemplate(termSet, "lengthFormat")
    .replace("<length>", `${meters}${NO_BREAK_SPACE}${unit}`)
    .replace("<feet> ", `${roundedFeet}${NO_BREAK_SPACE}`);
}

function expandPlaceholder(termSet: TermSet, placeholder: string): string {
  const [, meters, unitKey] = LENGTH_PATTERN.exec(placeholder) ?? [];
  if (meters && unitKey) {
    return formatLength(termSet, meters, unitKey);
  }
  const termKey = uncapitalizeText(placeholder);
  const term = getTerm(termSet, termKey);
  return termKey === placeholder ? term : capitalizeText(term);
}

/** Expands {draught}, {Draught}, {50 m} and {50 metres} in `template`. */
export function formatText(termSet: TermSet, template: string): string {
  return template.replace(PLACEHOLDER_PATTERN, (_match, placeholder: string) =>
    expandPlaceholder(termSet, placeholder)
  );
}

/** Returns the formatted entry of `termSet`, or else that of the default set. */
export function getTerm(termSet: TermSet, termKey: string): string {
  return formatText(termSet, getTemplate(termSet, termKey));
}
