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
  /** For a pair that flashes alternately: the second of each two-second cycle that it is lit in. */
  alternatePhase?: 0 | 1;
}

export interface Shape extends Position {
  kind: ShapeKind;
}

/** An object that is drawn with the hull once the vessel is revealed. */
export type Scenery = "anchor-cable" | "rocks" | "towline" | "searchlight" | "deck-lights";

/** The tug or the tow that is drawn with the hull once the vessel is revealed. */
export interface Companion {
  configurationId: string;
  placement: "tow-astern" | "tow-ahead" | "tow-alongside" | "tug-astern" | "tug-alongside";
}

/** One vessel's own lights and shapes, without those of her tow. */
export interface Configuration {
  id: string;
  /** The paragraph that prescribes the display, such as "23(a)" or "Annex II 3". */
  citation: string;
  hullId: string;
  lights: readonly Light[];
  shapes: readonly Shape[];
  scenery?: readonly Scenery[];
  companion?: Companion;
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

export interface Size {
  width: number;
  height: number;
}
