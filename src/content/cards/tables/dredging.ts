import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const DREDGING_CARDS = defineCards("dredging", {
  layer2: [
    {
      id: "dredging-pass-left",
      citation: "27(d)(ii)",
      picture: showNight("dredging-stopped-obstruction-port", "bow"),
      question: QUESTIONS.clearSide,
      answer: "pass-left",
      distractors: ["pass-right", "pass-either", "pass-neither"],
      explanation:
        "Green for go: pass on the side of the two greens. The two reds mark the obstruction.",
    },
    {
      id: "dredging-signal",
      citation: "27(d)",
      picture: showSignal("dredging-stopped-obstruction-starboard", "bow"),
      question: QUESTIONS.signal,
      answer: "dredging",
      distractors: ["mines", "ram-towing", "net-fast"],
      explanation:
        "Red, white, red for restricted, two reds on the blocked side and two greens on the clear one.",
    },
    {
      id: "dredging-pass-right",
      deck: "advanced",
      citation: "27(d)(ii)",
      picture: showNight("dredging-under-50m-making-way-obstruction-starboard", "ahead"),
      question: QUESTIONS.clearSide,
      answer: "pass-right",
      distractors: ["pass-left", "pass-either", "pass-neither"],
      explanation:
        "Follow the pair of greens, not the single green sidelight. The pairs can be on either side.",
    },
    {
      id: "dredging-anchor-lights",
      deck: "advanced",
      citation: "27(d)(iii)",
      picture: showNight("dredging-at-anchor-obstruction-starboard", "bow"),
      question: "This dredger is stopped. If she anchors and works on, how do her lights change?",
      answerText: "They stay exactly as they are",
      distractorTexts: [
        "She adds her anchor lights",
        "Anchor lights replace them all",
        "Anchor lights replace the two pairs",
      ],
      explanation: "With an obstruction to mark, she shows these lights instead of anchor lights.",
    },
  ],
  layer3: [
    {
      id: "dredging-shapes-pass-right",
      citation: "27(d)(ii)",
      picture: showDay("dredging-stopped-obstruction-starboard", "bow"),
      question: QUESTIONS.clearSide,
      answer: "pass-right",
      distractors: ["pass-left", "pass-either", "pass-neither"],
      explanation:
        "“Diamonds are a girl’s best friend”: pass on their side. The two balls mark the obstruction.",
    },
    {
      id: "dredging-shapes",
      citation: "27(d)",
      picture: showDay("dredging-stopped-obstruction-port", "ahead"),
      question: QUESTIONS.shapes,
      answer: "dredging",
      distractors: ["mines-anchored", "ram-long-tow", "ram-towing"],
      explanation:
        "Ball, diamond, ball for restricted, two balls on the blocked side, two diamonds on the clear one.",
    },
    {
      id: "dredging-shapes-pass-left",
      deck: "advanced",
      citation: "27(d)(i)",
      picture: showDay("dredging-stopped-obstruction-starboard", "astern"),
      question: QUESTIONS.clearSide,
      answer: "pass-left",
      distractors: ["pass-right", "pass-either", "pass-neither"],
      explanation:
        "Two balls stand for two reds, so that side is blocked. Two diamonds stand for two greens.",
    },
  ],
  layer4: [
    {
      id: "dredging-obstruction-port",
      configurationId: "dredging-under-50m-making-way-obstruction-port",
      citation: "27(d)",
      answer: "obstruction-port",
      question: QUESTIONS.possibility,
      views: {
        ahead: {
          distractors: ["obstruction-starboard", "mines-underway", "ram-towing"],
          explanation:
            "The two reds are on the same side as her red sidelight, so her port side is blocked.",
        },
        astern: {
          distractors: ["obstruction-starboard", "mines-anchored", "ram-towing"],
          explanation:
            "From astern her port side is on your left, and that is where the two reds are.",
        },
        port: {
          narrowedTo: "port-bow",
          answer: "dredging-making-way",
          distractors: ["dredging-stopped", "cbd-underway", "mines-underway"],
          explanation:
            "Red, white, red with a red pair and a green pair. Masthead light and sidelight: making way.",
        },
      },
    },
    {
      id: "dredging-stopped",
      configurationId: "dredging-stopped-obstruction-port",
      citation: "27(d)",
      answer: "dredging-stopped",
      question: QUESTIONS.possibility,
      views: {
        ahead: {
          distractors: ["dredging-making-way", "mines-anchored", "sailing-underway"],
          explanation:
            "These reds and greens are pairs, not sidelights. With no masthead light she is not making way.",
        },
      },
    },
    {
      id: "dredging-obstruction-starboard",
      deck: "advanced",
      configurationId: "dredging-under-50m-making-way-obstruction-starboard",
      citation: "27(d)",
      answer: "obstruction-starboard",
      question: QUESTIONS.possibility,
      views: {
        ahead: {
          distractors: ["obstruction-port", "mines-underway", "ram-towing"],
          explanation:
            "The two reds are on the same side as her green sidelight, so her starboard side is blocked.",
        },
        astern: {
          distractors: ["obstruction-port", "mines-underway", "ram-towing"],
          explanation:
            "From astern her starboard side is on your right. The two reds there mark the obstruction.",
        },
        starboard: {
          narrowedTo: "starboard-bow",
          answer: "dredging-making-way",
          distractors: ["dredging-stopped", "mines-underway", "ram-towing"],
          explanation:
            "Red, white, red between two pairs: dredging or underwater work. The single green is her sidelight.",
        },
      },
    },
    {
      id: "dredging-large",
      deck: "advanced",
      configurationId: "dredging-50m-or-more-making-way-obstruction-port",
      citation: "27(d)",
      answer: "dredging-making-way",
      question: QUESTIONS.possibility,
      views: {
        starboard: {
          narrowedTo: "starboard-bow",
          distractors: ["dredging-stopped", "ram-towing", "mines-underway"],
          explanation:
            "Set the dredging signal aside and a ship remains: two masthead lights and a green sidelight.",
        },
        ahead: {
          answer: "obstruction-port",
          distractors: ["obstruction-starboard", "mines-underway", "cbd-underway"],
          explanation:
            "Head-on, her port side is on your right, with the two reds. The two top whites are masthead lights.",
        },
      },
    },
  ],
});
