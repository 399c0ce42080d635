import { assert, integer, property } from "fast-check";
import { CARDS } from "@/content/cards";
import { NOW } from "../../../tests/support/factories";
import { toLocalDate } from "./local-date";
import { createSeededRandom } from "./random";
import { applyAnswer, createSession, isSessionFinished } from "./session";
import { buildSessionQueue } from "./session-queue";

const DAY_MS = 86_400_000;
const DAILY_ANSWER_COUNT = 60;
const MAX_SESSION_COUNT = 2000;

/** Yields the outcome of every answer of a learner who answers about DAILY_ANSWER_COUNT cards a day. */
function* simulateStudy({ seed, cardsPerSession, accuracy, sessionCount }) {
  const random = createSeededRandom(seed);
  let outcome = { progressByCardId: {} };
  for (let sessionIndex = 0; sessionIndex < sessionCount; sessionIndex += 1) {
    const now = new Date(
      NOW.getTime() +
        Math.floor(sessionIndex / Math.ceil(DAILY_ANSWER_COUNT / cardsPerSession)) * DAY_MS
    );
    const queue = buildSessionQueue({
      ...outcome,
      cards: CARDS,
      today: toLocalDate(now),
      cardsPerSession,
    });
    outcome = { ...outcome, session: createSession(queue, cardsPerSession, now) };
    while (!isSessionFinished(outcome.session)) {
      outcome = applyAnswer({ ...outcome, cards: CARDS, isCorrect: random() < accuracy, now });
      yield outcome;
    }
  }
}

const SESSION_SIZES = integer({ min: 5, max: 50 });

describe("over the bundled library", () => {
  it("a session never exceeds its size", () => {
    assert(
      property(
        integer(),
        SESSION_SIZES,
        integer({ min: 0, max: 100 }),
        (seed, cardsPerSession, percent) =>
          [
            ...simulateStudy({ seed, cardsPerSession, accuracy: percent / 100, sessionCount: 8 }),
          ].every(
            ({ session }) =>
              session.answers.length + session.pendingEntries.length <= cardsPerSession
          )
      ),
      { seed: 1, numRuns: 40 }
    );
  });

  it("no card is pending twice", () => {
    assert(
      property(integer(), SESSION_SIZES, (seed, cardsPerSession) =>
        [...simulateStudy({ seed, cardsPerSession, accuracy: 0.6, sessionCount: 12 })].every(
          ({ session: { pendingEntries } }) =>
            new Set(pendingEntries.map(({ card }) => card.id)).size === pendingEntries.length
        )
      ),
      { seed: 2, numRuns: 20 }
    );
  });

  it("a learner who keeps studying meets every card", () => {
    assert(
      property(
        integer(),
        SESSION_SIZES,
        integer({ min: 75, max: 100 }),
        (seed, cardsPerSession, percent) => {
          const options = {
            seed,
            cardsPerSession,
            accuracy: percent / 100,
            sessionCount: MAX_SESSION_COUNT,
          };
          for (const { progressByCardId } of simulateStudy(options)) {
            if (Object.keys(progressByCardId).length === CARDS.length) {
              return true;
            }
          }
          return false;
        }
      ),
      { seed: 3, numRuns: 10 }
    );
  });
});
