import type { VesselKind } from "./vessel-kinds";

/** "underway" is a display that is the same whether she is making way or stopped. */
export type Motion = "underway" | "making-way" | "stopped" | "at-anchor" | "aground";

/** "small" is under 50 m and "large" is 50 m or more; "any" is a display used at both sizes. */
export type VesselSize = "small" | "large" | "any";

export type VesselTraits = readonly [kind: VesselKind, motion: Motion, size: VesselSize];

/** Options select configurations by these traits. The order is CONFIGURATION_IDS_BY_FREQUENCY. */
export const TRAITS_BY_CONFIGURATION_ID = {
  "power-under-50m": ["power", "underway", "small"],
  "power-50m-or-more": ["power", "underway", "large"],
  "power-under-50m-second-masthead": ["power", "underway", "any"],
  "power-under-20m-combined-lantern": ["power", "underway", "small"],
  "power-under-12m": ["small-power", "underway", "small"],
  "power-under-7m": ["small-power", "underway", "small"],
  "anchored-under-50m": ["anchored", "at-anchor", "small"],
  "anchored-50m-or-more": ["anchored", "at-anchor", "large"],
  "anchored-100m-or-more": ["anchored", "at-anchor", "large"],
  sailing: ["sailing", "underway", "any"],
  "sailing-tricolor": ["sailing", "underway", "small"],
  "sailing-red-over-green": ["sailing", "underway", "any"],
  "sailing-under-7m-torch": ["sailing-torch", "underway", "small"],
  "oars-sidelights": ["oars", "underway", "small"],
  "oars-torch": ["oars", "underway", "small"],
  "motor-sailing": ["motor-sailing", "underway", "small"],
  "air-cushion-under-50m": ["air-cushion", "underway", "small"],
  "air-cushion-50m-or-more": ["air-cushion", "underway", "large"],
  "wig-craft": ["wig", "underway", "small"],
  "towing-under-50m-short-tow": ["short-tow", "underway", "small"],
  "towing-under-50m-long-tow": ["long-tow", "underway", "small"],
  "towing-50m-or-more-short-tow": ["short-tow", "underway", "large"],
  "towing-50m-or-more-long-tow": ["long-tow", "underway", "large"],
  "pushing-under-50m": ["pushing", "underway", "small"],
  "pushing-50m-or-more": ["pushing", "underway", "large"],
  "towing-alongside-under-50m": ["towing-alongside", "underway", "small"],
  "towing-alongside-50m-or-more": ["towing-alongside", "underway", "large"],
  "towed-short-tow": ["towed", "underway", "any"],
  "towed-long-tow": ["towed", "underway", "any"],
  "towed-alongside": ["towed", "underway", "any"],
  "pushed-ahead": ["pushed", "underway", "any"],
  "submerged-tow-narrow": ["submerged", "underway", "any"],
  "submerged-tow-wide": ["submerged", "underway", "any"],
  "submerged-tow-over-100m": ["submerged", "underway", "large"],
  "submerged-tow-long-tow": ["submerged", "underway", "any"],
  dracone: ["submerged", "underway", "any"],
  "composite-unit-under-50m": ["composite", "underway", "small"],
  "composite-unit-50m-or-more": ["composite", "underway", "large"],
  seaplane: ["seaplane", "underway", "small"],
  "trawling-under-50m-making-way": ["trawling", "making-way", "small"],
  "trawling-under-50m-stopped": ["trawling", "stopped", "small"],
  "trawling-50m-or-more-making-way": ["trawling", "making-way", "large"],
  "trawling-50m-or-more-stopped": ["trawling", "stopped", "large"],
  "trawling-at-anchor": ["trawling", "at-anchor", "small"],
  "trawling-shooting-nets": ["shooting", "making-way", "small"],
  "trawling-hauling-nets": ["hauling", "making-way", "small"],
  "trawling-net-fast": ["net-fast", "stopped", "small"],
  "pair-trawling": ["trawling", "making-way", "small"],
  "fishing-making-way": ["fishing", "making-way", "any"],
  "fishing-stopped": ["fishing", "stopped", "any"],
  "fishing-at-anchor": ["fishing", "at-anchor", "any"],
  "fishing-outlying-gear-making-way": ["outlying-gear", "making-way", "any"],
  "fishing-outlying-gear-stopped": ["outlying-gear", "stopped", "any"],
  "purse-seining-making-way": ["purse-seining", "making-way", "any"],
  "purse-seining-stopped": ["purse-seining", "stopped", "any"],
  "not-under-command-making-way": ["nuc", "making-way", "any"],
  "not-under-command-stopped": ["nuc", "stopped", "any"],
  "restricted-under-50m-making-way": ["ram", "making-way", "small"],
  "restricted-50m-or-more-making-way": ["ram", "making-way", "large"],
  "restricted-stopped": ["ram", "stopped", "any"],
  "restricted-under-50m-at-anchor": ["ram", "at-anchor", "small"],
  "restricted-50m-or-more-at-anchor": ["ram", "at-anchor", "large"],
  "restricted-towing-under-50m-short-tow": ["ram-short-tow", "underway", "small"],
  "restricted-towing-under-50m-long-tow": ["ram-long-tow", "underway", "small"],
  "restricted-towing-50m-or-more-short-tow": ["ram-short-tow", "underway", "large"],
  "restricted-towing-50m-or-more-long-tow": ["ram-long-tow", "underway", "large"],
  "diving-small-vessel": ["diving", "stopped", "small"],
  "dredging-under-50m-making-way-obstruction-port": ["dredging-port", "making-way", "small"],
  "dredging-under-50m-making-way-obstruction-starboard": [
    "dredging-starboard",
    "making-way",
    "small",
  ],
  "dredging-50m-or-more-making-way-obstruction-port": ["dredging-port", "making-way", "large"],
  "dredging-stopped-obstruction-port": ["dredging-port", "stopped", "any"],
  "dredging-stopped-obstruction-starboard": ["dredging-starboard", "stopped", "any"],
  "dredging-at-anchor-obstruction-starboard": ["dredging-starboard", "at-anchor", "any"],
  "mine-clearance-under-50m": ["mines", "underway", "small"],
  "mine-clearance-50m-or-more": ["mines", "underway", "large"],
  "mine-clearance-under-50m-at-anchor": ["mines", "at-anchor", "small"],
  "mine-clearance-50m-or-more-at-anchor": ["mines", "at-anchor", "large"],
  "constrained-by-draft-50m-or-more": ["cbd", "underway", "large"],
  "constrained-by-draft-under-50m": ["cbd", "underway", "small"],
  "pilot-underway": ["pilot", "underway", "any"],
  "pilot-under-50m-at-anchor": ["pilot", "at-anchor", "small"],
  "pilot-50m-or-more-at-anchor": ["pilot", "at-anchor", "large"],
  "aground-under-50m": ["aground", "aground", "small"],
  "aground-50m-or-more": ["aground", "aground", "large"],
} satisfies Record<string, VesselTraits>;

export type ConfigurationId = keyof typeof TRAITS_BY_CONFIGURATION_ID;

/** Every configuration id, with the plainest and most common vessels first. */
export const CONFIGURATION_IDS_BY_FREQUENCY: readonly string[] = Object.keys(
  TRAITS_BY_CONFIGURATION_ID
);
