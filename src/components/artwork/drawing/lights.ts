import type { PreparedLight } from "@/lib/artwork/prepare-vessel";
import { isLit } from "@/lib/colregs/flashing";
import {
  type Frame,
  getDirection,
  type Point,
  projectPosition,
  VESSEL_BOX,
} from "@/lib/colregs/projection";
import type { Light, LightColor } from "@/lib/colregs/types";
import { isArcVisible } from "@/lib/colregs/visibility";
import type { Range } from "@/lib/mesh/types";
import {
  createRadialGradient,
  createVerticalGradient,
  type DrawingContext,
  drawSvgPath,
  drawWithShader,
  getFill,
  getNoise,
  getStroke,
  POINT_MODE,
} from "./context";
import { GLOW_COLORS, LIGHT_COLORS, NIGHT_COLOR } from "./palette";

/** The letter of each color as strokes, in a box that is 8 high and centered on the origin. */
const LABEL_PATHS: Readonly<Record<LightColor, string>> = {
  red: "M-2.6 4V-4H.4C3.6-4 3.6.4 .4 .4H-2.6M.2 .4L2.8 4",
  green: "M3-2.4C1.6-5.2-3.4-4.8-3.4 0C-3.4 5.2 3.2 5.2 3.2.4H.4",
  white: "M-4.4-4L-2.3 4L0-3L2.3 4L4.4-4",
  yellow: "M-3.1-4L0 .5L3.1-4M0 .5V4",
};
const CENTER_COLORS: Readonly<Record<LightColor, string>> = {
  white: "#FFFFFF",
  red: "#FF8A78",
  green: "#8CF7C6",
  yellow: "#FFD84D",
};
const REFLECTION_DASH_COUNT = 13;

/** One light on screen. */
export interface Lamp extends Point {
  color: LightColor;
  radius: number;
  opacity: number;
}

export interface LightOptions {
  bearingDegrees: number;
  /** The opacity of the withheld lights. */
  reveal: number;
  /** The step of the flash cycle, or null to draw flashing lights lit and with rays. */
  flashStep: number | null;
  hasLightLabels: boolean;
}

export function drawLamp(context: DrawingContext, { x, y, color, radius, opacity }: Lamp): void {
  "worklet";
  const { skia, canvas } = context;
  const glow = GLOW_COLORS[color];
  const glowRadius = radius * 5;
  const core = LIGHT_COLORS[color];
  // The solid core ends at a fifth of the glow's radius.
  const gradient = {
    colors: [CENTER_COLORS[color], core, core, `${glow}94`, `${glow}4D`, `${glow}18`, `${glow}00`],
    positions: [
      color === "white" ? 0.11 : 0,
      color === "white" ? 0.18 : 0.13,
      0.193,
      0.21,
      0.32,
      0.58,
      1,
    ],
  };
  drawWithShader(
    getFill(context, "#000000", opacity),
    createRadialGradient(skia, { x, y }, glowRadius, gradient),
    (paint) => canvas.drawCircle(x, y, glowRadius, paint)
  );
}

/** Broken dashes on the water from `top` to `bottom`. `seed` keeps two columns from coinciding. */
function drawLampReflection(
  context: DrawingContext,
  { x, color, radius, opacity }: Lamp,
  [top, bottom]: Range,
  seed: number
): void {
  "worklet";
  const points: Point[] = [];
  const dashCount = Math.min(REFLECTION_DASH_COUNT, (bottom - top) / Math.max(2.2, radius * 0.55));
  for (let index = 0; index < dashCount; index++) {
    const fraction = (index + getNoise(seed)) / dashCount;
    const y = top + fraction * (bottom - top);
    const center = x + (getNoise(seed * 31 + index) - 0.5) * radius * (0.6 + 1.4 * fraction);
    const halfLength = radius * (0.25 + getNoise(seed * 17 + index + 7) * (0.7 + 0.8 * fraction));
    points.push({ x: center - halfLength, y }, { x: center + halfLength, y });
  }
  if (points.length === 0) {
    return;
  }
  const glow = GLOW_COLORS[color];
  const gradient = { colors: [`${glow}30`, `${glow}8C`, `${glow}00`], positions: [0, 0.25, 1] };
  drawWithShader(
    getStroke(context, "#000000", Math.max(0.7, radius * 0.22), opacity),
    createVerticalGradient(context.skia, top, bottom, gradient),
    (paint) => context.canvas.drawPoints(POINT_MODE.lines, points, paint)
  );
}

/** The static mark of a flashing light. No ray is vertical, so none touches the rest of a stack. */
function drawRays(context: DrawingContext, { x, y, color, radius, opacity }: Lamp): void {
  "worklet";
  const points: Point[] = [];
  for (const degrees of [-38, 0, 38, 142, 180, 218]) {
    const { sine, cosine } = getDirection(degrees);
    points.push(
      { x: x + cosine * radius * 1.6, y: y + sine * radius * 1.6 },
      { x: x + cosine * radius * 2.6, y: y + sine * radius * 2.6 }
    );
  }
  context.canvas.drawPoints(
    POINT_MODE.lines,
    points,
    getStroke(context, LIGHT_COLORS[color], radius * 0.3, opacity)
  );
}

/** Draws the letter of a lamp's color beside it: on the right if `side` is 1, on the left if -1. */
export function drawLampLabel(
  context: DrawingContext,
  { x, y, color, radius, opacity }: Lamp,
  side: number
): void {
  "worklet";
  const { canvas } = context;
  const scale = Math.min(1.15, radius / 3.8);
  canvas.save();
  canvas.translate(x + side * (radius + 9 * scale), y);
  canvas.scale(scale, scale);
  drawSvgPath(context, LABEL_PATHS[color], getStroke(context, NIGHT_COLOR, 4, opacity * 0.75));
  drawSvgPath(context, LABEL_PATHS[color], getStroke(context, "#F2F6FC", 1.5, opacity));
  canvas.restore();
}

function getLamp(
  frame: Frame,
  light: PreparedLight,
  { bearingDegrees, reveal }: LightOptions
): Lamp | null {
  "worklet";
  const opacity = light.isWithheld ? reveal : 1;
  if (opacity <= 0 || !isArcVisible(light.arc, bearingDegrees)) {
    return null;
  }
  const { x, y } = projectPosition(frame, getDirection(bearingDegrees), light);
  return { x, y, color: light.color, radius: frame.lightRadius, opacity };
}

/** A higher light is mirrored farther from the vessel. */
export function drawLightReflections(
  context: DrawingContext,
  frame: Frame,
  lights: readonly PreparedLight[],
  options: LightOptions
): void {
  "worklet";
  const waterY = Math.min(
    frame.waterlineY,
    frame.horizonY + (frame.height - frame.horizonY) * 0.36
  );
  const seaHeight = frame.height - waterY;
  for (const light of lights) {
    const lamp = getLamp(frame, light, options);
    if (lamp && (options.flashStep === null || isLit(light, options.flashStep))) {
      const top = waterY + seaHeight * ((0.4 * light.z) / VESSEL_BOX.height);
      drawLampReflection(context, lamp, [top, top + seaHeight * 0.7], light.z + light.y);
    }
  }
}

function drawLight(
  context: DrawingContext,
  lamp: Lamp,
  light: Light,
  { flashStep, hasLightLabels, bearingDegrees }: LightOptions
): void {
  "worklet";
  const hasRays = light.isFlashing && flashStep === null;
  if (flashStep === null || isLit(light, flashStep)) {
    drawLamp(context, lamp);
  }
  if (hasRays) {
    drawRays(context, lamp);
  }
  if (hasLightLabels) {
    // Labels point away from the centerline, so that those of a pair do not collide.
    const side = light.y * getDirection(bearingDegrees).cosine > 1 ? -1 : 1;
    drawLampLabel(context, { ...lamp, x: lamp.x + (hasRays ? side * lamp.radius * 1.5 : 0) }, side);
  }
}

export function drawLights(
  context: DrawingContext,
  frame: Frame,
  lights: readonly PreparedLight[],
  options: LightOptions
): void {
  "worklet";
  for (const light of lights) {
    const lamp = getLamp(frame, light, options);
    if (lamp) {
      drawLight(context, lamp, light, options);
    }
  }
}
