import { getConfiguration } from "@/content/configurations";
import type { Light, VesselScene } from "./types";
import { getVisibleLights, isLightWithheld } from "./visibility";

/** Returns the lights that `scene` shows before the answer. */
export function getSceneLights(scene: VesselScene): Light[] {
  return getVisibleLights(getConfiguration(scene.configurationId), scene.bearingDegrees).filter(
    (light) => !isLightWithheld(light, scene)
  );
}
