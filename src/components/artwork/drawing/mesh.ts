import {
  type Direction,
  type Frame,
  getDirection,
  getTilt,
  type Point,
  projectPosition,
} from "@/lib/colregs/projection";
import { normalizeBearing } from "@/lib/colregs/visibility";
import {
  FACE_FIELDS,
  FACE_KINDS,
  FACE_MATERIALS,
  FACE_SIDES,
  type PackedMesh,
} from "@/lib/mesh/pack-mesh";
import {
  type DrawingContext,
  drawPolygon,
  getNoise,
  getStroke,
  POINT_MODE,
  STROKE_CAP,
} from "./context";
import type { HullPalette } from "./palette";

const REFLECTION_STRIP_COUNT = 9;

/** The state that is constant over the faces of one frame. */
interface MeshPass {
  context: DrawingContext;
  frame: Frame;
  direction: Direction;
  mesh: PackedMesh;
  palette: HullPalette;
  color: Float32Array;
}

/** Horizontal strips that narrow and fade away from the hull. */
function drawReflections({ context, frame, direction, mesh, palette }: MeshPass): void {
  "worklet";
  const stripHeight = 3.6 * frame.verticalScale;
  const { x, y } = mesh.footprint;
  const center = projectPosition(frame, direction, {
    x: (x[0] + x[1]) / 2,
    y: (y[0] + y[1]) / 2,
    z: 0,
  });
  const halfWidth =
    (Math.hypot((x[1] - x[0]) * direction.sine, (y[1] - y[0]) * direction.cosine) / 2) *
    frame.horizontalScale;
  const stripCount = REFLECTION_STRIP_COUNT + Math.abs(direction.cosine) * 3;
  for (let index = 0; index < stripCount; index++) {
    const fraction = index / stripCount;
    const stripY = center.y + (index + 0.5) * stripHeight;
    const left = center.x - halfWidth * (1 - fraction * (0.1 + 0.4 * getNoise(index + 3)));
    const right = center.x + halfWidth * (1 - fraction * (0.1 + 0.4 * getNoise(index + 47)));
    context.canvas.drawLine(
      left,
      stripY,
      right,
      stripY,
      getStroke(
        context,
        palette.reflectionColor,
        stripHeight * (1 - 0.55 * fraction),
        0.55 * (1 - fraction)
      )
    );
  }
}

/**
 * How much direct light the face at `offset` receives, in [0, 1], or -1 if it faces away. The light
 * comes from above the observer's left shoulder, so that every bearing is lit equally well.
 */
function getExposure({ mesh, direction }: MeshPass, offset: number): number {
  "worklet";
  const { faces, points } = mesh;
  const sides = faces[offset + FACE_FIELDS.sides];
  if (sides === FACE_SIDES.none) {
    return 0.7;
  }
  const x = faces[offset + FACE_FIELDS.normal] ?? 0;
  const y = faces[offset + FACE_FIELDS.normal + 1] ?? 0;
  const z = faces[offset + FACE_FIELDS.normal + 2] ?? 0;
  const towardObserver = x * direction.cosine + y * direction.sine;
  const height = points[(faces[offset + FACE_FIELDS.pointStart] ?? 0) + 2] ?? 0;
  const isBackFacing = towardObserver + z * getTilt(height) <= 0.001;
  if (isBackFacing && sides === FACE_SIDES.single) {
    return -1;
  }
  const towardLeft = y * direction.cosine - x * direction.sine;
  const exposure = (0.62 * towardObserver + 0.5 * towardLeft + 0.6 * z) * (isBackFacing ? -1 : 1);
  return Math.max(0, Math.min(1, 0.2 + 0.8 * exposure));
}

function updateColor({ mesh, palette, color }: MeshPass, offset: number, exposure: number): void {
  "worklet";
  const { ambient, direct, haze, windowColor } = palette;
  const material = mesh.faces[offset + FACE_FIELDS.material];
  const colorOffset = offset + FACE_FIELDS.color;
  color[3] = mesh.faces[colorOffset + 3] ?? 1;
  if (material === FACE_MATERIALS.window && windowColor) {
    color.set(windowColor);
    return;
  }
  for (let channel = 0; channel < 3; channel++) {
    const paint = mesh.faces[colorOffset + channel] ?? 0;
    const shade = (ambient[channel] ?? 0) + (direct[channel] ?? 0) * exposure;
    // Native Skia draws a color black if any channel exceeds 1.
    color[channel] =
      material === FACE_MATERIALS.glow ? paint : Math.min(1, paint * shade + (haze[channel] ?? 0));
  }
}

function drawFace({ context, frame, direction, mesh, color }: MeshPass, offset: number): void {
  "worklet";
  const { faces, points } = mesh;
  const projected: Point[] = [];
  const end = faces[offset + FACE_FIELDS.pointEnd] ?? 0;
  for (let index = faces[offset + FACE_FIELDS.pointStart] ?? 0; index < end; index += 3) {
    projected.push(
      projectPosition(frame, direction, {
        x: points[index] ?? 0,
        y: points[index + 1] ?? 0,
        z: points[index + 2] ?? 0,
      })
    );
  }
  const kind = faces[offset + FACE_FIELDS.kind];
  if (kind === FACE_KINDS.polygon) {
    context.fill.setColor(color);
    drawPolygon(context, projected, context.fill);
    return;
  }
  const { stroke, canvas } = context;
  const isDots = kind === FACE_KINDS.dots;
  stroke.setColor(color);
  stroke.setStrokeWidth((faces[offset + FACE_FIELDS.strokeWidth] ?? 0) * frame.verticalScale);
  stroke.setStrokeCap(isDots ? STROKE_CAP.round : STROKE_CAP.butt);
  canvas.drawPoints(isDots ? POINT_MODE.points : POINT_MODE.lines, projected, stroke);
}

/** Draws the faces of `mesh` that the observer can see, from back to front. */
export function drawMesh(
  context: DrawingContext,
  frame: Frame,
  bearingDegrees: number,
  { mesh, palette }: Pick<MeshPass, "mesh" | "palette">
): void {
  "worklet";
  const pass = {
    context,
    frame,
    direction: getDirection(bearingDegrees),
    mesh,
    palette,
    color: new Float32Array(4),
  };
  drawReflections(pass);
  for (const offset of mesh.drawOrders[Math.floor(normalizeBearing(bearingDegrees) / 90)] ?? []) {
    const exposure = getExposure(pass, offset);
    if (exposure >= 0) {
      updateColor(pass, offset, exposure);
      drawFace(pass, offset);
    }
  }
}
