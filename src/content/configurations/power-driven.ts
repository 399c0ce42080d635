import {
  CARGO_SHIP,
  COASTER,
  COMPOSITE_UNIT,
  HOVERCRAFT,
  LARGE_HOVERCRAFT,
  SMALL_COMPOSITE_UNIT,
} from "@/content/hulls/ships";
import {
  MOTOR_BOAT,
  OPEN_BOAT,
  SEAPLANE,
  SMALL_MOTOR_BOAT,
  WIG_CRAFT,
} from "@/content/hulls/small-craft";
import type { Hull } from "@/content/hulls/types";
import { WORKBOAT } from "@/content/hulls/working-vessels";
import type { Configuration, LightColor } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import {
  createBeacon,
  createCombinedLantern,
  createMastheadLights,
  createPowerLights,
  createSidelights,
  createStack,
  createSternlight,
} from "./lights";

function showPowerDriven(hull: Hull): Display {
  return { lights: createPowerLights(hull) };
}

function showBeacon(color: LightColor) {
  return (hull: Hull): Display => ({
    lights: createPowerLights(hull, { signal: [createBeacon(hull, color)] }),
  });
}

export const POWER_DRIVEN_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("power-under-50m", "23(a)", WORKBOAT, showPowerDriven),
  defineConfiguration("power-50m-or-more", "23(a)", CARGO_SHIP, showPowerDriven),
  defineConfiguration("power-under-50m-second-masthead", "23(a)(ii)", COASTER, (hull) => ({
    lights: createPowerLights(hull, { hasAfterLight: true }),
  })),
  defineConfiguration("power-under-20m-combined-lantern", "21(b)", MOTOR_BOAT, (hull) => ({
    lights: [
      ...createMastheadLights(hull),
      ...createCombinedLantern({ x: 6.8, z: 2.8 }),
      createSternlight(hull.stern),
    ],
  })),
  defineConfiguration("power-under-12m", "23(d)(i)", SMALL_MOTOR_BOAT, (hull) => ({
    lights: [...createStack(hull, ["white"]), ...createSidelights(hull.sidelight)],
  })),
  defineConfiguration("power-under-7m", "23(d)(ii)", OPEN_BOAT, (hull) => ({
    lights: createStack(hull, ["white"]),
  })),
  defineConfiguration("air-cushion-under-50m", "23(b)", HOVERCRAFT, showBeacon("yellow")),
  defineConfiguration("air-cushion-50m-or-more", "23(b)", LARGE_HOVERCRAFT, showBeacon("yellow")),
  defineConfiguration("wig-craft", "23(c)", WIG_CRAFT, showBeacon("red")),
  defineConfiguration("seaplane", "31", SEAPLANE, showPowerDriven),
  defineConfiguration("composite-unit-under-50m", "24(b)", SMALL_COMPOSITE_UNIT, showPowerDriven),
  defineConfiguration("composite-unit-50m-or-more", "24(b)", COMPOSITE_UNIT, showPowerDriven),
];
