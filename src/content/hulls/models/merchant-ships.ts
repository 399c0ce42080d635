import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import {
  createLines,
  createOnBothSides,
  createRail,
  createSolid,
  getSteps,
} from "@/lib/mesh/primitives";
import type { Model, Part, Range, Vector } from "@/lib/mesh/types";
import { createCrane, createFunnel, createLifeboats, createRadar, createRoof } from "./fittings";
import { PAINTS } from "./paints";

export const SHIP_LINES: HullLines = {
  x: [-153, 153],
  halfBreadth: 40,
  sheer: [28, 25, 39],
  overhang: [9, 17],
  endBreadths: [0.78, 0],
  shoulder: 0.66,
  color: PAINTS.navy,
  bootTop: { height: 6, color: PAINTS.red },
  sheerStrake: { depth: 1.6, color: PAINTS.white },
  deckColor: PAINTS.deck,
  bulwarkHeight: 2,
};

/** The colors of each stack of containers from the bottom up, by bay from aft. */
const CONTAINER_BAYS = [
  [PAINTS.teal, PAINTS.orange, PAINTS.steel],
  [PAINTS.oxide, PAINTS.blue, PAINTS.yellow],
  [PAINTS.yellow, PAINTS.green],
  [PAINTS.blue, PAINTS.white, PAINTS.red],
  [PAINTS.orange, PAINTS.teal],
];
const CONTAINER_HEIGHT = 10.5;

function createAccommodation(funnelColor: string): Part[] {
  return [
    createBlock({
      x: [-123, -74],
      z: [23, 63],
      halfWidth: 29,
      color: PAINTS.white,
      windowRows: [35, 45, 55],
    }),
    createBlock({
      x: [-114, -76],
      z: [63, 76],
      halfWidth: 39,
      foreRake: -2,
      color: PAINTS.white,
      glazing: [68, 73.5],
    }),
    createRoof([-116, -71], 76, 40),
    createRadar(-98, 78.4),
    createFunnel([-142, -124], [23, 84], funnelColor),
    ...createLifeboats([-120, -98], 34, 38),
  ];
}

function createContainerBay(colors: string[], bayIndex: number): Part {
  const aft = -66 + bayIndex * 33;
  const getTierHeights = (tierIndex: number): Range => [
    25 + tierIndex * CONTAINER_HEIGHT,
    25 + (tierIndex + 1) * CONTAINER_HEIGHT,
  ];
  return createBlock({
    x: [aft, aft + 30.5],
    z: [23, getTierHeights(colors.length)[0]],
    halfWidth: bayIndex === CONTAINER_BAYS.length - 1 ? 24 : 32,
    color: PAINTS.charcoal,
    topColor: colors.at(-1),
    ribPitch: 5,
    bands: colors.map((color, tierIndex) => ({
      z: [getTierHeights(tierIndex)[0] + 1, getTierHeights(tierIndex)[1]],
      color,
    })),
  });
}

export function createCargoShip(): Model {
  return createHullModel(
    SHIP_LINES,
    [...createAccommodation(PAINTS.blue), ...CONTAINER_BAYS.map(createContainerBay)],
    true
  );
}

export function createTanker(): Model {
  const lines: HullLines = {
    ...SHIP_LINES,
    sheer: [24, 19, 30],
    shoulder: 0.74,
    overhang: [8, 9],
    color: PAINTS.red,
    bootTop: { height: 3, color: PAINTS.black },
    deckColor: PAINTS.green,
    bulwarkHeight: undefined,
  };
  const catwalk = getSteps([-72, 104], 12).map((x): Vector => [x, 0, 19]);
  return createHullModel(
    lines,
    [
      createBlock({ x: [-144, -73], z: [19, 24], halfWidth: 30, color: PAINTS.white }),
      ...createAccommodation(PAINTS.yellow),
      createSolid(
        createRail(catwalk, 15, PAINTS.white),
        createLines(
          [
            [-72, 0, 29],
            [104, 0, 29],
          ],
          PAINTS.steel,
          2.4
        ),
        createLines(
          [
            [-72, 0, 24],
            [104, 0, 24],
          ],
          PAINTS.yellow,
          1.8
        )
      ),
      ...createOnBothSides((side) => [
        ...[-48, -14, 50, 82].map((x) =>
          createBlock({
            x: [x - 6, x + 6],
            y: side * 21,
            z: [19, 25],
            halfWidth: 6,
            sideRake: 1,
            foreRake: 1,
            aftRake: 1,
            color: PAINTS.cream,
          })
        ),
        createSolid(
          createLines(
            [10, 17, 24].flatMap((x): Vector[] => [
              [x, side * 3, 30],
              [x, side * 33, 30],
              [x, side * 33, 30],
              [x, side * 33, 19],
            ]),
            PAINTS.steel,
            2.6
          )
        ),
      ]),
      createCrane([32, 8, 19], 30, [-4, 8, 62], PAINTS.yellow),
    ],
    true
  );
}
