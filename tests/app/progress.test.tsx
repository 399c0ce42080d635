import { screen, within } from "@testing-library/react-native";
import { CARDS } from "@/content/cards";
import { createProgressByCardId } from "../support/factories";
import { openTab, pressButton, pressText, renderApp } from "../support/render-app";

const PILOT_CARDS = CARDS.filter(({ categoryId }) => categoryId === "pilot");

async function openProgress(overrides) {
  await renderApp({ cardProgress: createProgressByCardId(PILOT_CARDS.slice(0, 1), overrides) });
  await openTab("Progress");
}

function getPilotRow() {
  return within(screen.getByRole("button", { name: /Pilot vessels/ }));
}

it("offers a new user her first session", async () => {
  await renderApp();
  await openTab("Progress");
  await pressText("Start your first session");
  expect(screen.getByText("1 of 20")).toBeOnTheScreen();
});

it("shows the accuracy of a category in the table and the chart", async () => {
  await openProgress({ correct: 3, attempts: 4 });
  expect(getPilotRow().getByText("3 of 4 correct")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bar chart: Pilot vessels 75%")).toBeOnTheScreen();
});

it("shows a dash for a category with fewer than three attempts", async () => {
  await openProgress({ correct: 2, attempts: 2 });
  expect(getPilotRow().getByText("—")).toBeOnTheScreen();
});

it("counts the new, learning and mastered cards of a layer", async () => {
  await openProgress({ box: 4 });
  const newCount = CARDS.filter(({ layer }) => layer === PILOT_CARDS[0].layer).length - 1;
  expect(screen.getByText(`${newCount} new · 0 learning · 1 mastered`)).toBeOnTheScreen();
});

it("shows a coming review on its weekday", async () => {
  await openProgress({ dueAt: "2027-03-13" });
  expect(screen.getByLabelText("Sat: 1 review")).toBeOnTheScreen();
});

it("lists the cards of a category with their box and due date", async () => {
  await openProgress({ box: 3, dueAt: "2027-03-17" });
  await pressButton(/Pilot vessels/);
  expect(screen.getByText("Box 3 · Due 17 Mar")).toBeOnTheScreen();
});
