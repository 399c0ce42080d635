import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { useAnimatedFraction } from "@/hooks/useAnimatedFraction";
import { useColorToken } from "@/hooks/useColorToken";
import type { Score } from "@/lib/study/statistics";

const SIZE = 144;
const STROKE_WIDTH = 11;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({ score: { correct, attempts } }: { score: Score }): ReactElement {
  const trackColor = useColorToken("border");
  const fillColor = useColorToken("primary");
  const fraction = useAnimatedFraction(correct / attempts);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  return (
    <View
      accessible
      aria-label={`${correct} of ${attempts} correct`}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View className="absolute -rotate-90">
        <Svg height={SIZE} width={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={trackColor} />
          {correct > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              animatedProps={animatedProps}
              stroke={fillColor}
              strokeDasharray={CIRCUMFERENCE}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Text maxFontSizeMultiplier={1.2} variant="title">{`${correct}/${attempts}`}</Text>
      <Text maxFontSizeMultiplier={1.2} tone="muted-foreground" variant="caption">
        correct
      </Text>
    </View>
  );
}
