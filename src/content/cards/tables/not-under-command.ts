import { defineCards } from "../define-cards";
import { showDay, showNight, showSignal } from "../pictures";
import { QUESTIONS } from "../questions";

export const NOT_UNDER_COMMAND_CARDS = defineCards("not-under-command", {
  layer2: [
    {
      id: "nuc-signal",
      citation: "27(a)(i)",
      picture: showSignal("not-under-command-stopped", "starboard"),
      question: QUESTIONS.signal,
      answer: "nuc",
      distractors: ["ram", "cbd", "fishing"],
      explanation:
        "“Red over red, the captain is dead”: something has gone wrong and she cannot keep clear.",
    },
    {
      id: "nuc-motion-making-way",
      citation: "27(a)(iii)",
      picture: showNight("not-under-command-making-way", "starboard"),
      question: QUESTIONS.motion,
      answer: "making-way",
      distractors: ["stopped", "anchored", "aground"],
      explanation:
        "Not under command, she shows sidelights and a {sternlight} only while making way.",
    },
    {
      id: "nuc-motion-stopped",
      citation: "27(a)(iii)",
      picture: showNight("not-under-command-stopped", "port"),
      question: QUESTIONS.motion,
      answer: "stopped",
      distractors: ["making-way", "anchored", "aground"],
      explanation:
        "No sidelight, {sternlight} or anchor light: she is drifting, which still counts as {underway}.",
    },
  ],
  layer3: [
    {
      id: "nuc-shapes",
      citation: "27(a)(ii)",
      picture: showDay("not-under-command-stopped", "starboard"),
      question: QUESTIONS.shapes,
      answer: "nuc",
      distractors: ["ram", "aground", "anchored"],
      explanation:
        "Two balls stand for her two red lights. One ball is at anchor and three is aground.",
    },
    {
      id: "nuc-shapes-motion",
      deck: "advanced",
      citation: "27(a)(ii)",
      picture: showDay("not-under-command-making-way", "port"),
      question: "What do her {dayShapes} say about whether she is making way?",
      answerText: "Nothing: they are the same either way",
      distractorTexts: [
        "She is stopped: making way adds a cone",
        "She is making way: stopped is one ball",
        "She is stopped: making way adds a ball",
      ],
      explanation:
        "Two balls mean not under command, moving or not. Only her lights tell the two apart.",
    },
  ],
  layer4: [
    {
      id: "nuc-making-way",
      configurationId: "not-under-command-making-way",
      citation: "27(a)(iii)",
      answer: "nuc-making-way",
      views: {
        ahead: {
          distractors: ["nuc-stopped", "ram-making-way", "cbd-underway"],
          explanation:
            "Red over red with both sidelights: she is coming at you, and is unable to keep clear.",
        },
        port: {
          distractors: ["cbd-underway", "nuc-stopped", "ram-making-way"],
          explanation:
            "Two reds in line; the third, low and apart, is her sidelight. She never shows a masthead light.",
        },
        starboard: {
          distractors: ["nuc-stopped", "sailing-underway", "ram-making-way"],
          explanation:
            "“Red over red, the captain is dead.” The green sidelight shows that she is making way.",
        },
        astern: {
          question: QUESTIONS.possibility,
          distractors: ["nuc-stopped", "ram-making-way", "fishing-making-way"],
          explanation:
            "Red over red, and a low white: her {sternlight}, lit only while she is making way.",
        },
      },
    },
    {
      id: "nuc-stopped",
      configurationId: "not-under-command-stopped",
      citation: "27(a)(i)",
      answer: "nuc-stopped",
      views: {
        starboard: {
          distractors: ["nuc-making-way", "ram-stopped", "fishing-stopped"],
          explanation:
            "Two reds and nothing else: adrift. Making way or aground, she would show another light.",
        },
      },
    },
  ],
});
