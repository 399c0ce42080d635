import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const FISHING_CARDS = defineCards("fishing", {
  layer2: [
    {
      id: "fishing-signal",
      citation: "26(c)(i)",
      picture: showSignal("fishing-stopped", "starboard"),
      question: QUESTIONS.signal,
      answer: "fishing",
      distractors: ["pilot", "trawling", "cbd"],
      explanation:
        "“Red over white, fishing at night”: nets or lines that hamper her, but not a trawl.",
    },
    {
      id: "fishing-gear-signal",
      citation: "26(c)(ii)",
      picture: showSignal("fishing-outlying-gear-stopped", "bow"),
      question: QUESTIONS.signal,
      answer: "gear",
      distractors: ["pilot-anchored", "shooting", "aground"],
      explanation:
        "The extra white points to gear reaching more than {150 m} from her. Stay off that side.",
    },
    {
      id: "purse-seining-signal",
      deck: "advanced",
      citation: "Annex II 3",
      picture: showSignal("purse-seining-stopped", "port"),
      question: QUESTIONS.signal,
      answer: "purse",
      distractors: ["hauling", "air-cushion", "ram-towing"],
      explanation:
        "Red over white, with two yellows flashing in turn: a purse seiner hampered by her net.",
    },
    {
      id: "fishing-trolling",
      deck: "advanced",
      citation: "3(d)",
      picture: showNight("fishing-making-way", "starboard"),
      question: "Which of these must not show red over white?",
      answerText: "A boat trolling lines astern",
      distractorTexts: [
        "A boat lying to long drift nets",
        "A boat hauling miles of longline",
        "A boat closing a purse seine",
      ],
      explanation:
        "“Fishing” means gear that restricts {manoeuvrability}. Trolling lines do not count.",
    },
  ],
  layer3: [
    {
      id: "fishing-shape",
      citation: "26(c)(i)",
      picture: showDay("fishing-making-way", "port"),
      question: QUESTIONS.shape,
      answer: "any-fishing",
      distractors: ["long-tow", "motor-sailing", "cbd"],
      explanation:
        "Two cones, points together like an hourglass: fishing of any kind, trawling included.",
    },
    {
      id: "fishing-gear-shapes",
      citation: "26(c)(ii)",
      picture: showDay("fishing-outlying-gear-stopped", "bow"),
      question: QUESTIONS.shapes,
      answer: "gear",
      distractors: ["motor-sailing", "net-fast", "ram-long-tow"],
      explanation:
        "The extra cone, point up, is on the side where her gear reaches more than {150 m}.",
    },
    {
      id: "fishing-anchor-shape",
      deck: "advanced",
      citation: "26(a)",
      picture: showDay("fishing-at-anchor", "starboard"),
      question: "She is about to anchor and go on fishing. Which {dayShapes} will she show?",
      answerText: "The two cones only",
      distractorTexts: ["The two cones and a ball", "One ball only", "The two cones and a basket"],
      explanation:
        "While she is fishing she shows only her fishing signal: no anchor ball, and no anchor light.",
    },
  ],
  layer4: [
    {
      id: "fishing-making-way",
      configurationId: "fishing-making-way",
      citation: "26(c)",
      answer: "fishing-making-way",
      views: {
        starboard: {
          distractors: ["fishing-stopped", "pilot-underway", "trawling-making-way"],
          explanation:
            "“Red over white, fishing at night.” The green sidelight shows that she is making way.",
        },
        port: {
          distractors: ["ram-stopped", "pilot-underway", "trawling-making-way"],
          explanation:
            "Not red, white, red: the lower red is out of line and far below, so it is her port sidelight.",
        },
        ahead: {
          distractors: ["pilot-underway", "fishing-stopped", "trawling-making-way"],
          explanation:
            "Red over white and both sidelights. However long she is, she shows no masthead light.",
        },
        astern: {
          question: QUESTIONS.possibility,
          distractors: ["pilot-underway", "ram-making-way", "trawling-making-way"],
          explanation:
            "Red over white, and a low white: her {sternlight}, lit only while she is making way.",
        },
      },
    },
    {
      id: "fishing-stopped",
      configurationId: "fishing-stopped",
      citation: "26(c)",
      answer: "fishing-stopped",
      views: {
        port: {
          distractors: ["fishing-making-way", "pilot-anchored", "ram-stopped"],
          explanation: "Red over white and nothing else: fishing, and either stopped or at anchor.",
        },
      },
    },
    {
      id: "purse-seining-making-way",
      deck: "advanced",
      configurationId: "purse-seining-making-way",
      citation: "Annex II 3",
      answer: "purse-making-way",
      views: {
        port: {
          distractors: ["purse-stopped", "trawling-making-way", "ram-making-way"],
          explanation:
            "Red over white with alternating yellows is a purse seiner. A sidelight, so she is making way.",
        },
        astern: {
          distractors: ["trawling-making-way", "ram-towing", "air-cushion"],
          explanation:
            "Two yellows flashing in turn under red over white. A towing light is single and steady.",
        },
        ahead: {
          distractors: ["purse-stopped", "trawling-making-way", "air-cushion"],
          explanation:
            "Alternating yellows under red over white: her net hampers her, and she is coming at you.",
        },
        starboard: {
          distractors: ["purse-stopped", "trawling-making-way", "pilot-underway"],
          explanation:
            "A seine is not a trawl, so she shows red over white. The yellows say the net hampers her.",
        },
      },
    },
    {
      id: "purse-seining-stopped",
      deck: "advanced",
      configurationId: "purse-seining-stopped",
      citation: "Annex II 3",
      answer: "purse-stopped",
      views: {
        starboard: {
          distractors: ["purse-making-way", "trawling-stopped", "pilot-anchored"],
          explanation:
            "Red over white and alternating yellows, with no sidelight or {sternlight}: she is not making way.",
        },
      },
    },
    {
      id: "fishing-gear-making-way",
      deck: "advanced",
      configurationId: "fishing-outlying-gear-making-way",
      citation: "26(c)(ii)",
      answer: "gear-making-way",
      views: {
        ahead: {
          distractors: ["gear-stopped", "pilot-underway", "ram-making-way"],
          explanation:
            "Red over white and both sidelights. The white off to one side points to her outlying gear.",
        },
        port: {
          narrowedTo: "port-bow",
          distractors: ["gear-stopped", "ram-making-way", "ram-anchored"],
          explanation:
            "The extra white, below her red over white, marks her gear. The low red is her port sidelight.",
        },
        astern: {
          distractors: ["pilot-anchored", "trawling-making-way", "ram-anchored"],
          explanation:
            "Red over white and two more whites: one points to her gear, the low one is her {sternlight}.",
        },
        starboard: {
          distractors: ["gear-stopped", "trawling-making-way", "pilot-underway"],
          explanation:
            "Red over white, a white for gear out over {150 m}, and a green sidelight for making way.",
        },
      },
    },
    {
      id: "fishing-gear-stopped",
      deck: "advanced",
      configurationId: "fishing-outlying-gear-stopped",
      citation: "26(c)(ii)",
      answer: "gear-stopped",
      question: QUESTIONS.possibilityWithoutSidelight,
      views: {
        ahead: {
          distractors: ["gear-making-way", "pilot-anchored", "ram-anchored"],
          explanation:
            "The extra white is not an anchor light, which she never shows while fishing. It marks her gear.",
        },
      },
    },
  ],
});
