import { createBlock } from "@/lib/mesh/block";
import { getSheerLine, type HullLines } from "@/lib/mesh/hull-body";
import {
  createDots,
  createLines,
  createLoft,
  createOnBothSides,
  createPolyline,
  createRail,
  createRing,
  createSolid,
} from "@/lib/mesh/primitives";
import type { Face, Part, Range, Vector } from "@/lib/mesh/types";
import { PAINTS } from "./paints";

/** The thin overhanging roof of a wheelhouse. */
export function createRoof(
  x: Range,
  z: number,
  halfWidth: number,
  color: string = PAINTS.white
): Part {
  return createBlock({ x, z: [z, z + 2.4], halfWidth, chamfer: 7, color });
}

export function createFunnel(x: Range, z: Range, color: string, y = 0): Part {
  const top = z[1];
  return createBlock({
    x,
    z,
    y,
    halfWidth: y === 0 ? 9 : 4.5,
    foreRake: (x[1] - x[0]) * 0.25,
    chamfer: 2,
    color,
    topColor: PAINTS.black,
    bands: [
      { z: [top - 12, top - 8], color: PAINTS.white },
      { z: [top - 4, top], color: PAINTS.black },
    ],
  });
}

export function createRadar(x: number, z: number): Part {
  return createSolid(
    createLines(
      [
        [x, 0, z],
        [x, 0, z + 7],
      ],
      PAINTS.steel,
      2.4
    ),
    createLines(
      [
        [x - 6, -6, z + 8],
        [x + 6, 6, z + 8],
      ],
      PAINTS.white,
      2
    )
  );
}

export function createRadome(x: number, y: number, z: number): Part {
  return createSolid(
    createLines(
      [
        [x, y, z],
        [x, y, z + 5],
      ],
      PAINTS.steel,
      2.4
    ),
    createDots([[x, y, z + 8]], PAINTS.white, 9)
  );
}

/** A cylinder across the deck: a winch, a net drum or a cable reel. */
export function createDrum(
  [x, y, z]: Vector,
  radius: number,
  halfWidth: number,
  color: string
): Part {
  const rings = [-halfWidth, -halfWidth + 2, halfWidth - 2, halfWidth].map((offset) =>
    createRing([x, y + offset, z], [radius, 0, radius])
  );
  const hubs = createOnBothSides(
    (side): Face => ({
      ...createDots([[x, y + side * halfWidth, z]], PAINTS.charcoal, radius * 0.6),
      normal: [0, side, 0],
    })
  );
  return createSolid(
    ...createLoft(rings, (ringIndex) => (ringIndex === 1 ? color : PAINTS.steel)),
    ...hubs
  );
}

/** A pedestal with a jib that reaches to `tip`, and a hook. */
export function createCrane(
  base: Vector,
  pedestalHeight: number,
  tip: Vector,
  color: string
): Part {
  const pivot: Vector = [base[0], base[1], base[2] + pedestalHeight];
  const hook: Vector = [tip[0], tip[1], tip[2] - 13];
  return createSolid(
    createLines([tip, hook], PAINTS.wire, 0.8),
    createDots([hook], PAINTS.charcoal, 3),
    createLines([base, pivot], color, 6),
    createLines([pivot, tip], color, 3.2),
    createDots([pivot], color, 8)
  );
}

/** A frame across the deck, which leans from `baseX` to `topX`. */
export function createGantry(
  [baseX, topX]: readonly [number, number],
  z: Range,
  halfWidth: number,
  color: string
): Part[] {
  const topHalfWidth = halfWidth * 0.8;
  return [
    ...createOnBothSides((side) =>
      createSolid(
        createPolyline(
          [
            [baseX, side * halfWidth, z[0]],
            [topX, side * topHalfWidth, z[1]],
            [baseX + 20, side * halfWidth, z[0]],
          ],
          color,
          3.6
        )
      )
    ),
    createSolid(
      createLines(
        [
          [topX, -topHalfWidth, z[1]],
          [topX, topHalfWidth, z[1]],
        ],
        color,
        4.4
      ),
      createDots(
        [
          [topX, -topHalfWidth, z[1]],
          [topX, topHalfWidth, z[1]],
        ],
        color,
        5.4
      )
    ),
  ];
}

/** A guardrail on each side of a hull, between two fractions of her length. */
export function createGuardrails(lines: HullLines, fractions: Range, height: number): Part[] {
  return createOnBothSides((side): Part => {
    const rail = createRail(getSheerLine(lines, side, fractions), height, PAINTS.steel);
    return { layer: "solid", faces: [rail], sortPoint: [0, side * (lines.halfBreadth + 2), 0] };
  });
}

export function createLifeboats(x: Range, y: number, z: number): Part[] {
  return createOnBothSides((side) =>
    createBlock({
      x,
      y: side * y,
      z: [z, z + 7],
      halfWidth: 4,
      foreRake: 4,
      aftRake: 2,
      sideRake: 1.5,
      color: PAINTS.orange,
      bands: [{ z: [z, z + 2], color: PAINTS.oxide }],
    })
  );
}

/** A seated person in a small boat, with one arm stretched to each of `hands`. */
export function createSailor([x, y, z]: Vector, jacketColor: string, hands: Vector[]): Part {
  const shoulder: Vector = [x, y, z + 23];
  const torso = [
    createRing([x, y, z], [7, 9, 0]),
    createRing([x, y, z + 21], [6, 10, 0]),
    createRing([x, y, z + 26], [3, 5, 0]),
  ];
  return createSolid(
    createLines(
      hands.flatMap((hand) => [shoulder, hand]),
      jacketColor,
      4.4
    ),
    ...createLoft(torso, jacketColor),
    createDots(hands, "#d9a27e", 4.6),
    createDots([[x, y, z + 33.5]], PAINTS.navy, 11),
    createDots([[x, y, z + 31]], "#d9a27e", 9.6)
  );
}
