import type { StoredData } from "./types";

export const MIN_CARDS_PER_SESSION = 5;
export const MAX_CARDS_PER_SESSION = 50;
const DEFAULT_CARDS_PER_SESSION = 20;

/** Android cannot read a value over about 2 MB, so the lists that grow with use are bounded. */
export const MAX_SESSION_COUNT = 100;
export const MAX_EXAM_RESULT_COUNT = 50;

/** The records that Reset progress clears, as they are on a fresh install. */
export const EMPTY_PROGRESS = {
  cardProgress: {},
  sessions: [],
  streak: { current: 0, best: 0, lastStudyDate: null },
  examResults: [],
} satisfies Partial<StoredData>;

export function createEmptyData(now: Date): StoredData {
  return {
    ...EMPTY_PROGRESS,
    tips: [],
    settings: {
      association: null,
      level: null,
      cardsPerSession: DEFAULT_CARDS_PER_SESSION,
      hasLightLabels: false,
      createdAt: now.toISOString(),
    },
  };
}
