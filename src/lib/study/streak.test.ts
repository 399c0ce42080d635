import { TODAY } from "../../../tests/support/factories";
import { toLocalDate } from "./local-date";
import { getActiveStreakLength, updateStreak } from "./streak";

function createStreak(lastStudyDate) {
  return { current: 3, best: 3, lastStudyDate };
}

afterEach(() => setTimeZone("UTC"));

describe("updateStreak", () => {
  it("starts at 1", () => {
    const streak = updateStreak({ current: 0, best: 0, lastStudyDate: null }, 5, TODAY);
    expect(streak).toEqual({ current: 1, best: 1, lastStudyDate: TODAY });
  });

  it("increments when the last study date was yesterday", () => {
    const streak = updateStreak(createStreak("2027-03-09"), 5, TODAY);
    expect(streak).toEqual({ current: 4, best: 4, lastStudyDate: TODAY });
  });

  it("changes nothing on a second session of the day", () => {
    expect(updateStreak(createStreak(TODAY), 5, TODAY)).toEqual(createStreak(TODAY));
  });

  it("resets to 1 and keeps the best after a missed day", () => {
    const streak = updateStreak(createStreak("2027-03-08"), 5, TODAY);
    expect(streak).toEqual({ current: 1, best: 3, lastStudyDate: TODAY });
  });

  it("ignores a session of four answers", () => {
    expect(updateStreak(createStreak("2027-03-09"), 4, TODAY)).toEqual(createStreak("2027-03-09"));
  });

  it("counts a last study date of tomorrow as today", () => {
    expect(updateStreak(createStreak("2027-03-11"), 5, TODAY)).toEqual(createStreak("2027-03-11"));
  });

  it.each([
    "Pacific/Pago_Pago",
    "America/New_York",
    "Pacific/Kiritimati",
  ])("increments one minute after local midnight in %s", (timeZone) => {
    setTimeZone(timeZone);
    const lastStudyDate = toLocalDate(new Date("2027-03-14T23:59"));
    const today = toLocalDate(new Date("2027-03-15T00:01"));
    expect(updateStreak(createStreak(lastStudyDate), 5, today).current).toBe(4);
  });
});

describe("getActiveStreakLength", () => {
  it.each([
    ["before yesterday", "2027-03-08", 0],
    ["yesterday", "2027-03-09", 3],
    ["today", TODAY, 3],
    ["tomorrow", "2027-03-11", 3],
  ])("with a last study date of %s (%s) returns %i", (_name, lastStudyDate, expectedLength) => {
    expect(getActiveStreakLength(createStreak(lastStudyDate), TODAY)).toBe(expectedLength);
  });
});
