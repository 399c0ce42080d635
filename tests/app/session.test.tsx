import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { CARDS, getCard } from "@/content/cards";
import { createDueProgress, createSettings } from "../support/factories";
import { advanceTime, launchApp, pressButton, pressText } from "../support/render-app";
import {
  answerCard,
  answerCards,
  getCurrentCard,
  getDefaultTerm,
  startSession,
} from "../support/session";

const RESTRICTED_CARD = getCard("ram-signal");
const UNPAIRED_CARDS = CARDS.filter(({ pairId }) => pairId === null);

function getOptionLabels() {
  return screen.getAllByTestId("answer-option").map(({ props }) => props.accessibilityLabel);
}

describe("answering", () => {
  it("check 2: a right answer on a new card gives box 1, due tomorrow", async () => {
    const { storage } = await startSession();
    const { id } = await answerCard(true);
    expect(storage.readRecords().cardProgress[id]).toMatchObject({ box: 1, dueAt: "2027-03-11" });
  });

  it("check 3: a wrong answer on a box-4 card gives box 2, learning, and a retry", async () => {
    const dueCards = UNPAIRED_CARDS.slice(0, 2);
    const { storage } = await startSession({
      cardProgress: createDueProgress(dueCards, { box: 4 }),
    });
    const [missedCard] = await answerCards([false, true]);
    const progress = storage.readRecords().cardProgress[missedCard.id];
    expect(progress).toMatchObject({ box: 2, state: "learning" });
    expect(getCurrentCard()).toBe(missedCard);
  });

  it("check 4: a missed restricted card is followed by a not-under-command card", async () => {
    await startSession({ cardProgress: createDueProgress([RESTRICTED_CARD]) });
    await answerCards([false]);
    expect(getCurrentCard().categoryId).toBe("not-under-command");
  });

  it("check 9: a full session completes without a network request", async () => {
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("Offline"));
    await startSession();
    await answerCards(new Array(20).fill(true));
    expect(screen.getByLabelText("20 of 20 correct")).toBeOnTheScreen();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it("marks the right option and the chosen one after a miss", async () => {
    await startSession();
    const card = await answerCard(false);
    expect(getOptionLabels().sort()).toEqual([
      `Right answer: ${getDefaultTerm(card.answerTermKey)}`,
      `Your answer, wrong: ${getDefaultTerm(card.distractorTermKeys[0])}`,
    ]);
  });

  it("shows the explanation after a miss", async () => {
    await startSession();
    const card = await answerCard(false);
    expect(screen.getByText(`Wrong. ${getDefaultTerm(card.explanationKey)}`)).toBeOnTheScreen();
  });

  it("announces the verdict to a screen reader", async () => {
    await startSession();
    await answerCard(true);
    const announce =
      Platform.OS === "ios"
        ? AccessibilityInfo.announceForAccessibilityWithOptions
        : AccessibilityInfo.announceForAccessibility;
    expect(announce.mock.lastCall[0]).toMatch(/^Right\. The answer is: /);
  });

  it("compares the chosen vessel with the right one after a miss", async () => {
    await startSession({ cardProgress: createDueProgress([RESTRICTED_CARD]) });
    await answerCard(false);
    await pressText("Compare");
    const [rightPicture, chosenPicture] = screen.getAllByTestId("described-thumbnail");
    expect(chosenPicture.props["aria-label"]).not.toBe(rightPicture.props["aria-label"]);
  });
});

describe("one showing", () => {
  it("keeps its options in the same order while the card is on screen", async () => {
    await startSession();
    const initialLabels = getOptionLabels();
    await advanceTime(60_000);
    expect(getOptionLabels()).toEqual(initialLabels);
  });

  it("records one answer for two presses in the same frame", async () => {
    const { storage } = await startSession();
    const [firstOption, secondOption] = screen.getAllByTestId("answer-option");
    act(() => {
      fireEvent.press(firstOption);
      fireEvent.press(secondOption);
    });
    await advanceTime();
    expect(storage.readRecords().sessions[0].answers).toHaveLength(1);
  });

  it("does not press Next on the second tap of a double tap", async () => {
    await startSession();
    fireEvent.press(screen.getAllByTestId("answer-option")[3]);
    fireEvent.press(screen.getByText("Next"));
    expect(screen.getByText("1 of 20")).toBeOnTheScreen();
  });

  it("does not answer the next card on a double tap of Next", async () => {
    await startSession();
    await answerCard(true);
    fireEvent.press(screen.getByText("Next"));
    fireEvent.press(screen.getAllByTestId("answer-option")[3]);
    expect(screen.queryByText("Next")).toBeNull();
  });
});

describe("quitting", () => {
  it("keeps the answers without finishing the session", async () => {
    const { storage } = await startSession();
    await answerCards(new Array(5).fill(true));
    await pressButton("Quit session");
    const { sessions, streak } = storage.readRecords();
    expect(sessions[0].answers).toHaveLength(5);
    expect(sessions[0].endedAt).toBeNull();
    expect(streak).toBeUndefined();
  });

  it("keeps the relearning count for the next launch", async () => {
    const [card] = UNPAIRED_CARDS;
    const settings = createSettings({ cardsPerSession: 5 });
    const standIns = await startSession({ settings, cardProgress: createDueProgress([card]) });
    await answerCards([false, false]);
    screen.unmount();
    await launchApp(standIns);
    await pressText("Start session");
    await answerCard(true);
    expect(standIns.storage.readRecords().cardProgress[card.id].box).toBe(0);
  });
});
