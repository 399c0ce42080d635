import type { SkPaint } from "@shopify/react-native-skia";
import { getDirection, type Point } from "@/lib/colregs/projection";
import type { LightArc } from "@/lib/colregs/types";
import { ARC_DEGREES, ARC_START_DEGREES } from "@/lib/colregs/visibility";
import { type DrawingContext, drawSvgPath, getFill } from "./context";

/** A hull from above, 2 long, with the bow up and amidships at the origin. */
const HULL_PATH =
  "M0-1C.26-.7.34-.35.34.05L.3.9Q.3 1 .2 1H-.2Q-.3 1-.3.9L-.34.05C-.34-.35-.26-.7 0-1Z";
const DECK_PATH = "M0-.86C.2-.62.27-.32.27.05L.235.92H-.235L-.27.05C-.27-.32-.2-.62 0-.86Z";
const DECKHOUSE_PATH = "M-.1-.3H.1L.19-.16V.42H-.19V-.16Z";

export interface Circle extends Point {
  radius: number;
}

/** The point of `circle` at a bearing, with the bow up. */
export function getPlanPoint({ x, y, radius }: Circle, bearingDegrees: number): Point {
  "worklet";
  const { sine, cosine } = getDirection(bearingDegrees);
  return { x: x + sine * radius, y: y - cosine * radius };
}

/** Draws the part of `circle` that `arc` covers: a sector with a fill paint, else its rim. */
export function drawPlanArc(
  context: DrawingContext,
  { x, y, radius }: Circle,
  arc: LightArc,
  paint: SkPaint
): void {
  "worklet";
  if (arc === "all-round") {
    context.canvas.drawCircle(x, y, radius, paint);
    return;
  }
  const oval = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  context.canvas.drawArc(
    oval,
    ARC_START_DEGREES[arc] - 90,
    ARC_DEGREES[arc],
    paint === context.fill,
    paint
  );
}

/** Draws a hull that fills `circle` from bow to stern. A small one has no deck detail. */
export function drawPlanHull(
  context: DrawingContext,
  { x, y, radius }: Circle,
  opacity: number
): void {
  "worklet";
  const { canvas } = context;
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(radius, radius);
  drawSvgPath(context, HULL_PATH, getFill(context, "#DCE5F4", opacity));
  if (radius > 24) {
    drawSvgPath(context, DECK_PATH, getFill(context, "#2A3A5C", opacity));
    drawSvgPath(context, DECKHOUSE_PATH, getFill(context, "#5A6E96", opacity));
  }
  canvas.restore();
}
