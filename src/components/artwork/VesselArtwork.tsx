import { type ReactElement, useEffect, useMemo } from "react";
import { View } from "react-native";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { prepareVessel } from "@/lib/artwork/prepare-vessel";
import { describeScene } from "@/lib/colregs/describe";
import type { Configuration } from "@/lib/colregs/types";
import { BearingChip } from "./BearingChip";
import { getTimeOfDay, type Lighting } from "./drawing/palette";
import { type PreparedScene, SceneCanvas } from "./SceneCanvas";
import { TurnableView } from "./TurnableView";
import { useLayoutSize } from "./useLayoutSize";

const REVEAL_MS = 300;

interface VesselArtworkProps {
  configuration: Configuration;
  bearing: SharedValue<number>;
  lighting: Lighting;
}

/** A vessel to turn, with her bearing chip. It fills its parent. At night she shows only lights. */
export function VesselArtwork({
  configuration,
  bearing,
  lighting,
}: VesselArtworkProps): ReactElement {
  const [size, updateSize] = useLayoutSize();
  const timeOfDay = getTimeOfDay(lighting);
  const scene = useMemo(
    (): PreparedScene => ({
      kind: "vessel",
      timeOfDay,
      vessel: prepareVessel(configuration, { timeOfDay, states: "revealed" }),
      insetArcs: [],
    }),
    [configuration, timeOfDay]
  );
  const targetReveal = lighting === "night" ? 0 : 1;
  const reveal = useSharedValue(targetReveal);

  useEffect(() => {
    reveal.value = withTiming(targetReveal, { duration: REVEAL_MS });
  }, [reveal, targetReveal]);

  const describeBearing = (bearingDegrees: number): string =>
    describeScene({ kind: "vessel", configurationId: configuration.id, timeOfDay, bearingDegrees });

  return (
    <TurnableView
      bearing={bearing}
      describeBearing={describeBearing}
      isTurnable
      onLayout={updateSize}
    >
      {size !== null && <SceneCanvas bearing={bearing} reveal={reveal} scene={scene} size={size} />}
      <View className="pointer-events-none absolute top-2.5 left-2.5">
        <BearingChip bearing={bearing} />
      </View>
    </TurnableView>
  );
}
