import { CONFIGURATIONS } from "@/content/configurations";
import type { BearingSector } from "@/content/types";
import { getLightAppearance } from "./describe";
import { groupLightStacks, groupShapeStacks, isAnchorLight } from "./stacks";
import type { Configuration, Light, LightArc, ShapeKind, TimeOfDay, VesselScene } from "./types";
import { isArcVisible } from "./visibility";

export type ObservedLight = Pick<Light, "color" | "isFlashing">;

/** What the user has entered, from top to bottom. */
export type Observation =
  | { timeOfDay: "night"; lights: readonly ObservedLight[] }
  | { timeOfDay: "day"; shapes: readonly ShapeKind[] };

export interface IdentifyMatch {
  /** The vessel from the first of `sectors`. */
  scene: VesselScene;
  /** Every sector from which she matches with this `missingCount`. */
  sectors: BearingSector[];
  /** How many more lights or shapes she shows than were entered: 0 for a complete match. */
  missingCount: number;
}

/** From this far round the bow, fore-and-aft and side-by-side signals are both seen apart. */
export const BOW_BEARING_DEGREES = 56;

/** The same lights show throughout a sector; its picture is taken from this bearing. */
const SECTOR_BEARINGS: readonly (readonly [BearingSector, number])[] = [
  ["starboard", BOW_BEARING_DEGREES],
  ["port", 360 - BOW_BEARING_DEGREES],
  ["ahead", 0],
  ["astern", 180],
];

/** Stacks with a smaller vertical gap are level, so they can be entered in either order. */
const LEVEL_TOLERANCE_METERS = 0.5;

/**
 * Annex I does not fix the height of an anchor light relative to a signal, so it is tried at its
 * modelled height, above every other light, and below every other light.
 */
const ANCHOR_LIGHT_OFFSETS_METERS = [0, 1000, -1000];

/** A stack of lights or shapes, reduced to what the matching needs. */
interface NamedStack {
  names: string[];
  arc: LightArc;
  topMeters: number;
  bottomMeters: number;
  isAnchorLight: boolean;
}

function buildStacks(configuration: Configuration, timeOfDay: TimeOfDay): NamedStack[] {
  return timeOfDay === "night"
    ? groupLightStacks(configuration.lights).map((stack) => ({
        names: stack.map(getLightAppearance),
        arc: stack[0].arc,
        topMeters: stack[0].z,
        bottomMeters: (stack.at(-1) ?? stack[0]).z,
        isAnchorLight: isAnchorLight(stack, configuration),
      }))
    : groupShapeStacks(configuration.shapes).map((stack) => ({
        names: stack.map((shape) => shape.kind),
        arc: "all-round",
        topMeters: stack[0].z,
        bottomMeters: (stack.at(-1) ?? stack[0]).z,
        isAnchorLight: false,
      }));
}

const stackCache: Partial<Record<TimeOfDay, Map<Configuration, NamedStack[]>>> = {};

function getStacksByConfiguration(timeOfDay: TimeOfDay): Map<Configuration, NamedStack[]> {
  stackCache[timeOfDay] ??= new Map(
    CONFIGURATIONS.map((configuration) => [configuration, buildStacks(configuration, timeOfDay)])
  );
  return stackCache[timeOfDay];
}

/**
 * Returns true if each of `names` can be assigned its own item of `stacks` so that no item is
 * above an earlier one. Stacks that overlap in height may be interleaved in any way.
 */
function matchesInOrder(
  names: readonly string[],
  stacks: readonly NamedStack[],
  anchorOffsetMeters: number
): boolean {
  const nextItemIndexes = stacks.map(() => 0);
  const matchFrom = (nameIndex: number, ceilingMeters: number): boolean => {
    const name = names[nameIndex];
    return (
      name === undefined ||
      stacks.some((stack, stackIndex) => {
        const startIndex = nextItemIndexes[stackIndex] ?? 0;
        const itemIndex = stack.names.indexOf(name, startIndex);
        const offsetMeters = stack.isAnchorLight ? anchorOffsetMeters : 0;
        if (itemIndex < 0 || stack.bottomMeters + offsetMeters > ceilingMeters) {
          return false;
        }
        nextItemIndexes[stackIndex] = itemIndex + 1;
        const isMatch = matchFrom(
          nameIndex + 1,
          Math.min(ceilingMeters, stack.topMeters + offsetMeters + LEVEL_TOLERANCE_METERS)
        );
        nextItemIndexes[stackIndex] = startIndex;
        return isMatch;
      })
    );
  };
  return matchFrom(0, Number.POSITIVE_INFINITY);
}

/** Returns how many items of `stacks` are not in `names`, or null if `names` does not fit. */
function getMissingCount(names: readonly string[], stacks: readonly NamedStack[]): number | null {
  let missingCount = -names.length;
  let hasAnchorLight = false;
  for (const stack of stacks) {
    missingCount += stack.names.length;
    hasAnchorLight ||= stack.isAnchorLight;
  }
  const isMatch =
    missingCount >= 0 &&
    (hasAnchorLight ? ANCHOR_LIGHT_OFFSETS_METERS : [0]).some((offsetMeters) =>
      matchesInOrder(names, stacks, offsetMeters)
    );
  return isMatch ? missingCount : null;
}

/** Returns the sectors in which the configuration comes closest to `names`. */
function findBestMatch(
  names: readonly string[],
  stacks: readonly NamedStack[],
  configurationId: string,
  timeOfDay: TimeOfDay
): IdentifyMatch | null {
  let best: IdentifyMatch | null = null;
  for (const [sector, bearingDegrees] of SECTOR_BEARINGS) {
    const visibleStacks = stacks.filter((stack) => isArcVisible(stack.arc, bearingDegrees));
    const missingCount = getMissingCount(names, visibleStacks);
    if (best && missingCount === best.missingCount) {
      best.sectors.push(sector);
    } else if (missingCount !== null && (!best || missingCount < best.missingCount)) {
      const scene: VesselScene = { kind: "vessel", configurationId, timeOfDay, bearingDegrees };
      best = { scene, sectors: [sector], missingCount };
    }
  }
  return best;
}

/**
 * Returns one match for each vessel that could show `observation`: the most complete first, and
 * among equals the one that matches from the most sectors.
 */
export function identifyVessels(observation: Observation): IdentifyMatch[] {
  const { timeOfDay } = observation;
  const names =
    timeOfDay === "night" ? observation.lights.map(getLightAppearance) : observation.shapes;
  if (names.length === 0) {
    return [];
  }
  const matches: IdentifyMatch[] = [];
  for (const [configuration, stacks] of getStacksByConfiguration(timeOfDay)) {
    const match = findBestMatch(names, stacks, configuration.id, timeOfDay);
    if (match) {
      matches.push(match);
    }
  }
  return matches.sort(
    (first, second) =>
      first.missingCount - second.missingCount || second.sectors.length - first.sectors.length
  );
}
