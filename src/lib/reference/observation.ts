import type { Observation } from "@/lib/colregs/identify";
import { getLightAppearance, SHAPE_NAMES } from "@/lib/colregs/names";
import type { LightColor, ShapeKind, TimeOfDay } from "@/lib/colregs/types";
import { capitalizeText } from "@/lib/terms/letter-case";

/** One more than any vessel shows from one bearing. */
export const MAX_ENTRY_COUNT = 12;

/** A key of the Identify keypad, with the one light or shape that it enters. */
export interface ObservationKey {
  label: string;
  observation: Observation;
}

function createLightKey(color: LightColor, isFlashing = false): ObservationKey {
  return {
    label: capitalizeText(getLightAppearance({ color, isFlashing })),
    observation: { timeOfDay: "night", lights: [{ color, isFlashing }] },
  };
}

function createShapeKey(kind: ShapeKind, label: string): ObservationKey {
  return {
    label,
    observation: { timeOfDay: "day", shapes: [kind] },
  };
}

export const OBSERVATION_KEYS: Readonly<Record<TimeOfDay, readonly ObservationKey[]>> = {
  night: [
    createLightKey("white"),
    createLightKey("red"),
    createLightKey("green"),
    createLightKey("yellow"),
    createLightKey("yellow", true),
    createLightKey("red", true),
  ],
  day: [
    createShapeKey("ball", "Ball"),
    createShapeKey("diamond", "Diamond"),
    createShapeKey("cylinder", "Cylinder"),
    createShapeKey("cone-down", "Cone, point down"),
    createShapeKey("cone-up", "Cone, point up"),
    createShapeKey("flag-a", "Flag A"),
  ],
};

/** Joins the lights or shapes of `keys`, in the order in which they were pressed. */
export function buildObservation(
  timeOfDay: TimeOfDay,
  keys: readonly ObservationKey[]
): Observation {
  return timeOfDay === "night"
    ? {
        timeOfDay,
        lights: keys.flatMap(({ observation }) =>
          "lights" in observation ? observation.lights : []
        ),
      }
    : {
        timeOfDay,
        shapes: keys.flatMap(({ observation }) =>
          "shapes" in observation ? observation.shapes : []
        ),
      };
}

/** Formats an observation as "Red, white, red"; an empty one gives "". */
export function formatObservation(observation: Observation): string {
  return capitalizeText(
    (observation.timeOfDay === "night"
      ? observation.lights.map(getLightAppearance)
      : observation.shapes.map((kind) => SHAPE_NAMES[kind])
    ).join(", ")
  );
}
