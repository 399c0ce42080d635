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

function defineKind(text: string, kinds: Kinds, motions?: readonly Motion[]): Option {
  return defineOption(text, { kinds: [kinds].flat(), motions });
}

function defineSmall(text: string, kinds: Kinds, motions?: readonly Motion[]): Option {
  return defineOption(`${text}, under {50 m}`, { kinds: [kinds].flat(), motions, size: "small" });
}

/** A shorter vessel may show the larger one's lights, so the text says "probably". */
function defineLarge(text: string, kinds: Kinds, motions?: readonly Motion[]): Option {
  return defineOption(`${text}, probably {50 m} or more`, {
    kinds: [kinds].flat(),
    motions,
    size: "large",
  });
}

/** Options that describe a vessel, grouped by level of detail. */
export const VESSEL_OPTIONS = {
  // Status alone.
  power: defineKind("Power-driven vessel", POWER, UNDERWAY),
  sailing: defineKind("{SailingVessel}, engine off", "sailing"),
  "motor-sailing": defineKind("{MotorSailing}", "motor-sailing"),
  oars: defineKind("Boat under oars", "oars"),
  dinghy: defineKind("Dinghy under sail or oars", ["sailing-torch", "oars"]),
  "air-cushion": defineKind("Air-cushion vessel", "air-cushion"),
  wig: defineKind("Wing-in-ground craft", "wig"),
  towing: defineKind("Towing astern", TOWING_ASTERN),
  pushing: defineKind("Pushing or towing alongside", ["pushing", "towing-alongside"]),
  towed: defineKind("Vessel being towed", "towed"),
  pushed: defineKind("Barge being pushed ahead", "pushed"),
  submerged: defineKind("Partly submerged tow", "submerged"),
  trawling: defineKind("Trawling", "trawling"),
  fishing: defineKind(FISHING, "fishing"),
  "any-fishing": defineKind("Fishing or trawling", [
    "fishing",
    "trawling",
    "shooting",
    "hauling",
    "net-fast",
    "purse-seining",
  ]),
  gear: defineKind("Fishing, gear out over {150 m}", "outlying-gear"),
  purse: defineKind("Purse seining, hampered by gear", "purse-seining"),
  shooting: defineKind("Trawling, shooting her nets", "shooting"),
  hauling: defineKind("Trawling, hauling her nets", "hauling"),
  "net-fast": defineKind("Trawling, net caught fast", "net-fast"),
  nuc: defineKind("Not under command", "nuc"),
  ram: defineKind(RAM, ["ram", "ram-short-tow", "ram-long-tow"]),
  diving: defineKind("Vessel with divers down", "diving"),
  dredging: defineKind("Dredging or underwater work, one side obstructed", DREDGING),
  mines: defineKind("Clearing mines", "mines"),
  cbd: defineKind(CBD, "cbd"),
  pilot: defineKind("Pilot vessel on duty", "pilot"),
  anchored: defineOption("At anchor", { motions: AT_ANCHOR }),
  aground: defineKind("Aground", "aground"),

  // Motion alone.
  "making-way": defineOption("Making way through the water", { motions: MAKING_WAY }),
  stopped: defineOption("{Underway}, but stopped", { motions: ["stopped", "underway"] }),

  // Status and motion.
  "power-underway": defineKind("Power-driven, {underway}", POWER, UNDERWAY),
  "sailing-underway": defineKind("{SailingVessel}, {underway}", "sailing"),
  "trawling-making-way": defineKind("Trawling, making way", "trawling", MAKING_WAY),
  "trawling-stopped": defineKind("Trawling, not making way", "trawling", NOT_MAKING_WAY),
  "fishing-making-way": defineKind(`${FISHING}, making way`, "fishing", MAKING_WAY),
  "fishing-stopped": defineKind(`${FISHING}, not making way`, "fishing", NOT_MAKING_WAY),
  "gear-making-way": defineKind(
    "Fishing, gear over {150 m}, making way",
    "outlying-gear",
    MAKING_WAY
  ),
  "gear-stopped": defineKind(
    "Fishing, gear over {150 m}, not making way",
    "outlying-gear",
    NOT_MAKING_WAY
  ),
  "purse-making-way": defineKind("Purse seining, making way", "purse-seining", MAKING_WAY),
  "purse-stopped": defineKind("Purse seining, not making way", "purse-seining", NOT_MAKING_WAY),
  "nuc-making-way": defineKind("Not under command, making way", "nuc", MAKING_WAY),
  "nuc-stopped": defineKind("Not under command, not making way", "nuc", NOT_MAKING_WAY),
  "ram-making-way": defineKind(`${RAM}, making way`, "ram", MAKING_WAY),
  "ram-stopped": defineKind(`${RAM}, not making way`, "ram", NOT_MAKING_WAY),
  "ram-anchored": defineKind(`${RAM}, at anchor`, "ram", AT_ANCHOR),
  "dredging-making-way": defineKind(`${DREDGER}, making way`, DREDGING, MAKING_WAY),
  "dredging-stopped": defineKind(`${DREDGER}, not making way`, DREDGING, NOT_MAKING_WAY),
  "mines-underway": defineKind("Clearing mines, {underway}", "mines", UNDERWAY),
  "mines-anchored": defineKind("Clearing mines, at anchor", "mines", AT_ANCHOR),
  "cbd-underway": defineKind(`${CBD}, {underway}`, "cbd"),
  "pilot-underway": defineKind("Pilot vessel on duty, {underway}", "pilot", UNDERWAY),
  "pilot-anchored": defineKind("Pilot vessel on duty, at anchor", "pilot", AT_ANCHOR),

  // Status and size.
  "power-small": defineSmall("Power-driven", POWER, UNDERWAY),
  "power-large": defineLarge("Power-driven", POWER, UNDERWAY),
  "air-cushion-small": defineSmall("Air-cushion vessel", "air-cushion"),
  "air-cushion-large": defineLarge("Air-cushion vessel", "air-cushion"),
  "wig-small": defineSmall("Wing-in-ground craft", "wig"),
  "trawling-small": defineSmall("Trawling, making way", "trawling", MAKING_WAY),
  "trawling-large": defineLarge("Trawling, making way", "trawling", MAKING_WAY),
  "trawling-stopped-small": defineSmall("Trawling, not making way", "trawling", NOT_MAKING_WAY),
  "trawling-stopped-large": defineLarge("Trawling, not making way", "trawling", NOT_MAKING_WAY),
  "ram-small": defineSmall("Restricted, making way", "ram", MAKING_WAY),
  "ram-large": defineLarge("Restricted, making way", "ram", MAKING_WAY),
  "ram-anchored-small": defineSmall("Restricted, at anchor", "ram", AT_ANCHOR),
  "ram-anchored-large": defineLarge("Restricted, at anchor", "ram", AT_ANCHOR),
  "mines-small": defineSmall("Clearing mines", "mines"),
  "mines-large": defineLarge("Clearing mines", "mines"),
  "mines-anchored-large": defineLarge("Clearing mines, at anchor", "mines", AT_ANCHOR),
  "cbd-small": defineSmall("Constrained by {draught}", "cbd"),
  "cbd-large": defineLarge("Constrained by {draught}", "cbd"),
  "pilot-anchored-small": defineSmall("Pilot on duty, at anchor", "pilot", AT_ANCHOR),
  "pilot-anchored-large": defineLarge("Pilot on duty, at anchor", "pilot", AT_ANCHOR),
  "anchored-small": defineOption("At anchor, under {50 m}", { motions: AT_ANCHOR, size: "small" }),
  "anchored-large": defineOption("At anchor, probably {50 m} or more", {
    motions: AT_ANCHOR,
    size: "large",
  }),
  "aground-small": defineSmall("Aground", "aground"),
  "aground-large": defineLarge("Aground", "aground"),

  // Tows.
  "short-tow": defineKind("Tug with a tow up to {200 m}", SHORT_TOW),
  "long-tow": defineKind("Tug with a tow over {200 m}", "long-tow"),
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
  "ram-towing": defineKind("Towing, restricted in ability to {manoeuvre}", [
    "ram-short-tow",
    "ram-long-tow",
  ]),
  "ram-short-tow": defineKind("Restricted, with a tow up to {200 m}", "ram-short-tow"),
  "ram-long-tow": defineKind("Restricted, with a tow over {200 m}", "ram-long-tow"),
  "unrestricted-short-tow": defineOption("Not restricted, with a tow up to {200 m}", {
    kinds: SHORT_TOW,
    excludedKinds: ["ram"],
  }),
  "unrestricted-long-tow": defineOption("Not restricted, with a tow over {200 m}", {
    kinds: ["long-tow"],
    excludedKinds: ["ram"],
  }),

  // The side of an obstruction.
  "obstruction-port": defineKind("Dredger, obstruction on her port side", "dredging-port"),
  "obstruction-starboard": defineKind(
    "Dredger, obstruction on her starboard side",
    "dredging-starboard"
  ),
} satisfies Record<string, Option>;
