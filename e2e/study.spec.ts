import { expect, test } from "@playwright/test";
import { completeOnboarding, openTab, pressButton } from "./controls";
import {
  answerCard,
  answerCards,
  answerExam,
  canCompareCard,
  closeRulePanel,
  openApp,
  skipToCard,
} from "./support";

const TWENTY_RIGHT_ANSWERS = new Array(20).fill(true);

test("a new user studies 20 cards and finds her progress after a reload", async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page);
  await pressButton(page, "Start session");
  await answerCards(page, TWENTY_RIGHT_ANSWERS);
  await expect(page.getByText("1-day streak")).toBeVisible();

  await openApp(page);
  await expect(page.getByText("1 day", { exact: true })).toBeVisible();
  await openTab(page, "Progress");
  await expect(page.getByLabel("Learning: 20")).toBeVisible();
});

test("a session completes with the network cut, without an error", async ({ page, context }) => {
  const pageErrors: string[] = [];
  page.on("pageerror", (error) => pageErrors.push(error.message));
  await openApp(page, "scenario=fresh");
  await completeOnboarding(page);
  await context.setOffline(true);
  await pressButton(page, "Start session");
  await answerCards(page, [false, false, ...TWENTY_RIGHT_ANSWERS.slice(2)]);
  await expect(page.getByLabel("18 of 20 correct")).toBeVisible();
  expect(pageErrors).toEqual([]);
});

test("a double tap on the last option answers once and stays on the card", async ({ page }) => {
  await openApp(page, "scenario=fresh");
  await completeOnboarding(page);
  await pressButton(page, "Start session");
  await page.getByTestId("answer-option").last().dblclick();
  await expect(page.getByRole("button", { name: "Next" })).toBeEnabled();
  await expect(page.getByText("1 of 20")).toBeVisible();
});

test("a press on the backdrop closes the Rule panel", async ({ page }) => {
  await openApp(page, "scenario=all-mastered");
  await pressButton(page, "Start session");
  await answerCard(page, false);
  await expect(page.getByTestId("rule-panel")).toBeVisible();
  await expect(async () => {
    await page.mouse.click(195, 60);
    await expect(page.getByTestId("rule-panel")).toBeHidden({ timeout: 1000 });
  }).toPass({ timeout: 10_000 });
});

test("a mock exam is marked at the end and its score shows on Progress", async ({ page }) => {
  await openApp(page, "scenario=fresh");
  await completeOnboarding(page);
  await pressButton(page, "Mock exam");
  await pressButton(page, "Start exam");
  await answerExam(page, [false, false, false, ...TWENTY_RIGHT_ANSWERS.slice(3)]);
  await expect(page.getByTestId("missed-question")).toHaveCount(3);
  await pressButton(page, "Done");
  await pressButton(page, "Back");
  await openTab(page, "Progress");
  await expect(page.getByText("17/20")).toBeVisible();
});

test("a miss can be compared with the chosen vessel", async ({ page }) => {
  await openApp(page, "scenario=mid-course");
  await pressButton(page, "Start session");
  await skipToCard(page, canCompareCard);
  await answerCard(page, false);
  await closeRulePanel(page);
  await pressButton(page, "Compare");
  await expect(page.getByTestId("described-thumbnail")).toHaveCount(2);
});
