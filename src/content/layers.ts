import type { Layer } from "./types";

export const LAYERS: readonly Layer[] = [1, 2, 3, 4];

/** Templates with term placeholders. */
export const LAYER_NAMES: Readonly<Record<Layer, string>> = {
  1: "Base lights",
  2: "Status lights",
  3: "{DayShapes}",
  4: "From any bearing",
};
