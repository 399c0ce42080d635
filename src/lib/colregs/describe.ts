import { getConfiguration } from "@/content/configurations";
import { getLightAppearance, SHAPE_NAMES } from "./names";
import { getSceneLights } from "./scene-lights";
import { getLateralOffset, groupLightStacks, groupShapeStacks, type Stack } from "./stacks";
import type { ArcScene, LightArc, Position, Scene, VesselScene } from "./types";
import { ARC_DEGREES } from "./visibility";

const ARC_EXTENTS: Readonly<Record<LightArc, string>> = {
  masthead: "from ahead to just abaft the beam on both sides",
  port: "from ahead to just abaft the beam on her left side",
  starboard: "from ahead to just abaft the beam on her right side",
  stern: "behind her",
  "all-round": "in every direction",
};

/** Stacks that span less than this width read as one vertical line. */
const MIN_SPAN_METERS = 0.25;

function getHorizontalPosition(offsetMeters: number, allOffsetsMeters: number[]): string {
  const leftMeters = Math.min(...allOffsetsMeters);
  const spanMeters = Math.max(...allOffsetsMeters) - leftMeters;
  if (spanMeters < MIN_SPAN_METERS) {
    return "";
  }
  const fraction = (offsetMeters - leftMeters) / spanMeters;
  if (fraction < 1 / 3) {
    return " on the left";
  }
  return fraction > 2 / 3 ? " on the right" : " in the middle";
}

function describeStacks<Item extends Position>(
  stacks: readonly Stack<Item>[],
  getName: (item: Item) => string,
  bearingDegrees: number
): string {
  const offsetsMeters = stacks.map(([top]) => getLateralOffset(top, bearingDegrees));
  return stacks
    .map(
      (stack) =>
        stack.map(getName).join(" over ") +
        getHorizontalPosition(getLateralOffset(stack[0], bearingDegrees), offsetsMeters)
    )
    .join("; ");
}

function describeNightScene(scene: VesselScene): string {
  const lights = getSceneLights(scene);
  const list = describeStacks(groupLightStacks(lights), getLightAppearance, scene.bearingDegrees);
  if (lights.length <= 1) {
    return lights.length === 0 ? "At night, no lights." : `At night, one ${list} light.`;
  }
  return `At night, ${lights.length} lights. From the top: ${list}.`;
}

function describeDayScene(scene: VesselScene): string {
  const { shapes } = getConfiguration(scene.configurationId);
  const list = describeStacks(
    groupShapeStacks(shapes),
    (shape) => SHAPE_NAMES[shape.kind],
    scene.bearingDegrees
  );
  if (shapes.length <= 1) {
    return `By day, a vessel with ${shapes.length === 0 ? "no shapes" : `one ${list}`}.`;
  }
  return `By day, a vessel with ${shapes.length} shapes. From the top: ${list}.`;
}

function describeArcScene({ arc, color, hiddenProperty }: ArcScene): string {
  const light = hiddenProperty === "color" ? "A light" : `A ${color} light`;
  const angle = hiddenProperty === "angle" ? "" : `, over ${ARC_DEGREES[arc]} degrees`;
  return `A vessel from above. ${light} shows ${ARC_EXTENTS[arc]}${angle}.`;
}

/** Returns the screen-reader text of a scene: what is visible, without what it means. */
export function describeScene(scene: Scene): string {
  if (scene.kind === "arc") {
    return describeArcScene(scene);
  }
  return scene.timeOfDay === "day" ? describeDayScene(scene) : describeNightScene(scene);
}
