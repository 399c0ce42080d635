import { defineCards } from "../define-cards";
import { showArc, showNight } from "../pictures";
import { QUESTIONS } from "../questions";

export const BASE_LIGHT_CARDS = defineCards("base-lights", {
  layer1: [
    {
      id: "name-port-sidelight",
      citation: "21(b)",
      picture: showArc("port", "red", "name"),
      question: QUESTIONS.lightName,
      answer: "port-sidelight",
      distractors: ["starboard-sidelight", "masthead-light", "sternlight"],
      explanation:
        "Red marks her port side, the left as she faces forward: “Is there any red port left?”",
    },
    {
      id: "color-starboard-sidelight",
      citation: "21(b)",
      picture: showArc("starboard", "green", "color"),
      question: "What {colour} is the starboard sidelight?",
      answer: "green",
      distractors: ["red", "white", "yellow"],
      explanation:
        "Green to starboard, red to port. The {colour} tells you which side of her you are on.",
    },
    {
      id: "name-masthead-light",
      citation: "21(a)",
      picture: showArc("masthead", "white", "name"),
      question: QUESTIONS.lightName,
      answer: "masthead-light",
      distractors: ["sternlight", "all-round-light", "towing-light"],
      explanation:
        "White, on the {centreline}, shining ahead and to both sides: the mark of a power-driven vessel.",
    },
    {
      id: "name-sternlight",
      citation: "21(c)",
      picture: showArc("stern", "white", "name"),
      question: QUESTIONS.lightName,
      answer: "sternlight",
      distractors: ["masthead-light", "towing-light", "all-round-light"],
      explanation:
        "White and facing aft, the {sternlight} fills the gap that the sidelights leave.",
    },
    {
      id: "name-all-round-light",
      citation: "21(e)",
      picture: showArc("all-round", "white", "name"),
      question: QUESTIONS.lightName,
      answer: "all-round-light",
      distractors: ["masthead-light", "sternlight", "starboard-sidelight"],
      explanation:
        "It shows through 360°, so it tells you what she is doing but not which way she points.",
    },
    {
      id: "name-towing-light",
      deck: "advanced",
      citation: "21(d)",
      picture: showArc("stern", "yellow", "name"),
      question: QUESTIONS.lightName,
      answer: "towing-light",
      distractors: ["sternlight", "masthead-light", "all-round-light"],
      explanation: "A yellow twin of the {sternlight}: the same 135° arc, facing the tow.",
    },
    {
      id: "color-sternlight",
      citation: "21(c)",
      picture: showArc("stern", "white", "color"),
      question: "What {colour} is the {sternlight}?",
      answer: "white",
      distractors: ["red", "yellow", "green"],
      explanation:
        "White, unlike a car’s tail light. A steady yellow in this arc is a towing light.",
    },
    {
      id: "arc-sidelight",
      citation: "21(b)",
      picture: showArc("starboard", "green", "angle"),
      question: "How wide is the arc of each sidelight?",
      answer: "arc-112.5",
      distractors: ["arc-90", "arc-122.5", "arc-135"],
      explanation: "From dead ahead to 22.5° abaft (behind) the beam: 90° + 22.5° = 112.5°.",
    },
    {
      id: "arc-masthead-light",
      citation: "21(a)",
      picture: showArc("masthead", "white", "angle"),
      question: "How wide is the arc of a masthead light?",
      answer: "arc-225",
      distractors: ["arc-135", "arc-180", "arc-270"],
      explanation: "It covers exactly what the two sidelights cover: 2 × 112.5° = 225°.",
    },
    {
      id: "arc-sternlight",
      citation: "21(c)",
      picture: showArc("stern", "white", "angle"),
      question: "How wide is the arc of the {sternlight}?",
      answer: "arc-135",
      distractors: ["arc-112.5", "arc-180", "arc-225"],
      explanation:
        "It completes the circle: 360° − 225° = 135°, or 67.5° each side of dead astern.",
    },
    {
      id: "heading-green-only",
      citation: "21(b)",
      picture: showNight("sailing", "starboard-beam"),
      question: QUESTIONS.heading,
      answer: "heading-right",
      distractors: ["heading-left", "heading-toward", "heading-away"],
      explanation:
        "Green is her starboard side, and when you see that side her bow points to your right.",
    },
    {
      id: "heading-both-sidelights",
      citation: "21(b)",
      picture: showNight("power-under-50m", "ahead"),
      question: QUESTIONS.heading,
      answer: "heading-toward",
      distractors: ["heading-away", "heading-left", "heading-right"],
      explanation:
        "Both sidelights show only from dead ahead, her green on your left. She is coming at you.",
    },
    {
      id: "heading-white-and-red",
      citation: "21(b)",
      picture: showNight("power-under-50m", "port-beam"),
      question: QUESTIONS.heading,
      answer: "heading-left",
      distractors: ["heading-right", "heading-toward", "heading-away"],
      explanation: "Red is her port side, and when you see that side her bow points to your left.",
    },
    {
      id: "heading-sternlight",
      citation: "21(c)",
      picture: showNight("power-50m-or-more", "astern"),
      question: "This is a cargo ship {underway}. Which way is she heading?",
      premise: { kinds: ["power"], motions: ["underway"], size: "large" },
      answer: "heading-away",
      distractors: ["heading-toward", "heading-left", "heading-right"],
      explanation:
        "A white with no sidelight is her {sternlight}. If you are gaining on her, you are overtaking.",
    },
    {
      id: "heading-two-masthead-lights",
      citation: "21(b)",
      picture: showNight("power-50m-or-more", "starboard-beam"),
      question: QUESTIONS.heading,
      answer: "heading-right",
      distractors: ["heading-left", "heading-toward", "heading-away"],
      explanation:
        "Green is her starboard side. The masthead lights agree: the lower one is nearer her bow.",
    },
    {
      id: "when-lights-are-shown",
      citation: "20",
      picture: showNight("power-under-50m", "starboard"),
      question: "When do the {rulesName} require her to show these lights?",
      answerText: "Sunset to sunrise, and in restricted visibility",
      distractorTexts: [
        "Sunset to sunrise, and at no other time",
        "Only in full darkness or restricted visibility",
        "Sunset to sunrise, if other vessels are in sight",
      ],
      explanation:
        "Sunset to sunrise in all weathers, and by day in fog, heavy rain or other restricted visibility.",
    },
    {
      id: "range-masthead-light",
      deck: "advanced",
      citation: "22(a)",
      picture: showNight("power-50m-or-more", "port"),
      question: "She is {50 m} or more. What is the minimum range of her masthead lights?",
      answerText: "6 miles",
      distractorTexts: ["2 miles", "3 miles", "5 miles"],
      explanation:
        "Masthead lights 6 miles, sidelights and {sternlight} 3: expect to see her whites first.",
    },
    {
      id: "range-sidelight",
      deck: "advanced",
      citation: "22(c)",
      picture: showNight("sailing", "port"),
      question: "She is under {12 m}. What is the minimum range of her sidelights?",
      answerText: "1 mile",
      distractorTexts: ["Half a mile", "2 miles", "3 miles"],
      explanation:
        "Only 1 mile, and 2 for her {sternlight}. A ship at 20 knots covers a mile in three minutes.",
    },
  ],
});
