import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const SAILING_CARDS = defineCards("sailing", {
  layer1: [
    {
      id: "sailing-no-masthead-light",
      citation: "25(a)",
      picture: showNight("sailing", "port"),
      question: "A sidelight with no white above it: what could she be?",
      answer: "sailing",
      distractors: ["power", "motor-sailing", "anchored"],
      explanation:
        "Under sail alone she shows sidelights and a {sternlight}, and never a masthead light.",
    },
    {
      id: "sailing-engine-on",
      citation: "23(a)",
      picture: showNight("motor-sailing", "port"),
      question: "This yacht has her sails up. What do her lights tell you?",
      premise: { kinds: ["sailing", "motor-sailing"] },
      answer: "motor-sailing",
      distractors: ["sailing", "anchored", "any-fishing"],
      explanation:
        "A masthead light means her engine is driving her, so she counts as power-driven, sails or not.",
    },
    {
      id: "sailing-tricolor-limit",
      citation: "25(b)",
      picture: showNight("sailing-tricolor", "ahead"),
      question: "She sails with a {tricolour} at the mast top. What is the length limit?",
      answerText: "Under {20 m}",
      distractorTexts: ["Under {7 m}", "Under {12 m}", "Under {50 m}"],
      explanation:
        "Under {20 m}, one lantern may hold sidelights and {sternlight}, but only under sail alone.",
    },
    {
      id: "sailing-torch-limit",
      citation: "25(d)(i)",
      picture: showNight("sailing-under-7m-torch", "starboard"),
      question: "She cannot fit lights, so she sails with a {torch}. What is the length limit?",
      answerText: "Under {7 m}",
      distractorTexts: ["Under {5 m}", "Under {12 m}", "Under {20 m}"],
      explanation:
        "Under {7 m}, where proper lights are not practicable, a white {torch} shown in time will do.",
    },
    {
      id: "oars-minimum-light",
      citation: "25(d)(ii)",
      picture: showNight("oars-torch", "port"),
      question: "You are rowing ashore after dark. What is the least you must have?",
      answerText: "A white {torch}, ready to show",
      distractorTexts: [
        "A fixed {allRound} white light",
        "Sidelights and a {sternlight}",
        "Nothing, in a boat under {7 m}",
      ],
      explanation:
        "Keep a white {torch} or lantern at hand, and show it in time to prevent a collision.",
    },
    {
      id: "dinghy-torch",
      deck: "advanced",
      citation: "25(d)",
      picture: showNight("sailing-under-7m-torch", "port"),
      question: "A low white is switched on as you come near. What could it be?",
      answer: "dinghy",
      distractors: ["pilot", "any-fishing", "long-tow"],
      explanation:
        "A sailing dinghy or a rowing boat may be dark until she shows a {torch}. Keep a sharp lookout.",
    },
    {
      id: "oars-sidelights",
      deck: "advanced",
      citation: "25(d)(ii)",
      picture: showNight("oars-sidelights", "ahead"),
      question: "Both sidelights and nothing above them: what could she be?",
      answer: "oars",
      distractors: ["power", "motor-sailing", "anchored"],
      explanation:
        "A boat under oars may show the same lights as a {sailingVessel}: sidelights and a {sternlight}.",
    },
  ],
  layer2: [
    {
      id: "sailing-signal",
      citation: "25(c)",
      picture: showSignal("sailing-red-over-green", "starboard"),
      question: QUESTIONS.signal,
      answer: "sailing-underway",
      distractors: ["trawling-stopped", "fishing-stopped", "pilot-underway"],
      explanation:
        "“Red over green, sailing machine.” It is optional, and goes with sidelights and a {sternlight}.",
    },
    {
      id: "sailing-signal-combination",
      deck: "advanced",
      citation: "25(c)",
      picture: showNight("sailing-red-over-green", "port"),
      question: "Which of these must she never show with red over green?",
      answerText: "A {tricolour} at the mast top",
      distractorTexts: [
        "A {sternlight} on the stern rail",
        "Separate sidelights at deck level",
        "Sidelights in one lantern at the bow",
      ],
      explanation:
        "Red over green goes with deck-level lights. A {tricolour} beside it would muddle the {colours}.",
    },
  ],
  layer3: [
    {
      id: "motor-sailing-shape",
      citation: "25(e)",
      picture: showDay("motor-sailing", "starboard"),
      question: QUESTIONS.shape,
      answer: "motor-sailing",
      distractors: ["sailing", "gear", "anchored"],
      explanation:
        "A {motoringCone} forward, point down toward the engine: treat her as power-driven.",
    },
  ],
  layer4: [
    {
      id: "sailing",
      configurationId: "sailing",
      citation: "25(a)",
      answer: "sailing-underway",
      question: QUESTIONS.possibility,
      views: {
        ahead: {
          distractors: ["power-underway", "pilot-underway", "fishing-making-way"],
          explanation:
            "Both sidelights with no white above them: she is not under power, and is coming straight at you.",
        },
        starboard: {
          distractors: ["power-underway", "trawling-making-way", "trawling-stopped"],
          explanation:
            "A lone green is a starboard sidelight with no masthead light: she is heading to your right.",
        },
        port: {
          distractors: ["power-underway", "fishing-stopped", "pilot-underway"],
          explanation:
            "A lone red is a port sidelight with no masthead light: she is heading to your left.",
        },
      },
    },
    {
      id: "sailing-red-over-green",
      configurationId: "sailing-red-over-green",
      citation: "25(c)",
      answer: "sailing-underway",
      views: {
        port: {
          distractors: ["trawling-making-way", "nuc-making-way", "ram-making-way"],
          explanation: "“Red over green, sailing machine.” The low red is her port sidelight.",
        },
        astern: {
          distractors: ["trawling-making-way", "fishing-making-way", "pilot-underway"],
          explanation:
            "Red over green at the mast top is a {sailingVessel}. The low white is her {sternlight}.",
        },
        starboard: {
          distractors: ["trawling-making-way", "mines-underway", "fishing-making-way"],
          explanation:
            "Read the top pair first: red over green is sail. The low green is her starboard sidelight.",
        },
        ahead: {
          distractors: ["trawling-making-way", "dredging-stopped", "pilot-underway"],
          explanation:
            "Red over green above both sidelights: a {sailingVessel} coming straight at you.",
        },
      },
    },
  ],
});
