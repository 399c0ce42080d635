import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import {
  createLines,
  createOnBothSides,
  createPolyline,
  createRail,
  createSheet,
  createSolid,
  getSteps,
} from "@/lib/mesh/primitives";
import type { Model, Part, Range, Vector } from "@/lib/mesh/types";
import { createCrane, createFunnel, createLifeboats, createRadar, createRoof } from "./fittings";
import { PAINTS } from "./paints";

const SHIP_LINES: HullLines = {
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

/** A tug with a raised wheelhouse, locked into the notch in the stern of a barge. */
export function createCompositeUnit(): Model {
  const barge = createHullModel(
    {
      ...SHIP_LINES,
      x: [-68, 153],
      sheer: [25, 24, 30],
      overhang: [0, 18],
      endBreadths: [1, 0.25],
      shoulder: 0.72,
      color: PAINTS.charcoal,
      bootTop: { height: 6, color: PAINTS.oxide },
      sheerStrake: { depth: 1.6, color: PAINTS.yellow },
    },
    [-58, -18, 22, 62].map((x) =>
      createBlock({
        x: [x, x + 36],
        z: [22, 35],
        halfWidth: 31,
        sideRake: 7,
        foreRake: 2,
        aftRake: 2,
        color: PAINTS.teal,
        ribPitch: 9,
      })
    )
  );
  const tug = createHullModel(
    {
      ...SHIP_LINES,
      x: [-153, -68],
      halfBreadth: 31,
      sheer: [17, 16, 27],
      overhang: [6, 2],
      endBreadths: [0.7, 0.55],
      color: PAINTS.red,
      bootTop: { height: 3, color: PAINTS.black },
    },
    [
      createBlock({
        x: [-126, -76],
        z: [14, 38],
        halfWidth: 22,
        color: PAINTS.white,
        windowRows: [31],
      }),
      createBlock({
        x: [-102, -82],
        z: [38, 65],
        halfWidth: 10,
        color: PAINTS.white,
        windowRows: [51],
      }),
      createBlock({ x: [-112, -76], z: [65, 67], halfWidth: 40, color: PAINTS.steel }),
      createBlock({
        x: [-105, -78],
        z: [67, 81],
        halfWidth: 20,
        foreRake: -2,
        chamfer: 5,
        color: PAINTS.white,
        glazing: [72, 78.5],
      }),
      createRoof([-107, -73], 81, 22, PAINTS.red),
      ...createOnBothSides((side) => createFunnel([-125, -113], [38, 60], PAINTS.red, side * 14)),
    ]
  );
  return {
    ...barge,
    parts: [...tug.parts, ...barge.parts],
    deckHeight: 16,
    footprint: { x: [-147, 135], y: barge.footprint.y },
  };
}

/** A hopper dredger, with a suction pipe along each side and a grab crane forward. */
export function createDredger(): Model {
  const lines: HullLines = {
    ...SHIP_LINES,
    x: [-148, 148],
    halfBreadth: 43,
    sheer: [24, 20, 32],
    shoulder: 0.72,
    overhang: [8, 12],
    color: PAINTS.green,
    bootTop: { height: 4, color: PAINTS.oxide },
  };
  const createSuctionPipe = (side: number): Part => {
    const y = side * 46;
    const davits = [-46, 22].flatMap((x): Vector[] => [
      [x, side * 39, 20],
      [x, y, 46],
      [x + 9, side * 39, 20],
      [x, y, 46],
    ]);
    return {
      layer: "solid",
      sortPoint: [0, y, 0],
      faces: [
        createLines(davits, PAINTS.yellow, 2.4),
        createLines(
          [
            [-46, y, 46],
            [-46, y, 9],
            [22, y, 46],
            [22, y, 19],
          ],
          PAINTS.black,
          0.8
        ),
        createPolyline(
          [
            [62, side * 42, 22],
            [54, y, 22],
            [-8, y, 16],
            [-66, y, 4],
          ],
          PAINTS.orange,
          5.4
        ),
        createSheet(
          [
            [-62, y, 9],
            [-78, y, 7],
            [-84, y, 0],
            [-62, y, 0],
          ],
          PAINTS.charcoal
        ),
      ],
    };
  };
  return createHullModel(lines, [
    createBlock({
      x: [-128, -80],
      z: [18, 54],
      halfWidth: 29,
      color: PAINTS.cream,
      windowRows: [34, 45],
    }),
    createBlock({
      x: [-120, -84],
      z: [54, 67],
      halfWidth: 36,
      foreRake: -2,
      color: PAINTS.cream,
      glazing: [59, 64.5],
    }),
    createRoof([-122, -79], 67, 37, PAINTS.cream),
    ...createOnBothSides((side) =>
      createBlock({ x: [-120, -110], y: side * 33, z: [43, 54], halfWidth: 4, color: PAINTS.black })
    ),
    createFunnel([-143, -129], [18, 70], PAINTS.yellow),
    createBlock({ x: [-70, 70], z: [18, 29], halfWidth: 29, color: PAINTS.charcoal, ribPitch: 10 }),
    ...[-66, 16].map((x) =>
      createBlock({
        x: [x, x + 52],
        z: [29, 41],
        halfWidth: 26,
        sideRake: 22,
        foreRake: 20,
        aftRake: 20,
        color: "#c9a86a",
      })
    ),
    createBlock({
      x: [76, 96],
      z: [18, 43],
      halfWidth: 14,
      color: PAINTS.yellow,
      glazing: [34, 40],
    }),
    createSolid(
      createPolyline(
        [
          [104, 0, 22],
          [110, 0, 44],
          [128, 0, 50],
          [146, 0, 46],
        ],
        PAINTS.orange,
        5
      )
    ),
    ...createOnBothSides(createSuctionPipe),
  ]);
}
