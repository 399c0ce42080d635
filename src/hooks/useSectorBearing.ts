import { useState } from "react";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { isArcVisible } from "@/lib/colregs/visibility";

/**
 * Returns a bearing in the same sector as `bearing`, where a sector is a range from which the
 * same lights show. It changes, and React renders, only when `bearing` enters another sector.
 */
export function useSectorBearing(bearing: SharedValue<number>, initialDegrees: number): number {
  const [sectorDegrees, setSectorDegrees] = useState(initialDegrees);
  useAnimatedReaction(
    // The two sidelights identify the sector: one, the other, both or neither.
    () => `${isArcVisible("port", bearing.get())} ${isArcVisible("starboard", bearing.get())}`,
    (sectorKey, previousSectorKey) => {
      if (sectorKey !== previousSectorKey) {
        scheduleOnRN(setSectorDegrees, bearing.get());
      }
    }
  );
  return sectorDegrees;
}
