import { useEffect, useState } from "react";
import type { AccessibilityActionEvent, ViewProps } from "react-native";
import {
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { formatBearing, normalizeBearing } from "@/lib/colregs/visibility";

const STEP_DEGREES = 15;
/** The bearing has to rest this long before React hears of it, so that a drag renders nothing. */
const SETTLE_CONFIG = { duration: 200, reduceMotion: ReduceMotion.Never };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * The props that let a screen reader step `bearing`. The value is the bearing and, after it,
 * whatever `describeBearing` returns.
 */
export function useAdjustableBearing(
  bearing: SharedValue<number>,
  describeBearing?: (bearingDegrees: number) => string
): ViewProps {
  const [settledDegrees, setSettledDegrees] = useState(() => bearing.get());
  const trailingDegrees = useSharedValue(settledDegrees);

  useEffect(() => setSettledDegrees(bearing.get()), [bearing]);

  // Each change cancels the previous animation, so only the last one finishes.
  useAnimatedReaction(
    () => bearing.value,
    (current, previous) => {
      if (previous !== null && current !== previous) {
        trailingDegrees.value = withTiming(current, SETTLE_CONFIG, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(setSettledDegrees, current);
          }
        });
      }
    }
  );

  const stepBearing = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const stepCount = bearing.get() / STEP_DEGREES;
    const nextStepCount =
      nativeEvent.actionName === "increment" ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
    const nextDegrees = normalizeBearing(nextStepCount * STEP_DEGREES);
    bearing.set(nextDegrees);
    setSettledDegrees(nextDegrees);
  };

  const text = [formatBearing(settledDegrees), describeBearing?.(settledDegrees)]
    .filter(Boolean)
    .join(". ");
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    accessibilityActions: ACTIONS,
    onAccessibilityAction: stepBearing,
    "aria-valuetext": text,
  };
}
