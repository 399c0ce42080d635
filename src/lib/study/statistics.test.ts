import { createCard, createCards, createProgress, TODAY } from "../../../tests/support/factories";
import {
  countStatesByLayer,
  forecastReviews,
  getAccuracyPercent,
  getCategoryScores,
  scoreAnswers,
} from "./statistics";

function createProgressRows(rows) {
  return Object.fromEntries(
    rows.map((row, index) => [`card-${index}`, createProgress(`card-${index}`, row)])
  );
}

describe("getAccuracyPercent", () => {
  it("reports nothing under three attempts", () => {
    expect(getAccuracyPercent({ correct: 2, attempts: 2 })).toBeNull();
  });

  it("rounds to a whole percent", () => {
    expect(getAccuracyPercent({ correct: 2, attempts: 3 })).toBe(67);
  });
});

describe("getCategoryScores", () => {
  it("sums the cards of a category", () => {
    const progress = createProgressRows([
      { correct: 1, attempts: 4 },
      { correct: 2, attempts: 3 },
    ]);
    expect(getCategoryScores(createCards(3), progress)).toEqual([
      { categoryId: "base-lights", correct: 3, attempts: 7 },
    ]);
  });

  it("lists the weakest category first and an unreported one last", () => {
    const cards = ["pilot", "sailing", "towing"].map((categoryId, index) =>
      createCard(`card-${index}`, { categoryId })
    );
    const progress = createProgressRows([
      { correct: 0, attempts: 2 },
      { correct: 4, attempts: 4 },
      { correct: 1, attempts: 4 },
    ]);
    const categoryIds = getCategoryScores(cards, progress).map(({ categoryId }) => categoryId);
    expect(categoryIds).toEqual(["towing", "sailing", "pilot"]);
  });
});

it("scoreAnswers counts each showing of a card", () => {
  const card = createCard("card");
  const scores = scoreAnswers([
    { card, isCorrect: false },
    { card, isCorrect: true },
  ]);
  expect(scores).toEqual([{ categoryId: "base-lights", correct: 1, attempts: 2 }]);
});

it("countStatesByLayer counts new, learning and mastered cards", () => {
  const [counts] = countStatesByLayer(createCards(4), createProgressRows([{ box: 3 }, { box: 4 }]));
  expect(counts).toEqual({ layer: 1, new: 2, learning: 1, mastered: 1, total: 4 });
});

it("forecastReviews covers seven days and counts overdue reviews as today's", () => {
  const dueDates = ["2027-03-01", TODAY, "2027-03-12", "2027-03-16", "2027-03-17"];
  const progress = createProgressRows(dueDates.map((dueAt) => ({ dueAt })));
  const forecast = forecastReviews(createCards(6), progress, TODAY);
  expect(forecast.map(({ reviewCount }) => reviewCount)).toEqual([2, 0, 1, 0, 0, 0, 1]);
});
