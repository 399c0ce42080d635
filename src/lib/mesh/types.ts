/** Drawing units: x forward, y to starboard, z up from the waterline. */
export type Vector = readonly [x: number, y: number, z: number];

export type Range = readonly [minimum: number, maximum: number];

/** "window" is glass by day and lit at dusk. "glow" is never shaded. */
export type Material = "paint" | "window" | "glow";

export interface Face {
  /** A filled polygon, a line for each pair of points, or a dot for each point. */
  kind: "polygon" | "lines" | "dots";
  points: readonly Vector[];
  /** "#rrggbb" or "#rrggbbaa". */
  color: string;
  /** A unit vector. Lines and dots without one are drawn from every bearing. */
  normal?: Vector;
  isDoubleSided?: boolean;
  strokeWidth?: number;
  material?: Material;
}

/** Faces that are drawn in order. Back faces are culled, so a part has to be roughly convex. */
export interface Part {
  /** Rigging is drawn first. What stands in a hull is drawn after her deck and before her shell. */
  layer: "rigging" | "deck" | "solid" | "shell";
  faces: readonly Face[];
  /** Replaces the bounding box in depth sorting, for a part that reaches out of a hull. */
  sortPoint?: Vector;
}

export interface Bounds {
  x: Range;
  y: Range;
  z: Range;
}

export interface Model {
  parts: readonly Part[];
  /** The height at which a mast starts where no part stands under it. */
  deckHeight: number;
  /** The outline on the water, which sizes the reflection. */
  footprint: Pick<Bounds, "x" | "y">;
  /** Where the forestay and the backstay end, on a vessel with stayed masts. */
  stayPoints?: readonly [bow: Vector, stern: Vector];
}
