import { CONFIGURATIONS, getConfiguration } from "@/content/configurations";
import { getLateralOffset, groupLightStacks, groupShapeStacks, type Stack } from "./stacks";
import type { Configuration, Light, Position, Shape, VesselScene } from "./types";
import { getVisibleLights, isLightWithheld, isSidelight } from "./visibility";

/**
 * One bearing for each signature that a vessel can have: each set of visible arcs, with a
 * dredger's side signals forward of, on and abaft the beam.
 */
const SAMPLE_BEARINGS_DEGREES = [45, 315, 0, 180, 90, 270, 105, 255];

/** Two stacks closer than this, as the observer sees them, are in line. */
const IN_LINE_TOLERANCE_METERS = 0.25;

const OBSTRUCTION_SIGNALS = new Set(["red/red", "ball/ball"]);
const CLEAR_SIDE_SIGNALS = new Set(["green/green", "diamond/diamond"]);

/** A part of a picture that a lookout recognizes wherever it is. */
interface Feature {
  name: string;
  position: Position;
}

export function getSceneLights(scene: VesselScene): Light[] {
  return getVisibleLights(getConfiguration(scene.configurationId), scene.bearingDegrees).filter(
    (light) => !isLightWithheld(light, scene)
  );
}

function getStackName(stack: Stack<Light>): string {
  return stack.map(({ color, isFlashing }) => (isFlashing ? `flashing-${color}` : color)).join("/");
}

/**
 * A stack with a color keeps its order. White lights are only counted, whatever their arc and
 * height, with two exceptions: a masthead light is known by being above a colored signal, and
 * from the side the masthead lights of one mast are seen apart from those of the other.
 */
function getLightFeatures(lights: readonly Light[]): Feature[] {
  const isSideView = lights.filter(isSidelight).length === 1;
  const hasColoredSignal = lights.some(
    (light) => light.arc === "all-round" && light.color !== "white"
  );
  return groupLightStacks(lights).flatMap((stack) => {
    const isMasthead = stack[0].arc === "masthead";
    const prefix = isMasthead && hasColoredSignal ? "upper-" : "";
    if ((isMasthead && isSideView) || stack.some((light) => light.color !== "white")) {
      return [{ name: prefix + getStackName(stack), position: stack[0] }];
    }
    return stack.map((light) => ({ name: `${prefix}white`, position: light }));
  });
}

function getShapeFeatures(shapes: readonly Shape[]): Feature[] {
  return groupShapeStacks(shapes).map((stack) => ({
    name: stack.map((shape) => shape.kind).join("/"),
    position: stack[0],
  }));
}

/** Returns the side of the picture on which a dredger may be passed, or null without one. */
function getClearSide(features: readonly Feature[], bearingDegrees: number): string | null {
  const obstruction = features.find((feature) => OBSTRUCTION_SIGNALS.has(feature.name));
  const clearSide = features.find((feature) => CLEAR_SIDE_SIGNALS.has(feature.name));
  if (!(obstruction && clearSide)) {
    return null;
  }
  const offsetMeters =
    getLateralOffset(clearSide.position, bearingDegrees) -
    getLateralOffset(obstruction.position, bearingDegrees);
  if (Math.abs(offsetMeters) < IN_LINE_TOLERANCE_METERS) {
    return null;
  }
  return offsetMeters < 0 ? "clear-left" : "clear-right";
}

/**
 * Returns what a lookout can tell from the scene without a scale. Two scenes with the same
 * signature cannot be told apart, although their spacing may differ.
 */
export function getSceneSignature(scene: VesselScene): string {
  const features =
    scene.timeOfDay === "day"
      ? getShapeFeatures(getConfiguration(scene.configurationId).shapes)
      : getLightFeatures(getSceneLights(scene));
  const names = features.map((feature) => feature.name).sort();
  const clearSide = getClearSide(features, scene.bearingDegrees);
  return [scene.timeOfDay, ...names, ...(clearSide ? [clearSide] : [])].join(" ");
}

/** Maps a configuration and a kind of scene to its scenes by signature. Filled on demand. */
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

/** Returns a test that rules out most configurations before any signature is computed. */
function createCandidateFilter(scene: VesselScene): (candidate: Configuration) => boolean {
  if (scene.timeOfDay === "day") {
    const shapeCount = getConfiguration(scene.configurationId).shapes.length;
    return (candidate) => candidate.shapes.length === shapeCount;
  }
  // A colored all-round light shows from every bearing, so look-alikes have the same ones.
  const getSignalKey = ({ lights }: Configuration): string =>
    lights
      .filter((light) => light.arc === "all-round" && light.color !== "white")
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

/** Returns every other configuration that a lookout could not tell from this scene. */
export function findLookAlikes(scene: VesselScene): Configuration[] {
  return findLookAlikeScenes(scene).map(({ configurationId }) => getConfiguration(configurationId));
}
