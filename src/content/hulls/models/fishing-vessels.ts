import type { Hull } from "@/content/hulls/types";
import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import {
  createDots,
  createLines,
  createOnBothSides,
  createRigging,
  createSheet,
  createSolid,
  getSteps,
} from "@/lib/mesh/primitives";
import type { Model, Part, Vector } from "@/lib/mesh/types";
import {
  createDrum,
  createFunnel,
  createGantry,
  createRadar,
  createRadome,
  createRoof,
} from "./fittings";
import { PAINTS } from "./paints";

const FISHING_LINES: HullLines = {
  x: [-131, 131],
  halfBreadth: 40,
  sheer: [28, 21, 46],
  overhang: [10, 17],
  endBreadths: [0.6, 0],
  shoulder: 0.52,
  color: PAINTS.teal,
  bootTop: { height: 5, color: PAINTS.oxide },
  sheerStrake: { depth: 4, color: PAINTS.white },
  deckColor: PAINTS.teak,
  bulwarkHeight: 4,
};

/** A stern trawler. The wheelhouse follows the sidelights, so that one model serves both sizes. */
export function createTrawler(hull: Hull): Model {
  const halfLength = (hull.length * hull.scale.x) / 2;
  const houseX = hull.sidelight.x * hull.scale.x - 6;
  const sternX = -halfLength;
  const lines: HullLines = {
    ...FISHING_LINES,
    x: [sternX, halfLength],
    sheer: [25, 24, 47],
    overhang: [2, 22],
    endBreadths: [0.88, 0],
    color: PAINTS.blue,
    deckColor: PAINTS.deck,
  };
  const createTrawlDoor = (side: number): Part => ({
    layer: "solid",
    sortPoint: [sternX + 18, side * 43, 20],
    faces: [
      createSheet(
        [
          [sternX + 9, side * 39, 13],
          [sternX + 26, side * 40, 13],
          [sternX + 26, side * 40, 34],
          [sternX + 9, side * 39, 34],
        ],
        PAINTS.oxide
      ),
    ],
  });
  const warps = createOnBothSides((side): Vector[] => [
    [sternX + 12, side * 26, 76],
    [sternX - 26, side * 30, 0],
    [sternX + 12, side * 26, 76],
    [sternX + 74, side * 12, 36],
  ]);
  return createHullModel(lines, [
    createBlock({
      x: [houseX - 14, houseX + 72],
      z: [20, 47],
      halfWidth: 29,
      foreRake: 5,
      chamfer: 10,
      color: PAINTS.white,
      windowRows: [40],
    }),
    createBlock({
      x: [houseX, houseX + 56],
      z: [47, 65],
      halfWidth: 32,
      foreRake: -5,
      chamfer: 9,
      color: PAINTS.white,
      glazing: [54, 62],
    }),
    createRoof([houseX - 3, houseX + 65], 65, 34),
    createRadome(houseX + 14, -18, 67.4),
    createFunnel([houseX - 28, houseX - 15], [20, 60], PAINTS.blue, 20),
    createDrum([sternX + 68, 0, 35], 15, 19, "#2f9a6c"),
    ...createGantry([sternX + 22, sternX + 12], [21, 80], 33, PAINTS.orange),
    ...createOnBothSides(createTrawlDoor),
    createRigging(createLines(warps, PAINTS.wire, 0.9)),
  ]);
}

/** A netter, with the wheelhouse aft, a steadying sail, a derrick and marker buoys. */
export function createFishingBoat(): Model {
  const floats = getSteps([-18, 20], 5).map((x, index): Vector => [x, index % 2 ? 9 : -9, 37]);
  return createHullModel(
    FISHING_LINES,
    [
      createBlock({
        x: [-84, -32],
        z: [17, 64],
        halfWidth: 25,
        foreRake: -3,
        chamfer: 6,
        color: PAINTS.white,
        glazing: [49, 60],
        windowRows: [36],
      }),
      createBlock({ x: [-87, -25], z: [64, 66.4], halfWidth: 34, chamfer: 5, color: PAINTS.red }),
      ...createOnBothSides((side) =>
        createBlock({
          x: [-51, -40],
          y: side * 29,
          z: [54, 64],
          halfWidth: 3.5,
          color: PAINTS.black,
        })
      ),
      createRadar(-56, 66.4),
      createSolid(
        createSheet(
          [
            [-91, 0, 56],
            [-128, -5, 60],
            [-91, 0, 116],
          ],
          "#b5532f"
        ),
        createLines(
          [
            [-90, 0, 20],
            [-90, 0, 120],
            [-90, 0, 55],
            [-130, -5, 59],
          ],
          PAINTS.wood,
          2.2
        )
      ),
      createSolid(
        ...createBlock({
          x: [-22, 28],
          z: [17, 36],
          halfWidth: 24,
          foreRake: 9,
          aftRake: 7,
          sideRake: 9,
          color: "#35805f",
          ribPitch: 4,
        }).faces,
        createDots(floats, PAINTS.orange, 6.4)
      ),
      createRigging(
        createLines(
          [
            [40, 0, 38],
            [-12, 0, 84],
          ],
          PAINTS.wood,
          2.6
        ),
        createLines(
          [
            [-12, 0, 84],
            [40, 0, 118],
            [-12, 0, 84],
            [-12, 0, 38],
          ],
          PAINTS.wire,
          0.8
        )
      ),
      createBlock({ x: [52, 74], z: [22, 38], halfWidth: 16, color: PAINTS.yellow, ribPitch: 7 }),
    ],
    true
  );
}
