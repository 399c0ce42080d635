import { createCard, createProgress, NOW } from "../../../tests/support/factories";
import { applyAnswer, createSession, isSessionFinished, toSessionRecord } from "./session";

const CARDS = [
  ...[..."abcde"].map((id) => createCard(id)),
  createCard("ram", { pairId: "nuc" }),
  createCard("nuc", { pairId: "ram" }),
  createCard("sail", { categoryId: "sailing", ruleId: "R25" }),
  createCard("range", { ruleId: "R22" }),
];

/** Answers the session `entries` ("id" for a review, "id:new" for a new card) with `results`. */
function runSession(entries, maxSize, results, progressByCardId = {}) {
  const queue = entries.split(" ").map((entry) => {
    const [id, kind = "review"] = entry.split(":");
    return { card: CARDS.find((card) => card.id === id), kind };
  });
  let outcome = { session: createSession(queue, maxSize, NOW), progressByCardId };
  for (const isCorrect of results) {
    outcome = applyAnswer({ ...outcome, cards: CARDS, isCorrect, now: NOW });
  }
  return outcome;
}

function getPendingIds({ session }) {
  return session.pendingEntries.map(({ card }) => card.id).join(" ");
}

function getRecord({ session }) {
  return toSessionRecord(session, "id");
}

describe("retries", () => {
  it("does not repeat a card that was answered right", () => {
    expect(getPendingIds(runSession("a b", 5, [true]))).toBe("b");
  });

  it("returns a missed card after three other cards", () => {
    expect(getPendingIds(runSession("a b c d e", 10, [false]))).toBe("b c d a e");
  });

  it("returns a missed card last when fewer than three remain", () => {
    expect(getPendingIds(runSession("a b", 5, [false]))).toBe("b a");
  });

  it("takes the slot of the last new card in a full session", () => {
    expect(getPendingIds(runSession("a b c:new d:new e:new", 5, [false]))).toBe("b c d a");
  });

  it("does not displace a review", () => {
    expect(getPendingIds(runSession("a b c d e", 5, [false]))).toBe("b c d e");
  });

  it("does not displace another retry", () => {
    expect(getPendingIds(runSession("a:new b:new c:new", 3, [false, false]))).toBe("a");
  });

  it("keeps at most one pending retry of a card", () => {
    expect(getPendingIds(runSession("a", 10, [false, false, false]))).toBe("a");
  });
});

describe("confusion pairs", () => {
  it("shows the partner next, and places it before the retry", () => {
    expect(getPendingIds(runSession("ram a b c", 10, [false]))).toBe("nuc a b ram c");
  });

  it("does not fire on a right answer", () => {
    expect(getPendingIds(runSession("ram a", 10, [true]))).toBe("a");
  });

  it("displaces the last unanswered card of a full session", () => {
    expect(getPendingIds(runSession("ram a b c", 4, [false]))).toBe("nuc a b");
  });

  it("moves a queued partner up without duplicating it", () => {
    expect(getPendingIds(runSession("ram a b nuc", 4, [false]))).toBe("nuc a b");
  });

  it("does not give the slot of a partner that was new to the retry", () => {
    expect(getPendingIds(runSession("ram a nuc:new", 3, [false]))).toBe("nuc a");
  });

  it("does not fire again in the reverse direction", () => {
    expect(getPendingIds(runSession("ram a b", 10, [false, false]))).toBe("a b ram nuc");
  });

  it("does not fire again when the retry is missed", () => {
    expect(getPendingIds(runSession("ram", 10, [false, true, false]))).toBe("ram");
  });

  it("ends a full session after a miss on its last card", () => {
    expect(isSessionFinished(runSession("a ram", 2, [true, false]).session)).toBe(true);
  });
});

describe("the category trigger", () => {
  const masteredProgress = { c: createProgress("c", { box: 4 }) };

  it("does not fire on the first miss", () => {
    expect(runSession("a b", 2, [false]).rulePanelReason).toBeNull();
  });

  it("fires on the second miss in a category", () => {
    expect(runSession("a b", 2, [false, false]).rulePanelReason).toBe("second-miss");
  });

  it("does not count a miss in another category", () => {
    expect(runSession("a sail", 2, [false, false]).rulePanelReason).toBeNull();
  });

  it("does not fire again on the third miss", () => {
    expect(runSession("a b c", 3, [false, false, false]).rulePanelReason).toBeNull();
  });

  it.each([
    ["the first miss", "c", [false]],
    ["the third miss", "a b c", [false, false, false]],
  ])("fires when %s is of a mastered card", (_name, entries, results) => {
    expect(runSession(entries, 3, results, masteredProgress).rulePanelReason).toBe("mastered-miss");
  });

  it("flags no rule for a single miss", () => {
    expect(getRecord(runSession("a b", 2, [false, true])).rulesFlagged).toEqual([]);
  });

  it("flags a rule once", () => {
    expect(getRecord(runSession("a b c", 3, [false, false, false])).rulesFlagged).toEqual(["R21"]);
  });

  it("flags the rule of a later miss in the category", () => {
    const outcome = runSession("a b range", 3, [false, false, false]);
    expect(getRecord(outcome).rulesFlagged).toEqual(["R21", "R22"]);
  });
});

describe("toSessionRecord", () => {
  it("holds the answers of an open session, with no end time", () => {
    expect(getRecord(runSession("a b", 2, [true]))).toMatchObject({
      endedAt: null,
      answers: [{ cardId: "a", correct: true, at: NOW.toISOString() }],
    });
  });

  it("ends at the last answer", () => {
    expect(getRecord(runSession("a", 2, [true])).endedAt).toBe(NOW.toISOString());
  });
});
