import type { VesselKind } from "../vessel-kinds";
import type { Motion } from "../vessel-traits";
import type { Option, VesselFilter } from "./types";

type Kinds = VesselKind | readonly VesselKind[];

const UNDERWAY: readonly Motion[] = ["underway", "making-way", "stopped"];
const MAKING_WAY: readonly Motion[] = ["making-way", "underway"];
const NOT_MAKING_WAY: readonly Motion[] = ["stopped", "at-anchor", "underway"];
const AT_ANCHOR: readonly Motion[] = ["at-anchor"];

const POWER: readonly VesselKind[] = ["power", "small-power", "composite", "seaplane"];
const TOWING_ASTERN: readonly VesselKind[] = ["short-tow", "long-tow"];
const SHORT_TOW: readonly VesselKind[] = ["short-tow", "towing-alongside"];
const DREDGING: readonly VesselKind[] = ["dredging-port", "dredging-starboard"];

const RAM = "Restricted in ability to {manoeuvre}";
const CBD = "Constrained by her {draught}";
const FISHING = "Fishing (not trawling)";
const DREDGER = "Dredger with an obstruction";

function defineOption(text: string, filter: VesselFilter): Option {
  return {
    text,
    claim: { type: "vessel", ...filter },
  };
}

function defineKindOption(text: string, kinds: Kinds, motions?: readonly Motion[]): Option {
  return defineOption(text, { kinds: [kinds].flat(), motions });
}

function defineSmallOption(text: string, kinds: Kinds, motions?: readonly Motion[]): Option {
  return defineOption(`${text}, under {50 m}`, { kinds: [kinds].flat(), motions, size: "small" });
}

/** A shorter vessel may show the larger one's lights, so the text says "probably". */
function defineLargeOption(text: string, kinds: Kinds, motions?: readonly Motion[]): Option {
  return defineOption(`${text}, probably {50 m} or more`, {
    kinds: [kinds].flat(),
    motions,
    size: "large",
  });
}

/** Options that describe a vessel, grouped by level of detail. */
export const VESSEL_OPTIONS = {
  // Status alone.
  power: defineKindOption("Power-driven vessel", POWER, UNDERWAY),
  sailing: defineKindOption("{SailingVessel}, engine off", "sailing"),
  "motor-sailing": defineKindOption("{MotorSailing}", "motor-sailing"),
  oars: defineKindOption("Boat under oars", "oars"),
  dinghy: defineKindOption("Dinghy under sail or oars", ["sailing-torch", "oars"]),
  "air-cushion": defineKindOption("Air-cushion vessel", "air-cushion"),
  wig: defineKindOption("Wing-in-ground craft", "wig"),
  towing: defineKindOption("Towing astern", TOWING_ASTERN),
  pushing: defineKindOption("Pushing or towing alongside", ["pushing", "towing-alongside"]),
  towed: defineKindOption("Vessel being towed", "towed"),
  pushed: defineKindOption("Barge being pushed ahead", "pushed"),
  submerged: defineKindOption("Partly submerged tow", "submerged"),
  trawling: defineKindOption("Trawling", "trawling"),
  fishing: defineKindOption(FISHING, "fishing"),
  "any-fishing": defineKindOption("Fishing or trawling", [
    "fishing",
    "trawling",
    "shooting",
    "hauling",
    "net-fast",
    "purse-seining",
  ]),
  gear: defineKindOption("Fishing, gear out over {150 m}", "outlying-gear"),
  purse: defineKindOption("Purse seining, hampered by gear", "purse-seining"),
  shooting: defineKindOption("Trawling, shooting her nets", "shooting"),
  hauling: defineKindOption("Trawling, hauling her nets", "hauling"),
  "net-fast": defineKindOption("Trawling, net caught fast", "net-fast"),
  nuc: defineKindOption("Not under command", "nuc"),
  ram: defineKindOption(RAM, ["ram", "ram-short-tow", "ram-long-tow"]),
  diving: defineKindOption("Vessel with divers down", "diving"),
  dredging: defineKindOption("Dredging or underwater work, one side obstructed", DREDGING),
  mines: defineKindOption("Clearing mines", "mines"),
  cbd: defineKindOption(CBD, "cbd"),
  pilot: defineKindOption("Pilot vessel on duty", "pilot"),
  anchored: defineOption("At anchor", { motions: AT_ANCHOR }),
  aground: defineKindOption("Aground", "aground"),

  // Motion alone.
  "making-way": defineOption("Making way through the water", { motions: MAKING_WAY }),
  stopped: defineOption("{Underway}, but stopped", { motions: ["stopped", "underway"] }),

  // Status and motion.
  "power-underway": defineKindOption("Power-driven, {underway}", POWER, UNDERWAY),
  "sailing-underway": defineKindOption("{SailingVessel}, {underway}", "sailing"),
  "trawling-making-way": defineKindOption("Trawling, making way", "trawling", MAKING_WAY),
  "trawling-stopped": defineKindOption("Trawling, not making way", "trawling", NOT_MAKING_WAY),
  "fishing-making-way": defineKindOption(`${FISHING}, making way`, "fishing", MAKING_WAY),
  "fishing-stopped": defineKindOption(`${FISHING}, not making way`, "fishing", NOT_MAKING_WAY),
  "gear-making-way": defineKindOption(
    "Fishing, gear over {150 m}, making way",
    "outlying-gear",
    MAKING_WAY
  ),
  "gear-stopped": defineKindOption(
    "Fishing, gear over {150 m}, not making way",
    "outlying-gear",
    NOT_MAKING_WAY
  ),
  "purse-making-way": defineKindOption("Purse seining, making way", "purse-seining", MAKING_WAY),
  "purse-stopped": defineKindOption(
    "Purse seining, not making way",
    "purse-seining",
    NOT_MAKING_WAY
  ),
  "nuc-making-way": defineKindOption("Not under command, making way", "nuc", MAKING_WAY),
  "nuc-stopped": defineKindOption("Not under command, not making way", "nuc", NOT_MAKING_WAY),
  "ram-making-way": defineKindOption(`${RAM}, making way`, "ram", MAKING_WAY),
  "ram-stopped": defineKindOption(`${RAM}, not making way`, "ram", NOT_MAKING_WAY),
  "ram-anchored": defineKindOption(`${RAM}, at anchor`, "ram", AT_ANCHOR),
  "dredging-making-way": defineKindOption(`${DREDGER}, making way`, DREDGING, MAKING_WAY),
  "dredging-stopped": defineKindOption(`${DREDGER}, not making way`, DREDGING, NOT_MAKING_WAY),
  "mines-underway": defineKindOption("Clearing mines, {underway}", "mines", UNDERWAY),
  "mines-anchored": defineKindOption("Clearing mines, at anchor", "mines", AT_ANCHOR),
  "cbd-underway": defineKindOption(`${CBD}, {underway}`, "cbd"),
  "pilot-underway": defineKindOption("Pilot vessel on duty, {underway}", "pilot", UNDERWAY),
  "pilot-anchored": defineKindOption("Pilot vessel on duty, at anchor", "pilot", AT_ANCHOR),

  // Status and size.
  "power-small": defineSmallOption("Power-driven", POWER, UNDERWAY),
  "power-large": defineLargeOption("Power-driven", POWER, UNDERWAY),
  "air-cushion-small": defineSmallOption("Air-cushion vessel", "air-cushion"),
  "air-cushion-large": defineLargeOption("Air-cushion vessel", "air-cushion"),
  "wig-small": defineSmallOption("Wing-in-ground craft", "wig"),
  "trawling-small": defineSmallOption("Trawling, making way", "trawling", MAKING_WAY),
  "trawling-large": defineLargeOption("Trawling, making way", "trawling", MAKING_WAY),
  "trawling-stopped-small": defineSmallOption(
    "Trawling, not making way",
    "trawling",
    NOT_MAKING_WAY
  ),
  "trawling-stopped-large": defineLargeOption(
    "Trawling, not making way",
    "trawling",
    NOT_MAKING_WAY
  ),
  "ram-small": defineSmallOption("Restricted, making way", "ram", MAKING_WAY),
  "ram-large": defineLargeOption("Restricted, making way", "ram", MAKING_WAY),
  "ram-anchored-small": defineSmallOption("Restricted, at anchor", "ram", AT_ANCHOR),
  "ram-anchored-large": defineLargeOption("Restricted, at anchor", "ram", AT_ANCHOR),
  "mines-small": defineSmallOption("Clearing mines", "mines"),
  "mines-large": defineLargeOption("Clearing mines", "mines"),
  "mines-anchored-large": defineLargeOption("Clearing mines, at anchor", "mines", AT_ANCHOR),
  "cbd-small": defineSmallOption("Constrained by {draught}", "cbd"),
  "cbd-large": defineLargeOption("Constrained by {draught}", "cbd"),
  "pilot-anchored-small": defineSmallOption("Pilot on duty, at anchor", "pilot", AT_ANCHOR),
  "pilot-anchored-large": defineLargeOption("Pilot on duty, at anchor", "pilot", AT_ANCHOR),
  "anchored-small": defineOption("At anchor, under {50 m}", { motions: AT_ANCHOR, size: "small" }),
  "anchored-large": defineOption("At anchor, probably {50 m} or more", {
    motions: AT_ANCHOR,
    size: "large",
  }),
  "aground-small": defineSmallOption("Aground", "aground"),
  "aground-large": defineLargeOption("Aground", "aground"),

  // Tows.
  "short-tow": defineKindOption("Tug with a tow up to {200 m}", SHORT_TOW),
  "long-tow": defineKindOption("Tug with a tow over {200 m}", "long-tow"),
  "short-tow-small": defineOption("Tug under {50 m}, tow up to {200 m}", {
    kinds: SHORT_TOW,
    size: "small",
  }),
  "short-tow-large": defineOption("Tug probably {50 m} or more, tow up to {200 m}", {
    kinds: SHORT_TOW,
    size: "large",
  }),
  "long-tow-small": defineOption("Tug under {50 m}, tow over {200 m}", {
    kinds: ["long-tow"],
    size: "small",
  }),
  "long-tow-large": defineOption("Tug probably {50 m} or more, tow over {200 m}", {
    kinds: ["long-tow"],
    size: "large",
  }),
  "ram-towing": defineKindOption("Towing, restricted in ability to {manoeuvre}", [
    "ram-short-tow",
    "ram-long-tow",
  ]),
  "ram-short-tow": defineKindOption("Restricted, with a tow up to {200 m}", "ram-short-tow"),
  "ram-long-tow": defineKindOption("Restricted, with a tow over {200 m}", "ram-long-tow"),
  "unrestricted-short-tow": defineOption("Not restricted, with a tow up to {200 m}", {
    kinds: SHORT_TOW,
    excludedKinds: ["ram"],
  }),
  "unrestricted-long-tow": defineOption("Not restricted, with a tow over {200 m}", {
    kinds: ["long-tow"],
    excludedKinds: ["ram"],
  }),

  // The side of an obstruction.
  "obstruction-port": defineKindOption("Dredger, obstruction on her port side", "dredging-port"),
  "obstruction-starboard": defineKindOption(
    "Dredger, obstruction on her starboard side",
    "dredging-starboard"
  ),
} satisfies Record<string, Option>;
