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
];

export const PARTNER_IDS_BY_CARD_ID: ReadonlyMap<string, string> = new Map([
  ...MUTUAL_PAIRS,
  ...MUTUAL_PAIRS.map(([cardId, partnerId]): CardIdPair => [partnerId, cardId]),
  ...ONE_WAY_PAIRS,
]);
