import { createBand, createLettering, createUprights, getPanelWidth, type Panel } from "./panel";
import { createPolygon, createSolid, UP } from "./primitives";
import type { Face, Part, Range, Vector } from "./types";
import { getCentroid, getNormal, getRingPairs, subtractVectors } from "./vector";

const GLASS = "#16283c";

/** A deckhouse, funnel, container or other box, with optional sloping and chamfered walls. */
export interface Block {
  x: Range;
  z: Range;
  halfWidth: number;
  /** The y of the center. */
  y?: number;
  color: string;
  topColor?: string;
  /** How far the top is set in from the bottom at each wall. A negative value overhangs. */
  foreRake?: number;
  aftRake?: number;
  sideRake?: number;
  /** The size of the cut at each forward corner. */
  chamfer?: number;
  bands?: readonly { z: Range; color: string }[];
  /** The heights of a continuous row of dark windows. */
  glazing?: Range;
  /** The height of each row of small cabin windows. */
  windowRows?: readonly number[];
  /** The distance between corrugations. */
  ribPitch?: number;
  /** Lettering on both sides. */
  label?: { text: string; z: Range; color: string };
}

/** The corners run from right to left as seen from outside. */
function createOutline(
  { y = 0, chamfer = 0 }: Block,
  [aft, fore]: Range,
  halfWidth: number,
  z: number
): Vector[] {
  const foreCorners: Vector[] =
    chamfer > 0
      ? [
          [fore - chamfer, y - halfWidth, z],
          [fore, y - halfWidth + chamfer, z],
          [fore, y + halfWidth - chamfer, z],
          [fore - chamfer, y + halfWidth, z],
        ]
      : [
          [fore, y - halfWidth, z],
          [fore, y + halfWidth, z],
        ];
  return [[aft, y - halfWidth, z], ...foreCorners, [aft, y + halfWidth, z]];
}

function createWall(block: Block, panel: Panel): Face[] {
  const { color, bands = [], glazing, windowRows = [], ribPitch, label } = block;
  const faces = [
    createBand(panel, block.z, color),
    ...bands.map((band) => createBand(panel, band.z, band.color)),
  ];
  if (ribPitch) {
    faces.push(
      createUprights(panel, block.z, { pitch: ribPitch, color: "#00000030", strokeWidth: 0.8 })
    );
  }
  if (glazing) {
    faces.push(
      createBand(panel, glazing, GLASS, 1.5 / getPanelWidth(panel)),
      createUprights(panel, glazing, { pitch: 9, color, strokeWidth: 1 })
    );
  }
  for (const z of windowRows) {
    faces.push({
      ...createUprights(panel, [z - 1.6, z + 1.6], { pitch: 10, color: GLASS, strokeWidth: 2.6 }),
      material: "window",
    });
  }
  if (label && Math.abs(panel.normal[1]) > 0.9) {
    faces.push(createLettering(panel, label.text, label.z, label.color));
  }
  return faces.filter((face) => face.points.length > 0);
}

export function createBlock(block: Block): Part {
  const { x, z, halfWidth, foreRake = 0, aftRake = 0, sideRake = 0 } = block;
  const bottom = createOutline(block, x, halfWidth, z[0]);
  const top = createOutline(block, [x[0] + aftRake, x[1] - foreRake], halfWidth - sideRake, z[1]);
  const center = getCentroid([...bottom, ...top]);
  const edges = bottom.map((point, index): Panel["left"] => [point, top[index] ?? point]);
  const walls = getRingPairs(edges).flatMap(([right, left]) => {
    const corners = [left[0], right[0], right[1], left[1]];
    return createWall(block, {
      left,
      right,
      normal: getNormal(corners, subtractVectors(getCentroid(corners), center)),
    });
  });
  return createSolid(createPolygon(top, block.topColor ?? block.color, UP), ...walls);
}
