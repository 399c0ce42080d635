import { formatText, getTerm } from "./format-text";
import { getTermSet, TERM_SETS } from "./term-sets";

const RYA = getTermSet("rya", "day-skipper");
const IYT = getTermSet("iyt", "yachtmaster-coastal");
const ASA = getTermSet("asa", "103");

describe("formatText", () => {
  it("uses the term of the given set", () => {
    expect(formatText(ASA, "her {draught}")).toBe("her draft");
  });

  it("capitalizes a capitalized placeholder", () => {
    expect(formatText(ASA, "{Sternlight}")).toBe("Stern light");
  });

  it.each([
    ["{50 m}", "50 m", RYA],
    ["{50 metres}", "50 meters", IYT],
    ["{50 m}", "50 m (164 ft)", ASA],
    ["{12 m}", "12 m (39.4 ft)", ASA],
  ])("formats %s as %s", (template, expectedText, termSet) => {
    expect(formatText(termSet, template).replaceAll("\u00A0", " ")).toBe(expectedText);
  });

  it("throws on an unknown placeholder", () => {
    expect(() => formatText(RYA, "{missing}")).toThrow('Unknown termKey "missing"');
  });
});

it("getTerm falls back to the default set", () => {
  expect(getTerm({ association: "other", level: "1", terms: {} }, "draught")).toBe("draught");
});

it("has a term set for each of the ten levels", () => {
  expect(TERM_SETS).toHaveLength(10);
});
