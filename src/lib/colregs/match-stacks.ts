import { getLightAppearance } from "./names";
import { groupLightStacks, groupShapeStacks, isAnchorLight } from "./stacks";
import type { Configuration, LightArc, TimeOfDay } from "./types";

/** Stacks with a smaller vertical gap are level, so they can be entered in either order. */
const LEVEL_TOLERANCE_METERS = 0.5;

/**
 * Annex I does not fix the height of an anchor light relative to a signal, so it is tried at its
 * modeled height, above every other light, and below every other light.
 */
const ANCHOR_LIGHT_OFFSETS_METERS = [0, 1000, -1000];

/** A stack of lights or shapes, reduced to what the matching needs. */
export interface NamedStack {
  names: string[];
  arc: LightArc;
  topMeters: number;
  bottomMeters: number;
  isAnchorLight: boolean;
}

export function buildNamedStacks(configuration: Configuration, timeOfDay: TimeOfDay): NamedStack[] {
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
export function getMissingCount(
  names: readonly string[],
  stacks: readonly NamedStack[]
): number | null {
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
