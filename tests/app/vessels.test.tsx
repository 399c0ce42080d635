import { fireEvent, screen } from "@testing-library/react-native";
import { createSettings } from "../support/factories";
import { advanceTime, pressButton, pressText, renderApp } from "../support/render-app";

async function openVessels(data) {
  await renderApp(data);
  await pressButton("Vessels");
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText("Search vessels"), query);
  await advanceTime();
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
    await typeQuery("  Nuc ");
    expect(screen.getAllByTestId("vessel-row")).toHaveLength(2);
    expect(screen.getByText("Not under command, stopped")).toBeOnTheScreen();
  });

  it("finds a British spelling and shows the active American terms", async () => {
    await openVessels({ settings: createSettings({ association: "asa", level: "103" }) });
    await typeQuery("draught");
    expect(screen.getByText("Constrained by draft, under 50 m (164 ft)")).toBeOnTheScreen();
  });

  it("says when nothing matches", async () => {
    await openVessels();
    await typeQuery("submarine");
    expect(screen.getByText("No vessel found")).toBeOnTheScreen();
  });

  it.each(["Show all vessels", "Clear search"])("restores the list on %s", async (buttonName) => {
    await openVessels();
    await typeQuery("submarine");
    await pressButton(buttonName);
    expect(screen.getByText("84 vessels")).toBeOnTheScreen();
  });

  it("keeps the search after a visit to the viewer", async () => {
    await openVessels();
    await typeQuery("dracone");
    await pressText("Dracone");
    await pressButton("Back");
    expect(screen.getByLabelText("Search vessels")).toHaveDisplayValue("dracone");
  });
});
