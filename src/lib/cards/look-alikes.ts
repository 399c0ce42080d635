import { getCardDefinition } from "@/content/cards/definitions";
import { ANY_VESSEL_NAME, VESSEL_KIND_NAMES } from "@/content/cards/vessel-kinds";
import type { Card } from "@/content/types";
import { findLookAlikeScenes } from "@/lib/colregs/look-alikes";
import { getSceneLights } from "@/lib/colregs/scene-lights";
import type { Scene, VesselScene } from "@/lib/colregs/types";
import { uncapitalizeText } from "@/lib/terms/letter-case";
import {
  getOptionFilter,
  getVesselTraits,
  listMatchingConfigurationIds,
  matchesOwnKind,
} from "./vessel-filter";

const MAX_NAME_COUNT = 4;

function showsSternlight(scene: VesselScene): boolean {
  return (
    scene.timeOfDay === "night" && getSceneLights(scene).some((light) => light.arc === "stern")
  );
}

function getLookAlikeName(lookAlike: VesselScene, scene: VesselScene): string {
  const [kind, motion, size] = getVesselTraits(lookAlike.configurationId);
  const [, sceneMotion, sceneSize] = getVesselTraits(scene.configurationId);
  const name = VESSEL_KIND_NAMES[kind];
  if (motion === "at-anchor") {
    return `${name} at anchor`;
  }
  if (showsSternlight(lookAlike) && !showsSternlight(scene)) {
    return `${getSceneLights(lookAlike).length === 1 ? ANY_VESSEL_NAME : name} seen from astern`;
  }
  if (motion === "stopped" && sceneMotion === "making-way") {
    return `${name}, stopped`;
  }
  // At bearingDegrees 0, a second masthead light lines up with the towing stack.
  if (scene.bearingDegrees === 0 && size === "large" && sceneSize === "small") {
    return `Larger ${uncapitalizeText(name)}`;
  }
  return name;
}

/**
 * Returns name templates for the most common vessels that show the same picture and that the
 * card's answer does not name.
 */
export function getLookAlikeNames(card: Card, scene: Scene): string[] {
  const answerFilter = getOptionFilter(card.answerTermKey);
  if (scene.kind === "arc" || !answerFilter) {
    return [];
  }
  const { premise = {} } = getCardDefinition(card.id);
  const lookAlikesById = new Map(
    findLookAlikeScenes(scene).map((lookAlike) => [lookAlike.configurationId, lookAlike])
  );
  const names = listMatchingConfigurationIds(premise)
    .filter((configurationId) => !matchesOwnKind(configurationId, answerFilter))
    .flatMap((configurationId) => lookAlikesById.get(configurationId) ?? [])
    .map((lookAlike) => getLookAlikeName(lookAlike, scene));
  const ownName = getLookAlikeName(scene, scene);
  return [...new Set(names)].filter((name) => name !== ownName).slice(0, MAX_NAME_COUNT);
}
