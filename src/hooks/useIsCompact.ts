import { useWindowDimensions } from "react-native";

/** Returns true if the window width, divided by the font scale, is below `minimumWidth`. */
export function useIsCompact(minimumWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minimumWidth;
}
