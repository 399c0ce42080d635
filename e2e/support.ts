import { expect } from "@playwright/test";
import { getCard } from "@/content/cards";
import { getComparisonScene } from "@/lib/cards/compare";
import { getCardThumbnailScene } from "@/lib/cards/scenes";
import { getTerm } from "@/lib/terms/format-text";
import { DEFAULT_TERM_SET } from "@/lib/terms/term-sets";
import { pressButton } from "./controls";

/** The first request waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 150_000;

/** Opens the preview. `query` selects a dev scenario, such as "scenario=mid-course". */
export async function openApp(page, query = "") {
  await page.goto(`/?${query}`, { timeout: LOAD_TIMEOUT_MS });
  await expect(page.getByRole("heading").first()).toBeVisible({ timeout: LOAD_TIMEOUT_MS });
}

export async function getCurrentCard(page) {
  const testId = await page.getByTestId(/^card:/).getAttribute("data-testid");
  return getCard(testId.replace("card:", ""));
}

/** Presses the right option or the first distractor of the card on screen. */
export async function answerCard(page, isCorrect) {
  const card = await getCurrentCard(page);
  const termKey = isCorrect ? card.answerTermKey : card.distractorTermKeys[0];
  await page.getByRole("button", { name: getTerm(DEFAULT_TERM_SET, termKey), exact: true }).click();
}

/** Closes the Rule panel if the answer opened it. */
export async function closeRulePanel(page) {
  await expect(page.getByRole("button", { name: "Next" })).toBeEnabled();
  const closeButton = page.getByRole("button", { name: "Got it" });
  if (await closeButton.isVisible()) {
    await closeButton.click();
  }
}

/** Answers cards right until the one on screen satisfies `isExpectedCard`. */
export async function skipToCard(page, isExpectedCard) {
  while (!isExpectedCard(await getCurrentCard(page))) {
    await answerCards(page, [true]);
  }
}

/** True when the first distractor of `card` describes a vessel. */
export function canCompareCard(card) {
  return getComparisonScene(getCardThumbnailScene(card), card.distractorTermKeys[0]) !== null;
}

export async function answerCards(page, results) {
  for (const isCorrect of results) {
    await answerCard(page, isCorrect);
    await closeRulePanel(page);
    await pressButton(page, "Next");
  }
}

export async function answerExam(page, results) {
  for (const isCorrect of results) {
    await answerCard(page, isCorrect);
    await pressButton(page, /^(Next|Finish exam)$/);
  }
}
