import Compass from "lucide-react-native/icons/compass";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { BearingChip } from "./BearingChip";
import { Chip } from "./Chip";

interface VesselLabelsProps {
  bearing: SharedValue<number>;
  initialDegrees: number;
  isRevealed: boolean;
  label?: string;
  /** On a low card, the hint shrinks and moves to a corner, clear of the hull. */
  isCompact: boolean;
}

/** The question's label and, after the answer, the bearing and a hint that goes once she turns. */
export function VesselLabels({
  bearing,
  initialDegrees,
  isRevealed,
  label,
  isCompact,
}: VesselLabelsProps): ReactElement {
  const hintStyle = useAnimatedStyle(() => ({ opacity: bearing.value === initialDegrees ? 1 : 0 }));
  if (!isRevealed) {
    return (
      <View className="absolute top-2.5 left-2.5">
        {label ? <Chip icon={Compass} text={label} /> : null}
      </View>
    );
  }
  return (
    <>
      <View className="absolute top-2.5 left-2.5">
        <BearingChip bearing={bearing} />
      </View>
      <View className={`absolute inset-x-2 bottom-2 ${isCompact ? "items-start" : "items-center"}`}>
        <Animated.View style={hintStyle}>
          <Chip icon={MoveHorizontal} text={isCompact ? "Drag" : "Drag to turn her"} />
        </Animated.View>
      </View>
    </>
  );
}
