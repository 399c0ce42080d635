import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import {
  createLines,
  createLoft,
  createOnBothSides,
  createRing,
  createSolid,
} from "@/lib/mesh/primitives";
import type { Model } from "@/lib/mesh/types";
import { createCrane, createDrum, createGuardrails, createRadome, createRoof } from "./fittings";
import { PAINTS } from "./paints";
import { WORKBOAT_LINES } from "./service-vessels";

export function createMinehunter(): Model {
  const gray = "#9ca8b5";
  const lines: HullLines = {
    ...WORKBOAT_LINES,
    x: [-147, 147],
    halfBreadth: 36,
    sheer: [21, 25, 39],
    overhang: [3, 26],
    color: PAINTS.gray,
    bootTop: { height: 3.4, color: PAINTS.black },
    sheerStrake: undefined,
    deckColor: PAINTS.charcoal,
    bulwarkHeight: undefined,
  };
  return createHullModel(lines, [
    createBlock({
      x: [-58, 90],
      z: [24, 48],
      halfWidth: 27,
      sideRake: 2,
      foreRake: 6,
      chamfer: 10,
      color: gray,
      label: { text: "M33", z: [32, 42], color: PAINTS.black },
    }),
    createBlock({
      x: [18, 82],
      z: [48, 66],
      halfWidth: 29,
      foreRake: -2,
      chamfer: 9,
      color: gray,
      glazing: [57, 63],
    }),
    createRoof([16, 86], 66, 30, gray),
    createRadome(44, 0, 68.4),
    createBlock({
      x: [-36, -6],
      z: [48, 70],
      halfWidth: 12,
      foreRake: 7,
      aftRake: 2,
      sideRake: 3,
      color: gray,
      topColor: PAINTS.black,
      bands: [{ z: [66, 70], color: PAINTS.black }],
    }),
    createBlock({
      x: [99, 115],
      z: [29, 44],
      halfWidth: 7,
      foreRake: 5,
      aftRake: 2,
      sideRake: 2,
      color: gray,
    }),
    createSolid(
      createLines(
        [
          [115, 0, 41],
          [129, 0, 46],
        ],
        PAINTS.charcoal,
        1.8
      )
    ),
    createDrum([-90, 0, 33], 11, 12, PAINTS.black),
    ...createOnBothSides((side) =>
      createSolid(
        ...createLoft(
          [
            [-136, 1.5],
            [-130, 5],
            [-112, 5],
            [-107, 2],
          ].map(([x = 0, radius = 0]) => createRing([x, side * 19, 27], [0, radius, radius], 6)),
          PAINTS.yellow
        )
      )
    ),
    createCrane([-104, 0, 22], 24, [-136, 0, 58], gray),
    ...createGuardrails(lines, [0, 1], 6),
  ]);
}
