import { defineCards } from "../define-cards";
import { showDay, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const CONSTRAINED_BY_DRAFT_CARDS = defineCards("constrained-by-draft", {
  layer2: [
    {
      id: "cbd-signal",
      citation: "28",
      picture: showSignal("constrained-by-draft-50m-or-more", "port"),
      question: QUESTIONS.signal,
      answer: "cbd",
      distractors: ["nuc", "ram", "aground"],
      explanation:
        "“Three reds in a row, no room below”: she cannot leave the deep water, so do not impede her.",
    },
  ],
  layer3: [
    {
      id: "cbd-shape",
      citation: "28",
      picture: showDay("constrained-by-draft-50m-or-more", "starboard"),
      question: QUESTIONS.shape,
      answer: "cbd",
      distractors: ["ram", "long-tow", "anchored"],
      explanation:
        "A cylinder: think of a keg of {draught} beer. She needs the deep water, so do not impede her.",
    },
  ],
  layer4: [
    {
      id: "cbd-large",
      configurationId: "constrained-by-draft-50m-or-more",
      citation: "28",
      answer: "cbd-large",
      views: {
        starboard: {
          distractors: ["ram-large", "aground-large", "ram-anchored-large"],
          explanation: "“Three reds in a row, no room below”, added to a ship’s ordinary lights.",
        },
        astern: {
          answer: "cbd-underway",
          distractors: ["nuc-making-way", "ram-making-way", "aground"],
          explanation:
            "Count the reds: three, and a {sternlight}. Two would be not under command, or aground.",
        },
        ahead: {
          distractors: ["ram-large", "aground-large", "short-tow-large"],
          explanation:
            "Two masthead lights, three reds and both sidelights: you are right in her path. Do not impede her.",
        },
        port: {
          distractors: ["ram-large", "aground-large", "pilot-anchored-large"],
          explanation:
            "Three reds in line and a fourth, low and apart: her port sidelight. Two masthead lights.",
        },
      },
    },
    {
      id: "cbd-small",
      deck: "advanced",
      configurationId: "constrained-by-draft-under-50m",
      citation: "28",
      answer: "cbd-underway",
      views: {
        ahead: {
          distractors: ["nuc-making-way", "ram-making-way", "pilot-underway"],
          explanation:
            "Three reds with a masthead light. A vessel not under command has two, and no masthead light.",
        },
        port: {
          distractors: ["nuc-making-way", "ram-making-way", "aground"],
          explanation:
            "Leave out the low sidelight and three reds remain. The masthead light shows she is under power.",
        },
        starboard: {
          answer: "cbd-small",
          distractors: ["cbd-large", "ram-small", "aground-small"],
          explanation:
            "Three reds and one masthead light: what constrains her is the depth, whatever her length.",
        },
      },
    },
  ],
});
