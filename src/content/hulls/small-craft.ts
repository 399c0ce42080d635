import { resizeHull } from "./resize-hull";
import type { Hull } from "./types";

export const YACHT: Hull = {
  id: "yacht",
  modelId: "yacht",
  length: 12,
  breadth: 3.8,
  deckHeight: 1.3,
  scale: { x: 19, y: 17, z: 13.5 },
  foremast: { x: 1, z: 9.5 },
  signal: { x: 1, z: 14.4 },
  stackSpacing: 1.8,
  shapeHeight: 6.7,
  sidelight: { x: 4.9, y: 0.85, z: 2.4 },
  stern: { x: -5.8, z: 2.4 },
};

export const MOTOR_SAILER: Hull = { ...YACHT, id: "motor-sailer", modelId: "motor-sailer" };

export const MOTOR_BOAT: Hull = {
  id: "motor-boat",
  modelId: "motor-boat",
  length: 15,
  breadth: 4.4,
  deckHeight: 1.4,
  scale: { x: 17, y: 16, z: 17 },
  foremast: { x: 0.4, z: 7 },
  signal: { x: 0.4, z: 7 },
  stackSpacing: 1.5,
  shapeHeight: 7,
  sidelight: { x: -1.7, y: 1.8, z: 3.7 },
  stern: { x: -7.3, z: 2.1 },
};

export const SMALL_MOTOR_BOAT = resizeHull(MOTOR_BOAT, "small-motor-boat", 10);

export const DIVE_BOAT: Hull = {
  id: "dive-boat",
  modelId: "dive-boat",
  neutralModelId: "motor-boat",
  length: 11,
  breadth: 3.6,
  deckHeight: 0.9,
  scale: { x: 22, y: 19, z: 21 },
  signal: { x: 1.4, z: 5.2 },
  stackSpacing: 1.3,
  shapeHeight: 6.8,
  sidelight: { x: 0, y: 1.5, z: 2.8 },
  stern: { x: -5.3, z: 1.5 },
};

export const OPEN_BOAT: Hull = {
  id: "open-boat",
  modelId: "open-boat",
  length: 5,
  breadth: 1.9,
  deckHeight: 0.5,
  scale: { x: 42, y: 36, z: 42 },
  signal: { x: -1.7, z: 2.2 },
  stackSpacing: 1,
  shapeHeight: 2,
  sidelight: { x: 1.8, y: 0.5, z: 0.8 },
  stern: { x: -2.4, z: 0.8 },
};

/** The signal is the lantern in the helm's hand. */
export const DINGHY: Hull = {
  id: "dinghy",
  modelId: "dinghy",
  length: 4.2,
  breadth: 1.6,
  deckHeight: 0.45,
  scale: { x: 42, y: 38, z: 40 },
  signal: { x: -0.75, z: 1.55 },
  stackSpacing: 1,
  shapeHeight: 2,
  sidelight: { x: 1.6, y: 0.4, z: 0.7 },
  stern: { x: -2, z: 0.7 },
};

export const ROWING_BOAT: Hull = {
  id: "rowing-boat",
  modelId: "rowing-boat",
  length: 4.5,
  breadth: 1.5,
  deckHeight: 0.5,
  scale: { x: 46, y: 42, z: 42 },
  signal: { x: -1.5, z: 1.6 },
  stackSpacing: 1,
  shapeHeight: 2,
  sidelight: { x: 1.5, y: 0.45, z: 0.95 },
  stern: { x: -2.15, z: 0.95 },
};

export const WIG_CRAFT: Hull = {
  id: "wig-craft",
  modelId: "wig-craft",
  length: 18,
  breadth: 13,
  deckHeight: 2.2,
  scale: { x: 15, y: 15, z: 15 },
  foremast: { x: 3, z: 8 },
  signal: { x: 3, z: 5.6 },
  stackSpacing: 1.6,
  shapeHeight: 6,
  sidelight: { x: -0.6, y: 6.4, z: 2.6 },
  stern: { x: -8.9, z: 3.1 },
};

export const SEAPLANE: Hull = {
  id: "seaplane",
  modelId: "seaplane",
  length: 12,
  breadth: 15,
  deckHeight: 3,
  scale: { x: 20, y: 18, z: 20 },
  foremast: { x: 2, z: 5.6 },
  signal: { x: 2, z: 5 },
  stackSpacing: 1.2,
  shapeHeight: 5,
  sidelight: { x: 1, y: 7.5, z: 3.7 },
  stern: { x: -6, z: 3.2 },
};
