import type { Hull } from "@/content/hulls/types";
import { LARGE_TUG, TUG } from "@/content/hulls/working-vessels";
import type { Companion, Configuration, Light } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createPowerLights, createStack, createTowingLight } from "./lights";
import { createRestrictedShapes, createShapeStack } from "./shapes";

const SHORT_TOW: Companion = { configurationId: "towed-short-tow", placement: "tow-astern" };
const LONG_TOW: Companion = { configurationId: "towed-long-tow", placement: "tow-astern" };

function createTugLights(hull: Hull, forwardCount: number, signal: Light[] = []): Light[] {
  return [...createPowerLights(hull, { forwardCount, signal }), createTowingLight(hull)];
}

function showShortTow(hull: Hull): Display {
  return {
    lights: createTugLights(hull, 2),
    companion: SHORT_TOW,
  };
}

function showLongTow(hull: Hull): Display {
  return {
    lights: createTugLights(hull, 3),
    shapes: createShapeStack(hull, ["diamond"]),
    companion: LONG_TOW,
  };
}

function showRestrictedShortTow(hull: Hull): Display {
  return {
    lights: createTugLights(hull, 2, createStack(hull, ["red", "white", "red"])),
    shapes: createRestrictedShapes(hull),
    companion: SHORT_TOW,
  };
}

function showRestrictedLongTow(hull: Hull): Display {
  return {
    lights: createTugLights(hull, 3, createStack(hull, ["red", "white", "red"])),
    shapes: [
      ...createRestrictedShapes(hull),
      ...createShapeStack(hull, ["diamond"], { x: hull.mainmast?.x ?? -hull.length / 4 }),
    ],
    companion: LONG_TOW,
  };
}

function showPushing(hull: Hull): Display {
  return {
    lights: createPowerLights(hull, { forwardCount: 2 }),
    companion: { configurationId: "pushed-ahead", placement: "tow-ahead" },
  };
}

function showTowingAlongside(hull: Hull): Display {
  return {
    lights: createPowerLights(hull, { forwardCount: 2 }),
    companion: { configurationId: "towed-alongside", placement: "tow-alongside" },
  };
}

export const TOWING_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("towing-under-50m-short-tow", "24(a)", TUG, showShortTow),
  defineConfiguration("towing-under-50m-long-tow", "24(a)", TUG, showLongTow),
  defineConfiguration("towing-50m-or-more-short-tow", "24(a)", LARGE_TUG, showShortTow),
  defineConfiguration("towing-50m-or-more-long-tow", "24(a)", LARGE_TUG, showLongTow),
  defineConfiguration(
    "restricted-towing-under-50m-short-tow",
    "27(c)",
    TUG,
    showRestrictedShortTow
  ),
  defineConfiguration("restricted-towing-under-50m-long-tow", "27(c)", TUG, showRestrictedLongTow),
  defineConfiguration(
    "restricted-towing-50m-or-more-short-tow",
    "27(c)",
    LARGE_TUG,
    showRestrictedShortTow
  ),
  defineConfiguration(
    "restricted-towing-50m-or-more-long-tow",
    "27(c)",
    LARGE_TUG,
    showRestrictedLongTow
  ),
  defineConfiguration("pushing-under-50m", "24(c)", TUG, showPushing),
  defineConfiguration("pushing-50m-or-more", "24(c)", LARGE_TUG, showPushing),
  defineConfiguration("towing-alongside-under-50m", "24(c)", TUG, showTowingAlongside),
  defineConfiguration("towing-alongside-50m-or-more", "24(c)", LARGE_TUG, showTowingAlongside),
];
