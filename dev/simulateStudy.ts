import { addMinutes } from "date-fns/addMinutes";
import { addSeconds } from "date-fns/addSeconds";
import { subDays } from "date-fns/subDays";
import { CARDS } from "@/content/cards";
import type { Card, CategoryId } from "@/content/types";
import { MAX_SESSION_COUNT } from "@/lib/storage/defaults";
import type { StoredData } from "@/lib/storage/types";
import { toLocalDate } from "@/lib/study/local-date";
import { applyAnswer, createSession, toSessionRecord } from "@/lib/study/session";
import { buildSessionQueue, buildStudyAheadQueue } from "@/lib/study/session-queue";
import { updateStreak } from "@/lib/study/streak";
import type { ExamResult, RandomSource } from "@/lib/study/types";

const SECONDS_PER_ANSWER = 9;
const DEFAULT_ACCURACY = 0.93;
const ACCURACY_BY_CATEGORY: Partial<Record<CategoryId, number>> = {
  "not-under-command": 0.5,
  restricted: 0.58,
  towing: 0.74,
  trawling: 0.78,
  fishing: 0.82,
};

export function getLearnerAccuracy({ categoryId }: Card): number {
  return ACCURACY_BY_CATEGORY[categoryId] ?? DEFAULT_ACCURACY;
}

/** Half the miss rate of getLearnerAccuracy. */
export function getExpertAccuracy(card: Card): number {
  return (1 + getLearnerAccuracy(card)) / 2;
}

interface StudyPlan {
  now: Date;
  /** One session runs for each entry, that many days before `now`. Oldest first. */
  dayOffsets: readonly number[];
  getAccuracy(card: Card): number;
  random: RandomSource;
}

/** Runs one full session through the app's own study logic, topped up with Study ahead. */
function simulateSession(data: StoredData, startTime: Date, plan: StudyPlan): StoredData {
  const { cardsPerSession } = data.settings;
  const today = toLocalDate(startTime);
  let progressByCardId = data.cardProgress;
  const input = { cards: CARDS, progressByCardId, today, cardsPerSession };
  const queue = [...buildSessionQueue(input), ...buildStudyAheadQueue(input)];
  let session = createSession(queue.slice(0, cardsPerSession), cardsPerSession, startTime);

  while (session.pendingEntries[0]) {
    const isCorrect = plan.random() < plan.getAccuracy(session.pendingEntries[0].card);
    const now = addSeconds(startTime, (session.answers.length + 1) * SECONDS_PER_ANSWER);
    const outcome = applyAnswer({ session, cards: CARDS, progressByCardId, isCorrect, now });
    ({ session, progressByCardId } = outcome);
  }

  const record = toSessionRecord(session, `${startTime.getTime()}-${data.sessions.length}`);
  return {
    ...data,
    cardProgress: progressByCardId,
    sessions: [...data.sessions, record].slice(-MAX_SESSION_COUNT),
    streak: updateStreak(data.streak, session.answers.length, today),
  };
}

export function simulateStudy(initialData: StoredData, plan: StudyPlan): StoredData {
  return plan.dayOffsets.reduce(
    (data, dayOffset) => simulateSession(data, subDays(plan.now, dayOffset), plan),
    initialData
  );
}

/** Returns one 20-question result for each score, three days apart and ending yesterday. */
export function createExamResults(correctCounts: readonly number[], now: Date): ExamResult[] {
  return correctCounts.map((correctCount, examIndex) => {
    const examDay = subDays(now, 1 + 3 * (correctCounts.length - 1 - examIndex));
    return {
      finishedAt: addMinutes(examDay, -20).toISOString(),
      scope: examIndex % 3 === 2 ? "all" : "entry",
      correctCount,
      questionCount: 20,
      durationSeconds: 520 - 17 * correctCount,
    };
  });
}
