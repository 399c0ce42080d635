import { pressButton } from "../controls";

export const REFERENCE_JOURNEYS = [
  {
    name: "vessels",
    scenario: "mid-course",
    async run(page, visit) {
      await pressButton(page, "Vessels");
      await visit("vessels");
      await page.getByRole("searchbox").fill("submarine");
      await visit("vessels-empty");
      await page.getByRole("searchbox").fill("restricted tow");
      await page
        .getByRole("button", { name: /^Restricted/ })
        .last()
        .click();
      await visit("vessel-dusk");
      await page.getByRole("radio", { name: "Day" }).click();
      await visit("vessel-day");
      await pressButton(page, "Look-alikes");
      await visit("look-alikes");
    },
  },
  {
    name: "identify",
    scenario: "mid-course",
    async run(page, visit) {
      await pressButton(page, "Identify");
      await visit("identify");
      await pressButton(page, "Add Red");
      await pressButton(page, "Add White");
      await visit("identify-matches");
      for (let lightIndex = 0; lightIndex < 3; lightIndex += 1) {
        await pressButton(page, "Add Yellow");
      }
      await visit("identify-no-match");
      await page.getByRole("radio", { name: "Day shapes" }).click();
      await pressButton(page, "Add Ball");
      await visit("identify-day");
    },
  },
  {
    name: "rules",
    scenario: "mid-course",
    async run(page, visit) {
      await pressButton(page, "Rules");
      await visit("rules");
      await pressButton(page, "Rule 27");
      await visit("rule");
    },
  },
];
