import { formatText } from "@/lib/terms/format-text";
import { TERM_SETS } from "@/lib/terms/term-sets";
import { CONFIGURATIONS } from "../configurations";
import { VESSELS } from ".";
import { SEARCH_KEYWORDS } from "./keywords";

describe("VESSELS", () => {
  it("has one entry for each configuration", () => {
    expect(VESSELS.map((vessel) => vessel.configurationId).sort()).toEqual(
      CONFIGURATIONS.map(({ id }) => id).sort()
    );
  });

  it.each(TERM_SETS)("has distinct names for $association $level", (termSet) => {
    const names = VESSELS.map((vessel) => formatText(termSet, vessel.name));
    expect(new Set(names).size).toBe(VESSELS.length);
  });

  it.each(TERM_SETS)("resolves every note for $association $level", (termSet) => {
    const notes = VESSELS.map((vessel) => formatText(termSet, vessel.note ?? ""));
    expect(notes.join()).not.toMatch(/[{}]/);
  });
});

describe("SEARCH_KEYWORDS", () => {
  it("has no key that applies to no vessel", () => {
    const unusedKeys = Object.keys(SEARCH_KEYWORDS).filter((key) =>
      VESSELS.every((vessel) => !vessel.configurationId.includes(key))
    );
    expect(unusedKeys).toEqual([]);
  });
});
