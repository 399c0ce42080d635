import type { Hull } from "@/content/hulls/types";
import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import {
  createDots,
  createLines,
  createLoft,
  createOnBothSides,
  createRing,
  createSolid,
  getSteps,
} from "@/lib/mesh/primitives";
import type { Model, Part, Vector } from "@/lib/mesh/types";
import {
  createCrane,
  createDrum,
  createFunnel,
  createGuardrails,
  createLifeboats,
  createRadar,
  createRadome,
  createRoof,
} from "./fittings";
import { PAINTS } from "./paints";

const WORKBOAT_LINES: HullLines = {
  x: [-142, 142],
  halfBreadth: 41,
  sheer: [25, 23, 44],
  overhang: [7, 24],
  endBreadths: [0.84, 0],
  shoulder: 0.52,
  color: PAINTS.navy,
  bootTop: { height: 5, color: PAINTS.red },
  sheerStrake: { depth: 3, color: PAINTS.white },
  deckColor: PAINTS.deck,
  bulwarkHeight: 3,
};

const PILOT_LABEL = { text: "PILOT", color: PAINTS.black };

function createWorkboatWheelhouse(color: string): Part[] {
  return [
    createBlock({
      x: [-16, 50],
      z: [48, 66],
      halfWidth: 33,
      foreRake: -4,
      chamfer: 9,
      color,
      glazing: [55, 63],
    }),
    createRoof([-19, 58], 66, 35),
    createRadar(4, 68.4),
  ];
}

export function createWorkboat(): Model {
  return createHullModel(
    WORKBOAT_LINES,
    [
      createBlock({
        x: [-32, 72],
        z: [20, 48],
        halfWidth: 29,
        foreRake: 6,
        chamfer: 10,
        color: PAINTS.white,
        windowRows: [40],
      }),
      ...createWorkboatWheelhouse(PAINTS.white),
      ...createOnBothSides((side) => createFunnel([-46, -33], [20, 60], PAINTS.blue, side * 21)),
      createBlock({
        x: [-116, -84],
        y: -12,
        z: [20, 37],
        halfWidth: 13,
        color: PAINTS.orange,
        ribPitch: 5,
      }),
      createBlock({
        x: [-104, -82],
        y: 17,
        z: [20, 32],
        halfWidth: 10,
        color: PAINTS.teal,
        ribPitch: 5,
      }),
      createDrum([96, 0, 34], 6, 9, PAINTS.charcoal),
      ...createGuardrails(WORKBOAT_LINES, [0, 0.3], 6),
    ],
    true
  );
}

export function createPilotShip(): Model {
  return createHullModel(
    { ...WORKBOAT_LINES, color: PAINTS.black, sheerStrake: { depth: 4, color: PAINTS.yellow } },
    [
      createBlock({
        x: [-62, 72],
        z: [20, 48],
        halfWidth: 29,
        foreRake: 6,
        chamfer: 10,
        color: PAINTS.white,
        label: { ...PILOT_LABEL, z: [32, 44] },
      }),
      ...createWorkboatWheelhouse(PAINTS.orange),
      createFunnel([-50, -26], [48, 72], PAINTS.yellow),
      ...createLifeboats([-112, -76], 26, 28),
      ...createGuardrails(WORKBOAT_LINES, [0, 0.3], 6),
    ],
    true
  );
}

export function createPilotBoat(): Model {
  const lines: HullLines = {
    ...WORKBOAT_LINES,
    x: [-130, 130],
    halfBreadth: 36,
    sheer: [20, 21, 33],
    overhang: [2, 32],
    endBreadths: [0.92, 0],
    shoulder: 0.45,
    color: PAINTS.black,
    sheerStrake: { depth: 4, color: PAINTS.gray },
    bulwarkHeight: undefined,
  };
  return createHullModel(lines, [
    createBlock({
      x: [-52, 44],
      z: [21, 45],
      halfWidth: 27,
      foreRake: 4,
      chamfer: 8,
      color: PAINTS.orange,
      label: { ...PILOT_LABEL, z: [29, 41] },
    }),
    createBlock({
      x: [-46, 38],
      z: [45, 63],
      halfWidth: 27,
      foreRake: -7,
      aftRake: 5,
      chamfer: 8,
      color: PAINTS.orange,
      glazing: [48, 59],
    }),
    createRoof([-45, 50], 63, 30),
    createRadar(-12, 65.4),
    createBlock({
      x: [45, 80],
      z: [22, 32],
      halfWidth: 15,
      foreRake: 10,
      chamfer: 5,
      color: PAINTS.white,
    }),
    ...createGuardrails(lines, [0, 0.25], 11),
    ...createGuardrails(lines, [0.7, 1], 11),
  ]);
}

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

export function createDiveBoat(): Model {
  const lines: HullLines = {
    ...WORKBOAT_LINES,
    x: [-121, 121],
    halfBreadth: 34,
    sheer: [20, 21, 35],
    overhang: [0, 28],
    endBreadths: [0.92, 0],
    color: PAINTS.white,
    bootTop: { height: 4, color: PAINTS.blue },
    sheerStrake: { depth: 5, color: PAINTS.blue },
    deckColor: PAINTS.teak,
  };
  const createCylinders = (side: number): Part => {
    const xs = getSteps([-92, -44], 6);
    return createSolid(
      createLines(
        xs.flatMap((x): Vector[] => [
          [x, side * 22, 18],
          [x, side * 22, 35],
        ]),
        PAINTS.yellow,
        6
      ),
      createDots(
        xs.map((x): Vector => [x, side * 22, 35]),
        PAINTS.yellow,
        6
      ),
      createDots(
        xs.map((x): Vector => [x, side * 22, 39.5]),
        PAINTS.black,
        3
      )
    );
  };
  const ladder = [
    ...createOnBothSides((side): Vector[] => [
      [-129, side * 7, 0],
      [-122, side * 7, 36],
    ]),
    ...getSteps([4, 28], 4).flatMap((z): Vector[] => [
      [-129 + z / 5, -7, z],
      [-129 + z / 5, 7, z],
    ]),
  ];
  return createHullModel(lines, [
    createBlock({
      x: [-6, 62],
      z: [18, 64],
      halfWidth: 25,
      foreRake: 14,
      sideRake: 2,
      chamfer: 7,
      color: PAINTS.white,
      glazing: [44, 59],
    }),
    createRoof([-38, 54], 64, 27, PAINTS.blue),
    ...createOnBothSides((side) => [
      createCylinders(side),
      createSolid(
        createLines(
          [
            [-35, side * 24, 18],
            [-35, side * 24, 64],
          ],
          PAINTS.steel,
          1.8
        )
      ),
    ]),
    createSolid(createLines(ladder, PAINTS.steel, 1.6)),
    ...createGuardrails(lines, [0.7, 1], 10),
  ]);
}
