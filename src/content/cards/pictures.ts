import type { ArcScene, LightArc, LightColor, TimeOfDay } from "@/lib/colregs/types";
import type { BearingSector } from "../types";
import type { ConfigurationId } from "./vessel-traits";

export const BEARING_LABELS: Readonly<Record<BearingSector, string>> = {
  ahead: "Seen from ahead",
  astern: "Seen from astern",
  port: "Seen from her port side",
  starboard: "Seen from her starboard side",
};

interface View {
  /** Inclusive limits of the observer's bearing. A negative bearing is on the port bow. */
  fromDegrees: number;
  toDegrees: number;
  thumbnailDegrees: number;
}

/** The bearings that a picture can be shown from. The first four are the layer 4 sectors. */
export const VIEWS = {
  ahead: { fromDegrees: 0, toDegrees: 0, thumbnailDegrees: 0 },
  astern: { fromDegrees: 145, toDegrees: 215, thumbnailDegrees: 180 },
  port: { fromDegrees: 255, toDegrees: 335, thumbnailDegrees: 300 },
  starboard: { fromDegrees: 25, toDegrees: 105, thumbnailDegrees: 60 },
  "port-beam": { fromDegrees: 260, toDegrees: 300, thumbnailDegrees: 280 },
  "starboard-beam": { fromDegrees: 60, toDegrees: 100, thumbnailDegrees: 80 },
  // For signals that are spread across the vessel, which crowd together from abeam.
  "port-bow": { fromDegrees: 305, toDegrees: 335, thumbnailDegrees: 315 },
  "starboard-bow": { fromDegrees: 25, toDegrees: 55, thumbnailDegrees: 45 },
  bow: { fromDegrees: -35, toDegrees: 35, thumbnailDegrees: 20 },
} satisfies Record<string, View>;

export type ViewName = keyof typeof VIEWS;

export interface VesselPicture {
  kind: "vessel";
  configurationId: ConfigurationId;
  timeOfDay: TimeOfDay;
  view: ViewName;
  isSignalOnly?: boolean;
}

export type Picture = VesselPicture | ArcScene;

export function showNight(configurationId: ConfigurationId, view: ViewName): VesselPicture {
  return {
    kind: "vessel",
    configurationId,
    timeOfDay: "night",
    view,
  };
}

/** Shows the all-round lights alone. The card's question must say that they are all-round. */
export function showSignal(configurationId: ConfigurationId, view: ViewName): VesselPicture {
  return {
    ...showNight(configurationId, view),
    isSignalOnly: true,
  };
}

export function showDay(configurationId: ConfigurationId, view: ViewName): VesselPicture {
  return {
    kind: "vessel",
    configurationId,
    timeOfDay: "day",
    view,
  };
}

export function showArc(
  arc: LightArc,
  color: LightColor,
  hiddenProperty: ArcScene["hiddenProperty"]
): ArcScene {
  return { kind: "arc", arc, color, hiddenProperty };
}

export function getImageKey(picture: Picture): string {
  if (picture.kind === "arc") {
    return `arc:${picture.arc}:${picture.color}:${picture.hiddenProperty}`;
  }
  const display = picture.isSignalOnly ? "signal" : picture.timeOfDay;
  return `${display}:${picture.configurationId}:${picture.view}`;
}
