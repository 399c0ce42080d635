import { array, assert, constantFrom, property } from "fast-check";
import { CONFIGURATIONS, getConfiguration } from "@/content/configurations";
import { DAY_GROUPS, NIGHT_GROUPS } from "../../../tests/support/look-alike-groups";
import { identifyVessels } from "./identify";
import { getVisibleLights } from "./visibility";

const BEARINGS_BY_SECTOR = { ahead: 0, starboard: 75, astern: 200, port: 275 };
/** White and red are listed twice, because they are the most frequent colors. */
const LIGHT_NAME_LISTS = array(
  constantFrom(
    "white",
    "white",
    "red",
    "red",
    "green",
    "yellow",
    "flashing-yellow",
    "flashing-red"
  ),
  { minLength: 1, maxLength: 5 }
);

function parseLight(name) {
  return {
    color: name.replace("flashing-", ""),
    isFlashing: name.startsWith("flashing-"),
  };
}

function formatLight({ color, isFlashing }) {
  return isFlashing ? `flashing-${color}` : color;
}

function sortByHeight(items) {
  return [...items].sort((first, second) => second.z - first.z);
}

function identifyLights(entry) {
  return identifyVessels({ timeOfDay: "night", lights: entry.split(" ").map(parseLight) });
}

function identifyShapes(entry) {
  return identifyVessels({ timeOfDay: "day", shapes: entry.split(" ") });
}

function getCompleteIds(matches) {
  return matches
    .filter((match) => match.missingCount === 0)
    .map((match) => match.scene.configurationId);
}

/** Returns `names` without one occurrence of each of `removedNames`, or null if one is absent. */
function subtractNames(names, removedNames) {
  const remainingNames = [...names];
  for (const name of removedNames) {
    if (!remainingNames.includes(name)) {
      return null;
    }
    remainingNames.splice(remainingNames.indexOf(name), 1);
  }
  return remainingNames;
}

/** Returns the light names of each vertical line of one arc, from the top. */
function listStacks(lights) {
  const namesByLine = new Map();
  for (const light of sortByHeight(lights)) {
    const lineKey = `${light.x} ${light.y} ${light.arc}`;
    namesByLine.set(lineKey, [...(namesByLine.get(lineKey) ?? []), formatLight(light)]);
  }
  return [...namesByLine.values()];
}

/** Returns true if each of `names` can be taken from `stacks`, going only down each stack. */
function followsStackOrder([name, ...laterNames], stacks) {
  return (
    name === undefined ||
    stacks.some(
      (stack) =>
        stack.includes(name) &&
        followsStackOrder(
          laterNames,
          stacks.map((other) => (other === stack ? stack.slice(stack.indexOf(name) + 1) : other))
        )
    )
  );
}

/** Calls `checkView` with the visible lights of each sector that a random entry matches. */
function assertForEachMatchedView(checkView) {
  assert(
    property(LIGHT_NAME_LISTS, (names) => {
      for (const { scene, sectors, missingCount } of identifyLights(names.join(" "))) {
        const configuration = getConfiguration(scene.configurationId);
        const bearings = sectors.map((sector) => BEARINGS_BY_SECTOR[sector]);
        for (const bearingDegrees of [scene.bearingDegrees, ...bearings]) {
          checkView({
            names,
            missingCount,
            lights: getVisibleLights(configuration, bearingDegrees),
          });
        }
      }
    }),
    { seed: 1, numRuns: 150 }
  );
}

describe("identifyVessels", () => {
  it.each(CONFIGURATIONS)("lists $id for her visible lights at every degree", (configuration) => {
    const entries = Array.from({ length: 360 }, (_value, bearingDegrees) =>
      sortByHeight(getVisibleLights(configuration, bearingDegrees)).map(formatLight).join(" ")
    );
    for (const entry of new Set(entries.filter(Boolean))) {
      expect(getCompleteIds(identifyLights(entry))).toContain(configuration.id);
    }
  });

  it("lists every vessel for her day shapes", () => {
    for (const { id, shapes } of CONFIGURATIONS.filter((item) => item.shapes.length > 0)) {
      const entry = sortByHeight(shapes).map((shape) => shape.kind);
      expect(getCompleteIds(identifyShapes(entry.join(" ")))).toContain(id);
    }
  });

  it("lists only sectors that show the entered lights and the stated number more", () => {
    assertForEachMatchedView(({ names, lights, missingCount }) => {
      expect(subtractNames(lights.map(formatLight), names)).toHaveLength(missingCount);
    });
  });

  it("lists only sectors whose stacks hold the entered lights in the entered order", () => {
    assertForEachMatchedView(({ names, lights }) => {
      expect(followsStackOrder(names, listStacks(lights))).toBe(true);
    });
  });

  it.each(NIGHT_GROUPS)("finds every vessel that shows $entry", ({ entry, members }) => {
    expect(getCompleteIds(identifyLights(entry))).toEqual(
      expect.arrayContaining(members.map((member) => member.configurationId))
    );
  });

  it.each(DAY_GROUPS)("finds every vessel that shows $entry by day", ({ entry, members }) => {
    expect(getCompleteIds(identifyShapes(entry))).toEqual(
      expect.arrayContaining(members.map((member) => member.configurationId))
    );
  });

  it("lists complete matches before partial ones", () => {
    const missingCounts = identifyLights("red white").map((match) => match.missingCount);
    expect(missingCounts).toEqual([...missingCounts].sort((first, second) => first - second));
  });

  it("lists a plain vessel at anchor first for one ball", () => {
    expect(getCompleteIds(identifyShapes("ball"))[0]).toBe("anchored-under-50m");
  });

  it("lists power-driven and anchored vessels before a dracone for one white light", () => {
    const expectedIds = ["power-under-50m", "anchored-under-50m", "dracone"];
    const ids = getCompleteIds(identifyLights("white"));
    expect(ids.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });

  it("respects the order within a stack", () => {
    expect(getCompleteIds(identifyLights("white red"))).not.toContain("fishing-stopped");
  });

  it("respects the order of lights at different heights", () => {
    expect(getCompleteIds(identifyLights("green white"))).not.toContain("power-under-50m");
  });

  it.each(["white red green", "white green red"])("accepts level sidelights as %s", (entry) => {
    expect(getCompleteIds(identifyLights(entry))).toContain("power-under-50m");
  });

  it.each([
    "red white red green green red red",
    "red white red green red red green",
  ])("accepts a dredger's level side signals as %s", (entry) => {
    expect(getCompleteIds(identifyLights(entry))).toContain("dredging-stopped-obstruction-port");
  });

  it.each(["white red red", "red red white"])("accepts an anchor light in %s", (entry) => {
    expect(getCompleteIds(identifyLights(entry))).toContain("aground-under-50m");
  });

  it("tells a flashing light from a steady one", () => {
    expect(getCompleteIds(identifyLights("flashing-yellow white"))).toEqual([
      "air-cushion-under-50m",
      "air-cushion-50m-or-more",
    ]);
  });

  it("gives the sectors from which a vessel matches", () => {
    const match = identifyLights("white").find(
      ({ scene }) => scene.configurationId === "power-under-50m"
    );
    expect(match.sectors).toEqual(["astern"]);
  });

  it("finds nothing for lights that no vessel shows", () => {
    expect(identifyLights("yellow yellow yellow")).toEqual([]);
  });

  it("finds nothing for an empty entry", () => {
    expect(identifyVessels({ timeOfDay: "night", lights: [] })).toEqual([]);
  });
});
