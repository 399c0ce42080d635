import { CARDS, getCard } from "@/content/cards";
import { TERM_SETS } from "@/lib/terms/term-sets";
import { getCardHash } from "./card-hash";

const CARD = getCard("ram-signal");
const HASH = getCardHash(CARD, TERM_SETS);

it("gives every card its own hash", () => {
  expect(new Set(CARDS.map((card) => getCardHash(card, TERM_SETS))).size).toBe(CARDS.length);
});

it.each([
  ["citation", { citation: "27(a)" }],
  ["answer", { answerTermKey: "option.diving" }],
  ["explanation", { explanationKey: "explanation.nuc-signal" }],
  ["vessel", { configurationId: "diving-small-vessel" }],
])("changes with the card's %s", (_name, overrides) => {
  expect(getCardHash({ ...CARD, ...overrides }, TERM_SETS)).not.toBe(HASH);
});

it("changes with the wording of any term set", () => {
  const termSet = { association: "test", level: "test", terms: { manoeuvre: "steer" } };
  expect(getCardHash(CARD, [...TERM_SETS, termSet])).not.toBe(HASH);
});

it("stays the same when the card changes deck or partner", () => {
  expect(getCardHash({ ...CARD, deck: "advanced", pairId: null }, TERM_SETS)).toBe(HASH);
});
