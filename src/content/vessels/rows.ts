import type { CategoryId } from "../types";

/** The name and the note are templates with term placeholders. */
type VesselRow = readonly [configurationId: string, name: string, note?: string];

export type VesselRows = Partial<Record<CategoryId, readonly VesselRow[]>>;

export const SHORT_TOW_NOTE = "The tow is {200 m} or less, from the tug’s stern to its after end.";
export const LONG_TOW_NOTE = "The tow is over {200 m}, from the tug’s stern to its after end.";
export const STOPPED_NOTE = "Sidelights and {sternlight} go off when she stops.";
export const NO_ANCHOR_SIGNAL_NOTE = "She shows no anchor light or anchor ball.";
