import {
  createCard,
  createCards,
  createProgress,
  createProgressByCardId,
  TODAY,
} from "../../../tests/support/factories";
import { buildSessionQueue, buildStudyAheadQueue, countDueCards } from "./session-queue";

const NOT_DUE = { dueAt: "2027-04-01" };

function createInput(cards, progressByCardId = {}, cardsPerSession = 20) {
  return {
    cards,
    progressByCardId,
    today: TODAY,
    cardsPerSession,
  };
}

function getIds(queue) {
  return queue.map(({ card }) => card.id);
}

function buildIds(...parameters) {
  return getIds(buildSessionQueue(createInput(...parameters)));
}

describe("due reviews", () => {
  it("are ordered by layer, then box, then oldest due date", () => {
    const cards = [
      createCard("layer-2", { layer: 2 }),
      createCard("box-3"),
      createCard("recent"),
      createCard("overdue"),
    ];
    const progress = {
      "layer-2": createProgress("layer-2", { box: 0, dueAt: "2027-01-01" }),
      "box-3": createProgress("box-3", { box: 3, dueAt: "2027-01-01" }),
      recent: createProgress("recent"),
      overdue: createProgress("overdue", { dueAt: "2027-03-01" }),
    };
    expect(buildIds(cards, progress)).toEqual(["overdue", "recent", "box-3", "layer-2"]);
  });

  it("come before new cards", () => {
    const cards = [createCard("new"), createCard("review", { layer: 4 })];
    expect(buildIds(cards, { review: createProgress("review") })).toEqual(["review", "new"]);
  });

  it("exclude a card that is due tomorrow", () => {
    const cards = createCards(1);
    expect(buildIds(cards, createProgressByCardId(cards, { dueAt: "2027-03-11" }))).toEqual([]);
  });

  it("stop at cardsPerSession", () => {
    const cards = createCards(12);
    expect(buildIds(cards, createProgressByCardId(cards.slice(0, 8)), 5)).toHaveLength(5);
  });

  it("ignore a row for an unknown card", () => {
    expect(buildIds([], { removed: createProgress("removed") })).toEqual([]);
  });
});

describe("new cards", () => {
  const firstLayer = createCards(10, {}, "first");
  const cards = [
    ...firstLayer,
    createCard("second", { layer: 2 }),
    createCard("third", { layer: 3 }),
  ];

  it("come from one layer until 80% of it is answered", () => {
    const progress = createProgressByCardId(firstLayer.slice(0, 7), NOT_DUE);
    expect(buildIds(cards, progress)).toEqual(["first-7", "first-8", "first-9"]);
  });

  it("left over in a layer past 80% precede those of the next layer", () => {
    const progress = createProgressByCardId(firstLayer.slice(0, 8), NOT_DUE);
    expect(buildIds(cards, progress)).toEqual(["first-8", "first-9", "second"]);
  });

  it("are all eligible when every layer is past 80%", () => {
    const layers = [1, 2, 3, 4].map((layer) => createCards(5, { layer }, `layer${layer}`));
    const progress = createProgressByCardId(
      layers.flatMap((layerCards) => layerCards.slice(1)),
      NOT_DUE
    );
    expect(buildIds(layers.flat(), progress)).toEqual(layers.map(([card]) => card.id));
  });

  it("put the entry deck before the advanced deck", () => {
    const deckCards = [createCard("advanced", { deck: "advanced" }), createCard("entry")];
    expect(buildIds(deckCards)).toEqual(["entry", "advanced"]);
  });

  it.each([
    ["aab", "aba"],
    ["abcc", "acbc"],
    ["abbb", "babb"],
  ])("with the answers %s are ordered %s to separate equal answers", (answers, expectedOrder) => {
    const answerCards = [...answers].map((answerTermKey, index) =>
      createCard(`card-${index}`, { answerTermKey })
    );
    const queue = buildSessionQueue(createInput(answerCards));
    expect(queue.map(({ card }) => card.answerTermKey).join("")).toBe(expectedOrder);
  });
});

describe("countDueCards", () => {
  const cards = createCards(40);

  it("counts the new cards that fit beside the reviews", () => {
    const input = createInput(cards, createProgressByCardId(cards.slice(0, 14)));
    expect(countDueCards(input)).toEqual({ reviewCount: 14, newCount: 6 });
  });

  it("counts every due review, beyond the session size", () => {
    const input = createInput(cards, createProgressByCardId(cards.slice(0, 30)));
    expect(countDueCards(input)).toEqual({ reviewCount: 30, newCount: 0 });
  });
});

describe("buildStudyAheadQueue", () => {
  it("takes the earliest cards that are not yet due", () => {
    const dueDates = { late: "2027-03-30", due: TODAY, soon: "2027-03-12", next: "2027-03-11" };
    const cards = ["new", ...Object.keys(dueDates)].map((id) => createCard(id));
    const progress = Object.fromEntries(
      Object.entries(dueDates).map(([id, dueAt]) => [id, createProgress(id, { dueAt })])
    );
    expect(getIds(buildStudyAheadQueue(createInput(cards, progress, 2)))).toEqual(["next", "soon"]);
  });
});
