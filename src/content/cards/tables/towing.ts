import { defineCards } from "../define-cards";
import { showDay, showNight } from "../pictures";
import { QUESTIONS } from "../questions";

const TOW_LENGTH = "She is towing astern. What do her masthead lights tell you?";

export const TOWING_CARDS = defineCards("towing", {
  layer2: [
    {
      id: "towing-light-signal",
      citation: "24(a)(iv)",
      picture: showNight("towing-under-50m-short-tow", "astern"),
      question: "What does this pair of steady lights mean?",
      answer: "towing",
      distractors: ["pushing", "air-cushion", "pilot"],
      explanation: "“Yellow over white, my towline is tight”: a towing light above a {sternlight}.",
    },
    {
      id: "short-tow-signal",
      citation: "24(a)(i)",
      picture: showNight("towing-under-50m-short-tow", "starboard"),
      question: TOW_LENGTH,
      premise: { kinds: ["short-tow", "long-tow"] },
      answer: "short-tow-small",
      distractors: ["long-tow-small", "short-tow-large", "long-tow-large"],
      explanation:
        "Two stacked whites: a tow of {200 m} or less. From {50 m} she would add a single white.",
    },
    {
      id: "long-tow-signal",
      citation: "24(a)(i)",
      picture: showNight("towing-under-50m-long-tow", "port"),
      question: TOW_LENGTH,
      answer: "long-tow-small",
      distractors: ["short-tow-small", "short-tow-large", "long-tow-large"],
      explanation:
        "Three stacked whites: the tow is over {200 m}. Never try to pass between tug and tow.",
    },
    {
      id: "tow-length-measurement",
      deck: "advanced",
      citation: "24(a)(i)",
      picture: showNight("towing-50m-or-more-long-tow", "starboard"),
      question: "Her tow is over {200 m}. Between which points is that measured?",
      answerText: "Tug’s stern to the after end of the tow",
      distractorTexts: [
        "Tug’s bow to the after end of the tow",
        "Tug’s stern to the forward end of the tow",
        "Tug’s bow to the forward end of the tow",
      ],
      explanation:
        "Stern to stern: the towline and everything on it count, but the tug herself does not.",
    },
    {
      id: "pushing-stern-lights",
      deck: "advanced",
      citation: "24(c)",
      picture: showNight("pushing-under-50m", "port"),
      question: "She is pushing a barge ahead. What would you see from astern of her?",
      answerText: "A white {sternlight} only",
      distractorTexts: ["Yellow over white", "Yellow over yellow", "A yellow towing light only"],
      explanation:
        "The yellow light warns of a tow astern, so she shows none when pushing or towing alongside.",
    },
  ],
  layer3: [
    {
      id: "long-tow-shape",
      citation: "24(a)(v)",
      picture: showDay("towing-under-50m-long-tow", "starboard"),
      question: "What could this {dayShape} mean?",
      answer: "long-tow",
      distractors: ["any-fishing", "cbd", "motor-sailing"],
      explanation:
        "A diamond marks a tow of over {200 m}. Look for a second diamond on the vessel she tows.",
    },
    {
      id: "short-tow-shape",
      citation: "24(a)(v)",
      picture: showDay("towing-under-50m-short-tow", "port"),
      question: "She is about to start a routine tow, {150 m} long. What must she hoist?",
      answerText: "Nothing",
      distractorTexts: ["One diamond", "Two diamonds", "One ball"],
      explanation:
        "The diamond is only for a tow of over {200 m}. A shorter tow has no {dayShape} of its own.",
    },
  ],
  layer4: [
    {
      id: "short-tow-small",
      configurationId: "towing-under-50m-short-tow",
      citation: "24(a)",
      answer: "short-tow-small",
      question: QUESTIONS.possibility,
      views: {
        starboard: {
          distractors: ["power-large", "long-tow-small", "short-tow-large"],
          explanation:
            "Two whites one above the other, seen from the side, mean a tug. A ship’s two are set apart.",
        },
        astern: {
          question: QUESTIONS.identity,
          answer: "towing",
          distractors: ["pushing", "air-cushion", "fishing"],
          explanation:
            "Steady yellow over white. Her masthead lights are hidden, so the tow could be any length.",
        },
        port: {
          distractors: ["power-large", "long-tow-small", "pilot-anchored-small"],
          explanation:
            "Two stacked masthead lights and a red: a tug heading left. Look to the right for her tow.",
        },
      },
    },
    {
      id: "long-tow-small",
      configurationId: "towing-under-50m-long-tow",
      citation: "24(a)",
      answer: "long-tow-small",
      views: {
        port: {
          distractors: ["short-tow-small", "short-tow-large", "long-tow-large"],
          explanation:
            "Three in the stack: a tow of over {200 m}. No separate masthead light: a tug under {50 m}.",
        },
        ahead: {
          question: QUESTIONS.possibility,
          distractors: ["long-tow-large", "trawling-large", "anchored-large"],
          explanation:
            "Three whites head-on: a long tow, or a stack of two in line with a second masthead light.",
        },
        starboard: {
          distractors: ["short-tow-small", "short-tow-large", "power-large"],
          explanation:
            "Three stacked whites and a green: a tug heading right, with over {200 m} of tow behind her.",
        },
      },
    },
    {
      id: "short-tow-large",
      deck: "advanced",
      configurationId: "towing-50m-or-more-short-tow",
      citation: "24(d)",
      answer: "short-tow-large",
      question: QUESTIONS.possibility,
      views: {
        port: {
          distractors: ["long-tow-small", "long-tow-large", "cbd-large"],
          explanation:
            "Only two whites are stacked: a tow up to {200 m}. The third suggests a tug of {50 m} or more.",
        },
      },
    },
    {
      id: "pushing-large",
      deck: "advanced",
      configurationId: "pushing-50m-or-more",
      citation: "24(c)",
      answer: "pushing",
      question: QUESTIONS.possibility,
      views: {
        starboard: {
          distractors: ["long-tow", "submerged", "ram-towing"],
          explanation:
            "Pushing or towing alongside, she stacks two masthead lights, just as for a short tow astern.",
        },
      },
    },
    {
      id: "long-tow-large",
      deck: "advanced",
      configurationId: "towing-50m-or-more-long-tow",
      citation: "24(d)",
      answer: "long-tow-large",
      views: {
        starboard: {
          distractors: ["short-tow-large", "short-tow-small", "trawling-large"],
          explanation:
            "A stack of three for a tow of over {200 m}, and a single white for her own length.",
        },
        ahead: {
          distractors: ["short-tow-large", "short-tow-small", "cbd-large"],
          explanation:
            "Four masthead lights is the most there can be: three for a long tow, one for her length.",
        },
        port: {
          distractors: ["short-tow-large", "short-tow-small", "ram-large"],
          explanation:
            "A big tug keeps her second masthead light. The stack of three says the tow is over {200 m}.",
        },
      },
    },
  ],
});
