import type { Configuration, Light } from "@/lib/colregs/types";

/** One ring segment of the arcs diagram. */
export interface PlanArc extends Pick<Light, "arc" | "color"> {
  radiusFraction: number;
  isFilled: boolean;
}

const INNER_RADIUS_FRACTION = 0.56;
const OUTER_RADIUS_FRACTION = 0.86;

/**
 * The sidelights and sternlight are sectors of the inner circle. The masthead and towing lights
 * share the ring around it, and each color of all-round light has a ring outside that.
 */
export function getPlanArcs({ lights }: Configuration): PlanArc[] {
  const distinct = [
    ...new Map(lights.map(({ arc, color }) => [`${arc} ${color}`, { arc, color }])).values(),
  ];
  const allRound = distinct.filter(({ arc }) => arc === "all-round");
  const sectored = distinct.filter(
    ({ arc, color }) => arc === "masthead" || (arc === "stern" && color === "yellow")
  );
  const inner = distinct.filter((light) => !(allRound.includes(light) || sectored.includes(light)));
  const rings = [...(sectored.length > 0 ? [sectored] : []), ...allRound.map((light) => [light])];
  const ringSpacing = Math.min(
    0.14,
    (OUTER_RADIUS_FRACTION - INNER_RADIUS_FRACTION) / rings.length
  );
  const getRadiusFraction = (ringIndex: number): number =>
    OUTER_RADIUS_FRACTION - 0.03 - (rings.length - 1 - ringIndex) * ringSpacing;
  return [
    ...inner.map((light) => ({ ...light, radiusFraction: getRadiusFraction(-1), isFilled: true })),
    ...rings.flatMap((ring, ringIndex) =>
      ring.map((light) => ({
        ...light,
        radiusFraction: getRadiusFraction(ringIndex),
        isFilled: inner.length === 0 && ringIndex === 0,
      }))
    ),
  ];
}
