import { screen, within } from "@testing-library/react-native";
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

describe("Rule panel", () => {
  async function openPanel() {
    await openRules();
    await pressText("Rule 29");
    await pressButton("Pilot vessel, under 50 m, at anchor");
    await pressText("Rule 29(a)(iii)");
    return within(screen.getByTestId("rule-panel"));
  }

  it("shows the whole rule with the cited paragraph highlighted", async () => {
    const panel = await openPanel();
    expect(panel.getByTestId("cited-paragraph")).toHaveTextContent(/^\(a\) On pilotage duty/);
    expect(panel.getByText("(b) Off duty")).toBeOnTheScreen();
  });

  it("describes the picture beside a paragraph", async () => {
    const panel = await openPanel();
    expect(panel.getByRole("img", { name: /white over red/ })).toBeOnTheScreen();
  });

  it("says once that the text is a study wording", async () => {
    const panel = await openPanel();
    expect(panel.getAllByText(/study wording/)).toHaveLength(1);
  });

  it("closes on Got it", async () => {
    await openPanel();
    await pressButton("Got it");
    expect(screen.queryByTestId("rule-panel")).toBeNull();
  });
});
