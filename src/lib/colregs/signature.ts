import { getConfiguration } from "@/content/configurations";
import { getLightAppearance } from "./names";
import { getSceneLights } from "./scene-lights";
import { getLateralOffset, groupLightStacks, groupShapeStacks } from "./stacks";
import type { Light, Position, Shape, VesselScene } from "./types";
import { isSidelight } from "./visibility";

/** Two stacks closer than this, as the observer sees them, are in line. */
const IN_LINE_TOLERANCE_METERS = 0.25;

const OBSTRUCTION_SIGNALS = new Set(["red/red", "ball/ball"]);
const CLEAR_SIDE_SIGNALS = new Set(["green/green", "diamond/diamond"]);

/** A part of a picture that a lookout recognizes wherever it is. */
interface Feature {
  name: string;
  position: Position;
}

export function isColoredSignalLight({ arc, color }: Light): boolean {
  return arc === "all-round" && color !== "white";
}

/**
 * A stack with a color keeps its order. White lights are only counted, whatever their arc and
 * height, with two exceptions: a masthead light is known by being above a colored signal, and
 * from the side the masthead lights of one mast are seen apart from those of the other.
 */
function getLightFeatures(lights: readonly Light[]): Feature[] {
  const isSideView = lights.filter(isSidelight).length === 1;
  const hasColoredSignal = lights.some(isColoredSignalLight);
  return groupLightStacks(lights).flatMap((stack) => {
    const isMasthead = stack[0].arc === "masthead";
    const prefix = isMasthead && hasColoredSignal ? "upper-" : "";
    if ((isMasthead && isSideView) || stack.some((light) => light.color !== "white")) {
      return [{ name: prefix + stack.map(getLightAppearance).join("/"), position: stack[0] }];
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
