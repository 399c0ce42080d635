import type { Hull } from "@/content/hulls/types";
import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import { createOnBothSides } from "@/lib/mesh/primitives";
import type { Model } from "@/lib/mesh/types";
import { createDrum, createFunnel, createRoof } from "./fittings";
import { PAINTS } from "./paints";

/** The wheelhouse follows the sidelights, so that one model serves both sizes of tug. */
export function createTug(hull: Hull): Model {
  const halfLength = (hull.length * hull.scale.x) / 2;
  const houseX = hull.sidelight.x * hull.scale.x - 5;
  const lines: HullLines = {
    x: [-halfLength, halfLength],
    halfBreadth: 34,
    sheer: [18, 17, 35],
    overhang: [7, 11],
    endBreadths: [0.62, 0.14],
    shoulder: 0.58,
    color: PAINTS.red,
    bootTop: { height: 3, color: PAINTS.black },
    sheerStrake: { depth: 3.4, color: PAINTS.black },
    deckColor: PAINTS.green,
    bulwarkHeight: 3,
    hasTireFenders: true,
  };
  return createHullModel(lines, [
    createBlock({
      x: [houseX - 8, houseX + 58],
      z: [14, 43],
      halfWidth: 22,
      foreRake: 5,
      chamfer: 8,
      color: PAINTS.white,
      windowRows: [36],
    }),
    createBlock({
      x: [houseX + 2, houseX + 44],
      z: [43, 63],
      halfWidth: 24,
      foreRake: -4,
      aftRake: -2,
      sideRake: -3,
      chamfer: 7,
      color: PAINTS.white,
      glazing: [51, 60],
    }),
    createRoof([houseX - 2, houseX + 51], 63, 29, PAINTS.red),
    ...createOnBothSides((side) =>
      createFunnel([houseX - 22, houseX - 9], [14, 54], PAINTS.yellow, side * 16)
    ),
    createDrum([houseX - 36, 0, 23], 9, 11, PAINTS.wood),
  ]);
}
