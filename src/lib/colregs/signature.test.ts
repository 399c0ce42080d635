import { createVesselScene } from "../../../tests/support/factories";
import { DAY_GROUPS, NIGHT_GROUPS } from "../../../tests/support/look-alike-groups";
import { getSceneSignature } from "./signature";

function getSignature(...parameters) {
  return getSceneSignature(createVesselScene(...parameters));
}

const GROUPS = [
  ...NIGHT_GROUPS.map((group) => ({ ...group, timeOfDay: "night" })),
  ...DAY_GROUPS.map((group) => ({ ...group, timeOfDay: "day" })),
];

describe("getSceneSignature", () => {
  it.each(GROUPS)("is equal for the vessels that show $entry", ({ members, timeOfDay }) => {
    const signatures = members.map(({ configurationId, bearingDegrees }) =>
      getSignature(configurationId, bearingDegrees, { timeOfDay })
    );
    expect([...new Set(signatures)]).toHaveLength(1);
  });

  it("is equal by day for vessels without shapes", () => {
    const signatures = ["power-50m-or-more", "sailing", "pilot-underway", "pushing-under-50m"].map(
      (configurationId) => getSignature(configurationId, 50, { timeOfDay: "day" })
    );
    expect([...new Set(signatures)]).toHaveLength(1);
  });

  it.each([
    ["a flashing yellow from a towing light", "air-cushion-under-50m", "towing-under-50m-long-tow"],
    ["red over white from white over red", "fishing-making-way", "pilot-underway"],
    ["two reds from three", "not-under-command-making-way", "constrained-by-draft-under-50m"],
    ["a flashing red from a fishing signal", "wig-craft", "fishing-stopped"],
    [
      "a dredger's clear sides",
      "dredging-under-50m-making-way-obstruction-port",
      "dredging-under-50m-making-way-obstruction-starboard",
    ],
  ])("tells %s, from astern", (_difference, firstId, secondId) => {
    expect(getSignature(firstId, 180)).not.toBe(getSignature(secondId, 180));
  });

  it("tells two masts from one stack of masthead lights, from the side", () => {
    expect(getSignature("power-50m-or-more", 60)).not.toBe(getSignature("pushing-under-50m", 60));
  });

  it("tells a sidelight from the lowest light of a stack", () => {
    expect(getSignature("fishing-making-way", 300)).not.toBe(
      getSignature("restricted-stopped", 300)
    );
  });

  it("tells a trawler's masthead light from her sternlight", () => {
    expect(getSignature("trawling-50m-or-more-stopped", 60)).not.toBe(
      getSignature("trawling-under-50m-making-way", 180)
    );
  });

  it("tells three balls in a line from three in a triangle", () => {
    expect(getSignature("aground-under-50m", 0, { timeOfDay: "day" })).not.toBe(
      getSignature("mine-clearance-under-50m", 0, { timeOfDay: "day" })
    );
  });

  it("uses only the all-round lights of a signal-only scene", () => {
    expect(getSignature("restricted-50m-or-more-making-way", 60, { isSignalOnly: true })).toBe(
      getSignature("restricted-stopped", 60)
    );
  });
});
