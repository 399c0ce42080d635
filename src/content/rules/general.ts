import type { Rule } from "./types";

export const GENERAL_RULES: readonly Rule[] = [
  {
    id: "R20",
    citation: "20",
    title: "Application",
    paragraphs: [
      {
        label: "(a)",
        heading: "In any weather",
        text: "The rules on lights and shapes shall be followed whatever the weather.",
      },
      {
        label: "(b)",
        heading: "Sunset to sunrise",
        text: "The rules on lights shall be followed from sunset to sunrise. In those hours she shall show no other light, unless it cannot be mistaken for a prescribed light, does not make one harder to see or recognize, and does not hinder a proper lookout.",
      },
      {
        label: "(c)",
        heading: "Lights by day",
        text: "If she carries the prescribed lights, she shall also show them between sunrise and sunset in restricted visibility. She may show them at any other time that it seems necessary.",
      },
      {
        label: "(d)",
        heading: "Shapes by day",
        text: "The rules on {dayShapes} shall be followed by day.",
      },
      {
        label: "(e)",
        heading: "Technical details",
        text: "Every light and shape shall meet the requirements of Annex I.",
      },
    ],
  },
  {
    id: "R21",
    citation: "21",
    title: "Definitions of lights",
    paragraphs: [
      {
        label: "(a)",
        heading: "Masthead light",
        text: "White, over her fore-and-aft {centreline}. Its unbroken arc of 225° runs from dead ahead to 22.5° abaft the beam on both sides.",
        exampleIds: ["power-under-50m", "power-50m-or-more"],
      },
      {
        label: "(b)",
        heading: "Sidelights",
        bearingDegrees: 0,
        text: "Green to starboard, red to port. Each has an unbroken arc of 112.5°, from dead ahead to 22.5° abaft the beam on its own side. Under {20 m}, the two may share one lantern on the {centreline}.",
        exampleIds: ["sailing"],
      },
      {
        label: "(c)",
        heading: "{Sternlight}",
        bearingDegrees: 180,
        text: "White, as close to the stern as practicable. Its unbroken arc of 135° reaches 67.5° to each side of dead astern.",
        exampleIds: ["power-under-50m"],
      },
      {
        label: "(d)",
        heading: "Towing light",
        bearingDegrees: 180,
        text: "Yellow, and otherwise the same as the {sternlight} in (c).",
        exampleIds: ["towing-under-50m-short-tow"],
      },
      {
        label: "(e)",
        heading: "{AllRound} light",
        text: "Its arc is an unbroken 360°.",
        exampleIds: ["anchored-under-50m", "not-under-command-stopped"],
      },
      {
        label: "(f)",
        heading: "Flashing light",
        text: "It flashes evenly, 120 or more times a minute.",
        exampleIds: ["air-cushion-under-50m", "wig-craft"],
      },
    ],
  },
  {
    id: "R22",
    citation: "22",
    title: "Visibility of lights",
    introduction:
      "Each light shall be bright enough, by Section 8 of Annex I, to be seen from at least these distances, in nautical miles.",
    paragraphs: [
      {
        label: "(a)",
        heading: "Vessels of {50 m} or more",
        subparagraphs: [
          { label: "", text: "Masthead light: 6\u00A0miles." },
          { label: "", text: "Sidelight: 3\u00A0miles." },
          { label: "", text: "{Sternlight} and towing light: 3\u00A0miles." },
          { label: "", text: "{AllRound} white, red, green or yellow: 3\u00A0miles." },
        ],
      },
      {
        label: "(b)",
        heading: "Vessels of {12 m} to under {50 m}",
        subparagraphs: [
          {
            label: "",
            text: "Masthead light: 5\u00A0miles, or 3\u00A0miles if she is under {20 m}.",
          },
          { label: "", text: "Sidelight: 2\u00A0miles." },
          { label: "", text: "{Sternlight} and towing light: 2\u00A0miles." },
          { label: "", text: "{AllRound} white, red, green or yellow: 2\u00A0miles." },
        ],
      },
      {
        label: "(c)",
        heading: "Vessels under {12 m}",
        subparagraphs: [
          { label: "", text: "Masthead light: 2\u00A0miles." },
          { label: "", text: "Sidelight: 1\u00A0mile." },
          { label: "", text: "{Sternlight} and towing light: 2\u00A0miles." },
          { label: "", text: "{AllRound} white, red, green or yellow: 2\u00A0miles." },
        ],
      },
      {
        label: "(d)",
        heading: "Partly submerged tows that are hard to see",
        subparagraphs: [{ label: "", text: "{AllRound} white: 3\u00A0miles." }],
      },
    ],
  },
];
