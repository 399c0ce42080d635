import type { Face, Part, Range, Vector } from "./types";
import {
  getAdjacentPairs,
  getCentroid,
  getNormal,
  getRingPairs,
  interpolate,
  subtractVectors,
} from "./vector";

export const UP: Vector = [0, 0, 1];

export function createPolygon(points: readonly Vector[], color: string, outward: Vector): Face {
  return { kind: "polygon", points, color, normal: getNormal(points, outward) };
}

/** A polygon with no thickness, such as a sail or a fin. */
export function createSheet(points: readonly Vector[], color: string): Face {
  return { ...createPolygon(points, color, UP), isDoubleSided: true };
}

/** A separate line for each pair of `points`. */
export function createLines(points: readonly Vector[], color: string, strokeWidth: number): Face {
  return { kind: "lines", points, color, strokeWidth };
}

export function createPolyline(
  points: readonly Vector[],
  color: string,
  strokeWidth: number
): Face {
  return createLines(getAdjacentPairs(points).flat(), color, strokeWidth);
}

export function createDots(points: readonly Vector[], color: string, diameter: number): Face {
  return { kind: "dots", points, color, strokeWidth: diameter };
}

export function createSolid(...faces: Face[]): Part {
  return { layer: "solid", faces };
}

/** Thin lines that are drawn behind every other part, where a wrong order would not show. */
export function createRigging(...faces: Face[]): Part {
  return { layer: "rigging", faces };
}

/** Calls `create` with the sign of y for port and then for starboard. */
export function createOnBothSides<Item>(create: (side: number) => Item | Item[]): Item[] {
  return [-1, 1].flatMap(create);
}

/** `count` evenly spaced values that include both ends of `range`. */
export function getSteps([minimum, maximum]: Range, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    interpolate(minimum, maximum, index / (count - 1))
  );
}

/** An elliptical ring around `center`. `radii` is zero on the axis that passes through it. */
export function createRing(center: Vector, radii: Vector, sideCount = 8): Vector[] {
  return Array.from({ length: sideCount }, (_, index) => {
    const angle = ((index + 0.5) / sideCount) * 2 * Math.PI;
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    return [
      center[0] + radii[0] * cosine,
      center[1] + radii[1] * (radii[0] === 0 ? cosine : sine),
      center[2] + radii[2] * sine,
    ];
  });
}

/** A closed skin over `rings` of equal point count. A color function colors each panel. */
export function createLoft(
  rings: readonly (readonly Vector[])[],
  color: string | ((ringIndex: number, sideIndex: number) => string)
): Face[] {
  const getColor = typeof color === "string" ? (): string => color : color;
  const sides = getAdjacentPairs(rings).flatMap(([first, second], ringIndex) => {
    const axisPoint = getCentroid([...first, ...second]);
    const secondEdges = getRingPairs(second);
    return getRingPairs(first).map(([start, end], sideIndex) => {
      const points = [end, start, ...(secondEdges[sideIndex] ?? [])];
      return createPolygon(
        points,
        getColor(ringIndex, sideIndex),
        subtractVectors(getCentroid(points), axisPoint)
      );
    });
  });
  const center = getCentroid(rings.flat());
  const caps = [0, rings.length - 1].map((ringIndex) => {
    const ring = rings[ringIndex] ?? [];
    return createPolygon(
      ring,
      getColor(Math.max(ringIndex - 1, 0), 0),
      subtractVectors(getCentroid(ring), center)
    );
  });
  return [...caps, ...sides];
}

/** A guardrail along `path`, with a stanchion at each point. */
export function createRail(path: readonly Vector[], height: number, color: string): Face {
  const top = path.map(([x, y, z]): Vector => [x, y, z + height]);
  const stanchions = path.flatMap(([x, y, z]): Vector[] => [
    [x, y, z],
    [x, y, z + height],
  ]);
  return createLines([...getAdjacentPairs(top).flat(), ...stanchions], color, 0.8);
}
