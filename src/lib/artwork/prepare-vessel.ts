import { getConfiguration } from "@/content/configurations";
import { getHull } from "@/content/hulls";
import { getDrawingPosition, getLightDrawingPosition } from "@/lib/colregs/projection";
import type {
  Companion,
  Configuration,
  Light,
  Position,
  Shape,
  TimeOfDay,
} from "@/lib/colregs/types";
import { isLightWithheld } from "@/lib/colregs/visibility";
import { type PackedMesh, packMesh } from "@/lib/mesh/pack-mesh";
import { placePoint } from "@/lib/mesh/transform";
import {
  createCompanionModel,
  createRevealedModel,
  createUnrevealedModel,
  getCompanionPlacement,
  getLocalPoint,
} from "./vessel-model";

export interface PreparedLight extends Light {
  /** A withheld light fades in with the hull. */
  isWithheld: boolean;
}

/** A tug or tow, which is drawn whole, either behind the vessel or in front of her. */
export interface PreparedCompanion {
  lights: PreparedLight[];
  shapes: Shape[];
  mesh: PackedMesh;
  scale: number;
  /** The bearing of the side of the vessel that the companion lies on. */
  bearingDegrees: number;
}

/** Everything that a frame needs, in drawing units. It depends on neither bearing nor size. */
export interface PreparedVessel {
  lights: PreparedLight[];
  shapes: Shape[];
  /** Null when the vessel is prepared only for the picture before the answer. */
  mesh: PackedMesh | null;
  /** The hull by day before the answer. */
  unrevealedMesh: PackedMesh | null;
  companion: PreparedCompanion | null;
}

export interface PrepareOptions {
  timeOfDay: TimeOfDay;
  isSignalOnly?: boolean;
  /** The states that will be drawn. A mesh is built only if one of them shows it. */
  states: "unrevealed" | "revealed" | "both";
}

const COMPANION_BEARINGS: Readonly<Record<Companion["placement"], number>> = {
  "tow-ahead": 0,
  "tug-alongside": 90,
  "tow-astern": 180,
  "tug-astern": 180,
  "tow-alongside": 270,
};

function prepareCompanion(
  configuration: Configuration,
  companion: Companion,
  timeOfDay: TimeOfDay
): PreparedCompanion {
  const { hullId, lights, shapes } = getConfiguration(companion.configurationId);
  const placement = getCompanionPlacement(configuration, companion);
  const placeItem = <Item extends Position>(item: Item): Item => {
    const [x, y, z] = placePoint(getLocalPoint(getHull(hullId), item), placement);
    return { ...item, x, y, z };
  };
  return {
    lights:
      timeOfDay === "night"
        ? lights.map((light) => ({ ...placeItem(light), isWithheld: false }))
        : [],
    shapes: timeOfDay === "day" ? shapes.map(placeItem) : [],
    mesh: packMesh(createCompanionModel(configuration, companion, timeOfDay)),
    scale: placement.scale,
    bearingDegrees: COMPANION_BEARINGS[companion.placement],
  };
}

export function prepareVessel(
  configuration: Configuration,
  options: PrepareOptions
): PreparedVessel {
  const { timeOfDay, states } = options;
  const isDay = timeOfDay === "day";
  const isRevealable = states !== "unrevealed";
  const lights = configuration.lights.map((light) => ({
    ...light,
    ...getLightDrawingPosition(configuration, light),
    isWithheld: isLightWithheld(light, options),
  }));
  const shapes = configuration.shapes.map((shape) => ({
    ...shape,
    ...getDrawingPosition(configuration, shape),
  }));
  return {
    lights: isDay ? [] : lights,
    shapes: isDay ? shapes : [],
    mesh: isRevealable ? packMesh(createRevealedModel(configuration, timeOfDay)) : null,
    unrevealedMesh:
      isDay && states !== "revealed" ? packMesh(createUnrevealedModel(configuration)) : null,
    companion:
      isRevealable && configuration.companion
        ? prepareCompanion(configuration, configuration.companion, timeOfDay)
        : null,
  };
}
