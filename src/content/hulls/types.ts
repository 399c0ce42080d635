import type { Position } from "@/lib/colregs/types";

/** A point on the centerline, in meters. */
export interface Station {
  x: number;
  z: number;
}

export type ModelId =
  | "barge"
  | "cargo-ship"
  | "composite-unit"
  | "dinghy"
  | "dive-boat"
  | "dracone"
  | "dredger"
  | "fishing-boat"
  | "hovercraft"
  | "log-raft"
  | "minehunter"
  | "motor-boat"
  | "motor-sailer"
  | "open-boat"
  | "pilot-boat"
  | "pilot-ship"
  | "rowing-boat"
  | "seaplane"
  | "tanker"
  | "trawler"
  | "tug"
  | "wig-craft"
  | "workboat"
  | "yacht";

/** The dimensions of a hull and the places where she carries lights, in meters. */
export interface Hull {
  id: string;
  modelId: ModelId;
  /** The model shown by day before the answer, where `modelId` would give the answer away. */
  neutralModelId?: ModelId;
  length: number;
  breadth: number;
  /** The height of the uppermost continuous deck above the waterline. */
  deckHeight: number;
  /** Drawing units per meter on each axis. The differences are the exaggeration. */
  scale: Position;
  /** The lowest position of the forward masthead light. */
  foremast?: Station;
  /** The lowest position of the after masthead light. */
  mainmast?: Station;
  /** The lowest light of a stack of all-round lights. */
  signal: Station;
  /** The distance between the lights of a stack. */
  stackSpacing: number;
  /** The height of the middle of a stack of shapes. */
  shapeHeight: number;
  /** The starboard sidelight. The port one mirrors it. */
  sidelight: Position;
  /** The sternlight, and the after anchor light. */
  stern: Station;
  /** The forward anchor light. */
  anchor?: Station;
}
