import { PAINTS } from "@/content/hulls/models/paints";
import type { Scenery, TimeOfDay } from "@/lib/colregs/types";
import {
  createDots,
  createLines,
  createLoft,
  createOnBothSides,
  createPolyline,
  createRing,
  createSheet,
  createSolid,
  getSteps,
} from "@/lib/mesh/primitives";
import type { Face, Model, Part, Vector } from "@/lib/mesh/types";
import { addVectors, interpolateVectors, scaleVector } from "@/lib/mesh/vector";

const LAMP_COLOR = "#ffe9b8";

/** A rope that sags between two points. */
export function createRope(from: Vector, to: Vector, color: string): Part {
  const path = getSteps([0, 1], 7).map((fraction) =>
    addVectors(interpolateVectors(from, to, fraction), [0, 0, -4 * Math.sin(fraction * Math.PI)])
  );
  return {
    ...createSolid(createPolyline(path, color, 1.5)),
    sortPoint: interpolateVectors(from, to, 0.6),
  };
}

function createAnchorCable({ footprint, deckHeight }: Model): Part[] {
  const bowX = footprint.x[1];
  const links = getSteps([0, 1], 11).map(
    (fraction): Vector => [bowX + 10 + 24 * fraction ** 1.3, 0, (deckHeight + 8) * (1 - fraction)]
  );
  return [
    {
      ...createSolid(
        createPolyline(links, PAINTS.black, 1.6),
        createDots(links, PAINTS.steel, 2.8)
      ),
      sortPoint: [bowX + 40, 0, 0],
    },
  ];
}

function createRock([x, y, height]: Vector, radius: number): Part {
  const rings = [
    createRing([x, y, 0], [radius, radius * 0.7, 0], 6),
    createRing([x + radius * 0.1, y, height * 0.6], [radius * 0.7, radius * 0.55, 0], 6),
    createRing([x - radius * 0.2, y + 2, height], [radius * 0.28, radius * 0.2, 0], 6),
  ];
  const surf = createSheet(createRing([x, y, 0], [radius + 7, radius + 7, 0], 10), "#e6f1f780");
  return {
    ...createSolid(
      surf,
      ...createLoft(rings, (ringIndex) => (ringIndex === 0 ? "#5c5854" : "#7f7970"))
    ),
    sortPoint: [x, y, 0],
  };
}

function createRocks({ footprint }: Model): Part[] {
  const bowX = footprint.x[1];
  const y = footprint.y[1] + 6;
  return [
    createRock([bowX + 22, 4, 17], 19),
    createRock([bowX - 18, y, 21], 27),
    createRock([bowX - 56, y + 8, 11], 17),
    createRock([bowX - 26, -y, 18], 25),
    createRock([bowX - 66, -y - 8, 10], 15),
    createRock([-64, y + 10, 8], 14),
  ];
}

/** Nested translucent lobes, which fade toward their edges and read as a beam from any side. */
function createBeam(source: Vector, reach: Vector, spreads: Vector[], color: string): Face[] {
  return spreads.flatMap((spread) =>
    getSteps([1, 0.35], 6).map((size): Face => {
      const getPoint = (along: number, across: number): Vector =>
        addVectors(
          source,
          addVectors(scaleVector(reach, along * size), scaleVector(spread, across * size ** 1.6))
        );
      const points = [
        source,
        getPoint(0.8, 1),
        getPoint(0.95, 0.7),
        getPoint(1, 0),
        getPoint(0.95, -0.7),
        getPoint(0.8, -1),
      ];
      return { ...createSheet(points, color), material: "glow" };
    })
  );
}

function createLamp(position: Vector, diameter: number): Face {
  return { ...createDots([position], LAMP_COLOR, diameter), material: "glow" };
}

function createSearchlight(): Part[] {
  const source: Vector = [60, 12, 71];
  return [
    {
      ...createSolid(
        ...createBeam(
          source,
          [150, 80, -6],
          [
            [0, 0, 20],
            [-10, 19, 0],
          ],
          `${LAMP_COLOR}16`
        ),
        createLamp(source, 5)
      ),
      sortPoint: [200, 60, 200],
    },
  ];
}

function createDeckLights(): Part[] {
  return createOnBothSides((side) =>
    [-67, -1, 65].map((x): Part => {
      const lamp: Vector = [x, side * 37, 60];
      return {
        ...createSolid(
          createLines([[x, side * 37, 25], lamp], PAINTS.steel, 1),
          ...createBeam(lamp, [0, 0, -42], [[38, 0, 0]], `${LAMP_COLOR}12`),
          createLamp(lamp, 3)
        ),
        sortPoint: [x, side * 44, 60],
      };
    })
  );
}

export function createScenery(scenery: Scenery, model: Model, timeOfDay: TimeOfDay): Part[] {
  const bowX = model.footprint.x[1];
  switch (scenery) {
    case "anchor-cable":
      return createAnchorCable(model);
    case "rocks":
      return createRocks(model);
    case "towline":
      return [createRope([bowX, 0, model.deckHeight + 2], [bowX + 130, 0, 10], PAINTS.teak)];
    case "searchlight":
      return timeOfDay === "night" ? createSearchlight() : [];
    default:
      return timeOfDay === "night" ? createDeckLights() : [];
  }
}
