import { screen } from "@testing-library/react-native";
import { createSettings } from "../support/factories";
import { pressButton, pressText, renderApp } from "../support/render-app";

async function openRules(data) {
  await renderApp(data);
  await pressButton("Rules");
}

describe("Rules", () => {
  it("lists Rule 3, Rules 20 to 31 and Annex II", async () => {
    await openRules();
    expect(screen.getAllByText(/^(Rule (3|2\d|3[01])|Annex II)$/)).toHaveLength(14);
  });

  it("shows each paragraph of a rule", async () => {
    await openRules();
    await pressText("Rule 29");
    expect(screen.getByText("(a) On pilotage duty")).toBeOnTheScreen();
    expect(screen.getByText("(b) Off duty")).toBeOnTheScreen();
  });

  it("says once that the text is a study wording", async () => {
    await openRules();
    await pressText("Rule 29");
    expect(screen.getAllByText(/study wording, not the legal text/)).toHaveLength(1);
  });

  it("words a rule in the active terms", async () => {
    await openRules({ settings: createSettings({ association: "asa", level: "104" }) });
    await pressText("Rule 28");
    expect(screen.getByText(/three all-around reds/)).toBeOnTheScreen();
  });

  it("opens the viewer from a vessel that illustrates a paragraph", async () => {
    await openRules();
    await pressText("Rule 29");
    await pressButton("Pilot vessel, under way");
    expect(screen.getByText("White over red")).toBeOnTheScreen();
  });
});
