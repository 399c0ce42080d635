import { getCardThumbnailScene, listCardScenes } from "@/lib/cards/scenes";
import { getSceneSignature } from "@/lib/colregs/signature";
import {
  isOptionPossible,
  isOptionTrue,
  listInterpretations,
} from "../../../tests/support/card-truth";
import { CONFIGURATIONS } from "../configurations";
import { CARDS, getCard } from ".";
import { OPTIONS_BY_TERM_KEY } from "./options";
import { CARD_TERMS } from "./terms";

const RECOGNITION_CARDS = CARDS.filter((card) => OPTIONS_BY_TERM_KEY.has(card.answerTermKey));

function getPictureKey(scene) {
  return scene.kind === "arc" ? JSON.stringify(scene) : getSceneSignature(scene);
}

/** Scenes with one signature have the same interpretations, so one stands for them all. */
function listDistinctScenes(card) {
  return [...new Map(listCardScenes(card).map((scene) => [getPictureKey(scene), scene])).values()];
}

function listFailingIds(cards, isFailing) {
  return cards.filter(isFailing).map(({ id }) => id);
}

describe("options", () => {
  it("makes the answer true at every angle of its card", () => {
    const failingIds = listFailingIds(RECOGNITION_CARDS, (card) =>
      listCardScenes(card).some((scene) => !isOptionTrue(card.answerTermKey, scene))
    );
    expect(failingIds).toEqual([]);
  });

  it("offers no distractor that could be true at any angle of its card", () => {
    const trueDistractors = RECOGNITION_CARDS.flatMap((card) =>
      card.distractorTermKeys
        .filter((termKey) =>
          listDistinctScenes(card).some((scene) => isOptionPossible(termKey, card, scene))
        )
        .map((termKey) => `${card.id}: ${termKey}`)
    );
    expect(trueDistractors).toEqual([]);
  });

  it("asks what she could be whenever the picture does not prove the answer", () => {
    const definiteCards = RECOGNITION_CARDS.filter(
      (card) => card.configurationId && !CARD_TERMS[card.questionKey].includes("could")
    );
    const failingIds = listFailingIds(definiteCards, (card) =>
      listDistinctScenes(card)
        .flatMap((scene) => listInterpretations(card, scene))
        .some((interpretation) => !isOptionTrue(card.answerTermKey, interpretation))
    );
    expect(failingIds).toEqual([]);
  });

  it("makes every configuration part of the answer of a card that shows its picture", () => {
    const coveredIds = new Set(
      RECOGNITION_CARDS.filter(
        (card) => OPTIONS_BY_TERM_KEY.get(card.answerTermKey).claim.type === "vessel"
      ).flatMap((card) =>
        listInterpretations(card, getCardThumbnailScene(card))
          .filter((interpretation) => isOptionTrue(card.answerTermKey, interpretation))
          .map(({ configurationId }) => configurationId)
      )
    );
    expect(listFailingIds(CONFIGURATIONS, ({ id }) => !coveredIds.has(id))).toEqual([]);
  });
});

describe("the distractor check", () => {
  it.each([
    ["a look-alike from another bearing", "nuc-making-way-astern", "option.aground"],
    ["a tug that looks like a ship from ahead", "power-large-ahead", "option.short-tow-small"],
    ["an optional second masthead light", "cbd-large-port", "option.cbd-small"],
    ["an optional signal", "fishing-making-way-port", "option.purse-making-way"],
    ["a wider kind of the same vessel", "mines-small-port", "option.ram"],
  ])("detects %s", (_description, cardId, termKey) => {
    const card = getCard(cardId);
    expect(isOptionPossible(termKey, card, getCardThumbnailScene(card))).toBe(true);
  });
});

describe("pictures", () => {
  it("never repeats a picture with the same question", () => {
    const keys = CARDS.flatMap((card) =>
      listDistinctScenes(card).map(
        (scene) => `${getPictureKey(scene)}: ${CARD_TERMS[card.questionKey]}`
      )
    );
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it("says that the lights are all-round when the others are hidden", () => {
    const signalCards = CARDS.filter((card) => getCardThumbnailScene(card).isSignalOnly);
    expect(
      listFailingIds(signalCards, (card) => !CARD_TERMS[card.questionKey].includes("{allRound}"))
    ).toEqual([]);
  });

  it("keeps every angle more than 5° from the cut-offs at 112.5° and 247.5°", () => {
    const isNearCutOff = ({ bearingDegrees }) =>
      Math.abs(Math.abs(bearingDegrees - 180) - 67.5) <= 5;
    expect(listFailingIds(CARDS, (card) => listCardScenes(card).some(isNearCutOff))).toEqual([]);
  });

  it.each([
    ["ahead", 0, 0],
    ["starboard", 10, 107],
    ["astern", 118, 242],
    ["port", 253, 350],
  ])("keeps a card seen from %s between %d° and %d°", (sector, fromDegrees, toDegrees) => {
    const isOutside = ({ bearingDegrees }) =>
      bearingDegrees < fromDegrees || bearingDegrees > toDegrees;
    const sectorCards = CARDS.filter((card) => card.bearing === sector);
    expect(listFailingIds(sectorCards, (card) => listCardScenes(card).some(isOutside))).toEqual([]);
  });

  it("gives every layer 4 card that is not head-on at least 15 angles", () => {
    const sectorCards = CARDS.filter((card) => card.bearing && card.bearing !== "ahead");
    expect(listFailingIds(sectorCards, (card) => listCardScenes(card).length < 15)).toEqual([]);
  });

  it("gives a vessel that looks the same all round at most one layer 4 card", () => {
    const uniformConfigurations = CONFIGURATIONS.filter(({ lights }) =>
      lights.every(({ arc }) => arc === "all-round")
    );
    const failingIds = listFailingIds(
      uniformConfigurations,
      ({ id }) => CARDS.filter((card) => card.layer === 4 && card.configurationId === id).length > 1
    );
    expect(failingIds).toEqual([]);
  });
});
