import type { Option } from "./types";

/** Options about one light, or about direction. */
export const LIGHT_OPTIONS = {
  "masthead-light": { text: "Masthead light", claim: { type: "light-name", arc: "masthead" } },
  "port-sidelight": { text: "Port sidelight", claim: { type: "light-name", arc: "port" } },
  "starboard-sidelight": {
    text: "Starboard sidelight",
    claim: { type: "light-name", arc: "starboard" },
  },
  sternlight: { text: "{Sternlight}", claim: { type: "light-name", arc: "stern", color: "white" } },
  "towing-light": {
    text: "Towing light",
    claim: { type: "light-name", arc: "stern", color: "yellow" },
  },
  "all-round-light": { text: "{AllRound} light", claim: { type: "light-name", arc: "all-round" } },

  white: { text: "White", claim: { type: "light-color", color: "white" } },
  red: { text: "Red", claim: { type: "light-color", color: "red" } },
  green: { text: "Green", claim: { type: "light-color", color: "green" } },
  yellow: { text: "Yellow", claim: { type: "light-color", color: "yellow" } },

  "arc-90": { text: "90°", claim: { type: "light-angle", degrees: 90 } },
  "arc-112.5": { text: "112.5°", claim: { type: "light-angle", degrees: 112.5 } },
  "arc-122.5": { text: "122.5°", claim: { type: "light-angle", degrees: 122.5 } },
  "arc-135": { text: "135°", claim: { type: "light-angle", degrees: 135 } },
  "arc-180": { text: "180°", claim: { type: "light-angle", degrees: 180 } },
  "arc-225": { text: "225°", claim: { type: "light-angle", degrees: 225 } },
  "arc-270": { text: "270°", claim: { type: "light-angle", degrees: 270 } },

  "heading-toward": { text: "Straight at you", claim: { type: "heading", heading: "toward" } },
  "heading-away": { text: "Away from you", claim: { type: "heading", heading: "away" } },
  "heading-left": { text: "From right to left", claim: { type: "heading", heading: "left" } },
  "heading-right": { text: "From left to right", claim: { type: "heading", heading: "right" } },

  "pass-left": { text: "The side on your left", claim: { type: "clear-side", side: "left" } },
  "pass-right": { text: "The side on your right", claim: { type: "clear-side", side: "right" } },
  "pass-either": { text: "Either side", claim: { type: "clear-side", side: "both" } },
  "pass-neither": { text: "Neither side", claim: { type: "clear-side", side: "neither" } },
} satisfies Record<string, Option>;
