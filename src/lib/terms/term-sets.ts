import { CARD_TERMS } from "@/content/cards/terms";
import { ASSOCIATIONS } from "@/content/terms/associations";
import { DEFAULT_VOCABULARY } from "@/content/terms/vocabulary";
import type { TermSet } from "@/content/types";

/** Holds every term. The other sets hold only the terms that differ. */
export const DEFAULT_TERM_SET: TermSet = {
  association: "rya",
  level: "day-skipper",
  // Without a prototype, the object is a hash table: it takes hundreds of keys faster.
  terms: Object.assign(Object.create(null), DEFAULT_VOCABULARY, CARD_TERMS),
};

export const TERM_SETS: readonly TermSet[] = ASSOCIATIONS.flatMap((association) =>
  association.levels.map((level) => ({
    association: association.id,
    level: level.id,
    terms: association.vocabulary,
  }))
);

/** Returns the default set when `association` and `level` name no known set. */
export function getTermSet(association: string | null, level: string | null): TermSet {
  return (
    TERM_SETS.find((termSet) => termSet.association === association && termSet.level === level) ??
    DEFAULT_TERM_SET
  );
}
