import { getRuleId } from "../rules/citations";
import type { BearingSector, Card, CategoryId, Deck, Layer } from "../types";
import { getOptionTermKey, type OptionId } from "./options";
import type { VesselFilter } from "./options/types";
import { PARTNER_IDS_BY_CARD_ID } from "./pairs";
import { getImageKey, type Picture, showNight, type ViewName } from "./pictures";
import { QUESTIONS } from "./questions";
import type { ConfigurationId } from "./vessel-traits";

type Triple<Item> = readonly [Item, Item, Item];

type Term = readonly [termKey: string, template: string];

interface BaseRow {
  id: string;
  /** Defaults to "entry". */
  deck?: Deck;
  citation: string;
  picture: Picture;
  question: string;
  explanation: string;
}

/** A card that is answered by reading the picture, with shared options. */
interface RecognitionRow extends BaseRow {
  /** What the question states about the vessel, which rules out some of her look-alikes. */
  premise?: VesselFilter;
  answer: OptionId;
  distractors: Triple<OptionId>;
}

/** A card about a figure or a provision that the picture illustrates, with options of its own. */
interface RecallRow extends BaseRow {
  answerText: string;
  distractorTexts: Triple<string>;
}

type Row = RecognitionRow | RecallRow;

interface ViewRow extends Pick<RecognitionRow, "distractors" | "explanation"> {
  answer?: OptionId;
  question?: string;
  /** A part of the sector, where the rest of it is hard to read. */
  narrowedTo?: ViewName;
}

/** One layer 4 card for each sector in views, with the id `<id>-<sector>`. */
interface VesselRow extends Pick<RecognitionRow, "id" | "deck" | "citation" | "answer"> {
  configurationId: ConfigurationId;
  /** Defaults to QUESTIONS.identity. */
  question?: string;
  views: Partial<Record<BearingSector, ViewRow>>;
}

interface CardTable {
  layer1?: readonly Row[];
  layer2?: readonly Row[];
  layer3?: readonly Row[];
  layer4?: readonly VesselRow[];
}

export interface CardDefinition {
  card: Card;
  picture: Picture;
  premise?: VesselFilter;
  /** The templates that only this card uses. */
  terms: readonly Term[];
}

function getOptionTermKeys(row: Row): readonly [string, string, string, string] {
  if ("answer" in row) {
    const { answer, distractors } = row;
    return [
      getOptionTermKey(answer),
      getOptionTermKey(distractors[0]),
      getOptionTermKey(distractors[1]),
      getOptionTermKey(distractors[2]),
    ];
  }
  const prefix = `distractor.${row.id}`;
  return [`answer.${row.id}`, `${prefix}.1`, `${prefix}.2`, `${prefix}.3`];
}

function defineCard(
  row: Row,
  categoryId: CategoryId,
  layer: Layer,
  bearing: BearingSector | null = null
): CardDefinition {
  const { id, picture, citation } = row;
  const [answerTermKey, ...distractorTermKeys] = getOptionTermKeys(row);
  const questionKey = `question.${id}`;
  const explanationKey = `explanation.${id}`;
  const terms: Term[] = [
    [questionKey, row.question],
    [explanationKey, row.explanation],
  ];
  if ("answerText" in row) {
    terms.push(
      [answerTermKey, row.answerText],
      [distractorTermKeys[0], row.distractorTexts[0]],
      [distractorTermKeys[1], row.distractorTexts[1]],
      [distractorTermKeys[2], row.distractorTexts[2]]
    );
  }
  return {
    card: {
      id,
      layer,
      categoryId,
      imageKey: getImageKey(picture),
      bearing,
      questionKey,
      answerTermKey,
      distractorTermKeys,
      explanationKey,
      ruleId: getRuleId(citation),
      citation,
      pairId: PARTNER_IDS_BY_CARD_ID.get(id) ?? null,
      deck: row.deck ?? "entry",
      configurationId: picture.kind === "vessel" ? picture.configurationId : null,
    },
    picture,
    premise: "premise" in row ? row.premise : undefined,
    terms,
  };
}

function defineViews(vessel: VesselRow, categoryId: CategoryId): CardDefinition[] {
  const views = Object.entries(vessel.views) as [BearingSector, ViewRow][];
  return views.map(([sector, view]) => {
    const row: RecognitionRow = {
      id: `${vessel.id}-${sector}`,
      deck: vessel.deck,
      citation: vessel.citation,
      picture: showNight(vessel.configurationId, view.narrowedTo ?? sector),
      question: view.question ?? vessel.question ?? QUESTIONS.identity,
      answer: view.answer ?? vessel.answer,
      distractors: view.distractors,
      explanation: view.explanation,
    };
    return defineCard(row, categoryId, 4, sector);
  });
}

export function defineCards(categoryId: CategoryId, table: CardTable): CardDefinition[] {
  const { layer1 = [], layer2 = [], layer3 = [], layer4 = [] } = table;
  return [
    ...layer1.map((row) => defineCard(row, categoryId, 1)),
    ...layer2.map((row) => defineCard(row, categoryId, 2)),
    ...layer3.map((row) => defineCard(row, categoryId, 3)),
    ...layer4.flatMap((vessel) => defineViews(vessel, categoryId)),
  ];
}
