import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/lib/colregs/types";

/** The size of the view that receives the returned `onLayout`, or null until it has an area. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const updateSize = useCallback(({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize((previous) =>
        previous?.width === width && previous.height === height ? previous : { width, height }
      );
    }
  }, []);
  return [size, updateSize];
}
