import type { PreparedVessel } from "@/lib/artwork/prepare-vessel";
import type { Frame } from "@/lib/colregs/projection";
import type { TimeOfDay } from "@/lib/colregs/types";
import { type DrawingContext, drawWithOpacity } from "./context";
import { drawLights, type LightOptions } from "./lights";
import { drawMesh } from "./mesh";
import { DAY_HULL_PALETTE, DUSK_HULL_PALETTE } from "./palette";
import { drawShapes } from "./shapes";

export interface VesselFrameOptions extends LightOptions {
  frame: Frame;
  timeOfDay: TimeOfDay;
}

/** Draws one frame of a vessel over her backdrop. `reveal` runs from 0, the question, to 1. */
export function drawVessel(
  context: DrawingContext,
  vessel: PreparedVessel,
  options: VesselFrameOptions
): void {
  "worklet";
  const { frame, timeOfDay, bearingDegrees, reveal } = options;
  const { mesh, unrevealedMesh } = vessel;
  const palette = timeOfDay === "day" ? DAY_HULL_PALETTE : DUSK_HULL_PALETTE;
  if (unrevealedMesh) {
    // The fade out lags the fade in, so that the sea never shows through an unchanged hull.
    drawWithOpacity(context, Math.min(1, 2.5 * (1 - reveal)), () =>
      drawMesh(context, frame, bearingDegrees, { mesh: unrevealedMesh, palette })
    );
  }
  if (mesh) {
    drawWithOpacity(context, reveal, () =>
      drawMesh(context, frame, bearingDegrees, { mesh, palette })
    );
  }
  drawShapes(context, frame, vessel.shapes, options);
  drawLights(context, frame, vessel.lights, options);
}
