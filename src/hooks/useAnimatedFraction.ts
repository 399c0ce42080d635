import { useEffect } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 500;

/** Animates from 0 to `fraction`, then to each later value. Reduced motion jumps instead. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(
      withTiming(fraction, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })
    );
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
