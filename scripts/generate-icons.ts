import { mkdirSync, writeFileSync } from "node:fs";
import {
  createVerticalGradient,
  type DrawingContext,
  drawSvgPath,
  drawWithShader,
  getFill,
  getStroke,
} from "@/components/artwork/drawing/context";
import { drawLamp, type Lamp } from "@/components/artwork/drawing/lights";
import { type Gradient, LIGHT_COLORS } from "@/components/artwork/drawing/palette";
import { renderImage } from "@/components/artwork/drawing/still";
import { loadSkia } from "./headless-skia";

const OUTPUT_DIRECTORY = "assets";
/** The drawing is 100 units square. */
const ICON_SIZE = { width: 100, height: 100, pixelRatio: 10.24 };
/** Android shows only the middle 66 of an adaptive icon's 108 units for certain. */
const SAFE_ZONE_SCALE = 0.62;

const BLEND_MODE_CLEAR = 0;

const HORIZON_Y = 74;
const SKY: Gradient = { colors: ["#050C24", "#0C1F52", "#24499A"], positions: [0, 0.55, 1] };
const SEA: Gradient = { colors: ["#0B1C48", "#040A1E"], positions: [0, 1] };

/** A vessel head-on. */
const MAST_PATH = "M49 20H51L51.6 47H48.4ZM42 36H58V38H42Z";
const WHEELHOUSE_PATH = "M36 45H64L62.6 49V64H37.4V49Z";
const WINDOWS_PATH = "M40 50H45.7V54.6H40ZM47.1 50H52.9V54.6H47.1ZM54.3 50H60V54.6H54.3Z";
const WINGS_PATH = "M26 55.5H38V58H26ZM62 55.5H74V58H62Z";
const STARBOARD_BOW_PATH = "M50 60L29 66C31 72 34 78 38 82L50 84Z";
const PORT_BOW_PATH = "M50 60L71 66C69 72 66 78 62 82L50 84Z";

const LAMPS: readonly Lamp[] = [
  { x: 50, y: 21, color: "white", radius: 6.2, opacity: 1 },
  { x: 24.5, y: 53, color: "green", radius: 5.8, opacity: 1 },
  { x: 75.5, y: 53, color: "red", radius: 5.8, opacity: 1 },
];

function drawBackground(context: DrawingContext): void {
  const { skia, canvas } = context;
  for (const [gradient, top, bottom] of [
    [SKY, 0, HORIZON_Y + 1],
    [SEA, HORIZON_Y, 100],
  ] as const) {
    drawWithShader(
      getFill(context, "#000000"),
      createVerticalGradient(skia, top, bottom, gradient),
      (paint) => canvas.drawRect({ x: 0, y: top, width: 100, height: bottom - top }, paint)
    );
  }
  for (const lamp of LAMPS) {
    const top = lamp.color === "white" ? 87.5 : 80;
    for (const [index, halfLength] of [4.6, 3, 1.6].entries()) {
      const y = top + index * 3.6;
      canvas.drawLine(
        lamp.x - halfLength,
        y,
        lamp.x + halfLength,
        y,
        getStroke(context, LIGHT_COLORS[lamp.color], 1.3, 0.55 - index * 0.16)
      );
    }
  }
}

function drawMark(context: DrawingContext): void {
  const fills = [
    [MAST_PATH, "#7F9BD1"],
    [WINGS_PATH, "#7F9BD1"],
    [WHEELHOUSE_PATH, "#9DB5E3"],
    [WINDOWS_PATH, "#0A1738"],
    [STARBOARD_BOW_PATH, "#4B70C0"],
    [PORT_BOW_PATH, "#2F4F97"],
  ] as const;
  for (const [path, color] of fills) {
    drawSvgPath(context, path, getFill(context, color));
  }
  for (const lamp of LAMPS) {
    drawLamp(context, lamp);
  }
}

function drawMonochromeMark(context: DrawingContext): void {
  const paint = getFill(context, "#FFFFFF");
  for (const path of [
    MAST_PATH,
    WINGS_PATH,
    WHEELHOUSE_PATH,
    `${STARBOARD_BOW_PATH}${PORT_BOW_PATH}`,
  ]) {
    drawSvgPath(context, path, paint);
  }
  for (const { x, y, radius } of LAMPS) {
    context.canvas.drawCircle(x, y, radius, paint);
  }
  paint.setBlendMode(BLEND_MODE_CLEAR);
  drawSvgPath(context, WINDOWS_PATH, paint);
}

function drawScaled(
  context: DrawingContext,
  scale: number,
  draw: (context: DrawingContext) => void
): void {
  context.canvas.translate(50 - 50 * scale, 50 - 50 * scale);
  context.canvas.scale(scale, scale);
  draw(context);
}

const ICONS: Readonly<Record<string, (context: DrawingContext) => void>> = {
  "icon.png": (context) => {
    drawBackground(context);
    drawMark(context);
  },
  "adaptive-icon.png": (context) => drawScaled(context, SAFE_ZONE_SCALE, drawMark),
  "adaptive-icon-monochrome.png": (context) =>
    drawScaled(context, SAFE_ZONE_SCALE, drawMonochromeMark),
  "splash-icon.png": (context) => drawScaled(context, 0.8, drawMark),
};

async function writeIcons(): Promise<void> {
  const skia = await loadSkia();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, draw] of Object.entries(ICONS)) {
    writeFileSync(
      `${OUTPUT_DIRECTORY}/${fileName}`,
      renderImage(skia, ICON_SIZE, draw, (image) => image.encodeToBytes())
    );
  }
}

writeIcons();
