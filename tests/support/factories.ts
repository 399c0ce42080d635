import { CARDS } from "@/content/cards";
import { createCardProgress } from "@/lib/study/scheduling";

export const TODAY = "2027-03-10";
export const NOW = new Date(2027, 2, 10, 12);

export function createCard(id, overrides = {}) {
  return {
    id,
    layer: 1,
    categoryId: "base-lights",
    imageKey: id,
    bearing: null,
    questionKey: "question",
    answerTermKey: `answer-${id}`,
    distractorTermKeys: ["first", "second", "third"],
    explanationKey: "explanation",
    ruleId: "R21",
    citation: "21(a)",
    pairId: null,
    deck: "entry",
    configurationId: null,
    ...overrides,
  };
}

export function createCards(count, overrides = {}, idPrefix = "card") {
  return Array.from({ length: count }, (_, index) => createCard(`${idPrefix}-${index}`, overrides));
}

/** The progress of a card that has been answered, and is due on TODAY. */
export function createProgress(cardId, overrides = {}) {
  const box = overrides.box ?? 1;
  return {
    ...createCardProgress(cardId, TODAY),
    box,
    attempts: 1,
    correct: 1,
    lastResult: "right",
    state: box >= 4 ? "mastered" : "learning",
    ...overrides,
  };
}

export function createProgressByCardId(cards, overrides = {}) {
  return Object.fromEntries(cards.map(({ id }) => [id, createProgress(id, overrides)]));
}

/** Returns progress in which `dueCards` are due, with `overrides`, and no other card is due or new. */
export function createDueProgress(dueCards, overrides = {}) {
  return {
    ...createProgressByCardId(CARDS, { dueAt: "2027-03-20" }),
    ...createProgressByCardId(dueCards, overrides),
  };
}

export function createSettings(overrides = {}) {
  return {
    association: "rya",
    level: "day-skipper",
    cardsPerSession: 20,
    hasLightLabels: false,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

export function createVesselScene(configurationId, bearingDegrees, overrides = {}) {
  return { kind: "vessel", configurationId, bearingDegrees, timeOfDay: "night", ...overrides };
}
