import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { FLASH_CYCLE_MS, FLASH_STEP_COUNT } from "@/lib/colregs/flashing";

/**
 * The step of the flash cycle. It is null, and nothing animates, when `hasFlashingLight` is false,
 * motion is reduced or the screen is unfocused.
 */
export function useFlashStep(hasFlashingLight: boolean): DerivedValue<number | null> {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isRunning = hasFlashingLight && isFocused && !isMotionReduced;
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    progress.value = 0;
    progress.value = withRepeat(
      withTiming(FLASH_STEP_COUNT, { duration: FLASH_CYCLE_MS, easing: Easing.linear }),
      -1
    );
    return () => cancelAnimation(progress);
  }, [isRunning, progress]);

  // Whole steps redraw the picture four times a second, not on every frame.
  return useDerivedValue(() => (isRunning ? Math.floor(progress.value) % FLASH_STEP_COUNT : null));
}
