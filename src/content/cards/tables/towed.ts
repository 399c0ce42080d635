import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";

/** The vessels and objects being towed or pushed, which belong to the towing category. */
export const TOWED_CARDS = defineCards("towing", {
  layer2: [
    {
      id: "towed-lights",
      citation: "24(e)",
      picture: showNight("towed-short-tow", "starboard"),
      question: "This light follows a tug at a steady distance. What could it be?",
      premise: { excludedKinds: ["pushed"] },
      answer: "towed",
      distractors: ["submerged", "pushing", "trawling"],
      explanation:
        "A towed vessel shows sidelights and a {sternlight}, but no masthead light. Never cross the towline.",
    },
    {
      id: "pushed-lights",
      deck: "advanced",
      citation: "24(f)",
      picture: showNight("pushed-ahead", "ahead"),
      question: "This barge is pushed ahead. What would she add if towed alongside?",
      answerText: "A {sternlight}",
      distractorTexts: ["A masthead light", "A towing light", "Nothing"],
      explanation:
        "Pushed ahead, she shows only sidelights at her bow. Towed alongside, she adds a {sternlight}.",
    },
    {
      id: "submerged-tow-signal",
      deck: "advanced",
      citation: "24(g)(i)",
      picture: showNight("submerged-tow-narrow", "port-beam"),
      question: "Two low whites, level with each other: what could they be?",
      premise: { excludedKinds: ["anchored"] },
      answer: "submerged",
      distractors: ["long-tow", "pilot", "any-fishing"],
      explanation:
        "An {allRound} white marks each end, so never pass between them. Two anchor lights are not level.",
    },
    {
      id: "dracone-light",
      deck: "advanced",
      citation: "24(g)(i)",
      picture: showSignal("dracone", "starboard"),
      question: "This low {allRound} light trails far behind a tug. What could it be?",
      premise: { motions: ["underway"] },
      answer: "submerged",
      distractors: ["pushed", "gear", "pilot"],
      explanation:
        "A dracone, a towed flexible tank, needs only the white at her after end. Pass behind it.",
    },
  ],
  layer3: [
    {
      id: "towed-shape",
      citation: "24(e)(iii)",
      picture: showDay("towed-long-tow", "port"),
      question: "This vessel is being towed. What does her {dayShape} tell you?",
      answerText: "The tow is over {200 m} long",
      distractorTexts: [
        "The tow is {200 m} long or less",
        "She is over {50 m} long",
        "She is not under command",
      ],
      explanation:
        "When the tow is over {200 m}, both the tug and the vessel she tows show a diamond.",
    },
    {
      id: "submerged-tow-shape",
      deck: "advanced",
      citation: "24(g)(iv)",
      picture: showDay("submerged-tow-narrow", "starboard"),
      question: "When must a partly submerged tow show this {dayShape} at its after end?",
      answerText: "Always, whatever its size",
      distractorTexts: [
        "Only if the tow is over {200 m}",
        "Only if it is over {100 m} long",
        "Never: the diamond is optional",
      ],
      explanation:
        "You can hardly see it, so a diamond always marks its after end, however short the tow.",
    },
    {
      id: "submerged-long-tow-shapes",
      deck: "advanced",
      citation: "24(g)(iv)",
      picture: showDay("submerged-tow-long-tow", "port-beam"),
      question: "This is a partly submerged tow. What does the second diamond tell you?",
      answerText: "The tow is over {200 m} long",
      distractorTexts: [
        "The object is over {100 m} long",
        "The object is {25 m} wide or more",
        "It is safe to pass on this side",
      ],
      explanation:
        "One diamond marks its after end, and a second goes forward when the tow is over {200 m}.",
    },
  ],
  layer4: [
    {
      id: "pushed",
      deck: "advanced",
      configurationId: "pushed-ahead",
      citation: "24(f)(i)",
      answer: "pushed",
      question: "A tug, not shown, is close behind her. What could she be?",
      views: {
        ahead: {
          distractors: ["submerged", "pilot", "motor-sailing"],
          explanation:
            "A pushed barge carries sidelights at her forward end. The masthead lights are on the tug.",
        },
      },
    },
    {
      id: "submerged-tow-wide",
      deck: "advanced",
      configurationId: "submerged-tow-wide",
      citation: "24(g)(ii)",
      answer: "submerged",
      views: {
        starboard: {
          distractors: ["long-tow", "mines", "shooting"],
          explanation:
            "Low whites outline it: one at each end, and one on each side if it is {25 m} wide or more.",
        },
      },
    },
    {
      id: "submerged-tow-over-100m",
      deck: "advanced",
      configurationId: "submerged-tow-over-100m",
      citation: "24(g)(iii)",
      answer: "submerged",
      views: {
        port: {
          distractors: ["long-tow", "aground", "gear"],
          explanation:
            "A row of low whites, no more than {100 m} apart, marks one long object awash.",
        },
      },
    },
  ],
});
