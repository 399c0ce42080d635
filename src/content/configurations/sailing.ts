import { DINGHY, MOTOR_SAILER, ROWING_BOAT, YACHT } from "@/content/hulls/small-craft";
import type { Hull } from "@/content/hulls/types";
import type { Configuration } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import {
  createCombinedLantern,
  createPowerLights,
  createSideAndSternLights,
  createStack,
  createSternlight,
} from "./lights";
import { createShapeStack } from "./shapes";

const YACHT_MASTHEAD = { x: YACHT.signal.x, z: 15.6 };

function showSailing(hull: Hull): Display {
  return { lights: createSideAndSternLights(hull) };
}

function showTorch(hull: Hull): Display {
  return { lights: createStack(hull, ["white"]) };
}

export const SAILING_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("sailing", "25(a)", YACHT, showSailing),
  defineConfiguration("sailing-tricolor", "25(b)", YACHT, () => ({
    lights: [...createCombinedLantern(YACHT_MASTHEAD), createSternlight(YACHT_MASTHEAD)],
  })),
  defineConfiguration("sailing-red-over-green", "25(c)", YACHT, (hull) => ({
    lights: [...createStack(hull, ["red", "green"]), ...createSideAndSternLights(hull)],
  })),
  defineConfiguration("sailing-under-7m-torch", "25(d)(i)", DINGHY, showTorch),
  defineConfiguration("oars-torch", "25(d)(ii)", ROWING_BOAT, showTorch),
  defineConfiguration("oars-sidelights", "25(d)(ii)", ROWING_BOAT, showSailing),
  defineConfiguration("motor-sailing", "25(e)", MOTOR_SAILER, (hull) => ({
    lights: createPowerLights(hull),
    shapes: createShapeStack(hull, ["cone-down"], { x: 4 }),
  })),
];
