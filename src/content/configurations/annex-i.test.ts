import { getHull } from "@/content/hulls";
import { groupLightStacks, groupShapeStacks, isAnchorLight } from "@/lib/colregs/stacks";
import { isSidelight } from "@/lib/colregs/visibility";
import { CONFIGURATIONS } from "./index";

const TOLERANCE = 1e-6;

const VESSELS = CONFIGURATIONS.map((configuration) => {
  const { id, lights, shapes } = configuration;
  const hull = getHull(configuration.hullId);
  const stacks = groupLightStacks(lights);
  const findStack = (colors) =>
    stacks.find(
      (stack) => stack[0].arc === "all-round" && stack.map(({ color }) => color).join() === colors
    );
  const [forward, after] = stacks
    .filter(([top]) => top.arc === "masthead")
    .sort(([first], [second]) => second.x - first.x);
  const isFishing = /trawling|fishing|seining/.test(id);
  const fishingPair = isFishing ? (findStack("green,white") ?? findStack("red,white")) : undefined;
  return {
    id,
    hull,
    lights,
    shapes,
    stacks,
    findStack,
    forward,
    after,
    fishingPair,
    otherFishingStack: stacks.find(
      (stack) => isFishing && stack[0].arc === "all-round" && stack !== fishingPair
    ),
    anchorLights: stacks.filter((stack) => isAnchorLight(stack, configuration)).flat(),
    sidelights: lights.filter(isSidelight),
    getHeightAboveHull: ({ z }) => z - hull.deckHeight,
  };
});

/** The ids of the vessels that a rule applies to and that break it. A rule has to apply to some. */
function findViolations(isApplicable, isSatisfied) {
  const vessels = VESSELS.filter(isApplicable);
  if (vessels.length === 0) {
    throw new Error("isApplicable matches no configuration.");
  }
  return vessels.filter((vessel) => !isSatisfied(vessel)).map(({ id }) => id);
}

function getGaps(stack) {
  return stack.slice(1).map((item, index) => stack[index].z - item.z);
}

function isAtLeast(value, minimum) {
  return value >= minimum - TOLERANCE;
}

function getHorizontalDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function isLargePowerVessel({ forward, hull }) {
  return forward && hull.length >= 20;
}

function isDredger({ id }) {
  return id.startsWith("dredging");
}

it.each([
  [
    "2(a)(i): the forward masthead light is at least 6 m, or the breadth up to 12 m, above the hull",
    isLargePowerVessel,
    ({ forward, hull, getHeightAboveHull }) =>
      isAtLeast(getHeightAboveHull(forward.at(-1)), Math.min(12, Math.max(6, hull.breadth))),
  ],
  [
    "2(a)(ii): the after masthead light is at least 4.5 m higher than the forward ones",
    ({ after }) => after,
    ({ forward, after }) => isAtLeast(after[0].z - forward[0].z, 4.5),
  ],
  [
    "2(b): from 1000 m ahead at sea level, the after masthead light is over the forward ones",
    ({ after }) => after,
    ({ forward, after, hull }) => {
      const getElevation = ({ x, z }) => z / (1000 + hull.length / 2 - x);
      return getElevation(after[0]) > getElevation(forward[0]);
    },
  ],
  [
    "2(c): under 20 m, the masthead light is at least 2.5 m above the gunwale",
    ({ forward, hull }) => forward && hull.length < 20,
    ({ forward, getHeightAboveHull }) => getHeightAboveHull(forward[0]) >= 2.5,
  ],
  [
    "2(d), 2(h): under 20 m, the white light is at least 1 m above the sidelights",
    ({ id, hull, sidelights }) =>
      id.startsWith("power") && hull.length < 20 && sidelights.length > 0,
    ({ stacks, sidelights }) => stacks[0][0].z - sidelights[0].z >= 1,
  ],
  [
    "2(f)(i): masthead lights are above every other light",
    ({ forward }) => forward,
    ({ forward, lights }) =>
      lights.every(({ arc, z }) => arc === "masthead" || z < forward.at(-1).z),
  ],
  [
    "2(g): sidelights are no higher than three quarters of the forward masthead light",
    ({ forward, sidelights }) => forward && sidelights.length > 0,
    ({ forward, sidelights, getHeightAboveHull }) =>
      getHeightAboveHull(sidelights[0]) <= 0.75 * getHeightAboveHull(forward.at(-1)),
  ],
  [
    "2(i): stacked lights are at least 2 m apart, or 1 m under 20 m",
    ({ stacks }) => stacks.some((stack) => stack.length > 1),
    ({ stacks, hull }) =>
      stacks.flatMap(getGaps).every((gap) => isAtLeast(gap, hull.length >= 20 ? 2 : 1)),
  ],
  [
    "2(i): a stack starts at least 4 m above the hull, or 2 m under 20 m, unless it has a towing light",
    ({ stacks }) => stacks.some((stack) => stack.length > 1),
    ({ stacks, hull, getHeightAboveHull }) =>
      stacks
        .filter((stack) => stack.length > 1 && stack[0].arc !== "stern")
        .every((stack) => getHeightAboveHull(stack.at(-1)) >= (hull.length >= 20 ? 4 : 2)),
  ],
  [
    "2(i)(iii): three lights are equally spaced",
    ({ stacks }) => stacks.some((stack) => stack.length === 3),
    ({ stacks }) =>
      stacks
        .filter((stack) => stack.length === 3)
        .map(getGaps)
        .every(([upper, lower]) => Math.abs(upper - lower) < TOLERANCE),
  ],
  [
    "2(j): the lower fishing light is above the sidelights by twice the spacing of the pair",
    ({ fishingPair, sidelights }) => fishingPair && sidelights.length > 0,
    ({ fishingPair, sidelights }) =>
      fishingPair[1].z - sidelights[0].z >= 2 * getGaps(fishingPair)[0],
  ],
  [
    "2(k): the forward anchor light is at least 4.5 m above the after one and 6 m above the hull",
    ({ anchorLights }) => anchorLights.length === 2,
    ({ anchorLights: [higher, lower], getHeightAboveHull }) =>
      higher.x > 0 && lower.x < 0 && higher.z - lower.z >= 4.5 && getHeightAboveHull(higher) >= 6,
  ],
  [
    "3(a): masthead lights are at least half the length apart",
    ({ after }) => after,
    ({ forward, after, hull }) => forward[0].x - after[0].x >= Math.min(100, hull.length / 2),
  ],
  [
    "3(a): the forward of two masthead lights is within a quarter of the length of the stem",
    ({ after }) => after,
    ({ forward, hull }) => forward[0].x >= hull.length / 4,
  ],
  [
    "3(b): from 20 m, sidelights are near the side and not ahead of the forward masthead light",
    (vessel) => isLargePowerVessel(vessel) && vessel.sidelights.length > 0,
    ({ forward, sidelights, hull }) =>
      sidelights.every(({ x, y }) => x <= forward[0].x && Math.abs(y) >= 0.4 * hull.breadth),
  ],
  [
    "3(d): a single masthead light is forward of amidships",
    ({ forward, after }) => forward && !after,
    ({ forward }) => forward[0].x > 0,
  ],
  [
    "4(a): the outlying gear light is 2 to 6 m from the pair, between its white and the sidelights",
    ({ id }) => id.includes("outlying-gear"),
    ({ fishingPair, otherFishingStack: [light], hull }) => {
      const distance = getHorizontalDistance(light, fishingPair[0]);
      return (
        distance >= 2 && distance <= 6 && light.z <= fishingPair[1].z && light.z >= hull.sidelight.z
      );
    },
  ],
  [
    "4(b): a dredger's side lights are at least 2 m from her signal and no higher than its lowest",
    isDredger,
    ({ findStack }) => {
      const lowest = findStack("red,white,red")[2];
      return [findStack("red,red"), findStack("green,green")].every(
        ([top]) => getHorizontalDistance(top, lowest) >= 2 && top.z <= lowest.z
      );
    },
  ],
  [
    "4(b): a dredger's side shapes are at least 2 m from her signal and no higher than its lowest",
    isDredger,
    ({ shapes }) => {
      const [signal, ...pairs] = groupShapeStacks(shapes);
      return pairs.every(
        ([top]) => getHorizontalDistance(top, signal[2]) >= 2 && top.z <= signal[2].z
      );
    },
  ],
  [
    "6(b): shapes of the least size would be 1.5 m apart, except the cones that touch",
    ({ shapes }) => shapes.length > 1,
    ({ shapes }) =>
      groupShapeStacks(shapes)
        .filter(([top]) => top.kind !== "cone-down")
        .flatMap(getGaps)
        .every((gap) => gap >= 1.5 + 0.6),
  ],
])("Annex I %s", (_title, isApplicable, isSatisfied) => {
  expect(findViolations(isApplicable, isSatisfied)).toEqual([]);
});

it.each([
  [
    "21(b): green is to starboard and red to port",
    ({ sidelights }) => sidelights.length > 0,
    ({ sidelights }) => sidelights.every(({ color, y }) => color === (y > 0 ? "green" : "red")),
  ],
  [
    "26(b)(ii): a trawler's masthead light is abaft of and higher than her green",
    ({ fishingPair, forward }) => fishingPair && forward,
    ({ fishingPair: [green], forward: [light] }) => light.x < green.x && light.z > green.z,
  ],
  [
    "27(d): a dredger's reds and balls are on the obstructed side, and her greens and diamonds on the other",
    isDredger,
    ({ id, lights, shapes }) => {
      const obstructedSide = id.endsWith("port") ? -1 : 1;
      return [...lights.filter(({ arc }) => arc === "all-round"), ...shapes]
        .filter(({ y }) => y !== 0)
        .every(
          ({ color, kind, y }) =>
            (Math.sign(y) === obstructedSide) === (color === "red" || kind === "ball")
        );
    },
  ],
  [
    "Annex II 1: the additional pair is below the Rule 26 pair",
    ({ otherFishingStack }) => otherFishingStack?.length === 2,
    ({ fishingPair, otherFishingStack }) => otherFishingStack[0].z < fishingPair[1].z,
  ],
  [
    "an id that names a length has a hull of that length",
    ({ id }) => /under-\d+m|\d+m-or-more|over-\d+m/.test(id),
    ({ id, hull }) => {
      const limit = Number(id.match(/(\d+)m/)[1]);
      return /under-\d/.test(id) ? hull.length < limit : hull.length >= limit;
    },
  ],
])("%s", (_title, isApplicable, isSatisfied) => {
  expect(findViolations(isApplicable, isSatisfied)).toEqual([]);
});
