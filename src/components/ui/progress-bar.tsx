import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAnimatedFraction } from "@/hooks/useAnimatedFraction";

const FILL_CLASS_NAMES = { primary: "bg-primary", warning: "bg-warning" };

interface ProgressBarProps {
  fraction: number;
  /** Drawn paler, behind `fraction`. */
  secondaryFraction?: number;
  tone?: keyof typeof FILL_CLASS_NAMES;
  className?: string;
}

function Fill({ fraction, className }: { fraction: number; className: string }): ReactElement {
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <Animated.View
      className={cx("absolute top-0 bottom-0 left-0 rounded-full", className)}
      style={animatedStyle}
    />
  );
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  secondaryFraction,
  tone = "primary",
  className,
}: ProgressBarProps): ReactElement {
  return (
    <View aria-hidden className={cx("h-1.5 overflow-hidden rounded-full bg-border", className)}>
      {secondaryFraction !== undefined && (
        <Fill className="bg-primary opacity-35" fraction={secondaryFraction} />
      )}
      <Fill className={FILL_CLASS_NAMES[tone]} fraction={fraction} />
    </View>
  );
}
