import { CARGO_SHIP, LARGE_CARGO_SHIP } from "@/content/hulls/ships";
import type { Hull } from "@/content/hulls/types";
import { WORKBOAT } from "@/content/hulls/working-vessels";
import type { Configuration } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createAnchoredStack, createAnchorLights, createLight } from "./lights";
import { createAnchorBall, createShapeStack } from "./shapes";

function showAtAnchor(hull: Hull): Display {
  return {
    lights: createAnchorLights(hull),
    shapes: [createAnchorBall(hull)],
    scenery: ["anchor-cable"],
  };
}

function showAground(hull: Hull): Display {
  return {
    lights: createAnchoredStack(hull, ["red", "red"]),
    shapes: createShapeStack(hull, ["ball", "ball", "ball"]),
    scenery: ["rocks"],
  };
}

export const ANCHORED_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("anchored-under-50m", "30(b)", WORKBOAT, (hull) => ({
    ...showAtAnchor(hull),
    lights: [createLight("white", "all-round", { x: 13, z: 8 })],
  })),
  defineConfiguration("anchored-50m-or-more", "30(a)", CARGO_SHIP, showAtAnchor),
  defineConfiguration("anchored-100m-or-more", "30(c)", LARGE_CARGO_SHIP, (hull) => ({
    ...showAtAnchor(hull),
    scenery: ["anchor-cable", "deck-lights"],
  })),
  defineConfiguration("aground-under-50m", "30(d)", WORKBOAT, showAground),
  defineConfiguration("aground-50m-or-more", "30(d)", CARGO_SHIP, showAground),
];
