import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import {
  createLines,
  createOnBothSides,
  createPolyline,
  createSheet,
  createSolid,
} from "@/lib/mesh/primitives";
import type { Model, Part, Vector } from "@/lib/mesh/types";
import { createFunnel, createRoof } from "./fittings";
import { SHIP_LINES } from "./merchant-ships";
import { PAINTS } from "./paints";

/** A hopper dredger, with a suction pipe along each side and a grab crane forward. */
export function createDredger(): Model {
  const lines: HullLines = {
    ...SHIP_LINES,
    x: [-148, 148],
    halfBreadth: 43,
    sheer: [24, 20, 32],
    shoulder: 0.72,
    overhang: [8, 12],
    color: PAINTS.green,
    bootTop: { height: 4, color: PAINTS.oxide },
  };
  const createSuctionPipe = (side: number): Part => {
    const y = side * 46;
    const davits = [-46, 22].flatMap((x): Vector[] => [
      [x, side * 39, 20],
      [x, y, 46],
      [x + 9, side * 39, 20],
      [x, y, 46],
    ]);
    return {
      layer: "solid",
      sortPoint: [0, y, 0],
      faces: [
        createLines(davits, PAINTS.yellow, 2.4),
        createLines(
          [
            [-46, y, 46],
            [-46, y, 9],
            [22, y, 46],
            [22, y, 19],
          ],
          PAINTS.black,
          0.8
        ),
        createPolyline(
          [
            [62, side * 42, 22],
            [54, y, 22],
            [-8, y, 16],
            [-66, y, 4],
          ],
          PAINTS.orange,
          5.4
        ),
        createSheet(
          [
            [-62, y, 9],
            [-78, y, 7],
            [-84, y, 0],
            [-62, y, 0],
          ],
          PAINTS.charcoal
        ),
      ],
    };
  };
  return createHullModel(lines, [
    createBlock({
      x: [-128, -80],
      z: [18, 54],
      halfWidth: 29,
      color: PAINTS.cream,
      windowRows: [34, 45],
    }),
    createBlock({
      x: [-120, -84],
      z: [54, 67],
      halfWidth: 36,
      foreRake: -2,
      color: PAINTS.cream,
      glazing: [59, 64.5],
    }),
    createRoof([-122, -79], 67, 37, PAINTS.cream),
    ...createOnBothSides((side) =>
      createBlock({ x: [-120, -110], y: side * 33, z: [43, 54], halfWidth: 4, color: PAINTS.black })
    ),
    createFunnel([-143, -129], [18, 70], PAINTS.yellow),
    createBlock({ x: [-70, 70], z: [18, 29], halfWidth: 29, color: PAINTS.charcoal, ribPitch: 10 }),
    ...[-66, 16].map((x) =>
      createBlock({
        x: [x, x + 52],
        z: [29, 41],
        halfWidth: 26,
        sideRake: 22,
        foreRake: 20,
        aftRake: 20,
        color: "#c9a86a",
      })
    ),
    createBlock({
      x: [76, 96],
      z: [18, 43],
      halfWidth: 14,
      color: PAINTS.yellow,
      glazing: [34, 40],
    }),
    createSolid(
      createPolyline(
        [
          [104, 0, 22],
          [110, 0, 44],
          [128, 0, 50],
          [146, 0, 46],
        ],
        PAINTS.orange,
        5
      )
    ),
    ...createOnBothSides(createSuctionPipe),
  ]);
}
