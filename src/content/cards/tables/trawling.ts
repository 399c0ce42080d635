import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const TRAWLING_CARDS = defineCards("trawling", {
  layer2: [
    {
      id: "trawling-signal",
      citation: "26(b)(i)",
      picture: showSignal("trawling-under-50m-stopped", "port"),
      question: QUESTIONS.signal,
      answer: "trawling",
      distractors: ["fishing", "pilot", "mines"],
      explanation:
        "“Green over white, trawling tonight”: she is dragging a net, so stay well clear of her stern.",
    },
    {
      id: "trawling-motion-making-way",
      citation: "26(b)(iii)",
      picture: showNight("trawling-under-50m-making-way", "port"),
      question: QUESTIONS.motion,
      answer: "making-way",
      distractors: ["stopped", "anchored", "aground"],
      explanation:
        "A trawler shows sidelights and a {sternlight} only while making way. Here is her port sidelight.",
    },
    {
      id: "trawling-hauling-signal",
      deck: "advanced",
      citation: "Annex II 2(a)(ii)",
      picture: showSignal("trawling-hauling-nets", "starboard"),
      question: QUESTIONS.signal,
      answer: "hauling",
      distractors: ["shooting", "net-fast", "purse"],
      explanation:
        "Below a trawler’s green over white, white over red means she is hauling her nets in.",
    },
    {
      id: "trawling-anchor-lights",
      deck: "advanced",
      citation: "26(a)",
      picture: showNight("trawling-at-anchor", "starboard"),
      question: "She anchors with her gear still working. Which lights does she add?",
      answerText: "None",
      distractorTexts: ["One anchor light", "Two anchor lights", "Red over red"],
      explanation:
        "While she is fishing she shows only her fishing lights, {underway} or at anchor.",
    },
    {
      id: "trawling-shooting-signal",
      deck: "advanced",
      citation: "Annex II 2(a)(i)",
      picture: showSignal("trawling-shooting-nets", "port"),
      question: QUESTIONS.signal,
      answer: "shooting",
      distractors: ["hauling", "net-fast", "gear"],
      explanation:
        "Below a trawler’s green over white, two whites mean she is shooting (paying out) her nets.",
    },
    {
      id: "pair-trawling-searchlight",
      deck: "advanced",
      citation: "Annex II 2(b)",
      picture: showNight("pair-trawling", "starboard"),
      question: "She and another trawler tow one net between them. What does she add?",
      answerText: "A searchlight, forward and toward her partner",
      distractorTexts: [
        "A searchlight, aft and toward the net they tow",
        "A yellow towing light above her {sternlight}",
        "Two yellow lights that flash alternately",
      ],
      explanation:
        "Each aims a searchlight forward and toward the other (optional under {20 m}). Never pass between them.",
    },
    {
      id: "trawling-net-fast-signal",
      deck: "advanced",
      citation: "Annex II 2(a)(iii)",
      picture: showSignal("trawling-net-fast", "starboard"),
      question: QUESTIONS.signal,
      answer: "net-fast",
      distractors: ["shooting", "hauling", "dredging"],
      explanation:
        "Below a trawler’s green over white, two reds mean her net has caught on an obstruction.",
    },
  ],
  layer3: [
    {
      id: "trawling-shape-at-night",
      citation: "26(b)(i)",
      picture: showDay("trawling-under-50m-making-way", "starboard"),
      question: "She is dragging a net. Which lights replace this {dayShape} at sunset?",
      answerText: "Green over white",
      distractorTexts: ["Red over white", "White over green", "Red over green"],
      explanation:
        "By day all fishing looks alike. At night a trawler is green over white, the rest red over white.",
    },
  ],
  layer4: [
    {
      id: "trawling-small",
      configurationId: "trawling-under-50m-making-way",
      citation: "26(b)",
      answer: "trawling-making-way",
      views: {
        port: {
          distractors: ["trawling-stopped", "fishing-making-way", "pilot-underway"],
          explanation:
            "“Green over white, trawling tonight.” The red sidelight shows that she is making way.",
        },
        astern: {
          distractors: ["trawling-stopped", "fishing-making-way", "gear-stopped"],
          explanation:
            "Green over white, then a {sternlight}: she is making way, and her net trails toward you.",
        },
        ahead: {
          answer: "trawling-small",
          distractors: ["trawling-large", "trawling-stopped-small", "mines-small"],
          explanation:
            "Green over white and both sidelights. No masthead light above the green, so under {50 m}.",
        },
        starboard: {
          answer: "trawling-small",
          distractors: ["trawling-large", "trawling-stopped-small", "mines-small"],
          explanation:
            "The top green and the white are her signal; the low green is a sidelight. No masthead light.",
        },
      },
    },
    {
      id: "trawling-stopped",
      configurationId: "trawling-under-50m-stopped",
      citation: "26(b)",
      answer: "trawling-stopped",
      views: {
        starboard: {
          distractors: ["trawling-making-way", "fishing-stopped", "pilot-anchored"],
          explanation:
            "Green over white and nothing else: a trawler that is stopped, or at anchor.",
        },
      },
    },
    {
      id: "trawling-large",
      configurationId: "trawling-50m-or-more-making-way",
      citation: "26(b)(ii)",
      answer: "trawling-large",
      views: {
        starboard: {
          distractors: ["trawling-stopped-large", "mines-large", "short-tow-large"],
          explanation:
            "A masthead light abaft and above the green is required from {50 m}. A sidelight: making way.",
        },
        ahead: {
          distractors: ["trawling-stopped-large", "mines-small", "ram-large"],
          explanation:
            "White, green, white is a masthead light over a trawler’s pair. Both sidelights: coming at you.",
        },
        port: {
          distractors: ["trawling-stopped-large", "ram-large", "pilot-anchored-large"],
          explanation:
            "A trawler’s one masthead light goes aft of her green over white, and suggests {50 m} or more.",
        },
      },
    },
    {
      id: "trawling-large-stopped",
      deck: "advanced",
      configurationId: "trawling-50m-or-more-stopped",
      citation: "26(b)(ii)",
      answer: "trawling-stopped-large",
      views: {
        port: {
          distractors: ["trawling-large", "mines-anchored-large", "pilot-anchored-large"],
          explanation:
            "A trawler keeps her masthead light when she stops. Only the sidelights and {sternlight} go out.",
        },
      },
    },
    {
      id: "trawling-shooting",
      deck: "advanced",
      configurationId: "trawling-shooting-nets",
      citation: "Annex II 2(a)(i)",
      answer: "shooting",
      views: {
        starboard: {
          distractors: ["hauling", "net-fast", "short-tow"],
          explanation:
            "Two whites below green over white: shooting nets. A tug’s pair would be her highest lights.",
        },
        astern: {
          distractors: ["hauling", "gear", "long-tow"],
          explanation:
            "Green over white, a pair of whites and a {sternlight}: her nets are running out toward you.",
        },
        ahead: {
          distractors: ["hauling", "long-tow", "net-fast"],
          explanation:
            "Read it in pairs from the top: green over white for trawling, white over white for shooting.",
        },
      },
    },
    {
      id: "trawling-hauling",
      deck: "advanced",
      configurationId: "trawling-hauling-nets",
      citation: "Annex II 2(a)(ii)",
      answer: "hauling",
      views: {
        port: {
          distractors: ["net-fast", "shooting", "pilot-underway"],
          explanation:
            "White over red below her trawling lights: hauling. The other red is her port sidelight.",
        },
        ahead: {
          distractors: ["shooting", "pilot-underway", "net-fast"],
          explanation:
            "White over red means a pilot when it is the top pair. Below green over white, it means hauling.",
        },
        astern: {
          distractors: ["shooting", "pilot-anchored", "net-fast"],
          explanation:
            "Green over white for trawling, white over red for hauling, and her {sternlight}.",
        },
      },
    },
    {
      id: "trawling-net-fast",
      deck: "advanced",
      configurationId: "trawling-net-fast",
      citation: "Annex II 2(a)(iii)",
      answer: "net-fast",
      views: {
        port: {
          distractors: ["hauling", "shooting", "dredging-stopped"],
          explanation:
            "Two reds below green over white: her net is snagged, and no sidelight means she is not making way.",
        },
      },
    },
  ],
});
