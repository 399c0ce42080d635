import {
  LONG_TOW_NOTE,
  NO_ANCHOR_SIGNAL_NOTE,
  SHORT_TOW_NOTE,
  STOPPED_NOTE,
  type VesselRows,
} from "./rows";

const NO_TOWING_LIGHT_NOTE = "No yellow towing light and no diamond.";
const CLOSE_PROXIMITY_NOTE = "The lower pair is for fishing close to other fishing vessels.";
const OUTLYING_GEAR_NOTE =
  "The extra white light or cone lies toward gear that extends over {150 m}.";
const PURSE_SEINE_NOTE = "The yellows alternate every second, only while her gear hampers her.";

export const WORKING_ROWS: VesselRows = {
  towing: [
    ["towing-under-50m-short-tow", "Towing, under {50 m}, short tow", SHORT_TOW_NOTE],
    ["towing-under-50m-long-tow", "Towing, under {50 m}, long tow", LONG_TOW_NOTE],
    ["towing-50m-or-more-short-tow", "Towing, {50 m} or more, short tow", SHORT_TOW_NOTE],
    ["towing-50m-or-more-long-tow", "Towing, {50 m} or more, long tow", LONG_TOW_NOTE],
    ["pushing-under-50m", "Pushing ahead, under {50 m}", NO_TOWING_LIGHT_NOTE],
    ["pushing-50m-or-more", "Pushing ahead, {50 m} or more", NO_TOWING_LIGHT_NOTE],
    ["towing-alongside-under-50m", "Towing alongside, under {50 m}", NO_TOWING_LIGHT_NOTE],
    ["towing-alongside-50m-or-more", "Towing alongside, {50 m} or more", NO_TOWING_LIGHT_NOTE],
    ["towed-short-tow", "Being towed, short tow", SHORT_TOW_NOTE],
    ["towed-long-tow", "Being towed, long tow", LONG_TOW_NOTE],
    ["pushed-ahead", "Being pushed ahead", "Sidelights at her forward end, and no {sternlight}."],
    [
      "towed-alongside",
      "Being towed alongside",
      "Sidelights at her forward end, and a {sternlight}.",
    ],
    [
      "submerged-tow-narrow",
      "Partly submerged tow, narrow",
      "Under {25 m} in breadth: a white light at each end.",
    ],
    [
      "submerged-tow-wide",
      "Partly submerged tow, wide",
      "{25 m} or more in breadth: a white light at each end and each side.",
    ],
    [
      "submerged-tow-over-100m",
      "Partly submerged tow, over {100 m} long",
      "Extra white lights keep every gap to {100 m} or less.",
    ],
    [
      "submerged-tow-long-tow",
      "Partly submerged tow, long tow",
      "In a tow over {200 m} she carries a second diamond, forward.",
    ],
    ["dracone", "Dracone", "A towed flexible tank. She needs no light at her forward end."],
  ],
  trawling: [
    ["trawling-under-50m-making-way", "Trawling, under {50 m}, making way"],
    ["trawling-under-50m-stopped", "Trawling, under {50 m}, stopped", STOPPED_NOTE],
    [
      "trawling-50m-or-more-making-way",
      "Trawling, {50 m} or more, making way",
      "Her masthead light is abaft of and higher than the green.",
    ],
    [
      "trawling-50m-or-more-stopped",
      "Trawling, {50 m} or more, stopped",
      "She keeps her masthead light when stopped.",
    ],
    ["trawling-at-anchor", "Trawling, at anchor", NO_ANCHOR_SIGNAL_NOTE],
    ["trawling-shooting-nets", "Trawling, shooting nets", CLOSE_PROXIMITY_NOTE],
    ["trawling-hauling-nets", "Trawling, hauling nets", CLOSE_PROXIMITY_NOTE],
    ["trawling-net-fast", "Trawling, net fast on an obstruction", CLOSE_PROXIMITY_NOTE],
    [
      "pair-trawling",
      "Pair trawling",
      "She also aims a searchlight forward and toward her partner. It is optional under {20 m}.",
    ],
  ],
  fishing: [
    [
      "fishing-making-way",
      "Fishing, making way",
      "Any fishing but trawling. She never shows a masthead light.",
    ],
    ["fishing-stopped", "Fishing, stopped", STOPPED_NOTE],
    ["fishing-at-anchor", "Fishing, at anchor", NO_ANCHOR_SIGNAL_NOTE],
    [
      "fishing-outlying-gear-making-way",
      "Fishing with outlying gear, making way",
      OUTLYING_GEAR_NOTE,
    ],
    ["fishing-outlying-gear-stopped", "Fishing with outlying gear, stopped", OUTLYING_GEAR_NOTE],
    ["purse-seining-making-way", "Purse seining, making way", PURSE_SEINE_NOTE],
    ["purse-seining-stopped", "Purse seining, stopped", PURSE_SEINE_NOTE],
  ],
};
