import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { MAX_ENTRY_COUNT } from "@/lib/reference/observation";
import { pressButton, pressText, renderApp } from "../support/render-app";

async function enterKeys(...labels) {
  for (const label of labels) {
    await pressButton(`Add ${label}`);
  }
}

beforeEach(async () => {
  await renderApp();
  await pressButton("Identify");
});

describe("Identify", () => {
  it("explains what to do before anything is entered", () => {
    expect(screen.getByText("What are you looking at?")).toBeOnTheScreen();
  });

  it("lists complete matches first, each with its bearing", async () => {
    await enterKeys("Red", "Red", "White");
    const [firstRow, secondRow, thirdRow] = screen.getAllByTestId("vessel-row");
    expect(firstRow).toHaveTextContent("Not under command, making wayFrom astern");
    expect(secondRow).toHaveTextContent("Aground, under 50 mFrom any bearing");
    expect(thirdRow).toHaveTextContent(/1 more light$/);
  });

  it("finds a vessel by her flashing light", async () => {
    await enterKeys("Flashing red");
    expect(screen.getByText("WIG craft")).toBeOnTheScreen();
  });

  it("finds a vessel by her day shapes", async () => {
    await pressText("Day shapes");
    await enterKeys("Cylinder");
    expect(screen.getByText("Constrained by draught, under 50 m")).toBeOnTheScreen();
  });

  it("keeps the lights while day shapes are entered", async () => {
    await enterKeys("Green", "White");
    await pressText("Day shapes");
    await enterKeys("Ball");
    await pressText("Lights");
    expect(screen.getByTestId("observation")).toHaveTextContent("Green, white");
  });

  it("removes the last light on Undo", async () => {
    await enterKeys("Red", "White", "Red");
    await pressButton("Undo");
    expect(screen.getByTestId("observation")).toHaveTextContent("Red, white");
  });

  it("returns to the start on Clear", async () => {
    await enterKeys("Red", "White");
    await pressButton("Clear");
    expect(screen.getByText("What are you looking at?")).toBeOnTheScreen();
  });

  it("offers a way back from lights that no vessel shows", async () => {
    await enterKeys("Yellow", "White", "Yellow");
    expect(screen.getByText("No vessel shows these lights")).toBeOnTheScreen();
    await pressButton("Remove the last light");
    expect(screen.getByText("Towing, under 50 m, short tow")).toBeOnTheScreen();
  });

  it("disables the keys when the entry is full", async () => {
    await enterKeys(...new Array(MAX_ENTRY_COUNT).fill("Yellow"));
    expect(screen.getByRole("button", { name: "Add White" })).toBeDisabled();
  });

  it("announces the entry and the number of matches", async () => {
    await enterKeys("Flashing red");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Flashing red. 1 vessel could show this."
    );
  });

  it("opens the viewer at the bearing of the match", async () => {
    await enterKeys("Yellow", "White");
    await pressText("Towing, under 50 m, short tow");
    expect(screen.getByText(/^Astern/)).toBeOnTheScreen();
  });
});
