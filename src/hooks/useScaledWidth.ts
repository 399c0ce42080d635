import { useWindowDimensions } from "react-native";

/** Returns the window width divided by the font scale: large text narrows a layout as a small phone does. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
