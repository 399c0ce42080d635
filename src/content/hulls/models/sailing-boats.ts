import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import {
  createLines,
  createOnBothSides,
  createRigging,
  createSheet,
  createSolid,
} from "@/lib/mesh/primitives";
import type { Face, Model, Part, Vector } from "@/lib/mesh/types";
import { addVectors, interpolateVectors } from "@/lib/mesh/vector";
import { createGuardrails, createSailor } from "./fittings";
import { PAINTS } from "./paints";

const SAIL_COLOR = "#fbf7ec";
/** The share of the greatest belly at each seam, from the luff to the leech. */
const SAIL_BELLY = [0, 0.8, 1, 0.7, 0];

/** A sail in panels that meet at `head`, bellied to port. */
function createSail(tack: Vector, clew: Vector, head: Vector, bandColor: string): Part {
  const getSailPoint = (seamIndex: number, heightFraction: number): Vector => {
    const foot = interpolateVectors(tack, clew, seamIndex / (SAIL_BELLY.length - 1));
    const belly = (SAIL_BELLY[seamIndex] ?? 0) * 9 * (1 - heightFraction);
    const roach = seamIndex * 1.9 * Math.sin(heightFraction * Math.PI);
    return addVectors(interpolateVectors(foot, head, heightFraction), [
      -roach,
      -belly - roach * 0.7,
      0,
    ]);
  };
  const createPanel = (seamIndex: number, heights: number[], color: string): Face =>
    createSheet(
      [
        ...heights.map((height) => getSailPoint(seamIndex, height)),
        ...heights.map((height) => getSailPoint(seamIndex + 1, height)).reverse(),
      ],
      color
    );
  const seamIndices = [...SAIL_BELLY.keys()].slice(0, -1);
  return createSolid(
    ...seamIndices.map((seamIndex) =>
      createPanel(seamIndex, [0, 0.2, 0.4, 0.6, 0.8, 1], SAIL_COLOR)
    ),
    ...seamIndices.map((seamIndex) => ({
      ...createPanel(seamIndex, [0.14, 0.2], bandColor),
      normal: createPanel(seamIndex, [0, 1], bandColor).normal,
    }))
  );
}

const YACHT_LINES: HullLines = {
  x: [-114, 114],
  halfBreadth: 32,
  sheer: [17, 17, 23],
  overhang: [14, 22],
  endBreadths: [0.72, 0],
  shoulder: 0.4,
  color: PAINTS.white,
  bootTop: { height: 3.4, color: PAINTS.navy },
  sheerStrake: { depth: 2, color: PAINTS.navy },
  deckColor: PAINTS.teak,
};

function createSloop(foresail: Part): Model {
  const masthead: Vector = [19, 0, 204];
  const shrouds = createOnBothSides((side): Vector[] => [
    masthead,
    [17, side * 17, 122],
    [17, side * 17, 122],
    [15, side * 30, 17],
    [19, 0, 120],
    [17, side * 17, 122],
  ]);
  return createHullModel(YACHT_LINES, [
    createBlock({
      x: [-42, 58],
      z: [17, 30],
      halfWidth: 19,
      foreRake: 24,
      aftRake: 2,
      sideRake: 3,
      chamfer: 7,
      color: PAINTS.white,
      windowRows: [24.5],
    }),
    createBlock({
      x: [-54, -43],
      z: [17, 38],
      halfWidth: 18,
      foreRake: 3,
      sideRake: 3,
      color: PAINTS.navy,
    }),
    createSolid(createLines([[19, 0, 30], masthead], PAINTS.gray, 2.8)),
    createSail([17, 0, 46], [-72, -30, 48], [17, 0, 186], PAINTS.blue),
    createSolid(
      createLines(
        [
          [17, 0, 44],
          [-75, -31, 46],
        ],
        PAINTS.steel,
        2.6
      )
    ),
    foresail,
    createRigging(
      createLines([masthead, [112, 0, 23], masthead, [-112, 0, 17], ...shrouds], PAINTS.wire, 0.7)
    ),
    ...createGuardrails(YACHT_LINES, [0, 1], 10),
  ]);
}

export function createYacht(): Model {
  return createSloop(createSail([108, 0, 31], [30, -29, 38], [31, 0, 180], PAINTS.blue));
}

/** The foresail is furled, which leaves room for the cone. */
export function createMotorSailer(): Model {
  return createSloop(
    createRigging(
      createLines(
        [
          [109, 0, 29],
          [27, 0, 188],
        ],
        SAIL_COLOR,
        2.6
      )
    )
  );
}

export function createDinghy(): Model {
  const lines: HullLines = {
    ...YACHT_LINES,
    x: [-88, 88],
    halfBreadth: 30,
    sheer: [16, 16, 22],
    overhang: [2, 9],
    endBreadths: [0.8, 0],
    color: PAINTS.red,
    bootTop: undefined,
    sheerStrake: { depth: 3, color: PAINTS.white },
    deckColor: PAINTS.cream,
    bulwarkHeight: 7,
  };
  return createHullModel(lines, [
    createSolid(
      createLines(
        [
          [42, 0, 10],
          [42, 0, 196],
        ],
        PAINTS.gray,
        2.6
      )
    ),
    {
      ...createSail([40, 0, 50], [-58, -44, 54], [40, 0, 193], PAINTS.red),
      sortPoint: [-20, -22, 50],
    },
    {
      ...createSolid(
        createLines(
          [
            [40, 0, 48],
            [-61, -45, 52],
          ],
          PAINTS.steel,
          2.6
        )
      ),
      sortPoint: [-20, -20, 50],
    },
    createSailor([-44, 14, 13], PAINTS.yellow, [
      [-31, 1, 57],
      [-64, 4, 25],
    ]),
    createSolid(
      createLines(
        [
          [-88, 0, 22],
          [-64, 4, 25],
        ],
        PAINTS.wood,
        2.2
      )
    ),
    createSolid(
      createSheet(
        [
          [-88, 0, 23],
          [-96, 0, 20],
          [-101, 0, 0],
          [-88, 0, 0],
        ],
        PAINTS.wood
      )
    ),
  ]);
}
