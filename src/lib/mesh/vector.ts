import type { Vector } from "./types";

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolateVectors(from: Vector, to: Vector, fraction: number): Vector {
  return [
    interpolate(from[0], to[0], fraction),
    interpolate(from[1], to[1], fraction),
    interpolate(from[2], to[2], fraction),
  ];
}

export function addVectors(first: Vector, second: Vector): Vector {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDistance(first: Vector, second: Vector): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

export function getCentroid(points: readonly Vector[]): Vector {
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}

/** Pairs each item with the next one. */
export function getAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Pairs each item with the next one, and the last with the first. */
export function getRingPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return getAdjacentPairs([...items, ...items.slice(0, 1)]);
}

/** The unit normal of a polygon by Newell's method, on the side that `outward` points to. */
export function getNormal(points: readonly Vector[], outward: Vector): Vector {
  let x = 0;
  let y = 0;
  let z = 0;
  for (const [from, to] of getRingPairs(points)) {
    x += (from[1] - to[1]) * (from[2] + to[2]);
    y += (from[2] - to[2]) * (from[0] + to[0]);
    z += (from[0] - to[0]) * (from[1] + to[1]);
  }
  const sign = x * outward[0] + y * outward[1] + z * outward[2] < 0 ? -1 : 1;
  return scaleVector([x, y, z], sign / (Math.hypot(x, y, z) || 1));
}
