import { CARGO_SHIP } from "@/content/hulls/ships";
import { DIVE_BOAT } from "@/content/hulls/small-craft";
import type { Hull } from "@/content/hulls/types";
import { WORKBOAT } from "@/content/hulls/working-vessels";
import type { Configuration, LightColor } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createAnchoredStack, createPowerLights, createStack } from "./lights";
import { createAnchorBall, createRestrictedShapes, createShapeStack } from "./shapes";

const COLORS: readonly LightColor[] = ["red", "white", "red"];

function showMakingWay(hull: Hull): Display {
  return {
    lights: createPowerLights(hull, { signal: createStack(hull, COLORS) }),
    shapes: createRestrictedShapes(hull),
  };
}

function showAtAnchor(hull: Hull): Display {
  return {
    lights: createAnchoredStack(hull, COLORS),
    shapes: [...createRestrictedShapes(hull), createAnchorBall(hull)],
    scenery: ["anchor-cable"],
  };
}

export const RESTRICTED_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("restricted-stopped", "27(b)", WORKBOAT, (hull) => ({
    lights: createStack(hull, COLORS),
    shapes: createRestrictedShapes(hull),
  })),
  defineConfiguration("restricted-under-50m-making-way", "27(b)", WORKBOAT, showMakingWay),
  defineConfiguration("restricted-50m-or-more-making-way", "27(b)", CARGO_SHIP, showMakingWay),
  defineConfiguration("restricted-under-50m-at-anchor", "27(b)(iv)", WORKBOAT, showAtAnchor),
  defineConfiguration("restricted-50m-or-more-at-anchor", "27(b)(iv)", CARGO_SHIP, showAtAnchor),
  defineConfiguration("diving-small-vessel", "27(e)", DIVE_BOAT, (hull) => ({
    lights: createStack(hull, COLORS),
    shapes: createShapeStack(hull, ["flag-a"]),
  })),
];
