import { CONFIGURATIONS, getConfiguration } from "@/content/configurations";
import { isLegibleBearing } from "./legibility";

function findIllegibleIds(isLegible) {
  return CONFIGURATIONS.filter((configuration) => !isLegible(configuration)).map(({ id }) => id);
}

it("allows every vessel from dead ahead at night", () => {
  expect(findIllegibleIds((configuration) => isLegibleBearing(configuration, "night", 0))).toEqual(
    []
  );
});

it("allows every vessel from dead astern at night, except the one that shows no light there", () => {
  expect(
    findIllegibleIds((configuration) => isLegibleBearing(configuration, "night", 180))
  ).toEqual(["pushed-ahead"]);
});

it.each([
  ["night", "starboard", 1],
  ["night", "port", -1],
  ["day", "starboard", 1],
  ["day", "port", -1],
])("allows every vessel by %s from at least 30 bearings on her %s side", (timeOfDay, _side, sign) => {
  const bearings = Array.from({ length: 101 }, (_, index) => (360 + sign * (index + 7)) % 360);
  expect(
    findIllegibleIds(
      (configuration) =>
        bearings.filter((bearingDegrees) =>
          isLegibleBearing(configuration, timeOfDay, bearingDegrees)
        ).length >= 30
    )
  ).toEqual([]);
});

it.each([
  ["within 5° of the sidelight's after limit", "power-under-50m", "night", 109],
  ["within 5° of the sternlight's limit", "power-under-50m", "night", 244],
  ["just off the bow, where the far sidelight cuts off", "power-under-50m", "night", 3],
  ["where a sidelight lies under the masthead light", "motor-sailing", "night", 12],
  [
    "where a red sidelight lies just under a red stack",
    "constrained-by-draft-50m-or-more",
    "night",
    255,
  ],
  ["where a dredger's side pairs overlap", "dredging-stopped-obstruction-port", "night", 90],
  ["where a minehunter's yard balls overlap", "mine-clearance-under-50m", "day", 90],
])("rejects a bearing %s", (_title, id, timeOfDay, bearingDegrees) => {
  expect(isLegibleBearing(getConfiguration(id), timeOfDay, bearingDegrees)).toBe(false);
});
