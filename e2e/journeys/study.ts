import { openTab, pressButton } from "../controls";
import {
  answerCard,
  answerCards,
  answerExam,
  canCompareCard,
  closeRulePanel,
  skipToCard,
} from "../support";

export const STUDY_JOURNEYS = [
  {
    name: "new user",
    scenario: "fresh",
    async run(page, visit) {
      await visit("onboarding");
      await pressButton(page, "Royal Yachting Association");
      await visit("onboarding-expanded");
      await pressButton(page, "Day Skipper");
      await visit("home-fresh");
      await openTab(page, "Progress");
      await visit("progress-empty");
      await pressButton(page, "Start your first session");
      await visit("session-first");
      await answerCard(page, true);
      await visit("session-right");
      await pressButton(page, "Next");
      await answerCards(page, [false]);
      await skipToCard(page, (card) => card.categoryId === "base-lights");
      await answerCard(page, false);
      await visit("rule-panel");
    },
  },
  {
    name: "session",
    scenario: "all-mastered",
    async run(page, visit) {
      await visit("home-all-mastered");
      await pressButton(page, "Start session");
      await skipToCard(page, (card) => card.layer === 3);
      await visit("session-day");
      await answerCard(page, true);
      await visit("session-day-right");
      await pressButton(page, "Next");
      await skipToCard(page, (card) => card.layer === 4 && canCompareCard(card));
      await visit("session-night");
      await answerCard(page, false);
      await visit("rule-panel-mastered");
      await closeRulePanel(page);
      await visit("session-wrong");
      await pressButton(page, "Compare");
      await visit("compare");
      await pressButton(page, "Got it");
      await pressButton(page, "Next");
      while (await page.getByTestId(/^card:/).isVisible()) {
        await answerCards(page, [true]);
      }
      await visit("summary");
    },
  },
  {
    name: "progress",
    scenario: "mid-course",
    async run(page, visit) {
      await visit("home");
      await openTab(page, "Progress");
      await visit("progress");
      await page.getByText("Recent mock exams").evaluate((title) => title.scrollIntoView());
      await visit("progress-exams");
      await pressButton(page, /^Restricted/);
      await visit("category");
      await pressButton(page, "Mock exam on this category");
      await visit("exam-setup-category");
    },
  },
  {
    name: "exam",
    scenario: "mid-course",
    async run(page, visit) {
      await pressButton(page, "Mock exam");
      await visit("exam-setup");
      await pressButton(page, "Start exam");
      await answerExam(page, [false, false, false]);
      await answerCard(page, true);
      await visit("exam-question");
      await pressButton(page, "Quit exam");
      await visit("exam-leave");
      await pressButton(page, "Keep going");
      await answerExam(page, new Array(17).fill(true));
      await visit("exam-result");
    },
  },
  {
    name: "short session",
    scenario: "one-card-due",
    async run(page, visit) {
      await pressButton(page, "Start session");
      await answerCards(page, [true]);
      await visit("summary-short");
    },
  },
  {
    name: "nothing due",
    scenario: "nothing-due",
    run: (_page, visit) => visit("home-nothing-due"),
  },
];
