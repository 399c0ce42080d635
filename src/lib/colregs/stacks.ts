import { getDirection } from "./projection";
import type { Configuration, Light, Position, Shape } from "./types";

/** Lights or shapes in one vertical line, from top to bottom. */
export type Stack<Item extends Position> = readonly [Item, ...Item[]];

export function isInVerticalLine(first: Position, second: Position): boolean {
  return first.x === second.x && first.y === second.y;
}

/** Returns the stacks in descending order of their top item. */
function groupStacks<Item extends Position>(
  items: readonly Item[],
  canShareStack: (first: Item, second: Item) => boolean
): Stack<Item>[] {
  const stacks: [Item, ...Item[]][] = [];
  for (const item of [...items].sort((first, second) => second.z - first.z)) {
    const stack = stacks.find(([top]) => isInVerticalLine(top, item) && canShareStack(top, item));
    if (stack) {
      stack.push(item);
    } else {
      stacks.push([item]);
    }
  }
  return stacks;
}

/** The lights of a stack share one arc, so a stack is visible or hidden as a whole. */
export function groupLightStacks(lights: readonly Light[]): Stack<Light>[] {
  return groupStacks(lights, (first, second) => first.arc === second.arc);
}

export function groupShapeStacks(shapes: readonly Shape[]): Stack<Shape>[] {
  return groupStacks(shapes, () => true);
}

/** An anchor light is a single all-round white on a vessel that shows a ball by day. */
export function isAnchorLight(stack: Stack<Light>, configuration: Configuration): boolean {
  return (
    stack.length === 1 &&
    stack[0].arc === "all-round" &&
    stack[0].color === "white" &&
    configuration.shapes.some((shape) => shape.kind === "ball")
  );
}

/** Returns the distance of `position` to the observer's right of amidships, in meters. */
export function getLateralOffset(position: Position, bearingDegrees: number): number {
  const { sine, cosine } = getDirection(bearingDegrees);
  return position.x * sine - position.y * cosine;
}
