import { defineCards } from "../define-cards";
import { showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const AIR_CUSHION_CARDS = defineCards("air-cushion", {
  layer2: [
    {
      id: "air-cushion-signal",
      citation: "23(b)",
      picture: showSignal("air-cushion-under-50m", "port"),
      question: QUESTIONS.singleLightSignal,
      answer: "air-cushion",
      distractors: ["wig", "towing", "purse"],
      explanation:
        "One flashing yellow: a hovercraft up on her cushion. She is fast and can slide sideways.",
    },
    {
      id: "wig-signal",
      deck: "advanced",
      citation: "23(c)",
      picture: showSignal("wig-craft", "starboard"),
      question: QUESTIONS.singleLightSignal,
      answer: "wig",
      distractors: ["air-cushion", "nuc", "cbd"],
      explanation:
        "A high-intensity flashing red: a WIG craft taking off, landing or flying near the surface.",
    },
    {
      id: "air-cushion-flash-rate",
      deck: "advanced",
      citation: "21(f)",
      picture: showNight("air-cushion-under-50m", "starboard"),
      question: "What is the slowest that her yellow light may flash?",
      answerText: "120 flashes a minute",
      distractorTexts: ["30 flashes a minute", "60 flashes a minute", "180 flashes a minute"],
      explanation: "A flashing light gives at least 120 flashes a minute: two a second.",
    },
  ],
  layer4: [
    {
      id: "air-cushion-small",
      configurationId: "air-cushion-under-50m",
      citation: "23(b)",
      answer: "air-cushion-small",
      views: {
        port: {
          distractors: ["air-cushion-large", "wig-small", "short-tow-small"],
          explanation:
            "One masthead light and a red, plus a flashing yellow: a hovercraft heading to your left.",
        },
        astern: {
          answer: "air-cushion",
          distractors: ["towing", "purse", "wig"],
          explanation:
            "The yellow flashes, so she is a hovercraft. A tug’s yellow over white is steady.",
        },
        ahead: {
          distractors: ["air-cushion-large", "short-tow-small", "long-tow-small"],
          explanation:
            "A yellow seen from ahead cannot be a towing light, which faces aft. Flashing, it is a hovercraft.",
        },
        starboard: {
          distractors: ["air-cushion-large", "wig-small", "trawling-small"],
          explanation:
            "The lights of a power-driven vessel under {50 m}, and a flashing yellow for her air cushion.",
        },
      },
    },
    {
      id: "air-cushion-large",
      deck: "advanced",
      configurationId: "air-cushion-50m-or-more",
      citation: "23(b)",
      answer: "air-cushion-large",
      views: {
        starboard: {
          distractors: ["short-tow-large", "trawling-large", "wig-small"],
          explanation:
            "Flashing yellow makes her a hovercraft, and the second masthead light suggests {50 m} or more.",
        },
        ahead: {
          distractors: ["short-tow-small", "short-tow-large", "long-tow-large"],
          explanation:
            "Two whites in line could be a tug, but no tug shows a yellow ahead, let alone a flashing one.",
        },
        port: {
          distractors: ["short-tow-large", "cbd-large", "wig-small"],
          explanation:
            "A ship’s two masthead lights and red sidelight, with the flashing yellow of a hovercraft.",
        },
      },
    },
    {
      id: "wig",
      deck: "advanced",
      configurationId: "wig-craft",
      citation: "23(c)",
      answer: "wig",
      views: {
        starboard: {
          distractors: ["air-cushion", "pilot", "fishing"],
          explanation:
            "Power-driven lights and a flashing red: a WIG craft. A hovercraft flashes yellow.",
        },
        astern: {
          distractors: ["fishing", "air-cushion", "nuc"],
          explanation:
            "A flashing red and a {sternlight}: a WIG craft. Red over white for fishing is steady.",
        },
        ahead: {
          distractors: ["air-cushion", "pilot", "ram"],
          explanation:
            "The flashing red means she is taking off, landing or flying low. She must keep well clear.",
        },
        port: {
          distractors: ["nuc", "air-cushion", "pilot"],
          explanation:
            "Two reds, but not a pair: the steady one is her sidelight and the flashing one means WIG craft.",
        },
      },
    },
  ],
});
