import { createBlock } from "@/lib/mesh/block";
import {
  createDots,
  createLines,
  createLoft,
  createOnBothSides,
  createRing,
  createSheet,
  createSolid,
} from "@/lib/mesh/primitives";
import type { Face, Model, Part, Vector } from "@/lib/mesh/types";
import { PAINTS } from "./paints";

/** A cross-section of a body: its x, the height of its center, its half-width and half-height. */
type Section = readonly [x: number, z: number, halfWidth: number, halfHeight: number];

function createBody(
  sections: Section[],
  y: number,
  getColor: (ringIndex: number, sideIndex: number) => string
): Part {
  return createSolid(
    ...createLoft(
      sections.map(([x, z, halfWidth, halfHeight]) =>
        createRing([x, y, z], [0, halfWidth, halfHeight])
      ),
      getColor
    )
  );
}

/** A wing between two chords, each given by its leading edge and its length. */
function createWing(
  chords: (readonly [leadingEdge: Vector, length: number])[],
  color: string
): Part {
  const rings = chords.map(([[x, y, z], length]): Vector[] => [
    [x, y, z],
    [x - length * 0.3, y, z + 3.4],
    [x - length, y, z],
    [x - length * 0.3, y, z - 1.6],
  ]);
  return createSolid(...createLoft(rings, color));
}

/** A propeller, as the translucent disc that it sweeps. */
export function createPropeller([x, y, z]: Vector, radius: number): Face[] {
  const blades: Vector[] = [
    [x, y - radius * 0.5, z - radius * 0.85],
    [x, y + radius * 0.5, z + radius * 0.85],
  ];
  return [
    createSheet(createRing([x, y, z], [0, radius, radius], 12), "#c8d3df40"),
    createLines(blades, PAINTS.black, 2),
    createDots([[x, y, z]], PAINTS.charcoal, 5),
  ];
}

/** Sides 0 to 2 of a ring are its upper half, and sides 4 to 6 its lower half. */
function createLivery(stripeColor: string, cockpitRingIndex: number) {
  return (ringIndex: number, sideIndex: number): string => {
    if (sideIndex <= 2) {
      return ringIndex === cockpitRingIndex ? "#1d3550" : PAINTS.white;
    }
    return sideIndex === 3 || sideIndex === 7 ? stripeColor : PAINTS.white;
  };
}

export function createSeaplane(): Model {
  const createSide = (side: number): Part[] => [
    createBody(
      [
        [-52, 8, 1, 1],
        [0, 5, 8, 7],
        [72, 6, 8, 7],
        [102, 11, 2, 2],
      ],
      side * 32,
      () => PAINTS.steel
    ),
    createSolid(
      createLines(
        [
          [62, side * 32, 12],
          [58, side * 12, 35],
          [10, side * 32, 12],
          [14, side * 12, 35],
          [10, side * 32, 12],
          [58, side * 12, 35],
        ],
        PAINTS.charcoal,
        1.8
      )
    ),
    createSolid(
      createLines(
        [
          [36, side * 15, 38],
          [34, side * 78, 69],
        ],
        PAINTS.steel,
        1.8
      )
    ),
    {
      ...createWing(
        [
          [[-94, side * 4, 60], 26],
          [[-102, side * 46, 60], 16],
        ],
        PAINTS.yellow
      ),
      sortPoint: [-107, side * 20, 60],
    },
    createWing(
      [
        [[54, 0, 71], 48],
        [[44, side * 135, 74], 36],
      ],
      PAINTS.yellow
    ),
  ];
  return {
    parts: [
      createBody(
        [
          [-120, 58, 2, 3],
          [-20, 53, 13, 16],
          [20, 52, 15, 19],
          [50, 52, 15, 19],
          [68, 48, 14, 14],
          [102, 48, 11, 11],
        ],
        0,
        (ringIndex, sideIndex) =>
          createLivery(PAINTS.red, ringIndex === 2 ? 2 : 3)(ringIndex, sideIndex)
      ),
      createSolid(
        createSheet(
          [
            [-78, 0, 63],
            [-104, 0, 102],
            [-118, 0, 102],
            [-118, 0, 61],
          ],
          PAINTS.red
        )
      ),
      createSolid(...createPropeller([105, 0, 48], 26)),
      ...createOnBothSides(createSide),
    ],
    deckHeight: 60,
    footprint: { x: [-50, 100], y: [-40, 40] },
  };
}

/** A wing-in-ground craft: a boat hull with short, deep wings, tip floats and a high tail. */
export function createWigCraft(): Model {
  const createSide = (side: number): Part[] => [
    createWing(
      [
        [[52, side * 16, 30], 118],
        [[34, side * 88, 15], 58],
      ],
      PAINTS.white
    ),
    createBody(
      [
        [-32, 13, 1, 1],
        [-14, 11, 5, 6],
        [30, 11, 5, 6],
        [50, 14, 1, 1],
      ],
      side * 93,
      () => PAINTS.blue
    ),
    createSolid(
      createSheet(
        [
          [20, side * 93, 17],
          [-2, side * 96, 39],
          [-16, side * 96, 39],
          [-18, side * 93, 17],
        ],
        PAINTS.blue
      )
    ),
  ];
  return {
    parts: [
      createBody(
        [
          [-134, 45, 2, 3],
          [-60, 31, 14, 16],
          [10, 28, 18, 22],
          [70, 28, 18, 22],
          [98, 24, 15, 15],
          [122, 21, 8, 8],
          [135, 21, 1, 1],
        ],
        0,
        createLivery(PAINTS.blue, 3)
      ),
      createSolid(
        createSheet(
          [
            [-78, 0, 47],
            [-110, 0, 88],
            [-132, 0, 88],
            [-126, 0, 48],
          ],
          PAINTS.blue
        )
      ),
      createWing(
        [
          [[-112, -52, 90], 20],
          [[-102, 0, 90], 34],
          [[-112, 52, 90], 20],
        ],
        PAINTS.white
      ),
      createBlock({ x: [-16, 2], z: [49, 60], halfWidth: 2, foreRake: 4, color: PAINTS.white }),
      createBody(
        [
          [-26, 66, 3, 3],
          [-16, 66, 7, 7],
          [8, 66, 7, 7],
          [14, 66, 3, 3],
        ],
        0,
        () => PAINTS.blue
      ),
      createSolid(...createPropeller([-28, 0, 66], 17)),
      ...createOnBothSides(createSide),
    ],
    deckHeight: 44,
    footprint: { x: [-70, 110], y: [-90, 90] },
  };
}
