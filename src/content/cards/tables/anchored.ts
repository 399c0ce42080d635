import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const ANCHORED_CARDS = defineCards("anchored", {
  layer2: [
    {
      id: "anchored-signal",
      citation: "30(b)",
      picture: showSignal("anchored-under-50m", "starboard"),
      question: "What could this {allRound} light mean?",
      answer: "anchored-small",
      distractors: ["anchored-large", "pilot-anchored-small", "trawling-stopped-small"],
      explanation:
        "One {allRound} white is enough at anchor under {50 m}. From {50 m} she needs two.",
    },
    {
      id: "anchored-bow-light",
      citation: "30(a)",
      picture: showNight("anchored-50m-or-more", "port-beam"),
      question: "This ship is at anchor. How do you find her bow?",
      answerText: "It is under the higher light",
      distractorTexts: [
        "It is under the lower light",
        "It is under the brighter light",
        "Her lights do not show it",
      ],
      explanation:
        "At anchor the forward light is the higher one: the opposite of masthead lights.",
    },
    {
      id: "anchored-deck-lights",
      deck: "advanced",
      citation: "30(c)",
      picture: showNight("anchored-100m-or-more", "starboard"),
      question: "From what length must a ship at anchor also light up her decks?",
      answerText: "{100 m}",
      distractorTexts: ["{50 m}", "{150 m}", "{200 m}"],
      explanation: "Any vessel at anchor may light her decks. From {100 m} she must.",
    },
  ],
  layer3: [
    {
      id: "anchored-shape",
      citation: "30(a)(i)",
      picture: showDay("anchored-under-50m", "port"),
      question: QUESTIONS.shape,
      answer: "anchored",
      distractors: ["aground", "nuc", "cbd"],
      explanation:
        "One ball, forward: at anchor. Two is not under command, and three in a line is aground.",
    },
    {
      id: "anchored-shape-count",
      deck: "advanced",
      citation: "30(a)(i)",
      picture: showDay("anchored-100m-or-more", "starboard"),
      question: "She is at anchor by day. What does a single ball say about her length?",
      answerText: "Nothing: it is one ball at any length",
      distractorTexts: [
        "Under {50 m}: longer ships show two",
        "Under {100 m}: longer ships show two",
        "Over {20 m}: shorter boats show none",
      ],
      explanation:
        "One ball serves a yacht or a tanker. Only the anchor lights change with her length.",
    },
  ],
  layer4: [
    {
      id: "anchored-large",
      configurationId: "anchored-50m-or-more",
      citation: "30(a)",
      answer: "anchored-large",
      question: QUESTIONS.possibility,
      views: {
        starboard: {
          distractors: ["power-large", "pilot-anchored-large", "aground-large"],
          explanation:
            "Two whites and no sidelight: anchor lights, the higher at her bow. {Underway}, she would show green.",
        },
      },
    },
    {
      id: "anchored-small",
      configurationId: "anchored-under-50m",
      citation: "30(b)",
      answer: "anchored-small",
      question: QUESTIONS.possibilityWithoutSidelight,
      views: {
        port: {
          distractors: ["anchored-large", "trawling-stopped-small", "pilot-anchored-small"],
          explanation:
            "Seen from her side, a lone white is {allRound}. It will do as an anchor light only under {50 m}.",
        },
      },
    },
  ],
});
