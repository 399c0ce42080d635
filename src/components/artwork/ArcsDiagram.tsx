import { Canvas, Picture } from "@shopify/react-native-skia";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";
import { getPlanArcs } from "@/lib/artwork/plan-arcs";
import type { Point } from "@/lib/colregs/projection";
import type { Configuration } from "@/lib/colregs/types";
import { normalizeBearing } from "@/lib/colregs/visibility";
import { drawArcsDiagram } from "./drawing/arcs-diagram";
import { recordPicture } from "./record-picture";
import { useAdjustableBearing } from "./useAdjustableBearing";

interface ArcsDiagramProps {
  configuration: Configuration;
  bearing: SharedValue<number>;
  /** The diameter, in points. */
  size: number;
}

/** The arcs of a vessel's lights from above. A tap or a drag moves the observer round her. */
export function ArcsDiagram({ configuration, bearing, size }: ArcsDiagramProps): ReactElement {
  const radius = size / 2;
  const arcs = useMemo(() => getPlanArcs(configuration), [configuration]);
  const adjustableProps = useAdjustableBearing(bearing);
  const picture = useDerivedValue(() =>
    recordPicture((context) =>
      drawArcsDiagram(context, { x: radius, y: radius, radius }, arcs, {
        bearingDegrees: bearing.value,
        opacity: 1,
      })
    )
  );

  const gesture = useMemo(() => {
    const moveObserver = ({ x, y }: Point): void => {
      "worklet";
      bearing.value = normalizeBearing((Math.atan2(x - radius, radius - y) * 180) / Math.PI);
    };
    return Gesture.Race(
      Gesture.Pan().withTestId("move-observer").minDistance(2).onUpdate(moveObserver),
      Gesture.Tap().onEnd(moveObserver)
    );
  }, [bearing, radius]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps}
        aria-label="Your position round her"
        collapsable={false}
        style={{ width: size, height: size }}
        testID="arcs-diagram"
      >
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}
