import { openTab, pressButton } from "../controls";
import { answerCard } from "../support";

export const SETTINGS_JOURNEYS = [
  {
    name: "settings",
    scenario: "mid-course",
    async run(page, visit) {
      await openTab(page, "Settings");
      await visit("settings");
      await pressButton(page, "Certification");
      await visit("certification");
      await pressButton(page, "Back");
      await pressButton(page, "About");
      await visit("about");
      await pressButton(page, "Back");
      await pressButton(page, "Reset progress");
      await visit("reset");
      await pressButton(page, "Keep my progress");
      await page.getByRole("switch").click();
      await pressButton(page, /^Small tip/);
      await visit("tip-thanks");
      await openTab(page, "Home");
      await pressButton(page, "Vessels");
      await pressButton(page, /^Power-driven, 50/);
      await visit("light-labels");
    },
  },
  {
    name: "store unavailable",
    scenario: "mid-course&billing=unreachable",
    async run(page, visit) {
      await openTab(page, "Settings");
      await visit("store-unavailable");
    },
  },
  {
    name: "failed write",
    scenario: "failing-writes",
    async run(page, visit) {
      await pressButton(page, "Start session");
      await answerCard(page, true);
      await visit("failed-write");
    },
  },
  ...["corrupt-storage", "corrupt-progress", "failing-reads", "newer-version"].map((scenario) => ({
    name: scenario,
    scenario,
    run: (_page, visit) => visit(scenario),
  })),
];
