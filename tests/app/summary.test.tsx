import { fireEvent, screen } from "@testing-library/react-native";
import { CARDS } from "@/content/cards";
import { createDueProgress, createSettings } from "../support/factories";
import { advanceTime, pressButton, pressText } from "../support/render-app";
import { answerCard, answerCards, startSession } from "../support/session";

const SAILING_CARDS = CARDS.filter((card) => card.categoryId === "sailing" && card.pairId === null);
const FIVE_RIGHT_ANSWERS = new Array(5).fill(true);
const SECOND_MISS_REASON = "Second miss in this category";

function startShortSession(data) {
  return startSession({ settings: createSettings({ cardsPerSession: 5 }), ...data });
}

function startSailingSession(cardCount, overrides) {
  return startShortSession({
    cardProgress: createDueProgress(SAILING_CARDS.slice(0, cardCount), overrides),
  });
}

describe("the Rule panel", () => {
  it("check 5: opens on a category's second miss, and the summary lists its rule", async () => {
    await startSailingSession(5);
    await answerCards([false]);
    await answerCard(false);
    expect(screen.getByText(SECOND_MISS_REASON)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: /Rule 25/ })).toBeOnTheScreen();
    await pressText("Got it");
    await pressText("Next");
    await answerCards([true, true, true]);
    expect(screen.getByRole("button", { name: /Rule 25/ })).toBeOnTheScreen();
  });

  it("stays closed on the first miss", async () => {
    await startSailingSession(5);
    await answerCard(false);
    expect(screen.queryByText("Got it")).toBeNull();
  });

  it("opens on the miss of a mastered card", async () => {
    await startSailingSession(5, { box: 5 });
    await answerCard(false);
    expect(screen.getByText("Got it")).toBeOnTheScreen();
  });

  it("opens from the rule link of a right answer", async () => {
    await startSailingSession(5);
    const { citation } = await answerCard(true);
    await pressText(`Rule ${citation}`);
    expect(screen.getByText("Got it")).toBeOnTheScreen();
  });

  it("closes on Android back and leaves the card on screen", async () => {
    await startSailingSession(5, { box: 5 });
    await answerCard(false);
    fireEvent(screen.getByTestId("rule-panel"), "requestClose");
    await advanceTime();
    expect(screen.queryByText("Got it")).toBeNull();
    expect(screen.getByText("Next")).toBeOnTheScreen();
  });

  it("opens from a rule listed in the summary", async () => {
    await startSailingSession(5);
    await answerCards([false, false, true, true, true]);
    await pressButton(/Rule 25/);
    expect(screen.getByText("Got it")).toBeOnTheScreen();
  });
});

describe("the summary", () => {
  it("shows the score of each category", async () => {
    await startSailingSession(5);
    await answerCards([true, true, true, true, false]);
    expect(screen.getByLabelText("Sailing and oars: 4 of 5 correct")).toBeOnTheScreen();
  });

  it("check 8: raises a streak of 3 to 4, and a second session leaves it at 4", async () => {
    const streak = { current: 3, best: 3, lastStudyDate: "2027-03-09" };
    const { storage } = await startShortSession({ streak });
    await answerCards(FIVE_RIGHT_ANSWERS);
    expect(screen.getByText("4-day streak")).toBeOnTheScreen();
    await pressText("Done");
    await pressText("Start session");
    await answerCards(FIVE_RIGHT_ANSWERS);
    expect(screen.getByText("4-day streak")).toBeOnTheScreen();
    expect(storage.readRecords().streak.current).toBe(4);
  });

  it("says why a session of fewer than five answers has not counted", async () => {
    await startSailingSession(2);
    await answerCards([true, true]);
    expect(screen.getByText(/5 or more answers\. This one had 2\./)).toBeOnTheScreen();
  });

  it("offers Study ahead after a session of fewer than five answers", async () => {
    await startSailingSession(1);
    await answerCards([true]);
    await pressText("Study ahead");
    expect(screen.getByText("1 of 5")).toBeOnTheScreen();
  });
});
