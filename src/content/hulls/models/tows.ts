import type { Hull } from "@/content/hulls/types";
import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import { createLines, createLoft, createRing, createSolid, getSteps } from "@/lib/mesh/primitives";
import type { Face, Model, Part, Range, Vector } from "@/lib/mesh/types";
import { PAINTS } from "./paints";

const LOG_COLORS = ["#8a5f3a", "#a3764a", "#745034"];

export function createBarge(): Model {
  const lines: HullLines = {
    x: [-115, 115],
    halfBreadth: 39,
    sheer: [18, 17, 22],
    overhang: [9, 22],
    endBreadths: [0.96, 0.86],
    shoulder: 0.8,
    color: PAINTS.charcoal,
    bootTop: { height: 5, color: PAINTS.oxide },
    sheerStrake: { depth: 2, color: PAINTS.yellow },
    deckColor: PAINTS.oxide,
  };
  const createHeap = (x: number, height: number): Part =>
    createSolid(
      ...createLoft(
        [
          createRing([x, 0, 25], [28, 28, 0]),
          createRing([x, 0, height - 4], [10, 10, 0]),
          createRing([x + 1, 0, height], [3, 3, 0]),
        ],
        "#c9a86a"
      )
    );
  return createHullModel(lines, [
    createBlock({
      x: [-80, 86],
      z: [17, 25],
      halfWidth: 31,
      color: PAINTS.oxide,
      topColor: "#a88a52",
      ribPitch: 11,
    }),
    createHeap(-50, 43),
    createHeap(3, 47),
    createHeap(56, 41),
  ]);
}

/** Bundles of logs, awash. The number of rows follows the breadth. */
export function createLogRaft(hull: Hull): Model {
  const halfBreadth = (hull.breadth * hull.scale.y) / 2;
  const rowCount = hull.breadth < 25 ? 4 : 6;
  const radius = halfBreadth / rowCount;
  const createLog = (aft: number, y: number, colorIndex: number): Face[] => {
    const rings = [aft, aft + 93].map((x): Vector[] => [
      [x, y - radius, 0],
      [x, y - radius * 0.6, 7],
      [x, y + radius * 0.6, 7],
      [x, y + radius, 0],
    ]);
    const [aftEnd, foreEnd, ...sides] = createLoft(
      rings,
      LOG_COLORS[colorIndex % LOG_COLORS.length] ?? PAINTS.wood
    );
    const ends = [aftEnd, foreEnd].flatMap((end) => (end ? [{ ...end, color: PAINTS.teak }] : []));
    const chains = [aft + 16, aft + 77].flatMap((x): Vector[] => [
      [x, y - radius, 6],
      [x, y + radius, 6],
    ]);
    return [...ends, ...sides, createLines(chains, PAINTS.black, 1.4)];
  };
  const parts = [-143, -47, 49].flatMap((aft, bundleIndex) =>
    getSteps([radius - halfBreadth, halfBreadth - radius], rowCount).map((y, rowIndex) =>
      createSolid(...createLog(aft + (rowIndex % 2) * 2, y, bundleIndex + rowIndex))
    )
  );
  return { parts, deckHeight: 5, footprint: { x: [-143, 143], y: [-halfBreadth, halfBreadth] } };
}

/** A flexible tank, awash, with a float at the tail for her light and shape. */
export function createDracone(): Model {
  const sections: Range[] = [
    [-126, 3],
    [-112, 15],
    [-88, 21],
    [-80, 21],
    [-4, 21],
    [4, 21],
    [80, 21],
    [88, 21],
    [120, 14],
    [142, 3],
  ];
  const rings = sections.map(([x, radius]) =>
    getSteps([0, Math.PI], 6).map(
      (angle): Vector => [x, radius * Math.cos(angle), radius * 0.66 * Math.sin(angle)]
    )
  );
  return {
    parts: [
      createSolid(
        ...createLoft(rings, (ringIndex) =>
          [2, 4, 6].includes(ringIndex) ? PAINTS.yellow : "#434d5c"
        )
      ),
      createSolid(
        ...createLoft(
          [
            createRing([-137, 0, 0], [10, 10, 0]),
            createRing([-137, 0, 7], [10, 10, 0]),
            createRing([-137, 0, 12], [4, 4, 0]),
          ],
          PAINTS.orange
        )
      ),
    ],
    deckHeight: 10,
    footprint: { x: [-144, 140], y: [-21, 21] },
  };
}
