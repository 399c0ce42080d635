import { DREDGER, LARGE_DREDGER } from "@/content/hulls/ships";
import type { Hull } from "@/content/hulls/types";
import type { Configuration } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createPowerLights, createStack } from "./lights";
import { createRestrictedShapes, createShapeStack } from "./shapes";

/** The sign of y on the obstructed side. */
type Side = -1 | 1;
const PORT: Side = -1;
const STARBOARD: Side = 1;

/** Annex I 4(b): the side pairs hang from the ends of a yard, below the restricted signal. */
function showStopped(obstructedSide: Side) {
  return (hull: Hull): Display => {
    const y = obstructedSide * hull.breadth * 0.6;
    const lowestLight = { x: hull.signal.x, z: hull.signal.z - 1.35 * hull.stackSpacing };

    return {
      lights: [
        ...createStack(hull, ["red", "white", "red"]),
        ...createStack(hull, ["red", "red"], { ...lowestLight, y }),
        ...createStack(hull, ["green", "green"], { ...lowestLight, y: -y }),
      ],
      shapes: [
        ...createRestrictedShapes(hull),
        ...createShapeStack(hull, ["ball", "ball"], { y, z: hull.shapeHeight * 0.7 }),
        ...createShapeStack(hull, ["diamond", "diamond"], { y: -y, z: hull.shapeHeight * 0.61 }),
      ],
    };
  };
}

function showMakingWay(obstructedSide: Side) {
  return (hull: Hull): Display => {
    const { lights, shapes } = showStopped(obstructedSide)(hull);
    return { lights: createPowerLights(hull, { signal: lights }), shapes };
  };
}

export const DREDGING_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("dredging-stopped-obstruction-port", "27(d)", DREDGER, showStopped(PORT)),
  defineConfiguration(
    "dredging-under-50m-making-way-obstruction-port",
    "27(d)",
    DREDGER,
    showMakingWay(PORT)
  ),
  defineConfiguration(
    "dredging-stopped-obstruction-starboard",
    "27(d)",
    DREDGER,
    showStopped(STARBOARD)
  ),
  defineConfiguration(
    "dredging-under-50m-making-way-obstruction-starboard",
    "27(d)",
    DREDGER,
    showMakingWay(STARBOARD)
  ),
  defineConfiguration(
    "dredging-50m-or-more-making-way-obstruction-port",
    "27(d)",
    LARGE_DREDGER,
    showMakingWay(PORT)
  ),
  defineConfiguration(
    "dredging-at-anchor-obstruction-starboard",
    "27(d)(iii)",
    DREDGER,
    (hull) => ({ ...showStopped(STARBOARD)(hull), scenery: ["anchor-cable"] })
  ),
];
