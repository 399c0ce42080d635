export type Layer = 1 | 2 | 3 | 4;
export type Deck = "entry" | "advanced";
export type BearingSector = "ahead" | "astern" | "port" | "starboard";

export type CategoryId =
  | "base-lights"
  | "power-driven"
  | "sailing"
  | "air-cushion"
  | "towing"
  | "trawling"
  | "fishing"
  | "not-under-command"
  | "restricted"
  | "dredging"
  | "mine-clearance"
  | "constrained-by-draft"
  | "pilot"
  | "anchored"
  | "aground";

export interface Card {
  /** Stored progress refers to this id, so it never changes. */
  id: string;
  layer: Layer;
  categoryId: CategoryId;
  imageKey: string;
  bearing: BearingSector | null;
  questionKey: string;
  answerTermKey: string;
  distractorTermKeys: readonly [string, string, string];
  explanationKey: string;
  ruleId: string;
  /** The paragraph that the card tests, such as "27(b)(iv)" or "Annex II 3". */
  citation: string;
  /** The id of the partner card, which is in the same layer. */
  pairId: string | null;
  deck: Deck;
  /** Null when the artwork is an arcs diagram. */
  configurationId: string | null;
}

export interface Category {
  id: CategoryId;
  /** A template with term placeholders. */
  name: string;
  /** The chart label. */
  shortName: string;
  ruleIds: readonly string[];
  /** The configuration that the category's thumbnail shows. */
  configurationId: string;
}

export interface TermSet {
  association: string;
  level: string;
  /** Every term in the default set; in any other, the terms that differ from it. */
  terms: Readonly<Record<string, string>>;
}
