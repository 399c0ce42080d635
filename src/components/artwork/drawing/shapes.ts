import { type Frame, getDirection, projectPosition } from "@/lib/colregs/projection";
import { SHAPE_DIAMETER_UNITS } from "@/lib/colregs/shape-size";
import type { Shape, ShapeKind } from "@/lib/colregs/types";
import { type DrawingContext, drawSvgPath, getFill, getStroke } from "./context";

const SHAPE_COLOR = "#0B0E14";
const FLAG_BLUE = "#1449C8";

/** Outlines with a diameter of 2, centered on the origin. A flag flies from its halyard at x = 0. */
const SHAPE_PATHS: Readonly<Record<ShapeKind, string>> = {
  ball: "M-1 0A1 1 0 1 0 1 0A1 1 0 1 0-1 0Z",
  "cone-up": "M0-1L1 1H-1Z",
  "cone-down": "M0 1L1-1H-1Z",
  cylinder: "M-1-2H1V2H-1Z",
  diamond: "M0-2L1 0L0 2L-1 0Z",
  "flag-a": "M0-1.8H4.8L3.6 0L4.8 1.8H0Z",
};
const FLAG_HOIST_PATH = "M0-1.8H2.3V1.8H0Z";

function drawShape(context: DrawingContext, kind: ShapeKind): void {
  "worklet";
  if (kind === "flag-a") {
    drawSvgPath(context, SHAPE_PATHS[kind], getFill(context, FLAG_BLUE));
    drawSvgPath(context, FLAG_HOIST_PATH, getFill(context, "#FFFFFF"));
    drawSvgPath(context, SHAPE_PATHS[kind], getStroke(context, "#0B1F4D", 0.08));
    return;
  }
  drawSvgPath(context, SHAPE_PATHS[kind], getFill(context, SHAPE_COLOR));
}

/** Shapes look the same from every side, so each is a flat outline. */
export function drawShapes(
  context: DrawingContext,
  frame: Frame,
  shapes: readonly Shape[],
  { bearingDegrees, scale }: { bearingDegrees: number; scale: number }
): void {
  "worklet";
  const { canvas } = context;
  const direction = getDirection(bearingDegrees);
  for (const shape of shapes) {
    const { x, y } = projectPosition(frame, direction, shape);
    const radius = (SHAPE_DIAMETER_UNITS / 2) * frame.verticalScale * scale;
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(radius, radius);
    drawShape(context, shape.kind);
    canvas.restore();
  }
}
