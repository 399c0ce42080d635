import { screen } from "@testing-library/react-native";
import { CARDS, getCard } from "@/content/cards";
import { createProgressByCardId, createSettings, TODAY } from "../support/factories";
import {
  createOnboardedStandIns,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressText,
  renderApp,
} from "../support/render-app";
import { SAMPLE_DATA } from "../support/sample-data";

const MASTERED_PROGRESS = createProgressByCardId(CARDS.slice(0, 9), {
  box: 4,
  dueAt: "2027-04-01",
});
const STUDIED_DATA = {
  cardProgress: MASTERED_PROGRESS,
  streak: { current: 6, best: 9, lastStudyDate: TODAY },
  sessions: SAMPLE_DATA.sessions,
  examResults: SAMPLE_DATA.examResults,
};

function getMasteredCounts() {
  return screen
    .getAllByText(/^\d+ \/ \d+ mastered$/)
    .map(({ props }) => Number.parseInt(props.children, 10));
}

async function renderSettings(data = {}) {
  const standIns = await renderApp(data);
  await openTab("Settings");
  return standIns;
}

describe("certification", () => {
  it("check 6: a new association changes the card terms at once and leaves progress unchanged", async () => {
    const cardProgress = {
      ...MASTERED_PROGRESS,
      ...createProgressByCardId([getCard("cbd-signal")]),
    };
    const { storage } = await renderApp({ cardProgress });
    const expectedCounts = getMasteredCounts();
    await pressButton("Start session");
    expect(screen.getByText("Constrained by her draught")).toBeOnTheScreen();
    await pressButton("Quit session");

    await openTab("Settings");
    await pressText("Certification");
    await pressText("American Sailing");
    await pressText("ASA 104");
    await openTab("Home");
    expect(getMasteredCounts()).toEqual(expectedCounts);
    await pressButton("Start session");

    expect(screen.getByText("Constrained by her draft")).toBeOnTheScreen();
    expect(storage.readRecords().cardProgress).toEqual(cardProgress);
  });

  it("returns to Settings showing the stored level", async () => {
    const { storage } = await renderSettings();

    await pressText("Certification");
    await pressText("Coastal Skipper");

    expect(screen.getByRole("button", { name: /RYA Coastal Skipper/ })).toBeOnTheScreen();
    expect(storage.readRecords().settings.level).toBe("coastal-skipper");
  });
});

describe("cards per session", () => {
  it("check 7: a session has 5 cards after the stepper is set to 5", async () => {
    await renderSettings();

    for (const expectedCount of ["15", "10", "5"]) {
      await pressButton("Fewer cards");
      expect(screen.getByTestId("cards-per-session")).toHaveTextContent(expectedCount);
    }
    await openTab("Home");
    await pressButton("Start session");

    expect(screen.getByText("1 of 5")).toBeOnTheScreen();
  });

  it.each([
    [5, "Fewer cards"],
    [50, "More cards"],
  ])("at %d disables %s", async (cardsPerSession, name) => {
    await renderSettings({ settings: createSettings({ cardsPerSession }) });

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });
});

it("stores the light labels switch", async () => {
  const { storage } = await renderSettings();

  await pressElement(screen.getByRole("switch", { name: /Label light colours/ }));

  expect(screen.getByRole("switch")).toBeChecked();
  expect(storage.readRecords().settings.hasLightLabels).toBe(true);
});

describe("reset", () => {
  it("check 11: a confirmed reset makes every card new, zeroes the streak and keeps settings", async () => {
    const settings = createSettings({ level: "coastal-skipper", cardsPerSession: 10 });
    const { storage } = await renderSettings({ ...STUDIED_DATA, settings });

    await pressButton("Reset progress");
    await pressButton("Erase my progress");
    await openTab("Home");

    expect(getMasteredCounts()).toEqual([0, 0, 0, 0]);
    expect(screen.getByText("10 new")).toBeOnTheScreen();
    expect(screen.getByLabelText("Streak: 0 days")).toBeOnTheScreen();
    expect(storage.readRecords()).toEqual({ settings });
  });

  it("changes nothing when the confirmation is declined", async () => {
    const { storage } = await renderSettings(STUDIED_DATA);

    await pressButton("Reset progress");
    await pressButton("Keep my progress");

    expect(screen.queryByText("Reset all progress?")).toBeNull();
    expect(storage.readRecords()).toMatchObject(STUDIED_DATA);
  });
});

describe("feedback", () => {
  async function sendFeedback({ config = {}, outcome = "success" }) {
    const standIns = createOnboardedStandIns();
    Object.assign(standIns.config, config);
    Object.assign(standIns.mail, { outcome });
    await launchApp(standIns);
    await openTab("Settings");
    await pressButton("Send feedback");
    return standIns.mail.openedUrls;
  }

  it("opens the composer with the version in the subject and no body", async () => {
    expect(await sendFeedback({})).toEqual([
      "mailto:feedback@example.com?subject=Masthead%201.0.0%20feedback",
    ]);
  });

  it("encodes reserved characters in the address and the version", async () => {
    const config = { feedbackAddress: "a+b?cc=c@example.com", version: "2&body=#" };

    expect(await sendFeedback({ config })).toEqual([
      "mailto:a%2Bb%3Fcc%3Dc@example.com?subject=Masthead%202%26body%3D%23%20feedback",
    ]);
  });

  it.each(["no-app", "open-fails"])("shows a toast with the address on %s", async (outcome) => {
    await sendFeedback({ outcome });

    expect(screen.getByText("No mail app available")).toBeOnTheScreen();
    expect(screen.getByText("Write to feedback@example.com")).toBeOnTheScreen();
  });

  it("opens the composer without a recipient, and says so, when no address is configured", async () => {
    const openedUrls = await sendFeedback({ config: { feedbackAddress: null } });

    expect(openedUrls).toEqual(["mailto:?subject=Masthead%201.0.0%20feedback"]);
    expect(screen.getByText("This build has no feedback address")).toBeOnTheScreen();
  });
});

it.each([
  "Version 1.0.0",
  "A study aid, not for navigation",
])("shows %j in About", async (expectedText) => {
  await renderSettings();

  await pressButton("About");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
