import { getCardDefinition } from "@/content/cards/definitions";
import { VESSEL_KIND_NAMES } from "@/content/cards/vessel-kinds";
import type { Card } from "@/content/types";
import { findLookAlikeScenes, getSceneLights } from "@/lib/colregs/signature";
import type { Scene, VesselScene } from "@/lib/colregs/types";
import {
  getOptionFilter,
  getVesselTraits,
  matchesFilter,
  namesConfiguration,
} from "./vessel-filter";

const MAX_NAME_COUNT = 4;

const showsSternlight = (scene: VesselScene): boolean =>
  scene.timeOfDay === "night" && getSceneLights(scene).some((light) => light.arc === "stern");

function getLookAlikeName(lookAlike: VesselScene, scene: VesselScene): string {
  const [kind, motion] = getVesselTraits(lookAlike.configurationId);
  const name = VESSEL_KIND_NAMES[kind];
  if (motion === "at-anchor") {
    return `${name} at anchor`;
  }
  return showsSternlight(lookAlike) && !showsSternlight(scene) ? `${name} seen from astern` : name;
}

/**
 * Returns name templates for a few vessels that show the same picture and that the card's answer
 * does not name. Vessels that contradict the answer come before special cases of it.
 */
export function getCouldAlsoBe(card: Card, scene: Scene): string[] {
  const answerFilter = getOptionFilter(card.answerTermKey);
  if (scene.kind === "arc" || !answerFilter) {
    return [];
  }
  const { premise = {} } = getCardDefinition(card.id);
  const getRank = ({ configurationId }: VesselScene): number =>
    Number(matchesFilter(configurationId, answerFilter));
  const names = findLookAlikeScenes(scene)
    .filter(
      ({ configurationId }) =>
        matchesFilter(configurationId, premise) &&
        !namesConfiguration(configurationId, answerFilter)
    )
    .sort((left, right) => getRank(left) - getRank(right))
    .map((lookAlike) => getLookAlikeName(lookAlike, scene));
  const ownName = getLookAlikeName(scene, scene);
  return [...new Set(names)].filter((name) => name !== ownName).slice(0, MAX_NAME_COUNT);
}
