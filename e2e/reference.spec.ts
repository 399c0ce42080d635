import { expect, test } from "@playwright/test";
import { pressButton } from "./controls";
import { openApp } from "./support";

function getLegendRow(page, name) {
  return page.getByTestId("legend-row").filter({ hasText: name });
}

test.beforeEach(({ page }) => openApp(page, "scenario=mid-course"));

test("a search leads to a vessel that turns to show her look-alike", async ({ page }) => {
  await pressButton(page, "Vessels");
  await page.getByRole("searchbox").fill(" nuc ");
  await pressButton(page, "Not under command, making way");
  await expect(getLegendRow(page, "Sternlight")).toContainText("hidden");

  const { x, y, height } = await page.getByTestId("artwork").boundingBox();
  await page.mouse.move(x + 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 270, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(getLegendRow(page, "Sternlight")).toContainText("in view");

  await pressButton(page, "Look-alikes");
  await expect(page.getByRole("button", { name: "Aground, under 50 m" })).toBeVisible();
});

test("Identify narrows to a trawler and opens her at the matching bearing", async ({ page }) => {
  await pressButton(page, "Identify");
  await pressButton(page, "Add Green");
  await pressButton(page, "Add White");
  await pressButton(page, "Add Red");
  await pressButton(page, "Trawling, under 50 m, making way From port");
  await expect(getLegendRow(page, "Port sidelight")).toContainText("in view");
});

test("the rule book leads to a vessel whose rule opens at her paragraph", async ({ page }) => {
  await pressButton(page, "Rules");
  await pressButton(page, "Rule 27");
  await pressButton(page, "Small diving vessel");
  await pressButton(page, "Rule 27(e)");
  await expect(page.getByTestId("cited-paragraph")).toBeInViewport({ ratio: 0.95 });
  await pressButton(page, "Got it");
  await expect(page.getByTestId("rule-panel")).toBeHidden();
});
