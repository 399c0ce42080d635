import { Canvas, Picture } from "@shopify/react-native-skia";
import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";
import type { PlanArc } from "@/lib/artwork/plan-arcs";
import type { PreparedVessel } from "@/lib/artwork/prepare-vessel";
import { getCardFrame } from "@/lib/colregs/projection";
import type { ArcScene, Size, TimeOfDay } from "@/lib/colregs/types";
import { useSettings } from "@/lib/store/settings";
import { drawArcScene } from "./drawing/arc-scene";
import { drawArcsDiagram, getInsetCircle } from "./drawing/arcs-diagram";
import { drawVesselBackdrop } from "./drawing/backdrop";
import { drawVessel } from "./drawing/vessel";
import { recordPicture } from "./record-picture";
import { useFlashStep } from "./useFlashStep";

export type PreparedScene =
  | ArcScene
  | { kind: "vessel"; vessel: PreparedVessel; timeOfDay: TimeOfDay; insetArcs: PlanArc[] };

interface SceneCanvasProps {
  scene: PreparedScene;
  size: Size;
  bearing: SharedValue<number>;
  /** From 0, the question, to 1, the answer. */
  reveal: SharedValue<number>;
}

/** Draws `scene` on the UI thread. The backdrop has its own canvas, so a turn does not repaint it. */
function UnmemoizedSceneCanvas({ scene, size, bearing, reveal }: SceneCanvasProps): ReactElement {
  const { hasLightLabels } = useSettings();
  const frame = useMemo(() => getCardFrame(size), [size]);
  const flashStep = useFlashStep(
    scene.kind === "vessel" && scene.vessel.lights.some((light) => light.isFlashing)
  );

  const backdrop = useDerivedValue(() =>
    recordPicture((context) => {
      if (scene.kind === "arc") {
        drawArcScene(context, frame, scene, { reveal: reveal.value, hasLightLabels });
      } else {
        drawVesselBackdrop(context, frame, scene.timeOfDay, reveal.value);
      }
    })
  );

  const foreground = useDerivedValue(() =>
    recordPicture((context) => {
      if (scene.kind === "arc") {
        return;
      }
      const bearingDegrees = bearing.value;
      drawVessel(context, scene.vessel, {
        frame,
        timeOfDay: scene.timeOfDay,
        bearingDegrees,
        reveal: reveal.value,
        flashStep: flashStep.value,
        hasLightLabels,
      });
      if (scene.insetArcs.length > 0 && reveal.value > 0) {
        drawArcsDiagram(context, getInsetCircle(frame), scene.insetArcs, {
          bearingDegrees,
          opacity: reveal.value,
        });
      }
    })
  );

  return (
    <>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={backdrop} />
      </Canvas>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={foreground} />
      </Canvas>
    </>
  );
}

/** Memoized, so that revealing a card changes only a shared value. */
export const SceneCanvas = memo(UnmemoizedSceneCanvas);
