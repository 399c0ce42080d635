import type { Hull } from "@/content/hulls/types";
import { PILOT_BOAT, PILOT_SHIP } from "@/content/hulls/working-vessels";
import type { Configuration } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createAnchoredStack, createSideAndSternLights, createStack } from "./lights";
import { createAnchorBall } from "./shapes";

function showAtAnchor(hull: Hull): Display {
  return {
    lights: createAnchoredStack(hull, ["white", "red"]),
    shapes: [createAnchorBall(hull)],
    scenery: ["anchor-cable"],
  };
}

export const PILOT_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("pilot-underway", "29(a)", PILOT_BOAT, (hull) => ({
    lights: [...createStack(hull, ["white", "red"]), ...createSideAndSternLights(hull)],
  })),
  defineConfiguration("pilot-under-50m-at-anchor", "29(a)(iii)", PILOT_BOAT, showAtAnchor),
  defineConfiguration("pilot-50m-or-more-at-anchor", "29(a)(iii)", PILOT_SHIP, showAtAnchor),
];
