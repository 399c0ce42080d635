import { projectLights, projectShapes, SMALLEST_CARD_SIZE } from "./projection";
import { isInVerticalLine } from "./stacks";
import type { Configuration, Position, TimeOfDay } from "./types";
import { ARC_DEGREES, getAngleFromBow, isSidelight, SIDELIGHT_OVERLAP_DEGREES } from "./visibility";

/** Annex I 9(a)(ii): a light may fade within 5° of the limit of its arc. */
const CUT_OFF_MARGIN_DEGREES = 5;
/** The least space between two lights or shapes, in points. */
const MIN_GAP = 2;
/** A sidelight just under a stack needs this many times the usual horizontal distance. */
const SIDELIGHT_CLEARANCE = 1.6;

function hasPair<Item>(items: Item[], predicate: (first: Item, second: Item) => boolean): boolean {
  return items.some((first, index) =>
    items.slice(index + 1).some((second) => predicate(first, second))
  );
}

function isNearCutOff(bearingDegrees: number): boolean {
  const angle = Math.abs(getAngleFromBow(bearingDegrees));
  return (
    Math.abs(angle - ARC_DEGREES.starboard) <= CUT_OFF_MARGIN_DEGREES ||
    (angle > 0 && angle <= SIDELIGHT_OVERLAP_DEGREES + CUT_OFF_MARGIN_DEGREES)
  );
}

/** End-on, everything on the centerline lines up, and a lookout has to read that picture too. */
function isAlignmentExpected(first: Position, second: Position, bearingDegrees: number): boolean {
  const isEndOn = bearingDegrees % 180 === 0;
  return isInVerticalLine(first, second) || (isEndOn && (first.y === 0 || second.y === 0));
}

function areLightsLegible(configuration: Configuration, bearingDegrees: number): boolean {
  const lights = projectLights(configuration, bearingDegrees, SMALLEST_CARD_SIZE);
  const hasConflict = hasPair(lights, (first, second) => {
    const minimumDistance = first.radius + second.radius + MIN_GAP;
    const horizontalDistance = Math.abs(first.x - second.x);
    const distance = Math.hypot(horizontalDistance, first.y - second.y);
    if (isAlignmentExpected(first.light, second.light, bearingDegrees)) {
      return distance < minimumDistance;
    }
    const isSidelightNearby =
      bearingDegrees !== 0 &&
      (isSidelight(first.light) || isSidelight(second.light)) &&
      distance < 3 * minimumDistance;
    return horizontalDistance < minimumDistance * (isSidelightNearby ? SIDELIGHT_CLEARANCE : 1);
  });
  return lights.length > 0 && !hasConflict;
}

function areShapesLegible(configuration: Configuration, bearingDegrees: number): boolean {
  const shapes = projectShapes(configuration, bearingDegrees, SMALLEST_CARD_SIZE);
  return !hasPair(shapes, (first, second) => {
    const horizontalGap = Math.abs(first.x - second.x) - first.width;
    const verticalGap = Math.abs(first.y - second.y) - (first.height + second.height) / 2;
    const isSeparate = horizontalGap >= MIN_GAP || verticalGap >= 2 * first.width;
    return !(isSeparate || isInVerticalLine(first.shape, second.shape));
  });
}

/**
 * Whether a question can be set from `bearingDegrees` on the smallest card. At night, some light
 * shows, no light is near its cut-off, no two merge, and none lines up with a light that it is not
 * stacked with. By day, no shape comes close to a shape that it is not stacked with.
 */
export function isLegibleBearing(
  configuration: Configuration,
  timeOfDay: TimeOfDay,
  bearingDegrees: number
): boolean {
  return timeOfDay === "day"
    ? areShapesLegible(configuration, bearingDegrees)
    : !isNearCutOff(bearingDegrees) && areLightsLegible(configuration, bearingDegrees);
}
