import { getHull } from "@/content/hulls";
import { SHAPE_DIAMETER_UNITS, SHAPE_HEIGHT_RATIOS } from "./shape-size";
import type { Companion, Configuration, Light, Position, Shape, Size } from "./types";
import { getVisibleLights, isSidelight } from "./visibility";

/** Every vessel fits this box, in drawing units, from every bearing. */
export const VESSEL_BOX: Size = { width: 306, height: 226 };

/** The smallest artwork of a card, in points. */
export const SMALLEST_CARD_SIZE: Size = { width: 288, height: 200 };

/** Near objects are drawn lower by this much for each unit of depth, so that decks show. */
const WATERLINE_TILT = 0.12;
/** The tilt falls to zero at this height, so that it never distorts a stack. */
const LEVEL_HEIGHT_UNITS = 110;

const HORIZON_HEIGHT_UNITS = 34;
const LIGHT_RADIUS_UNITS = 5.6;
const MIN_LIGHT_RADIUS = 3.5;
/** The halves of a combined lantern are moved this far from the centerline, so that both show. */
const MIN_SIDELIGHT_OFFSET_UNITS = 7.6;
/** The height of the label chip at the top of a card, with its margins. */
const TOP_INSET = 46;

/** A vessel moves along her axis by this much, to leave room for her companion. */
const FORWARD_SHIFT_UNITS: Readonly<Record<Companion["placement"], number>> = {
  "tow-astern": 56,
  "tow-ahead": -62,
  "tow-alongside": 0,
  "tug-astern": 48,
  "tug-alongside": 0,
};

export interface Point {
  x: number;
  y: number;
}

/** Maps drawing units to points. It does not depend on the bearing. */
export interface Frame extends Size {
  centerX: number;
  waterlineY: number;
  horizonY: number;
  horizontalScale: number;
  verticalScale: number;
  lightRadius: number;
}

/** The sine and cosine of the observer's bearing. */
export interface Direction {
  sine: number;
  cosine: number;
}

export interface ProjectedLight extends Point {
  light: Light;
  /** The radius of the solid core. */
  radius: number;
}

export interface ProjectedShape extends Point, Size {
  shape: Shape;
}

export function createFrame(
  placement: Omit<Frame, "horizonY" | "lightRadius">,
  minimumLightRadius: number = MIN_LIGHT_RADIUS
): Frame {
  return {
    ...placement,
    horizonY: placement.waterlineY - HORIZON_HEIGHT_UNITS * placement.verticalScale,
    lightRadius: Math.max(minimumLightRadius, LIGHT_RADIUS_UNITS * placement.verticalScale),
  };
}

/** The largest frame in which any vessel can turn inside a card of `size`. */
export function getCardFrame({ width, height }: Size): Frame {
  const lowestWaterlineY = height * 0.75 + 16;
  const widthFit = (width * 0.87) / VESSEL_BOX.width;
  const heightFit = Math.max(lowestWaterlineY - TOP_INSET, 1) / VESSEL_BOX.height;
  const verticalScale = Math.min(heightFit, widthFit * 1.05);
  const spareHeight = (heightFit - verticalScale) * VESSEL_BOX.height;
  return createFrame({
    width,
    height,
    centerX: width / 2,
    waterlineY: lowestWaterlineY - spareHeight / 2,
    horizontalScale: Math.min(widthFit, verticalScale * 1.25),
    verticalScale,
  });
}

export function getForwardShift({ companion }: Configuration): number {
  return companion ? FORWARD_SHIFT_UNITS[companion.placement] : 0;
}

/** Converts meters on the vessel to drawing units from the point that she turns about. */
export function getDrawingPosition(configuration: Configuration, position: Position): Position {
  const { scale } = getHull(configuration.hullId);
  return {
    x: position.x * scale.x + getForwardShift(configuration),
    y: position.y * scale.y,
    z: position.z * scale.z,
  };
}

export function getLightDrawingPosition(configuration: Configuration, light: Light): Position {
  const position = getDrawingPosition(configuration, light);
  if (!isSidelight(light)) {
    return position;
  }
  const offset = Math.max(Math.abs(position.y), MIN_SIDELIGHT_OFFSET_UNITS);
  return { ...position, y: Math.sign(position.y) * offset };
}

export function getDirection(bearingDegrees: number): Direction {
  "worklet";
  const radians = (bearingDegrees * Math.PI) / 180;
  return { sine: Math.sin(radians), cosine: Math.cos(radians) };
}

export function getTilt(height: number): number {
  "worklet";
  return height < LEVEL_HEIGHT_UNITS ? WATERLINE_TILT * (1 - height / LEVEL_HEIGHT_UNITS) : 0;
}

/** Projects a position in drawing units. Seen from ahead, starboard is on the left. */
export function projectPosition(frame: Frame, direction: Direction, position: Position): Point {
  "worklet";
  const { x, y, z } = position;
  const { sine, cosine } = direction;
  return {
    x: frame.centerX + (x * sine - y * cosine) * frame.horizontalScale,
    y: frame.waterlineY - (z - (x * cosine + y * sine) * getTilt(z)) * frame.verticalScale,
  };
}

/** The visible lights, where a card of `size` draws them. */
export function projectLights(
  configuration: Configuration,
  bearingDegrees: number,
  size: Size
): ProjectedLight[] {
  const frame = getCardFrame(size);
  const direction = getDirection(bearingDegrees);
  return getVisibleLights(configuration, bearingDegrees).map((light) => {
    const position = getLightDrawingPosition(configuration, light);
    const { x, y } = projectPosition(frame, direction, position);
    return { light, x, y, radius: frame.lightRadius };
  });
}

/** The center and size of each shape, where a card of `size` draws them. */
export function projectShapes(
  configuration: Configuration,
  bearingDegrees: number,
  size: Size
): ProjectedShape[] {
  const frame = getCardFrame(size);
  const direction = getDirection(bearingDegrees);
  const width = SHAPE_DIAMETER_UNITS * frame.verticalScale;
  return configuration.shapes.map((shape) => {
    const { x, y } = projectPosition(frame, direction, getDrawingPosition(configuration, shape));
    return { shape, x, y, width, height: width * SHAPE_HEIGHT_RATIOS[shape.kind] };
  });
}
