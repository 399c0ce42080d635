import { CARD_DEFINITIONS } from "./definitions";
import { OPTIONS_BY_TERM_KEY } from "./options";

function collectTerms(): Record<string, string> {
  // An object without a prototype is a hash table, which takes hundreds of keys faster.
  const templatesByTermKey: Record<string, string> = Object.create(null);
  for (const [termKey, { text }] of OPTIONS_BY_TERM_KEY) {
    templatesByTermKey[termKey] = text;
  }
  for (const { terms } of CARD_DEFINITIONS) {
    for (const [termKey, template] of terms) {
      templatesByTermKey[termKey] = template;
    }
  }
  return templatesByTermKey;
}

/** The template of every question, option and explanation, by term key. */
export const CARD_TERMS: Readonly<Record<string, string>> = collectTerms();
