import { groupLightStacks, groupShapeStacks } from "@/lib/colregs/stacks";
import { getVisibleLights } from "@/lib/colregs/visibility";
import { CONFIGURATIONS, getConfiguration } from "./index";

// id | lights | shapes. "masthead 2+1" is two lights forward and one aft. A stack of all-round
// lights reads top to bottom, and "*" marks a flashing light.
const DISPLAYS = `
power-under-50m | masthead 1, sides, stern | none
power-50m-or-more | masthead 1+1, sides, stern | none
power-under-50m-second-masthead | masthead 1+1, sides, stern | none
power-under-20m-combined-lantern | masthead 1, sides, stern | none
power-under-12m | sides, W | none
power-under-7m | W | none
air-cushion-under-50m | masthead 1, sides, stern, Y* | none
air-cushion-50m-or-more | masthead 1+1, sides, stern, Y* | none
wig-craft | masthead 1, sides, stern, R* | none
seaplane | masthead 1, sides, stern | none
composite-unit-under-50m | masthead 1, sides, stern | none
composite-unit-50m-or-more | masthead 1+1, sides, stern | none
sailing | sides, stern | none
sailing-tricolor | sides, stern | none
sailing-red-over-green | sides, stern, RG | none
sailing-under-7m-torch | W | none
oars-torch | W | none
oars-sidelights | sides, stern | none
motor-sailing | masthead 1, sides, stern | cone-down
towing-under-50m-short-tow | masthead 2, sides, towing, stern | none
towing-under-50m-long-tow | masthead 3, sides, towing, stern | diamond
towing-50m-or-more-short-tow | masthead 2+1, sides, towing, stern | none
towing-50m-or-more-long-tow | masthead 3+1, sides, towing, stern | diamond
restricted-towing-under-50m-short-tow | masthead 2, sides, towing, stern, RWR | ball diamond ball
restricted-towing-under-50m-long-tow | masthead 3, sides, towing, stern, RWR | ball diamond ball, diamond
restricted-towing-50m-or-more-short-tow | masthead 2+1, sides, towing, stern, RWR | ball diamond ball
restricted-towing-50m-or-more-long-tow | masthead 3+1, sides, towing, stern, RWR | ball diamond ball, diamond
pushing-under-50m | masthead 2, sides, stern | none
pushing-50m-or-more | masthead 2+1, sides, stern | none
towing-alongside-under-50m | masthead 2, sides, stern | none
towing-alongside-50m-or-more | masthead 2+1, sides, stern | none
towed-short-tow | sides, stern | none
towed-long-tow | sides, stern | diamond
pushed-ahead | sides | none
towed-alongside | sides, stern | none
submerged-tow-narrow | W, W | diamond
submerged-tow-wide | W, W, W, W | diamond
submerged-tow-over-100m | W, W, W | diamond
submerged-tow-long-tow | W, W | diamond, diamond
dracone | W | diamond
trawling-under-50m-making-way | sides, stern, GW | cone-down cone-up
trawling-under-50m-stopped | GW | cone-down cone-up
trawling-50m-or-more-making-way | masthead 1, sides, stern, GW | cone-down cone-up
trawling-50m-or-more-stopped | masthead 1, GW | cone-down cone-up
trawling-at-anchor | GW | cone-down cone-up
trawling-shooting-nets | sides, stern, GW, WW | cone-down cone-up
trawling-hauling-nets | sides, stern, GW, WR | cone-down cone-up
trawling-net-fast | GW, RR | cone-down cone-up
pair-trawling | sides, stern, GW | cone-down cone-up
fishing-making-way | sides, stern, RW | cone-down cone-up
fishing-stopped | RW | cone-down cone-up
fishing-at-anchor | RW | cone-down cone-up
fishing-outlying-gear-making-way | sides, stern, RW, W | cone-down cone-up, cone-up
purse-seining-making-way | sides, stern, RW, Y*Y* | cone-down cone-up
fishing-outlying-gear-stopped | RW, W | cone-down cone-up, cone-up
purse-seining-stopped | RW, Y*Y* | cone-down cone-up
not-under-command-making-way | sides, stern, RR | ball ball
not-under-command-stopped | RR | ball ball
restricted-stopped | RWR | ball diamond ball
restricted-under-50m-making-way | masthead 1, sides, stern, RWR | ball diamond ball
restricted-50m-or-more-making-way | masthead 1+1, sides, stern, RWR | ball diamond ball
restricted-under-50m-at-anchor | RWR, W | ball, ball diamond ball
restricted-50m-or-more-at-anchor | RWR, W, W | ball, ball diamond ball
diving-small-vessel | RWR | flag-a
dredging-stopped-obstruction-port | GG, RR, RWR | ball ball, ball diamond ball, diamond diamond
dredging-under-50m-making-way-obstruction-port | masthead 1, sides, stern, GG, RR, RWR | ball ball, ball diamond ball, diamond diamond
dredging-stopped-obstruction-starboard | GG, RR, RWR | ball ball, ball diamond ball, diamond diamond
dredging-under-50m-making-way-obstruction-starboard | masthead 1, sides, stern, GG, RR, RWR | ball ball, ball diamond ball, diamond diamond
dredging-50m-or-more-making-way-obstruction-port | masthead 1+1, sides, stern, GG, RR, RWR | ball ball, ball diamond ball, diamond diamond
dredging-at-anchor-obstruction-starboard | GG, RR, RWR | ball ball, ball diamond ball, diamond diamond
mine-clearance-under-50m | masthead 1, sides, stern, G, G, G | ball, ball, ball
mine-clearance-50m-or-more | masthead 1+1, sides, stern, G, G, G | ball, ball, ball
mine-clearance-under-50m-at-anchor | G, G, G, W | ball, ball, ball, ball
mine-clearance-50m-or-more-at-anchor | G, G, G, W, W | ball, ball, ball, ball
constrained-by-draft-under-50m | masthead 1, sides, stern, RRR | cylinder
constrained-by-draft-50m-or-more | masthead 1+1, sides, stern, RRR | cylinder
pilot-underway | sides, stern, WR | none
pilot-under-50m-at-anchor | W, WR | ball
pilot-50m-or-more-at-anchor | W, W, WR | ball
anchored-under-50m | W | ball
anchored-50m-or-more | W, W | ball
anchored-100m-or-more | W, W | ball
aground-under-50m | RR, W | ball ball ball
aground-50m-or-more | RR, W, W | ball ball ball
`
  .trim()
  .split("\n")
  .map((row) => row.split(" | "));

function formatLights(lights) {
  const hasLight = (arc, color) =>
    lights.some((light) => light.arc === arc && light.color === color);
  const getStacks = (arc) => groupLightStacks(lights.filter((light) => light.arc === arc));
  const mastheadCounts = getStacks("masthead")
    .sort(([first], [second]) => second.x - first.x)
    .map((stack) => stack.length);
  const allRoundStacks = getStacks("all-round").map((stack) =>
    stack.map((light) => light.color[0].toUpperCase() + (light.isFlashing ? "*" : "")).join("")
  );
  return [
    mastheadCounts.length > 0 && `masthead ${mastheadCounts.join("+")}`,
    hasLight("port", "red") && hasLight("starboard", "green") && "sides",
    hasLight("stern", "yellow") && "towing",
    hasLight("stern", "white") && "stern",
    ...allRoundStacks.sort(),
  ]
    .filter(Boolean)
    .join(", ");
}

function formatShapes(shapes) {
  const stacks = groupShapeStacks(shapes).map((stack) =>
    stack.map((shape) => shape.kind).join(" ")
  );
  return stacks.sort().join(", ") || "none";
}

it("has one configuration for each expected display", () => {
  expect(CONFIGURATIONS.map(({ id }) => id)).toEqual(DISPLAYS.map(([id]) => id));
});

it("rejects an unknown id", () => {
  expect(() => getConfiguration("raft")).toThrow('Unknown configurationId "raft".');
});

describe.each(DISPLAYS)("%s", (id, expectedLights, expectedShapes) => {
  const configuration = getConfiguration(id);

  it("carries her lights", () => {
    expect(formatLights(configuration.lights)).toBe(expectedLights);
  });

  it("carries her shapes", () => {
    expect(formatShapes(configuration.shapes)).toBe(expectedShapes);
  });

  it.each([
    ["ahead", 0, ["masthead", "port", "starboard", "all-round"]],
    ["starboard", 90, ["masthead", "starboard", "all-round"]],
    ["astern", 180, ["stern", "all-round"]],
    ["port", 270, ["masthead", "port", "all-round"]],
  ])("shows the lights of the arcs that face %s", (_name, bearingDegrees, expectedArcs) => {
    expect(getVisibleLights(configuration, bearingDegrees)).toEqual(
      configuration.lights.filter(({ arc }) => expectedArcs.includes(arc))
    );
  });
});
