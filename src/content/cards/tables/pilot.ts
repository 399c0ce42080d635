import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const PILOT_CARDS = defineCards("pilot", {
  layer2: [
    {
      id: "pilot-signal",
      citation: "29(a)(i)",
      picture: showSignal("pilot-underway", "port"),
      question: QUESTIONS.signal,
      answer: "pilot",
      distractors: ["fishing", "trawling", "nuc"],
      explanation: "“White over red, pilot ahead”: picture a white cap above a red face.",
    },
    {
      id: "pilot-motion",
      deck: "advanced",
      citation: "29(a)(ii)",
      picture: showNight("pilot-underway", "starboard"),
      question: "What does her sidelight prove about her movement?",
      answerText: "She is {underway}, moving or stopped",
      distractorTexts: [
        "She is making way through the water",
        "She is {underway}, but stopped",
        "Nothing: she shows it at anchor too",
      ],
      explanation:
        "Unlike a vessel that is fishing, a pilot vessel keeps her sidelights on when she stops.",
    },
  ],
  layer3: [
    {
      id: "pilot-anchor-shape",
      deck: "advanced",
      citation: "29(a)(iii)",
      picture: showDay("pilot-under-50m-at-anchor", "port"),
      question: "This pilot vessel is on duty. What does her {dayShape} tell you?",
      answerText: "She is at anchor",
      distractorTexts: [
        "She has a pilot on board",
        "She is transferring a pilot",
        "She is stopped and drifting",
      ],
      explanation:
        "It is the ordinary anchor ball. Under these Rules a pilot vessel has no {dayShape} of her own.",
    },
  ],
  layer4: [
    {
      id: "pilot-underway",
      configurationId: "pilot-underway",
      citation: "29(a)",
      answer: "pilot-underway",
      views: {
        ahead: {
          distractors: ["fishing-making-way", "pilot-anchored", "trawling-making-way"],
          explanation:
            "“White over red, pilot ahead.” The pair takes the place of a masthead light.",
        },
        port: {
          distractors: ["fishing-making-way", "nuc-making-way", "aground"],
          explanation:
            "White over red is the pair. The second red, low and apart, is her port sidelight.",
        },
        astern: {
          question: QUESTIONS.possibility,
          distractors: ["fishing-making-way", "ram-making-way", "towing"],
          explanation: "White over red shows all the way round. The low white is her {sternlight}.",
        },
        starboard: {
          distractors: ["fishing-making-way", "pilot-anchored", "sailing-underway"],
          explanation:
            "White on top is a pilot; red on top is fishing. The green sidelight shows she is {underway}.",
        },
      },
    },
    {
      id: "pilot-anchored-small",
      deck: "advanced",
      configurationId: "pilot-under-50m-at-anchor",
      citation: "29(a)(iii)",
      answer: "pilot-anchored-small",
      question: QUESTIONS.possibilityWithoutSidelight,
      views: {
        port: {
          distractors: ["pilot-anchored-large", "ram-anchored-small", "aground-small"],
          explanation: "A pilot vessel keeps white over red at anchor, and adds her anchor light.",
        },
      },
    },
    {
      id: "pilot-anchored-large",
      deck: "advanced",
      configurationId: "pilot-50m-or-more-at-anchor",
      citation: "29(a)(iii)",
      answer: "pilot-anchored-large",
      views: {
        starboard: {
          distractors: ["ram-anchored-large", "aground-large", "power-large"],
          explanation: "White over red, and two anchor lights with the higher one at her bow.",
        },
      },
    },
  ],
});
