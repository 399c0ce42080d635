import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { SceneView } from "./SceneView";

const VESSEL_SCENE = {
  kind: "vessel",
  configurationId: "power-under-50m",
  timeOfDay: "night",
  bearingDegrees: 105,
};
const ARC_SCENE = { kind: "arc", arc: "stern", color: "yellow", hiddenProperty: "angle" };
const NAVIGATION = { isFocused: () => true, addListener: () => jest.fn() };

function ScreenWrapper({ children }) {
  return <NavigationContext value={NAVIGATION}>{children}</NavigationContext>;
}

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

function getValueText() {
  return screen.getByRole("adjustable").props["aria-valuetext"];
}

async function renderScene(props) {
  jest.useFakeTimers();
  render(<SceneView {...props} />, { wrapper: ScreenWrapper });
  fireEvent(screen.getByTestId("artwork"), "layout", {
    nativeEvent: { layout: { width: 358, height: 340 } },
  });
  await advanceTime();
}

async function stepBearing(actionName) {
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime();
}

it("describes the label and the visible lights before the answer", async () => {
  await renderScene({
    scene: { ...VESSEL_SCENE, bearingDegrees: 180 },
    isRevealed: false,
    label: "Seen from astern",
  });
  expect(screen.getByLabelText("Seen from astern. At night, one white light.")).toBeTruthy();
});

it("cannot be turned before the answer", async () => {
  await renderScene({ scene: VESSEL_SCENE, isRevealed: false });
  expect(screen.queryByRole("adjustable")).toBeNull();
});

it("describes the lights from the new bearing after a screen reader's step", async () => {
  await renderScene({ scene: VESSEL_SCENE, isRevealed: true });
  await stepBearing("increment");
  expect(getValueText()).toBe("Starboard quarter · 120°. At night, one white light.");
});

it("steps back through the bow", async () => {
  await renderScene({ scene: { ...VESSEL_SCENE, bearingDegrees: 0 }, isRevealed: true });
  await stepBearing("decrement");
  expect(getValueText()).toMatch(/^Port bow · 345°/);
});

it("turns the vessel with a drag", async () => {
  await renderScene({ scene: VESSEL_SCENE, isRevealed: true });
  fireGestureHandler(getByGestureTestId("turn-vessel"), [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: 100 },
  ]);
  await advanceTime();
  expect(getValueText()).toMatch(/^Starboard quarter · 160°/);
});

it("returns to the question's bearing when the same picture is asked again", async () => {
  await renderScene({ scene: VESSEL_SCENE, isRevealed: true });
  await stepBearing("increment");
  screen.rerender(<SceneView isRevealed={false} scene={VESSEL_SCENE} />);
  screen.rerender(<SceneView isRevealed scene={VESSEL_SCENE} />);
  await advanceTime();
  expect(getValueText()).toMatch(/^Starboard beam · 105°/);
});

it("withholds an arc's name and asked angle before the answer", async () => {
  await renderScene({ scene: ARC_SCENE, isRevealed: false });
  expect(screen.queryByText(/135|Towing/)).toBeNull();
});

it("shows an arc's name and angle after the answer", async () => {
  await renderScene({ scene: ARC_SCENE, isRevealed: true });
  expect(screen.getAllByText(/^(135°|Towing light)$/)).toHaveLength(2);
});
