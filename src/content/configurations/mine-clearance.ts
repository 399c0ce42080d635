import { LARGE_MINEHUNTER, MINEHUNTER } from "@/content/hulls/ships";
import type { Hull } from "@/content/hulls/types";
import type { Configuration, Light, Position, Shape } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createAnchorLights, createLight, createPowerLights } from "./lights";
import { createAnchorBall } from "./shapes";

/** Rule 27(f): near the foremast head, and at each end of the fore yard. */
function getSignalPositions(hull: Hull): Position[] {
  const { x, z } = hull.signal;
  const y = hull.breadth * 0.68;
  return [
    { x, y: 0, z: z + 1.4 * hull.stackSpacing },
    { x, y, z },
    { x, y: -y, z },
  ];
}

function createGreenLights(hull: Hull): Light[] {
  return getSignalPositions(hull).map((position) => createLight("green", "all-round", position));
}

function createBalls(hull: Hull): Shape[] {
  return getSignalPositions(hull).map((position) => ({ kind: "ball", ...position }));
}

function showUnderway(hull: Hull): Display {
  return {
    lights: createPowerLights(hull, { signal: createGreenLights(hull) }),
    shapes: createBalls(hull),
  };
}

function showAtAnchor(hull: Hull): Display {
  return {
    lights: [...createGreenLights(hull), ...createAnchorLights(hull)],
    shapes: [...createBalls(hull), createAnchorBall(hull)],
    scenery: ["anchor-cable"],
  };
}

export const MINE_CLEARANCE_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("mine-clearance-under-50m", "27(f)", MINEHUNTER, showUnderway),
  defineConfiguration("mine-clearance-50m-or-more", "27(f)", LARGE_MINEHUNTER, showUnderway),
  defineConfiguration("mine-clearance-under-50m-at-anchor", "27(f)", MINEHUNTER, showAtAnchor),
  defineConfiguration(
    "mine-clearance-50m-or-more-at-anchor",
    "27(f)",
    LARGE_MINEHUNTER,
    showAtAnchor
  ),
];
