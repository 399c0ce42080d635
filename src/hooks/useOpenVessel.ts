import { useNavigation } from "@react-navigation/native";
import type { VesselScene } from "@/lib/colregs/types";

/** Returns a function that opens the viewer at the bearing and time of day of a scene. */
export function useOpenVessel(): (scene: VesselScene) => void {
  const navigation = useNavigation();
  return ({ configurationId, bearingDegrees, timeOfDay }) =>
    navigation.navigate("Vessel", { configurationId, bearingDegrees, timeOfDay });
}
