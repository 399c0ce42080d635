import { createBlock } from "@/lib/mesh/block";
import { createHullModel, type HullLines } from "@/lib/mesh/hull-body";
import { createOnBothSides } from "@/lib/mesh/primitives";
import type { Model, Part } from "@/lib/mesh/types";
import {
  createDrum,
  createFunnel,
  createGuardrails,
  createLifeboats,
  createRadar,
  createRoof,
} from "./fittings";
import { PAINTS } from "./paints";

export const WORKBOAT_LINES: HullLines = {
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
