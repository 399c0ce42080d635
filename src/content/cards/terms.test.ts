import { getTerm } from "@/lib/terms/format-text";
import { DEFAULT_TERM_SET, getTermSet, TERM_SETS } from "@/lib/terms/term-sets";
import { DEFAULT_VOCABULARY } from "../terms/vocabulary";
import { CARDS } from ".";
import { OPTIONS_BY_TERM_KEY } from "./options";
import { CARD_TERMS } from "./terms";
import { VESSEL_KIND_NAMES } from "./vessel-kinds";

function getOptionKeys(card) {
  return [card.answerTermKey, ...card.distractorTermKeys];
}

function getOptionTexts(termSet, card) {
  return getOptionKeys(card).map((termKey) => getTerm(termSet, termKey));
}

function getCardFraction(predicate) {
  return CARDS.filter(predicate).length / CARDS.length;
}

function listLongTexts(termSet, termKeys, maxLength) {
  return [...new Set(termKeys)]
    .map((termKey) => getTerm(termSet, termKey))
    .filter((text) => text.length > maxLength);
}

describe.each(TERM_SETS)("$association $level", (termSet) => {
  it("resolves every term of every card", () => {
    const texts = CARDS.flatMap((card) => [
      card.questionKey,
      card.explanationKey,
      ...getOptionKeys(card),
    ]).map((termKey) => getTerm(termSet, termKey));
    expect(texts.filter((text) => !/^[^{}<>]+$/.test(text))).toEqual([]);
  });

  it("gives every card four different options", () => {
    expect(CARDS.filter((card) => new Set(getOptionTexts(termSet, card)).size !== 4)).toEqual([]);
  });

  it.each([
    ["longest", Math.max],
    ["shortest", Math.min],
  ])("makes the answer the %s option on at most 35%% of cards", (_name, selectExtreme) => {
    const fraction = getCardFraction((card) => {
      const lengths = getOptionTexts(termSet, card).map(({ length }) => length);
      return lengths[0] === selectExtreme(...lengths);
    });
    expect(fraction).toBeLessThanOrEqual(0.35);
  });

  it("keeps every option within 60 characters", () => {
    expect(listLongTexts(termSet, CARDS.flatMap(getOptionKeys), 60)).toEqual([]);
  });

  it("keeps every question within 80 characters", () => {
    expect(
      listLongTexts(
        termSet,
        CARDS.map((card) => card.questionKey),
        80
      )
    ).toEqual([]);
  });

  it("keeps every explanation within 115 characters", () => {
    expect(
      listLongTexts(
        termSet,
        CARDS.map((card) => card.explanationKey),
        115
      )
    ).toEqual([]);
  });
});

it.each([
  ["us-sailing", "basic-cruising"],
  ["asa", "103"],
])("changes the question or an option of most cards between RYA and %s", (association, level) => {
  const americanSet = getTermSet(association, level);
  const fraction = getCardFraction((card) =>
    [card.questionKey, ...getOptionKeys(card)].some(
      (termKey) => getTerm(americanSet, termKey) !== getTerm(DEFAULT_TERM_SET, termKey)
    )
  );
  expect(fraction).toBeGreaterThan(0.6);
});

it("writes every word that differs between term sets as a placeholder", () => {
  const words = Object.values(DEFAULT_VOCABULARY).join("|");
  const pattern = new RegExp(`\\b(${words}|underway|\\d+ m)\\b`, "i");
  const templates = [...Object.values(CARD_TERMS), ...Object.values(VESSEL_KIND_NAMES)];
  expect(templates.filter((template) => pattern.test(template.replace(/\{.*?\}/g, "")))).toEqual(
    []
  );
});

it("gives every card its own explanation", () => {
  const explanations = CARDS.map((card) => CARD_TERMS[card.explanationKey]);
  expect(explanations.filter((text, index) => explanations.indexOf(text) !== index)).toEqual([]);
});

it("uses every shared option on some card", () => {
  const usedKeys = new Set(CARDS.flatMap(getOptionKeys));
  expect([...OPTIONS_BY_TERM_KEY.keys()].filter((termKey) => !usedKeys.has(termKey))).toEqual([]);
});
