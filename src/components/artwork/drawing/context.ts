import type { SkCanvas, Skia, SkPaint, SkShader } from "@shopify/react-native-skia";
import type { Point } from "@/lib/colregs/projection";
import type { Gradient } from "./palette";

/** The Skia API is a parameter, so that the app, the scripts and the benchmark share the drawing. */
export type SkiaApi = typeof Skia;

export interface DrawingContext {
  skia: SkiaApi;
  canvas: SkCanvas;
  /** Scratch paints. Every user sets the color, and removes a shader that it has set. */
  fill: SkPaint;
  stroke: SkPaint;
}

// Importing Skia's enums would load the native module, which the scripts do not have.
const PAINT_STYLE_STROKE = 1;
const TILE_MODE_CLAMP = 0;
export const STROKE_CAP = { butt: 0, round: 1 } as const;
export const POINT_MODE = { points: 0, lines: 1, polygon: 2 } as const;

/** Calls `draw` with a context, and releases its paints afterwards. */
export function drawWithContext(
  skia: SkiaApi,
  canvas: SkCanvas,
  draw: (context: DrawingContext) => void
): void {
  "worklet";
  const fill = skia.Paint();
  const stroke = skia.Paint();
  stroke.setStyle(PAINT_STYLE_STROKE);
  draw({ skia, canvas, fill, stroke });
  fill.dispose();
  stroke.dispose();
}

/** Returns the fill paint in `color`, with its alpha multiplied by `opacity`. */
export function getFill({ skia, fill }: DrawingContext, color: string, opacity = 1): SkPaint {
  "worklet";
  const components = skia.Color(color);
  fill.setColor(components);
  fill.setAlphaf((components[3] ?? 1) * opacity);
  return fill;
}

/** Returns the stroke paint, with round caps, in `color` with its alpha multiplied by `opacity`. */
export function getStroke(
  { skia, stroke }: DrawingContext,
  color: string,
  width: number,
  opacity = 1
): SkPaint {
  "worklet";
  const components = skia.Color(color);
  stroke.setColor(components);
  stroke.setAlphaf((components[3] ?? 1) * opacity);
  stroke.setStrokeWidth(width);
  stroke.setStrokeCap(STROKE_CAP.round);
  return stroke;
}

export function createVerticalGradient(
  skia: SkiaApi,
  top: number,
  bottom: number,
  { colors, positions }: Gradient
): SkShader {
  "worklet";
  return skia.Shader.MakeLinearGradient(
    { x: 0, y: top },
    { x: 0, y: bottom },
    colors.map((color) => skia.Color(color)),
    [...positions],
    TILE_MODE_CLAMP
  );
}

export function createRadialGradient(
  skia: SkiaApi,
  center: Point,
  radius: number,
  { colors, positions }: Gradient
): SkShader {
  "worklet";
  return skia.Shader.MakeRadialGradient(
    center,
    radius,
    colors.map((color) => skia.Color(color)),
    [...positions],
    TILE_MODE_CLAMP
  );
}

/** Calls `draw` while `paint` has `shader`, and releases the shader afterwards. */
export function drawWithShader(
  paint: SkPaint,
  shader: SkShader,
  draw: (paint: SkPaint) => void
): void {
  "worklet";
  paint.setShader(shader);
  draw(paint);
  paint.setShader(null);
  shader.dispose();
}

export function drawPolygon(
  { skia, canvas }: DrawingContext,
  points: Point[],
  paint: SkPaint
): void {
  "worklet";
  const path = skia.Path.Polygon(points, true);
  canvas.drawPath(path, paint);
  path.dispose();
}

export function drawSvgPath(
  { skia, canvas }: DrawingContext,
  pathData: string,
  paint: SkPaint
): void {
  "worklet";
  const path = skia.Path.MakeFromSVGString(pathData);
  if (path) {
    canvas.drawPath(path, paint);
    path.dispose();
  }
}

/** Draws a group as one translucent layer. An opaque group needs no layer. */
export function drawWithOpacity(context: DrawingContext, opacity: number, draw: () => void): void {
  "worklet";
  if (opacity >= 1) {
    draw();
  } else if (opacity > 0) {
    context.canvas.saveLayer(getFill(context, "#000000", opacity));
    draw();
    context.canvas.restore();
  }
}

/** A repeatable value in [0, 1) for scattering ripples. */
export function getNoise(seed: number): number {
  "worklet";
  const value = Math.sin(seed * 12.9898) * 43_758.5453;
  return value - Math.floor(value);
}
