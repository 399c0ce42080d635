type CardIdPair = readonly [cardId: string, partnerId: string];

/** Missing either card brings the other. */
const MUTUAL_PAIRS: readonly CardIdPair[] = [
  ["heading-green-only", "heading-white-and-red"],
  ["power-masthead-light", "sailing-no-masthead-light"],

  ["ram-signal", "nuc-signal"],
  ["ram-motion-making-way", "nuc-motion-making-way"],
  ["ram-motion-anchored", "nuc-motion-stopped"],
  ["ram-shapes", "nuc-shapes"],
  ["ram-anchored-shapes", "nuc-shapes-motion"],
  ["ram-small-ahead", "nuc-making-way-ahead"],
  ["ram-small-astern", "nuc-making-way-astern"],
  ["ram-small-port", "nuc-making-way-port"],
  ["ram-small-starboard", "nuc-making-way-starboard"],
  ["ram-stopped-port", "nuc-stopped-starboard"],

  ["trawling-signal", "purse-seining-signal"],
  ["trawling-small-port", "purse-seining-making-way-port"],
  ["trawling-small-astern", "purse-seining-making-way-astern"],
  ["trawling-stopped-starboard", "purse-seining-stopped-starboard"],

  ["trawling-shape-at-night", "fishing-shape"],
  ["trawling-small-ahead", "fishing-making-way-ahead"],
  ["trawling-shooting-signal", "fishing-gear-signal"],

  ["pilot-signal", "fishing-signal"],
  ["pilot-underway-astern", "fishing-making-way-astern"],
  ["pilot-underway-port", "fishing-making-way-port"],
  ["pilot-underway-starboard", "fishing-making-way-starboard"],
  ["pilot-anchored-small-port", "fishing-gear-stopped-ahead"],

  ["anchored-signal", "aground-signal"],
  ["anchored-shape", "aground-shapes"],
  ["anchored-small-port", "aground-small-starboard"],
  ["anchored-large-starboard", "aground-large-port"],

  ["short-tow-signal", "long-tow-signal"],
  ["short-tow-shape", "long-tow-shape"],
  ["short-tow-small-port", "long-tow-small-port"],
  ["short-tow-small-starboard", "long-tow-small-starboard"],
  ["short-tow-large-port", "long-tow-large-port"],

  ["air-cushion-signal", "wig-signal"],
  ["dredging-pass-left", "dredging-pass-right"],
  ["dredging-obstruction-port-ahead", "dredging-obstruction-starboard-ahead"],
  ["dredging-obstruction-port-astern", "dredging-obstruction-starboard-astern"],
];

/** Missing the first card brings the second, which has another partner of its own. */
const ONE_WAY_PAIRS: readonly CardIdPair[] = [
  ["diving-shape", "nuc-shapes"],
  ["ram-long-tow-shapes", "nuc-shapes"],
  ["ram-large-ahead", "nuc-making-way-ahead"],
  ["ram-large-port", "nuc-making-way-port"],
  ["ram-large-starboard", "nuc-making-way-starboard"],
  ["ram-anchored-small-starboard", "nuc-stopped-starboard"],
  ["ram-anchored-large-port", "nuc-stopped-starboard"],
  ["ram-short-tow-small-astern", "nuc-making-way-astern"],
  ["ram-short-tow-small-port", "nuc-making-way-port"],
  ["ram-short-tow-small-starboard", "nuc-making-way-starboard"],
  ["ram-long-tow-small-ahead", "nuc-making-way-ahead"],
  ["ram-long-tow-small-port", "nuc-making-way-port"],
  ["ram-long-tow-small-starboard", "nuc-making-way-starboard"],
  ["ram-short-tow-large-port", "nuc-making-way-port"],
  ["ram-short-tow-large-starboard", "nuc-making-way-starboard"],
  ["ram-long-tow-large-ahead", "nuc-making-way-ahead"],
  ["ram-long-tow-large-port", "nuc-making-way-port"],
  ["ram-long-tow-large-starboard", "nuc-making-way-starboard"],

  ["cbd-signal", "nuc-signal"],
  ["cbd-shape", "nuc-shapes"],
  ["cbd-large-ahead", "nuc-making-way-ahead"],
  ["cbd-large-astern", "nuc-making-way-astern"],
  ["cbd-large-port", "nuc-making-way-port"],
  ["cbd-large-starboard", "nuc-making-way-starboard"],
  ["cbd-small-ahead", "nuc-making-way-ahead"],
  ["cbd-small-port", "nuc-making-way-port"],
  ["cbd-small-starboard", "nuc-making-way-starboard"],

  ["trawling-small-starboard", "fishing-making-way-starboard"],
  ["trawling-large-ahead", "fishing-making-way-ahead"],
  ["trawling-large-port", "fishing-making-way-port"],
  ["trawling-large-starboard", "fishing-making-way-starboard"],
  ["fishing-stopped-port", "trawling-stopped-starboard"],
  ["purse-seining-making-way-ahead", "trawling-small-ahead"],
  ["purse-seining-making-way-starboard", "trawling-small-starboard"],
  ["pilot-underway-ahead", "fishing-making-way-ahead"],

  ["mines-shapes", "aground-shapes"],
  ["air-cushion-small-astern", "short-tow-small-astern"],
];

export const PARTNER_IDS_BY_CARD_ID: ReadonlyMap<string, string> = new Map([
  ...MUTUAL_PAIRS,
  ...MUTUAL_PAIRS.map(([cardId, partnerId]): CardIdPair => [partnerId, cardId]),
  ...ONE_WAY_PAIRS,
]);
