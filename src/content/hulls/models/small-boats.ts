import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import { createLines, createOnBothSides, createSolid } from "@/lib/mesh/primitives";
import type { Model, Part } from "@/lib/mesh/types";
import { createGuardrails, createRadome, createRoof, createSailor } from "./fittings";
import { PAINTS } from "./paints";

const MOTOR_BOAT_LINES: HullLines = {
  x: [-127, 127],
  halfBreadth: 35,
  sheer: [22, 24, 36],
  overhang: [0, 38],
  endBreadths: [0.92, 0],
  shoulder: 0.45,
  color: PAINTS.white,
  bootTop: { height: 5, color: PAINTS.navy },
  sheerStrake: { depth: 2.4, color: PAINTS.navy },
  deckColor: PAINTS.teak,
};

export function createMotorBoat(): Model {
  return createHullModel(MOTOR_BOAT_LINES, [
    createBlock({
      x: [-62, 56],
      z: [23, 58],
      halfWidth: 28,
      foreRake: 36,
      aftRake: 4,
      sideRake: 2,
      chamfer: 9,
      color: PAINTS.white,
      glazing: [40, 53],
    }),
    createBlock({
      x: [57, 94],
      z: [26, 38],
      halfWidth: 14,
      foreRake: 16,
      sideRake: 3,
      chamfer: 5,
      color: PAINTS.white,
    }),
    createRoof([-92, 28], 58, 30),
    createBlock({
      x: [-54, 18],
      z: [60.4, 71],
      halfWidth: 27,
      foreRake: 8,
      aftRake: 10,
      sideRake: 1,
      chamfer: 7,
      color: PAINTS.white,
      bands: [{ z: [68, 71], color: PAINTS.navy }],
    }),
    createRadome(-24, 0, 71),
    ...createOnBothSides((side) =>
      createSolid(
        createLines(
          [
            [-96, side * 27, 22],
            [-88, side * 27, 58],
          ],
          PAINTS.steel,
          1.8
        )
      )
    ),
    ...createGuardrails(MOTOR_BOAT_LINES, [0.6, 1], 11),
  ]);
}

export function createOpenBoat(): Model {
  const lines: HullLines = {
    ...MOTOR_BOAT_LINES,
    x: [-98, 105],
    halfBreadth: 34,
    sheer: [21, 21, 31],
    overhang: [2, 26],
    color: PAINTS.blue,
    bootTop: { height: 3, color: PAINTS.white },
    sheerStrake: { depth: 4, color: PAINTS.white },
    deckColor: PAINTS.steel,
    bulwarkHeight: 8,
  };
  return createHullModel(lines, [
    createSailor([-42, 0, 16], PAINTS.orange, [[-18, 4, 37]]),
    createBlock({ x: [-14, 10], z: [13, 37], halfWidth: 13, foreRake: 6, color: PAINTS.white }),
    createBlock({ x: [-4, 4], z: [37, 49], halfWidth: 12, foreRake: 7, color: "#7fb2d6" }),
    createBlock({
      x: [-119, -98],
      z: [23, 41],
      halfWidth: 7,
      foreRake: 3,
      aftRake: 3,
      sideRake: 1.5,
      color: PAINTS.black,
      bands: [{ z: [29, 31], color: PAINTS.red }],
    }),
    createBlock({ x: [-111, -102], z: [0, 23], halfWidth: 2.5, color: PAINTS.charcoal }),
  ]);
}

export function createRowingBoat(): Model {
  const lines: HullLines = {
    ...MOTOR_BOAT_LINES,
    x: [-103, 103],
    halfBreadth: 31,
    sheer: [25, 19, 31],
    overhang: [9, 13],
    endBreadths: [0.55, 0],
    color: PAINTS.wood,
    bootTop: { height: 5, color: PAINTS.cream },
    sheerStrake: { depth: 4, color: PAINTS.green },
    bulwarkHeight: 9,
  };
  const createOar = (side: number): Part => ({
    layer: "solid",
    sortPoint: [0, side * 40, 10],
    faces: [
      createLines(
        [
          [-12, side * 8, 31],
          [22, side * 82, 6],
        ],
        PAINTS.teak,
        2.8
      ),
      createLines(
        [
          [20, side * 78, 7.4],
          [31, side * 102, 0],
        ],
        PAINTS.cream,
        6
      ),
    ],
  });
  return createHullModel(lines, [
    createSailor([12, 0, 15], PAINTS.red, [
      [-12, -8, 31],
      [-12, 8, 31],
    ]),
    ...[-62, 48].map((x) =>
      createBlock({ x: [x - 6, x + 6], z: [15, 17], halfWidth: 22, color: PAINTS.teak })
    ),
    ...createOnBothSides(createOar),
  ]);
}
