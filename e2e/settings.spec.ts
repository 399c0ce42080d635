import { expect, test } from "@playwright/test";
import { completeOnboarding, openTab, pressButton } from "./controls";
import { openApp } from "./support";

test("settings survive a reload", async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page);
  await openTab(page, "Settings");
  await pressButton(page, "Fewer cards");
  await page.getByRole("switch").click();
  await pressButton(page, "Certification");
  await pressButton(page, "American Sailing");
  await pressButton(page, "ASA 104");
  await page.waitForFunction(() => localStorage.getItem("masthead:settings")?.includes('"104"'));

  await page.reload();
  await openTab(page, "Settings");

  await expect(page.getByRole("button", { name: "Certification ASA 104" })).toBeVisible();
  await expect(page.getByTestId("cards-per-session")).toHaveText("15");
  await expect(page.getByRole("switch", { name: "Label light colors" })).toBeChecked();
});

test("a confirmed reset returns Home to a fresh start", async ({ page }) => {
  await openApp(page, "scenario=mid-course");
  await openTab(page, "Settings");

  await pressButton(page, "Reset progress");
  await pressButton(page, "Erase my progress");
  await openTab(page, "Home");

  await expect(page.getByText("0 days")).toBeVisible();
  await expect(page.getByText("20 new")).toBeVisible();
});

test("a tip shows a thank-you toast", async ({ page }) => {
  await openApp(page, "scenario=mid-course&billing=success");
  await openTab(page, "Settings");

  await pressButton(page, "Medium tip, £2.99");

  await expect(page.getByText("Thank you for the tip")).toBeVisible();
});

test("corrupt data is restored from the notice", async ({ page }) => {
  await openApp(page, "scenario=corrupt-storage");

  await pressButton(page, "Restore progress");

  await expect(page.getByText("12 days")).toBeVisible();
});
