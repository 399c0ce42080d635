import { CARDS } from "@/content/cards";
import { RECORD_NAMES } from "@/lib/storage/keys";
import { loadStoredData } from "@/lib/storage/load";
import { countDueCards } from "@/lib/study/session-queue";
import { createMidCourseData, SCENARIOS } from "./scenarios";

const NOW = new Date("2027-03-15T09:00:00Z");
const MAX_VALUE_BYTES = 600_000;

it.each([
  "mid-course",
  "nothing-due",
  "all-mastered",
  "ten-years",
])("stores valid records in the %s scenario", (name) => {
  expect(Object.keys(SCENARIOS[name](NOW).readRecords())).toEqual(RECORD_NAMES);
});

it.each([
  ["failing-reads", "storage-error"],
  ["newer-version", "newer-version"],
])("loads the %s scenario as %s", async (name, status) => {
  expect(await loadStoredData(SCENARIOS[name](NOW), NOW)).toEqual({ status });
});

it("has a 12-day streak that ended yesterday in mid-course", () => {
  const { streak } = createMidCourseData(NOW);

  expect(streak).toEqual({ current: 12, best: 21, lastStudyDate: "2027-03-14" });
});

it.each([
  ["nothing-due", 0],
  ["one-card-due", 1],
])("has in %s %d due reviews and no new card", (name, reviewCount) => {
  const progressByCardId = SCENARIOS[name](NOW).readRecords().cardProgress;

  expect(
    countDueCards({ cards: CARDS, progressByCardId, today: "2027-03-15", cardsPerSession: 20 })
  ).toEqual({ reviewCount, newCount: 0 });
});

it("keeps every value under 600 KB after ten years of daily 50-card sessions", () => {
  const storage = SCENARIOS["ten-years"](NOW);
  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));

  expect(storage.readRecords().sessions.flatMap(({ answers }) => answers)).toHaveLength(5000);
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_VALUE_BYTES);
});
