import type { Light, LightArc, ShapeKind } from "./types";

export const SHAPE_NAMES: Readonly<Record<ShapeKind, string>> = {
  ball: "ball",
  "cone-up": "cone pointing up",
  "cone-down": "cone pointing down",
  cylinder: "cylinder",
  diamond: "diamond",
  "flag-a": "white and blue flag",
};

const LIGHT_NAMES: Readonly<Record<LightArc, string>> = {
  masthead: "masthead light",
  port: "port sidelight",
  starboard: "starboard sidelight",
  stern: "{sternlight}",
  "all-round": "{allRound} light",
};

/** Returns the Rule 21 name, as a template with term placeholders. */
export function getLightName({ arc, color }: Pick<Light, "arc" | "color">): string {
  return arc === "stern" && color === "yellow" ? "towing light" : LIGHT_NAMES[arc];
}

/** Returns the color, such as "red" or "flashing yellow". */
export function getLightAppearance({
  color,
  isFlashing,
}: Pick<Light, "color" | "isFlashing">): string {
  return isFlashing ? `flashing ${color}` : color;
}
