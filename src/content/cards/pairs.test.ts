import { CARDS, getCard } from ".";
import { PARTNER_IDS_BY_CARD_ID } from "./pairs";

const PAIRS = [...PARTNER_IDS_BY_CARD_ID].map((cardIds) => cardIds.map(getCard));

it("pairs a card with another card of its own layer", () => {
  expect(
    PAIRS.filter(([card, partner]) => card === partner || card.layer !== partner.layer)
  ).toEqual([]);
});

it.each([
  ["restricted", "not-under-command"],
  ["not-under-command", "restricted"],
  ["constrained-by-draft", "not-under-command"],
  ["aground", "anchored"],
])("pairs every %s card with a card of the category %s", (categoryId, expectedCategoryId) => {
  const partnerCategoryIds = CARDS.filter((card) => card.categoryId === categoryId).map(
    ({ pairId }) => pairId && getCard(pairId).categoryId
  );
  expect(new Set(partnerCategoryIds)).toEqual(new Set([expectedCategoryId]));
});

it.each([
  ["trawling", "purse-seining"],
  ["trawling", "fishing"],
  ["pilot", "fishing"],
  ["anchored", "aground"],
  ["short-tow", "long-tow"],
])("pairs %s with %s in both directions", (idPrefix, partnerIdPrefix) => {
  const mutualPairs = PAIRS.filter(
    ([card, partner]) =>
      card.id.startsWith(idPrefix) &&
      partner.id.startsWith(partnerIdPrefix) &&
      partner.pairId === card.id
  );
  expect(mutualPairs.length).toBeGreaterThanOrEqual(2);
});
