import type { Model, Part, Range, Vector } from "./types";
import { addVectors, scaleVector } from "./vector";

/** A uniform scale about the origin, followed by a translation. */
export interface Placement {
  scale: number;
  offset: Vector;
}

export function placePoint(point: Vector, { scale, offset }: Placement): Vector {
  return addVectors(scaleVector(point, scale), offset);
}

function placePart(part: Part, placement: Placement): Part {
  return {
    ...part,
    sortPoint: part.sortPoint && placePoint(part.sortPoint, placement),
    faces: part.faces.map((face) => ({
      ...face,
      points: face.points.map((point) => placePoint(point, placement)),
      strokeWidth: face.strokeWidth && face.strokeWidth * placement.scale,
    })),
  };
}

export function placeModel(model: Model, placement: Placement): Model {
  const { scale, offset } = placement;
  const placeRange = ([minimum, maximum]: Range, shift: number): Range => [
    minimum * scale + shift,
    maximum * scale + shift,
  ];
  return {
    parts: model.parts.map((part) => placePart(part, placement)),
    deckHeight: model.deckHeight * scale,
    footprint: {
      x: placeRange(model.footprint.x, offset[0]),
      y: placeRange(model.footprint.y, offset[1]),
    },
  };
}
