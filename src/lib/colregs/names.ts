import type { Light, ShapeKind } from "./types";

export const SHAPE_NAMES: Readonly<Record<ShapeKind, string>> = {
  ball: "ball",
  "cone-up": "cone pointing up",
  "cone-down": "cone pointing down",
  cylinder: "cylinder",
  diamond: "diamond",
  "flag-a": "white and blue flag",
};

/** Returns the color, such as "red" or "flashing yellow". */
export function getLightAppearance({
  color,
  isFlashing,
}: Pick<Light, "color" | "isFlashing">): string {
  return isFlashing ? `flashing ${color}` : color;
}
