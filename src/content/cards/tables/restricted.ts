import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const RESTRICTED_CARDS = defineCards("restricted", {
  layer2: [
    {
      id: "ram-signal",
      citation: "27(b)(i)",
      picture: showSignal("restricted-stopped", "port"),
      question: QUESTIONS.signal,
      answer: "ram",
      distractors: ["nuc", "cbd", "purse"],
      explanation:
        "“Red, white, red, restricted ahead”: her work stops her keeping out of your way.",
    },
    {
      id: "ram-motion-making-way",
      citation: "27(b)(iii)",
      picture: showNight("restricted-under-50m-making-way", "port"),
      question: QUESTIONS.motion,
      answer: "making-way",
      distractors: ["stopped", "anchored", "aground"],
      explanation:
        "A restricted vessel adds masthead light, sidelights and {sternlight} when she makes way.",
    },
    {
      id: "ram-motion-anchored",
      deck: "advanced",
      citation: "27(b)(iv)",
      picture: showNight("restricted-50m-or-more-at-anchor", "starboard"),
      question: QUESTIONS.motion,
      answer: "anchored",
      distractors: ["making-way", "stopped", "aground"],
      explanation:
        "With no sidelight, the two separate whites are anchor lights. She shows them as well as red, white, red.",
    },
  ],
  layer3: [
    {
      id: "ram-shapes",
      citation: "27(b)(ii)",
      picture: showDay("restricted-under-50m-making-way", "port"),
      question: QUESTIONS.shapes,
      answer: "ram",
      distractors: ["nuc", "aground", "cbd"],
      explanation:
        "Ball, diamond, ball copies her lights: a ball for each red and a diamond for the white.",
    },
    {
      id: "diving-shape",
      citation: "27(e)(ii)",
      picture: showDay("diving-small-vessel", "starboard"),
      question: "What does this rigid flag mean?",
      answer: "diving",
      distractors: ["pilot", "gear", "cbd"],
      explanation:
        "A rigid flag A, at least {1 m} high: she has divers down, so keep well clear and go slowly.",
    },
    {
      id: "ram-anchored-shapes",
      deck: "advanced",
      citation: "27(b)(iv)",
      picture: showDay("restricted-under-50m-at-anchor", "starboard"),
      question: QUESTIONS.shapes,
      answer: "ram-anchored",
      distractors: ["ram-making-way", "dredging-stopped", "mines-anchored"],
      explanation:
        "Ball, diamond, ball says restricted. The separate ball forward is her anchor ball.",
    },
  ],
  layer4: [
    {
      id: "ram-small",
      configurationId: "restricted-under-50m-making-way",
      citation: "27(b)(iii)",
      answer: "ram-making-way",
      views: {
        ahead: {
          distractors: ["nuc-making-way", "ram-stopped", "cbd-underway"],
          explanation:
            "Red, white, red under a masthead light, with both sidelights: restricted and coming at you.",
        },
        starboard: {
          answer: "ram-small",
          distractors: ["ram-large", "cbd-small", "ram-anchored-small"],
          explanation:
            "Red, white, red is restricted. One masthead light and a green: under {50 m}, making way.",
        },
        astern: {
          question: QUESTIONS.possibility,
          distractors: ["nuc-making-way", "cbd-underway", "fishing-making-way"],
          explanation:
            "Red, white, red with a low white: her {sternlight}, lit only while she is making way.",
        },
        port: {
          answer: "ram-small",
          distractors: ["cbd-small", "cbd-large", "ram-large"],
          explanation:
            "Find the stack first: red, white, red. That leaves one masthead light and her port sidelight.",
        },
      },
    },
    {
      id: "ram-stopped",
      configurationId: "restricted-stopped",
      citation: "27(b)(i)",
      answer: "ram-stopped",
      views: {
        port: {
          distractors: ["ram-making-way", "nuc-stopped", "fishing-making-way"],
          explanation:
            "Red, white, red alone: once stopped, she turns off masthead lights, sidelights and {sternlight}.",
        },
      },
    },
    {
      id: "ram-large",
      configurationId: "restricted-50m-or-more-making-way",
      citation: "27(b)(iii)",
      answer: "ram-large",
      views: {
        port: {
          distractors: ["cbd-large", "ram-anchored-large", "trawling-large"],
          explanation:
            "Red, white, red with two masthead lights. The sidelight shows they are not anchor lights.",
        },
        starboard: {
          distractors: ["cbd-large", "ram-anchored-large", "aground-large"],
          explanation:
            "A ship’s two masthead lights and green sidelight, plus red, white, red for her work.",
        },
        ahead: {
          question: QUESTIONS.possibility,
          distractors: ["cbd-large", "cbd-small", "ram-anchored-large"],
          explanation:
            "Two masthead lights in line, red, white, red and both sidelights: restricted, head-on.",
        },
      },
    },
    {
      id: "ram-anchored-small",
      deck: "advanced",
      configurationId: "restricted-under-50m-at-anchor",
      citation: "27(b)(iv)",
      answer: "ram-anchored-small",
      question: QUESTIONS.possibilityWithoutSidelight,
      views: {
        starboard: {
          distractors: ["ram-anchored-large", "aground-small", "pilot-anchored-small"],
          explanation:
            "Red, white, red plus one anchor light. Making way, she would show a sidelight from here.",
        },
      },
    },
    {
      id: "ram-anchored-large",
      deck: "advanced",
      configurationId: "restricted-50m-or-more-at-anchor",
      citation: "27(b)(iv)",
      answer: "ram-anchored-large",
      views: {
        port: {
          distractors: ["ram-large", "aground-large", "pilot-anchored-large"],
          explanation:
            "No sidelight, so the two whites are anchor lights, the higher one at her bow.",
        },
      },
    },
  ],
});
