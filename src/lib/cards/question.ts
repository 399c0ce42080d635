import type { Card } from "@/content/types";
import type { Scene } from "@/lib/colregs/types";
import { shuffleItems } from "@/lib/study/random";
import type { RandomSource } from "@/lib/study/types";
import { pickCardScene } from "./scenes";

/** One showing of a card, with its angle and the order of its options fixed. */
export interface Question {
  card: Card;
  scene: Scene;
  optionKeys: readonly string[];
}

export function createQuestion(card: Card, random: RandomSource): Question {
  return {
    card,
    scene: pickCardScene(card, random),
    optionKeys: shuffleItems([card.answerTermKey, ...card.distractorTermKeys], random),
  };
}
