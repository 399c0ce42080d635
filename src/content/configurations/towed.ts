import type { Hull } from "@/content/hulls/types";
import {
  BARGE,
  DRACONE,
  LOG_RAFT,
  LONG_LOG_RAFT,
  WIDE_LOG_RAFT,
} from "@/content/hulls/working-vessels";
import type { Configuration, Light, Position } from "@/lib/colregs/types";
import { type Display, defineConfiguration } from "./define-configuration";
import { createLight, createSideAndSternLights, createSidelights } from "./lights";
import { createShapeStack } from "./shapes";

function createWhiteLight(hull: Hull, position: Partial<Position>): Light {
  return createLight("white", "all-round", { ...hull.stern, ...position });
}

function createEndLights(hull: Hull): Light[] {
  return [
    createWhiteLight(hull, { x: -hull.stern.x }),
    createWhiteLight(hull, { x: hull.stern.x }),
  ];
}

function showSubmergedTow(hull: Hull, lights: Light[]): Display {
  return {
    lights,
    shapes: createShapeStack(hull, ["diamond"]),
    scenery: ["towline"],
  };
}

export const TOWED_CONFIGURATIONS: readonly Configuration[] = [
  defineConfiguration("towed-short-tow", "24(e)", BARGE, (hull) => ({
    lights: createSideAndSternLights(hull),
    scenery: ["towline"],
  })),
  defineConfiguration("towed-long-tow", "24(e)", BARGE, (hull) => ({
    lights: createSideAndSternLights(hull),
    shapes: createShapeStack(hull, ["diamond"]),
    scenery: ["towline"],
  })),
  defineConfiguration("pushed-ahead", "24(f)(i)", BARGE, (hull) => ({
    lights: createSidelights(hull.sidelight),
    companion: { configurationId: "pushing-under-50m", placement: "tug-astern" },
  })),
  defineConfiguration("towed-alongside", "24(f)(ii)", BARGE, (hull) => ({
    lights: createSideAndSternLights(hull),
    companion: { configurationId: "towing-alongside-under-50m", placement: "tug-alongside" },
  })),
  defineConfiguration("submerged-tow-narrow", "24(g)(i)", LOG_RAFT, (hull) =>
    showSubmergedTow(hull, createEndLights(hull))
  ),
  defineConfiguration("submerged-tow-wide", "24(g)(ii)", WIDE_LOG_RAFT, (hull) =>
    showSubmergedTow(hull, [
      ...createEndLights(hull),
      createWhiteLight(hull, { x: 0, y: 14 }),
      createWhiteLight(hull, { x: 0, y: -14 }),
    ])
  ),
  // The middle light is off the centerline, so that the three stay separate when seen end-on.
  defineConfiguration("submerged-tow-over-100m", "24(g)(iii)", LONG_LOG_RAFT, (hull) =>
    showSubmergedTow(hull, [...createEndLights(hull), createWhiteLight(hull, { x: 0, y: 6 })])
  ),
  defineConfiguration("submerged-tow-long-tow", "24(g)(iv)", LOG_RAFT, (hull) => ({
    lights: createEndLights(hull),
    shapes: [
      ...createShapeStack(hull, ["diamond"]),
      ...createShapeStack(hull, ["diamond"], { x: -hull.signal.x }),
    ],
    scenery: ["towline"],
  })),
  defineConfiguration("dracone", "24(g)(i)", DRACONE, (hull) =>
    showSubmergedTow(hull, [createWhiteLight(hull, { x: hull.stern.x })])
  ),
];
