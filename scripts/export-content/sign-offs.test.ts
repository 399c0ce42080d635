import signOffRecord from "@/content/cards/sign-offs.json";
import { getReview, parseSignOffs } from "./sign-offs";

const HASH = "0123456789ab";

function createSignOff(overrides) {
  return {
    reviewer: "Test Reviewer",
    qualification: "Test qualification",
    date: "2027-03-01",
    hashesByCardId: { "nuc-signal": HASH },
    ...overrides,
  };
}

describe("getReview", () => {
  it("counts a card as reviewed while its hash is the signed one", () => {
    expect(getReview("nuc-signal", HASH, [createSignOff()])).toEqual({
      status: "reviewed",
      signOff: createSignOff(),
    });
  });

  it("counts a card as changed when its hash differs", () => {
    expect(getReview("nuc-signal", "ffffffffffff", [createSignOff()])).toEqual({
      status: "changed",
    });
  });

  it("counts a card without a sign-off as unreviewed", () => {
    expect(getReview("ram-signal", HASH, [createSignOff()])).toEqual({ status: "unreviewed" });
  });

  it("accepts a later sign-off of a changed card", () => {
    const laterSignOff = createSignOff({ hashesByCardId: { "nuc-signal": "ffffffffffff" } });
    expect(getReview("nuc-signal", "ffffffffffff", [createSignOff(), laterSignOff]).signOff).toBe(
      laterSignOff
    );
  });
});

describe("parseSignOffs", () => {
  it("accepts the committed record", () => {
    expect(parseSignOffs(signOffRecord)).toHaveLength(signOffRecord.length);
  });

  it("ignores the case and surrounding spaces of a typed hash", () => {
    const record = [createSignOff({ hashesByCardId: { "nuc-signal": " 0123456789AB " } })];
    expect(parseSignOffs(record)).toEqual([createSignOff()]);
  });

  it.each([
    ["0.reviewer", { reviewer: " " }],
    ["0.date", { date: "1 March" }],
    ["0.hashesByCardId.nuc-signal", { hashesByCardId: { "nuc-signal": "0123" } }],
  ])("names the invalid field %s", (expectedPath, overrides) => {
    expect(() => parseSignOffs([createSignOff(overrides)])).toThrow(expectedPath);
  });
});
