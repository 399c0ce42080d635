import { createBlock } from "@/lib/mesh/block";
import { createHullModel } from "@/lib/mesh/hull-body";
import { createOnBothSides } from "@/lib/mesh/primitives";
import type { Model } from "@/lib/mesh/types";
import { createFunnel, createRoof } from "./fittings";
import { SHIP_LINES } from "./merchant-ships";
import { PAINTS } from "./paints";

/** A tug with a raised wheelhouse, locked into the notch in the stern of a barge. */
export function createCompositeUnit(): Model {
  const barge = createHullModel(
    {
      ...SHIP_LINES,
      x: [-68, 153],
      sheer: [25, 24, 30],
      overhang: [0, 18],
      endBreadths: [1, 0.25],
      shoulder: 0.72,
      color: PAINTS.charcoal,
      bootTop: { height: 6, color: PAINTS.oxide },
      sheerStrake: { depth: 1.6, color: PAINTS.yellow },
    },
    [-58, -18, 22, 62].map((x) =>
      createBlock({
        x: [x, x + 36],
        z: [22, 35],
        halfWidth: 31,
        sideRake: 7,
        foreRake: 2,
        aftRake: 2,
        color: PAINTS.teal,
        ribPitch: 9,
      })
    )
  );
  const tug = createHullModel(
    {
      ...SHIP_LINES,
      x: [-153, -68],
      halfBreadth: 31,
      sheer: [17, 16, 27],
      overhang: [6, 2],
      endBreadths: [0.7, 0.55],
      color: PAINTS.red,
      bootTop: { height: 3, color: PAINTS.black },
    },
    [
      createBlock({
        x: [-126, -76],
        z: [14, 38],
        halfWidth: 22,
        color: PAINTS.white,
        windowRows: [31],
      }),
      createBlock({
        x: [-102, -82],
        z: [38, 65],
        halfWidth: 10,
        color: PAINTS.white,
        windowRows: [51],
      }),
      createBlock({ x: [-112, -76], z: [65, 67], halfWidth: 40, color: PAINTS.steel }),
      createBlock({
        x: [-105, -78],
        z: [67, 81],
        halfWidth: 20,
        foreRake: -2,
        chamfer: 5,
        color: PAINTS.white,
        glazing: [72, 78.5],
      }),
      createRoof([-107, -73], 81, 22, PAINTS.red),
      ...createOnBothSides((side) => createFunnel([-125, -113], [38, 60], PAINTS.red, side * 14)),
    ]
  );
  return {
    ...barge,
    parts: [...tug.parts, ...barge.parts],
    deckHeight: 16,
    footprint: { x: [-147, 135], y: barge.footprint.y },
  };
}
