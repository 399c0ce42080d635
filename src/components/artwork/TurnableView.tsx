import { type ReactElement, type ReactNode, useMemo } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { normalizeBearing } from "@/lib/colregs/visibility";
import { useAdjustableBearing } from "./useAdjustableBearing";

const DEGREES_PER_POINT = 0.55;

interface TurnableViewProps {
  bearing: SharedValue<number>;
  isTurnable: boolean;
  /** The screen-reader text for the picture from a bearing. */
  describeBearing: (bearingDegrees: number) => string;
  /** The screen-reader text while the picture cannot be turned. */
  description?: string;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** The rounded frame of a picture. A sideways drag or a screen reader's step changes `bearing`. */
export function TurnableView({
  bearing,
  isTurnable,
  describeBearing,
  description,
  onLayout,
  children,
}: TurnableViewProps): ReactElement {
  const adjustableProps = useAdjustableBearing(bearing, describeBearing);
  // A drag that starts vertically fails, which leaves it to an enclosing scroll view.
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("turn-vessel")
        .enabled(isTurnable)
        .activeOffsetX([-6, 6])
        .failOffsetY([-14, 14])
        .onChange(({ changeX }) => {
          "worklet";
          bearing.value = normalizeBearing(bearing.value + changeX * DEGREES_PER_POINT);
        }),
    [bearing, isTurnable]
  );
  // Both states set the same props: React Native does not reset one that is removed.
  const accessibilityProps: ViewProps = isTurnable
    ? { ...adjustableProps, "aria-label": "Vessel" }
    : {
        accessible: true,
        accessibilityRole: "image",
        accessibilityActions: [],
        "aria-valuetext": "",
        "aria-label": description,
      };

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        {...accessibilityProps}
        className="flex-1 overflow-hidden rounded-artwork bg-night"
        collapsable={false}
        onLayout={onLayout}
        testID="artwork"
      >
        {children}
        <View className="pointer-events-none absolute inset-0 rounded-artwork border border-white/10" />
      </View>
    </GestureDetector>
  );
}
