import { getDrawOrders } from "./depth-order";
import type { Face, Model, Vector } from "./types";
import { getDistance, getRingPairs } from "./vector";

/** The offset of each value in a face record of `PackedMesh.faces`. */
export const FACE_FIELDS = {
  kind: 0,
  sides: 1,
  material: 2,
  strokeWidth: 3,
  pointStart: 4,
  pointEnd: 5,
  normal: 6,
  color: 9,
  size: 13,
} as const;
export const FACE_KINDS = { polygon: 0, lines: 1, dots: 2 } as const;
export const FACE_SIDES = { single: 0, double: 1, none: 2 } as const;
export const FACE_MATERIALS = { paint: 0, window: 1, glow: 2 } as const;

/** Adjacent polygons overlap by this much, so that anti-aliasing leaves no seam between them. */
const SEAM_OVERLAP = 0.3;

/** A mesh in typed arrays, which cross to the UI thread as one copy each. */
export interface PackedMesh {
  /** x, y and z of each point. */
  points: Float32Array;
  faces: Float32Array;
  /** The offsets of the face records from back to front, for each quadrant of bearing. */
  drawOrders: Uint32Array[];
  footprint: Model["footprint"];
}

/** Converts "#rrggbb" or "#rrggbbaa" to red, green, blue and alpha in [0, 1]. */
function parseColor(color: string): number[] {
  return [1, 3, 5, 7].map(
    (start) => Number.parseInt(color.slice(start, start + 2) || "ff", 16) / 255
  );
}

/** Lengthens each edge at both ends by `SEAM_OVERLAP`, and returns the flattened points. */
function inflatePolygon(points: readonly Vector[]): number[] {
  const values: number[] = [];
  for (const [[previous, point], [, next]] of getRingPairs(getRingPairs(points))) {
    const previousFactor = SEAM_OVERLAP / (getDistance(point, previous) || 1);
    const nextFactor = SEAM_OVERLAP / (getDistance(point, next) || 1);
    for (const axis of [0, 1, 2] as const) {
      values.push(
        point[axis] +
          (point[axis] - previous[axis]) * previousFactor +
          (point[axis] - next[axis]) * nextFactor
      );
    }
  }
  return values;
}

function getSides({ normal, isDoubleSided }: Face): number {
  if (!normal) {
    return FACE_SIDES.none;
  }
  return isDoubleSided ? FACE_SIDES.double : FACE_SIDES.single;
}

export function packMesh({ parts, footprint }: Model): PackedMesh {
  const points: number[] = [];
  const faces: number[] = [];
  const offsetsByPart = parts.map((part) =>
    part.faces.map((face) => {
      const pointStart = points.length;
      points.push(...(face.kind === "polygon" ? inflatePolygon(face.points) : face.points.flat()));
      faces.push(
        FACE_KINDS[face.kind],
        getSides(face),
        FACE_MATERIALS[face.material ?? "paint"],
        face.strokeWidth ?? 0,
        pointStart,
        points.length,
        ...(face.normal ?? [0, 0, 0]),
        ...parseColor(face.color)
      );
      return faces.length - FACE_FIELDS.size;
    })
  );
  return {
    points: new Float32Array(points),
    faces: new Float32Array(faces),
    drawOrders: getDrawOrders(parts).map(
      (order) => new Uint32Array(order.flatMap((partIndex) => offsetsByPart[partIndex] ?? []))
    ),
    footprint,
  };
}
