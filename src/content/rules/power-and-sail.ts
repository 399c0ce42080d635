import type { Rule } from "./types";

export const POWER_AND_SAIL_RULES: readonly Rule[] = [
  {
    id: "R23",
    citation: "23",
    title: "Power-driven vessels {underway}",
    paragraphs: [
      {
        label: "(a)",
        heading: "Power-driven",
        text: "While {underway} she shall show:",
        subparagraphs: [
          { label: "(i)", text: "A masthead light forward." },
          {
            label: "(ii)",
            text: "A second one, further aft and higher. Under {50 m} she may show it, but does not have to.",
          },
          { label: "(iii)", text: "Sidelights." },
          { label: "(iv)", text: "A {sternlight}." },
        ],
      },
      {
        label: "(b)",
        heading: "Air-cushion vessels",
        text: "In non-displacement mode she shall add an {allRound} flashing yellow to the lights in (a).",
      },
      {
        label: "(c)",
        heading: "WIG craft",
        text: "She shall add a high-intensity {allRound} flashing red to the lights in (a), but only while taking off, landing or flying near the surface.",
      },
      {
        label: "(d)",
        heading: "Small power-driven vessels",
        subparagraphs: [
          {
            label: "(i)",
            text: "Under {12 m}, she may replace the lights in (a) with an {allRound} white and sidelights.",
          },
          {
            label: "(ii)",
            text: "Under {7 m}, and with a top speed of 7 knots or less, she may replace them with an {allRound} white. She shall add sidelights if practicable.",
          },
          {
            label: "(iii)",
            text: "Under {12 m}, her masthead light or {allRound} white may sit off the {centreline} if fitting it there is not practicable, but only if her sidelights share one lantern. That lantern shall be on the {centreline}, or lined up fore and aft with the white light as closely as practicable.",
          },
        ],
      },
    ],
  },
  {
    id: "R24",
    citation: "24",
    title: "Towing and pushing",
    paragraphs: [
      {
        label: "(a)",
        heading: "Towing",
        text: "A power-driven vessel that is towing shall show:",
        subparagraphs: [
          {
            label: "(i)",
            text: "Two masthead lights, one above the other, in place of the light in Rule 23(a)(i) or (ii). She shall show three if the tow is over {200 m}, measured from her stern to its after end.",
          },
          { label: "(ii)", text: "Sidelights." },
          { label: "(iii)", text: "A {sternlight}." },
          { label: "(iv)", text: "A towing light directly above the {sternlight}." },
          {
            label: "(v)",
            text: "If the tow is over {200 m}, a diamond where it is easiest to see.",
          },
        ],
      },
      {
        label: "(b)",
        heading: "Composite units",
        text: "A pusher rigidly joined to the vessel ahead of her shall count as one power-driven vessel, and show the lights in Rule 23.",
      },
      {
        label: "(c)",
        heading: "Pushing or towing alongside",
        text: "Unless she is part of a composite unit, a power-driven vessel pushing ahead or towing alongside shall show:",
        subparagraphs: [
          {
            label: "(i)",
            text: "Two masthead lights, one above the other, in place of the light in Rule 23(a)(i) or (ii).",
          },
          { label: "(ii)", text: "Sidelights." },
          { label: "(iii)", text: "A {sternlight}." },
        ],
      },
      {
        label: "(d)",
        heading: "The second masthead light",
        text: "A vessel covered by (a) or (c) shall follow Rule 23(a)(ii) too, so at {50 m} or more she keeps her second masthead light.",
        exampleIds: ["towing-50m-or-more-short-tow", "pushing-50m-or-more"],
      },
      {
        label: "(e)",
        heading: "Being towed",
        text: "Unless (g) applies, a vessel or object under tow shall show:",
        subparagraphs: [
          { label: "(i)", text: "Sidelights." },
          { label: "(ii)", text: "A {sternlight}." },
          {
            label: "(iii)",
            text: "If the tow is over {200 m}, a diamond where it is easiest to see.",
          },
        ],
      },
      {
        label: "(f)",
        heading: "Being pushed or towed alongside",
        text: "Vessels pushed or towed alongside as a group, however many, shall be lit as one vessel.",
        subparagraphs: [
          {
            label: "(i)",
            text: "Pushed ahead, and not part of a composite unit, she shall show sidelights at her forward end.",
          },
          {
            label: "(ii)",
            text: "Towed alongside, she shall show sidelights at her forward end, and a {sternlight}.",
          },
        ],
      },
      {
        label: "(g)",
        heading: "Partly submerged tows",
        text: "A towed vessel or object, or a group of them, that lies partly submerged and is hard to see shall show:",
        subparagraphs: [
          {
            label: "(i)",
            text: "Under {25 m} in breadth, an {allRound} white at or near each end. A dracone can do without the forward one.",
          },
          {
            label: "(ii)",
            text: "At {25 m} or more in breadth, two more, at or near its widest points.",
          },
          {
            label: "(iii)",
            text: "Over {100 m} in length, more {allRound} whites between those in (i) and (ii), so that no gap shall be over {100 m}.",
          },
          {
            label: "(iv)",
            text: "A diamond at or near the very end of the last thing towed. If the tow is over {200 m}, a second diamond where it is easiest to see, as far forward as practicable.",
          },
        ],
      },
      {
        label: "(h)",
        heading: "When a tow cannot be lit",
        text: "If there is good reason why a tow cannot practicably carry the lights or shapes in (e) or (g), everything possible shall be done to light it, or at least to show that it is there.",
      },
      {
        label: "(i)",
        heading: "Towing a vessel in need",
        text: "A vessel that does not normally tow, and for good reason cannot practicably show the lights in (a) or (c), shall be excused them while she tows a vessel in distress or needing help. Everything that Rule 36 allows shall be done to show that the two are connected, above all by lighting the towline.",
      },
    ],
  },
  {
    id: "R25",
    citation: "25",
    title: "{SailingVessel}s {underway} and vessels under oars",
    paragraphs: [
      {
        label: "(a)",
        heading: "Under sail",
        text: "A {sailingVessel} {underway} shall show:",
        subparagraphs: [
          { label: "(i)", text: "Sidelights." },
          { label: "(ii)", text: "A {sternlight}." },
        ],
      },
      {
        label: "(b)",
        heading: "The {tricolour}",
        text: "Under {20 m}, she may put the lights in (a) in one lantern at or near the top of the mast, where it is easiest to see.",
      },
      {
        label: "(c)",
        heading: "Red over green",
        text: "While {underway} she may add two {allRound} lights to those in (a), red above green, at or near the top of the mast where they are easiest to see. She shall not show them together with the lantern in (b).",
      },
      {
        label: "(d)",
        heading: "Small boats and oars",
        subparagraphs: [
          {
            label: "(i)",
            text: "A {sailingVessel} under {7 m} shall show the lights in (a) or (b) if practicable. Otherwise she shall keep a {torch} or lit lantern at hand, and shall show its white light early enough to prevent a collision.",
          },
          {
            label: "(ii)",
            text: "A vessel under oars may show the lights of a {sailingVessel}. Otherwise she shall keep a {torch} or lit lantern at hand, and shall show its white light early enough to prevent a collision.",
          },
        ],
      },
      {
        label: "(e)",
        heading: "{MotorSailing}",
        timeOfDay: "day",
        text: "Under sail with her engine also driving her, she shall show a cone, point down, forward where it is easiest to see.",
      },
    ],
  },
];
