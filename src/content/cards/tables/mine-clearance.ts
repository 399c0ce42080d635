import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const MINE_CLEARANCE_CARDS = defineCards("mine-clearance", {
  layer2: [
    {
      id: "mines-signal",
      citation: "27(f)",
      picture: showSignal("mine-clearance-under-50m", "bow"),
      question: QUESTIONS.signal,
      answer: "mines",
      distractors: ["dredging", "trawling", "cbd"],
      explanation:
        "A triangle of greens means mine clearance: one tops the foremast, and one hangs at each end of its yard.",
    },
    {
      id: "mines-danger-distance",
      deck: "advanced",
      citation: "27(f)",
      picture: showNight("mine-clearance-50m-or-more", "ahead"),
      question: "Her three greens mark a danger zone. How far from her does it reach?",
      answerText: "{1000 m}",
      distractorTexts: ["{200 m}", "{500 m}", "{2000 m}"],
      explanation:
        "Keep {1000 m} away in every direction: a little over half a mile. Green is not “go” here.",
    },
  ],
  layer3: [
    {
      id: "mines-shapes",
      citation: "27(f)",
      picture: showDay("mine-clearance-under-50m", "bow"),
      question: QUESTIONS.shapes,
      answer: "mines",
      distractors: ["aground", "nuc", "dredging"],
      explanation:
        "Three balls in a triangle: clearing mines, so keep {1000 m} off. In a line they mean aground.",
    },
    {
      id: "mines-anchored-shapes",
      deck: "advanced",
      citation: "27(f)",
      picture: showDay("mine-clearance-under-50m-at-anchor", "bow"),
      question: QUESTIONS.shapes,
      answer: "mines-anchored",
      distractors: ["mines-underway", "aground", "dredging-stopped"],
      explanation:
        "The triangle of balls is for mine clearance. The fourth ball, forward, is her anchor ball.",
    },
  ],
  layer4: [
    {
      id: "mines-small",
      configurationId: "mine-clearance-under-50m",
      citation: "27(f)",
      answer: "mines-small",
      views: {
        ahead: {
          distractors: ["mines-large", "trawling-small", "cbd-small"],
          explanation:
            "A triangle of greens, one masthead light and both sidelights. Keep {1000 m} away.",
        },
        astern: {
          question: QUESTIONS.possibility,
          answer: "mines-underway",
          distractors: ["trawling-making-way", "dredging-making-way", "sailing-underway"],
          explanation:
            "Three greens in a triangle mean mine clearance. From astern the low white is her {sternlight}.",
        },
        starboard: {
          distractors: ["mines-large", "trawling-small", "trawling-large"],
          explanation:
            "Four greens: three in a triangle for mines, and her sidelight. One masthead light, so under {50 m}.",
        },
        port: {
          answer: "mines-underway",
          distractors: ["mines-anchored", "dredging-making-way", "trawling-making-way"],
          explanation:
            "Three greens with a masthead light and a sidelight. She shows these whether moving or stopped.",
        },
      },
    },
    {
      id: "mines-large",
      deck: "advanced",
      configurationId: "mine-clearance-50m-or-more",
      citation: "27(f)",
      answer: "mines-large",
      views: {
        port: {
          distractors: ["trawling-large", "cbd-large", "mines-anchored-large"],
          explanation:
            "A ship’s lights and three greens. She is restricted, but the greens replace red, white, red.",
        },
        starboard: {
          distractors: ["trawling-large", "mines-anchored-large", "short-tow-large"],
          explanation:
            "The triangle of greens says mines. The low green is a sidelight, so she is {underway}.",
        },
        ahead: {
          distractors: ["trawling-large", "short-tow-small", "mines-anchored-large"],
          explanation:
            "Two masthead lights in line and a triangle of greens: a mine clearance ship, head-on.",
        },
      },
    },
    {
      id: "mines-anchored-small",
      deck: "advanced",
      configurationId: "mine-clearance-under-50m-at-anchor",
      citation: "27(f)",
      answer: "mines-anchored",
      question: QUESTIONS.possibilityWithoutSidelight,
      views: {
        starboard: {
          distractors: ["dredging-stopped", "trawling-stopped", "pilot-anchored"],
          explanation:
            "Three greens and one anchor light. It is still dangerous to come within {1000 m}.",
        },
      },
    },
    {
      id: "mines-anchored-large",
      deck: "advanced",
      configurationId: "mine-clearance-50m-or-more-at-anchor",
      citation: "27(f)",
      answer: "mines-anchored",
      views: {
        port: {
          distractors: ["mines-underway", "dredging-stopped", "trawling-stopped"],
          explanation:
            "Three greens and two whites with no sidelight: anchor lights, the higher one at her bow.",
        },
      },
    },
  ],
});
