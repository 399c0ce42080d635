const RESTRICTED_KEYWORDS = ["RAM", "restricted in her ability to {manoeuvre}"];

/**
 * Words that find a vessel although her name lacks them, as templates with term placeholders.
 * An entry applies to every configuration whose id contains its key.
 */
export const SEARCH_KEYWORDS: Readonly<Record<string, readonly string[]>> = {
  power: ["motorboat", "motor vessel", "powerboat"],
  "or-more": ["ship"],
  composite: ["power-driven", "pushing", "tug", "barge"],
  sailing: ["sailing", "{sailingVessel}", "yacht"],
  oars: ["rowing boat", "rowboat", "dinghy"],
  "air-cushion": ["hovercraft", "ACV"],
  wig: ["wing in ground"],
  towing: ["towing", "tugboat"],
  pushing: ["tugboat", "pusher"],
  towed: ["barge"],
  pushed: ["barge"],
  submerged: ["towed"],
  dracone: ["partly submerged tow", "towed"],
  trawling: ["trawler", "fishing boat"],
  fishing: ["fishing boat"],
  seining: ["purse seiner", "fishing boat"],
  "not-under-command": ["NUC"],
  restricted: RESTRICTED_KEYWORDS,
  diving: ["diver", "flag A", ...RESTRICTED_KEYWORDS],
  dredging: ["dredger", "underwater operations", ...RESTRICTED_KEYWORDS],
  mine: ["minesweeper", "minehunter", "mines", ...RESTRICTED_KEYWORDS],
  draft: ["CBD", "deep {draught}", "constrained by her {draught}"],
  pilot: ["pilotage", "pilot boat"],
  anchor: ["anchored", "anchoring"],
  aground: ["grounded"],
};
