import { CARDS } from "@/content/cards";
import { getComparisonScene } from "./compare";
import { getCardThumbnailScene } from "./scenes";
import { getOptionFilter } from "./vessel-filter";

function createScene(overrides) {
  return {
    kind: "vessel",
    configurationId: "restricted-under-50m-making-way",
    timeOfDay: "night",
    bearingDegrees: 52,
    ...overrides,
  };
}

it("shows the chosen vessel from the same bearing at the same time of day", () => {
  expect(getComparisonScene(createScene({ timeOfDay: "day" }), "option.nuc-making-way")).toEqual(
    createScene({ configurationId: "not-under-command-making-way", timeOfDay: "day" })
  );
});

it("keeps the vessel's kind when the option gives only her motion", () => {
  expect(getComparisonScene(createScene(), "option.stopped").configurationId).toBe(
    "restricted-stopped"
  );
});

it("keeps the vessel's size when the option gives none", () => {
  expect(getComparisonScene(createScene(), "option.cbd").configurationId).toBe(
    "constrained-by-draft-under-50m"
  );
});

it("returns null for an option that describes no vessel", () => {
  expect(getComparisonScene(createScene(), "option.heading-left")).toBeNull();
});

it("returns null for an arcs diagram", () => {
  const scene = { kind: "arc", arc: "port", color: "red", hiddenProperty: "name" };
  expect(getComparisonScene(scene, "option.power")).toBeNull();
});

it("finds a different vessel for every distractor that describes one", () => {
  const failures = CARDS.flatMap((card) =>
    card.distractorTermKeys.filter(getOptionFilter).filter((termKey) => {
      const comparisonScene = getComparisonScene(getCardThumbnailScene(card), termKey);
      return !comparisonScene || comparisonScene.configurationId === card.configurationId;
    })
  );
  expect(failures).toEqual([]);
});
