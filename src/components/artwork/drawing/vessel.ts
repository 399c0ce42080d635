import type { PreparedCompanion, PreparedVessel } from "@/lib/artwork/prepare-vessel";
import type { Frame } from "@/lib/colregs/projection";
import type { TimeOfDay } from "@/lib/colregs/types";
import { getAngleFromBow } from "@/lib/colregs/visibility";
import type { PackedMesh } from "@/lib/mesh/pack-mesh";
import { type DrawingContext, drawWithOpacity } from "./context";
import { drawLightReflections, drawLights, type LightOptions } from "./lights";
import { drawMesh } from "./mesh";
import { DAY_HULL_PALETTE, DUSK_HULL_PALETTE } from "./palette";
import { drawShapes } from "./shapes";

/** A companion's lights are smaller than the vessel's own, which stay the subject. */
const COMPANION_LIGHT_SCALE = 0.55;

export interface VesselFrameOptions extends LightOptions {
  frame: Frame;
  timeOfDay: TimeOfDay;
}

function drawHull(
  context: DrawingContext,
  mesh: PackedMesh,
  { frame, timeOfDay, bearingDegrees }: VesselFrameOptions
): void {
  "worklet";
  drawMesh(context, frame, bearingDegrees, {
    mesh,
    palette: timeOfDay === "day" ? DAY_HULL_PALETTE : DUSK_HULL_PALETTE,
  });
}

function drawCompanion(
  context: DrawingContext,
  { mesh, lights, shapes, scale }: PreparedCompanion,
  options: VesselFrameOptions
): void {
  "worklet";
  const frame = {
    ...options.frame,
    lightRadius: options.frame.lightRadius * COMPANION_LIGHT_SCALE,
  };
  drawHull(context, mesh, options);
  drawShapes(context, frame, shapes, { bearingDegrees: options.bearingDegrees, scale });
  drawLights(context, frame, lights, { ...options, hasLightLabels: false });
}

function drawRevealedHulls(
  context: DrawingContext,
  mesh: PackedMesh,
  companion: PreparedCompanion | null,
  options: VesselFrameOptions
): void {
  "worklet";
  const isCompanionNearer =
    companion !== null &&
    Math.abs(getAngleFromBow(options.bearingDegrees - companion.bearingDegrees)) < 90;
  if (companion && !isCompanionNearer) {
    drawCompanion(context, companion, options);
  }
  drawHull(context, mesh, options);
  if (companion && isCompanionNearer) {
    drawCompanion(context, companion, options);
  }
}

/** Draws one frame of a vessel over her backdrop. `reveal` runs from 0, the question, to 1. */
export function drawVessel(
  context: DrawingContext,
  { lights, shapes, mesh, unrevealedMesh, companion }: PreparedVessel,
  options: VesselFrameOptions
): void {
  "worklet";
  const { frame, bearingDegrees, reveal } = options;
  drawLightReflections(context, frame, lights, options);
  if (unrevealedMesh) {
    // The fade out lags the fade in, so that the sea never shows through an unchanged hull.
    drawWithOpacity(context, Math.min(1, 2.5 * (1 - reveal)), () =>
      drawHull(context, unrevealedMesh, options)
    );
  }
  if (mesh) {
    drawWithOpacity(context, reveal, () => drawRevealedHulls(context, mesh, companion, options));
  }
  drawShapes(context, frame, shapes, { bearingDegrees, scale: 1 });
  drawLights(context, frame, lights, options);
}
