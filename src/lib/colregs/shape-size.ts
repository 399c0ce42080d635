import type { ShapeKind } from "./types";

/** The drawn diameter of a shape in drawing units, enlarged to read on a phone. */
export const SHAPE_DIAMETER_UNITS = 19;

/** Height over diameter, from Annex I 6(a). Flag A is sized to match. */
export const SHAPE_HEIGHT_RATIOS: Readonly<Record<ShapeKind, number>> = {
  ball: 1,
  "cone-up": 1,
  "cone-down": 1,
  cylinder: 2,
  diamond: 2,
  "flag-a": 1.8,
};
