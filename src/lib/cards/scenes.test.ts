import { CARDS, getCard } from "@/content/cards";
import { getConfiguration } from "@/content/configurations";
import { isLegibleBearing } from "@/lib/colregs/legibility";
import { createSeededRandom } from "@/lib/study/random";
import { getCardThumbnailScene, listCardScenes, pickCardScene } from "./scenes";

function pickBearings(cardId) {
  const random = createSeededRandom(1);
  return Array.from({ length: 30 }, () => pickCardScene(getCard(cardId), random).bearingDegrees);
}

describe("pickCardScene", () => {
  it("picks one of the scenes that the fairness tests check", () => {
    const random = createSeededRandom(2);
    for (const card of CARDS) {
      expect(listCardScenes(card)).toContainEqual(pickCardScene(card, random));
    }
  });

  it("picks only legible bearings", () => {
    const configuration = getConfiguration("mine-clearance-under-50m");
    const bearings = pickBearings("mines-small-starboard");
    expect(
      bearings.filter((bearing) => !isLegibleBearing(configuration, "night", bearing))
    ).toEqual([]);
  });

  it("varies the angle of a side view between showings", () => {
    expect(new Set(pickBearings("power-large-port")).size).toBeGreaterThan(15);
  });

  it("keeps a card seen from ahead dead ahead", () => {
    expect(new Set(pickBearings("power-large-ahead"))).toEqual(new Set([0]));
  });

  it("finds a scene when the random source is constant", () => {
    const card = getCard("mines-small-port");
    expect(listCardScenes(card)).toContainEqual(pickCardScene(card, () => 0));
  });

  it("returns the arcs diagram of a card about one light", () => {
    expect(pickCardScene(getCard("arc-sternlight"), createSeededRandom(3))).toEqual({
      kind: "arc",
      arc: "stern",
      color: "white",
      hiddenProperty: "angle",
    });
  });
});

describe("getCardThumbnailScene", () => {
  it("returns one of the card's own scenes", () => {
    for (const card of CARDS) {
      expect(listCardScenes(card)).toContainEqual(getCardThumbnailScene(card));
    }
  });

  it("shows a card seen from astern from dead astern", () => {
    expect(getCardThumbnailScene(getCard("cbd-large-astern")).bearingDegrees).toBe(180);
  });
});
