import { getLightAppearance, getLightName, SHAPE_NAMES } from "@/lib/colregs/names";
import {
  groupLightStacks,
  groupShapeStacks,
  isAnchorLight,
  type Stack,
} from "@/lib/colregs/stacks";
import type { Configuration, Light, LightArc, Shape } from "@/lib/colregs/types";
import { formatCount } from "@/lib/terms/format-count";
import { capitalizeText } from "@/lib/terms/letter-case";

/** One line of a vessel's legend: a signal, or several lights or shapes with the same name. */
interface LegendEntry<Item> {
  /** A template with term placeholders. */
  name: string;
  stack: readonly [Item, ...Item[]];
}

const ARC_ORDER: readonly LightArc[] = ["all-round", "masthead", "port", "starboard", "stern"];

function getStackName(stack: Stack<Light>, configuration: Configuration): string {
  if (stack[0].arc !== "all-round") {
    return getLightName(stack[0]);
  }
  if (stack.length > 1) {
    return stack.map(getLightAppearance).join(" over ");
  }
  return isAnchorLight(stack, configuration)
    ? "anchor light"
    : `${getLightAppearance(stack[0])} light`;
}

/** Merges the entries that share a name into one with a count, such as "2 masthead lights". */
function mergeEntries<Item>(entries: readonly LegendEntry<Item>[]): LegendEntry<Item>[] {
  return entries
    .filter((entry) => entries.find(({ name }) => name === entry.name) === entry)
    .map(({ name, stack }) => {
      const count = entries.filter((entry) => entry.name === name).length;
      return { name: count > 1 ? formatCount(count, name) : capitalizeText(name), stack };
    });
}

export function getLightLegend(configuration: Configuration): LegendEntry<Light>[] {
  return mergeEntries(
    groupLightStacks(configuration.lights)
      // Only all-round lights form a signal; the others are named one by one.
      .flatMap((stack): Stack<Light>[] =>
        stack[0].arc === "all-round" ? [stack] : stack.map((light) => [light])
      )
      .sort((first, second) => ARC_ORDER.indexOf(first[0].arc) - ARC_ORDER.indexOf(second[0].arc))
      .map((stack) => ({ name: getStackName(stack, configuration), stack }))
  );
}

export function getShapeLegend(configuration: Configuration): LegendEntry<Shape>[] {
  return mergeEntries(
    groupShapeStacks(configuration.shapes).map((stack) => ({
      name: stack.map((shape) => SHAPE_NAMES[shape.kind]).join(" over "),
      stack,
    }))
  );
}
