import type { PlanArc } from "@/lib/artwork/plan-arcs";
import type { Size } from "@/lib/colregs/types";
import { isArcVisible } from "@/lib/colregs/visibility";
import { type DrawingContext, getFill, getStroke, STROKE_CAP } from "./context";
import { GLOW_COLORS, LIGHT_COLORS } from "./palette";
import { type Circle, drawPlanArc, drawPlanHull, getPlanPoint } from "./plan";

const OBSERVER_COLOR = "#4C8DFF";

function drawSector(
  context: DrawingContext,
  circle: Circle,
  { arc, color }: PlanArc,
  { isVisible, opacity }: { isVisible: boolean; opacity: number }
): void {
  "worklet";
  drawPlanArc(
    context,
    circle,
    arc,
    getFill(context, GLOW_COLORS[color], opacity * (isVisible ? 0.34 : 0.1))
  );
}

/** The arcs of a vessel's lights from above, with the observer on the rim. */
export function drawArcsDiagram(
  context: DrawingContext,
  circle: Circle,
  arcs: readonly PlanArc[],
  { bearingDegrees, opacity }: { bearingDegrees: number; opacity: number }
): void {
  "worklet";
  const { canvas } = context;
  const { x, y, radius } = circle;
  const lineWidth = Math.max(1.5, radius * 0.036);
  canvas.drawCircle(x, y, radius - 0.5, getFill(context, "#0A1226", opacity));
  canvas.drawCircle(x, y, radius - 0.5, getStroke(context, "#2C3D66", 1, opacity));
  for (const planArc of arcs) {
    const ring = { x, y, radius: radius * planArc.radiusFraction };
    const isVisible = isArcVisible(planArc.arc, bearingDegrees);
    if (planArc.isFilled) {
      drawSector(context, ring, planArc, { isVisible, opacity });
    }
    const paint = getStroke(
      context,
      LIGHT_COLORS[planArc.color],
      lineWidth,
      opacity * (isVisible ? 1 : 0.36)
    );
    paint.setStrokeCap(STROKE_CAP.butt);
    drawPlanArc(context, ring, planArc.arc, paint);
  }
  const observerRadius = Math.max(3.6, radius * 0.085);
  const observer = getPlanPoint({ x, y, radius: radius - observerRadius - 1.5 }, bearingDegrees);
  canvas.drawLine(x, y, observer.x, observer.y, getStroke(context, "#9DC0FF", 1, opacity * 0.7));
  drawPlanHull(context, { x, y, radius: radius * 0.27 }, opacity);
  canvas.drawCircle(
    observer.x,
    observer.y,
    observerRadius + 1.3,
    getFill(context, "#FFFFFF", opacity)
  );
  canvas.drawCircle(
    observer.x,
    observer.y,
    observerRadius,
    getFill(context, OBSERVER_COLOR, opacity)
  );
}

/** The diagram's circle in the top right corner of a card. */
export function getInsetCircle({ width, height }: Size): Circle {
  "worklet";
  const radius = Math.min(34, Math.max(26, Math.min(width, height) * 0.1));
  return { x: width - radius - 8, y: radius + 8, radius };
}
