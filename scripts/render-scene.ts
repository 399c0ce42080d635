import { readFileSync } from "node:fs";
import { getAngleLabelPoint } from "@/components/artwork/drawing/arc-scene";
import { type DrawingContext, getFill } from "@/components/artwork/drawing/context";
import { drawStill, renderImage, type StillOptions } from "@/components/artwork/drawing/still";
import type { LightArc, Scene, Size } from "@/lib/colregs/types";
import { ARC_DEGREES } from "@/lib/colregs/visibility";
import { loadSkia } from "./headless-skia";

const FONT_PATH = require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf");

export interface RenderOptions extends Size {
  isRevealed: boolean;
  /** Pixels per point. The default is 1. */
  pixelRatio?: number;
  framing?: StillOptions["framing"];
  hasLightLabels?: boolean;
}

/** The app lays this text over the picture. */
function drawAngleLabel(context: DrawingContext, size: Size, arc: LightArc): void {
  const { skia, canvas } = context;
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBytes(readFileSync(FONT_PATH))
  );
  const font = skia.Font(typeface ?? undefined, 19);
  const text = `${ARC_DEGREES[arc]}°`;
  const { x, y } = getAngleLabelPoint(size, arc);
  canvas.drawText(text, x - font.getTextWidth(text) / 2, y + 7, getFill(context, "#F2F6FC"), font);
  font.dispose();
  typeface?.dispose();
}

/** Renders `scene` to a PNG with the app's drawing code. */
export async function renderScenePng(
  scene: Scene,
  { pixelRatio = 1, framing = "card", hasLightLabels = false, ...options }: RenderOptions
): Promise<Uint8Array> {
  const drawScene = (context: DrawingContext): void => {
    drawStill(context, scene, { ...options, framing, hasLightLabels });
    if (
      scene.kind === "arc" &&
      framing === "card" &&
      (options.isRevealed || scene.hiddenProperty !== "angle")
    ) {
      drawAngleLabel(context, options, scene.arc);
    }
  };
  return renderImage(await loadSkia(), { ...options, pixelRatio }, drawScene, (image) =>
    image.encodeToBytes()
  );
}
