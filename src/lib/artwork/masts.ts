import { PAINTS } from "@/content/hulls/models/paints";
import { getPartBounds } from "@/lib/mesh/depth-order";
import { createLines, createPolyline, createRigging, createSolid } from "@/lib/mesh/primitives";
import type { Bounds, Model, Part, Range, Vector } from "@/lib/mesh/types";

/** Dark enough for the day sky, and light enough for the dusk. */
const MAST_COLOR = "#8793a4";
/** Above this height, something off the centerline hangs from a yard and not on a post. */
const LOWEST_YARD_HEIGHT = 76;
const LOWEST_STAYED_MAST_HEIGHT = 110;

/** The vertical extent that a mast, post or halyard has to span at one point of the deck. */
export interface Mount {
  x: number;
  y: number;
  z: Range;
}

function isOnYard({ y, z }: Mount): boolean {
  return y !== 0 && z[1] > LOWEST_YARD_HEIGHT;
}

function mergeMounts(mounts: readonly Mount[]): Mount[] {
  const mountsByKey = new Map<string, Mount>();
  for (const mount of mounts) {
    const key = `${Math.round(mount.x)},${Math.round(mount.y)}`;
    const { z } = mountsByKey.get(key) ?? mount;
    mountsByKey.set(key, { ...mount, z: [Math.min(z[0], mount.z[0]), Math.max(z[1], mount.z[1])] });
  }
  return [...mountsByKey.values()];
}

/** The top of the highest of `solids` that stands at the mount, or else the deck. */
function getBaseHeight(solids: readonly Bounds[], deckHeight: number, { x, y }: Mount): number {
  const contains = ([minimum, maximum]: Range, value: number): boolean =>
    value >= minimum - 0.5 && value <= maximum + 0.5;
  const tops = solids
    .filter((bounds) => contains(bounds.x, x) && contains(bounds.y, y))
    .map((bounds) => bounds.z[1]);
  return Math.max(deckHeight, ...tops);
}

function createMast({ x, y, z }: Mount, baseHeight: number): Part {
  const height = z[1] - baseHeight;
  const faces = [
    createLines(
      [
        [x, y, baseHeight],
        [x, y, z[1]],
      ],
      MAST_COLOR,
      1.8
    ),
  ];
  if (height > 55 && z[1] >= LOWEST_STAYED_MAST_HEIGHT) {
    // The thick lower mast and its crosstree end below the lowest light or shape.
    const houndsHeight = Math.min(baseHeight + height * 0.42, z[0] - 11);
    faces.push(
      createLines(
        [
          [x, y, baseHeight],
          [x, y, Math.max(houndsHeight, baseHeight)],
        ],
        MAST_COLOR,
        3.6
      ),
      createLines(
        [
          [x - 4, y, houndsHeight],
          [x + 4, y, houndsHeight],
          [x, y - 11, houndsHeight],
          [x, y + 11, houndsHeight],
        ],
        MAST_COLOR,
        1.6
      )
    );
  }
  return { ...createSolid(...faces), sortPoint: [x, y, baseHeight + 2] };
}

function createYardArm({ x, y, z }: Mount): Part {
  const end: Vector = [x, y, z[1]];
  return {
    ...createSolid(
      createLines([[x, 0, z[1]], end], MAST_COLOR, 1.8),
      createLines([end, [x, y, z[0]], end, [x, 0, z[1] + 12]], MAST_COLOR, 0.9)
    ),
    sortPoint: end,
  };
}

function createStays([bow, stern]: readonly [Vector, Vector], mounts: readonly Mount[]): Part[] {
  const stayPoints = mounts
    .filter(({ y, z }) => y === 0 && z[1] >= LOWEST_STAYED_MAST_HEIGHT)
    .sort((first, second) => second.x - first.x)
    .map(({ x, z }): Vector => [x, 0, Math.min(z[1] - 12, 116)]);
  return stayPoints.length > 0
    ? [createRigging(createPolyline([bow, ...stayPoints, stern], PAINTS.wire, 0.7))]
    : [];
}

/** Adds the masts, posts, yards and stays that carry `mounts`, so that nothing hangs in mid-air. */
export function addMasts(model: Model, mounts: readonly Mount[]): Model {
  const solids = model.parts
    .filter((part) => part.layer === "solid" && !part.sortPoint)
    .map(getPartBounds);
  const yardMounts = mergeMounts(mounts.filter(isOnYard));
  const mastMounts = mergeMounts([
    ...mounts.filter((mount) => !isOnYard(mount)),
    ...yardMounts.map(({ x, z }): Mount => ({ x, y: 0, z: [z[1], z[1] + 12] })),
  ]);
  const masts = mastMounts.flatMap((mount) => {
    const baseHeight = getBaseHeight(solids, model.deckHeight, mount);
    return baseHeight < mount.z[1] ? [createMast(mount, baseHeight)] : [];
  });
  const stays = model.stayPoints ? createStays(model.stayPoints, mastMounts) : [];
  return {
    ...model,
    parts: [...model.parts, ...masts, ...yardMounts.map(createYardArm), ...stays],
  };
}
