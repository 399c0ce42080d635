/** The name templates that "Could also be" lists. Kinds that share a name are listed once. */
export const VESSEL_KIND_NAMES = {
  power: "Power-driven vessel",
  "small-power": "Small motor boat",
  composite: "Composite unit",
  seaplane: "Seaplane",
  "air-cushion": "Air-cushion vessel",
  wig: "Wing-in-ground craft",
  sailing: "{SailingVessel}",
  "sailing-torch": "Dinghy showing a {torch}",
  oars: "Boat under oars",
  "motor-sailing": "Yacht {motorSailing}",
  "short-tow": "Tug with a tow up to {200 m}",
  "long-tow": "Tug with a tow over {200 m}",
  pushing: "Tug pushing or towing alongside",
  "towing-alongside": "Tug pushing or towing alongside",
  towed: "Vessel being towed",
  pushed: "Vessel being pushed",
  submerged: "Partly submerged tow",
  trawling: "Trawler",
  shooting: "Trawler shooting nets",
  hauling: "Trawler hauling nets",
  "net-fast": "Trawler with her net fast",
  fishing: "Vessel fishing",
  "outlying-gear": "Vessel fishing with gear out over {150 m}",
  "purse-seining": "Purse seiner",
  nuc: "Vessel not under command",
  ram: "Restricted vessel",
  "ram-short-tow": "Restricted tug with a tow up to {200 m}",
  "ram-long-tow": "Restricted tug with a tow over {200 m}",
  diving: "Small dive boat",
  "dredging-port": "Dredger with an obstruction",
  "dredging-starboard": "Dredger with an obstruction",
  mines: "Mine clearance vessel",
  cbd: "Vessel constrained by her {draught}",
  pilot: "Pilot vessel",
  anchored: "Vessel",
  aground: "Vessel aground",
};

export type VesselKind = keyof typeof VESSEL_KIND_NAMES;

/** Stands for the many kinds that show a sternlight alone. */
export const ANY_VESSEL_NAME = "Almost any vessel";

/**
 * The wider kinds that each kind also belongs to. A dredger is restricted and power-driven, so an
 * option that says either is true of her. Fishing, pilot and not-under-command vessels count as
 * power-driven too, because most are.
 */
export const PARENT_KINDS: Readonly<Partial<Record<VesselKind, readonly VesselKind[]>>> = {
  "small-power": ["power"],
  composite: ["power", "pushing"],
  seaplane: ["power"],
  "air-cushion": ["power"],
  wig: ["power"],
  "sailing-torch": ["sailing"],
  "motor-sailing": ["power"],
  "short-tow": ["power"],
  "long-tow": ["power"],
  pushing: ["power"],
  "towing-alongside": ["power"],
  submerged: ["towed"],
  trawling: ["power"],
  shooting: ["power", "trawling"],
  hauling: ["power", "trawling"],
  "net-fast": ["power", "trawling"],
  fishing: ["power"],
  "outlying-gear": ["power", "fishing"],
  "purse-seining": ["power", "fishing"],
  nuc: ["power"],
  ram: ["power"],
  "ram-short-tow": ["power", "ram", "short-tow"],
  "ram-long-tow": ["power", "ram", "long-tow"],
  diving: ["power", "ram"],
  "dredging-port": ["power", "ram"],
  "dredging-starboard": ["power", "ram"],
  mines: ["power", "ram"],
  cbd: ["power"],
  pilot: ["power"],
};
