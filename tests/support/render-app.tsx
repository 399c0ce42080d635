import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { App } from "@/App";
import { TAP_GUARD_MS } from "@/hooks/useTapGuard";
import { createStandIns } from "../../dev/createStandIns";
import { createSettings, NOW } from "./factories";

/** Advances the fake timers, which runs queued writes and ends tap guards and sheet animations. */
export async function advanceTime(durationMs = TAP_GUARD_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the app on `standIns` under fake timers, and waits until it has loaded. */
export async function launchApp(standIns) {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={standIns} />);
  await advanceTime(0);
  await advanceTime();
  return standIns;
}

/** Returns stand-ins at NOW for an onboarded user with the records in `data`. */
export function createOnboardedStandIns(data = {}) {
  return createStandIns({ data: { settings: createSettings(), ...data }, now: NOW });
}

/** Launches the app on createOnboardedStandIns(data). Returns the stand-ins. */
export function renderApp(data = {}) {
  return launchApp(createOnboardedStandIns(data));
}

/** Reports `status` to the AppState listeners that the latest launch added. */
export async function changeAppState(status) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    await act(async () => listener(status));
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressText(text) {
  return pressElement(screen.getByText(text));
}

export function pressButton(name) {
  return pressElement(screen.getByRole("button", { name }));
}

/** A tab's role is "button" on iOS and "tab" on Android. */
export function openTab(name) {
  return pressElement(screen.getByRole(/^(button|tab)$/, { name: new RegExp(`^${name}(,|$)`) }));
}
