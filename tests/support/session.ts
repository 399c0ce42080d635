import { screen } from "@testing-library/react-native";
import { getCard } from "@/content/cards";
import type { Card } from "@/content/types";
import { getTerm } from "@/lib/terms/format-text";
import { DEFAULT_TERM_SET } from "@/lib/terms/term-sets";
import { pressButton, pressText, renderApp } from "./render-app";

export function getDefaultTerm(termKey) {
  return getTerm(DEFAULT_TERM_SET, termKey);
}

/** Launches the app with the records in `data` and starts a session. Returns the stand-ins. */
export async function startSession(data) {
  const standIns = await renderApp(data);
  await pressText("Start session");
  return standIns;
}

export function getCurrentCard() {
  return getCard(screen.getByTestId(/^card:/).props.testID.replace("card:", ""));
}

/** Presses the right option or the first distractor of the card on screen. Returns the card. */
export async function answerCard(isCorrect) {
  const card = getCurrentCard();
  await pressButton(getDefaultTerm(isCorrect ? card.answerTermKey : card.distractorTermKeys[0]));
  return card;
}

/** Answers one card for each of `results`, closing the Rule panel and pressing Next after each. */
export async function answerCards(results) {
  const answeredCards: Card[] = [];
  for (const isCorrect of results) {
    answeredCards.push(await answerCard(isCorrect));
    if (screen.queryByText("Got it")) {
      await pressText("Got it");
    }
    await pressText("Next");
  }
  return answeredCards;
}
