import { VESSELS } from "@/content/vessels";
import { formatText } from "@/lib/terms/format-text";
import { TERM_SETS } from "@/lib/terms/term-sets";
import { searchVessels } from "./search";

function searchIds(query) {
  return searchVessels(query).map((vessel) => vessel.configurationId);
}

function searchCategoryIds(query) {
  return [...new Set(searchVessels(query).map((vessel) => vessel.categoryId))];
}

describe("searchVessels", () => {
  it.each(["", "   ", " - "])("returns every vessel for the blank query %j", (query) => {
    expect(searchVessels(query)).toEqual(VESSELS);
  });

  it.each([
    ["power-driven", "  POWER   Driven "],
    ["power-driven", "powerdriven"],
    ["power-driven", "power\u2011driven"],
    ["under 50 m", "under50m"],
    ["under 50 m", "under 50 metres"],
    ["under 50 m", "under 50 meters"],
    ["manoeuvre", "maneuver"],
    ["manoeuvre", "manœuvre"],
    ["draught", "draft"],
    ["tricolour", "tricolor"],
    ["nuc", "N.U.C."],
    ["pilot at anchor", "at anchor, pilot"],
  ])("gives the results of %j for %j", (cleanQuery, typedQuery) => {
    expect(searchIds(cleanQuery)).not.toEqual([]);
    expect(searchIds(typedQuery)).toEqual(searchIds(cleanQuery));
  });

  it.each([
    ["NUC", ["not-under-command"]],
    ["RAM", ["restricted", "dredging", "mine-clearance"]],
    ["CBD", ["constrained-by-draft"]],
    ["hovercraft", ["air-cushion"]],
    ["fishing boat", ["trawling", "fishing"]],
    ["rule 27", ["not-under-command", "restricted", "dredging", "mine-clearance"]],
  ])("finds the categories that %s stands for", (query, expectedCategoryIds) => {
    expect(searchCategoryIds(query)).toEqual(expectedCategoryIds);
  });

  it("finds each vessel by her name in every term set", () => {
    for (const { configurationId, name } of VESSELS) {
      for (const query of new Set(TERM_SETS.map((termSet) => formatText(termSet, name)))) {
        expect(searchIds(query)).toContain(configurationId);
      }
    }
  });

  it("matches the beginnings of words", () => {
    expect(searchIds("traw haul")).toEqual(["trawling-hauling-nets"]);
  });

  it("does not piece a word together from short words", () => {
    expect(searchIds("tow")).not.toContain("restricted-under-50m-making-way");
  });

  it.each(["submarine", "潜水艦", "zzz(["])("finds nothing for %j", (query) => {
    expect(searchVessels(query)).toEqual([]);
  });
});
