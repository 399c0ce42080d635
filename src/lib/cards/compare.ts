import type { Motion } from "@/content/cards/vessel-traits";
import type { Scene, VesselScene } from "@/lib/colregs/types";
import {
  getOptionFilter,
  getVesselTraits,
  listMatchingConfigurationIds,
  namesConfiguration,
} from "./vessel-filter";

const isMoving = (motion: Motion): boolean => motion === "making-way" || motion === "underway";

/** Ranks a candidate by how little else changes between the two pictures, kind first. */
function scoreSimilarity(configurationId: string, scene: VesselScene): number {
  const [kind, motion, size] = getVesselTraits(configurationId);
  const [sceneKind, sceneMotion, sceneSize] = getVesselTraits(scene.configurationId);
  return (
    Number(kind === sceneKind) * 4 +
    Number(isMoving(motion) === isMoving(sceneMotion)) * 2 +
    Number(size === sceneSize && size !== "any")
  );
}

/**
 * Returns the vessel that an option describes, from the bearing and at the time of day of `scene`,
 * or null when the option describes no vessel.
 */
export function getComparisonScene(scene: Scene, termKey: string): VesselScene | null {
  const filter = getOptionFilter(termKey);
  if (scene.kind === "arc" || !filter) {
    return null;
  }
  const [configurationId] = listMatchingConfigurationIds(filter)
    .filter((candidateId) => namesConfiguration(candidateId, filter))
    .sort((left, right) => scoreSimilarity(right, scene) - scoreSimilarity(left, scene));
  const { timeOfDay, bearingDegrees } = scene;
  return configurationId ? { kind: "vessel", configurationId, timeOfDay, bearingDegrees } : null;
}
