import { WORKBOAT } from "@/content/hulls/working-vessels";
import type { Configuration } from "@/lib/colregs/types";
import { defineConfiguration } from "./define-configuration";
import { createSideAndSternLights, createStack } from "./lights";
import { createShapeStack } from "./shapes";

export const NOT_UNDER_COMMAND_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("not-under-command-making-way", "27(a)", WORKBOAT, (hull) => ({
    lights: [
      ...createStack(hull, ["red", "red"], { ...hull.signal, z: 12 }),
      ...createSideAndSternLights(hull),
    ],
    shapes: createShapeStack(hull, ["ball", "ball"]),
  })),
  defineConfiguration("not-under-command-stopped", "27(a)", WORKBOAT, (hull) => ({
    lights: createStack(hull, ["red", "red"], { ...hull.signal, z: 12 }),
    shapes: createShapeStack(hull, ["ball", "ball"]),
  })),
];
