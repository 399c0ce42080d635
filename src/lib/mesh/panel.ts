import { createLines, createPolygon } from "./primitives";
import type { Face, Range, Vector } from "./types";
import { getAdjacentPairs, getDistance, interpolateVectors } from "./vector";

/** A wall: its two upright edges, left and right as seen from outside, each from bottom to top. */
export interface Panel {
  left: readonly [Vector, Vector];
  right: readonly [Vector, Vector];
  normal: Vector;
}

/** Strokes on a grid that is 2 wide and 4 high, as x,y digit pairs. A space lifts the pen. */
const LETTER_STROKES: Readonly<Record<string, string>> = {
  "3": "04242000 1222",
  I: "1014",
  L: "040020",
  M: "0004122420",
  O: "0004242000",
  P: "0004242202",
  T: "1014 0424",
};
const DIGIT_PAIR = /\d\d/g;

/** The point at height `z` that lies `fraction` of the way from the left edge to the right. */
function getPanelPoint({ left, right }: Panel, fraction: number, z: number): Vector {
  const getEdgePoint = ([bottom, top]: Panel["left"]): Vector =>
    interpolateVectors(bottom, top, (z - bottom[2]) / (top[2] - bottom[2]));
  return interpolateVectors(getEdgePoint(left), getEdgePoint(right), fraction);
}

export function getPanelWidth({ left, right }: Panel): number {
  return getDistance(left[0], right[0]);
}

/** A rectangle between two heights, inset from each edge by `margin` as a fraction of the width. */
export function createBand(panel: Panel, [bottom, top]: Range, color: string, margin = 0): Face {
  const points = [
    getPanelPoint(panel, margin, bottom),
    getPanelPoint(panel, 1 - margin, bottom),
    getPanelPoint(panel, 1 - margin, top),
    getPanelPoint(panel, margin, top),
  ];
  return { ...createPolygon(points, color, panel.normal), normal: panel.normal };
}

/** Upright strokes about `pitch` apart, for mullions, ribs and small windows. */
export function createUprights(
  panel: Panel,
  [bottom, top]: Range,
  { pitch, color, strokeWidth }: { pitch: number; color: string; strokeWidth: number }
): Face {
  const gapCount = Math.max(1, Math.round(getPanelWidth(panel) / pitch));
  const points = Array.from({ length: gapCount - 1 }, (_, index) => (index + 1) / gapCount).flatMap(
    (fraction) => [getPanelPoint(panel, fraction, bottom), getPanelPoint(panel, fraction, top)]
  );
  return { ...createLines(points, color, strokeWidth), normal: panel.normal };
}

/** `text` centered on the panel between two heights. */
export function createLettering(
  panel: Panel,
  text: string,
  [bottom, top]: Range,
  color: string
): Face {
  const gridSize = (top - bottom) / 4;
  const columnFraction = gridSize / getPanelWidth(panel);
  const startFraction = 0.5 - ((text.length * 3.2 - 1.2) * columnFraction) / 2;
  const points = [...text].flatMap((letter, letterIndex) =>
    (LETTER_STROKES[letter] ?? "").split(" ").flatMap((stroke) => {
      const path = (stroke.match(DIGIT_PAIR) ?? []).map((pair) =>
        getPanelPoint(
          panel,
          startFraction + (letterIndex * 3.2 + Number(pair[0])) * columnFraction,
          bottom + Number(pair[1]) * gridSize
        )
      );
      return getAdjacentPairs(path).flat();
    })
  );
  return { ...createLines(points, color, gridSize * 0.62), normal: panel.normal };
}
