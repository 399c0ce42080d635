import { openApp } from "../support";
import { REFERENCE_JOURNEYS } from "./reference";
import { SETTINGS_JOURNEYS } from "./settings";
import { STUDY_JOURNEYS } from "./study";

/** A fixed date keeps the seeded scenarios, and so the pictures, the same on every run. */
const CLOCK_QUERY = "now=2027-03-10T19:00";
/** Longer than the longest animation. */
const SETTLE_MS = 900;

/** Every screen and state, as journeys through the dev scenarios. */
export const JOURNEYS = [...STUDY_JOURNEYS, ...REFERENCE_JOURNEYS, ...SETTINGS_JOURNEYS];

/** Calls `inspectState(stateName)` at each state of `journey`, once its animations have ended. */
export async function runJourney(page, journey, inspectState) {
  await openApp(page, `scenario=${journey.scenario}&${CLOCK_QUERY}`);
  await journey.run(page, async (stateName) => {
    await page.waitForTimeout(SETTLE_MS);
    await inspectState(stateName);
  });
}
