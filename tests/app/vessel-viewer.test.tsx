import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime, pressButton, pressText, renderApp, typeText } from "../support/render-app";

async function openViewer(vesselName) {
  await renderApp();
  await pressButton("Vessels");
  await typeText("Search vessels", vesselName);
  await pressText(vesselName);
}

/** Drags the artwork sideways through `translations`, in points; a point turns her about 0.55°. */
async function dragArtwork(...translations) {
  act(() =>
    fireGestureHandler(
      getByGestureTestId("turn-vessel"),
      [0, ...translations, translations.at(-1)].map((translationX) => ({ translationX }))
    )
  );
  await advanceTime();
}

function getLegendRow(name) {
  return screen.getAllByTestId("legend-row").find((row) => within(row).queryByText(name));
}

afterEach(() => jest.restoreAllMocks());

describe("Vessel viewer", () => {
  it("lists each light with its arc and whether it shows from here", async () => {
    await openViewer("Power-driven, 50 m or more");
    expect(getLegendRow("2 masthead lights")).toHaveTextContent(/225° · in view/);
    expect(getLegendRow("Port sidelight")).toHaveTextContent(/112.5° · hidden/);
    expect(getLegendRow("Starboard sidelight")).toHaveTextContent(/112.5° · in view/);
    expect(getLegendRow("Sternlight")).toHaveTextContent(/135° · hidden/);
  });

  it("shows the sternlight after a drag to astern", async () => {
    await openViewer("Power-driven, 50 m or more");
    await dragArtwork(100, 225);
    expect(getLegendRow("Sternlight")).toHaveTextContent(/in view/);
  });

  it("shows the port sidelight after a drag to the left of the arcs diagram", async () => {
    await openViewer("Power-driven, 50 m or more");
    const point = { x: 0, y: 0 };
    act(() =>
      fireGestureHandler(getByGestureTestId("move-observer"), [point, point, point, point])
    );
    await advanceTime();
    expect(getLegendRow("Port sidelight")).toHaveTextContent(/in view/);
  });

  it("does not render the legend again during a drag within one sector", async () => {
    await openViewer("Power-driven, 50 m or more");
    const legendSpy = jest.spyOn(require("@/lib/reference/legend"), "getLightLegend");
    await dragArtwork(10, 20, 30, 40);
    expect(screen.getByText(/^Starboard beam/)).toBeOnTheScreen();
    expect(legendSpy).not.toHaveBeenCalled();
  });

  it("turns the vessel in steps for a screen reader", async () => {
    await openViewer("Power-driven, 50 m or more");
    for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) {
      fireEvent(screen.getByLabelText("Vessel"), "accessibilityAction", {
        nativeEvent: { actionName: "decrement" },
      });
      await advanceTime();
    }
    expect(getLegendRow("Port sidelight")).toHaveTextContent(/in view/);
  });

  it("lists her shapes by day", async () => {
    await openViewer("Aground, under 50 m");
    await pressText("Day");
    expect(screen.getByText("Ball over ball over ball")).toBeOnTheScreen();
  });

  it("says when she has no shape by day", async () => {
    await openViewer("Seaplane");
    await pressText("Day");
    expect(screen.getByText("She carries no day shapes.")).toBeOnTheScreen();
  });

  it("opens her rule at her paragraph", async () => {
    await openViewer("Aground, under 50 m");
    await pressText("Rule 30(d)");
    expect(screen.getByTestId("cited-paragraph")).toHaveTextContent(/^\(d\) Aground/);
  });

  it("lists the look-alikes from the bearing that she was turned to", async () => {
    await openViewer("Not under command, making way");
    await dragArtwork(100, 225);
    await pressText("Look-alikes");
    expect(screen.getByTestId("vessel-row")).toHaveTextContent(
      "Aground, under 50 mFrom any bearing"
    );
  });

  it("says when she has no look-alike", async () => {
    await openViewer("Not under command, making way");
    await pressText("Look-alikes");
    expect(screen.getByText("No look-alikes here")).toBeOnTheScreen();
  });

  it("opens the viewer of a look-alike", async () => {
    await openViewer("Aground, under 50 m");
    await pressText("Look-alikes");
    await pressText("Not under command, making way");
    expect(getLegendRow("Sternlight")).toHaveTextContent(/in view/);
  });
});
