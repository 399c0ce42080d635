import { array, assert, boolean, property } from "fast-check";
import { createProgress, TODAY } from "../../../tests/support/factories";
import { createCardProgress, getCardState, scheduleCard } from "./scheduling";

function answerInOrder(progress, results) {
  return results.reduce((current, isCorrect) => scheduleCard(current, isCorrect, TODAY), progress);
}

describe("scheduleCard", () => {
  it.each([
    [0, 1, "2027-03-11"],
    [1, 2, "2027-03-13"],
    [2, 3, "2027-03-17"],
    [3, 4, "2027-03-24"],
    [4, 5, "2027-04-09"],
    [5, 5, "2027-04-09"],
  ])("moves a right answer from box %i to box %i, due %s", (box, expectedBox, expectedDueAt) => {
    const progress = scheduleCard(createProgress("card", { box }), true, TODAY);
    expect(progress).toMatchObject({ box: expectedBox, dueAt: expectedDueAt });
  });

  it.each([
    [5, 3],
    [4, 2],
    [2, 0],
    [1, 0],
  ])("moves a wrong answer from box %i to box %i", (box, expectedBox) => {
    expect(scheduleCard(createProgress("card", { box }), false, TODAY).box).toBe(expectedBox);
  });

  it("makes a card at box 0 due today", () => {
    expect(scheduleCard(createProgress("card", { box: 2 }), false, TODAY).dueAt).toBe(TODAY);
  });

  it("counts attempts and right answers", () => {
    const progress = answerInOrder(createCardProgress("card", TODAY), [true, false, true]);
    expect(progress).toMatchObject({ attempts: 3, correct: 2, lastResult: "right" });
  });

  it("does not mutate its input", () => {
    const progress = createProgress("card");
    scheduleCard(progress, true, TODAY);
    expect(progress).toEqual(createProgress("card"));
  });

  it("keeps the box within 0 to 5 for any sequence of answers", () => {
    assert(
      property(array(boolean(), { maxLength: 40, size: "max" }), (results) => {
        const { box } = answerInOrder(createCardProgress("card", TODAY), results);
        expect([0, 1, 2, 3, 4, 5]).toContain(box);
      }),
      { seed: 1 }
    );
  });
});

describe("card states", () => {
  it("treats a missing row as new", () => {
    expect(getCardState(undefined)).toBe("new");
  });

  it("makes an answered card at box 0 learning", () => {
    const progress = scheduleCard(createCardProgress("card", TODAY), false, TODAY);
    expect(progress).toMatchObject({ box: 0, state: "learning" });
  });

  it("makes a card mastered at box 4", () => {
    expect(scheduleCard(createProgress("card", { box: 3 }), true, TODAY).state).toBe("mastered");
  });

  it("drops a missed mastered card to learning", () => {
    expect(scheduleCard(createProgress("card", { box: 5 }), false, TODAY).state).toBe("learning");
  });
});

describe("relearning", () => {
  const getBoxAfter = (results) => answerInOrder(createProgress("card", { box: 5 }), results).box;

  it("sets the box to 0 on the second wrong answer in a row", () => {
    expect(getBoxAfter([false, false])).toBe(0);
  });

  it("keeps the box at 0 after one right answer", () => {
    expect(getBoxAfter([false, false, true])).toBe(0);
  });

  it("moves to box 1 after two right answers in a row", () => {
    expect(getBoxAfter([false, false, true, true])).toBe(1);
  });

  it("restarts the count when a wrong answer separates the right answers", () => {
    expect(getBoxAfter([false, false, true, false, true])).toBe(0);
  });

  it("does not start after two wrong answers that are not consecutive", () => {
    expect(getBoxAfter([false, true, false])).toBe(2);
  });
});
