import Compass from "lucide-react-native/icons/compass";
import { type ReactElement, useState } from "react";
import { TextInput, useWindowDimensions } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedReaction,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useColorToken } from "@/hooks/useColorToken";
import { formatDegrees, getBearingName } from "@/lib/colregs/visibility";
import { CHIP_FONT_SCALE_LIMIT, Chip } from "./Chip";

/** A text input is the one native view whose text the UI thread can set. */
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);
const DEGREES_WIDTH = 34;

/** "Starboard bow · 052°". React renders it only when the name changes. */
export function BearingChip({ bearing }: { bearing: SharedValue<number> }): ReactElement {
  const [initialDegrees] = useState(() => bearing.get());
  const [name, setName] = useState(getBearingName(initialDegrees));
  const { fontScale } = useWindowDimensions();
  const color = useColorToken("night-foreground");

  useAnimatedReaction(
    () => getBearingName(bearing.value),
    (current, previous) => {
      if (current !== (previous ?? getBearingName(initialDegrees))) {
        scheduleOnRN(setName, current);
      }
    }
  );
  const animatedProps = useAnimatedProps(() => {
    const text = formatDegrees(bearing.value);
    return { text, defaultValue: text };
  });

  return (
    <Chip icon={Compass} text={`${name} ·`}>
      <AnimatedTextInput
        animatedProps={animatedProps}
        aria-hidden
        defaultValue={formatDegrees(initialDegrees)}
        maxFontSizeMultiplier={CHIP_FONT_SCALE_LIMIT}
        readOnly
        style={{
          color,
          fontFamily: "Inter_600SemiBold",
          fontSize: 13,
          lineHeight: 18,
          fontVariant: ["tabular-nums"],
          marginLeft: 4,
          marginRight: -2,
          padding: 0,
          width: DEGREES_WIDTH * Math.min(fontScale, CHIP_FONT_SCALE_LIMIT),
        }}
        tabIndex={-1}
        testID="bearing-degrees"
      />
    </Chip>
  );
}
