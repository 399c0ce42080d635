import { act, screen } from "@testing-library/react-native";
import { CARDS } from "@/content/cards";
import { createDueProgress, createProgressByCardId } from "../support/factories";
import {
  advanceTime,
  changeAppState,
  pressButton,
  pressText,
  renderApp,
} from "../support/render-app";
import { answerCard } from "../support/session";

const HOUR_MS = 3_600_000;
const DUE_TOMORROW = {
  cardProgress: createDueProgress(CARDS.slice(0, 3), { dueAt: "2027-03-11" }),
};

it("check 10: with nothing due, the start button is disabled and Study ahead starts a session", async () => {
  await renderApp(DUE_TOMORROW);
  const name = "Nothing due — come back tomorrow or study ahead";
  expect(screen.getByRole("button", { name })).toBeDisabled();
  await pressText("Study ahead");
  expect(screen.getByText("1 of 20")).toBeOnTheScreen();
});

it("shows the mastered count of a layer", async () => {
  const layerCards = CARDS.filter(({ layer }) => layer === 3);
  await renderApp({ cardProgress: createProgressByCardId(layerCards.slice(0, 4), { box: 4 }) });
  expect(screen.getByText(`4 / ${layerCards.length} mastered`)).toBeOnTheScreen();
});

it("states the session size when more reviews are due than fit in one", async () => {
  await renderApp({ cardProgress: createDueProgress(CARDS.slice(0, 57)) });
  expect(screen.getByLabelText("57 cards due: 20 in each session")).toBeOnTheScreen();
});

it("shows a lapsed streak as 0", async () => {
  await renderApp({ streak: { current: 9, best: 9, lastStudyDate: "2027-03-08" } });
  expect(screen.getByText("0 days")).toBeOnTheScreen();
});

it("updates the due count on return from a session", async () => {
  await renderApp({ cardProgress: createDueProgress(CARDS.slice(0, 3)) });
  await pressText("Start session");
  await answerCard(true);
  await pressButton("Quit session");
  expect(screen.getByText("2 reviews")).toBeOnTheScreen();
});

it("recomputes at local midnight", async () => {
  const { clock } = await renderApp(DUE_TOMORROW);
  clock.advanceDays(1);
  await act(() => jest.advanceTimersByTime(12 * HOUR_MS));
  expect(screen.getByText("3 reviews")).toBeOnTheScreen();
});

it("recomputes on return to the foreground", async () => {
  const { clock } = await renderApp(DUE_TOMORROW);
  clock.advanceDays(1);
  await changeAppState("active");
  await advanceTime();
  expect(screen.getByText("3 reviews")).toBeOnTheScreen();
});
