import { createFrame, type Frame, getDirection, projectPosition } from "@/lib/colregs/projection";
import type { Position, Size } from "@/lib/colregs/types";
import { isArcVisible } from "@/lib/colregs/visibility";
import { getBounds } from "@/lib/mesh/depth-order";
import type { PackedMesh } from "@/lib/mesh/pack-mesh";
import type { Vector } from "@/lib/mesh/types";
import type { PreparedVessel } from "./prepare-vessel";

/** Below this width, a thumbnail shows the lights or shapes large and crops the hull. */
const SMALLEST_WHOLE_VESSEL_WIDTH = 110;
/** A towline or searchlight that reaches farther than this past the bow may leave the picture. */
const BOW_MARGIN_UNITS = 40;

/** The share of the length of the hull that a cropped thumbnail is sure to show. */
const CROPPED_HULL_FRACTION = 0.75;

const UNIT_FRAME = createFrame({
  width: 0,
  height: 0,
  centerX: 0,
  waterlineY: 0,
  horizontalScale: 1,
  verticalScale: 1,
});

function getMeshPositions({ points, footprint }: PackedMesh): Position[] {
  const positions: Position[] = [];
  for (let index = 0; index < points.length; index += 3) {
    positions.push({ x: points[index] ?? 0, y: points[index + 1] ?? 0, z: points[index + 2] ?? 0 });
  }
  return positions.filter(({ x }) => x < footprint.x[1] + BOW_MARGIN_UNITS);
}

/** The largest frame that centers `positions`, which are padded by `padding` drawing units. */
function fitPositions(
  positions: readonly Position[],
  bearingDegrees: number,
  { width, height }: Size,
  padding: number
): Frame {
  const direction = getDirection(bearingDegrees);
  const points = positions.map((position) => projectPosition(UNIT_FRAME, direction, position));
  const { x, y } = getBounds(points.map((point): Vector => [point.x, point.y, 0]));
  const scale = Math.min(
    (width * 0.9) / (x[1] - x[0] + 2 * padding),
    (height * 0.86) / (y[1] - y[0] + 2 * padding),
    Math.min(width, height) / 115
  );
  return createFrame(
    {
      width,
      height,
      centerX: width / 2 - ((x[0] + x[1]) / 2) * scale,
      waterlineY: height * 0.48 - ((y[0] + y[1]) / 2) * scale,
      horizontalScale: scale,
      verticalScale: scale,
    },
    Math.min(7.2 * scale, 3)
  );
}

/** A frame that is tight around what a thumbnail of `vessel` shows from one bearing. */
export function getThumbnailFrame(
  vessel: PreparedVessel,
  bearingDegrees: number,
  size: Size
): Frame {
  const mesh = vessel.mesh ?? vessel.unrevealedMesh;
  const lights = vessel.lights.filter(
    (light) => (mesh !== null || !light.isWithheld) && isArcVisible(light.arc, bearingDegrees)
  );
  const signals = [...lights, ...vessel.shapes];
  if (mesh) {
    const isCropped = signals.length > 0 && size.width < SMALLEST_WHOLE_VESSEL_WIDTH;
    if (isCropped && lights.length === 0) {
      return fitPositions(signals, bearingDegrees, size, 19);
    }
    const hullPositions = isCropped
      ? getMeshPositions(mesh).map(({ x, y, z }) => ({ x: x * CROPPED_HULL_FRACTION, y, z }))
      : [mesh, vessel.companion?.mesh].flatMap((item) => (item ? getMeshPositions(item) : []));
    const glowTops = signals.map((signal) => ({ ...signal, z: signal.z + 10 }));
    const frame = fitPositions([...hullPositions, ...glowTops], bearingDegrees, size, 8);
    // A low vessel sits lower than the center, so that the sky fills most of the picture.
    const shift = Math.max(0, size.height * 0.72 - frame.waterlineY);
    return { ...frame, waterlineY: frame.waterlineY + shift, horizonY: frame.horizonY + shift };
  }
  const frame = fitPositions(
    lights.length > 0 ? lights : [{ x: 0, y: 0, z: 40 }],
    bearingDegrees,
    size,
    14
  );
  // With no hull in the picture, the sea can move up to stay in it.
  return { ...frame, horizonY: Math.min(frame.horizonY, size.height * 0.8) };
}
