import type { VesselRows } from "./rows";

const COMPOSITE_UNIT_NOTE =
  "A pusher rigidly joined to her barge counts as one power-driven vessel.";
const TORCH_NOTE = "The white light is shown in time to prevent a collision.";
const AIR_CUSHION_NOTE =
  "The yellow flashes only in non-displacement mode, when she rides on her cushion.";

export const POWER_AND_SAIL_ROWS: VesselRows = {
  "power-driven": [
    ["power-under-50m", "Power-driven, under {50 m}"],
    [
      "power-50m-or-more",
      "Power-driven, {50 m} or more",
      "The lower masthead light marks her bow.",
    ],
    [
      "power-under-50m-second-masthead",
      "Power-driven, under {50 m}, two masthead lights",
      "The second masthead light is optional at her length, so two lights do not prove {50 m}.",
    ],
    [
      "power-under-20m-combined-lantern",
      "Power-driven, under {20 m}, combined sidelights",
      "Both sidelights share one lantern on the {centreline}.",
    ],
    [
      "power-under-12m",
      "Power-driven, under {12 m}",
      "One {allRound} white replaces the masthead light and the {sternlight}.",
    ],
    [
      "power-under-7m",
      "Power-driven, under {7 m} and slow",
      "Only if her top speed is 7 knots or less. She adds sidelights if practicable.",
    ],
    ["composite-unit-under-50m", "Composite unit, under {50 m}", COMPOSITE_UNIT_NOTE],
    ["composite-unit-50m-or-more", "Composite unit, {50 m} or more", COMPOSITE_UNIT_NOTE],
    [
      "seaplane",
      "Seaplane",
      "Lit as nearly like a power-driven vessel as she can be, with sidelights at the wing tips.",
    ],
  ],
  sailing: [
    ["sailing", "{SailingVessel}", "No masthead light: that would mark her as power-driven."],
    [
      "sailing-tricolor",
      "{SailingVessel} with {tricolour}",
      "Under {20 m}, one lantern at the top of the mast may hold all three lights.",
    ],
    [
      "sailing-red-over-green",
      "{SailingVessel} with red over green",
      "Optional at any length, but never together with a {tricolour} at the mast top.",
    ],
    ["sailing-under-7m-torch", "{SailingVessel}, under {7 m}, with {torch}", TORCH_NOTE],
    ["oars-torch", "Under oars, with {torch}", TORCH_NOTE],
    [
      "oars-sidelights",
      "Under oars, with sidelights",
      "She may carry the same lights as a {sailingVessel}.",
    ],
    [
      "motor-sailing",
      "{MotorSailing}",
      "With her engine driving she is power-driven, and is lit as such.",
    ],
  ],
  "air-cushion": [
    ["air-cushion-under-50m", "Air-cushion vessel, under {50 m}", AIR_CUSHION_NOTE],
    ["air-cushion-50m-or-more", "Air-cushion vessel, {50 m} or more", AIR_CUSHION_NOTE],
    [
      "wig-craft",
      "WIG craft",
      "The red flashes only while she takes off, lands or flies near the surface.",
    ],
  ],
};
