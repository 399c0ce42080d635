import { subDays } from "date-fns/subDays";
import { CARDS } from "@/content/cards";
import { STORAGE_VERSION } from "@/lib/storage/codec";
import { createEmptyData, MAX_EXAM_RESULT_COUNT, MAX_SESSION_COUNT } from "@/lib/storage/defaults";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import type { StoredData } from "@/lib/storage/types";
import { addCalendarDays, toLocalDate } from "@/lib/study/local-date";
import { createSeededRandom } from "@/lib/study/random";
import { createCardProgress, createInitialProgress } from "@/lib/study/scheduling";
import type { CardProgress } from "@/lib/study/types";
import { createMemoryStorage, type MemoryStorage } from "./memoryStorage";
import {
  createExamResults,
  getExpertAccuracy,
  getLearnerAccuracy,
  simulateStudy,
} from "./simulateStudy";

const RANDOM_SEED = 7;
const TEN_YEAR_DAY_COUNT = 3652;

/** Returns firstOffset, firstOffset - 1, … lastOffset. */
function listDayOffsets(firstOffset: number, lastOffset: number): number[] {
  return Array.from({ length: firstOffset - lastOffset + 1 }, (_, index) => firstOffset - index);
}

function createOnboardedData(createdAt: Date, cardsPerSession = 20): StoredData {
  const data = createEmptyData(createdAt);
  return {
    ...data,
    settings: { ...data.settings, association: "rya", level: "day-skipper", cardsPerSession },
    cardProgress: createInitialProgress(CARDS, toLocalDate(createdAt)),
  };
}

/** Returns a row for every card at box 4 or 5, due from `firstDueDate` over the next 14 days. */
function createMasteredRows(firstDueDate: string, attempts: number): StoredData["cardProgress"] {
  const rows = CARDS.map((card, cardIndex): [string, CardProgress] => [
    card.id,
    {
      ...createCardProgress(card.id, addCalendarDays(firstDueDate, cardIndex % 14)),
      box: cardIndex % 3 === 0 ? 4 : 5,
      attempts,
      correct: Math.round(attempts * getExpertAccuracy(card)),
      lastResult: "right",
      state: "mastered",
    },
  ]);
  return Object.fromEntries(rows);
}

/** A 21-day streak, two days off, then a 12-day streak that ended yesterday. */
export function createMidCourseData(now: Date): StoredData {
  const data = simulateStudy(createOnboardedData(subDays(now, 35)), {
    now,
    dayOffsets: [...listDayOffsets(35, 15), ...listDayOffsets(12, 1)],
    getAccuracy: getLearnerAccuracy,
    random: createSeededRandom(RANDOM_SEED),
  });
  return { ...data, examResults: createExamResults([9, 12, 11, 15], now) };
}

/** Every card has been answered, today's session is done and no review is due before tomorrow. */
function createNothingDueData(now: Date): StoredData {
  const data = simulateStudy(createOnboardedData(subDays(now, 45), 50), {
    now,
    dayOffsets: listDayOffsets(45, 0),
    getAccuracy: getExpertAccuracy,
    random: createSeededRandom(RANDOM_SEED),
  });
  const tomorrow = addCalendarDays(toLocalDate(now), 1);
  const rows = Object.values(data.cardProgress).map((row) => [
    row.cardId,
    row.dueAt < tomorrow
      ? { ...row, box: 1, dueAt: tomorrow, state: "learning", relearningStepsLeft: 0 }
      : row,
  ]);
  return {
    ...data,
    settings: { ...data.settings, cardsPerSession: 20 },
    cardProgress: Object.fromEntries(rows),
  };
}

/** The nothing-due data of yesterday, in which only the first card is due today. */
function createOneCardDueData(now: Date): StoredData {
  const data = createNothingDueData(subDays(now, 1));
  const rows = Object.values(data.cardProgress).map((row, rowIndex) => [
    row.cardId,
    { ...row, dueAt: rowIndex === 0 ? toLocalDate(now) : addCalendarDays(row.dueAt, 1) },
  ]);
  return { ...data, cardProgress: Object.fromEntries(rows) };
}

/** Every card is mastered, and one in 14 is due today. */
function createAllMasteredData(now: Date): StoredData {
  return {
    ...createOnboardedData(subDays(now, 120)),
    cardProgress: createMasteredRows(toLocalDate(now), 8),
    streak: { current: 64, best: 64, lastStudyDate: toLocalDate(subDays(now, 1)) },
    examResults: createExamResults([15, 17, 16, 19, 20], now),
  };
}

/** Daily 50-card sessions. Only the sessions that storage keeps are simulated answer by answer. */
function createTenYearData(now: Date): StoredData {
  const earlierDayCount = TEN_YEAR_DAY_COUNT - MAX_SESSION_COUNT;
  const lastStudyDate = toLocalDate(subDays(now, MAX_SESSION_COUNT + 1));
  const examScores = Array.from({ length: MAX_EXAM_RESULT_COUNT }, (_, index) => 16 + (index % 5));
  const earlierData: StoredData = {
    ...createOnboardedData(subDays(now, TEN_YEAR_DAY_COUNT), 50),
    cardProgress: createMasteredRows(
      lastStudyDate,
      Math.round((50 * earlierDayCount) / CARDS.length)
    ),
    streak: { current: earlierDayCount, best: earlierDayCount, lastStudyDate },
    examResults: createExamResults(examScores, now),
  };
  return simulateStudy(earlierData, {
    now,
    dayOffsets: listDayOffsets(MAX_SESSION_COUNT, 1),
    getAccuracy: getExpertAccuracy,
    random: createSeededRandom(RANDOM_SEED),
  });
}

function createFaultyStorage(now: Date, addFault: (storage: MemoryStorage) => void): MemoryStorage {
  const storage = createMemoryStorage(createMidCourseData(now));
  addFault(storage);
  return storage;
}

function truncateValue({ values }: MemoryStorage, key: string): void {
  values.set(key, values.get(key)?.slice(0, 100) ?? "");
}

/** Each scenario returns the storage that the app finds at launch. */
export const SCENARIOS = {
  fresh: () => createMemoryStorage(),
  "mid-course": (now) => createMemoryStorage(createMidCourseData(now)),
  "nothing-due": (now) => createMemoryStorage(createNothingDueData(now)),
  "one-card-due": (now) => createMemoryStorage(createOneCardDueData(now)),
  "all-mastered": (now) => createMemoryStorage(createAllMasteredData(now)),
  "ten-years": (now) => createMemoryStorage(createTenYearData(now)),
  "corrupt-storage": (now) =>
    createFaultyStorage(now, (storage) => truncateValue(storage, STORAGE_KEYS.sessions)),
  "corrupt-progress": (now) =>
    createFaultyStorage(now, (storage) => truncateValue(storage, STORAGE_KEYS.cardProgress)),
  "failing-writes": (now) =>
    createFaultyStorage(now, (storage) => Object.assign(storage, { failsWrites: true })),
  "failing-reads": (now) =>
    createFaultyStorage(now, (storage) => Object.assign(storage, { failsReads: true })),
  "newer-version": (now) =>
    createFaultyStorage(now, ({ values }) =>
      values.set(STORAGE_KEYS.cardProgress, JSON.stringify({ version: STORAGE_VERSION + 1 }))
    ),
} satisfies Record<string, (now: Date) => MemoryStorage>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
