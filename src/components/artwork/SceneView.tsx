import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  makeMutable,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { getConfiguration } from "@/content/configurations";
import { getPlanArcs } from "@/lib/artwork/plan-arcs";
import { prepareVessel } from "@/lib/artwork/prepare-vessel";
import { describeScene } from "@/lib/colregs/describe";
import type { Scene } from "@/lib/colregs/types";
import { ArcLabels } from "./ArcLabels";
import { type PreparedScene, SceneCanvas } from "./SceneCanvas";
import { getSceneKey } from "./scene-key";
import { TurnableView } from "./TurnableView";
import { useLayoutSize } from "./useLayoutSize";
import { VesselLabels } from "./VesselLabels";

const FADE_IN_MS = 200;
const REVEAL_MS = 360;
/** Below this height, the text over the picture is smaller. */
const COMPACT_HEIGHT = 270;

interface SceneState {
  key: string;
  preparedScene: PreparedScene;
  initialDegrees: number;
  bearing: SharedValue<number>;
  reveal: SharedValue<number>;
  opacity: SharedValue<number>;
}

function prepareScene(scene: Scene): PreparedScene {
  if (scene.kind === "arc") {
    return scene;
  }
  const { timeOfDay, isSignalOnly } = scene;
  const configuration = getConfiguration(scene.configurationId);
  return {
    kind: "vessel",
    timeOfDay,
    vessel: prepareVessel(configuration, { timeOfDay, isSignalOnly, states: "both" }),
    insetArcs: timeOfDay === "night" ? getPlanArcs(configuration) : [],
  };
}

/** Each scene has its own shared values, so that no frame shows it in the last scene's state. */
function createSceneState(scene: Scene, isRevealed: boolean): SceneState {
  const initialDegrees = scene.kind === "vessel" ? scene.bearingDegrees : 0;
  return {
    key: getSceneKey(scene),
    preparedScene: prepareScene(scene),
    initialDegrees,
    bearing: makeMutable(initialDegrees),
    reveal: makeMutable(isRevealed ? 1 : 0),
    opacity: makeMutable(0),
  };
}

function useSceneState(scene: Scene, isRevealed: boolean): SceneState {
  const [state, setState] = useState(() => createSceneState(scene, isRevealed));
  const [wasRevealed, setWasRevealed] = useState(isRevealed);
  if (wasRevealed !== isRevealed) {
    setWasRevealed(isRevealed);
  }
  // The same picture can be asked twice in a row; it starts again from its own bearing.
  if (state.key !== getSceneKey(scene) || (wasRevealed && !isRevealed)) {
    const nextState = createSceneState(scene, isRevealed);
    setState(nextState);
    return nextState;
  }
  return state;
}

interface SceneViewProps {
  scene: Scene;
  isRevealed: boolean;
  /** The chip before the answer, such as "Seen from ahead". */
  label?: string;
}

/** The artwork of a card. It fills its parent, and keeps one canvas from card to card. */
export function SceneView({ scene, isRevealed, label }: SceneViewProps): ReactElement {
  const { key, preparedScene, initialDegrees, bearing, reveal, opacity } = useSceneState(
    scene,
    isRevealed
  );
  const [size, updateSize] = useLayoutSize();
  const isCompact = size !== null && size.height < COMPACT_HEIGHT;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withTiming(1, { duration: FADE_IN_MS });
  }, [opacity]);

  useEffect(() => {
    if (isRevealed) {
      reveal.value = withTiming(1, { duration: REVEAL_MS });
    }
  }, [isRevealed, reveal]);

  const describeBearing = (bearingDegrees: number): string =>
    describeScene(scene.kind === "arc" ? scene : { ...scene, bearingDegrees, isSignalOnly: false });

  return (
    <TurnableView
      bearing={bearing}
      describeBearing={describeBearing}
      description={[label, describeScene(scene)].filter(Boolean).join(". ")}
      isTurnable={isRevealed && scene.kind === "vessel"}
      onLayout={updateSize}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        {size !== null && (
          <SceneCanvas bearing={bearing} reveal={reveal} scene={preparedScene} size={size} />
        )}
      </Animated.View>
      <View className="pointer-events-none absolute inset-0">
        {scene.kind === "arc" ? (
          <ArcLabels isCompact={isCompact} isRevealed={isRevealed} scene={scene} size={size} />
        ) : (
          <VesselLabels
            bearing={bearing}
            initialDegrees={initialDegrees}
            isCompact={isCompact}
            isRevealed={isRevealed}
            key={key}
            label={label}
          />
        )}
      </View>
    </TurnableView>
  );
}
