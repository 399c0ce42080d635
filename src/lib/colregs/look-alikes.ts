import { CONFIGURATIONS, getConfiguration } from "@/content/configurations";
import { getSceneSignature, isColoredSignalLight } from "./signature";
import type { Configuration, VesselScene } from "./types";

/**
 * One bearing for each signature that a vessel can have: each set of visible arcs, with a
 * dredger's side signals forward of, on and abaft the beam.
 */
const SAMPLE_BEARINGS_DEGREES = [45, 315, 0, 180, 90, 270, 105, 255];

/** Scenes by signature, for each configurationId, timeOfDay and isSignalOnly. Filled on demand. */
const sceneCache = new Map<string, Map<string, VesselScene>>();

function getScenesBySignature(
  configurationId: string,
  { timeOfDay, isSignalOnly = false }: VesselScene
): Map<string, VesselScene> {
  const cacheKey = `${configurationId} ${timeOfDay} ${isSignalOnly}`;
  let scenes = sceneCache.get(cacheKey);
  if (!scenes) {
    scenes = new Map();
    for (const bearingDegrees of SAMPLE_BEARINGS_DEGREES) {
      const scene: VesselScene = {
        kind: "vessel",
        configurationId,
        timeOfDay,
        bearingDegrees,
        isSignalOnly,
      };
      const signature = getSceneSignature(scene);
      scenes.set(signature, scenes.get(signature) ?? scene);
    }
    sceneCache.set(cacheKey, scenes);
  }
  return scenes;
}

export function isSameFromAnyBearing(scene: VesselScene): boolean {
  return getScenesBySignature(scene.configurationId, scene).size === 1;
}

/** Returns a predicate that rules out most configurations before any signature is computed. */
function createCandidateFilter(scene: VesselScene): (candidate: Configuration) => boolean {
  if (scene.timeOfDay === "day") {
    const shapeCount = getConfiguration(scene.configurationId).shapes.length;
    return (candidate) => candidate.shapes.length === shapeCount;
  }
  // A colored all-round light shows from every bearing, so look-alikes have the same ones.
  const getSignalKey = ({ lights }: Configuration): string =>
    lights
      .filter(isColoredSignalLight)
      .map((light) => light.color)
      .sort()
      .join();
  const signalKey = getSignalKey(getConfiguration(scene.configurationId));
  return (candidate) => getSignalKey(candidate) === signalKey;
}

/** Returns one scene of each other configuration that has this scene's signature from some bearing. */
export function findLookAlikeScenes(scene: VesselScene): VesselScene[] {
  const signature = getSceneSignature(scene);
  return CONFIGURATIONS.filter(createCandidateFilter(scene)).flatMap(({ id }) =>
    id === scene.configurationId ? [] : (getScenesBySignature(id, scene).get(signature) ?? [])
  );
}
