import type { Frame, Point } from "@/lib/colregs/projection";
import type { TimeOfDay } from "@/lib/colregs/types";
import {
  createVerticalGradient,
  type DrawingContext,
  drawSvgPath,
  drawWithShader,
  getFill,
  getNoise,
  getStroke,
  POINT_MODE,
} from "./context";
import { BACKDROP_PALETTES, type Gradient, type Lighting } from "./palette";

const RIPPLE_COUNT = 64;

/** The center of each cloud as fractions of the sky, and its width as a fraction of the picture. */
const CLOUDS = [
  { x: 0.13, y: 0.62, width: 0.3 },
  { x: 0.87, y: 0.43, width: 0.36 },
  { x: 0.7, y: 0.83, width: 0.17 },
  { x: 0.3, y: 0.9, width: 0.11 },
];
/** A flat-bottomed cumulus, 100 wide, with the middle of its base at the origin. */
const CLOUD_PATH =
  "M-50 0C-50-6-44-9-37-8C-36-16-25-19-18-15C-15-28 7-30 12-17C19-21 29-17 30-10C40-12 50-7 50 0Z";
const CLOUD_GRADIENT: Gradient = { colors: ["#FFFFFFE6", "#FFFFFF40"], positions: [0, 1] };

function drawClouds(context: DrawingContext, { width, horizonY }: Frame): void {
  "worklet";
  const { skia, canvas } = context;
  for (const cloud of CLOUDS) {
    const scale = (cloud.width * width) / 100;
    canvas.save();
    canvas.translate(cloud.x * width, cloud.y * horizonY);
    canvas.scale(scale, scale * 0.8);
    drawWithShader(
      getFill(context, "#000000"),
      createVerticalGradient(skia, -24, 0, CLOUD_GRADIENT),
      (paint) => drawSvgPath(context, CLOUD_PATH, paint)
    );
    canvas.restore();
  }
}

/** Ripples lengthen and spread out toward the observer. */
function drawRipples(
  context: DrawingContext,
  { width, height, horizonY }: Frame,
  color: string,
  opacity: number
): void {
  "worklet";
  const points: Point[] = [];
  const rippleCount = RIPPLE_COUNT * Math.min(1, width / 300);
  for (let index = 0; index < rippleCount; index++) {
    const nearness = ((index + 1) / rippleCount) ** 1.6;
    const x = getNoise(index + 1) * width;
    const y = horizonY + 2 + nearness * (height - horizonY - 2);
    const halfLength = width * (0.012 + 0.05 * nearness) * (0.4 + getNoise(index + 101));
    points.push({ x: x - halfLength, y }, { x: x + halfLength, y });
  }
  context.canvas.drawPoints(POINT_MODE.lines, points, getStroke(context, color, 0.9, opacity));
}

/** The sky and the sea. They depend on neither the vessel nor the bearing. */
export function drawBackdrop(
  context: DrawingContext,
  frame: Frame,
  lighting: Lighting,
  opacity = 1
): void {
  "worklet";
  if (opacity <= 0) {
    return;
  }
  const { skia, canvas } = context;
  const { width, height, horizonY } = frame;
  const { sky, sea, rippleColor } = BACKDROP_PALETTES[lighting];
  drawWithShader(
    getFill(context, "#000000", opacity),
    createVerticalGradient(skia, 0, horizonY, sky),
    (paint) => canvas.drawRect({ x: 0, y: 0, width, height: horizonY + 1 }, paint)
  );
  if (lighting === "day") {
    drawClouds(context, frame);
  }
  drawWithShader(
    getFill(context, "#000000", opacity),
    createVerticalGradient(skia, horizonY, height, sea),
    (paint) =>
      canvas.drawRect({ x: 0, y: horizonY, width, height: Math.max(0, height - horizonY) }, paint)
  );
  drawRipples(context, frame, rippleColor, opacity);
}

/** By night, revealing the vessel brings the dusk that she is seen by. */
export function drawVesselBackdrop(
  context: DrawingContext,
  frame: Frame,
  timeOfDay: TimeOfDay,
  reveal: number
): void {
  "worklet";
  if (timeOfDay === "day") {
    drawBackdrop(context, frame, "day");
    return;
  }
  drawBackdrop(context, frame, "night", reveal < 1 ? 1 : 0);
  drawBackdrop(context, frame, "dusk", reveal);
}
