import { getConfiguration } from "@/content/configurations";
import { getLightLegend, getShapeLegend } from "./legend";

function getLightNames(id) {
  return getLightLegend(getConfiguration(id)).map((entry) => entry.name);
}

function getShapeNames(id) {
  return getShapeLegend(getConfiguration(id)).map((entry) => entry.name);
}

describe("getLightLegend", () => {
  it("lists a tug's lights from the masthead to the stern", () => {
    expect(getLightNames("towing-50m-or-more-short-tow")).toEqual([
      "3 masthead lights",
      "Port sidelight",
      "Starboard sidelight",
      "Towing light",
      "{Sternlight}",
    ]);
  });

  it("names a signal by its colors from the top", () => {
    expect(getLightNames("restricted-stopped")).toEqual(["Red over white over red"]);
  });

  it("names the white lights of a vessel aground as anchor lights", () => {
    expect(getLightNames("aground-50m-or-more")).toContain("2 anchor lights");
  });

  it("does not name an outlying-gear light as an anchor light", () => {
    expect(getLightNames("fishing-outlying-gear-stopped")).toContain("White light");
  });
});

describe("getShapeLegend", () => {
  it("counts separate shapes of one kind", () => {
    expect(getShapeNames("mine-clearance-under-50m")).toEqual(["3 balls"]);
  });

  it("is empty for a vessel without shapes", () => {
    expect(getShapeNames("sailing")).toEqual([]);
  });
});
