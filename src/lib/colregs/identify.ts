import { CONFIGURATION_IDS_BY_FREQUENCY } from "@/content/cards/vessel-traits";
import { getConfiguration } from "@/content/configurations";
import type { BearingSector } from "@/content/types";
import { buildNamedStacks, getMissingCount, type NamedStack } from "./match-stacks";
import { getLightAppearance } from "./names";
import type { Light, ShapeKind, TimeOfDay, VesselScene } from "./types";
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

/** At this bearing, signals that are spaced fore and aft or side by side do not overlap. */
export const BOW_BEARING_DEGREES = 56;

/** The same lights show throughout a sector; its picture is taken from this bearing. */
const SECTOR_BEARINGS: readonly (readonly [BearingSector, number])[] = [
  ["starboard", BOW_BEARING_DEGREES],
  ["port", 360 - BOW_BEARING_DEGREES],
  ["ahead", 0],
  ["astern", 180],
];

const stackCache: Partial<Record<TimeOfDay, Map<string, NamedStack[]>>> = {};

/** The map is in the order of CONFIGURATION_IDS_BY_FREQUENCY. */
function getStacksByConfigurationId(timeOfDay: TimeOfDay): Map<string, NamedStack[]> {
  stackCache[timeOfDay] ??= new Map(
    CONFIGURATION_IDS_BY_FREQUENCY.map((id) => [
      id,
      buildNamedStacks(getConfiguration(id), timeOfDay),
    ])
  );
  return stackCache[timeOfDay];
}

/** Returns the sectors in which the configuration comes closest to `names`. */
function findBestMatch(
  names: readonly string[],
  stacks: readonly NamedStack[],
  configurationId: string,
  timeOfDay: TimeOfDay
): IdentifyMatch | null {
  let bestMatch: IdentifyMatch | null = null;
  for (const [sector, bearingDegrees] of SECTOR_BEARINGS) {
    const visibleStacks = stacks.filter((stack) => isArcVisible(stack.arc, bearingDegrees));
    const missingCount = getMissingCount(names, visibleStacks);
    if (bestMatch && missingCount === bestMatch.missingCount) {
      bestMatch.sectors.push(sector);
    } else if (missingCount !== null && (!bestMatch || missingCount < bestMatch.missingCount)) {
      const scene: VesselScene = { kind: "vessel", configurationId, timeOfDay, bearingDegrees };
      bestMatch = { scene, sectors: [sector], missingCount };
    }
  }
  return bestMatch;
}

/**
 * Returns one match for each vessel that could show `observation`: the most complete first, and
 * among equals the most common vessel first.
 */
export function identifyVessels(observation: Observation): IdentifyMatch[] {
  const { timeOfDay } = observation;
  const names =
    timeOfDay === "night" ? observation.lights.map(getLightAppearance) : observation.shapes;
  if (names.length === 0) {
    return [];
  }
  const matches: IdentifyMatch[] = [];
  for (const [configurationId, stacks] of getStacksByConfigurationId(timeOfDay)) {
    const match = findBestMatch(names, stacks, configurationId, timeOfDay);
    if (match) {
      matches.push(match);
    }
  }
  return matches.sort((first, second) => first.missingCount - second.missingCount);
}
