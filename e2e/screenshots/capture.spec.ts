import { test } from "@playwright/test";
import { JOURNEYS, runJourney } from "../journeys/all-journeys";
import { enlargeText, overrideFontScale } from "./enlarge-text";

/** Time for a sheet to follow the size of its enlarged content. */
const RELAYOUT_MS = 500;

const PHONES = [
  { name: "320x568", viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { name: "390x844", viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: "430x932", viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];

const VARIANTS = [
  ...PHONES.flatMap((phone) => ["light", "dark"].map((colorScheme) => ({ phone, colorScheme }))),
  { phone: PHONES[1], colorScheme: "light", hasLargeText: true },
];

for (const { phone, colorScheme, hasLargeText } of VARIANTS) {
  const variantName = `${phone.name}-${hasLargeText ? "large-text" : colorScheme}`;

  test.describe(variantName, () => {
    test.use({ viewport: phone.viewport, colorScheme, deviceScaleFactor: 2 });

    for (const journey of JOURNEYS) {
      test(journey.name, async ({ page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: phone.insets });
        // Writing a screenshot triggers Fast Refresh, whose badge would show in the next one.
        await page.routeWebSocket(/\/hot$/, (socket) => socket.onMessage(() => null));
        if (hasLargeText) {
          await overrideFontScale(page);
        }
        await runJourney(page, journey, async (stateName) => {
          if (hasLargeText) {
            await page.evaluate(enlargeText);
            await page.waitForTimeout(RELAYOUT_MS);
          }
          await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
        });
      });
    }
  });
}
