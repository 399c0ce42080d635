import { getConfiguration } from "@/content/configurations";
import { getHull } from "@/content/hulls";
import { createModel } from "@/content/hulls/models";
import { PAINTS } from "@/content/hulls/models/paints";
import type { Hull } from "@/content/hulls/types";
import { getForwardShift } from "@/lib/colregs/projection";
import { SHAPE_DIAMETER_UNITS, SHAPE_HEIGHT_RATIOS } from "@/lib/colregs/shape-size";
import type { Companion, Configuration, Position, Scenery, TimeOfDay } from "@/lib/colregs/types";
import { type Placement, placeModel } from "@/lib/mesh/transform";
import type { Model, Vector } from "@/lib/mesh/types";
import { addVectors } from "@/lib/mesh/vector";
import { addMasts, type Mount } from "./masts";
import { createRope, createScenery } from "./scenery";

/** The space between a shape and the top of the mast or yard that it hangs from. */
const SHAPE_CLEARANCE = 7;
/** A tug or tow is drawn smaller than the subject, so that both fit the picture. */
const COMPANION_SCALES: Readonly<Record<Companion["placement"], number>> = {
  "tow-astern": 0.64,
  "tow-ahead": 0.7,
  "tow-alongside": 0.95,
  "tug-astern": 0.7,
  "tug-alongside": 0.78,
};

/** The position in drawing units from amidships. */
export function getLocalPoint(hull: Hull, { x, y, z }: Position): Vector {
  return [x * hull.scale.x, y * hull.scale.y, z * hull.scale.z];
}

function createMount([x, y, z]: Vector, halfHeight = 0): Mount {
  return { x, y, z: [z - halfHeight, z + halfHeight] };
}

function getShapeMounts({ shapes, hullId }: Configuration, shiftX: number): Mount[] {
  return shapes.map((shape) =>
    createMount(
      addVectors(getLocalPoint(getHull(hullId), shape), [shiftX, 0, 0]),
      (SHAPE_HEIGHT_RATIOS[shape.kind] * SHAPE_DIAMETER_UNITS) / 2 + SHAPE_CLEARANCE
    )
  );
}

/** The hull with her masts and scenery, with amidships at the origin. */
function createRiggedModel(
  configuration: Configuration,
  timeOfDay: TimeOfDay,
  scenery: readonly Scenery[]
): Model {
  const hull = getHull(configuration.hullId);
  const stations = [hull.foremast, hull.mainmast].flatMap((station) =>
    station ? [{ ...station, y: 0 }] : []
  );
  // A combined lantern has one post, on the centerline.
  const lights = configuration.lights.map((light) =>
    Math.abs(light.y) < 0.2 ? { ...light, y: 0 } : light
  );
  const positions =
    timeOfDay === "night" || configuration.shapes.length === 0
      ? [...stations, ...lights]
      : stations;
  const model = addMasts(createModel(hull.modelId, hull), [
    ...positions.map((position) => createMount(getLocalPoint(hull, position))),
    ...(timeOfDay === "day" ? getShapeMounts(configuration, 0) : []),
  ]);
  return {
    ...model,
    parts: [...model.parts, ...scenery.flatMap((item) => createScenery(item, model, timeOfDay))],
  };
}

function getHalfLength(hull: Hull): number {
  return (hull.length * hull.scale.x) / 2;
}

function getHalfBreadth(hull: Hull): number {
  return (hull.breadth * hull.scale.y) / 2;
}

/** Where the companion of `configuration` lies, from the point that the vessel turns about. */
export function getCompanionPlacement(
  configuration: Configuration,
  { configurationId, placement }: Companion
): Placement {
  const hull = getHull(configuration.hullId);
  const companionHull = getHull(getConfiguration(configurationId).hullId);
  const scale = COMPANION_SCALES[placement];
  const endToEnd = getHalfLength(hull) + getHalfLength(companionHull) * scale;
  const sideBySide = getHalfBreadth(hull) + getHalfBreadth(companionHull) * scale + 3;
  const offsets: Record<Companion["placement"], Vector> = {
    "tow-astern": [-endToEnd - 36, 0, 0],
    "tow-ahead": [endToEnd, 0, 0],
    "tow-alongside": [44, -sideBySide, 0],
    "tug-astern": [-endToEnd, 0, 0],
    "tug-alongside": [-72, sideBySide, 0],
  };
  return { scale, offset: addVectors(offsets[placement], [getForwardShift(configuration), 0, 0]) };
}

/** The tug or tow of `configuration`, with the towline if there is one. */
export function createCompanionModel(
  configuration: Configuration,
  companion: Companion,
  timeOfDay: TimeOfDay
): Model {
  const model = placeModel(
    createRiggedModel(getConfiguration(companion.configurationId), timeOfDay, []),
    getCompanionPlacement(configuration, companion)
  );
  if (companion.placement !== "tow-astern") {
    return model;
  }
  const sternX = getForwardShift(configuration) - getHalfLength(getHull(configuration.hullId));
  return {
    ...model,
    parts: [
      ...model.parts,
      createRope([sternX + 4, 0, 19], [model.footprint.x[1] + 12, 0, 13], PAINTS.teak),
    ],
  };
}

/** The vessel as she is revealed. */
export function createRevealedModel(configuration: Configuration, timeOfDay: TimeOfDay): Model {
  return placeModel(createRiggedModel(configuration, timeOfDay, configuration.scenery ?? []), {
    scale: 1,
    offset: [getForwardShift(configuration), 0, 0],
  });
}

/** The vessel by day before the answer: the same shapes, on a hull that says nothing about them. */
export function createUnrevealedModel(configuration: Configuration): Model {
  const hull = getHull(configuration.hullId);
  const shiftX = getForwardShift(configuration);
  return hull.neutralModelId && configuration.shapes.length > 0
    ? addMasts(createModel(hull.neutralModelId, hull), getShapeMounts(configuration, shiftX))
    : placeModel(createRiggedModel(configuration, "day", []), { scale: 1, offset: [shiftX, 0, 0] });
}
