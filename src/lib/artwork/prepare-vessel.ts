import { getConfiguration } from "@/content/configurations";
import { getHull } from "@/content/hulls";
import { getDrawingPosition, getLightDrawingPosition } from "@/lib/colregs/projection";
import type { Configuration, Light, Position, Shape, TimeOfDay } from "@/lib/colregs/types";
import { isLightWithheld } from "@/lib/colregs/visibility";
import { type PackedMesh, packMesh } from "@/lib/mesh/pack-mesh";
import { placePoint } from "@/lib/mesh/transform";
import {
  createUnrevealedModel,
  createVesselModels,
  getCompanionPlacement,
  getLocalPoint,
} from "./vessel-model";

export interface PreparedLight extends Light {
  /** Withheld lights fade in with the hull. */
  isWithheld: boolean;
  /** 1 for the vessel's own lights, and less for those of her tug or tow. */
  scale: number;
}

export type PreparedShape = Shape & Pick<PreparedLight, "isWithheld" | "scale">;

/** Everything that a frame needs, in drawing units. It depends on neither bearing nor size. */
export interface PreparedVessel {
  lights: PreparedLight[];
  shapes: PreparedShape[];
  /** Null when the vessel is prepared only for the picture before the answer. */
  mesh: PackedMesh | null;
  /** The hull by day before the answer. */
  unrevealedMesh: PackedMesh | null;
}

export interface PrepareOptions {
  timeOfDay: TimeOfDay;
  isSignalOnly?: boolean;
  /** The states that will be drawn. A mesh is built only if one of them shows it. */
  states: "unrevealed" | "revealed" | "both";
}

/** The lights or shapes of the companion of `configuration`, placed on her model. */
function getCompanionItems<Item extends Position>(
  configuration: Configuration,
  selectItems: (companion: Configuration) => readonly Item[]
): (Item & Pick<PreparedLight, "isWithheld" | "scale">)[] {
  if (!configuration.companion) {
    return [];
  }
  const companion = getConfiguration(configuration.companion.configurationId);
  const placement = getCompanionPlacement(configuration, configuration.companion);
  return selectItems(companion).map((item) => {
    const [x, y, z] = placePoint(getLocalPoint(getHull(companion.hullId), item), placement);
    return { ...item, x, y, z, isWithheld: true, scale: placement.scale };
  });
}

export function prepareVessel(
  configuration: Configuration,
  options: PrepareOptions
): PreparedVessel {
  const { timeOfDay, states } = options;
  const mesh =
    states === "unrevealed" ? null : packMesh(createVesselModels(configuration, timeOfDay));
  if (timeOfDay === "night") {
    const lights = configuration.lights.map((light) => ({
      ...light,
      ...getLightDrawingPosition(configuration, light),
      isWithheld: isLightWithheld(light, options),
      scale: 1,
    }));
    return {
      lights: [...getCompanionItems(configuration, (companion) => companion.lights), ...lights],
      shapes: [],
      mesh,
      unrevealedMesh: null,
    };
  }
  const shapes = configuration.shapes.map((shape) => ({
    ...shape,
    ...getDrawingPosition(configuration, shape),
    isWithheld: false,
    scale: 1,
  }));
  return {
    lights: [],
    shapes: [...getCompanionItems(configuration, (companion) => companion.shapes), ...shapes],
    mesh,
    unrevealedMesh: states === "revealed" ? null : packMesh([createUnrevealedModel(configuration)]),
  };
}
