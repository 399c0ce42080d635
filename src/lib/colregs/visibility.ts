import type { Configuration, Light, LightArc, VesselScene } from "./types";

/** The width of each arc in Rule 21. */
export const ARC_DEGREES: Readonly<Record<LightArc, number>> = {
  masthead: 225,
  port: 112.5,
  starboard: 112.5,
  stern: 135,
  "all-round": 360,
};

/** The bearing at which each arc starts, going clockwise. */
export const ARC_START_DEGREES: Readonly<Record<LightArc, number>> = {
  masthead: 247.5,
  port: 247.5,
  starboard: 0,
  stern: 112.5,
  "all-round": 0,
};

/** Annex I 9(a)(i): a sidelight cuts off between 1° and 3° across the bow. */
export const SIDELIGHT_OVERLAP_DEGREES = 1.5;

/** Returns the equivalent bearing in [0, 360). */
export function normalizeBearing(bearingDegrees: number): number {
  "worklet";
  return ((bearingDegrees % 360) + 360) % 360;
}

/** Returns the angle from the bow in (-180, 180], positive to starboard. */
export function getAngleFromBow(bearingDegrees: number): number {
  "worklet";
  const bearing = normalizeBearing(bearingDegrees);
  return bearing > 180 ? bearing - 360 : bearing;
}

export function isArcVisible(arc: LightArc, bearingDegrees: number): boolean {
  "worklet";
  const angle = getAngleFromBow(bearingDegrees);
  const isInForwardSector = Math.abs(angle) <= ARC_DEGREES.starboard;
  switch (arc) {
    case "masthead":
      return isInForwardSector;
    case "starboard":
      return isInForwardSector && angle >= -SIDELIGHT_OVERLAP_DEGREES;
    case "port":
      return isInForwardSector && angle <= SIDELIGHT_OVERLAP_DEGREES;
    case "stern":
      return !isInForwardSector;
    default:
      return true;
  }
}

export function getVisibleLights(configuration: Configuration, bearingDegrees: number): Light[] {
  return configuration.lights.filter((light) => isArcVisible(light.arc, bearingDegrees));
}

export function isSidelight(light: Pick<Light, "arc">): boolean {
  return light.arc === "port" || light.arc === "starboard";
}

/** Whether `light` is withheld until the reveal because `scene` shows only the signal. */
export function isLightWithheld(light: Light, scene: Pick<VesselScene, "isSignalOnly">): boolean {
  return scene.isSignalOnly === true && light.arc !== "all-round";
}

/** Names the part of the vessel that the observer faces, such as "Starboard bow". */
export function getBearingName(bearingDegrees: number): string {
  "worklet";
  const angle = getAngleFromBow(bearingDegrees);
  const magnitude = Math.abs(angle);
  if (magnitude <= SIDELIGHT_OVERLAP_DEGREES) {
    return "Ahead";
  }
  if (magnitude >= 180 - SIDELIGHT_OVERLAP_DEGREES) {
    return "Astern";
  }
  const side = angle > 0 ? "Starboard" : "Port";
  if (magnitude < 67.5) {
    return `${side} bow`;
  }
  return magnitude <= ARC_DEGREES.starboard ? `${side} beam` : `${side} quarter`;
}

/** Formats a bearing as "052°". */
export function formatDegrees(bearingDegrees: number): string {
  "worklet";
  return `${String(normalizeBearing(Math.round(bearingDegrees))).padStart(3, "0")}°`;
}

/** Formats a bearing as "Starboard bow · 052°". */
export function formatBearing(bearingDegrees: number): string {
  return `${getBearingName(bearingDegrees)} · ${formatDegrees(bearingDegrees)}`;
}
