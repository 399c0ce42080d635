import { CATEGORIES, CATEGORIES_BY_ID } from "../categories";
import { CONFIGURATIONS } from "../configurations";
import { hasCitation } from "../rules/citations";
import { CARDS, getCard } from ".";
import releasedCardIds from "./released-card-ids.json";
import { INTRODUCTION_CARD_IDS } from "./teaching-order";
import { TRAITS_BY_CONFIGURATION_ID } from "./vessel-traits";

const CARD_IDS = CARDS.map(({ id }) => id);

function listIds(predicate) {
  return CARDS.filter(predicate).map(({ id }) => id);
}

describe("the library", () => {
  it.each([
    [1, 25],
    [2, 30],
    [3, 20],
    [4, 125],
  ])("gives layer %d at least %d cards", (layer, expectedCount) => {
    expect(listIds((card) => card.layer === layer).length).toBeGreaterThanOrEqual(expectedCount);
  });

  it("gives every card a unique id", () => {
    expect(new Set(CARD_IDS).size).toBe(CARDS.length);
  });

  it("holds exactly the released card ids", () => {
    expect([...CARD_IDS].sort()).toEqual(releasedCardIds);
  });

  it("gives a bearing sector to layer 4 cards only", () => {
    expect(listIds((card) => (card.layer === 4) !== (card.bearing !== null))).toEqual([]);
  });

  it("gives every category an entry card", () => {
    const entryCategoryIds = new Set(
      CARDS.filter(({ deck }) => deck === "entry").map(({ categoryId }) => categoryId)
    );
    expect(CATEGORIES.filter(({ id }) => !entryCategoryIds.has(id))).toEqual([]);
  });

  it("has traits for exactly the configurations that exist", () => {
    expect(Object.keys(TRAITS_BY_CONFIGURATION_ID).sort()).toEqual(
      CONFIGURATIONS.map(({ id }) => id).sort()
    );
  });

  it("names the id when getCard finds no card", () => {
    expect(() => getCard("missing")).toThrow('Unknown cardId "missing"');
  });
});

describe("citations", () => {
  it("cites only paragraphs that the rule text has", () => {
    expect(listIds((card) => !hasCitation(card.citation))).toEqual([]);
  });

  it("lists every card's rule among the rules of its category", () => {
    expect(
      listIds((card) => !CATEGORIES_BY_ID[card.categoryId].ruleIds.includes(card.ruleId))
    ).toEqual([]);
  });
});

describe("teaching order", () => {
  it("starts with the introduction", () => {
    expect(CARD_IDS.slice(0, 20)).toEqual(INTRODUCTION_CARD_IDS);
  });

  it("orders by layer, with entry cards before advanced ones", () => {
    const ranks = CARDS.map((card) => card.layer * 2 + Number(card.deck === "advanced"));
    expect(ranks).toEqual([...ranks].sort((left, right) => left - right));
  });

  it("never shows two arc diagrams in a row after the first two cards of the introduction", () => {
    const isDiagram = (index) => CARDS[index].configurationId === null;
    expect(
      INTRODUCTION_CARD_IDS.filter(
        (_id, index) => index > 1 && isDiagram(index) && isDiagram(index - 1)
      )
    ).toEqual([]);
  });
});
