import { screen } from "@testing-library/react-native";
import { createSettings } from "../support/factories";
import { pressButton, pressText, renderApp, typeText } from "../support/render-app";

async function openVessels(data) {
  await renderApp(data);
  await pressButton("Vessels");
}

describe("Vessels", () => {
  it("lists the vessels under their category", async () => {
    await openVessels();
    expect(screen.getByRole("heading", { name: "Power-driven" })).toBeOnTheScreen();
    expect(screen.getByText("Power-driven, under 50 m")).toBeOnTheScreen();
  });

  it("renders only the first rows of the 84", async () => {
    await openVessels();
    expect(screen.getByText("84 vessels")).toBeOnTheScreen();
    expect(screen.getAllByTestId("vessel-row").length).toBeLessThan(30);
  });

  it("narrows the list to an abbreviation typed with stray spaces", async () => {
    await openVessels();
    await typeText("Search vessels", "  Nuc ");
    expect(screen.getAllByTestId("vessel-row")).toHaveLength(2);
    expect(screen.getByText("Not under command, stopped")).toBeOnTheScreen();
  });

  it("finds a British spelling and shows the active American terms", async () => {
    await openVessels({ settings: createSettings({ association: "asa", level: "103" }) });
    await typeText("Search vessels", "draught");
    expect(screen.getByText("Constrained by draft, under 50 m (164 ft)")).toBeOnTheScreen();
  });

  it("says when nothing matches", async () => {
    await openVessels();
    await typeText("Search vessels", "submarine");
    expect(screen.getByText("No vessel found")).toBeOnTheScreen();
  });

  it.each(["Show all vessels", "Clear search"])("restores the list on %s", async (buttonName) => {
    await openVessels();
    await typeText("Search vessels", "submarine");
    await pressButton(buttonName);
    expect(screen.getByText("84 vessels")).toBeOnTheScreen();
  });

  it("keeps the search after a visit to the viewer", async () => {
    await openVessels();
    await typeText("Search vessels", "dracone");
    await pressText("Dracone");
    await pressButton("Back");
    expect(screen.getByLabelText("Search vessels")).toHaveDisplayValue("dracone");
  });
});
