import type { Page } from "@playwright/test";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export async function completeOnboarding(page: Page): Promise<void> {
  await pressButton(page, "Royal Yachting Association");
  await pressButton(page, "Day Skipper");
}
