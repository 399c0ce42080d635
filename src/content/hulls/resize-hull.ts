import type { Hull, Station } from "./types";

/** Returns a hull of `length` meters that has the same proportions and drawing as `hull`. */
export function resizeHull(hull: Hull, id: string, length: number): Hull {
  const ratio = length / hull.length;
  const resizeStation = ({ x, z }: Station): Station => ({ x: x * ratio, z: z * ratio });
  return {
    ...hull,
    id,
    length,
    breadth: hull.breadth * ratio,
    deckHeight: hull.deckHeight * ratio,
    scale: { x: hull.scale.x / ratio, y: hull.scale.y / ratio, z: hull.scale.z / ratio },
    foremast: hull.foremast && resizeStation(hull.foremast),
    mainmast: hull.mainmast && resizeStation(hull.mainmast),
    signal: resizeStation(hull.signal),
    stackSpacing: hull.stackSpacing * ratio,
    shapeHeight: hull.shapeHeight * ratio,
    sidelight: { ...resizeStation(hull.sidelight), y: hull.sidelight.y * ratio },
    stern: resizeStation(hull.stern),
    anchor: hull.anchor && resizeStation(hull.anchor),
  };
}
