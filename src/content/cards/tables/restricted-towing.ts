import { defineCards } from "../define-cards";
import { showDay } from "../pictures";
import { QUESTIONS } from "../questions";

/** The tugs of Rule 27(c), which belong to the restricted category. */
export const RESTRICTED_TOWING_CARDS = defineCards("restricted", {
  layer3: [
    {
      id: "ram-long-tow-shapes",
      deck: "advanced",
      citation: "27(c)",
      picture: showDay("restricted-towing-under-50m-long-tow", "port"),
      question: QUESTIONS.shapes,
      answer: "ram-long-tow",
      distractors: ["ram-short-tow", "unrestricted-long-tow", "ram-anchored"],
      explanation:
        "Ball, diamond, ball says restricted. The separate diamond adds a tow of over {200 m}.",
    },
  ],
  layer4: [
    {
      id: "ram-short-tow-small",
      deck: "advanced",
      configurationId: "restricted-towing-under-50m-short-tow",
      citation: "27(c)",
      answer: "ram-short-tow",
      question: QUESTIONS.possibility,
      views: {
        port: {
          distractors: ["ram-long-tow", "unrestricted-short-tow", "unrestricted-long-tow"],
          explanation:
            "Two masthead lights in a stack mean a tow; red, white, red means she can hardly turn with it.",
        },
        astern: {
          question: QUESTIONS.identity,
          answer: "ram-towing",
          distractors: ["ram-anchored", "nuc-making-way", "dredging-making-way"],
          explanation:
            "Red, white, red, and yellow over white at her stern: look out, her tow is back here with you.",
        },
        starboard: {
          distractors: ["ram-long-tow", "unrestricted-short-tow", "cbd-large"],
          explanation:
            "Count the whites above the top red: two, for a tow up to {200 m}. Red, white, red says restricted.",
        },
      },
    },
    {
      id: "ram-long-tow-small",
      deck: "advanced",
      configurationId: "restricted-towing-under-50m-long-tow",
      citation: "27(c)",
      answer: "ram-long-tow",
      views: {
        starboard: {
          distractors: ["ram-short-tow", "unrestricted-long-tow", "unrestricted-short-tow"],
          explanation:
            "Three masthead lights in a stack for a tow over {200 m}, and red, white, red for restricted.",
        },
        ahead: {
          question: QUESTIONS.possibility,
          distractors: ["unrestricted-long-tow", "cbd-large", "ram-anchored-large"],
          explanation:
            "Three whites in line mean towing, and red, white, red means she can hardly alter course.",
        },
        port: {
          distractors: ["ram-short-tow", "unrestricted-long-tow", "ram-large"],
          explanation:
            "Three stacked whites and red, white, red, heading left: her long tow follows from the right.",
        },
      },
    },
    {
      id: "ram-short-tow-large",
      deck: "advanced",
      configurationId: "restricted-towing-50m-or-more-short-tow",
      citation: "27(c)",
      answer: "ram-short-tow",
      question: QUESTIONS.possibility,
      views: {
        starboard: {
          distractors: ["ram-long-tow", "unrestricted-long-tow", "unrestricted-short-tow"],
          explanation:
            "Three masthead lights, but only two are stacked. The single one suggests a tug of {50 m} or more.",
        },
        port: {
          distractors: ["ram-long-tow", "unrestricted-short-tow", "cbd-large"],
          explanation:
            "A stack of two for the tow, a single white for her own length, and red, white, red.",
        },
      },
    },
    {
      id: "ram-long-tow-large",
      deck: "advanced",
      configurationId: "restricted-towing-50m-or-more-long-tow",
      citation: "27(c)",
      answer: "ram-long-tow",
      views: {
        port: {
          distractors: ["ram-short-tow", "unrestricted-long-tow", "cbd-large"],
          explanation:
            "Take it in parts: three stacked whites for the tow, one for her length, then red, white, red.",
        },
        ahead: {
          distractors: ["ram-short-tow", "unrestricted-long-tow", "unrestricted-short-tow"],
          explanation:
            "Four masthead lights are three for a long tow and one for her length. Red, white, red: restricted.",
        },
        starboard: {
          distractors: ["ram-short-tow", "unrestricted-long-tow", "ram-anchored-large"],
          explanation:
            "Three stacked whites over red, white, red: restricted, with a long tow that follows from the left.",
        },
      },
    },
  ],
});
