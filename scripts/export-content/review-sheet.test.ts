import { getCard } from "@/content/cards";
import { createReviewEntry } from "./review-entry";
import { renderReviewSheet } from "./review-sheet";

const CARD = getCard("nuc-making-way-astern");
const ENTRY = createReviewEntry(CARD, []);
const MARKUP = '"><script>&';

function renderEntry(entry) {
  return renderReviewSheet([{ ...entry, png: new Uint8Array([1, 2, 3]) }]);
}

function createSignOff(hash, reviewer = "Test Reviewer") {
  return {
    reviewer,
    qualification: "Test qualification",
    date: "2027-03-01",
    hashesByCardId: { [CARD.id]: hash },
  };
}

it.each([
  ["artwork", "data:image/png;base64,AQID"],
  ["bearing label and range", "“Seen from astern” · 145° to 215° from her bow"],
  ["answer", "✓ Not under command, making way"],
  ["distractors", "✗ Restricted in ability to manoeuvre, making way"],
  ["explanation", "lit only while she is making way"],
  ["look-alikes", "Could also be: Vessel aground"],
  ["citation", "Rule 27(a)(iii)"],
  ["hash", ENTRY.hash],
  ["sign-off box", "☐ Approved"],
])("shows the card's %s", (_name, expectedText) => {
  expect(renderEntry(ENTRY)).toContain(expectedText);
});

it("quotes the cited paragraph", () => {
  expect(ENTRY.paragraphText).toMatch(/^Not under command.*\(iii\)/);
});

it("counts a card with a current sign-off", () => {
  expect(renderEntry(createReviewEntry(CARD, [createSignOff(ENTRY.hash)]))).toContain(
    "1 of 1 cards"
  );
});

it("does not count a card that changed after its sign-off", () => {
  const html = renderEntry(createReviewEntry(CARD, [createSignOff("000000000000")]));
  expect(html).toMatch(/0 of 1 cards.*Not reviewed: changed since its sign-off/s);
});

it("escapes every text", () => {
  const textFields = Object.keys(ENTRY).filter((field) => typeof ENTRY[field] === "string");
  const html = renderEntry({
    ...ENTRY,
    ...Object.fromEntries(textFields.map((field) => [field, MARKUP])),
    distractors: [MARKUP],
    couldAlsoBe: [MARKUP],
    review: { status: "reviewed", signOff: createSignOff(ENTRY.hash, MARKUP) },
  });
  expect(html).not.toContain("<script>");
});
