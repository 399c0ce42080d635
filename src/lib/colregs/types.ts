export type LightColor = "white" | "red" | "green" | "yellow";

/** The towing light has the "stern" arc and the color "yellow". */
export type LightArc = "masthead" | "port" | "starboard" | "stern" | "all-round";

export type ShapeKind = "ball" | "cone-up" | "cone-down" | "cylinder" | "diamond" | "flag-a";

/** Meters from amidships at the waterline: x forward, y to starboard, z up. */
export interface Position {
  x: number;
  y: number;
  z: number;
}

export interface Light extends Position {
  color: LightColor;
  arc: LightArc;
  isFlashing: boolean;
}

export interface Shape extends Position {
  kind: ShapeKind;
}

/** One vessel's own lights and shapes, without those of her tow. */
export interface Configuration {
  id: string;
  /** The paragraph that prescribes the display, such as "23(a)" or "Annex II 3". */
  citation: string;
  hullId: string;
  lights: readonly Light[];
  shapes: readonly Shape[];
}

export type TimeOfDay = "night" | "day";

/** A vessel as one observer sees her. */
export interface VesselScene {
  kind: "vessel";
  configurationId: string;
  timeOfDay: TimeOfDay;
  /** The observer's bearing from the vessel's bow, clockwise, in [0, 360). */
  bearingDegrees: number;
  /** When true, only the all-round lights show until the vessel is revealed. */
  isSignalOnly?: boolean;
}

/** One light's arc on a plan of a vessel. */
export interface ArcScene {
  kind: "arc";
  arc: LightArc;
  color: LightColor;
  /** The property that the question asks for, which the diagram withholds until revealed. */
  hiddenProperty: "name" | "color" | "angle";
}

export type Scene = VesselScene | ArcScene;
