import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import {
  createDots,
  createLines,
  createOnBothSides,
  createSolid,
  getSteps,
} from "@/lib/mesh/primitives";
import type { Model, Part, Vector } from "@/lib/mesh/types";
import { createGuardrails, createRoof } from "./fittings";
import { PAINTS } from "./paints";
import { WORKBOAT_LINES } from "./service-vessels";

export function createDiveBoat(): Model {
  const lines: HullLines = {
    ...WORKBOAT_LINES,
    x: [-121, 121],
    halfBreadth: 34,
    sheer: [20, 21, 35],
    overhang: [0, 28],
    endBreadths: [0.92, 0],
    color: PAINTS.white,
    bootTop: { height: 4, color: PAINTS.blue },
    sheerStrake: { depth: 5, color: PAINTS.blue },
    deckColor: PAINTS.teak,
  };
  const createCylinders = (side: number): Part => {
    const xs = getSteps([-92, -44], 6);
    return createSolid(
      createLines(
        xs.flatMap((x): Vector[] => [
          [x, side * 22, 18],
          [x, side * 22, 35],
        ]),
        PAINTS.yellow,
        6
      ),
      createDots(
        xs.map((x): Vector => [x, side * 22, 35]),
        PAINTS.yellow,
        6
      ),
      createDots(
        xs.map((x): Vector => [x, side * 22, 39.5]),
        PAINTS.black,
        3
      )
    );
  };
  const ladder = [
    ...createOnBothSides((side): Vector[] => [
      [-129, side * 7, 0],
      [-122, side * 7, 36],
    ]),
    ...getSteps([4, 28], 4).flatMap((z): Vector[] => [
      [-129 + z / 5, -7, z],
      [-129 + z / 5, 7, z],
    ]),
  ];
  return createHullModel(lines, [
    createBlock({
      x: [-6, 62],
      z: [18, 64],
      halfWidth: 25,
      foreRake: 14,
      sideRake: 2,
      chamfer: 7,
      color: PAINTS.white,
      glazing: [44, 59],
    }),
    createRoof([-38, 54], 64, 27, PAINTS.blue),
    ...createOnBothSides((side) => [
      createCylinders(side),
      createSolid(
        createLines(
          [
            [-35, side * 24, 18],
            [-35, side * 24, 64],
          ],
          PAINTS.steel,
          1.8
        )
      ),
    ]),
    createSolid(createLines(ladder, PAINTS.steel, 1.6)),
    ...createGuardrails(lines, [0.7, 1], 10),
  ]);
}
