import { CARDS } from "@/content/cards";
import { createVesselScene } from "../../../tests/support/factories";
import { getComparisonScene } from "./compare";
import { getCardThumbnailScene } from "./scenes";
import { getOptionFilter } from "./vessel-filter";

const SCENE = createVesselScene("restricted-under-50m-making-way", 52);

it("shows the chosen vessel from the same bearing at the same time of day", () => {
  expect(getComparisonScene({ ...SCENE, timeOfDay: "day" }, "option.nuc-making-way")).toEqual(
    createVesselScene("not-under-command-making-way", 52, { timeOfDay: "day" })
  );
});

it("keeps the vessel's kind when the option gives only her motion", () => {
  expect(getComparisonScene(SCENE, "option.stopped").configurationId).toBe("restricted-stopped");
});

it("keeps the vessel's size when the option gives none", () => {
  expect(getComparisonScene(SCENE, "option.cbd").configurationId).toBe(
    "constrained-by-draft-under-50m"
  );
});

it("returns null for an option that describes no vessel", () => {
  expect(getComparisonScene(SCENE, "option.heading-left")).toBeNull();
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
