import { getCardDefinition } from "@/content/cards/definitions";
import { OPTIONS_BY_TERM_KEY } from "@/content/cards/options";
import type { Claim } from "@/content/cards/options/types";
import { CONFIGURATIONS, getConfiguration } from "@/content/configurations";
import type { Card } from "@/content/types";
import { matchesFilter } from "@/lib/cards/vessel-filter";
import { projectLights, projectShapes, SMALLEST_CARD_SIZE } from "@/lib/colregs/projection";
import { getSceneSignature } from "@/lib/colregs/signature";
import type { ArcScene, Scene, VesselScene } from "@/lib/colregs/types";

const BEARINGS_DEGREES = Array.from({ length: 72 }, (_, index) => index * 5);

/** Rule 21. */
const ARC_WIDTHS_DEGREES = {
  masthead: 225,
  port: 112.5,
  starboard: 112.5,
  stern: 135,
  "all-round": 360,
};

/**
 * A vessel whose id matches the pattern may also show, at night, the lights of the configuration
 * that the replacement names, because a light is optional for her or applies only at times.
 */
const ALTERNATIVE_DISPLAYS: [pattern: RegExp, replacement: string][] = [
  [/under-50m/, "50m-or-more"],
  [/^(constrained-by-draft|air-cushion)/, "power"],
  [/^wig-craft/, "power-under-50m"],
  [/^purse-seining/, "fishing"],
  [/^trawling-(shooting|hauling)-nets/, "trawling-under-50m-making-way"],
  [/^trawling-(shooting|hauling)-nets/, "trawling-50m-or-more-making-way"],
  [/^trawling-net-fast/, "trawling-under-50m-stopped"],
  [/^trawling-net-fast/, "trawling-50m-or-more-stopped"],
  [/^aground-under-50m/, "anchored-under-50m"],
];

const CONFIGURATION_IDS = CONFIGURATIONS.map(({ id }) => id);

function listAlternativeDisplayIds(configurationId: string): string[] {
  return ALTERNATIVE_DISPLAYS.map(([pattern, replacement]) =>
    configurationId.replace(pattern, replacement)
  ).filter((displayId) => displayId !== configurationId && CONFIGURATION_IDS.includes(displayId));
}

const scenesByDisplay = new Map<string, { scene: VesselScene; signature: string }[]>();

/** Returns every vessel and bearing that gives the scene's signature, the scene's own included. */
function listMatchingScenes(scene: VesselScene): VesselScene[] {
  const displayKey = `${scene.timeOfDay} ${scene.isSignalOnly}`;
  const allScenes =
    scenesByDisplay.get(displayKey) ??
    CONFIGURATION_IDS.flatMap((configurationId) =>
      BEARINGS_DEGREES.map((bearingDegrees) => ({ ...scene, configurationId, bearingDegrees }))
    ).map((candidate) => ({ scene: candidate, signature: getSceneSignature(candidate) }));
  scenesByDisplay.set(displayKey, allScenes);
  const expectedSignature = getSceneSignature(scene);
  return allScenes
    .filter(({ signature }) => signature === expectedSignature)
    .map((entry) => entry.scene);
}

/** Returns what the scene could be, given what the card's question states. */
export function listInterpretations(card: Card, scene: VesselScene): VesselScene[] {
  const { premise = {} } = getCardDefinition(card.id);
  return listMatchingScenes(scene).filter(({ configurationId }) =>
    matchesFilter(configurationId, premise)
  );
}

function getHeading(bearingDegrees: number): string {
  if (bearingDegrees === 0) {
    return "toward";
  }
  if (bearingDegrees < 112.5) {
    return "right";
  }
  return bearingDegrees > 247.5 ? "left" : "away";
}

/** Reads the side from the drawn positions: the greens or diamonds against the picture's other signals. */
function getClearSide({ configurationId, timeOfDay, bearingDegrees }: VesselScene): string {
  const configuration = getConfiguration(configurationId);
  const sideSignals =
    timeOfDay === "night"
      ? projectLights(configuration, bearingDegrees, SMALLEST_CARD_SIZE)
          .filter(({ light }) => light.arc === "all-round" && light.y !== 0)
          .map(({ light, x }) => ({ x, isClear: light.color === "green" }))
      : projectShapes(configuration, bearingDegrees, SMALLEST_CARD_SIZE)
          .filter(({ shape }) => shape.y !== 0)
          .map(({ shape, x }) => ({ x, isClear: shape.kind === "diamond" }));
  const [leftmostSignal] = sideSignals.sort((left, right) => left.x - right.x);
  return leftmostSignal.isClear ? "left" : "right";
}

function isTrueOfArc(claim: Claim, { arc, color }: ArcScene): boolean {
  return (
    (claim.type === "light-name" && claim.arc === arc && (claim.color ?? color) === color) ||
    (claim.type === "light-color" && claim.color === color) ||
    (claim.type === "light-angle" && claim.degrees === ARC_WIDTHS_DEGREES[arc])
  );
}

function getClaim(termKey: string): Claim {
  const option = OPTIONS_BY_TERM_KEY.get(termKey);
  if (!option) {
    throw new Error(`termKey "${termKey}" is not a shared option`);
  }
  return option.claim;
}

/** Whether the option is true of the vessel, or the light, that the scene draws. */
export function isOptionTrue(termKey: string, scene: Scene): boolean {
  const claim = getClaim(termKey);
  if (scene.kind === "arc") {
    return isTrueOfArc(claim, scene);
  }
  return (
    (claim.type === "vessel" && matchesFilter(scene.configurationId, claim)) ||
    (claim.type === "heading" && claim.heading === getHeading(scene.bearingDegrees)) ||
    (claim.type === "clear-side" && claim.side === getClearSide(scene))
  );
}

/** Whether the option is true of anything that could lawfully show the scene's picture. */
export function isOptionPossible(termKey: string, card: Card, scene: Scene): boolean {
  if (scene.kind === "arc") {
    return isOptionTrue(termKey, scene);
  }
  const interpretations = listInterpretations(card, scene);
  const displayIds = new Set(interpretations.map(({ configurationId }) => configurationId));
  const optionalScenes = CONFIGURATION_IDS.filter(
    (id) =>
      scene.timeOfDay === "night" &&
      listAlternativeDisplayIds(id).some((displayId) => displayIds.has(displayId))
  ).map((configurationId) => ({ ...scene, configurationId }));
  const candidates =
    getClaim(termKey).type === "vessel" ? [...interpretations, ...optionalScenes] : interpretations;
  return candidates.some((candidate) => isOptionTrue(termKey, candidate));
}
