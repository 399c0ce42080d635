import type { SkImage } from "@shopify/react-native-skia";
import { getConfiguration } from "@/content/configurations";
import { getThumbnailFrame } from "@/lib/artwork/fit-frame";
import { prepareVessel } from "@/lib/artwork/prepare-vessel";
import { getCardFrame } from "@/lib/colregs/projection";
import type { Scene, Size } from "@/lib/colregs/types";
import { drawArcScene } from "./arc-scene";
import { drawVesselBackdrop } from "./backdrop";
import { type DrawingContext, drawWithContext, type SkiaApi } from "./context";
import { drawVessel } from "./vessel";

export interface StillOptions extends Size {
  isRevealed: boolean;
  hasLightLabels: boolean;
  /** "card" keeps the scale of a study card. "tight" fills the picture with what shows. */
  framing: "card" | "tight";
}

/** Draws a whole scene once, with rays on its flashing lights. */
export function drawStill(
  context: DrawingContext,
  scene: Scene,
  { width, height, isRevealed, hasLightLabels, framing }: StillOptions
): void {
  const size = { width, height };
  const reveal = isRevealed ? 1 : 0;
  if (scene.kind === "arc") {
    drawArcScene(context, size, scene, { reveal, hasLightLabels });
    return;
  }
  const { timeOfDay, bearingDegrees, isSignalOnly } = scene;
  const vessel = prepareVessel(getConfiguration(scene.configurationId), {
    timeOfDay,
    isSignalOnly,
    states: isRevealed ? "revealed" : "unrevealed",
  });
  const frame =
    framing === "card" ? getCardFrame(size) : getThumbnailFrame(vessel, bearingDegrees, size);
  drawVesselBackdrop(context, frame, timeOfDay, reveal);
  drawVessel(context, vessel, {
    frame,
    timeOfDay,
    bearingDegrees,
    reveal,
    flashStep: null,
    hasLightLabels,
  });
}

/** Draws on a CPU surface of `size` points, and returns what `read` takes from the image. */
export function renderImage<Result>(
  skia: SkiaApi,
  { width, height, pixelRatio }: Size & { pixelRatio: number },
  draw: (context: DrawingContext) => void,
  read: (image: SkImage) => Result
): Result {
  const surface = skia.Surface.Make(Math.ceil(width * pixelRatio), Math.ceil(height * pixelRatio));
  if (!surface) {
    throw new Error(
      `Could not create a surface of ${width} × ${height} at pixelRatio ${pixelRatio}.`
    );
  }
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color("#00000000"));
  canvas.scale(surface.width() / width, surface.height() / height);
  drawWithContext(skia, canvas, draw);
  const image = surface.makeImageSnapshot();
  const result = read(image);
  image.dispose();
  surface.dispose();
  return result;
}
