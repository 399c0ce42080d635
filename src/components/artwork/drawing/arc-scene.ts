import type { Point } from "@/lib/colregs/projection";
import type { ArcScene, LightArc, Size } from "@/lib/colregs/types";
import { ARC_DEGREES, ARC_START_DEGREES } from "@/lib/colregs/visibility";
import {
  createRadialGradient,
  type DrawingContext,
  drawWithShader,
  getFill,
  getStroke,
  POINT_MODE,
} from "./context";
import { drawLamp, drawLampLabel, type LightOptions } from "./lights";
import { LIGHT_COLORS, NIGHT_COLOR } from "./palette";
import { type Circle, drawPlanArc, drawPlanHull, getPlanPoint } from "./plan";

const WITHHELD_COLOR = "#8EA2C8";
const GRID_COLOR = "#2B3F6E";

/** Where each light stands on the plan, as fractions of half the hull's length: right, then down. */
const LAMP_OFFSETS: Readonly<Record<LightArc, Point>> = {
  masthead: { x: 0, y: -0.42 },
  port: { x: -0.3, y: -0.05 },
  starboard: { x: 0.3, y: -0.05 },
  stern: { x: 0, y: 0.96 },
  "all-round": { x: 0, y: 0 },
};

function getCompassCircle({ width, height }: Size): Circle {
  "worklet";
  return { x: width / 2, y: height * 0.53, radius: Math.min(width, height) * 0.4 };
}

/** The center of the text that gives the arc's angle. */
export function getAngleLabelPoint(size: Size, arc: LightArc): Point {
  const circle = getCompassCircle(size);
  const bearingDegrees = arc === "all-round" ? 0 : ARC_START_DEGREES[arc] + ARC_DEGREES[arc] / 2;
  return getPlanPoint({ ...circle, radius: circle.radius * 0.63 }, bearingDegrees);
}

/** Rings, the fore-and-aft and beam lines, and a tick at each point of the compass. */
function drawCompass(context: DrawingContext, circle: Circle): void {
  "worklet";
  const { canvas } = context;
  const { x, y, radius } = circle;
  const ticks: Point[] = [];
  for (let index = 0; index < 32; index++) {
    const length = index % 8 === 0 ? 0.1 : 0.06 - (index % 2) * 0.03;
    ticks.push(
      getPlanPoint({ x, y, radius: radius * 1.04 }, index * 11.25),
      getPlanPoint({ x, y, radius: radius * (1.04 + length) }, index * 11.25)
    );
  }
  canvas.drawPoints(
    POINT_MODE.lines,
    ticks,
    getStroke(context, "#5A70A3", Math.min(1.2, radius / 50))
  );
  const paint = getStroke(context, GRID_COLOR, Math.min(1, radius / 50));
  canvas.drawCircle(x, y, radius, paint);
  canvas.drawLine(x - radius, y, x + radius, y, paint);
  canvas.drawLine(x, y - radius, x, y + radius, paint);
}

function drawBeam(
  context: DrawingContext,
  circle: Circle,
  arc: LightArc,
  { color, opacity }: { color: string; opacity: number }
): void {
  "worklet";
  const gradient = { colors: [`${color}A6`, `${color}47`, `${color}24`], positions: [0, 0.55, 1] };
  drawWithShader(
    getFill(context, "#000000", opacity),
    createRadialGradient(context.skia, { x: circle.x, y: circle.y }, circle.radius, gradient),
    (paint) => drawPlanArc(context, circle, arc, paint)
  );
  drawPlanArc(
    context,
    circle,
    arc,
    getStroke(context, color, Math.max(1.5, circle.radius * 0.026), opacity)
  );
  if (arc !== "all-round") {
    const limits = [
      getPlanPoint(circle, ARC_START_DEGREES[arc]),
      { x: circle.x, y: circle.y },
      getPlanPoint(circle, ARC_START_DEGREES[arc] + ARC_DEGREES[arc]),
    ];
    context.canvas.drawPoints(
      POINT_MODE.polygon,
      limits,
      getStroke(context, color, 1.2, opacity * 0.85)
    );
  }
}

/** One light's arc on a plan. A withheld color is gray until `reveal` reaches 1. */
export function drawArcScene(
  context: DrawingContext,
  size: Size,
  { arc, color, hiddenProperty }: ArcScene,
  { reveal, hasLightLabels }: Pick<LightOptions, "reveal" | "hasLightLabels">
): void {
  "worklet";
  const { skia, canvas } = context;
  const circle = getCompassCircle(size);
  const sea = { colors: ["#11224A", "#040916"], positions: [0, 1] };
  drawWithShader(
    getFill(context, "#000000"),
    createRadialGradient(skia, { x: circle.x, y: circle.y }, circle.radius * 1.9, sea),
    (paint) => canvas.drawRect({ x: 0, y: 0, width: size.width, height: size.height }, paint)
  );
  drawCompass(context, circle);
  const opacity = hiddenProperty === "color" ? reveal : 1;
  drawBeam(context, circle, arc, { color: WITHHELD_COLOR, opacity: (1 - opacity) * 0.6 });
  drawBeam(context, circle, arc, {
    color: color === "white" ? "#F4F6FF" : LIGHT_COLORS[color],
    opacity,
  });
  const hullRadius = circle.radius * 0.36;
  drawPlanHull(context, { x: circle.x, y: circle.y, radius: hullRadius }, 1);
  const offset = LAMP_OFFSETS[arc];
  const lamp = {
    x: circle.x + offset.x * hullRadius,
    y: circle.y + offset.y * hullRadius,
    color,
    radius: Math.max(2, circle.radius * 0.042),
    opacity,
  };
  canvas.drawCircle(lamp.x, lamp.y, lamp.radius * 1.35, getFill(context, NIGHT_COLOR));
  canvas.drawCircle(lamp.x, lamp.y, lamp.radius * 0.8, getStroke(context, WITHHELD_COLOR, 1.2));
  drawLamp(context, lamp);
  if (hasLightLabels) {
    drawLampLabel(context, lamp, arc === "port" ? -1 : 1);
  }
}
