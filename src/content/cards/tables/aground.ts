import { defineCards } from "../define-cards";
import { showDay, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const AGROUND_CARDS = defineCards("aground", {
  layer2: [
    {
      id: "aground-signal",
      citation: "30(d)(i)",
      picture: showSignal("aground-50m-or-more", "starboard"),
      question: QUESTIONS.signal,
      answer: "aground",
      distractors: ["nuc", "ram-anchored", "cbd"],
      explanation:
        "Anchor lights plus red over red: she is fixed to the bottom, and not by choice.",
    },
  ],
  layer3: [
    {
      id: "aground-shapes",
      citation: "30(d)(ii)",
      picture: showDay("aground-50m-or-more", "port"),
      question: QUESTIONS.shapes,
      answer: "aground",
      distractors: ["nuc", "mines", "cbd"],
      explanation:
        "Three balls in a line: think of the anchor ball plus the two of not under command.",
    },
  ],
  layer4: [
    {
      id: "aground-large",
      configurationId: "aground-50m-or-more",
      citation: "30(d)",
      answer: "aground-large",
      views: {
        port: {
          distractors: ["ram-anchored-large", "cbd-large", "pilot-anchored-large"],
          explanation:
            "Two anchor lights plus red over red: aground. Expect shallow water around her.",
        },
      },
    },
    {
      id: "aground-small",
      configurationId: "aground-under-50m",
      citation: "30(d)",
      answer: "aground-small",
      question: QUESTIONS.possibilityWithoutSidelight,
      views: {
        starboard: {
          distractors: ["aground-large", "ram-anchored-small", "cbd-small"],
          explanation:
            "One anchor light plus red over red. By night it is two reds, although by day it is three balls.",
        },
      },
    },
  ],
});
