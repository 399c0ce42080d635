import { resizeHull } from "./resize-hull";
import type { Hull } from "./types";

export const WORKBOAT: Hull = {
  id: "workboat",
  modelId: "workboat",
  length: 30,
  breadth: 7.5,
  deckHeight: 2,
  scale: { x: 9.5, y: 11, z: 11 },
  foremast: { x: 3.2, z: 13.5 },
  signal: { x: 3.2, z: 9.7 },
  stackSpacing: 2.4,
  shapeHeight: 14.6,
  sidelight: { x: -1.2, y: 3.2, z: 5.6 },
  stern: { x: -14.6, z: 3.3 },
  anchor: { x: 13, z: 5.6 },
};

export const PILOT_SHIP: Hull = {
  ...resizeHull(WORKBOAT, "pilot-ship", 56),
  modelId: "pilot-ship",
  neutralModelId: "workboat",
  signal: { x: 6, z: 23 },
  anchor: { x: 24.3, z: 13.6 },
};

export const PILOT_BOAT: Hull = {
  id: "pilot-boat",
  modelId: "pilot-boat",
  neutralModelId: "workboat",
  length: 18,
  breadth: 5.2,
  deckHeight: 1.4,
  scale: { x: 14.5, y: 14, z: 15 },
  signal: { x: 0.8, z: 8.2 },
  stackSpacing: 1.8,
  shapeHeight: 9,
  sidelight: { x: -1.9, y: 2.1, z: 4.1 },
  stern: { x: -8.7, z: 2.3 },
  anchor: { x: 7.8, z: 3.9 },
};

export const TUG: Hull = {
  id: "tug",
  modelId: "tug",
  neutralModelId: "workboat",
  length: 28,
  breadth: 9,
  deckHeight: 1.5,
  scale: { x: 6.4, y: 7.6, z: 10.5 },
  foremast: { x: 3, z: 12 },
  signal: { x: 3, z: 8.3 },
  stackSpacing: 2.2,
  shapeHeight: 13.4,
  sidelight: { x: -1.6, y: 3.7, z: 5.2 },
  stern: { x: -13.4, z: 2.7 },
};

export const LARGE_TUG: Hull = {
  id: "large-tug",
  modelId: "tug",
  neutralModelId: "workboat",
  length: 60,
  breadth: 14,
  deckHeight: 3,
  scale: { x: 3.5, y: 5, z: 6 },
  foremast: { x: 16, z: 20 },
  mainmast: { x: -14.5, z: 27 },
  signal: { x: 16, z: 13.8 },
  stackSpacing: 3.3,
  shapeHeight: 23.5,
  sidelight: { x: 7.5, y: 6, z: 9.6 },
  stern: { x: -29, z: 4.8 },
};

export const BARGE: Hull = {
  id: "barge",
  modelId: "barge",
  length: 50,
  breadth: 12,
  deckHeight: 2,
  scale: { x: 4.6, y: 6.5, z: 8 },
  signal: { x: 20.5, z: 9 },
  stackSpacing: 3,
  shapeHeight: 13,
  sidelight: { x: 22, y: 5.4, z: 4.6 },
  stern: { x: -24.4, z: 4.6 },
};

export const TRAWLER: Hull = {
  id: "trawler",
  modelId: "trawler",
  neutralModelId: "workboat",
  length: 26,
  breadth: 7.4,
  deckHeight: 2,
  scale: { x: 10.5, y: 11, z: 11 },
  signal: { x: 4.4, z: 14.6 },
  stackSpacing: 2.4,
  shapeHeight: 13.4,
  sidelight: { x: 0.6, y: 3.1, z: 5.5 },
  stern: { x: -12.7, z: 3.3 },
};

export const LARGE_TRAWLER: Hull = {
  id: "large-trawler",
  modelId: "trawler",
  neutralModelId: "workboat",
  length: 60,
  breadth: 12,
  deckHeight: 3.3,
  scale: { x: 5, y: 6.8, z: 7 },
  foremast: { x: 2, z: 28.5 },
  signal: { x: 18, z: 19 },
  stackSpacing: 3.7,
  shapeHeight: 20,
  sidelight: { x: -4, y: 5.2, z: 8.8 },
  stern: { x: -29.4, z: 5.2 },
};

export const FISHING_BOAT: Hull = {
  id: "fishing-boat",
  modelId: "fishing-boat",
  neutralModelId: "workboat",
  length: 21,
  breadth: 6.4,
  deckHeight: 1.6,
  scale: { x: 12.5, y: 12.5, z: 11.5 },
  signal: { x: 3.2, z: 13.8 },
  stackSpacing: 2.2,
  shapeHeight: 13.4,
  sidelight: { x: -3.6, y: 2.6, z: 5 },
  stern: { x: -10.2, z: 3.2 },
};

export const LOG_RAFT: Hull = {
  id: "log-raft",
  modelId: "log-raft",
  length: 80,
  breadth: 14,
  deckHeight: 0.8,
  scale: { x: 3.6, y: 5, z: 8 },
  signal: { x: -38, z: 4 },
  stackSpacing: 3,
  shapeHeight: 11,
  sidelight: { x: 38, y: 7, z: 4 },
  stern: { x: -38, z: 4 },
};

export const LONG_LOG_RAFT = resizeHull(LOG_RAFT, "long-log-raft", 150);
export const WIDE_LOG_RAFT: Hull = { ...LOG_RAFT, id: "wide-log-raft", breadth: 30 };
export const DRACONE: Hull = { ...LOG_RAFT, id: "dracone", modelId: "dracone", breadth: 8 };
