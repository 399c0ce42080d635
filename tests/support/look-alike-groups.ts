const AHEAD = 0;
const STARBOARD = 50;
const ASTERN = 180;
const PORT = 310;

function listMembers(bearingDegrees: number, ...configurationIds: string[]) {
  return configurationIds.map((configurationId) => ({ configurationId, bearingDegrees }));
}

const SHORT_TOW_TUGS = [
  "towing-under-50m-short-tow",
  "pushing-under-50m",
  "towing-alongside-under-50m",
];
const LARGE_SHORT_TOW_TUGS = [
  "towing-50m-or-more-short-tow",
  "pushing-50m-or-more",
  "towing-alongside-50m-or-more",
];
const SIDELIGHTS_ONLY = [
  "sailing",
  "sailing-tricolor",
  "oars-sidelights",
  "towed-short-tow",
  "towed-long-tow",
  "towed-alongside",
  "pushed-ahead",
];
const ONE_MASTHEAD_LIGHT = [
  "power-under-50m",
  "power-under-20m-combined-lantern",
  "power-under-12m",
  "motor-sailing",
  "composite-unit-under-50m",
];

/** Different vessels that the Rules give the same lights. `entry` lists them from the top. */
export const NIGHT_GROUPS = [
  {
    entry: "white",
    members: [
      ...listMembers(ASTERN, "power-under-50m", "power-50m-or-more", "sailing", "oars-sidelights"),
      ...listMembers(
        ASTERN,
        "towed-short-tow",
        "pushing-under-50m",
        "towing-alongside-50m-or-more"
      ),
      ...listMembers(ASTERN, "composite-unit-50m-or-more"),
      ...listMembers(PORT, "anchored-under-50m", "power-under-7m", "oars-torch", "dracone"),
      ...listMembers(AHEAD, "sailing-under-7m-torch"),
    ],
  },
  { entry: "green", members: listMembers(STARBOARD, ...SIDELIGHTS_ONLY) },
  { entry: "green red", members: listMembers(AHEAD, ...SIDELIGHTS_ONLY) },
  { entry: "white red", members: listMembers(PORT, ...ONE_MASTHEAD_LIGHT) },
  { entry: "white green red", members: listMembers(AHEAD, ...ONE_MASTHEAD_LIGHT) },
  {
    entry: "white white green red",
    members: listMembers(AHEAD, "power-50m-or-more", ...SHORT_TOW_TUGS),
  },
  { entry: "white white green", members: listMembers(STARBOARD, ...SHORT_TOW_TUGS) },
  { entry: "white white white red", members: listMembers(PORT, ...LARGE_SHORT_TOW_TUGS) },
  {
    entry: "white white white green red",
    members: listMembers(AHEAD, "towing-under-50m-long-tow", ...LARGE_SHORT_TOW_TUGS),
  },
  {
    entry: "yellow white",
    members: [
      ...listMembers(ASTERN, "towing-under-50m-short-tow", "towing-under-50m-long-tow"),
      ...listMembers(ASTERN, "towing-50m-or-more-short-tow", "towing-50m-or-more-long-tow"),
    ],
  },
  {
    entry: "white white",
    members: [
      ...listMembers(AHEAD, "anchored-50m-or-more"),
      ...listMembers(
        PORT,
        "anchored-100m-or-more",
        "submerged-tow-narrow",
        "submerged-tow-long-tow"
      ),
    ],
  },
  {
    entry: "red red white",
    members: [
      ...listMembers(ASTERN, "not-under-command-making-way"),
      ...listMembers(PORT, "aground-under-50m"),
    ],
  },
  {
    entry: "red white red",
    members: listMembers(PORT, "restricted-stopped", "diving-small-vessel"),
  },
  {
    entry: "red white red white",
    members: [
      ...listMembers(
        ASTERN,
        "restricted-under-50m-making-way",
        "restricted-50m-or-more-making-way"
      ),
      ...listMembers(STARBOARD, "restricted-under-50m-at-anchor"),
    ],
  },
  {
    entry: "red white white",
    members: [
      ...listMembers(ASTERN, "fishing-making-way"),
      ...listMembers(PORT, "fishing-outlying-gear-stopped"),
    ],
  },
  {
    entry: "white red white",
    members: [
      ...listMembers(ASTERN, "pilot-underway"),
      ...listMembers(PORT, "pilot-under-50m-at-anchor"),
    ],
  },
  { entry: "red white", members: listMembers(PORT, "fishing-stopped", "fishing-at-anchor") },
  {
    entry: "green white",
    members: [
      ...listMembers(PORT, "trawling-under-50m-stopped", "trawling-at-anchor"),
      ...listMembers(ASTERN, "trawling-50m-or-more-stopped"),
    ],
  },
  {
    entry: "green green green white",
    members: [
      ...listMembers(ASTERN, "mine-clearance-under-50m", "mine-clearance-50m-or-more"),
      ...listMembers(STARBOARD, "mine-clearance-under-50m-at-anchor"),
    ],
  },
  {
    entry: "red white red red red green green",
    members: [
      ...listMembers(AHEAD, "dredging-stopped-obstruction-starboard"),
      ...listMembers(AHEAD, "dredging-at-anchor-obstruction-starboard"),
      ...listMembers(ASTERN, "dredging-stopped-obstruction-port"),
    ],
  },
];

/** Different vessels that the Rules give the same shapes. */
export const DAY_GROUPS = [
  {
    entry: "cone-down cone-up",
    members: [
      ...listMembers(PORT, "trawling-under-50m-making-way", "trawling-at-anchor"),
      ...listMembers(AHEAD, "fishing-making-way", "fishing-at-anchor", "purse-seining-stopped"),
    ],
  },
  {
    entry: "diamond",
    members: [
      ...listMembers(
        PORT,
        "towing-under-50m-long-tow",
        "towing-50m-or-more-long-tow",
        "towed-long-tow"
      ),
      ...listMembers(STARBOARD, "submerged-tow-narrow", "submerged-tow-over-100m", "dracone"),
    ],
  },
  {
    entry: "ball diamond ball",
    members: [
      ...listMembers(PORT, "restricted-stopped", "restricted-50m-or-more-making-way"),
      ...listMembers(ASTERN, "restricted-towing-under-50m-short-tow"),
    ],
  },
  {
    entry: "ball",
    members: listMembers(
      PORT,
      "anchored-under-50m",
      "anchored-100m-or-more",
      "pilot-under-50m-at-anchor"
    ),
  },
  {
    entry: "ball ball",
    members: listMembers(PORT, "not-under-command-making-way", "not-under-command-stopped"),
  },
];
