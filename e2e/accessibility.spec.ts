import { expect, test } from "@playwright/test";
import { JOURNEYS, runJourney } from "./journeys/all-journeys";

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: "reduce" } });

/** Runs in the page. Returns a message for each control that is too small or has no name. */
function findControlProblems() {
  const minTargetSize = 44;
  const selector = "[role=button], [role=radio], [role=tab], [role=switch], [role=slider], input";
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .flatMap((control) => {
      const name = control.getAttribute("aria-label") ?? control.textContent;
      const { offsetWidth, offsetHeight } = control;
      if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
        return [`"${name}" measures ${offsetWidth} × ${offsetHeight}`];
      }
      return name ? [] : [`a ${control.role} has no name`];
    });
}

for (const journey of JOURNEYS) {
  test(`${journey.name}: every control has a name and a 44-point target`, ({ page }) =>
    runJourney(page, journey, async (stateName) => {
      expect.soft(await page.evaluate(findControlProblems), stateName).toEqual([]);
    }));
}
