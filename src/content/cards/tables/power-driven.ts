import { defineCards } from "../define-cards";
import { showNight } from "../pictures";
import { QUESTIONS } from "../questions";

export const POWER_DRIVEN_CARDS = defineCards("power-driven", {
  layer1: [
    {
      id: "power-masthead-light",
      citation: "23(a)",
      picture: showNight("power-under-50m", "starboard"),
      question: "What does the white light above her sidelight tell you?",
      answer: "power",
      distractors: ["sailing", "oars", "anchored"],
      explanation:
        "A masthead light above a sidelight means an engine. Under sail or oars there is no white above.",
    },
    {
      id: "power-two-masthead-lights",
      citation: "23(a)(ii)",
      picture: showNight("power-50m-or-more", "port-beam"),
      question: "What do her two white lights tell you?",
      answer: "power-large",
      distractors: ["anchored-large", "short-tow-small", "trawling-large"],
      explanation:
        "A second, higher masthead light aft is required from {50 m}. A shorter vessel may show it too.",
    },
    {
      id: "power-all-round-white-limit",
      citation: "23(d)(i)",
      picture: showNight("power-under-12m", "port"),
      question: "One {allRound} white and sidelights: what is the length limit for a motor boat?",
      answerText: "Under {12 m}",
      distractorTexts: ["Under {7 m}", "Under {20 m}", "Under {50 m}"],
      explanation:
        "Under {12 m}, one {allRound} white may replace both the masthead light and the {sternlight}.",
    },
    {
      id: "power-white-only-limit",
      citation: "23(d)(ii)",
      picture: showNight("power-under-7m", "starboard"),
      question: "Which motor boats may show just an {allRound} white?",
      answerText: "Under {7 m}, top speed 7 knots or less",
      distractorTexts: [
        "Under {7 m}, whatever their top speed",
        "Under {12 m}, top speed 7 knots or less",
        "Under {12 m}, top speed 12 knots or less",
      ],
      explanation:
        "Seven and seven: both limits apply, and she still shows sidelights if practicable.",
    },
    {
      id: "power-combined-lantern-limit",
      deck: "advanced",
      citation: "21(b)",
      picture: showNight("power-under-20m-combined-lantern", "ahead"),
      question: "Her sidelights share one lantern. What is the length limit for that?",
      answerText: "Under {20 m}",
      distractorTexts: ["Under {7 m}", "Under {12 m}", "Under {50 m}"],
      explanation: "Under {20 m}, red and green may share one lantern on the {centreline}.",
    },
    {
      id: "power-composite-unit",
      deck: "advanced",
      citation: "24(b)",
      picture: showNight("composite-unit-50m-or-more", "starboard"),
      question: "This pusher and her barge are rigidly joined. How are they lit?",
      answerText: "As one power-driven vessel",
      distractorTexts: [
        "As a tug pushing a separate barge",
        "As one vessel being towed",
        "As one restricted vessel",
      ],
      explanation:
        "A composite unit moves as one ship, so she is lit as one ship of their combined length.",
    },
    {
      id: "power-seaplane",
      deck: "advanced",
      citation: "31",
      picture: showNight("seaplane", "ahead"),
      question: "A seaplane on the water cannot fit a ship’s lights. What must she show?",
      answerText: "Lights as close to the Rules as possible",
      distractorTexts: [
        "One {allRound} white light and no more",
        "An {allRound} flashing yellow light",
        "The lights of a vessel not under command",
      ],
      explanation:
        "She matches the usual lights as well as she can, so she looks like a small power-driven vessel.",
    },
  ],
  layer4: [
    {
      id: "power-small",
      configurationId: "power-under-50m",
      citation: "23(a)",
      answer: "power-small",
      views: {
        starboard: {
          distractors: ["power-large", "trawling-small", "short-tow-small"],
          explanation:
            "One masthead light, so under {50 m}. The green below it is her starboard sidelight.",
        },
        ahead: {
          distractors: ["power-large", "anchored-small", "short-tow-small"],
          explanation:
            "One white above both sidelights: under power, under {50 m} and coming straight at you.",
        },
        port: {
          distractors: ["power-large", "pilot-anchored-small", "anchored-small"],
          explanation:
            "The red is a sidelight, low and off to one side. A pilot’s red hangs right under her white.",
        },
        astern: {
          question: QUESTIONS.possibility,
          answer: "power-underway",
          distractors: ["long-tow", "pilot-underway", "trawling-making-way"],
          explanation:
            "From astern she shows only her {sternlight}, which says nothing of her length or engine.",
        },
      },
    },
    {
      id: "power-large",
      configurationId: "power-50m-or-more",
      citation: "23(a)(ii)",
      answer: "power-large",
      views: {
        port: {
          distractors: ["short-tow-small", "anchored-large", "pilot-anchored-large"],
          explanation:
            "Two masthead lights set apart, the lower one forward, and a red: a ship heading to your left.",
        },
        starboard: {
          distractors: ["short-tow-small", "trawling-large", "anchored-large"],
          explanation:
            "Two whites set apart are a ship’s masthead lights. A tug’s pair would be one above the other.",
        },
        ahead: {
          question: QUESTIONS.possibility,
          distractors: ["long-tow-small", "anchored-large", "trawling-large"],
          explanation:
            "Masthead lights in line over both sidelights: she is heading straight for you.",
        },
      },
    },
  ],
});
