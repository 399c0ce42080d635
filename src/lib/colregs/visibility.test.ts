import { ARC_DEGREES, formatBearing, getBearingName, isArcVisible } from "./visibility";

function getVisibleArcs(bearingDegrees) {
  return Object.keys(ARC_DEGREES).filter(
    (arc) => arc !== "all-round" && isArcVisible(arc, bearingDegrees)
  );
}

it.each([
  [0, ["masthead", "port", "starboard"]],
  [1, ["masthead", "port", "starboard"]],
  [359, ["masthead", "port", "starboard"]],
  [3, ["masthead", "starboard"]],
  [112, ["masthead", "starboard"]],
  [113, ["stern"]],
  [247, ["stern"]],
  [248, ["masthead", "port"]],
  [357, ["masthead", "port"]],
])("shows from %d° the arcs %j", (bearingDegrees, expectedArcs) => {
  expect(getVisibleArcs(bearingDegrees)).toEqual(expectedArcs);
});

it("treats bearings a whole turn apart as equal", () => {
  expect([getVisibleArcs(-90), getVisibleArcs(630)]).toEqual([
    getVisibleArcs(270),
    getVisibleArcs(270),
  ]);
});

it.each([
  [0, "Ahead"],
  [52, "Starboard bow"],
  [90, "Starboard beam"],
  [140, "Starboard quarter"],
  [180, "Astern"],
  [220, "Port quarter"],
  [270, "Port beam"],
  [305, "Port bow"],
])("names %d° %s", (bearingDegrees, expectedName) => {
  expect(getBearingName(bearingDegrees)).toBe(expectedName);
});

it("formats a bearing with three digits", () => {
  expect(formatBearing(52.2)).toBe("Starboard bow · 052°");
});

it("rounds a bearing just short of a turn to 000°", () => {
  expect(formatBearing(359.7)).toBe("Ahead · 000°");
});
