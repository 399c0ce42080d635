import type { VesselFilter } from "@/content/cards/options/types";
import type { Motion } from "@/content/cards/vessel-traits";
import type { Scene, VesselScene } from "@/lib/colregs/types";
import {
  getOptionFilter,
  getVesselTraits,
  listMatchingConfigurationIds,
  matchesOwnKind,
} from "./vessel-filter";

function isMoving(motion: Motion): boolean {
  return motion === "making-way" || motion === "underway";
}

/** Scores higher for, in order of weight: the kind of `scene`, not at anchor, its motion, its size. */
function scoreCandidate(configurationId: string, filter: VesselFilter, scene: VesselScene): number {
  const [kind, motion, size] = getVesselTraits(configurationId);
  const [sceneKind, sceneMotion, sceneSize] = getVesselTraits(scene.configurationId);
  const changesSize = !filter.size && size !== sceneSize && size !== "any" && sceneSize !== "any";
  return (
    Number(kind === sceneKind) * 8 +
    Number(motion !== "at-anchor") * 4 +
    Number(isMoving(motion) === isMoving(sceneMotion)) * 2 +
    Number(!changesSize)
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
  const getScore = (candidateId: string): number => scoreCandidate(candidateId, filter, scene);
  const [configurationId] = listMatchingConfigurationIds(filter)
    .filter((candidateId) => matchesOwnKind(candidateId, filter))
    .sort((left, right) => getScore(right) - getScore(left));
  const { timeOfDay, bearingDegrees } = scene;
  return configurationId ? { kind: "vessel", configurationId, timeOfDay, bearingDegrees } : null;
}
