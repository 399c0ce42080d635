import {
  LONG_TOW_NOTE,
  NO_ANCHOR_SIGNAL_NOTE,
  SHORT_TOW_NOTE,
  STOPPED_NOTE,
  type VesselRows,
} from "./rows";

const ADDED_ANCHOR_SIGNAL_NOTE = "She shows the anchor signal as well as her own.";
const CLEAR_SIDE_NOTE = "Pass on the side of the two greens or two diamonds.";
const MINE_CLEARANCE_NOTE = "It is dangerous to come within {1000 m} of her.";
const OPTIONAL_SIGNAL_NOTE = "The signal is optional, and only for power-driven vessels.";
const AGROUND_NOTE = "Two reds as well as her anchor light or lights. By day, three balls.";

export const SPECIAL_STATUS_ROWS: VesselRows = {
  "not-under-command": [
    [
      "not-under-command-making-way",
      "Not under command, making way",
      "She never shows a masthead light.",
    ],
    ["not-under-command-stopped", "Not under command, stopped", STOPPED_NOTE],
  ],
  restricted: [
    [
      "restricted-stopped",
      "Restricted in ability to {manoeuvre}, stopped",
      "Masthead lights, sidelights and {sternlight} go off when she stops.",
    ],
    [
      "restricted-under-50m-making-way",
      "Restricted in ability to {manoeuvre}, under {50 m}, making way",
    ],
    [
      "restricted-50m-or-more-making-way",
      "Restricted in ability to {manoeuvre}, {50 m} or more, making way",
    ],
    [
      "restricted-under-50m-at-anchor",
      "Restricted in ability to {manoeuvre}, under {50 m}, at anchor",
      ADDED_ANCHOR_SIGNAL_NOTE,
    ],
    [
      "restricted-50m-or-more-at-anchor",
      "Restricted in ability to {manoeuvre}, {50 m} or more, at anchor",
      ADDED_ANCHOR_SIGNAL_NOTE,
    ],
    [
      "restricted-towing-under-50m-short-tow",
      "Restricted by her tow, under {50 m}, short tow",
      SHORT_TOW_NOTE,
    ],
    [
      "restricted-towing-under-50m-long-tow",
      "Restricted by her tow, under {50 m}, long tow",
      LONG_TOW_NOTE,
    ],
    [
      "restricted-towing-50m-or-more-short-tow",
      "Restricted by her tow, {50 m} or more, short tow",
      SHORT_TOW_NOTE,
    ],
    [
      "restricted-towing-50m-or-more-long-tow",
      "Restricted by her tow, {50 m} or more, long tow",
      LONG_TOW_NOTE,
    ],
    [
      "diving-small-vessel",
      "Small diving vessel",
      "Too small for the full signal, she shows a rigid flag A by day.",
    ],
  ],
  dredging: [
    [
      "dredging-stopped-obstruction-port",
      "Dredging, stopped, obstruction to port",
      CLEAR_SIDE_NOTE,
    ],
    [
      "dredging-stopped-obstruction-starboard",
      "Dredging, stopped, obstruction to starboard",
      CLEAR_SIDE_NOTE,
    ],
    [
      "dredging-under-50m-making-way-obstruction-port",
      "Dredging, under {50 m}, making way, obstruction to port",
      CLEAR_SIDE_NOTE,
    ],
    [
      "dredging-under-50m-making-way-obstruction-starboard",
      "Dredging, under {50 m}, making way, obstruction to starboard",
      CLEAR_SIDE_NOTE,
    ],
    [
      "dredging-50m-or-more-making-way-obstruction-port",
      "Dredging, {50 m} or more, making way, obstruction to port",
      CLEAR_SIDE_NOTE,
    ],
    [
      "dredging-at-anchor-obstruction-starboard",
      "Dredging, at anchor, obstruction to starboard",
      NO_ANCHOR_SIGNAL_NOTE,
    ],
  ],
  "mine-clearance": [
    ["mine-clearance-under-50m", "Mine clearance, under {50 m}", MINE_CLEARANCE_NOTE],
    ["mine-clearance-50m-or-more", "Mine clearance, {50 m} or more", MINE_CLEARANCE_NOTE],
    [
      "mine-clearance-under-50m-at-anchor",
      "Mine clearance, under {50 m}, at anchor",
      MINE_CLEARANCE_NOTE,
    ],
    [
      "mine-clearance-50m-or-more-at-anchor",
      "Mine clearance, {50 m} or more, at anchor",
      MINE_CLEARANCE_NOTE,
    ],
  ],
  "constrained-by-draft": [
    [
      "constrained-by-draft-under-50m",
      "Constrained by {draught}, under {50 m}",
      OPTIONAL_SIGNAL_NOTE,
    ],
    [
      "constrained-by-draft-50m-or-more",
      "Constrained by {draught}, {50 m} or more",
      OPTIONAL_SIGNAL_NOTE,
    ],
  ],
  pilot: [
    [
      "pilot-underway",
      "Pilot vessel, {underway}",
      "On duty she shows white over red and no masthead light.",
    ],
    [
      "pilot-under-50m-at-anchor",
      "Pilot vessel, under {50 m}, at anchor",
      ADDED_ANCHOR_SIGNAL_NOTE,
    ],
    [
      "pilot-50m-or-more-at-anchor",
      "Pilot vessel, {50 m} or more, at anchor",
      ADDED_ANCHOR_SIGNAL_NOTE,
    ],
  ],
  anchored: [
    ["anchored-under-50m", "At anchor, under {50 m}"],
    ["anchored-50m-or-more", "At anchor, {50 m} or more", "The higher anchor light marks her bow."],
    ["anchored-100m-or-more", "At anchor, {100 m} or more", "She must also light her decks."],
  ],
  aground: [
    ["aground-under-50m", "Aground, under {50 m}", AGROUND_NOTE],
    ["aground-50m-or-more", "Aground, {50 m} or more", AGROUND_NOTE],
  ],
};
