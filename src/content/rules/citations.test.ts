import { getRule } from ".";
import { findCitedParagraph, formatCitation, getRuleId, hasCitation } from "./citations";

describe("getRuleId", () => {
  it.each([
    ["3(d)", "R3"],
    ["30(d)(i)", "R30"],
    ["28", "R28"],
    ["Annex II 2(a)(i)", "AII"],
  ])("finds the rule of %s", (citation, expectedRuleId) => {
    expect(getRuleId(citation)).toBe(expectedRuleId);
  });

  it("throws for a citation outside the rule text", () => {
    expect(() => getRuleId("18(a)")).toThrow('citation "18(a)"');
  });
});

describe("hasCitation", () => {
  it.each([
    "27",
    "27(b)",
    "27(b)(iv)",
    "24(i)",
    "31",
    "Annex II",
    "Annex II 2",
  ])("accepts %s", (citation) => {
    expect(hasCitation(citation)).toBe(true);
  });

  it.each([
    "",
    "2",
    "27(i)",
    "27(b)(v)",
    "28(a)",
    "Annex I 2",
    "Annex II 4",
  ])("rejects %j", (citation) => {
    expect(hasCitation(citation)).toBe(false);
  });
});

describe("findCitedParagraph", () => {
  it.each([
    ["27(b)(iv)", "(b)"],
    ["24(i)", "(i)"],
    ["28", ""],
    ["Annex II 2", "2(a)"],
    ["27", undefined],
  ])("resolves %s to the paragraph labeled %j", (citation, expectedLabel) => {
    expect(findCitedParagraph(getRule(getRuleId(citation)), citation)?.label).toBe(expectedLabel);
  });
});

describe("formatCitation", () => {
  it.each([
    ["27(b)", "Rule 27(b)"],
    ["Annex II 3", "Annex II 3"],
  ])("formats %s as %s", (citation, expectedText) => {
    expect(formatCitation(citation)).toBe(expectedText);
  });
});
