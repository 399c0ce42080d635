import { SMALL_TANKER, TANKER } from "@/content/hulls/ships";
import type { Hull } from "@/content/hulls/types";
import type { Configuration } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createPowerLights, createStack } from "./lights";
import { createShapeStack } from "./shapes";

function showConstrained(hull: Hull): Display {
  return {
    lights: createPowerLights(hull, { signal: createStack(hull, ["red", "red", "red"]) }),
    shapes: createShapeStack(hull, ["cylinder"]),
  };
}

export const CONSTRAINED_BY_DRAFT_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("constrained-by-draft-under-50m", "28", SMALL_TANKER, showConstrained),
  defineConfiguration("constrained-by-draft-50m-or-more", "28", TANKER, showConstrained),
];
