import type { Hull } from "@/content/hulls/types";
import { SHAPE_DIAMETER_UNITS, SHAPE_HEIGHT_RATIOS } from "@/lib/colregs/shape-size";
import type { Position, Shape, ShapeKind } from "@/lib/colregs/types";

const SHAPE_GAP_UNITS = 9;
/** High enough to clear every superstructure when seen from astern. */
const ANCHOR_BALL_HEIGHT_UNITS = 97;

/**
 * Shapes in a vertical line, top to bottom, centered on `center`. The spacing leaves room for the
 * enlarged drawing of each shape. Cones with their apexes together are one shape, so they touch.
 */
export function createShapeStack(
  hull: Hull,
  kinds: readonly ShapeKind[],
  center: Partial<Position> = {}
): Shape[] {
  const { x = hull.signal.x, y = 0, z = hull.shapeHeight } = center;
  const gap = kinds[0] === "cone-down" ? 0 : SHAPE_GAP_UNITS / hull.scale.z;
  const getHeight = (kind: ShapeKind): number =>
    (SHAPE_HEIGHT_RATIOS[kind] * SHAPE_DIAMETER_UNITS) / hull.scale.z;
  let top = z + kinds.reduce((sum, kind) => sum + getHeight(kind) + gap, -gap) / 2;
  return kinds.map((kind) => {
    const shape = { kind, x, y, z: top - getHeight(kind) / 2 };
    top -= getHeight(kind) + gap;
    return shape;
  });
}

export function createAnchorBall(hull: Hull): Shape {
  if (!hull.anchor) {
    throw new Error(`Hull "${hull.id}" has no anchor station.`);
  }
  return { kind: "ball", x: hull.anchor.x, y: 0, z: ANCHOR_BALL_HEIGHT_UNITS / hull.scale.z };
}

export function createRestrictedShapes(hull: Hull): Shape[] {
  return createShapeStack(hull, ["ball", "diamond", "ball"]);
}
