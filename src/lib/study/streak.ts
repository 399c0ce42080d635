import { countDaysBetween } from "./local-date";
import type { LocalDate, Streak } from "./types";

/** A finished session with fewer answers does not count the day. */
export const MIN_STREAK_ANSWER_COUNT = 5;

function countDaysSinceStudy({ lastStudyDate }: Streak, today: LocalDate): number {
  return lastStudyDate ? countDaysBetween(lastStudyDate, today) : Number.POSITIVE_INFINITY;
}

/** A `lastStudyDate` of tomorrow counts as today: the user has traveled west. */
export function hasStudiedToday(streak: Streak, today: LocalDate): boolean {
  const dayCount = countDaysSinceStudy(streak, today);
  return dayCount === 0 || dayCount === -1;
}

/** Returns 0 when `lastStudyDate` is before yesterday. */
export function getActiveStreakLength(streak: Streak, today: LocalDate): number {
  return countDaysSinceStudy(streak, today) > 1 ? 0 : streak.current;
}

/** Returns the streak after a session with `answerCount` answers finishes on `today`. */
export function updateStreak(streak: Streak, answerCount: number, today: LocalDate): Streak {
  if (answerCount < MIN_STREAK_ANSWER_COUNT || hasStudiedToday(streak, today)) {
    return streak;
  }
  const current = countDaysSinceStudy(streak, today) === 1 ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastStudyDate: today };
}
