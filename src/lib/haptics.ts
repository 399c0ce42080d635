import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

/** A light impact for a right answer and a firmer one for a wrong answer. */
export function playAnswerHaptic(isCorrect: boolean): void {
  impactAsync(isCorrect ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Heavy);
}

export function playSelectionHaptic(): void {
  selectionAsync();
}
