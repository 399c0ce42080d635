import { Canvas, Picture, type SkPicture } from "@shopify/react-native-skia";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { getConfiguration } from "@/content/configurations";
import { prepareVessel } from "@/lib/artwork/prepare-vessel";
import { createFrame, VESSEL_BOX } from "@/lib/colregs/projection";
import type { Size } from "@/lib/colregs/types";
import { drawBackdrop } from "./drawing/backdrop";
import { createVerticalGradient, drawWithShader, getFill } from "./drawing/context";
import { NIGHT_COLOR } from "./drawing/palette";
import { drawVessel } from "./drawing/vessel";
import { recordPicture } from "./record-picture";
import { useLayoutSize } from "./useLayoutSize";

/** The vessel and the placement of each hero picture. Positions are fractions of its size. */
const VARIANTS = {
  onboarding: { bearingDegrees: 58, centerX: 0.5, waterlineY: 0.8, length: 0.92, mastHeight: 0.6 },
  home: { bearingDegrees: 302, centerX: 0.71, waterlineY: 0.6, length: 0.56, mastHeight: 0.5 },
} as const;

const CONFIGURATION_ID = "power-50m-or-more";
const MAST_HEIGHT_UNITS = 180;
/** The sea fades into the night color of the panel below the picture. */
const FADE = { colors: [`${NIGHT_COLOR}00`, NIGHT_COLOR], positions: [0, 1] };

type HeroVariant = keyof typeof VARIANTS;

function recordHero(variant: HeroVariant, { width, height }: Size): SkPicture {
  const { bearingDegrees, centerX, waterlineY, length, mastHeight } = VARIANTS[variant];
  const scale = Math.min(
    (width * length) / VESSEL_BOX.width,
    (height * mastHeight) / MAST_HEIGHT_UNITS
  );
  const frame = createFrame({
    width,
    height,
    centerX: width * centerX,
    waterlineY: height * waterlineY,
    horizontalScale: scale,
    verticalScale: scale,
  });
  const vessel = prepareVessel(getConfiguration(CONFIGURATION_ID), {
    timeOfDay: "night",
    states: "revealed",
  });
  return recordPicture((context) => {
    drawBackdrop(context, frame, "night");
    drawBackdrop(context, frame, "dusk", variant === "home" ? 0.3 : 1);
    drawVessel(context, vessel, {
      frame,
      timeOfDay: "night",
      bearingDegrees,
      reveal: 1,
      flashStep: null,
      hasLightLabels: false,
    });
    const fadeTop = (frame.waterlineY + height) / 2;
    drawWithShader(
      getFill(context, NIGHT_COLOR),
      createVerticalGradient(context.skia, fadeTop, height, FADE),
      (paint) =>
        context.canvas.drawRect({ x: 0, y: fadeTop, width, height: height - fadeTop }, paint)
    );
  });
}

/** A decorative still picture that fills its parent. */
export function HeroArtwork({ variant }: { variant: HeroVariant }): ReactElement {
  const [size, updateSize] = useLayoutSize();
  const picture = useMemo(() => size && recordHero(variant, size), [variant, size]);
  return (
    <View aria-hidden className="flex-1 bg-night" onLayout={updateSize}>
      {picture !== null && (
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Canvas>
      )}
    </View>
  );
}
