import { resizeHull } from "./resize-hull";
import type { Hull } from "./types";

export const CARGO_SHIP: Hull = {
  id: "cargo-ship",
  modelId: "cargo-ship",
  length: 90,
  breadth: 14,
  deckHeight: 3.7,
  scale: { x: 3.4, y: 5.8, z: 6.5 },
  foremast: { x: 33, z: 19 },
  mainmast: { x: -24, z: 27.6 },
  signal: { x: -24, z: 16.4 },
  stackSpacing: 3.8,
  shapeHeight: 25.5,
  sidelight: { x: -32, y: 6.8, z: 11 },
  stern: { x: -44, z: 5.6 },
  anchor: { x: 33, z: 12.3 },
};

export const COASTER = resizeHull(CARGO_SHIP, "coaster", 48);
export const LARGE_CARGO_SHIP = resizeHull(CARGO_SHIP, "large-cargo-ship", 140);

export const TANKER: Hull = {
  ...resizeHull(CARGO_SHIP, "tanker", 150),
  modelId: "tanker",
  neutralModelId: "cargo-ship",
};
export const SMALL_TANKER = resizeHull(TANKER, "small-tanker", 48);

export const COMPOSITE_UNIT: Hull = {
  ...CARGO_SHIP,
  id: "composite-unit",
  modelId: "composite-unit",
};
export const SMALL_COMPOSITE_UNIT = resizeHull(COMPOSITE_UNIT, "small-composite-unit", 48);

export const DREDGER: Hull = {
  id: "dredger",
  modelId: "dredger",
  neutralModelId: "workboat",
  length: 45,
  breadth: 10,
  deckHeight: 2.4,
  scale: { x: 6.6, y: 9, z: 8.5 },
  foremast: { x: 15.2, z: 15 },
  mainmast: { x: -13.6, z: 19.6 },
  signal: { x: 1.5, z: 13.6 },
  stackSpacing: 2.7,
  shapeHeight: 21.5,
  sidelight: { x: -17.4, y: 4.05, z: 5.5 },
  stern: { x: -22, z: 4.2 },
};

export const LARGE_DREDGER = resizeHull(DREDGER, "large-dredger", 80);

export const MINEHUNTER: Hull = {
  id: "minehunter",
  modelId: "minehunter",
  neutralModelId: "workboat",
  length: 46,
  breadth: 9,
  deckHeight: 2.6,
  scale: { x: 6.4, y: 8, z: 9 },
  foremast: { x: 11.8, z: 17 },
  mainmast: { x: -11.6, z: 12 },
  signal: { x: 11.8, z: 14 },
  stackSpacing: 2.6,
  shapeHeight: 16,
  sidelight: { x: 3.6, y: 3.7, z: 6.9 },
  stern: { x: -22.4, z: 3.9 },
  anchor: { x: 20.5, z: 7.2 },
};

export const LARGE_MINEHUNTER: Hull = {
  ...resizeHull(MINEHUNTER, "large-minehunter", 60),
  anchor: { x: 26.7, z: 11.6 },
};

export const HOVERCRAFT: Hull = {
  id: "hovercraft",
  modelId: "hovercraft",
  length: 28,
  breadth: 11,
  deckHeight: 2,
  scale: { x: 9.4, y: 9, z: 11 },
  foremast: { x: 7.2, z: 13.2 },
  signal: { x: 7.2, z: 9.6 },
  stackSpacing: 2.4,
  shapeHeight: 12,
  sidelight: { x: 1.6, y: 4.6, z: 4.9 },
  stern: { x: -13.2, z: 3.3 },
};

export const LARGE_HOVERCRAFT: Hull = {
  ...resizeHull(HOVERCRAFT, "large-hovercraft", 56),
  mainmast: { x: -14, z: 34 },
};
