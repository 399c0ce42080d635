import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const SPRING_CONFIG = { damping: 30, mass: 0.5, stiffness: 500 };

export type TouchableProps = Omit<
  PressableProps,
  "children" | "onPressIn" | "onPressOut" | "style"
> & { children: ReactNode };

/** A button that springs to 0.97 while pressed. With reduced motion it only dims. */
export function Touchable({ className, ...props }: TouchableProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      className={`active:opacity-80 ${className ?? ""}`}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      role="button"
      style={animatedStyle}
      {...props}
    />
  );
}
