import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { LIGHT_COLORS } from "@/components/artwork/drawing/palette";
import type { Observation, ObservedLight } from "@/lib/colregs/identify";
import { SHAPE_HEIGHT_RATIOS } from "@/lib/colregs/shape-size";
import type { ShapeKind } from "@/lib/colregs/types";

/** Drawing units: a shape is 10 wide, and a light with its glow is 16. */
const SHAPE_WIDTH = 10;
const LIGHT_HEIGHT = 16;
const SHAPE_GAP = 3;
const VIEW_WIDTH = 24;
const VERTICAL_MARGIN = 3;

/** Visible on both skies. */
const PLACEHOLDER_COLOR = "#6B7FA3";

const RAY_PATH =
  "M4.2 4.2L6.4 6.4M-4.2 4.2L-6.4 6.4M4.2 -4.2L6.4 -6.4M-4.2 -4.2L-6.4 -6.4M6 0H9M-6 0H-9";

/** Each outline is centered on the origin. */
const SHAPE_PATHS: Readonly<Record<ShapeKind, string>> = {
  ball: "M-5 0A5 5 0 1 0 5 0A5 5 0 1 0 -5 0Z",
  "cone-up": "M0 -5L5 5H-5Z",
  "cone-down": "M0 5L5 -5H-5Z",
  cylinder: "M-5 -10H5V10H-5Z",
  diamond: "M0 -10L5 0L0 10L-5 0Z",
  "flag-a": "M0 -6H8L4 0L8 6H0Z",
};

interface Glyph {
  height: number;
  element: ReactElement;
}

function createLightGlyph({ color, isFlashing }: ObservedLight): Glyph {
  return {
    height: LIGHT_HEIGHT,
    element: (
      <>
        <Circle fill={LIGHT_COLORS[color]} opacity={0.16} r={6.5} />
        <Circle fill={LIGHT_COLORS[color]} r={4.2} />
        {isFlashing && <Path d={RAY_PATH} stroke={LIGHT_COLORS[color]} strokeLinecap="round" />}
      </>
    ),
  };
}

function createShapeGlyph(kind: ShapeKind): Glyph {
  return {
    height: SHAPE_WIDTH * SHAPE_HEIGHT_RATIOS[kind] + SHAPE_GAP,
    element: (
      <>
        {kind === "flag-a" && <Path d="M-8 -6H0V6H-8Z" fill="#FFFFFF" />}
        <Path d={SHAPE_PATHS[kind]} fill={kind === "flag-a" ? "#1747B5" : "#0B0E14"} />
      </>
    ),
  };
}

interface SignalPictureProps {
  observation: Observation;
  /** Sets the size and the corner radius. */
  className: string;
  /** Keeps a few lights or shapes from being enlarged to fill a tall picture. */
  minimumHeightUnits?: number;
}

/** Lights on a night sky or shapes on a day sky, in one column that shrinks to fit. Decorative. */
export function SignalPicture({
  observation,
  className,
  minimumHeightUnits = VIEW_WIDTH,
}: SignalPictureProps): ReactElement {
  const isNight = observation.timeOfDay === "night";
  const glyphs = isNight
    ? observation.lights.map(createLightGlyph)
    : observation.shapes.map(createShapeGlyph);
  const getHeightAbove = (glyphIndex: number): number =>
    glyphs.slice(0, glyphIndex).reduce((height, glyph) => height + glyph.height, 0);
  const columnHeight = getHeightAbove(glyphs.length);
  const viewHeight = Math.max(columnHeight + 2 * VERTICAL_MARGIN, minimumHeightUnits);
  const placedGlyphs = glyphs.map(({ height, element }, glyphIndex) => ({
    centerY: getHeightAbove(glyphIndex) + (height - columnHeight) / 2,
    element,
  }));
  return (
    <View
      aria-hidden
      className={cx(
        "overflow-hidden",
        isNight ? "border border-night-border bg-night" : "bg-[#A9D3F7]",
        className
      )}
    >
      <View className="absolute inset-0">
        <Svg
          height="100%"
          viewBox={`${-VIEW_WIDTH / 2} ${-viewHeight / 2} ${VIEW_WIDTH} ${viewHeight}`}
          width="100%"
        >
          {glyphs.length === 0 && (
            <Circle
              fill="none"
              r={4.2}
              stroke={PLACEHOLDER_COLOR}
              strokeDasharray="1.7 1.6"
              strokeWidth={0.5}
            />
          )}
          {placedGlyphs.map(({ centerY, element }) => (
            <G key={centerY} transform={`translate(0 ${centerY})`}>
              {element}
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}
