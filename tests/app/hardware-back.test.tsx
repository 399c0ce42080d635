import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { advanceTime, pressText, renderApp } from "../support/render-app";
import { answerCard } from "../support/session";

const backHandlers = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

/** As on Android, the newest handler runs first, and one that returns true ends the event. */
async function pressHardwareBack() {
  await act(async () => [...backHandlers].reverse().some((handler) => handler()));
  await advanceTime();
}

it("leaves a session and keeps its answers", async () => {
  const { storage } = await renderApp();
  await pressText("Start session");
  await answerCard(true);
  await pressHardwareBack();
  expect(screen.getByText("Start session")).toBeOnTheScreen();
  expect(storage.readRecords().sessions[0].answers).toHaveLength(1);
});

it.each(["Vessels", "Identify", "Rules", "Mock exam"])("returns from %s to Home", async (label) => {
  await renderApp();
  await pressText(label);
  expect(screen.queryByText("Start session")).toBeNull();
  await pressHardwareBack();
  expect(screen.getByText("Start session")).toBeOnTheScreen();
});

it("asks before it leaves an exam that has answers", async () => {
  await renderApp();
  await pressText("Mock exam");
  await pressText("Start exam");
  await answerCard(true);
  await pressText("Next");
  await pressHardwareBack();
  expect(screen.getByText("Leave the exam?")).toBeOnTheScreen();
});
