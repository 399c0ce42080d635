import { formatText } from "@/lib/terms/format-text";
import { getTermSet, TERM_SETS } from "@/lib/terms/term-sets";
import { CATEGORIES } from "../categories";
import { CONFIGURATIONS } from "../configurations";
import { getRule, RULES } from ".";
import { hasCitation } from "./citations";

function getTemplate({ title, introduction, paragraphs }) {
  return [
    title,
    introduction,
    ...paragraphs.flatMap(({ heading, text, subparagraphs = [] }) => [
      heading,
      text,
      ...subparagraphs.map((subparagraph) => subparagraph.text),
    ]),
  ].join(" ");
}

/** Lists each paragraph label, followed by its count of numbered subparagraphs if it has any. */
function getOutline({ paragraphs }) {
  return paragraphs
    .map(({ label, subparagraphs = [] }) => {
      const numberedCount = subparagraphs.filter((subparagraph) => subparagraph.label).length;
      return numberedCount > 0 ? `${label}:${numberedCount}` : label;
    })
    .join(" ");
}

describe("RULES", () => {
  it("has the paragraphs and subparagraphs of the official text", () => {
    expect(Object.fromEntries(RULES.map((rule) => [rule.id, getOutline(rule)]))).toEqual({
      R3: "(a) (b) (c) (d) (e) (f) (g):6 (h) (i) (j) (k) (l) (m)",
      R20: "(a) (b) (c) (d) (e)",
      R21: "(a) (b) (c) (d) (e) (f)",
      R22: "(a) (b) (c) (d)",
      R23: "(a):4 (b) (c) (d):3",
      R24: "(a):5 (b) (c):3 (d) (e):3 (f):2 (g):4 (h) (i)",
      R25: "(a):2 (b) (c) (d):2 (e)",
      R26: "(a) (b):3 (c):3 (d) (e)",
      R27: "(a):3 (b):4 (c) (d):3 (e):2 (f) (g) (h)",
      R28: "",
      R29: "(a):3 (b)",
      R30: "(a):2 (b) (c) (d):2 (e) (f)",
      R31: "",
      AII: "1 2(a):3 2(b):2 2(c) 3",
    });
  });

  it.each(TERM_SETS)("resolves every term for $association $level", (termSet) => {
    expect(formatText(termSet, RULES.map(getTemplate).join())).not.toMatch(/[{}]/);
  });

  it("has no British spelling in an American term set", () => {
    expect(formatText(getTermSet("asa", "103"), RULES.map(getTemplate).join())).not.toMatch(
      /manoeuvr|draught|colour|centre|metre|all-round|sternlight|under way/i
    );
  });

  it("has the paragraph that each configuration cites", () => {
    expect(CONFIGURATIONS.filter(({ citation }) => !hasCitation(citation))).toEqual([]);
  });

  it("has the rules that each category names", () => {
    const ruleIds = CATEGORIES.flatMap((category) => category.ruleIds);
    expect(ruleIds.map((ruleId) => getRule(ruleId).id)).toEqual(ruleIds);
  });
});
