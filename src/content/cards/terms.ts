import type { Term } from "./define-cards";
import { CARD_DEFINITIONS } from "./definitions";
import { OPTIONS_BY_TERM_KEY } from "./options";

/** The template of every question, option and explanation, by term key. */
export const CARD_TERMS: Readonly<Record<string, string>> = Object.fromEntries([
  ...Array.from(OPTIONS_BY_TERM_KEY, ([termKey, { text }]): Term => [termKey, text]),
  ...CARD_DEFINITIONS.flatMap(({ terms }) => terms),
]);
