import type { Rule } from "./types";

export const SPECIAL_STATUS_RULES: readonly Rule[] = [
  {
    id: "R27",
    citation: "27",
    title: "Not under command or restricted in ability to {manoeuvre}",
    paragraphs: [
      {
        label: "(a)",
        heading: "Not under command",
        text: "She shall show:",
        subparagraphs: [
          {
            label: "(i)",
            text: "Two {allRound} red lights, one above the other, where they are easiest to see.",
          },
          { label: "(ii)", text: "By day, two balls or similar shapes, placed in the same way." },
          { label: "(iii)", text: "When making way, sidelights and a {sternlight} as well." },
        ],
      },
      {
        label: "(b)",
        heading: "Restricted in ability to {manoeuvre}",
        text: "Unless she is clearing mines, she shall show:",
        subparagraphs: [
          {
            label: "(i)",
            text: "Three {allRound} lights, one above another, where they are easiest to see. They shall be red, white, red.",
          },
          {
            label: "(ii)",
            text: "By day, three shapes placed in the same way. They shall be ball, diamond, ball.",
          },
          {
            label: "(iii)",
            text: "When making way, her masthead light or lights, sidelights and a {sternlight} as well.",
          },
          {
            label: "(iv)",
            text: "At anchor, the anchor light, lights or shape in Rule 30 as well.",
          },
        ],
      },
      {
        label: "(c)",
        heading: "Restricted by a tow",
        text: "If a tow severely limits how far a power-driven vessel and her tow can turn off their course, she shall add the signals in (b)(i) and (ii) to those in Rule 24(a).",
      },
      {
        label: "(d)",
        heading: "Dredging and underwater work",
        text: "When the work restricts her, she shall show the signals in (b)(i), (ii) and (iii). If there is an obstruction she shall also show:",
        subparagraphs: [
          {
            label: "(i)",
            text: "On the obstructed side, two {allRound} reds or two balls, one above the other.",
          },
          {
            label: "(ii)",
            text: "On the side where others may pass, two {allRound} greens or two diamonds, one above the other.",
          },
          {
            label: "(iii)",
            text: "At anchor, the signals in this paragraph in place of those in Rule 30.",
          },
        ],
      },
      {
        label: "(e)",
        heading: "Small diving vessels",
        text: "If her size makes it impracticable to carry everything in (d), a diving vessel shall show:",
        subparagraphs: [
          {
            label: "(i)",
            text: "Three {allRound} lights, one above another, where they are easiest to see. They shall be red, white, red.",
          },
          {
            label: "(ii)",
            text: "A rigid copy of code flag A, at least {1 m} high. It shall be made visible from every direction.",
          },
        ],
      },
      {
        label: "(f)",
        heading: "Mine clearance",
        text: "She shall add three {allRound} greens, or three balls, to her Rule 23 lights or her Rule 30 anchor signal, whichever applies. One shall be near the head of the foremast and one at each end of the fore yard. They warn that it is dangerous to come within {1000 m} of her.",
      },
      {
        label: "(g)",
        heading: "Vessels under {12 m}",
        text: "They shall be excused the signals in this rule, unless they are engaged in diving.",
      },
      {
        label: "(h)",
        heading: "Not distress signals",
        text: "None of these signals means that she is in distress and needs help. Distress signals are in Annex IV.",
      },
    ],
  },
  {
    id: "R28",
    citation: "28",
    title: "Vessels constrained by their {draught}",
    paragraphs: [
      {
        label: "",
        heading: "Constrained by {draught}",
        text: "She may add three {allRound} reds, one above another, to her Rule 23 lights, or show a cylinder by day. They go where they are easiest to see.",
      },
    ],
  },
  {
    id: "R29",
    citation: "29",
    title: "Pilot vessels",
    paragraphs: [
      {
        label: "(a)",
        heading: "On pilotage duty",
        text: "She shall show:",
        subparagraphs: [
          {
            label: "(i)",
            text: "Two {allRound} lights, white above red, at or near the masthead.",
          },
          { label: "(ii)", text: "While {underway}, sidelights and a {sternlight} as well." },
          {
            label: "(iii)",
            text: "At anchor, the anchor light, lights or shape in Rule 30 as well as the lights in (i).",
          },
        ],
      },
      {
        label: "(b)",
        heading: "Off duty",
        text: "She shall show the same lights or shapes as any similar vessel of her length.",
      },
    ],
  },
  {
    id: "R30",
    citation: "30",
    title: "At anchor and aground",
    paragraphs: [
      {
        label: "(a)",
        heading: "At anchor",
        text: "She shall show, where they are easiest to see:",
        subparagraphs: [
          { label: "(i)", text: "Forward, an {allRound} white. By day, one ball." },
          {
            label: "(ii)",
            text: "At or near the stern, a second {allRound} white, lower than the first.",
          },
        ],
      },
      {
        label: "(b)",
        heading: "Under {50 m}",
        text: "She may replace the lights in (a) with one {allRound} white, where it is easiest to see.",
      },
      {
        label: "(c)",
        heading: "Deck lights",
        text: "Any vessel at anchor may light her decks with her working lights or their equivalent. At {100 m} or more she shall do so.",
      },
      {
        label: "(d)",
        heading: "Aground",
        text: "She shall show the lights in (a) or (b), and add, where they are easiest to see:",
        subparagraphs: [
          { label: "(i)", text: "Two {allRound} reds, one above the other." },
          { label: "(ii)", text: "By day, three balls, one above another." },
        ],
      },
      {
        label: "(e)",
        heading: "Under {7 m} at anchor",
        text: "She shall be excused the lights and shape in (a) and (b), unless she is in or near a narrow channel, fairway or anchorage, or where other vessels normally go.",
      },
      {
        label: "(f)",
        heading: "Under {12 m} aground",
        text: "She shall be excused the reds and the balls in (d)(i) and (ii).",
      },
    ],
  },
  {
    id: "R31",
    citation: "31",
    title: "Seaplanes",
    paragraphs: [
      {
        label: "",
        heading: "Seaplanes and WIG craft",
        text: "If she cannot practicably carry lights and shapes of the prescribed kind or in the prescribed positions, she shall come as close to both as she can.",
        exampleIds: ["wig-craft"],
      },
    ],
  },
];
