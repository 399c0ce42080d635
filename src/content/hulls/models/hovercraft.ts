import { createBlock } from "@/lib/mesh/block";
import {
  createLines,
  createLoft,
  createOnBothSides,
  createRing,
  createSheet,
  createSolid,
  getSteps,
  UP,
} from "@/lib/mesh/primitives";
import type { Face, Model, Part, Range, Vector } from "@/lib/mesh/types";
import {
  addVectors,
  getDistance,
  getNormal,
  getRingPairs,
  interpolateVectors,
  scaleVector,
} from "@/lib/mesh/vector";
import { createPropeller } from "./aircraft";
import { PAINTS } from "./paints";

export function createHovercraft(): Model {
  const createOutline = (inset: number, z: number): Vector[] => {
    const starboard: Range[] = [
      [-131, 28],
      [-118, 49],
      [-40, 50],
      [60, 50],
      [104, 42],
      [131, 16],
    ];
    const side = starboard.map(([x, y]): Vector => [x - Math.sign(x) * inset, y - inset, z]);
    return [...side, ...side.map(([x, y]): Vector => [x, -y, z]).reverse()];
  };
  const pleats = getRingPairs(createOutline(1, 0)).map(
    ([start, end]): Face => ({
      ...createLines(
        getSteps([0, 1], Math.ceil(getDistance(start, end) / 9) + 1).flatMap((fraction) => [
          interpolateVectors(start, end, fraction),
          addVectors(interpolateVectors(start, end, fraction), [0, 0, 9]),
        ]),
        "#00000080",
        1
      ),
      normal: getNormal([start, end, addVectors(end, UP)], addVectors(start, end)),
    })
  );
  const skirt = createLoft(
    [createOutline(3, 0), createOutline(0, 9), createOutline(5, 18), createOutline(6, 22)],
    (ringIndex) => (ringIndex === 2 ? PAINTS.red : "#2c333e")
  );
  const createDuct = (side: number): Part[] => {
    const rings = [-108, -88].map((x) => createRing([x, side * 23, 48], [0, 20, 20], 10));
    const [, , ...walls] = createLoft(rings, PAINTS.red);
    return [
      createSolid(
        ...walls.map(
          (wall): Face => ({
            ...wall,
            color: PAINTS.oxide,
            normal: wall.normal && scaleVector(wall.normal, -1),
          })
        ),
        ...createPropeller([-98, side * 23, 48], 18),
        ...rings.map((ring) => createLines(getRingPairs(ring).flat(), PAINTS.red, 2.4)),
        ...walls
      ),
      createBlock({ x: [-106, -84], y: side * 23, z: [22, 29], halfWidth: 7, color: PAINTS.white }),
      createSolid(
        createSheet(
          [
            [-110, side * 23, 28],
            [-121, side * 23, 30],
            [-121, side * 23, 68],
            [-110, side * 23, 66],
          ],
          PAINTS.white
        )
      ),
    ];
  };
  return {
    parts: [
      createSolid(...skirt, ...pleats),
      createBlock({
        x: [-76, 108],
        z: [22, 48],
        halfWidth: 42,
        foreRake: 24,
        aftRake: 4,
        sideRake: 2,
        chamfer: 17,
        color: PAINTS.white,
        glazing: [34, 43],
        bands: [{ z: [26, 30], color: PAINTS.blue }],
      }),
      createBlock({
        x: [26, 80],
        z: [48, 63],
        halfWidth: 19,
        foreRake: 9,
        aftRake: 6,
        sideRake: 2,
        chamfer: 6,
        color: PAINTS.white,
        glazing: [52, 60],
      }),
      ...createOnBothSides(createDuct),
    ],
    deckHeight: 22,
    footprint: { x: [-131, 131], y: [-50, 50] },
  };
}
