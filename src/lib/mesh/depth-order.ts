import type { Bounds, Part, Range, Vector } from "./types";

/** Boxes that overlap by no more than this count as separate. */
const CONTACT_TOLERANCE = 1.01;
const LAYER_RANKS: Readonly<Record<Part["layer"], number>> = {
  rigging: 0,
  deck: 1,
  solid: 2,
  shell: 3,
};

export function getBounds(points: readonly Vector[]): Bounds {
  const getRange = (axis: 0 | 1 | 2): Range => {
    const values = points.map((point) => point[axis]);
    return [Math.min(...values), Math.max(...values)];
  };
  return { x: getRange(0), y: getRange(1), z: getRange(2) };
}

export function getPartBounds(part: Part): Bounds {
  return getBounds(part.sortPoint ? [part.sortPoint] : part.faces.flatMap((face) => face.points));
}

/** 1 if `first` lies wholly on the positive side of `second`, -1 for the reverse, else 0. */
function compareRanges(first: Range, second: Range): number {
  return (
    Number(first[0] >= second[1] - CONTACT_TOLERANCE) -
    Number(second[0] >= first[1] - CONTACT_TOLERANCE)
  );
}

/** Rigging spans other parts on both sides, so its own bounds would make the order circular. */
const UNBOUNDED: Bounds = getBounds([
  [-1e6, -1e6, -1e6],
  [1e6, 1e6, 1e6],
]);

/** How two parts lie along each axis, and which is drawn later if they intersect. */
interface Relation {
  x: number;
  y: number;
  z: number;
  rank: number;
}

/**
 * Whether the first part of `relation` has to be drawn after the second. If each is nearer along a
 * different axis, they cannot overlap on screen and neither has to.
 */
function isDrawnAfter({ x, y, z, rank }: Relation, signX: number, signY: number): boolean {
  if (x === 0 && y === 0 && z === 0) {
    return rank > 0;
  }
  return x * signX >= 0 && y * signY >= 0 && z >= 0;
}

function sortTopologically(relations: Relation[][], signX: number, signY: number): number[] {
  const order: number[] = [];
  const visited = new Set<number>();
  const visitPart = (index: number): void => {
    visited.add(index);
    relations[index]?.forEach((relation, otherIndex) => {
      if (!visited.has(otherIndex) && isDrawnAfter(relation, signX, signY)) {
        visitPart(otherIndex);
      }
    });
    order.push(index);
  };
  for (const index of relations.keys()) {
    if (!visited.has(index)) {
      visitPart(index);
    }
  }
  return order;
}

/**
 * The indices of `parts` from back to front, for each quadrant of bearing clockwise from the bow.
 * Parts are separated by planes along the axes, so the order is constant within a quadrant.
 */
export function getDrawOrders(parts: readonly Part[]): number[][] {
  const entries = parts.map((part, index) => ({
    bounds: part.layer === "rigging" ? UNBOUNDED : getPartBounds(part),
    isSolid: part.layer === "solid",
    rank: LAYER_RANKS[part.layer] * parts.length + index,
  }));
  const relations = entries.map((first) =>
    entries.map(
      (second): Relation => ({
        x: compareRanges(first.bounds.x, second.bounds.x),
        y: compareRanges(first.bounds.y, second.bounds.y),
        z: first.isSolid && second.isSolid ? compareRanges(first.bounds.z, second.bounds.z) : 0,
        rank: first.rank - second.rank,
      })
    )
  );
  return [
    sortTopologically(relations, 1, 1),
    sortTopologically(relations, -1, 1),
    sortTopologically(relations, -1, -1),
    sortTopologically(relations, 1, -1),
  ];
}
