import { CARDS } from "@/content/cards";
import { createCards } from "../../../tests/support/factories";
import { getElapsedSeconds, selectExamCards } from "./exam";
import { createSeededRandom } from "./random";

function selectCards(scope, seed = 1) {
  return selectExamCards(CARDS, scope, createSeededRandom(seed));
}

function countDistinct(cards, property) {
  return new Set(cards.map((card) => card[property])).size;
}

describe("selectExamCards", () => {
  it.each(["entry", "all"])("returns 20 distinct cards for the scope %s", (scope) => {
    expect(countDistinct(selectCards(scope), "id")).toBe(20);
  });

  it("covers every category of the whole library", () => {
    expect(countDistinct(selectCards("all"), "categoryId")).toBe(
      countDistinct(CARDS, "categoryId")
    );
  });

  it("includes five day shapes", () => {
    expect(selectCards("all").filter(({ layer }) => layer === 3)).toHaveLength(5);
  });

  it("keeps to the entry deck", () => {
    expect(selectCards("entry").filter(({ deck }) => deck !== "entry")).toEqual([]);
  });

  it("keeps to one category", () => {
    expect(selectCards("towing").map(({ categoryId }) => categoryId)).toEqual(
      new Array(20).fill("towing")
    );
  });

  it("returns a pool of fewer than 20 cards whole, without repeats", () => {
    expect(selectExamCards(createCards(8), "all", createSeededRandom(1))).toHaveLength(8);
  });

  it("selects other cards for another exam", () => {
    expect(selectCards("all", 1)).not.toEqual(selectCards("all", 2));
  });
});

it("getElapsedSeconds returns 0 when the clock was set back", () => {
  expect(getElapsedSeconds(new Date(60_000), new Date(0))).toBe(0);
});
