import type { Hull, Station } from "@/content/hulls/types";
import type { Light, LightArc, LightColor, Position } from "@/lib/colregs/types";

/** The gap between two separate signals on one mast, as a multiple of the stack spacing. */
const SIGNAL_GAP = 1.4;
/** Two stacks on one mast need more, or they read as one column. */
const STACK_GAP = 1.8;
/** Annex I 2(a)(ii). */
const AFTER_MASTHEAD_RISE_METERS = 4.5;
const LANTERN_HALF_WIDTH_METERS = 0.1;

type StackPosition = Station & { y?: number };

function getStation(hull: Hull, name: "foremast" | "mainmast" | "anchor"): Station {
  const station = hull[name];
  if (!station) {
    throw new Error(`Hull "${hull.id}" has no ${name} station.`);
  }
  return station;
}

function getTopHeight(lights: readonly Light[]): number {
  return Math.max(0, ...lights.map((light) => light.z));
}

export function createLight(color: LightColor, arc: LightArc, position: StackPosition): Light {
  return { color, arc, isFlashing: false, x: position.x, y: position.y ?? 0, z: position.z };
}

/** All-round lights in a vertical line. `colors` reads top to bottom; `lowest` is the last one. */
export function createStack(
  hull: Hull,
  colors: readonly LightColor[],
  lowest: StackPosition = hull.signal
): Light[] {
  return colors.map((color, index) =>
    createLight(color, "all-round", {
      ...lowest,
      z: lowest.z + (colors.length - 1 - index) * hull.stackSpacing,
    })
  );
}

export function createBeacon(hull: Hull, color: LightColor): Light {
  return { ...createLight(color, "all-round", hull.signal), isFlashing: true };
}

export function createSidelights(starboard: Position): Light[] {
  return [
    createLight("green", "starboard", starboard),
    createLight("red", "port", { ...starboard, y: -starboard.y }),
  ];
}

export function createCombinedLantern(station: Station): Light[] {
  return createSidelights({ ...station, y: LANTERN_HALF_WIDTH_METERS });
}

export function createSternlight(station: Station): Light {
  return createLight("white", "stern", station);
}

export function createTowingLight(hull: Hull): Light {
  return createLight("yellow", "stern", { ...hull.stern, z: hull.stern.z + hull.stackSpacing });
}

export function createSideAndSternLights(hull: Hull): Light[] {
  return [...createSidelights(hull.sidelight), createSternlight(hull.stern)];
}

interface MastheadOptions {
  /** The number of lights in a vertical line on the foremast. */
  forwardCount?: number;
  /** The default follows Rule 23(a)(ii): true from 50 m. */
  hasAfterLight?: boolean;
  /** All-round lights, which the masthead lights are raised above (Annex I 2(f)(i)). */
  signal?: readonly Light[];
}

export function createMastheadLights(
  hull: Hull,
  { forwardCount = 1, hasAfterLight = hull.length >= 50, signal = [] }: MastheadOptions = {}
): Light[] {
  const gap = hull.stackSpacing * SIGNAL_GAP;
  const signalGap = forwardCount > 1 ? hull.stackSpacing * STACK_GAP : gap;
  const foremast = getStation(hull, "foremast");
  const lowest = { ...foremast, z: Math.max(foremast.z, getTopHeight(signal) + signalGap) };
  const forward = createStack(hull, new Array(forwardCount).fill("white"), lowest).map(
    (light): Light => ({ ...light, arc: "masthead" })
  );
  if (!hasAfterLight) {
    return forward;
  }
  const mainmast = getStation(hull, "mainmast");
  const z = Math.max(mainmast.z, getTopHeight(forward) + Math.max(gap, AFTER_MASTHEAD_RISE_METERS));
  return [...forward, createLight("white", "masthead", { ...mainmast, z })];
}

/** The lights of Rule 23(a), and `options.signal`. */
export function createPowerLights(hull: Hull, options: MastheadOptions = {}): Light[] {
  return [
    ...createMastheadLights(hull, options),
    ...(options.signal ?? []),
    ...createSideAndSternLights(hull),
  ];
}

/** Rule 30(a) from 50 m, and Rule 30(b) below it. */
export function createAnchorLights(hull: Hull): Light[] {
  const forward = createLight("white", "all-round", getStation(hull, "anchor"));
  return hull.length >= 50 ? [forward, createLight("white", "all-round", hull.stern)] : [forward];
}

/** The anchor lights, and a stack high enough that the forward one does not read as part of it. */
export function createAnchoredStack(hull: Hull, colors: readonly LightColor[]): Light[] {
  const z = Math.max(hull.signal.z, getStation(hull, "anchor").z + 2 * hull.stackSpacing);
  return [...createStack(hull, colors, { ...hull.signal, z }), ...createAnchorLights(hull)];
}
