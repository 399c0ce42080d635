import { createDots, createPolygon, UP } from "./primitives";
import type { Face, Model, Part, Range, Vector } from "./types";
import {
  getAdjacentPairs,
  getNormal,
  getRingPairs,
  interpolate,
  interpolateVectors,
} from "./vector";

const FOAM = "#e6f1f7";
const TIRE = "#14171c";
/** The stations of the plan, as fractions of the length from the stern. */
const STATION_FRACTIONS = [0, 0.07, 0.24, 0.44, 0.62, 0.75, 0.86, 0.94, 1];

export interface HullLines {
  x: Range;
  halfBreadth: number;
  /** The height of the top of the side at the stern, amidships and at the bow. */
  sheer: readonly [stern: number, midships: number, bow: number];
  /** How far the stern and the bow overhang the waterline. */
  overhang: readonly [stern: number, bow: number];
  /** The breadth at the stern and at the bow, as fractions of the greatest breadth. */
  endBreadths: readonly [stern: number, bow: number];
  /** The fraction of the length at which the bow starts to narrow. */
  shoulder: number;
  color: string;
  bootTop?: { height: number; color: string };
  /** A stripe along the top of the side. */
  sheerStrake?: { depth: number; color: string };
  deckColor: string;
  /** The depth of the deck below the top of the side. */
  bulwarkHeight?: number;
  hasTireFenders?: boolean;
}

/** One upright edge of the side, from the waterline to the sheer. */
type Rib = readonly [waterline: Vector, sheer: Vector];

function createRib(lines: HullLines, fraction: number, side: number): Rib {
  const { x, halfBreadth, sheer, overhang, endBreadths, shoulder } = lines;
  const bowFraction = Math.max(0, (fraction - shoulder) / (1 - shoulder));
  const sternFraction = Math.max(0, 1 - fraction / 0.3);
  const y =
    side *
    halfBreadth *
    (1 - (1 - endBreadths[1]) * bowFraction ** 2.2 - (1 - endBreadths[0]) * sternFraction ** 2.5);
  const z =
    sheer[1] +
    (sheer[2] - sheer[1]) * Math.max(0, (fraction - 0.4) / 0.6) ** 2 +
    (sheer[0] - sheer[1]) * Math.max(0, 1 - fraction / 0.4) ** 2;
  const flare = 0.1 + 0.3 * bowFraction * (1 - endBreadths[1]);
  return [
    [interpolate(x[0] + overhang[0], x[1] - overhang[1], fraction), y * (1 - flare), 0],
    [interpolate(x[0], x[1], fraction), y, z],
  ];
}

/** The point of `rib` at `height` above the water or, if it is negative, below the sheer. */
function getRibPoint([waterline, sheer]: Rib, height: number): Vector {
  return interpolateVectors(waterline, sheer, (height < 0 ? sheer[2] + height : height) / sheer[2]);
}

function getOutwardNormal([first, second]: [Rib, Rib]): Vector {
  const outward: Vector = [second[1][1] - first[1][1], first[1][0] - second[1][0], 0];
  return getNormal([first[0], second[0], second[1], first[1]], outward);
}

function createSidePanel(lines: HullLines, ribs: [Rib, Rib]): Face[] {
  const [first, second] = ribs;
  const normal = getOutwardNormal(ribs);
  const createStrake = (getEdge: (rib: Rib) => Rib, color: string): Face => {
    const [secondBottom, secondTop] = getEdge(second);
    return { kind: "polygon", points: [...getEdge(first), secondTop, secondBottom], color, normal };
  };
  const { bootTop, sheerStrake } = lines;
  const faces = [createStrake((rib) => rib, lines.color)];
  if (bootTop) {
    faces.push(createStrake((rib) => [rib[0], getRibPoint(rib, bootTop.height)], bootTop.color));
  }
  if (sheerStrake) {
    faces.push(
      createStrake((rib) => [getRibPoint(rib, -sheerStrake.depth), rib[1]], sheerStrake.color)
    );
  }
  faces.push({
    kind: "lines",
    points: [first[0], second[0]],
    color: `${FOAM}b0`,
    strokeWidth: 1,
    normal,
  });
  return faces;
}

function createFender(ribs: [Rib, Rib]): Face[] {
  const center = interpolateVectors(getRibPoint(ribs[0], -7), getRibPoint(ribs[1], -7), 0.5);
  const normal = getOutwardNormal(ribs);
  return [
    { ...createDots([center], TIRE, 9), normal },
    { ...createDots([center], "#59616d", 3.4), normal },
  ];
}

function createDeck(lines: HullLines, panels: [Rib, Rib][]): Part {
  const depth = -(lines.bulwarkHeight ?? 0.01);
  const strips = getAdjacentPairs(STATION_FRACTIONS).map(([aft, fore]) => {
    const corners = [
      createRib(lines, aft, -1),
      createRib(lines, fore, -1),
      createRib(lines, fore, 1),
      createRib(lines, aft, 1),
    ];
    return {
      ...createPolygon(
        corners.map((rib) => getRibPoint(rib, depth)),
        lines.deckColor,
        UP
      ),
      normal: UP,
    };
  });
  const bulwarks = panels.map((ribs): Face => {
    const [first, second] = ribs;
    const [x, y] = getOutwardNormal(ribs);
    return {
      kind: "polygon",
      points: [getRibPoint(first, depth), first[1], second[1], getRibPoint(second, depth)],
      color: lines.sheerStrake?.color ?? lines.color,
      normal: [-x, -y, 0],
    };
  });
  return { layer: "deck", faces: lines.bulwarkHeight ? [...strips, ...bulwarks] : strips };
}

/** The points along the top of one side, between two fractions of the length. */
export function getSheerLine(lines: HullLines, side: number, [from, to]: Range): Vector[] {
  return STATION_FRACTIONS.filter((fraction) => fraction >= from && fraction <= to).map(
    (fraction) => createRib(lines, fraction, side)[1]
  );
}

/** A model of a hull with `parts` standing in her. */
export function createHullModel(lines: HullLines, parts: readonly Part[], hasStays = false): Model {
  const { x, halfBreadth, sheer, overhang } = lines;
  const ribs = [
    ...STATION_FRACTIONS.map((fraction) => createRib(lines, fraction, -1)),
    ...STATION_FRACTIONS.map((fraction) => createRib(lines, fraction, 1)).reverse(),
  ];
  // A pointed bow has two coincident ribs, with no panel between them.
  const panels = getRingPairs(ribs).filter(
    ([first, second]) => first[1][0] !== second[1][0] || first[1][1] !== second[1][1]
  );
  const shell: Part = {
    layer: "shell",
    faces: [
      ...panels.flatMap((panel) => createSidePanel(lines, panel)),
      ...(lines.hasTireFenders ? panels.flatMap(createFender) : []),
    ],
  };
  return {
    parts: [createDeck(lines, panels), ...parts, shell],
    deckHeight: sheer[1] - (lines.bulwarkHeight ?? 0),
    footprint: { x: [x[0] + overhang[0], x[1] - overhang[1]], y: [-halfBreadth, halfBreadth] },
    stayPoints: hasStays
      ? [
          [x[1] - 2, 0, sheer[2]],
          [x[0] + 3, 0, sheer[0]],
        ]
      : undefined,
  };
}
